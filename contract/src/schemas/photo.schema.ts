import { z } from 'zod';
import { idSchema, timestampSchema } from './field.schema';

export const PHOTO_ANGLES = [
  'front',
  'back',
  'left',
  'right',
  'dashboard',
  'cargo',
] as const;
export type PhotoAngle = (typeof PHOTO_ANGLES)[number];

export const PHOTO_OWNER_TYPES = [
  'shift_check_in',
  'incident',
  'proof',
] as const;
export type PhotoOwnerType = (typeof PHOTO_OWNER_TYPES)[number];

/** `dark` and `blurry` occur only on incident photos that the driver chose to keep. */
export const STORED_PHOTO_VERDICTS = ['pass', 'dark', 'blurry'] as const;
export type StoredPhotoVerdict = (typeof STORED_PHOTO_VERDICTS)[number];

const pixelCountSchema = z.coerce.number().int().min(1).max(65_535);

/** The multipart text fields of `POST /photos`. They precede the `file` part. */
export const photoFieldsSchema = z.object({
  id: idSchema,
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: idSchema,
  angle: z.enum(PHOTO_ANGLES).optional(),
  takenAt: timestampSchema,
  width: pixelCountSchema,
  height: pixelCountSchema,
  qualityScore: z.coerce.number().min(0),
  qualityVerdict: z.enum(STORED_PHOTO_VERDICTS).default('pass'),
  sha256: z.hash('sha256').toLowerCase(),
});
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

export const photoSchema = photoFieldsSchema.extend({
  angle: z.enum(PHOTO_ANGLES).nullable(),
  storageKey: z.string(),
  uploadState: z.literal('uploaded'),
  receivedAt: timestampSchema,
});
export type Photo = z.infer<typeof photoSchema>;
