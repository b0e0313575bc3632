import { hash, randomBytes } from 'node:crypto';

export function generateToken(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

/** A fast hash is enough for a token of 256 random bits. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
