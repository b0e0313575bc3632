import type { ProofRequest } from '@vanround/contract';
import { v4 as createUuid } from 'uuid';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import type { StopReference } from '../../../shared/navigation/routes';
import { discardDraftPhotos } from '../../photo/services/draft-photo.service';
import { selectDraftPhotos } from '../../photo/store/draft-photos.slice';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import {
  proofDraftChanged,
  selectInlineProofs,
  type ProofDraftsState,
} from '../store/proof-drafts.slice';
import { selectDraftProofs } from '../store/proof.selector';
import {
  findProofRefusal,
  type InlineProof,
  type ProofRefusal,
} from '../utils/proof.util';

export type ProofContext = DriverContext<ProofDraftsState>;

export type ProofContent =
  | { kind: 'signature'; signatureSvg: string }
  | { kind: 'barcode'; barcodeValue: string };

function getInlineProofs(
  { store }: ProofContext,
  stopId: string,
): InlineProof[] {
  return selectInlineProofs(store.getState(), stopId) ?? [];
}

/** Rolls the change back if it cannot be stored, so that the screen never shows an unsaved proof. */
async function saveInlineProofs(
  context: ProofContext,
  stop: StopReference,
  inlineProofs: InlineProof[],
): Promise<void> {
  const { store } = context;
  const previousProofs = getInlineProofs(context, stop.id);
  store.dispatch(proofDraftChanged({ stop, inlineProofs }));
  try {
    await store.flushState();
  } catch (error) {
    store.dispatch(proofDraftChanged({ stop, inlineProofs: previousProofs }));
    throw error;
  }
}

/** Call it before a photo is taken for `stop`. Saving the photo then stores the draft with it. */
export function ensureProofDraft(
  context: ProofContext,
  stop: StopReference,
): void {
  context.store.dispatch(
    proofDraftChanged({
      stop,
      inlineProofs: getInlineProofs(context, stop.id),
    }),
  );
}

/**
 * Resolves with the refusal, or with null once the proof is stored. A signature replaces the
 * previous one, which keeps the stop change below the server's request size limit.
 */
export async function addDraftProof(
  context: ProofContext,
  stop: StopReference,
  content: ProofContent,
): Promise<ProofRefusal | null> {
  const proof = {
    ...content,
    id: createUuid(),
    capturedAt: getLocalTimestamp(context.devices.clock),
  };
  const otherProofs = selectDraftProofs(
    context.store.getState(),
    stop.id,
  ).filter(({ kind }) => kind !== 'signature' || proof.kind !== 'signature');
  const refusal = findProofRefusal(proof, otherProofs);
  if (refusal) {
    return refusal;
  }
  await saveInlineProofs(context, stop, [
    proof,
    ...otherProofs.filter(other => other.kind !== 'photo'),
  ]);
  return null;
}

export function removeDraftProof(
  context: ProofContext,
  stop: StopReference,
  proof: ProofRequest,
): Promise<void> {
  if (proof.kind === 'photo') {
    const photos = selectDraftPhotos(context.store.getState(), stop.id);
    return discardDraftPhotos(
      context,
      photos.filter(({ id }) => id === proof.photoId),
    );
  }
  return saveInlineProofs(
    context,
    stop,
    getInlineProofs(context, stop.id).filter(({ id }) => id !== proof.id),
  );
}
