import type { Photo, PhotoOwnerType } from '@vanround/contract';
import type { DispatchPhoto } from '@vanround/contract/dispatch';
import { and, eq, sql } from 'drizzle-orm';
import type { FleetScope } from '../context';
import type { Executor } from '../database/database';
import { matchAny, matchId } from '../database/query.util';
import { signLink } from '../media/signed-link';
import { indexById } from '../shared/collection.util';
import { requireFound } from '../shared/problem-error';
import { photos, type PhotoRow } from './photo.table';

export function toPhoto(row: PhotoRow): Photo {
  return { uploadState: 'uploaded', ...row };
}

export async function getPhotoRow(scope: FleetScope, id: string) {
  const [photo] = await scope.db
    .select()
    .from(photos)
    .where(matchId(photos, scope, id));
  return requireFound(photo);
}

const prepareListPhotos = (db: Executor) =>
  db
    .select()
    .from(photos)
    .where(
      and(
        eq(photos.ownerType, sql.placeholder('ownerType')),
        matchAny(photos.ownerId, sql.placeholder('ownerIds')),
      ),
    )
    .prepare('list_photos');

export function listPhotos(
  db: Executor,
  ownerType: PhotoOwnerType,
  ownerIds: string[],
): Promise<PhotoRow[]> {
  return db.getPrepared(prepareListPhotos).execute({ ownerType, ownerIds });
}

/** Adds to each owner its uploaded `photos`, with signed links, in `photoIds` order. */
export async function attachPhotos<
  Owner extends { id: string; photoIds: string[] },
>(scope: FleetScope, ownerType: PhotoOwnerType, owners: Owner[]) {
  const rowsById = indexById(
    await listPhotos(
      scope.db,
      ownerType,
      owners.map(owner => owner.id),
    ),
  );
  return owners.map(owner => {
    const uploaded: DispatchPhoto[] = [];
    // Recomputed, because a photo may have arrived since `owner` was read.
    const pendingPhotoIds: string[] = [];
    for (const photoId of owner.photoIds) {
      const row = rowsById.get(photoId);
      if (row?.ownerId === owner.id) {
        uploaded.push({
          url: signLink(scope, 'photo', photoId),
          ...toPhoto(row),
        });
      } else {
        pendingPhotoIds.push(photoId);
      }
    }
    return { photos: uploaded, ...owner, pendingPhotoIds };
  });
}
