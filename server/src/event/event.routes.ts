import {
  eventPageSchema,
  eventQuerySchema,
  eventStreamQuerySchema,
} from '@vanround/contract/dispatch';
import { defineRoute } from '../http/route';
import { streamEvents } from './event-stream.service';
import { readEvents } from './event.service';

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/events',
    summary: 'List the events after a cursor, oldest first',
    auth: 'dispatch',
    query: eventQuerySchema,
    response: eventPageSchema,
    handle: (scope, { query }) => readEvents(scope, query),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/events/stream',
    summary: 'Follow events live. The data of each message is a DispatchEvent',
    auth: 'dispatch',
    query: eventStreamQuerySchema,
    rawResponse: { contentType: 'text/event-stream' },
    handle: (scope, input) => streamEvents(scope, input.query.after, input),
  }),
];
