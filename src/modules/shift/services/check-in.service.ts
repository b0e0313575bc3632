import {
  findShiftRefusal,
  type AssignedVehicle,
  type ShiftRefusal,
} from '@vanround/contract';
import { v4 as createUuid } from 'uuid';
import { raceTimeout } from '../../../core/utils/async.util';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import {
  createPhotoWrites,
  discardDraftPhotos,
} from '../../photo/services/draft-photo.service';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { selectAssignedVehicles } from '../../vehicle/store/vehicle.selector';
import { selectActiveShift } from '../store/active-shift.selector';
import {
  checkInDraftChanged,
  findMissingAngles,
  selectCheckInPhotos,
  type CheckInDraft,
  type ShiftDraftsState,
} from '../store/shift-drafts.slice';

const SCAN_REFRESH_TIMEOUT_MS = 2_000;
const MAX_DRAFT_AGE_MS = 3_600_000;

type ShiftContext = DriverContext<ShiftDraftsState>;

export type CheckInRefusal = ShiftRefusal | 'photos_missing' | 'draft_stale';

/** A cached "in use" is usually yesterday's, so it counts only if `isSnapshotFresh`. */
function findVehicleRefusal(
  state: SyncState,
  vehicle: AssignedVehicle | undefined,
  isSnapshotFresh: boolean,
) {
  return findShiftRefusal({
    driverHasOpenShift: selectActiveShift(state) !== null,
    isVehicleAssigned: vehicle !== undefined,
    isVehicleOutOfService: vehicle?.status === 'out_of_service',
    isVehicleInUseByAnotherDriver:
      isSnapshotFresh && vehicle?.inUseByAnotherDriver === true,
  });
}

/**
 * Validates the scanned vehicle. Resolves with the refusal, or with null after creating the draft.
 * No draft is created once `signal` is aborted.
 */
export async function beginCheckIn(
  { devices, store, refreshSnapshot }: ShiftContext,
  qrCode: string,
  signal?: AbortSignal,
): Promise<ShiftRefusal | null> {
  const isSnapshotFresh =
    (await raceTimeout(
      refreshSnapshot(),
      SCAN_REFRESH_TIMEOUT_MS,
      devices.clock,
    )) ?? false;
  const vehicle = selectAssignedVehicles(store.getState()).find(
    candidate => candidate.qrCode === qrCode.trim(),
  );
  const refusal = findVehicleRefusal(
    store.getState(),
    vehicle,
    isSnapshotFresh,
  );
  if (vehicle && !refusal && !signal?.aborted) {
    store.dispatch(
      checkInDraftChanged({
        id: createUuid(),
        vehicle,
        createdAtMs: devices.clock.getTime(),
        mileageText: '',
      }),
    );
  }
  return refusal;
}

/** Old photos no longer show the van's condition at the start of the shift. A clock set back counts too. */
export function isCheckInDraftStale(
  draft: CheckInDraft,
  nowMs: number,
): boolean {
  return Math.abs(nowMs - draft.createdAtMs) > MAX_DRAFT_AGE_MS;
}

export async function discardCheckInDraft(
  context: ShiftContext,
): Promise<void> {
  await discardDraftPhotos(
    context,
    selectCheckInPhotos(context.store.getState()),
  );
  context.store.dispatch(checkInDraftChanged(null));
}

/** Resolves with the refusal, or with null once the shift and its photos are stored. */
export async function submitCheckIn(
  { devices, outbox, store }: ShiftContext,
  draft: CheckInDraft,
  startMileageKm: number | null,
): Promise<CheckInRefusal | null> {
  const state = store.getState();
  const photos = selectCheckInPhotos(state);
  if (isCheckInDraftStale(draft, devices.clock.getTime())) {
    return 'draft_stale';
  }
  if (findMissingAngles(photos).length > 0) {
    return 'photos_missing';
  }
  const refusal = findVehicleRefusal(
    state,
    selectAssignedVehicles(state).find(({ id }) => id === draft.vehicle.id),
    false,
  );
  if (refusal) {
    return refusal;
  }
  const label = draft.vehicle.plate;
  const body = {
    id: draft.id,
    vehicleId: draft.vehicle.id,
    startedAt: getLocalTimestamp(devices.clock),
    startMileageKm,
    photoIds: photos.map(photo => photo.id),
  };
  await outbox.enqueueWrites([
    { kind: 'checkIn', label, body },
    ...createPhotoWrites(photos, label),
  ]);
  return null;
}
