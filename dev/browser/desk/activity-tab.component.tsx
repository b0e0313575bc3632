import type {
  DispatchIncident,
  DispatchShift,
} from '@vanround/contract/dispatch';
import { useList } from './dispatch.hook';
import { IncidentCard } from './incident-card.component';
import { RecordList } from './record-list.component';
import { ShiftCard } from './shift-card.component';

function renderRecord(record: DispatchIncident | DispatchShift) {
  return 'occurredAt' in record ? (
    <IncidentCard incident={record} />
  ) : (
    <ShiftCard shift={record} />
  );
}

export function ActivityTab() {
  const incidents = useList<DispatchIncident>('/incidents');
  const shifts = useList<DispatchShift>('/shifts');
  const data =
    incidents.data &&
    shifts.data &&
    [...incidents.data, ...shifts.data].sort(
      (a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt),
    );

  return (
    <RecordList
      query={{ data, error: incidents.error ?? shifts.error }}
      emptyText="Check-ins and damage reports appear here as they arrive."
      renderRecord={renderRecord}
    />
  );
}

export function useReviewQueue() {
  return useList<DispatchShift>('/shifts', { needsReview: 'true' });
}

export function ReviewTab() {
  return (
    <RecordList
      query={useReviewQueue()}
      emptyText="Nothing to review. A shift lands here when it started offline and breaks a rule."
      renderRecord={renderRecord}
    />
  );
}
