import type { Job } from '@vanround/contract';
import { expect, test } from 'vitest';
import {
  buildJob,
  buildStop,
  buildSyncState,
} from '../../../../test/app/record-builders';
import { selectOrphanedProofDraft } from './proof.selector';

const job = buildJob({
  status: 'in_progress',
  stops: [buildStop({ status: 'arrived' })],
});
const [stop] = job.stops;

function findOrphanedStop(jobs: Job[]) {
  const state = {
    ...buildSyncState({ jobs }),
    draftPhotos: { photos: [] },
    proofDrafts: { draftsByStopId: { [stop.id]: { stop, inlineProofs: [] } } },
  };
  return selectOrphanedProofDraft(state)?.stop;
}

test('the draft of an open stop is not orphaned', () => {
  expect(findOrphanedStop([job])).toBeUndefined();
});

test.each<[string, Job[]]>([
  ['its job is cancelled', [{ ...job, status: 'cancelled' }]],
  ['its job is reassigned', []],
  ['its stop is removed', [{ ...job, stops: [buildStop()] }]],
  [
    'its stop is finished',
    [{ ...job, stops: [{ ...stop, status: 'failed' }] }],
  ],
])('a draft is orphaned when %s', (_name, jobs) => {
  expect(findOrphanedStop(jobs)).toBe(stop);
});
