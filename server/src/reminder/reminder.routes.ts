import { createPageSchema, reminderSchema } from '@vanround/contract';
import {
  pageQuerySchema,
  reminderRequestSchema,
} from '@vanround/contract/dispatch';
import { defineRoute } from '../http/route';
import {
  createReminder,
  deleteReminder,
  listReminders,
  replaceReminder,
} from './reminder.service';

export const reminderRoutes = [
  defineRoute({
    method: 'post',
    path: '/dispatch/vehicles/:id/reminders',
    summary: 'Add a maintenance reminder to a vehicle',
    auth: 'dispatch',
    body: reminderRequestSchema,
    status: 201,
    response: reminderSchema,
    handle: (scope, { id, body }) => createReminder(scope, id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/vehicles/:id/reminders',
    summary: "List a vehicle's maintenance reminders",
    auth: 'dispatch',
    query: pageQuerySchema,
    response: createPageSchema(reminderSchema),
    handle: (scope, { id, query }) => listReminders(scope, id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/dispatch/reminders/:id',
    summary: 'Replace a maintenance reminder',
    auth: 'dispatch',
    body: reminderRequestSchema,
    response: reminderSchema,
    handle: (scope, { id, body }) => replaceReminder(scope, id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/dispatch/reminders/:id',
    summary: 'Delete a maintenance reminder',
    auth: 'dispatch',
    status: 204,
    handle: (scope, { id }) => deleteReminder(scope, id),
  }),
];
