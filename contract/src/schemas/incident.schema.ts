import { z } from 'zod';
import { MAX_INCIDENT_PHOTOS } from '../limits';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  timestampSchema,
  uniqueIdsSchema,
} from './field.schema';

export const INCIDENT_TYPES = [
  'collision',
  'scratch_dent',
  'glass',
  'tyre',
  'mechanical',
  'theft_vandalism',
  'other',
] as const;
export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const LOCATION_STATUSES = ['captured', 'unavailable'] as const;

/** A `queued` incident exists only on the phone. */
export const INCIDENT_STATES = ['submitted', 'acknowledged'] as const;

export const incidentRequestSchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    shiftId: idSchema.nullish(),
    type: z.enum(INCIDENT_TYPES),
    description: noteSchema.nullish(),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracyM: z.number().min(0).nullish(),
    locationStatus: z.enum(LOCATION_STATUSES),
    occurredAt: timestampSchema,
    photoIds: uniqueIdsSchema.min(1).max(MAX_INCIDENT_PHOTOS),
  })
  .refine(
    ({ lat, lng, locationStatus }) =>
      locationStatus === 'captured'
        ? lat != null && lng != null
        : lat == null && lng == null,
    {
      path: ['locationStatus'],
      message:
        '"captured" requires lat and lng, and "unavailable" allows neither',
    },
  );
export type IncidentRequest = z.infer<typeof incidentRequestSchema>;

export const incidentSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  vehicleId: idSchema,
  shiftId: idSchema.nullable(),
  type: z.enum(INCIDENT_TYPES),
  description: z.string().nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracyM: z.number().nullable(),
  locationStatus: z.enum(LOCATION_STATUSES),
  occurredAt: timestampSchema,
  state: z.enum(INCIDENT_STATES),
  photoIds: z.array(idSchema),
  pendingPhotoIds: z
    .array(idSchema)
    .describe('The photoIds that have not been uploaded yet'),
  receivedAt: timestampSchema,
  acknowledgedAt: timestampSchema.nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

/** Any driver's incident on a vehicle, without the fields that identify its author. */
export const knownDamageSchema = incidentSchema.pick({
  id: true,
  vehicleId: true,
  type: true,
  occurredAt: true,
});
export type KnownDamage = z.infer<typeof knownDamageSchema>;
