import type {
  CheckInRequest,
  CheckOutRequest,
  Incident,
  IncidentRequest,
  Job,
  Shift,
} from '@vanround/contract';
import { requireSuccess } from './api-client';
import {
  buildCheckIn,
  buildCheckOut,
  buildIncident,
  buildJobChange,
  buildStopChange,
} from './request-builders';
import type { SignedInDriver, TestFleet } from './test-fleet';

type Identified = { id: string };

/** Returns the stored shift, whether it was accepted or flagged for review. */
export async function checkIn(
  driver: SignedInDriver,
  vehicle: Identified,
  overrides?: Partial<CheckInRequest>,
): Promise<Shift> {
  const pendingResponse = driver.api.post(
    '/shifts',
    buildCheckIn(vehicle.id, overrides),
  );
  return (await pendingResponse).body.record ?? requireSuccess(pendingResponse);
}

export function checkOut(
  driver: SignedInDriver,
  shift: Identified,
  overrides?: Partial<CheckOutRequest>,
): Promise<Shift> {
  return requireSuccess(
    driver.api.patch(`/shifts/${shift.id}`, buildCheckOut(overrides)),
  );
}

export function reportIncident(
  driver: SignedInDriver,
  vehicle: Identified,
  overrides?: Partial<IncidentRequest>,
): Promise<Incident> {
  return requireSuccess(
    driver.api.post('/incidents', buildIncident(vehicle.id, overrides)),
  );
}

export function getBootstrap(driver: SignedInDriver) {
  return requireSuccess(driver.api.get('/me/bootstrap'));
}

/** Creates a job of three stops, starts it and arrives at the first stop. */
export async function arriveAtFirstStop(
  fleet: TestFleet,
  driver: SignedInDriver,
) {
  const job: Job = await fleet.createJob(driver.id);
  const stopId = job.stops[0]!.id;
  const stopPath = `/stops/${stopId}`;
  await requireSuccess(
    driver.api.patch(`/jobs/${job.id}`, buildJobChange('in_progress')),
  );
  await requireSuccess(driver.api.patch(stopPath, buildStopChange('arrived')));
  return { job, stopId, stopPath };
}
