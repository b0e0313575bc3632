import type { IncomingMessage } from 'node:http';
import {
  MAX_PHOTO_BYTES,
  photoFieldsSchema,
  type Photo,
  type PhotoFields,
} from '@vanround/contract';
import type { DriverScope } from '../context';
import {
  createTooLargeProblem,
  discardRequestBody,
} from '../http/request-body.util';
import { throwStorageProblem } from '../media/storage-problem.util';
import { ProblemError } from '../shared/problem-error';
import { toTimestamp } from '../shared/time.util';
import { parseFormInput } from '../shared/validation.util';
import { MAX_FORM_OVERHEAD_BYTES, readMultipartUpload } from './multipart.util';
import { getPhotoOwner, insertPhoto } from './photo-owner.repository';
import { verifyPhotoContent } from './photo-verifier';
import { listPhotos, toPhoto } from './photo.repository';
import type { PhotoRow } from './photo.table';

const uploadFieldsSchema = photoFieldsSchema
  .refine(({ ownerType, angle }) => ownerType !== 'shift_check_in' || angle, {
    path: ['angle'],
    message: 'Required when ownerType is shift_check_in',
  })
  .overwrite(fields =>
    fields.ownerType === 'shift_check_in'
      ? fields
      : { ...fields, angle: undefined },
  );

/** With the hash in the key, an upload can only overwrite identical content. */
function createStorageKey(
  fleetId: string,
  { id, takenAt, sha256 }: PhotoFields,
): string {
  return `${fleetId}/${takenAt.slice(0, 10)}/${id}-${sha256}.jpg`;
}

/** Returns undefined if another upload took the photo's id or angle first. */
async function storePhoto(
  scope: DriverScope,
  fields: PhotoFields,
  file: AsyncIterable<Buffer>,
): Promise<PhotoRow | undefined> {
  const storageKey = createStorageKey(scope.fleetId, fields);
  // The file first: a crash in between leaves a file that the retry overwrites.
  await scope.media
    .write(storageKey, verifyPhotoContent(file, fields.sha256))
    .catch(throwStorageProblem);

  const photo: PhotoRow = {
    fleetId: scope.fleetId,
    ...fields,
    angle: fields.angle ?? null,
    takenAt: toTimestamp(fields.takenAt),
    storageKey,
    receivedAt: toTimestamp(scope.clock.now()),
  };
  return (await insertPhoto(scope.db, photo)) ? photo : undefined;
}

/** Returns the stored photo that `fields` repeats. A stored photo is never replaced. */
async function getRepeatedPhoto(
  { db }: DriverScope,
  fields: PhotoFields,
): Promise<PhotoRow> {
  const ownerPhotos = await listPhotos(db, fields.ownerType, [fields.ownerId]);
  const stored =
    ownerPhotos.find(photo => photo.id === fields.id) ??
    ownerPhotos.find(photo => photo.angle === fields.angle);
  if (!stored) {
    throw new ProblemError('photo_not_expected', {
      detail: `Photo ${fields.id} is stored for another record`,
    });
  }
  if (stored.id !== fields.id || stored.sha256 !== fields.sha256) {
    throw new ProblemError('photo_already_stored', { record: toPhoto(stored) });
  }
  return stored;
}

/** Streams a photo to the media storage, and resolves once file and row are durable. */
export async function receivePhoto(
  scope: DriverScope,
  request: IncomingMessage,
): Promise<Photo> {
  const contentLength = Number(request.headers['content-length'] ?? 0);
  if (contentLength > MAX_PHOTO_BYTES + MAX_FORM_OVERHEAD_BYTES) {
    throw createTooLargeProblem('The photo', MAX_PHOTO_BYTES);
  }
  const upload = await readMultipartUpload(request);
  const fields = parseFormInput(uploadFieldsSchema, upload.fields);
  const owner = await getPhotoOwner(scope, fields);
  if (!owner.photoIds.includes(fields.id)) {
    throw new ProblemError('photo_not_expected', {
      detail: `Photo ${fields.id} is not in the photoIds of ${fields.ownerId}`,
    });
  }

  const newPhoto = owner.pendingPhotoIds.includes(fields.id)
    ? await storePhoto(scope, fields, upload.file)
    : undefined;
  const photo = newPhoto ?? (await getRepeatedPhoto(scope, fields));
  await discardRequestBody(request);
  return toPhoto(photo);
}
