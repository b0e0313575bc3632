import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { deriveKey } from '../shared/secret.util';
import { DAY_MS, HOUR_MS, type Clock } from '../shared/time.util';

export const SIGNED_LINKS = {
  photo: { path: '/media/photos/:id', lifetimeMs: 12 * HOUR_MS },
  signature: { path: '/media/signatures/:id', lifetimeMs: 12 * HOUR_MS },
  report: { path: '/reports/incidents/:id', lifetimeMs: 7 * DAY_MS },
};

const linkQuerySchema = z.object({
  fleet: z.uuid(),
  expires: z.string().regex(/^\d+$/),
  signature: z.string().regex(/^[\w-]{43}$/),
});

export interface LinkSigner {
  sign(
    kind: keyof typeof SIGNED_LINKS,
    record: { id: string; fleetId: string },
  ): string;
  /** Returns the link's fleet id, or undefined if it is invalid or expired. */
  verify(path: string, query: unknown): string | undefined;
}

export function createLinkSigner(
  tokenSecret: string,
  publicUrl: string,
  clock: Clock,
): LinkSigner {
  const key = deriveKey(tokenSecret, 'signed link');
  const computeSignature = (path: string, fleetId: string, expires: string) =>
    createHmac('sha256', key)
      .update(`${path}\n${fleetId}\n${expires}`)
      .digest('base64url');

  return {
    sign(kind, { id, fleetId }) {
      const link = SIGNED_LINKS[kind];
      const path = link.path.replace(':id', id);
      const expires = String(
        Math.floor((clock.now() + link.lifetimeMs) / 1000),
      );
      const signature = computeSignature(path, fleetId, expires);
      return `${publicUrl}${path}?fleet=${fleetId}&expires=${expires}&signature=${signature}`;
    },

    verify(path, query) {
      const { data: link } = linkQuerySchema.safeParse(query);
      if (!link || Number(link.expires) * 1000 <= clock.now()) {
        return undefined;
      }
      const isAuthentic = timingSafeEqual(
        Buffer.from(link.signature),
        Buffer.from(computeSignature(path, link.fleet, link.expires)),
      );
      return isAuthentic ? link.fleet : undefined;
    },
  };
}
