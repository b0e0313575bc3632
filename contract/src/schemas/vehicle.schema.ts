import { z } from 'zod';
import { dateSchema, idSchema, odometerSchema } from './field.schema';

export const VEHICLE_STATUSES = [
  'available',
  'in_use',
  'out_of_service',
] as const;

export const vehicleSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  plate: z.string(),
  qrCode: z.string(),
  model: z.string(),
  mileageKm: odometerSchema,
  tuvValidUntil: dateSchema,
  status: z.enum(VEHICLE_STATUSES),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const assignedVehicleSchema = vehicleSchema.extend({
  // `status` alone is ambiguous: `in_use` also covers the caller's own shift.
  inUseByAnotherDriver: z.boolean(),
});
export type AssignedVehicle = z.infer<typeof assignedVehicleSchema>;

export const vehicleAssignmentSchema = z.object({
  driverId: idSchema,
  vehicleId: idSchema,
});

export const reminderSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  kind: z.string(),
  dueDate: dateSchema.nullable(),
  dueKm: odometerSchema.nullable(),
});
export type MaintenanceReminder = z.infer<typeof reminderSchema>;
