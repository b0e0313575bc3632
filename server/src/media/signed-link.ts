import type { Request } from 'express';
import type { Context, FleetScope } from '../context';
import { DAY_MS, HOUR_MS } from '../shared/time.util';

export const SIGNED_LINKS = {
  photo: { path: '/media/photos/:id', lifetimeMs: 12 * HOUR_MS },
  signature: { path: '/media/signatures/:id', lifetimeMs: 12 * HOUR_MS },
  report: { path: '/reports/incidents/:id', lifetimeMs: 7 * DAY_MS },
};

/** Returns a URL that gives access to one record of the fleet until it expires. */
export function signLink(
  { signer, publicUrl, fleetId }: FleetScope,
  kind: keyof typeof SIGNED_LINKS,
  id: string,
): string {
  const link = SIGNED_LINKS[kind];
  const path = link.path.replace(':id', id);
  return `${publicUrl}${path}?signature=${signer.sign(path, fleetId, link.lifetimeMs)}`;
}

/** Returns the link's fleet id, or undefined if the link is invalid or expired. */
export function verifyLink({ signer }: Context, { path, query }: Request) {
  return signer.verify(path, String(query.signature));
}
