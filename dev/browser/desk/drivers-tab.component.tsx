import type { DispatchDriver } from '@vanround/contract/dispatch';
import { formatTimestamp, joinDetails } from '../ui/format.util';
import type { Status } from '../ui/pill.component';
import { useDrivers } from './dispatch.hook';
import { RecordCard } from './record-card.component';
import { RecordList } from './record-list.component';

const STATUSES: Record<DispatchDriver['status'], Status> = {
  active: { tone: 'good', icon: 'checkmark-circle', label: 'Active' },
  disabled: { tone: 'neutral', icon: 'ban', label: 'Disabled' },
};

export function hasDeletionRequest(
  driver: DispatchDriver,
): driver is DispatchDriver & { deletionRequestedAt: string } {
  return driver.deletionRequestedAt !== null && driver.erasedAt === null;
}

function renderDriver(driver: DispatchDriver) {
  const syncText = driver.lastSyncedAt
    ? `last synced ${formatTimestamp(driver.lastSyncedAt)}`
    : 'never synced';
  return (
    <RecordCard
      icon="person-outline"
      title={driver.displayName}
      subtitle={joinDetails(driver.authSubject, syncText)}
      status={STATUSES[driver.status]}
    >
      {hasDeletionRequest(driver) && (
        <p className="notice" data-tone="warning">
          {joinDetails(
            'Requested data deletion',
            formatTimestamp(driver.deletionRequestedAt),
          )}
        </p>
      )}
    </RecordCard>
  );
}

export function DriversTab() {
  const { data, error } = useDrivers();
  const requestsFirst = data?.toSorted(
    (a, b) =>
      Number(hasDeletionRequest(b)) - Number(hasDeletionRequest(a)) ||
      a.displayName.localeCompare(b.displayName),
  );
  return (
    <RecordList
      query={{ data: requestsFirst, error }}
      emptyText="This fleet has no drivers."
      renderRecord={renderDriver}
    />
  );
}
