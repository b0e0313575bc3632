import {
  PHOTO_ANGLES,
  type PhotoFields,
  type Stop,
  type Vehicle,
} from '@vanround/contract';
import { getLocalTimestamp } from '../../../src/core/utils/timestamp.util';
import { upsertIncidentDraft } from '../../../src/modules/incident/services/incident-draft.service';
import { submitIncident } from '../../../src/modules/incident/services/incident-submit.service';
import { addDraftProof } from '../../../src/modules/job/services/proof-draft.service';
import { submitStopChange } from '../../../src/modules/job/services/stop-change.service';
import { saveDraftPhoto } from '../../../src/modules/photo/services/draft-photo.service';
import {
  beginCheckIn,
  submitCheckIn,
} from '../../../src/modules/shift/services/check-in.service';
import { submitCheckOut } from '../../../src/modules/shift/services/check-out.service';
import { selectActiveShift } from '../../../src/modules/shift/store/active-shift.selector';
import { selectCheckInDraft } from '../../../src/modules/shift/store/shift-drafts.slice';
import type { OpenDriverContext } from '../../../src/store/driver-registry';
import { createJpeg, hashContent } from '../../server';

// Each action calls the feature services in the order in which the screens call them.

export type PhotoOwner = Pick<PhotoFields, 'ownerType' | 'ownerId' | 'angle'>;

export class RefusalError extends Error {}

export async function requireAcceptance(
  pendingRefusal: Promise<string | null | void>,
): Promise<void> {
  const refusal = await pendingRefusal;
  if (refusal) {
    throw new RefusalError(`The app refused the action: ${refusal}`);
  }
}

export function createSignatureSvg(label: string, segmentCount = 10): string {
  const segments = '<path d="M 10,20 C 30,40 50,60 170,80"/>'.repeat(
    segmentCount,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg"><title>${label}</title>${segments}</svg>`;
}

/** The returned `sha256` is computed from `content`, not by the app. */
export async function takePhoto(
  context: OpenDriverContext,
  owner: PhotoOwner,
  content = createJpeg(),
): Promise<PhotoFields> {
  const metadata = {
    ...owner,
    takenAt: getLocalTimestamp(context.devices.clock),
    width: 1920,
    height: 1440,
    qualityScore: 0.5,
    qualityVerdict: 'pass',
  } as const;
  const { id } = await saveDraftPhoto(
    context,
    metadata,
    content.toString('base64'),
  );
  return { ...metadata, id, sha256: hashContent(content) };
}

export async function checkIn(
  context: OpenDriverContext,
  vehicle: Vehicle,
  { km, photoBytes }: { km?: number; photoBytes?: number } = {},
) {
  await requireAcceptance(beginCheckIn(context, vehicle.qrCode));
  const draft = selectCheckInDraft(context.store.getState())!;
  const photos: PhotoFields[] = [];
  for (const angle of PHOTO_ANGLES) {
    const owner = {
      ownerType: 'shift_check_in',
      ownerId: draft.id,
      angle,
    } as const;
    photos.push(await takePhoto(context, owner, createJpeg(photoBytes)));
  }
  await requireAcceptance(submitCheckIn(context, draft, km ?? null));
  return { collection: 'shifts', id: draft.id, photos };
}

export function checkOut(
  context: OpenDriverContext,
  { km, notes = '' }: { km?: number; notes?: string } = {},
): Promise<void> {
  const shift = selectActiveShift(context.store.getState())!;
  return submitCheckOut(context, shift, { endMileageKm: km ?? null, notes });
}

interface IncidentOptions {
  photoCount?: number;
  photoBytes?: number;
}

export async function prepareIncident(
  context: OpenDriverContext,
  { id, plate }: Vehicle,
  { photoCount = 2, photoBytes }: IncidentOptions = {},
) {
  const draft = upsertIncidentDraft(context, {
    vehicle: { id, plate },
    type: 'collision',
  });
  const owner = { ownerType: 'incident', ownerId: draft.id } as const;
  const photos: PhotoFields[] = [];
  while (photos.length < photoCount) {
    photos.push(await takePhoto(context, owner, createJpeg(photoBytes)));
  }
  return { collection: 'incidents', id: draft.id, photos, draft };
}

export async function reportIncident(
  context: OpenDriverContext,
  vehicle: Vehicle,
  options?: IncidentOptions,
) {
  const incident = await prepareIncident(context, vehicle, options);
  await submitIncident(context, incident.draft);
  return incident;
}

export async function deliverWithSignature(
  context: OpenDriverContext,
  stop: Stop,
  signatureSvg = createSignatureSvg(stop.id),
): Promise<void> {
  await requireAcceptance(
    submitStopChange(context, stop, { status: 'arrived' }),
  );
  await requireAcceptance(
    addDraftProof(context, stop, { kind: 'signature', signatureSvg }),
  );
  await requireAcceptance(
    submitStopChange(context, stop, { status: 'delivered' }),
  );
}
