import { z } from 'zod';
import { driverSchema } from './driver.schema';
import { fleetSchema } from './fleet.schema';
import { incidentSchema, knownDamageSchema } from './incident.schema';
import { jobSchema } from './job.schema';
import { mileageReadingSchema } from './mileage.schema';
import { shiftSchema } from './shift.schema';
import { tipSchema } from './tip.schema';
import {
  assignedVehicleSchema,
  reminderSchema,
  vehicleAssignmentSchema,
} from './vehicle.schema';

export const bootstrapSchema = z.object({
  driver: driverSchema,
  fleet: fleetSchema,
  assignments: z.array(vehicleAssignmentSchema),
  vehicles: z
    .array(assignedVehicleSchema)
    .describe(
      'The vehicles in assignments, and those that openShift and incidents refer to',
    ),
  openShift: shiftSchema.nullable(),
  incidents: z.array(incidentSchema).describe("The driver's recent incidents"),
  knownDamage: z.array(knownDamageSchema),
  mileageReadings: z.array(mileageReadingSchema),
  reminders: z.array(reminderSchema),
  jobs: z.array(jobSchema),
  tips: z.array(tipSchema),
});
export type Bootstrap = z.infer<typeof bootstrapSchema>;
