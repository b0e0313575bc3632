import type { PhotoFields, Problem } from '@vanround/contract';
import { isSessionRefusal } from '../../../core/auth/authorized-client';
import {
  getProblemCode,
  isServerAnswer,
  type ApiResult,
} from '../../../core/http/api-result';
import type {
  SendResult,
  Transport,
} from '../../../core/outbox/outbox.interface';
import { getPhotoPath } from '../../../core/storage/photo-path';
import type { SyncDependencies } from '../interfaces/sync-dependencies.interface';
import type {
  DriverWrite,
  ServerRecord,
  WriteKind,
  WriteReceipt,
} from '../interfaces/driver-write.interface';
import { RECORD_SCHEMAS, sendWrite } from '../repositories/write.repository';
import { reachabilityObserved } from '../store/sync-status.slice';

function isTransientProblem({ status, code }: Problem): boolean {
  return (
    status === 408 ||
    status === 429 ||
    status >= 500 ||
    code === 'upload_damaged'
  );
}

function classifyResult(
  kind: WriteKind,
  result: ApiResult<ServerRecord>,
): SendResult<WriteReceipt> {
  switch (result.kind) {
    case 'success':
      return {
        outcome: 'delivered',
        receipt: { record: result.data, conflictCode: null },
      };
    case 'no_response':
      return { outcome: 'retry', error: 'no_response' };
    case 'foreign_response':
      return {
        outcome: 'retry',
        error: getForeignResponseError(result.status),
      };
    case 'problem': {
      const { problem } = result;
      const isConflict = problem.status === 409 || problem.status === 422;
      const record = isConflict
        ? RECORD_SCHEMAS[kind].safeParse(problem.record).data
        : undefined;
      if (record) {
        return {
          outcome: 'delivered',
          receipt: { record, conflictCode: problem.code },
        };
      }
      const isRetryable =
        isTransientProblem(problem) || isSessionRefusal(result);
      return { outcome: isRetryable ? 'retry' : 'park', error: problem.code };
    }
  }
}

/** A proxy in front of the server sends 413 and 5xx as its own pages. */
function getForeignResponseError(status: number): string {
  if (status === 413) {
    return 'payload_too_large';
  }
  return status >= 500 && status !== 511
    ? 'service_unavailable'
    : 'foreign_response';
}

/** Sends a write and decides what the answer means for its outbox item. */
export function createWriteTransport({
  driverId,
  devices: { files },
  http,
  store,
}: SyncDependencies): Transport<DriverWrite, WriteReceipt> {
  const isFileMissing = async (photo: PhotoFields) =>
    !(await files.getFileSize(getPhotoPath(driverId, photo.id)));
  const isFileCorrupt = async (photo: PhotoFields) =>
    (await files.hashFile(getPhotoPath(driverId, photo.id))) !== photo.sha256;

  return async (write, control) => {
    // Android would upload a missing file as an empty part.
    if (write.kind === 'photo' && (await isFileMissing(write.body))) {
      return { outcome: 'park', error: 'file_missing' };
    }
    const result = await sendWrite(http, driverId, write, control);
    store.dispatch(reachabilityObserved(isServerAnswer(result)));
    // A retry repairs damage in transit, but not damage on the phone.
    if (
      write.kind === 'photo' &&
      getProblemCode(result) === 'upload_damaged' &&
      (await isFileCorrupt(write.body))
    ) {
      return { outcome: 'park', error: 'photo_unreadable' };
    }
    return classifyResult(write.kind, result);
  };
}
