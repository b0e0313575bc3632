import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

/** A fast hash is enough for a token of 256 random bits. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Derives an independent key for each use of the one configured secret. */
export function deriveKey(secret: string, purpose: string) {
  return createHmac('sha256', secret).update(purpose).digest();
}
