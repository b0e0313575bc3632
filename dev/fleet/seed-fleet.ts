import type { Vehicle } from '@vanround/contract';
import { createDriverClient } from './driver-client';
import {
  createFleetClient,
  getFleetDate,
  HOUR_MS,
  type FleetClient,
} from './fleet-client';
import {
  SAMPLE_DRIVERS,
  SAMPLE_PASSWORD,
  SAMPLE_VEHICLES,
  type SampleDriver,
  type SamplePlate,
} from './sample-fleet.data';
import { SAMPLE_STOPS } from './sample-stops';

type VehiclesByPlate = Record<SamplePlate, Vehicle>;

/** `hour` is in Hamburg's standard time, so the result reads an hour later in summer. */
function getInstant(dayOffset: number, hour: number): Date {
  return new Date(
    Date.parse(`${getFleetDate(dayOffset)}T00:00+01:00`) + hour * HOUR_MS,
  );
}

async function addVehicles(fleet: FleetClient): Promise<VehiclesByPlate> {
  const entries = await Promise.all(
    SAMPLE_VEHICLES.map(async ({ plate, model, mileageKm, tuvDayOffset }) => [
      plate,
      await fleet.addVehicle({
        plate,
        model,
        mileageKm,
        tuvValidUntil: getFleetDate(tuvDayOffset),
        // Constant, so that a chosen or printed label outlives the database.
        qrCode: `SAMPLE-${plate.replace(' ', '-')}`,
      }),
    ]),
  );
  const vehicles: VehiclesByPlate = Object.fromEntries(entries);
  await fleet.dispatch.patch(`/vehicles/${vehicles['HH-NL 310'].id}`, {
    status: 'out_of_service',
  });
  await fleet.addReminder(vehicles['HH-NL 204'].id, {
    kind: 'Oil change',
    dueKm: 51_000,
  });
  await fleet.addReminder(vehicles['HH-NL 204'].id, {
    kind: 'Tyre change',
    dueDate: getFleetDate(85),
  });
  await fleet.addReminder(vehicles['HH-NL 117'].id, {
    kind: 'Brake check',
    dueDate: getFleetDate(25),
  });
  return vehicles;
}

async function addJobs(fleet: FleetClient, driverId: string) {
  const createWindow = (dayOffset: number, startHour: number) => ({
    windowStart: getInstant(dayOffset, startHour).toISOString(),
    windowEnd: getInstant(dayOffset, startHour + 4).toISOString(),
  });
  await fleet.addJob(driverId, {
    ...createWindow(0, 8),
    reference: 'NL-48211',
    notes: 'Am Sandtorkai: use the loading bay behind the building.',
  });
  await fleet.addJob(driverId, {
    ...createWindow(0, 13),
    reference: 'NL-48236',
    stops: SAMPLE_STOPS.slice(3),
  });
  await fleet.addJob(driverId, {
    ...createWindow(1, 8),
    reference: 'NL-48274',
    stops: SAMPLE_STOPS.slice(1, 6),
  });
}

/** Fills an empty fleet with the sample data, through the public API only. */
export async function seedFleet(serverUrl: string, apiKey: string) {
  const fleet = createFleetClient(serverUrl, apiKey);
  const vehicles = await addVehicles(fleet);

  async function addDriver({ username, displayName, plates }: SampleDriver) {
    const vehicleIds = plates.map(plate => vehicles[plate].id);
    const driver = await fleet.addDriver({ username, displayName, vehicleIds });
    const client = await createDriverClient(serverUrl, driver);
    await client.api.post('/auth/change-password', {
      currentPassword: driver.password,
      newPassword: SAMPLE_PASSWORD,
    });
    return { id: driver.id, ...client };
  }

  const regular = await addDriver(SAMPLE_DRIVERS.regular);
  await addJobs(fleet, regular.id);
  await fleet.addTip(regular.id);

  const onShift = await addDriver(SAMPLE_DRIVERS.onShift);
  const forgottenShift = await onShift.startShift(
    vehicles['HH-NL 152'],
    getInstant(-1, 6.2),
  );
  await onShift.uploadShiftPhotos(forgottenShift, vehicles['HH-NL 152']);

  const disabled = await addDriver(SAMPLE_DRIVERS.disabled);
  await fleet.dispatch.patch(`/drivers/${disabled.id}`, { status: 'disabled' });

  await addDriver(SAMPLE_DRIVERS.withoutJobs);
  await addDriver(SAMPLE_DRIVERS.newHire);
}
