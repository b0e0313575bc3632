import { getPhotoPath } from '../../../core/storage/photo-path';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import { selectOutboxItems } from '../../sync/store/outbox.slice';
import {
  draftPhotosChanged,
  selectAllDraftPhotos,
  type DraftPhotosState,
} from '../store/draft-photos.slice';

// An unreferenced file can be the only evidence left after a corrupt store, so it is not deleted at once.
const ORPHAN_RETENTION_MS = 30 * 86_400_000;

/** Deletes old files that no draft or outbox item names, such as those left by a kill during a save. */
export async function deleteOrphanedPhotos({
  devices,
  driverId,
  store,
}: DriverContext<DraftPhotosState>): Promise<void> {
  const files = await devices.files.listFiles(driverId);
  const expiredFiles = files.filter(
    file => devices.clock.getTime() - file.modifiedAtMs > ORPHAN_RETENTION_MS,
  );
  for (const { name } of expiredFiles) {
    const path = `${driverId}/${name}`;
    const references = [
      ...selectAllDraftPhotos(store.getState()),
      ...selectOutboxItems(store.getState()),
    ];
    if (!references.some(({ id }) => getPhotoPath(driverId, id) === path)) {
      await devices.files.deleteFile(path);
    }
  }
}

/** The driver then retakes the photo, instead of submitting a record whose photo can never be sent. */
export async function removeDraftPhotosWithoutFile({
  devices,
  driverId,
  store,
}: DriverContext<DraftPhotosState>): Promise<void> {
  for (const photo of selectAllDraftPhotos(store.getState())) {
    if (!(await devices.files.getFileSize(getPhotoPath(driverId, photo.id)))) {
      store.dispatch(draftPhotosChanged({ added: [], removed: [photo] }));
    }
  }
}
