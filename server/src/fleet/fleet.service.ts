import { randomUUID } from 'node:crypto';
import { DEFAULT_BLUR_THRESHOLD, type Fleet } from '@vanround/contract';
import type {
  CreateFleetRequest,
  UpdateFleetRequest,
} from '@vanround/contract/dispatch';
import { eq } from 'drizzle-orm';
import type { Database, Executor } from '../database/database';
import { eventCounters } from '../event/event.table';
import { requireFound } from '../shared/problem-error';
import { createApiKey } from './api-key.service';
import { fleets } from './fleet.table';

/** Creates a fleet with its first API key. */
export function createFleet(
  { runTransaction }: Database,
  request: CreateFleetRequest,
) {
  return runTransaction(async db => {
    const fleetId: string = randomUUID();
    await db.insert(fleets).values({
      ...request,
      id: fleetId,
      blurThreshold: DEFAULT_BLUR_THRESHOLD,
    });
    await db.insert(eventCounters).values({ fleetId });
    const { apiKey } = await createApiKey(db, fleetId, 'Initial key');
    return { fleetId, apiKey };
  });
}

export async function listFleets(db: Executor): Promise<Fleet[]> {
  return db.select().from(fleets).orderBy(fleets.name);
}

export async function getFleet(db: Executor, fleetId: string): Promise<Fleet> {
  const [fleet] = await db.select().from(fleets).where(eq(fleets.id, fleetId));
  return requireFound(fleet, `fleet id ${fleetId}`);
}

export async function updateFleet(
  db: Executor,
  fleetId: string,
  changes: UpdateFleetRequest,
): Promise<Fleet> {
  if (Object.keys(changes).length > 0) {
    await db.update(fleets).set(changes).where(eq(fleets.id, fleetId));
  }
  return getFleet(db, fleetId);
}
