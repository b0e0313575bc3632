import { createSecretKey } from 'node:crypto';
import jwt, { type JwtPayload } from 'jsonwebtoken';
import type { Clock } from './time.util';

/** Issues the JWTs that serve as access tokens and as the signatures of links. */
export interface Signer {
  /** The token is valid only for the same `audience`. */
  sign(audience: string, subjectId: string, lifetimeMs: number): string;
  /** Returns the subject id, or undefined if the token is invalid or expired. */
  verify(audience: string, token: string): string | undefined;
}

const toSeconds = (timeMs: number) => Math.floor(timeMs / 1000);

// A synchronous library, because an asynchronous WebCrypto call would wait in
// the thread pool behind the fsync of every photo that is being uploaded.
export function createSigner(secret: string, clock: Clock): Signer {
  const key = createSecretKey(secret, 'utf8');

  return {
    sign(audience, subjectId, lifetimeMs) {
      const exp = toSeconds(clock.now() + lifetimeMs);
      return jwt.sign({ aud: audience, sub: subjectId, exp }, key, {
        noTimestamp: true,
      });
    },

    verify(audience, token) {
      try {
        const payload = jwt.verify(token, key, {
          algorithms: ['HS256'],
          audience,
          clockTimestamp: toSeconds(clock.now()),
        });
        return (payload as JwtPayload).sub;
      } catch {
        return undefined;
      }
    },
  };
}
