import {
  incidentRequestSchema,
  type IncidentRequest,
} from '@vanround/contract';
import type { HeadlessDevices, Position } from '../../../core/devices';
import { raceTimeout } from '../../../core/utils/async.util';
import { createPhotoWrites } from '../../photo/services/draft-photo.service';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import type { WriteOfKind } from '../../sync/interfaces/driver-write.interface';
import { selectActiveShift } from '../../shift/store/active-shift.selector';
import {
  selectIncidentPhotos,
  type IncidentDraft,
  type IncidentDraftState,
} from '../store/incident-draft.slice';

const LOCATION_TIMEOUT_MS = 10_000;

/** The app's only use of location. Resolves with null if there is no permission or no fix in time. */
function readPosition({
  clock,
  location,
  permissions,
}: HeadlessDevices): Promise<Position | null> {
  const position = permissions
    .checkPermission('location')
    .then(isPermitted =>
      isPermitted ? location.getCurrentPosition(LOCATION_TIMEOUT_MS) : null,
    );
  return raceTimeout(position, LOCATION_TIMEOUT_MS, clock).catch(() => null);
}

async function addPositionAndRelease(
  { devices, outbox }: DriverContext,
  write: WriteOfKind<'incident'>,
): Promise<void> {
  const position = await readPosition(devices);
  // A fix with invalid values must not make the server refuse the incident.
  const locatedBody =
    position &&
    incidentRequestSchema.safeParse({
      ...write.body,
      ...position,
      locationStatus: 'captured',
    }).data;
  await outbox.releaseItem(write.body.id, {
    ...write,
    body: locatedBody ?? write.body,
  });
}

/**
 * Resolves once the incident and its photos are stored. The fix follows in the background:
 * the stored incident says `unavailable`, which is what is sent if the process is killed meanwhile.
 */
export async function submitIncident(
  context: DriverContext<IncidentDraftState>,
  draft: IncidentDraft,
): Promise<void> {
  const state = context.store.getState();
  const photos = selectIncidentPhotos(state);
  // A draft can be resumed hours later, so the first photo dates the incident, not the submit.
  const occurredAt = photos[0]?.takenAt;
  if (!occurredAt) {
    throw new Error(`Incident draft ${draft.id} has no photos`);
  }
  const shift = selectActiveShift(state);
  const isDuringShift =
    shift?.vehicleId === draft.vehicle.id &&
    Date.parse(shift.startedAt) <= Date.parse(occurredAt);
  const body: IncidentRequest = {
    id: draft.id,
    vehicleId: draft.vehicle.id,
    shiftId: isDuringShift ? shift.id : undefined,
    type: draft.type,
    description: draft.description.trim() || undefined,
    locationStatus: 'unavailable',
    occurredAt,
    photoIds: photos.map(photo => photo.id),
  };
  const write = { kind: 'incident', label: draft.vehicle.plate, body } as const;

  await context.outbox.enqueueWrites(
    [write, ...createPhotoWrites(photos, write.label)],
    { heldItemId: draft.id },
  );
  addPositionAndRelease(context, write);
}
