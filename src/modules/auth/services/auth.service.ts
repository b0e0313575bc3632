import type { LoginRequest, LoginResponse } from '@vanround/contract';
import {
  postLogin,
  postLogout,
  postPasswordChange,
} from '../../../core/auth/auth.repository';
import type { SessionStore } from '../../../core/auth/session.store';
import { getProblemCode, type ApiResult } from '../../../core/http/api-result';
import type { HttpClient } from '../../../core/http/http-client';

const AUTH_REFUSALS = [
  'invalid_credentials',
  'inactive',
  'too_many_attempts',
  'password_unchanged',
] as const;

export type AuthFailure = (typeof AUTH_REFUSALS)[number] | 'unreachable';
export type AuthOutcome =
  'signed_in' | 'password_change_required' | AuthFailure;

export function createAuthService(http: HttpClient, sessions: SessionStore) {
  async function applyLoginResult(
    result: ApiResult<LoginResponse>,
  ): Promise<AuthOutcome> {
    if (result.kind !== 'success') {
      return (
        AUTH_REFUSALS.find(code => code === getProblemCode(result)) ??
        'unreachable'
      );
    }
    const { driver, mustChangePassword, ...tokens } = result.data;
    if (mustChangePassword) {
      return 'password_change_required';
    }
    const previousTokens = sessions.getTokens(driver.id);
    await sessions.startSession(driver.id, tokens);
    if (previousTokens) {
      // If this fails, the token expires unused: the phone no longer holds it.
      postLogout(http, previousTokens.refreshToken);
    }
    return 'signed_in';
  }

  async function signIn(credentials: LoginRequest): Promise<AuthOutcome> {
    return applyLoginResult(await postLogin(http, credentials));
  }

  return {
    signIn,
    signOut: sessions.endSession,

    /** Logs in again first, because the token from the sign-in step may have expired by now. */
    async changePassword(
      credentials: LoginRequest,
      newPassword: string,
    ): Promise<AuthOutcome> {
      const loginResult = await postLogin(http, credentials);
      if (getProblemCode(loginResult) === 'invalid_credentials') {
        // An earlier attempt may have changed the password and lost its response.
        return signIn({ ...credentials, password: newPassword });
      }
      if (loginResult.kind !== 'success') {
        return applyLoginResult(loginResult);
      }
      const change = { currentPassword: credentials.password, newPassword };
      return applyLoginResult(
        await postPasswordChange(http, loginResult.data.accessToken, change),
      );
    },
  };
}

export type AuthService = ReturnType<typeof createAuthService>;

export function getAuthFailure(
  outcome: AuthOutcome | undefined,
): AuthFailure | undefined {
  return outcome === 'signed_in' || outcome === 'password_change_required'
    ? undefined
    : outcome;
}
