import {
  PHOTO_ANGLES,
  type Incident,
  type IncidentRequest,
  type LoginRequest,
  type LoginResponse,
  type PhotoFields,
  type Shift,
  type Vehicle,
} from '@vanround/contract';
import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { composeScene } from '../scenes/compose-scene';
import { createApiClient } from './api-client';

type PhotoOwner = Pick<
  PhotoFields,
  'id' | 'ownerType' | 'ownerId' | 'angle' | 'takenAt'
>;

function readSvg(name: string): Promise<string> {
  return readFile(path.join(__dirname, '../scenes', `${name}.svg`), 'utf8');
}

async function createPhotoForm(
  owner: PhotoOwner,
  { plate, mileageKm }: Vehicle,
) {
  const subject =
    owner.angle ?? (owner.ownerType === 'proof' ? 'proof' : 'damage');
  const svg = composeScene(await readSvg('shared'), await readSvg(subject), {
    plate,
    mileageKm: String(mileageKm),
  });
  const { data, info } = await sharp(Buffer.from(svg))
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  const fields = {
    ...owner,
    width: info.width,
    height: info.height,
    qualityScore: 1,
    sha256: createHash('sha256').update(data).digest('hex'),
  };
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) =>
    form.append(name, String(value)),
  );
  form.append(
    'file',
    new File([new Uint8Array(data)], 'photo.jpg', { type: 'image/jpeg' }),
  );
  return form;
}

/** Signs in and acts as that driver through the API alone, as a second phone would. */
export async function createDriverClient(
  serverUrl: string,
  { username, password }: LoginRequest,
) {
  const { accessToken } = await createApiClient(serverUrl).post<LoginResponse>(
    '/auth/login',
    {
      username,
      password,
    },
  );
  const api = createApiClient(serverUrl, accessToken);

  async function uploadPhoto(owner: PhotoOwner, vehicle: Vehicle) {
    await api.post('/photos', await createPhotoForm(owner, vehicle));
  }

  return {
    api,
    uploadPhoto,

    startShift: (vehicle: Vehicle, startedAt = new Date()) =>
      api.post<Shift>('/shifts', {
        id: randomUUID(),
        vehicleId: vehicle.id,
        startedAt: startedAt.toISOString(),
        photoIds: PHOTO_ANGLES.map(() => randomUUID()),
      }),

    async uploadShiftPhotos(shift: Shift, vehicle: Vehicle) {
      const owner = {
        ownerType: 'shift_check_in',
        ownerId: shift.id,
        takenAt: shift.startedAt,
      } as const;
      for (const [index, id] of shift.photoIds.entries()) {
        await uploadPhoto(
          { ...owner, id, angle: PHOTO_ANGLES[index] },
          vehicle,
        );
      }
    },

    reportIncident: (vehicle: Vehicle, fields: Partial<IncidentRequest> = {}) =>
      api.post<Incident>('/incidents', {
        id: randomUUID(),
        vehicleId: vehicle.id,
        type: 'scratch_dent',
        locationStatus: 'unavailable',
        occurredAt: new Date().toISOString(),
        photoIds: [randomUUID()],
        ...fields,
      }),

    async uploadIncidentPhotos(incident: Incident, vehicle: Vehicle) {
      const owner = {
        ownerType: 'incident',
        ownerId: incident.id,
        takenAt: incident.occurredAt,
      } as const;
      for (const id of incident.photoIds) {
        await uploadPhoto({ ...owner, id }, vehicle);
      }
    },
  };
}
