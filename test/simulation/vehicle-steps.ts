import { PHOTO_ANGLES, type PhotoFields } from '@vanround/contract';
import { upsertIncidentDraft } from '../../src/modules/incident/services/incident-draft.service';
import { submitIncident } from '../../src/modules/incident/services/incident-submit.service';
import { selectIncidentPhotos } from '../../src/modules/incident/store/incident-draft.slice';
import {
  beginCheckIn,
  discardCheckInDraft,
  isCheckInDraftStale,
  submitCheckIn,
} from '../../src/modules/shift/services/check-in.service';
import { submitCheckOut } from '../../src/modules/shift/services/check-out.service';
import {
  selectActiveShift,
  type ActiveShift,
} from '../../src/modules/shift/store/active-shift.selector';
import {
  findMissingAngles,
  selectCheckInDraft,
  selectCheckInPhotos,
} from '../../src/modules/shift/store/shift-drafts.slice';
import { submitMileage } from '../../src/modules/vehicle/services/mileage.service';
import { selectVehicleById } from '../../src/modules/vehicle/store/vehicle.selector';
import { requireAcceptance } from '../sync/support/driver-actions';
import type { DriverSession } from './driver-step';
import { createEntry, type Entry } from './entry';
import { pickOption } from './simulation-state';

function appendPhotoEntries(
  session: DriverSession,
  parent: Entry,
  photos: PhotoFields[],
): Entry[] {
  const photoEntries = photos.map(({ id, angle }) => {
    const hash = session.hashThumbnail(id);
    return createEntry(
      'photo',
      session.getCaptureTime(hash),
      hash,
      angle,
      parent.identity,
    );
  });
  return [parent, ...photoEntries];
}

function readOdometer(
  { getState, choices }: DriverSession,
  vehicleId: string,
): number {
  const currentKm = selectVehicleById(getState(), vehicleId)?.mileageKm ?? 0;
  return currentKm + (choices[1] % 300);
}

/** Resumes an interrupted draft, and retakes one angle. */
async function startShift(session: DriverSession): Promise<void> {
  const { context, getState, simulation, phone, choices } = session;
  const previousDraft = selectCheckInDraft(getState());
  if (!previousDraft || isCheckInDraftStale(previousDraft, phone.getTime())) {
    await discardCheckInDraft(context);
    await requireAcceptance(
      beginCheckIn(context, pickOption(simulation.vehicles, choices[0]).qrCode),
    );
  }
  const draft = selectCheckInDraft(getState())!;
  const missingAngles = findMissingAngles(selectCheckInPhotos(getState()));
  for (const angle of [
    ...missingAngles,
    pickOption(PHOTO_ANGLES, choices[2]),
  ]) {
    await session.capturePhoto({
      ownerType: 'shift_check_in',
      ownerId: draft.id,
      angle,
    });
  }
  const km = readOdometer(session, draft.vehicle.id);
  await session.submitEntries(
    nowMs => [
      ...appendPhotoEntries(
        session,
        createEntry('checkIn', nowMs, draft.vehicle.id),
        selectCheckInPhotos(getState()),
      ),
      createEntry('mileage', nowMs, draft.vehicle.id, km),
    ],
    () => submitCheckIn(context, draft, km),
  );
}

function endShift(session: DriverSession, shift: ActiveShift): Promise<void> {
  const endMileageKm = readOdometer(session, shift.vehicleId);
  const notes = `Note ${session.choices[2]}`;
  return session.submitEntries(
    nowMs => [
      createEntry('checkOut', nowMs, shift.vehicleId, notes),
      createEntry('mileage', nowMs, shift.vehicleId, endMileageKm),
    ],
    () => submitCheckOut(session.context, shift, { endMileageKm, notes }),
  );
}

export function startOrEndShift(session: DriverSession): Promise<void> {
  const shift = selectActiveShift(session.getState());
  return shift ? endShift(session, shift) : startShift(session);
}

/** Resumes an interrupted draft. */
export async function reportDamage(session: DriverSession): Promise<void> {
  const { context, getState, simulation, phone, choices } = session;
  const vehicle = pickOption(simulation.vehicles, choices[0]);
  const draft = upsertIncidentDraft(context, { vehicle, type: 'collision' });
  while (selectIncidentPhotos(getState()).length <= choices[1] % 3) {
    await session.capturePhoto({ ownerType: 'incident', ownerId: draft.id });
  }
  const description = `Damage ${phone.getTime()}`;
  const photos = selectIncidentPhotos(getState());
  const occurredAtMs = session.getCaptureTime(
    session.hashThumbnail(photos[0]!.id),
  );
  await session.submitEntries(
    () =>
      appendPhotoEntries(
        session,
        createEntry('incident', occurredAtMs, vehicle.id, description),
        photos,
      ),
    () => submitIncident(context, { ...draft, description }),
  );
}

export function updateMileage(session: DriverSession): Promise<void> {
  const { id } = pickOption(session.simulation.vehicles, session.choices[0]);
  const km = readOdometer(session, id);
  return session.submitEntries(
    nowMs => [createEntry('mileage', nowMs, id, km)],
    () => submitMileage(session.context, id, km),
  );
}
