import { createHash, randomBytes } from 'node:crypto';
import {
  PHOTO_ANGLES,
  type Incident,
  type Photo,
  type PhotoFields,
} from '@vanround/contract';
import { requireSuccess, type ApiClient } from './api-client';

/** A grey image of 8 by 8 pixels. */
const MINIMAL_JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AW//Z',
  'base64',
);
const MAX_COMMENT_BYTES = 65_000;

/** Returns a valid JPEG with a unique hash, enlarged by `paddingBytes` of comments. */
export function createJpeg(paddingBytes = 32): Buffer {
  const segments: Buffer[] = [MINIMAL_JPEG.subarray(0, 2)];
  for (let offset = 0; offset < paddingBytes; offset += MAX_COMMENT_BYTES) {
    const length = Math.min(MAX_COMMENT_BYTES, paddingBytes - offset);
    const header = Buffer.from([0xff, 0xfe, 0, 0]);
    header.writeUInt16BE(length + 2, 2);
    // As in compressed image data, 0xff occurs but never forms an end marker.
    const comment = randomBytes(length).map(byte => (byte === 0xd9 ? 0 : byte));
    segments.push(header, Buffer.from(comment));
  }
  return Buffer.concat([...segments, MINIMAL_JPEG.subarray(2)]);
}

export function hashContent(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

type PhotoOverrides = Partial<PhotoFields> &
  Pick<PhotoFields, 'id' | 'ownerType' | 'ownerId'>;

/** The body of `POST /photos`. */
export function buildPhotoForm(
  overrides: PhotoOverrides,
  content: Buffer = createJpeg(),
): FormData {
  const fields = {
    takenAt: new Date().toISOString(),
    width: 1920,
    height: 1440,
    qualityScore: 0.5,
    sha256: hashContent(content),
    ...overrides,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      form.append(name, String(value));
    }
  }
  form.append(
    'file',
    new Blob([new Uint8Array(content)], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return form;
}

/** The form of the incident's first photo. */
export function buildIncidentPhoto(
  incident: Incident,
  content?: Buffer,
  overrides?: Partial<PhotoOverrides>,
) {
  return buildPhotoForm(
    {
      id: incident.photoIds[0]!,
      ownerType: 'incident',
      ownerId: incident.id,
      ...overrides,
    },
    content,
  );
}

/** Uploads every photo that a shift or an incident names. */
export function uploadPhotos(
  api: ApiClient,
  ownerType: 'shift_check_in' | 'incident',
  owner: { id: string; photoIds: string[] },
): Promise<Photo[]> {
  return Promise.all(
    owner.photoIds.map((id, index) => {
      const angle = ownerType === 'incident' ? undefined : PHOTO_ANGLES[index];
      return requireSuccess(
        api.post(
          '/photos',
          buildPhotoForm({ id, ownerType, ownerId: owner.id, angle }),
        ),
      );
    }),
  );
}
