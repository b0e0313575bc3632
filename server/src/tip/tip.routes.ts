import {
  createPageSchema,
  tipAcknowledgementRequestSchema,
  tipSchema,
} from '@vanround/contract';
import {
  createTipRequestSchema,
  tipQuerySchema,
} from '@vanround/contract/dispatch';
import { defineRoute } from '../http/route';
import { acknowledgeTip, listTips, sendTip } from './tip.service';

export const tipRoutes = [
  defineRoute({
    method: 'post',
    path: '/tips/:id/ack',
    summary: 'Acknowledge a tip',
    auth: 'driver',
    body: tipAcknowledgementRequestSchema,
    response: tipSchema,
    handle: (scope, { id, body }) => acknowledgeTip(scope, id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/tips',
    summary: 'Send a scorecard tip to a driver',
    auth: 'dispatch',
    body: createTipRequestSchema,
    status: 201,
    response: tipSchema,
    problems: ['not_found', 'driver_erased'],
    handle: (scope, { body }) => sendTip(scope, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/tips',
    summary: 'List tips',
    auth: 'dispatch',
    query: tipQuerySchema,
    response: createPageSchema(tipSchema),
    handle: (scope, { query }) => listTips(scope, query),
  }),
];
