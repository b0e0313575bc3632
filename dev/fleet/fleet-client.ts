import {
  getCalendarDate,
  type Job,
  type MaintenanceReminder,
  type Tip,
  type Vehicle,
} from '@vanround/contract';
import type {
  CreateDriverRequest,
  CreateJobRequest,
  CreateTipRequest,
  CreateVehicleRequest,
  DriverWithPassword,
  ReminderRequest,
} from '@vanround/contract/dispatch';
import { randomUUID } from 'node:crypto';
import { createApiClient } from './api-client';
import { SAMPLE_STOPS } from './sample-stops';

export const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export const FLEET_DETAILS = {
  name: 'Nordlicht Logistik',
  timeZone: 'Europe/Berlin',
  // From a range that is reserved for fiction.
  dispatchPhone: '+49 40 66969 100',
};

/** Returns the fleet's calendar date (YYYY-MM-DD) `dayOffset` days from today. */
export function getFleetDate(dayOffset: number): string {
  const today = getCalendarDate(new Date(), FLEET_DETAILS.timeZone);
  return getCalendarDate(
    new Date(Date.parse(today) + dayOffset * DAY_MS),
    'UTC',
  );
}

export type FleetClient = ReturnType<typeof createFleetClient>;

/** Creates records through `/dispatch`. Every field has a default. */
export function createFleetClient(serverUrl: string, apiKey: string) {
  const dispatch = createApiClient(`${serverUrl}/dispatch`, apiKey);

  return {
    dispatch,

    addVehicle: (fields: Partial<CreateVehicleRequest> = {}) =>
      dispatch.post<Vehicle>('/vehicles', {
        plate: 'HH-NL 204',
        model: 'Sprinter 315',
        mileageKm: 50_000,
        tuvValidUntil: getFleetDate(420),
        ...fields,
      }),

    async addDriver({
      vehicleIds = [],
      ...fields
    }: Partial<CreateDriverRequest> & { vehicleIds?: string[] } = {}) {
      const { id, displayName, authSubject, temporaryPassword } =
        await dispatch.post<DriverWithPassword>('/drivers', {
          // Usernames are unique across fleets.
          username: `driver.${randomUUID().slice(0, 8)}`,
          displayName: 'Ana Popescu',
          mustChangePassword: false,
          ...fields,
        });
      await dispatch.put(`/drivers/${id}/vehicles`, { vehicleIds });
      return {
        id,
        displayName,
        username: authSubject,
        password: temporaryPassword,
      };
    },

    addJob: (driverId: string, fields: Partial<CreateJobRequest> = {}) =>
      dispatch.post<Job>('/jobs', {
        driverId,
        reference: 'NL-48211',
        windowStart: new Date().toISOString(),
        windowEnd: new Date(Date.now() + 4 * HOUR_MS).toISOString(),
        stops: SAMPLE_STOPS.slice(0, 3),
        ...fields,
      }),

    addTip: (driverId: string, fields: Partial<CreateTipRequest> = {}) =>
      dispatch.post<Tip>('/tips', {
        driverId,
        title: 'Brake earlier',
        body: 'Last week had four hard stops, all at traffic lights. Come off the accelerator as soon as you see the light change.',
        ...fields,
      }),

    addReminder: (vehicleId: string, fields: Partial<ReminderRequest>) =>
      dispatch.post<MaintenanceReminder>(`/vehicles/${vehicleId}/reminders`, {
        kind: 'Oil change',
        ...fields,
      }),
  };
}
