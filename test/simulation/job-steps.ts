import {
  isStopFinished,
  PROOF_KINDS,
  type Job,
  type ProofKind,
  type ProofRequest,
  type Stop,
} from '@vanround/contract';
import { submitJobChange } from '../../src/modules/job/services/job-change.service';
import {
  addDraftProof,
  ensureProofDraft,
} from '../../src/modules/job/services/proof-draft.service';
import {
  submitStopChange,
  type StopChange,
} from '../../src/modules/job/services/stop-change.service';
import { selectJobs } from '../../src/modules/job/store/job.selector';
import { selectDraftProofs } from '../../src/modules/job/store/proof.selector';
import { hashContent } from '../server';
import {
  createSignatureSvg,
  requireAcceptance,
} from '../sync/support/driver-actions';
import type { DriverSession } from './driver-step';
import { createEntry } from './entry';
import { pickOption } from './simulation-state';

const hashText = (text: string) => hashContent(Buffer.from(text));

function captureProof(
  session: DriverSession,
  stop: Stop,
  kind: ProofKind,
): Promise<void> {
  const { context, simulation } = session;
  const uniqueText = `PARCEL-${simulation.captureTimes.size}`;
  switch (kind) {
    case 'photo':
      ensureProofDraft(context, stop);
      return session.capturePhoto({ ownerType: 'proof', ownerId: stop.id });
    case 'signature': {
      const signatureSvg = createSignatureSvg(uniqueText);
      session.recordCapture(hashText(signatureSvg));
      return requireAcceptance(
        addDraftProof(context, stop, { kind, signatureSvg }),
      );
    }
    case 'barcode':
      session.recordCapture(uniqueText);
      return requireAcceptance(
        addDraftProof(context, stop, { kind, barcodeValue: uniqueText }),
      );
  }
}

function getProofContent(session: DriverSession, proof: ProofRequest): string {
  switch (proof.kind) {
    case 'photo':
      return session.hashThumbnail(proof.photoId);
    case 'signature':
      return hashText(proof.signatureSvg);
    case 'barcode':
      return proof.barcodeValue;
  }
}

function changeStop(
  session: DriverSession,
  stop: Stop,
  change: StopChange,
): Promise<void> {
  const proofEntries = selectDraftProofs(session.getState(), stop.id).map(
    proof => {
      const content = getProofContent(session, proof);
      return createEntry(
        `${proof.kind}Proof`,
        session.getCaptureTime(content),
        content,
        stop.id,
      );
    },
  );
  return session.submitEntries(
    nowMs => [
      createEntry(
        'stopChange',
        nowMs,
        stop.id,
        change.status,
        change.failReason,
      ),
      ...(change.status === 'arrived' ? [] : proofEntries),
    ],
    () => submitStopChange(session.context, stop, change),
  );
}

async function submitNextChange(
  session: DriverSession,
  job: Job,
): Promise<void> {
  const stop = job.stops.find(candidate => !isStopFinished(candidate));
  if (job.status === 'assigned' || !stop) {
    const status = job.status === 'assigned' ? 'in_progress' : 'completed';
    return session.submitEntries(
      nowMs => [createEntry('jobChange', nowMs, job.id, status)],
      () => submitJobChange(session.context, job.id, status),
    );
  }
  if (stop.status === 'pending') {
    return changeStop(session, stop, { status: 'arrived' });
  }
  const outcome = pickOption(
    [...PROOF_KINDS, 'failed'] as const,
    session.choices[1] + stop.sequence,
  );
  if (outcome === 'failed') {
    return changeStop(session, stop, {
      status: 'failed',
      failReason: 'nobody_home',
    });
  }
  await captureProof(session, stop, outcome);
  return changeStop(session, stop, { status: 'delivered' });
}

/** Makes the next one to five changes to the driver's first open job. */
export async function advanceJob(session: DriverSession): Promise<void> {
  for (let index = 0; index <= session.choices[0] % 5; index += 1) {
    const job = selectJobs(session.getState()).find(
      ({ status }) => status === 'assigned' || status === 'in_progress',
    );
    if (job) {
      await submitNextChange(session, job);
    }
  }
}
