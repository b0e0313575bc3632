import { idSchema, timestampSchema } from '@vanround/contract';
import type { PeriodQuery } from '@vanround/contract/dispatch';
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { FleetScope } from '../context';
import { ProblemError } from '../shared/problem-error';
import { toTimestamp } from '../shared/time.util';
import type { FleetTable } from './query.util';
import { loadInOrder, type RecordLoader } from './record-loader';

const cursorSchema = z.tuple([timestampSchema, idSchema]);

interface ListDefinition<Loaded extends { id: string }> {
  table: FleetTable;
  timeColumn: PgColumn;
  filters: (SQL | undefined)[];
  load: RecordLoader<Loaded>;
}

function encodeCursor({ time, id }: { time: string; id: string }): string {
  return Buffer.from(`${time} ${id}`).toString('base64url');
}

function decodeCursor(cursor: string): SQL {
  const result = cursorSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' '),
  );
  if (!result.success) {
    throw new ProblemError('malformed_request', {
      detail: 'cursor: Expected the nextCursor of a previous page',
    });
  }
  const [time, id] = result.data;
  return sql`(${toTimestamp(time)}, ${id})`;
}

/** Returns a page of the fleet's records, newest first, by keyset pagination. */
export async function listPage<Loaded extends { id: string }>(
  scope: FleetScope,
  { limit, cursor, from, to }: PeriodQuery,
  { table, timeColumn, filters, load }: ListDefinition<Loaded>,
) {
  const rows = await scope.db
    .select({
      id: sql<string>`${table.id}`,
      time: sql`${timeColumn}`.mapWith(toTimestamp),
    })
    .from(table)
    .where(
      and(
        eq(table.fleetId, scope.fleetId),
        from ? gte(timeColumn, from) : undefined,
        to ? lt(timeColumn, to) : undefined,
        cursor
          ? sql`(${timeColumn}, ${table.id}) < ${decodeCursor(cursor)}`
          : undefined,
        ...filters,
      ),
    )
    .orderBy(desc(timeColumn), desc(table.id))
    .limit(limit + 1);

  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  return {
    items: await loadInOrder(scope, load, pageRows),
    nextCursor: lastRow && rows.length > limit ? encodeCursor(lastRow) : null,
  };
}
