import {
  createPageSchema,
  incidentRequestSchema,
  incidentSchema,
} from '@vanround/contract';
import {
  dispatchIncidentSchema,
  incidentQuerySchema,
} from '@vanround/contract/dispatch';
import { loadOne } from '../database/record-loader';
import { defineRoute } from '../http/route';
import { listIncidents, loadIncidents } from './incident.repository';
import { acknowledgeIncident, reportIncident } from './incident.service';

export const incidentRoutes = [
  defineRoute({
    method: 'post',
    path: '/incidents',
    summary: 'Report an incident',
    auth: 'driver',
    body: incidentRequestSchema,
    status: 201,
    response: incidentSchema,
    problems: ['not_found'],
    handle: (scope, { body }) => reportIncident(scope, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/incidents',
    summary: 'List incidents by their receive time',
    auth: 'dispatch',
    query: incidentQuerySchema,
    response: createPageSchema(dispatchIncidentSchema),
    handle: (scope, { query }) => listIncidents(scope, query),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/incidents/:id',
    summary: 'Get an incident with its photos and report link',
    auth: 'dispatch',
    response: dispatchIncidentSchema,
    handle: (scope, { id }) => loadOne(scope, loadIncidents, id),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/incidents/:id/acknowledge',
    summary: 'Tell the driver that dispatch has seen an incident',
    auth: 'dispatch',
    response: dispatchIncidentSchema,
    handle: (scope, { id }) => acknowledgeIncident(scope, id),
  }),
];
