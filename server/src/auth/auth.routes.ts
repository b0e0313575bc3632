import {
  changePasswordRequestSchema,
  loginRequestSchema,
  loginResponseSchema,
  refreshTokenRequestSchema,
} from '@vanround/contract';
import { defineRoute } from '../http/route';
import { changePassword, logIn } from './login.service';
import { refreshSession, revokeSession } from './session.service';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    auth: 'none',
    body: loginRequestSchema,
    response: loginResponseSchema,
    problems: ['invalid_credentials', 'inactive', 'too_many_attempts'],
    handle: (context, { body, request }) =>
      logIn(context, body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/change-password',
    summary: 'Set a new password',
    auth: 'driverSession',
    body: changePasswordRequestSchema,
    response: loginResponseSchema,
    problems: [
      'invalid_credentials',
      'password_unchanged',
      'too_many_attempts',
    ],
    handle: (scope, { body, request }) =>
      changePassword(scope, body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get a new access token',
    auth: 'none',
    body: refreshTokenRequestSchema,
    response: loginResponseSchema,
    problems: ['unauthenticated', 'inactive'],
    handle: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke a refresh token and its access tokens',
    auth: 'none',
    body: refreshTokenRequestSchema,
    status: 204,
    handle: (context, { body }) => revokeSession(context, body.refreshToken),
  }),
];
