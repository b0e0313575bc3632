import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/query.util';
import { requireFound } from '../shared/problem-error';
import { generateToken, hashToken } from '../shared/secret.util';
import { apiKeys } from './fleet.table';

const keySummaryColumns = {
  keyId: apiKeys.id,
  name: apiKeys.name,
  createdAt: apiKeys.createdAt,
  revokedAt: apiKeys.revokedAt,
};

/** Only the key's hash is stored, so this is the one time that it is known. */
export async function createApiKey(
  db: Executor,
  fleetId: string,
  name: string,
) {
  const apiKey = generateToken('vrk');
  const { keyId } = await db
    .insert(apiKeys)
    .values({
      fleetId,
      name,
      keyHash: hashToken(apiKey),
      createdAt: sql`now()`,
    })
    .returning(keySummaryColumns)
    .then(getOnlyRow);
  return { keyId, apiKey };
}

export async function listApiKeys(db: Executor, fleetId: string) {
  return db
    .select(keySummaryColumns)
    .from(apiKeys)
    .where(eq(apiKeys.fleetId, fleetId))
    .orderBy(apiKeys.createdAt);
}

export async function revokeApiKey(db: Executor, keyId: string) {
  const [key] = await db
    .update(apiKeys)
    .set({ revokedAt: sql`coalesce(${apiKeys.revokedAt}, now())` })
    .where(eq(apiKeys.id, keyId))
    .returning(keySummaryColumns);
  return requireFound(key, `key id ${keyId}`);
}

const prepareFindKey = (db: Executor) =>
  db
    .select({ fleetId: apiKeys.fleetId })
    .from(apiKeys)
    .where(
      and(
        eq(apiKeys.keyHash, sql.placeholder('keyHash')),
        isNull(apiKeys.revokedAt),
      ),
    )
    .prepare('find_api_key');

export async function findFleetIdByKey(db: Executor, apiKey: string) {
  const [key] = await db
    .getPrepared(prepareFindKey)
    .execute({ keyHash: hashToken(apiKey) });
  return key?.fleetId;
}
