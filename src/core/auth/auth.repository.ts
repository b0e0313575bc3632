import {
  loginResponseSchema,
  type ChangePasswordRequest,
  type LoginRequest,
} from '@vanround/contract';
import { z } from 'zod';
import type { HttpClient } from '../http/http-client';

export function createBearerHeader(
  accessToken: string,
): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

export function postLogin(http: HttpClient, body: LoginRequest) {
  return http.sendJson({
    method: 'POST',
    path: '/auth/login',
    body,
    responseSchema: loginResponseSchema,
  });
}

export function postPasswordChange(
  http: HttpClient,
  accessToken: string,
  body: ChangePasswordRequest,
) {
  const headers = createBearerHeader(accessToken);
  return http.sendJson({
    method: 'POST',
    path: '/auth/change-password',
    headers,
    body,
    responseSchema: loginResponseSchema,
  });
}

export function postRefresh(http: HttpClient, refreshToken: string) {
  return http.sendJson({
    method: 'POST',
    path: '/auth/refresh',
    body: { refreshToken },
    responseSchema: loginResponseSchema,
  });
}

export function postLogout(http: HttpClient, refreshToken: string) {
  return http.sendJson({
    method: 'POST',
    path: '/auth/logout',
    body: { refreshToken },
    responseSchema: z.undefined(),
  });
}
