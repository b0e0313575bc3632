import { z } from 'zod';
import {
  MAX_PASSWORD_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits';
import { driverSchema } from './driver.schema';
import { createTextSchema } from './field.schema';

export const usernameSchema = createTextSchema(MAX_USERNAME_LENGTH)
  .min(1)
  .normalize()
  .toLowerCase();

const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH).normalize();

export const loginRequestSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: passwordSchema.min(MIN_PASSWORD_LENGTH),
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const refreshTokenRequestSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});

export const loginResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  driver: driverSchema,
  mustChangePassword: z.boolean(),
});
export type LoginResponse = z.infer<typeof loginResponseSchema>;
