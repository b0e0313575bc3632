import { createSelector } from '@reduxjs/toolkit';
import type { Incident, IncidentRequest } from '@vanround/contract';
import { sortNewestFirst } from '../../../core/utils/timestamp.util';
import type { DriverOutboxItem } from '../../sync/interfaces/driver-write.interface';
import { selectIncidentItems } from '../../sync/store/outbox.selector';
import { selectSnapshot } from '../../sync/store/snapshot.slice';
import { appendUnsentRecords } from '../../sync/utils/overlay.util';

/** One of the driver's incidents, sent or not. */
export interface IncidentReport
  extends
    IncidentRequest,
    Pick<Incident, 'pendingPhotoIds' | 'acknowledgedAt'> {
  plate: string;
  state: Incident['state'] | 'queued';
  receivedAt: string | null;
  /** Null once the server has the incident. */
  outboxStatus: DriverOutboxItem['status'] | null;
}

const selectSubmittedReports = createSelector(
  selectSnapshot,
  ({ incidents, vehicles }) =>
    incidents.map((incident): IncidentReport => ({
      ...incident,
      plate:
        vehicles.find(vehicle => vehicle.id === incident.vehicleId)?.plate ??
        '',
      outboxStatus: null,
    })),
);

const selectQueuedReports = createSelector(selectIncidentItems, items =>
  items.map(({ write, status }): IncidentReport => ({
    ...write.body,
    plate: write.label,
    state: 'queued',
    pendingPhotoIds: write.body.photoIds,
    receivedAt: null,
    acknowledgedAt: null,
    outboxStatus: status,
  })),
);

export const selectIncidentReports = createSelector(
  [selectQueuedReports, selectSubmittedReports],
  (queued, submitted) =>
    sortNewestFirst(
      appendUnsentRecords(submitted, queued),
      report => report.occurredAt,
    ),
);
