import { getProblemCode, type ApiResult } from '../http/api-result';
import type { HttpClient } from '../http/http-client';
import { createSingleFlight } from '../utils/async.util';
import { createBearerHeader, postRefresh } from './auth.repository';
import type { SessionStore, Tokens } from './session.store';

const SESSION_REFUSAL_CODES = [
  'unauthenticated',
  'inactive',
  'password_change_required',
];

const NO_TOKENS: ApiResult<never> = {
  kind: 'problem',
  problem: {
    code: 'unauthenticated',
    status: 401,
    title: 'No tokens are stored for the driver',
  },
};

/** True if the server refused the driver's session, and not the request's content. */
export function isSessionRefusal(result: ApiResult<unknown>): boolean {
  return (
    result.kind === 'problem' &&
    SESSION_REFUSAL_CODES.includes(result.problem.code)
  );
}

/** An `HttpClient` that always acts as `driverId`, whoever is signed in, and refreshes that driver's token. */
export function createAuthorizedClient(
  http: HttpClient,
  sessions: SessionStore,
  driverId: string,
): HttpClient {
  /** False if the driver signed in again, or lost the session, while a request was in flight. */
  function isCurrentSession(tokens: Tokens): boolean {
    return sessions.getTokens(driverId)?.refreshToken === tokens.refreshToken;
  }

  async function endRefusedSession(
    tokens: Tokens,
    result: ApiResult<unknown>,
  ): Promise<void> {
    if (isSessionRefusal(result) && isCurrentSession(tokens)) {
      await sessions.removeTokens(
        driverId,
        getProblemCode(result) === 'inactive' ? 'inactive' : 'expired',
      );
    }
  }

  const refreshTokens = createSingleFlight(
    async (): Promise<ApiResult<unknown>> => {
      const tokens = sessions.getTokens(driverId);
      if (!tokens) {
        return NO_TOKENS;
      }
      const result = await postRefresh(http, tokens.refreshToken);
      if (result.kind === 'success' && isCurrentSession(tokens)) {
        await sessions.replaceTokens(driverId, result.data);
      }
      await endRefusedSession(tokens, result);
      return result;
    },
  );

  type RequestSender<Data> = (
    bearerHeader: Record<string, string>,
  ) => Promise<ApiResult<Data>>;

  async function sendOnce<Data>(
    sendRequest: RequestSender<Data>,
  ): Promise<ApiResult<Data>> {
    const tokens = sessions.getTokens(driverId);
    if (!tokens) {
      return NO_TOKENS;
    }
    const result = await sendRequest(createBearerHeader(tokens.accessToken));
    // An expired access token ends nothing: only a refused refresh does.
    if (getProblemCode(result) !== 'unauthenticated') {
      await endRefusedSession(tokens, result);
    }
    return result;
  }

  async function sendWithRefresh<Data>(
    sendRequest: RequestSender<Data>,
  ): Promise<ApiResult<Data>> {
    const usedTokens = sessions.getTokens(driverId);
    const result = await sendOnce(sendRequest);
    if (getProblemCode(result) !== 'unauthenticated') {
      return result;
    }
    if (sessions.getTokens(driverId) === usedTokens) {
      const refreshResult = await refreshTokens();
      if (refreshResult.kind !== 'success') {
        return refreshResult;
      }
    }
    return sendOnce(sendRequest);
  }

  return {
    sendJson: request =>
      sendWithRefresh(bearerHeader =>
        http.sendJson({
          ...request,
          headers: { ...request.headers, ...bearerHeader },
        }),
      ),
    sendFile: request =>
      sendWithRefresh(bearerHeader =>
        http.sendFile({
          ...request,
          headers: { ...request.headers, ...bearerHeader },
        }),
      ),
  };
}
