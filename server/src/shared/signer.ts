import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import type { Clock } from './time.util';

const TOKEN_PATTERN = /^([\da-f-]{36})\.(\d{1,15})\.([\w-]{43})$/;

/** Issues the tokens `SUBJECT.EXPIRY.HMAC` that serve as access tokens and in links. */
export interface Signer {
  /** `subjectId` is a UUID. The token is valid only for the same `audience`. */
  sign(audience: string, subjectId: string, lifetimeMs: number): string;
  /** Returns the subject id, or undefined if the token is invalid or expired. */
  verify(audience: string, token: string): string | undefined;
}

// Synchronous on purpose: an asynchronous WebCrypto call would wait in the
// thread pool behind the fsync of every photo that is being uploaded.
export function createSigner(secret: string, clock: Clock): Signer {
  const key = createSecretKey(secret, 'utf8');
  const computeHmac = (...parts: string[]) =>
    createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');

  return {
    sign(audience, subjectId, lifetimeMs) {
      const expiry = String(Math.floor((clock.now() + lifetimeMs) / 1000));
      return `${subjectId}.${expiry}.${computeHmac(audience, subjectId, expiry)}`;
    },

    verify(audience, token) {
      const [, subjectId, expiry, hmac] = TOKEN_PATTERN.exec(token) ?? [];
      if (!subjectId || !expiry || !hmac) {
        return undefined;
      }
      const isAuthentic = timingSafeEqual(
        Buffer.from(hmac),
        Buffer.from(computeHmac(audience, subjectId, expiry)),
      );
      return isAuthentic && clock.now() < Number(expiry) * 1000
        ? subjectId
        : undefined;
    },
  };
}
