import { z } from 'zod';
import { idSchema } from '../schemas/field.schema';
import { photoSchema } from '../schemas/photo.schema';

export const linkSchema = z.string().meta({ format: 'uri' });

export const dispatchPhotoSchema = photoSchema.extend({
  url: linkSchema.describe('A signed link to the JPEG, which expires'),
});
export type DispatchPhoto = z.infer<typeof dispatchPhotoSchema>;

/** The fields that dispatch sees on both a shift and an incident. */
export const evidenceSchema = z.object({
  driverName: z.string(),
  vehiclePlate: z.string(),
  photos: z.array(dispatchPhotoSchema).describe('The uploaded photos'),
  pendingPhotoIds: z
    .array(idSchema)
    .describe('The photoIds that have not been uploaded yet'),
  clockSuspect: z
    .boolean()
    .describe("The phone's timestamps are implausible; rely on receivedAt"),
});
