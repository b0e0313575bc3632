import {
  and,
  eq,
  getTableColumns,
  sql,
  type GetColumnData,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

export type FleetTable = PgTable & { id: PgColumn; fleetId: PgColumn };

/** Matches the row with this `id`, provided that it belongs to the fleet. */
export function matchId(
  table: FleetTable,
  { fleetId }: { fleetId: string },
  id: string,
) {
  return and(eq(table.id, id), eq(table.fleetId, fleetId));
}

/** Like `inArray`, but with one parameter, whatever the number of `values`. */
export function matchAny(
  column: PgColumn,
  values: string[] | Placeholder,
): SQL {
  return sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;
}

export function matchIds(
  table: FleetTable,
  { fleetId }: { fleetId: string },
  ids: string[],
) {
  return and(matchAny(table.id, ids), eq(table.fleetId, fleetId));
}

/** `matchIds` for a prepared statement that is executed with `fleetId` and `ids`. */
export function matchIdPlaceholders(table: FleetTable) {
  return and(
    matchAny(table.id, sql.placeholder('ids')),
    eq(table.fleetId, sql.placeholder('fleetId')),
  );
}

/** An equality filter that is omitted when `value` is undefined. */
export function matchOptional<Column extends PgColumn>(
  column: Column,
  value: GetColumnData<Column, 'raw'> | undefined,
): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** The `values` of a prepared insert that is executed with a complete row. */
export function createRowPlaceholders<Table extends PgTable>(table: Table) {
  const names = Object.keys(getTableColumns(table));
  return Object.fromEntries(
    names.map(name => [name, sql.placeholder(name)]),
  ) as Record<keyof Table['$inferSelect'], Placeholder>;
}

/** Returns the row of a statement that always yields one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('Expected the statement to return one row, got none');
  }
  return row;
}

/** True if any defined field of `changes` differs from the same field of `row`. */
export function hasChanges<Row extends object>(
  row: Row,
  changes: Partial<Row>,
): boolean {
  return (Object.keys(changes) as (keyof Row)[]).some(
    key => changes[key] !== undefined && changes[key] !== row[key],
  );
}
