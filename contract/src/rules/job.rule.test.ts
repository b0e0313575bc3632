import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  STOP_STATUSES,
  type ProofRequest,
  type StopStatus,
} from '../schemas/job.schema';
import { findJobRefusal, findStopRefusal } from './job.rule';

const PROOF: ProofRequest = {
  id: '7d0f6f0e-3b7a-4c55-9a57-0d6c4c1f2a10',
  kind: 'barcode',
  barcodeValue: '4006381333931',
  capturedAt: '2026-03-10T09:00:00Z',
};

const stopChanges = fc.record({
  status: fc.constantFrom('arrived', 'delivered', 'failed'),
  failReason: fc.constantFrom(undefined, 'refused'),
  proofs: fc.option(fc.array(fc.constant(PROOF), { maxLength: 2 }), {
    nil: undefined,
  }),
});

describe('a stop', () => {
  test.for<[StopStatus, Parameters<typeof findStopRefusal>[1], string | null]>([
    ['pending', { status: 'arrived' }, null],
    ['pending', { status: 'delivered', proofs: [PROOF] }, 'invalid_transition'],
    ['arrived', { status: 'delivered', proofs: [PROOF] }, null],
    ['arrived', { status: 'delivered', proofs: [] }, 'proof_required'],
    ['arrived', { status: 'failed', failReason: 'no_access' }, null],
    ['arrived', { status: 'failed' }, 'fail_reason_required'],
  ])('that is %s answers %j with %s', ([stopStatus, change, expected]) => {
    expect(
      findStopRefusal({ jobStatus: 'in_progress', stopStatus }, change),
    ).toBe(expected);
  });

  test('moves only through arrived to one final status', () => {
    fc.assert(
      fc.property(fc.array(stopChanges), changes => {
        const history: StopStatus[] = ['pending'];
        for (const change of changes) {
          if (
            !findStopRefusal(
              { jobStatus: 'in_progress', stopStatus: history.at(-1)! },
              change,
            )
          ) {
            history.push(change.status);
          }
        }
        expect(history.join(' ')).toMatch(
          /^pending( arrived( delivered| failed)?)?$/,
        );
      }),
    );
  });

  test.for([
    ['cancelled', 'job_cancelled'],
    ['assigned', 'job_not_started'],
  ] as const)(
    'of a job that is %s takes no change',
    ([jobStatus, expected]) => {
      fc.assert(
        fc.property(
          fc.constantFrom(...STOP_STATUSES),
          stopChanges,
          (stopStatus, change) => {
            expect(findStopRefusal({ jobStatus, stopStatus }, change)).toBe(
              expected,
            );
          },
        ),
      );
    },
  );
});

describe('a job', () => {
  test.for([
    ['assigned', 'in_progress', null],
    ['assigned', 'completed', 'invalid_transition'],
    ['in_progress', 'in_progress', 'invalid_transition'],
    ['completed', 'in_progress', 'invalid_transition'],
    ['cancelled', 'in_progress', 'job_cancelled'],
    ['cancelled', 'completed', 'job_cancelled'],
  ] as const)(
    'that is %s answers %s with %s',
    ([status, nextStatus, expected]) => {
      expect(
        findJobRefusal(
          { status, stops: [{ status: 'delivered' }] },
          nextStatus,
        ),
      ).toBe(expected);
    },
  );

  test('completes exactly when no stop is pending or arrived', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...STOP_STATUSES), {
          minLength: 1,
          maxLength: 4,
        }),
        statuses => {
          const stops = statuses.map(status => ({ status }));
          const isUnfinished =
            statuses.includes('pending') || statuses.includes('arrived');
          expect(
            findJobRefusal({ status: 'in_progress', stops }, 'completed'),
          ).toBe(isUnfinished ? 'stops_unfinished' : null);
        },
      ),
    );
  });
});
