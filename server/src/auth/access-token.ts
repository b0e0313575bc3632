import type { Context } from '../context';
import { MINUTE_MS } from '../shared/time.util';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const AUDIENCE = 'driver API';

export function signAccessToken(
  { signer }: Context,
  sessionId: string,
): string {
  return signer.sign(AUDIENCE, sessionId, ACCESS_TOKEN_LIFETIME_MS);
}

/** Returns the session id, or undefined if the token is invalid or expired. */
export function verifyAccessToken({ signer }: Context, token: string) {
  return signer.verify(AUDIENCE, token);
}
