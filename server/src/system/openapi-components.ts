import * as driverApi from '@vanround/contract';
import * as dispatchApi from '@vanround/contract/dispatch';
import { z } from 'zod';

export const SECURITY_SCHEMES = {
  accessToken: {
    type: 'http',
    scheme: 'bearer',
    description: "A driver's accessToken, from POST /auth/login",
  },
  fleetKey: {
    type: 'http',
    scheme: 'bearer',
    description: "A fleet's API key, from the server's operator",
  },
  signedLink: {
    type: 'apiKey',
    in: 'query',
    name: 'signature',
    description: "Use a record's link unchanged, with its whole query string",
  },
} as const;

const NAMED_SCHEMAS = {
  AssignedVehicle: driverApi.assignedVehicleSchema,
  Bootstrap: driverApi.bootstrapSchema,
  Device: driverApi.deviceSchema,
  Driver: driverApi.driverSchema,
  Fleet: driverApi.fleetSchema,
  Incident: driverApi.incidentSchema,
  Job: driverApi.jobSchema,
  Login: driverApi.loginResponseSchema,
  MileageReading: driverApi.mileageReadingSchema,
  Photo: driverApi.photoSchema,
  Problem: driverApi.problemSchema,
  Reminder: driverApi.reminderSchema,
  Shift: driverApi.shiftSchema,
  Stop: driverApi.stopSchema,
  Tip: driverApi.tipSchema,
  Vehicle: driverApi.vehicleSchema,
  DispatchDriver: dispatchApi.dispatchDriverSchema,
  DispatchIncident: dispatchApi.dispatchIncidentSchema,
  DispatchJob: dispatchApi.dispatchJobSchema,
  DispatchMileageReading: dispatchApi.dispatchMileageReadingSchema,
  DispatchPhoto: dispatchApi.dispatchPhotoSchema,
  DispatchShift: dispatchApi.dispatchShiftSchema,
  DispatchStop: dispatchApi.dispatchStopSchema,
  DispatchEvent: dispatchApi.dispatchEventSchema,
};

/** Makes these schemas named components, and so named types in generated clients. */
export function registerSchemaNames() {
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) {
    z.globalRegistry.add(schema, { id });
  }
}
