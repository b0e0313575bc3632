import DataLoader from 'dataloader';
import { indexById } from '../shared/collection.util';

/**
 * Returns a lookup by id whose calls within one turn of the event loop share a
 * query. Nothing is cached: every call is answered by a query that starts after it.
 */
export function batchLookups<Row extends { id: string }>(statement: {
  execute(values: { ids: readonly string[] }): Promise<Row[]>;
}): (id: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async ids => {
      const rowsById = indexById(await statement.execute({ ids }));
      return ids.map(id => rowsById.get(id));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  return id => loader.load(id);
}
