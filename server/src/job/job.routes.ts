import {
  createPageSchema,
  jobChangeRequestSchema,
  jobSchema,
} from '@vanround/contract';
import {
  createJobRequestSchema,
  dispatchJobSchema,
  driverJobQuerySchema,
  jobQuerySchema,
  updateJobRequestSchema,
} from '@vanround/contract/dispatch';
import { loadOne } from '../database/record-loader';
import { defineRoute } from '../http/route';
import { cancelJob, createJob, updateJob } from './job-planning.service';
import { changeJobStatus } from './job-progress.service';
import { listJobs, loadJobs } from './job.repository';

export const jobRoutes = [
  defineRoute({
    method: 'get',
    path: '/jobs',
    summary: "List the driver's jobs by windowStart",
    auth: 'driver',
    query: driverJobQuerySchema,
    response: createPageSchema(jobSchema),
    handle: (scope, { query }) =>
      listJobs(scope, { ...query, driverId: scope.driverId }),
  }),
  defineRoute({
    method: 'patch',
    path: '/jobs/:id',
    summary: 'Start or complete a job',
    auth: 'driver',
    body: jobChangeRequestSchema,
    response: jobSchema,
    problems: [
      'job_cancelled',
      'job_reassigned',
      'invalid_transition',
      'stops_unfinished',
    ],
    handle: (scope, { id, body }) => changeJobStatus(scope, id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/jobs',
    summary: 'Create a job for a driver',
    auth: 'dispatch',
    body: createJobRequestSchema,
    status: 201,
    response: dispatchJobSchema,
    problems: ['not_found', 'driver_erased'],
    handle: (scope, { body }) => createJob(scope, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/jobs',
    summary: 'List jobs by windowStart',
    auth: 'dispatch',
    query: jobQuerySchema,
    response: createPageSchema(dispatchJobSchema),
    handle: (scope, { query }) => listJobs(scope, query),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/jobs/:id',
    summary: 'Get a job with its stops',
    auth: 'dispatch',
    response: dispatchJobSchema,
    handle: (scope, { id }) => loadOne(scope, loadJobs, id),
  }),
  defineRoute({
    method: 'patch',
    path: '/dispatch/jobs/:id',
    summary: "Change a job's details, driver or route",
    auth: 'dispatch',
    body: updateJobRequestSchema,
    response: dispatchJobSchema,
    problems: ['job_cancelled', 'invalid_transition', 'driver_erased'],
    handle: (scope, { id, body }) => updateJob(scope, id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/jobs/:id/cancel',
    summary: 'Cancel a job',
    auth: 'dispatch',
    response: dispatchJobSchema,
    problems: ['invalid_transition'],
    handle: (scope, { id }) => cancelJob(scope, id),
  }),
];
