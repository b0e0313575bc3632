import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './field.schema';

/** One flag per `PushMessage` type. */
const notificationSettingsSchema = z.object({
  job: z.boolean(),
  shift: z.boolean(),
  tip: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const deviceDetailSchema = createTextSchema(100);

const deviceDetailsSchema = z.object({
  brand: deviceDetailSchema,
  model: deviceDetailSchema,
  systemName: deviceDetailSchema,
  systemVersion: deviceDetailSchema,
  appVersion: deviceDetailSchema,
});
export type DeviceDetails = z.infer<typeof deviceDetailsSchema>;

export const deviceRequestSchema = z.object({
  installId: idSchema,
  details: deviceDetailsSchema,
  pushToken: createTextSchema(4096).nullish(),
  notifications: notificationSettingsSchema,
  unsentCount: z.int().min(0).max(1_000_000),
});
export type DeviceRequest = z.infer<typeof deviceRequestSchema>;

export const deviceSchema = deviceRequestSchema
  .omit({ pushToken: true })
  .extend({ hasPushToken: z.boolean(), lastSyncedAt: timestampSchema });
export type Device = z.infer<typeof deviceSchema>;
