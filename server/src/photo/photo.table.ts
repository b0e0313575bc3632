import {
  PHOTO_ANGLES,
  PHOTO_OWNER_TYPES,
  STORED_PHOTO_VERDICTS,
} from '@vanround/contract';
import {
  doublePrecision,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { fleetRecordColumns } from '../fleet/fleet.table';

/** A row exists only once its file is durable, and is never updated. */
export const photos = pgTable(
  'photos',
  {
    ...fleetRecordColumns,
    ownerType: text({ enum: PHOTO_OWNER_TYPES }).notNull(),
    ownerId: uuid().notNull(),
    angle: text({ enum: PHOTO_ANGLES }),
    takenAt: isoTimestamp().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    qualityScore: doublePrecision().notNull(),
    qualityVerdict: text({ enum: STORED_PHOTO_VERDICTS }).notNull(),
    sha256: text().notNull(),
    storageKey: text().notNull(),
    receivedAt: isoTimestamp().notNull(),
  },
  // Null angles are distinct, so this constrains only check-in photos.
  table => [uniqueIndex().on(table.ownerId, table.angle)],
);
export type PhotoRow = typeof photos.$inferSelect;
