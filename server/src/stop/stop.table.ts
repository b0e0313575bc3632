import {
  FAIL_REASONS,
  PROOF_KINDS,
  STOP_STATUSES,
  type ProblemCode,
  type StopChangeRequest,
} from '@vanround/contract';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp, photoOwnerColumns } from '../database/column.util';
import { driverRecordColumns } from '../driver/driver.table';
import { fleetRecordColumns } from '../fleet/fleet.table';
import { jobs } from '../job/job.table';

export const stops = pgTable(
  'stops',
  {
    ...fleetRecordColumns,
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    sequence: integer().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    status: text({ enum: STOP_STATUSES }).notNull().default('pending'),
    failReason: text({ enum: FAIL_REASONS }),
    statusAt: isoTimestamp(),
    /** A removed stop keeps its row, because an offline phone may hold its proof. */
    removedAt: isoTimestamp(),
  },
  table => [index().on(table.jobId, table.sequence)],
);
export type StopRow = typeof stops.$inferSelect;

const stopIdColumn = uuid()
  .notNull()
  .references(() => stops.id);

/** Every change that a driver sent, applied or refused. */
export const stopChanges = pgTable(
  'stop_changes',
  {
    stopId: stopIdColumn,
    changeId: uuid().notNull(),
    driverId: driverRecordColumns.driverId,
    status: text().$type<StopChangeRequest['status']>().notNull(),
    failReason: text({ enum: FAIL_REASONS }),
    refusal: text().$type<ProblemCode>(),
    statusAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
  },
  table => [primaryKey({ columns: [table.stopId, table.changeId] })],
);

export const proofs = pgTable(
  'proofs',
  {
    ...driverRecordColumns,
    ...photoOwnerColumns,
    stopId: stopIdColumn,
    kind: text({ enum: PROOF_KINDS }).notNull(),
    signatureSvg: text(),
    barcodeValue: text(),
    capturedAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
  },
  table => [index().on(table.stopId)],
);
