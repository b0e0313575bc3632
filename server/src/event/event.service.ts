import {
  dispatchEventSchema,
  type DispatchEvent,
  type DispatchEventType,
} from '@vanround/contract/dispatch';
import type { FleetScope } from '../context';
import type { RecordLoader } from '../database/record-loader';
import { loadDrivers } from '../driver/driver.repository';
import { loadIncidents } from '../incident/incident.repository';
import { loadJobs } from '../job/job.repository';
import { loadReadings } from '../mileage/mileage.repository';
import { groupBy, indexById } from '../shared/collection.util';
import { loadShifts } from '../shift/shift.repository';
import { loadStops } from '../stop/stop.repository';
import { loadTips } from '../tip/tip.service';
import { loadVehicles } from '../vehicle/vehicle.repository';
import { listEventRows } from './event.repository';
import type { EventRow } from './event.table';

type RecordKind = DispatchEventType extends `${infer Kind}.${string}`
  ? Kind
  : never;

const RECORD_LOADERS: Record<RecordKind, RecordLoader<{ id: string }>> = {
  driver: loadDrivers,
  incident: loadIncidents,
  job: loadJobs,
  mileage: loadReadings,
  shift: loadShifts,
  stop: loadStops,
  tip: loadTips,
  vehicle: loadVehicles,
};

function getRecordKind({ type }: EventRow): RecordKind {
  return type.split('.')[0] as RecordKind;
}

/**
 * Adds each event's record as it is now, so links are fresh and erased data is
 * gone. An event whose record was deleted by an erasure is omitted.
 */
export async function renderEvents(
  scope: FleetScope,
  rows: EventRow[],
): Promise<DispatchEvent[]> {
  const recordsByKind = new Map<RecordKind, Map<string, unknown>>();
  await Promise.all(
    [...groupBy(rows, getRecordKind)].map(async ([kind, kindRows]) => {
      const ids = kindRows.map(row => row.recordId);
      recordsByKind.set(
        kind,
        indexById(await RECORD_LOADERS[kind](scope, ids)),
      );
    }),
  );
  return rows.flatMap(row => {
    const data = recordsByKind.get(getRecordKind(row))?.get(row.recordId);
    const event = {
      id: String(row.id),
      type: row.type,
      timestamp: row.createdAt,
      data,
    };
    return data ? dispatchEventSchema.parse(event) : [];
  });
}

/** Returns the events after the cursor `after`, oldest first. */
export async function readEvents(
  scope: FleetScope,
  { after, limit }: { after: string; limit: number },
) {
  const rows = await listEventRows(scope.db, {
    fleetId: scope.fleetId,
    after,
    limit: limit + 1,
  });
  const pageRows = rows.slice(0, limit);
  const lastReadId = String(pageRows.at(-1)?.id ?? after);
  return {
    items: await renderEvents(scope, pageRows),
    nextCursor: rows.length > limit ? lastReadId : null,
    lastReadId,
  };
}
