import type { PhotoFields } from '@vanround/contract';
import { v4 as createUuid } from 'uuid';
import { getPhotoPath } from '../../../core/storage/photo-path';
import { ignoreError } from '../../../core/utils/async.util';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import type { DriverWrite } from '../../sync/interfaces/driver-write.interface';
import { selectOutboxItems } from '../../sync/store/outbox.slice';
import {
  draftPhotosChanged,
  selectDraftPhotos,
  type DraftPhotosState,
} from '../store/draft-photos.slice';

type PhotoContext = DriverContext<DraftPhotosState>;

/** Never rejects: `deleteOrphanedPhotos` removes a file that remains. */
async function deletePhotoFiles(
  { devices, driverId, store }: PhotoContext,
  photos: { id: string }[],
): Promise<void> {
  // A submit can overlap a discard or a retake, and the outbox then owns the file.
  const outboxItems = selectOutboxItems(store.getState());
  const unusedPhotos = photos.filter(
    photo => !outboxItems.some(item => item.id === photo.id),
  );
  await Promise.all(
    unusedPhotos.map(({ id }) =>
      devices.files.deleteFile(getPhotoPath(driverId, id)).catch(ignoreError),
    ),
  );
}

/** Rolls the change back if it cannot be stored, so that the screen never shows an unsaved photo. */
async function commitPhotoChange(
  { store }: PhotoContext,
  added: PhotoFields[],
  removed: PhotoFields[],
): Promise<void> {
  store.dispatch(draftPhotosChanged({ added, removed }));
  try {
    await store.flushState();
  } catch (error) {
    store.dispatch(draftPhotosChanged({ added: removed, removed: added }));
    throw error;
  }
}

/** Replaces the owner's photo of the same angle, if any. Rejects with nothing changed if a write fails. */
export async function saveDraftPhoto(
  context: PhotoContext,
  metadata: Omit<PhotoFields, 'id' | 'sha256'>,
  base64Content: string,
): Promise<PhotoFields> {
  const { devices, driverId, store } = context;
  const id = createUuid();
  const path = getPhotoPath(driverId, id);
  try {
    await devices.files.writeFile(path, base64Content);
    const photo = {
      ...metadata,
      id,
      sha256: await devices.files.hashFile(path),
    };
    const replacedPhotos = selectDraftPhotos(
      store.getState(),
      photo.ownerId,
    ).filter(({ angle }) => angle && angle === photo.angle);
    await commitPhotoChange(context, [photo], replacedPhotos);
    await deletePhotoFiles(context, replacedPhotos);
    return photo;
  } catch (error) {
    await deletePhotoFiles(context, [{ id }]);
    throw error;
  }
}

/** The files are deleted last, so that a stored draft never names a missing file. */
export async function discardDraftPhotos(
  context: PhotoContext,
  photos: PhotoFields[],
): Promise<void> {
  if (photos.length > 0) {
    await commitPhotoChange(context, [], photos);
    await deletePhotoFiles(context, photos);
  }
}

export function createPhotoWrites(
  photos: PhotoFields[],
  label: string,
): DriverWrite[] {
  return photos.map(photo => ({ kind: 'photo', label, body: photo }));
}
