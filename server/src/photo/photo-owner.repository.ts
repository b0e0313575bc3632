import type { PhotoFields, PhotoOwnerType } from '@vanround/contract';
import type { DispatchEventType } from '@vanround/contract/dispatch';
import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { DriverScope } from '../context';
import type { Executor } from '../database/database';
import { createRowPlaceholders } from '../database/query.util';
import type { Transaction } from '../event/write-transaction';
import { incidents } from '../incident/incident.table';
import { requireFound } from '../shared/problem-error';
import { shifts } from '../shift/shift.table';
import { proofs } from '../stop/stop.table';
import { photos, type PhotoRow } from './photo.table';

interface OwnerDefinition {
  table: typeof shifts | typeof incidents | typeof proofs;
  /** Emitted for `eventRecordId` when the owner's last photo arrives. */
  completionEvent: DispatchEventType;
  eventRecordId: PgColumn;
}

function defineOwner(
  ownerType: PhotoOwnerType,
  { table, completionEvent, eventRecordId }: OwnerDefinition,
) {
  return {
    completionEvent,

    prepareFind: (db: Executor) =>
      db
        .select({
          photoIds: table.photoIds,
          pendingPhotoIds: table.pendingPhotoIds,
        })
        .from(table)
        .where(
          and(
            eq(table.id, sql.placeholder('ownerId')),
            eq(table.driverId, sql.placeholder('driverId')),
          ),
        )
        .prepare(`find_${ownerType}_photo_ids`),

    // One statement inserts the photo and takes it off the owner's pending list.
    // The owner's row lock makes exactly one of concurrent uploads the last.
    prepareInsert(db: Executor) {
      const inserted = db
        .$with('inserted')
        .as(
          db
            .insert(photos)
            .values(createRowPlaceholders(photos))
            .onConflictDoNothing()
            .returning({ id: photos.id, ownerId: photos.ownerId }),
        );
      return db
        .with(inserted)
        .update(table)
        .set({
          pendingPhotoIds: sql`array_remove(${table.pendingPhotoIds}, ${inserted.id})`,
        })
        .from(inserted)
        .where(eq(table.id, inserted.ownerId))
        .returning({
          eventRecordId: sql<string>`${eventRecordId}`,
          pendingCount: sql<number>`cardinality(${table.pendingPhotoIds})`,
        })
        .prepare(`insert_${ownerType}_photo`);
    },
  };
}

const OWNERS = {
  shift_check_in: defineOwner('shift_check_in', {
    table: shifts,
    completionEvent: 'shift.photos_complete',
    eventRecordId: shifts.id,
  }),
  incident: defineOwner('incident', {
    table: incidents,
    completionEvent: 'incident.photos_complete',
    eventRecordId: incidents.id,
  }),
  proof: defineOwner('proof', {
    table: proofs,
    completionEvent: 'stop.photo_received',
    eventRecordId: proofs.stopId,
  }),
};

/** Throws `not_found` unless the photo's owner is one of the caller's records. */
export async function getPhotoOwner(
  { db, driverId }: DriverScope,
  { ownerType, ownerId }: PhotoFields,
) {
  const [owner] = await db
    .getPrepared(OWNERS[ownerType].prepareFind)
    .execute({ ownerId, driverId });
  return requireFound(owner, 'ownerType and ownerId');
}

/** Returns false if the photo's id, or its angle in the shift, is already taken. */
export async function insertPhoto(
  transaction: Transaction,
  photo: PhotoRow,
): Promise<boolean> {
  const { prepareInsert, completionEvent } = OWNERS[photo.ownerType];
  const [owner] = await transaction.db
    .getPrepared(prepareInsert)
    .execute(photo);
  if (owner?.pendingCount === 0) {
    transaction.emitEvent(completionEvent, owner.eventRecordId);
  }
  return owner !== undefined;
}
