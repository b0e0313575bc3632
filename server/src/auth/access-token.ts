import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { deriveKey } from '../shared/secret.util';
import { MINUTE_MS, type Clock } from '../shared/time.util';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

export interface AccessTokens {
  sign(sessionId: string): Promise<string>;
  /** Returns the session id, or undefined if the token is invalid or expired. */
  verify(token: string): Promise<string | undefined>;
}

export async function createAccessTokens(
  tokenSecret: string,
  clock: Clock,
): Promise<AccessTokens> {
  // jose would import a raw key again on every call.
  const key = await subtle.importKey(
    'raw',
    deriveKey(tokenSecret, 'access token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    sign: sessionId =>
      new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(sessionId)
        .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key),

    async verify(token) {
      try {
        const { payload } = await jwtVerify(token, key, {
          algorithms: [ALGORITHM],
          currentDate: new Date(clock.now()),
        });
        return payload.sub;
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return undefined;
        }
        throw error;
      }
    },
  };
}
