import type { FleetScope } from '../context';
import { indexById } from '../shared/collection.util';
import { requireFound } from '../shared/problem-error';

/**
 * Loads a feature's records by id, in any order, and only from the scope's
 * fleet. Single reads, lists and events all use the same loader.
 */
export type RecordLoader<Loaded extends { id: string }> = (
  scope: FleetScope,
  ids: string[],
) => Promise<Loaded[]>;

export async function loadOne<Loaded extends { id: string }>(
  scope: FleetScope,
  load: RecordLoader<Loaded>,
  id: string,
): Promise<Loaded> {
  const [record] = await load(scope, [id]);
  return requireFound(record);
}

export async function loadInOrder<Loaded extends { id: string }>(
  scope: FleetScope,
  load: RecordLoader<Loaded>,
  rows: { id: string }[],
): Promise<Loaded[]> {
  const ids = rows.map(row => row.id);
  const recordsById = indexById(ids.length > 0 ? await load(scope, ids) : []);
  return ids.flatMap(id => recordsById.get(id) ?? []);
}
