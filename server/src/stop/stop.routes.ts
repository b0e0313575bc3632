import { stopChangeRequestSchema, stopSchema } from '@vanround/contract';
import { dispatchStopSchema } from '@vanround/contract/dispatch';
import { loadOne } from '../database/record-loader';
import { defineRoute } from '../http/route';
import { SIGNED_LINKS } from '../media/signed-link';
import { getSignatureSvg, loadStops } from './stop.repository';
import { changeStopStatus } from './stop.service';

/** A signature is a driver's input: it may draw, but not run or load anything. */
const SIGNATURE_POLICY =
  "sandbox; default-src 'none'; style-src 'unsafe-inline'";

export const stopRoutes = [
  defineRoute({
    method: 'patch',
    path: '/stops/:id',
    summary: "Change a stop's status. The proofs of a refused change are kept",
    auth: 'driver',
    body: stopChangeRequestSchema,
    response: stopSchema,
    problems: [
      'job_cancelled',
      'job_reassigned',
      'job_not_started',
      'stop_removed',
      'invalid_transition',
      'proof_required',
      'fail_reason_required',
    ],
    handle: (scope, { id, body }) => changeStopStatus(scope, id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/stops/:id',
    summary: 'Get a stop with its proofs and changes',
    auth: 'dispatch',
    response: dispatchStopSchema,
    handle: (scope, { id }) => loadOne(scope, loadStops, id),
  }),
  defineRoute({
    method: 'get',
    path: SIGNED_LINKS.signature.path,
    summary: 'Download a signature',
    auth: 'signedLink',
    rawResponse: { contentType: 'image/svg+xml' },
    async handle(scope, { id, response }) {
      const signatureSvg = await getSignatureSvg(scope, id);
      response
        .type('image/svg+xml')
        .set('Content-Security-Policy', SIGNATURE_POLICY)
        .send(signatureSvg);
    },
  }),
];
