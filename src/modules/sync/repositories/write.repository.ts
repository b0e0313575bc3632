import {
  assignedVehicleSchema,
  driverSchema,
  incidentSchema,
  jobSchema,
  mileageReadingSchema,
  photoSchema,
  shiftSchema,
  stopSchema,
  tipSchema,
} from '@vanround/contract';
import { z, type ZodType } from 'zod';
import type { ApiResult } from '../../../core/http/api-result';
import type { HttpClient } from '../../../core/http/http-client';
import type { SendControl } from '../../../core/outbox/outbox.interface';
import { getPhotoPath } from '../../../core/storage/photo-path';
import type {
  DriverWrite,
  ServerRecord,
  WriteKind,
} from '../interfaces/driver-write.interface';

function tagRecord<const Entity, Value>(
  entity: Entity,
  valueSchema: ZodType<Value>,
) {
  return valueSchema.transform(value => ({ entity, value }));
}

/** The record in a write's success response, or in its 409 or 422 problem. */
export const RECORD_SCHEMAS: Record<WriteKind, ZodType<ServerRecord>> = {
  checkIn: tagRecord('shift', shiftSchema),
  checkOut: tagRecord('shift', shiftSchema),
  incident: tagRecord('incident', incidentSchema),
  photo: tagRecord('photo', photoSchema),
  jobChange: tagRecord('job', jobSchema),
  stopChange: tagRecord('stop', stopSchema),
  // A refused reading is not stored, so its problem carries the vehicle.
  mileage: z.union([
    tagRecord('mileageReading', mileageReadingSchema),
    tagRecord('vehicle', assignedVehicleSchema),
  ]),
  tipAcknowledgement: tagRecord('tip', tipSchema),
  deletionRequest: tagRecord('driver', driverSchema),
};

function getEndpoint(write: DriverWrite): {
  method: 'POST' | 'PATCH';
  path: string;
} {
  switch (write.kind) {
    case 'checkIn':
      return { method: 'POST', path: '/shifts' };
    case 'checkOut':
      return { method: 'PATCH', path: `/shifts/${write.shiftId}` };
    case 'incident':
      return { method: 'POST', path: '/incidents' };
    case 'photo':
      return { method: 'POST', path: '/photos' };
    case 'jobChange':
      return { method: 'PATCH', path: `/jobs/${write.jobId}` };
    case 'stopChange':
      return { method: 'PATCH', path: `/stops/${write.stopId}` };
    case 'mileage':
      return { method: 'POST', path: '/mileage' };
    case 'tipAcknowledgement':
      return { method: 'POST', path: `/tips/${write.tipId}/ack` };
    case 'deletionRequest':
      return { method: 'POST', path: '/me/deletion-request' };
  }
}

function createFormFields(body: object): Record<string, string> {
  const presentEntries = Object.entries(body).filter(
    ([, value]) => value !== undefined,
  );
  return Object.fromEntries(
    presentEntries.map(([name, value]) => [name, String(value)]),
  );
}

export function sendWrite(
  http: HttpClient,
  driverId: string,
  write: DriverWrite,
  { signal, reportProgress }: SendControl,
): Promise<ApiResult<ServerRecord>> {
  const { method, path } = getEndpoint(write);
  const request = { path, signal, responseSchema: RECORD_SCHEMAS[write.kind] };
  if (write.kind === 'photo') {
    return http.sendFile({
      ...request,
      fields: createFormFields(write.body),
      relativePath: getPhotoPath(driverId, write.body.id),
      onProgress: (sentBytes, totalBytes) =>
        reportProgress(totalBytes > 0 ? sentBytes / totalBytes : 0),
    });
  }
  // The engine's watchdog aborts through `signal`, so the client's own timeout is off.
  return http.sendJson({ ...request, method, body: write.body, timeoutMs: 0 });
}
