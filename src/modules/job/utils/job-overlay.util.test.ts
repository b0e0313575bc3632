import type { Job, Stop } from '@vanround/contract';
import { describe, expect, test } from 'vitest';
import { buildJob, buildStop } from '../../../../test/app/record-builders';
import { overlayJobs, type JobWrite } from './job-overlay.util';

const STATUS_AT = '2027-01-08T09:30:00+01:00';
const PROOF = {
  id: 'proof-1',
  kind: 'barcode',
  capturedAt: STATUS_AT,
} as const;

function buildJobWrite(job: Job, status: string) {
  return { kind: 'jobChange', jobId: job.id, body: { status } } as JobWrite;
}

function buildStopWrite(stop: Stop, status: string, fields = {}) {
  const body = { status, statusAt: STATUS_AT, ...fields };
  return {
    kind: 'stopChange',
    jobId: stop.jobId,
    stopId: stop.id,
    body,
  } as JobWrite;
}

describe('unsent writes', () => {
  test('take a job from assigned to completed', () => {
    const job = buildJob();
    const [first, second] = job.stops;
    const writes = [
      buildJobWrite(job, 'in_progress'),
      buildStopWrite(first, 'arrived'),
      buildStopWrite(first, 'delivered', { proofs: [PROOF] }),
      buildStopWrite(second, 'arrived'),
      buildStopWrite(second, 'failed', { failReason: 'refused' }),
      buildJobWrite(job, 'completed'),
    ];
    expect(overlayJobs([job], writes)[0]).toMatchObject({
      status: 'completed',
      stops: [
        { status: 'delivered', statusAt: STATUS_AT, proofs: [PROOF] },
        { status: 'failed', failReason: 'refused', proofs: [] },
      ],
    });
  });

  test('leave a cancelled job as the server has it', () => {
    const job = buildJob({ status: 'cancelled' });
    const writes = [
      buildJobWrite(job, 'in_progress'),
      buildStopWrite(job.stops[0], 'arrived'),
    ];
    expect(overlayJobs([job], writes)).toEqual([job]);
  });

  test('do not complete a job to which dispatch has added a stop', () => {
    const job = buildJob({
      status: 'in_progress',
      stops: [buildStop({ status: 'delivered' }), buildStop()],
    });
    expect(
      overlayJobs([job], [buildJobWrite(job, 'completed')])[0].status,
    ).toBe('in_progress');
  });

  test('are not applied again after a lost response', () => {
    const job = buildJob({
      status: 'in_progress',
      stops: [buildStop({ status: 'delivered', proofs: [PROOF] })],
    });
    expect(
      overlayJobs([job], [buildStopWrite(job.stops[0], 'arrived')]),
    ).toEqual([job]);
  });

  test('do not bring back a removed stop', () => {
    const job = buildJob({ status: 'in_progress' });
    expect(
      overlayJobs(
        [job],
        [buildStopWrite(buildStop({ jobId: job.id }), 'arrived')],
      ),
    ).toEqual([job]);
  });
});

describe('a new stop change', () => {
  const jobs = [
    buildJob({
      status: 'in_progress',
      stops: [buildStop(), buildStop(), buildStop()],
    }),
    buildJob(),
  ];
  const writes = [
    buildStopWrite(jobs[0].stops[0], 'arrived'),
    buildJobWrite(jobs[1], 'in_progress'),
  ];
  const previousJobs = overlayJobs(jobs, writes);
  const nextJobs = overlayJobs(jobs, [
    ...writes,
    buildStopWrite(jobs[0].stops[1], 'arrived'),
  ]);

  test('keeps the identity of the other stops', () => {
    expect(
      nextJobs[0].stops.map(
        (stop, index) => stop === previousJobs[0].stops[index],
      ),
    ).toEqual([true, false, true]);
  });

  test('keeps the identity of another job that has unsent writes', () => {
    expect(nextJobs[1]).toBe(previousJobs[1]);
  });
});
