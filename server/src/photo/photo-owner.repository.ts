import type { PhotoFields, PhotoOwnerType } from '@vanround/contract';
import type { DispatchEventType } from '@vanround/contract/dispatch';
import { sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { DriverScope } from '../context';
import { batchLookups } from '../database/batch.util';
import type { Executor } from '../database/database';
import {
  createRowPlaceholders,
  getOnlyRow,
  matchAny,
} from '../database/query.util';
import { createAppendEventsCtes } from '../event/event.repository';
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
    prepareFind: (db: Executor) =>
      batchLookups(
        db
          .select({
            id: table.id,
            driverId: table.driverId,
            photoIds: table.photoIds,
            pendingPhotoIds: table.pendingPhotoIds,
          })
          .from(table)
          .where(matchAny(table.id, sql.placeholder('ids')))
          .prepare(`find_${ownerType}_photo_ids`),
      ),

    // One statement inserts the photo, takes it off the owner's pending list
    // and emits the event: a transaction would triple the round trips.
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
      const owner = db.$with('owner', {}).as(sql`
        update ${table}
        set pending_photo_ids = array_remove(pending_photo_ids, inserted.id)
        from inserted where ${table.id} = inserted.owner_id
        returning ${eventRecordId} as record_id, pending_photo_ids`);
      const newEvents = db.$with('new_events', {}).as(sql`
        select ${completionEvent}::text as type, record_id, 1 as position
        from owner where cardinality(pending_photo_ids) = 0`);
      return db
        .with(inserted, owner, newEvents, ...createAppendEventsCtes(db))
        .select({ isInserted: sql<boolean>`exists (select from inserted)` })
        .from(sql`appended_events`)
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
  const owner = await db.getPrepared(OWNERS[ownerType].prepareFind)(ownerId);
  return requireFound(
    owner?.driverId === driverId ? owner : undefined,
    'ownerType and ownerId',
  );
}

/** Returns false if the photo's id, or its angle in the shift, is already taken. */
export async function insertPhoto(
  db: Executor,
  photo: PhotoRow,
): Promise<boolean> {
  const { isInserted } = await db
    .getPrepared(OWNERS[photo.ownerType].prepareInsert)
    .execute({ now: photo.receivedAt, ...photo })
    .then(getOnlyRow);
  return isInserted;
}
