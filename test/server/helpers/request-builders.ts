import { randomUUID } from 'node:crypto';
import {
  PHOTO_ANGLES,
  type CheckInRequest,
  type CheckOutRequest,
  type DeviceRequest,
  type IncidentRequest,
  type JobChangeRequest,
  type MileageRequest,
  type ProofRequest,
  type StopChangeRequest,
} from '@vanround/contract';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the ISO timestamp that is `offsetHours` from now; negative is past. */
export function createTimestamp(offsetHours = 0): string {
  return new Date(Date.now() + offsetHours * HOUR_MS).toISOString();
}

export function buildCheckIn(
  vehicleId: string,
  overrides: Partial<CheckInRequest> = {},
): CheckInRequest {
  return {
    id: randomUUID(),
    vehicleId,
    startedAt: createTimestamp(),
    photoIds: PHOTO_ANGLES.map(() => randomUUID()),
    ...overrides,
  };
}

export function buildCheckOut(
  overrides: Partial<CheckOutRequest> = {},
): CheckOutRequest {
  return { changeId: randomUUID(), endedAt: createTimestamp(), ...overrides };
}

export function buildIncident(
  vehicleId: string,
  overrides: Partial<IncidentRequest> = {},
): IncidentRequest {
  return {
    id: randomUUID(),
    vehicleId,
    type: 'scratch_dent',
    description: 'Scraped a bollard',
    lat: 52.520008,
    lng: 13.404954,
    accuracyM: 12,
    locationStatus: 'captured',
    occurredAt: createTimestamp(),
    photoIds: [randomUUID(), randomUUID()],
    ...overrides,
  };
}

export function buildMileage(
  vehicleId: string,
  km: number,
  recordedAt = createTimestamp(),
): MileageRequest {
  return { id: randomUUID(), vehicleId, km, recordedAt };
}

export function buildJobChange(
  status: JobChangeRequest['status'],
  statusAt = createTimestamp(),
): JobChangeRequest {
  return { changeId: randomUUID(), status, statusAt };
}

export function buildStopChange(
  status: StopChangeRequest['status'],
  overrides: Partial<StopChangeRequest> = {},
): StopChangeRequest {
  return {
    changeId: randomUUID(),
    status,
    statusAt: createTimestamp(),
    ...overrides,
  };
}

export function buildSignatureProof(
  signatureSvg = '<svg xmlns="http://www.w3.org/2000/svg"><path d="M0 0L9 9"/></svg>',
): ProofRequest {
  return {
    id: randomUUID(),
    kind: 'signature',
    signatureSvg,
    capturedAt: createTimestamp(),
  };
}

export function buildPhotoProof(): ProofRequest & { kind: 'photo' } {
  return {
    id: randomUUID(),
    kind: 'photo',
    photoId: randomUUID(),
    capturedAt: createTimestamp(),
  };
}

export function buildDevice(
  overrides: Partial<DeviceRequest> = {},
): DeviceRequest {
  return {
    installId: randomUUID(),
    details: {
      brand: 'Test',
      model: 'Phone',
      systemName: 'Android',
      systemVersion: '15',
      appVersion: '1.0.0',
    },
    pushToken: randomUUID(),
    notifications: { job: true, shift: true, tip: true },
    unsentCount: 0,
    ...overrides,
  };
}
