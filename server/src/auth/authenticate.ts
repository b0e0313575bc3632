import type { Request } from 'express';
import type { Context, DriverScope, FleetScope } from '../context';
import { findFleetIdByKey } from '../fleet/api-key.service';
import type { AuthKind, ScopesByAuthKind } from '../http/route';
import { verifyLink } from '../media/signed-link';
import { ProblemError } from '../shared/problem-error';
import { verifyAccessToken } from './access-token';
import { resumeSession } from './session.service';

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new ProblemError('unauthenticated', {
      detail: 'Expected the header "Authorization: Bearer TOKEN"',
    });
  }
  return token;
}

async function authenticateDriver(
  context: Context,
  request: Request,
  { allowTemporaryPassword }: { allowTemporaryPassword: boolean },
): Promise<DriverScope> {
  const {
    fleetId,
    driverId,
    id: sessionId,
    mustChangePassword,
  } = await resumeSession(
    context,
    verifyAccessToken(context, getBearerToken(request)),
  );
  if (mustChangePassword && !allowTemporaryPassword) {
    throw new ProblemError('password_change_required');
  }
  return { fleetId, driverId, sessionId, ...context };
}

async function authenticateDispatch(
  context: Context,
  request: Request,
): Promise<FleetScope> {
  const fleetId = await findFleetIdByKey(context.db, getBearerToken(request));
  if (!fleetId) {
    throw new ProblemError('unauthenticated');
  }
  return { fleetId, ...context };
}

function authenticateLink(context: Context, request: Request): FleetScope {
  const fleetId = verifyLink(context, request);
  if (!fleetId) {
    throw new ProblemError('link_invalid');
  }
  return { fleetId, ...context };
}

export async function authenticateRequest(
  context: Context,
  authKind: AuthKind,
  request: Request,
): Promise<ScopesByAuthKind[AuthKind]> {
  switch (authKind) {
    case 'none':
      return context;
    case 'driver':
    case 'driverSession':
      return authenticateDriver(context, request, {
        allowTemporaryPassword: authKind === 'driverSession',
      });
    case 'dispatch':
      return authenticateDispatch(context, request);
    case 'signedLink':
      return authenticateLink(context, request);
  }
}
