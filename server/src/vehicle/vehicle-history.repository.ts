import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database';

interface HistoryQuery {
  table: PgTable & { id: PgColumn; vehicleId: PgColumn };
  timeColumn: PgColumn;
  filter?: SQL;
  limitPerVehicle: number;
}

/** Matches the newest rows of each vehicle, with one index scan per vehicle. */
export function matchNewestPerVehicle(
  db: Executor,
  vehicleIds: string[],
  { table, timeColumn, filter, limitPerVehicle }: HistoryQuery,
): SQL {
  const newest = db
    .select({ id: table.id })
    .from(table)
    .where(and(sql`${table.vehicleId} = vehicle.id`, filter))
    .orderBy(desc(timeColumn), desc(table.id))
    .limit(limitPerVehicle);
  return sql`${table.id} = any(array(
    select newest.id
    from unnest(${sql.param(vehicleIds)}::uuid[]) as vehicle (id), lateral ${newest} as newest
  ))`;
}
