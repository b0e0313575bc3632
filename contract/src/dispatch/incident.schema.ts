import { z } from 'zod';
import { idSchema } from '../schemas/field.schema';
import {
  INCIDENT_STATES,
  INCIDENT_TYPES,
  incidentSchema,
} from '../schemas/incident.schema';
import { evidenceSchema, linkSchema } from './photo.schema';
import { periodQuerySchema } from './query.schema';

export const incidentQuerySchema = periodQuerySchema.extend({
  driverId: idSchema.optional(),
  vehicleId: idSchema.optional(),
  type: z.enum(INCIDENT_TYPES).optional(),
  state: z.enum(INCIDENT_STATES).optional(),
});
export type IncidentQuery = z.infer<typeof incidentQuerySchema>;

export const dispatchIncidentSchema = incidentSchema.extend({
  ...evidenceSchema.shape,
  reportUrl: linkSchema.describe(
    'A signed link to the report page, which expires',
  ),
});
export type DispatchIncident = z.infer<typeof dispatchIncidentSchema>;
