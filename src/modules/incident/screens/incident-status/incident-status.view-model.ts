import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { useFormatters } from '../../../../shared/context/language.context';
import { useInterval } from '../../../../shared/hooks/use-interval.hook';
import { useDriverContext } from '../../../sync/context/driver.context';
import { selectOutboxItems } from '../../../sync/store/outbox.slice';
import { selectIsOffline } from '../../../sync/store/sync-status.slice';
import type { SyncState } from '../../../sync/store/sync-store.interface';
import type { IncidentReport } from '../../store/incident.selector';

// No push announces an acknowledgement, so the open screen asks more often than the app's own poll.
const ACKNOWLEDGEMENT_POLL_MS = 10_000;

export interface ProgressStep {
  label: string;
  detail?: string;
  status: 'done' | 'active' | 'waiting' | 'skipped';
}

function getLocationStep(
  t: TFunction,
  { outboxStatus, locationStatus, accuracyM }: IncidentReport,
): ProgressStep {
  if (outboxStatus === 'held') {
    return { status: 'active', label: t('incident.status.locating') };
  }
  if (locationStatus === 'unavailable') {
    return {
      status: 'skipped',
      label: t('incident.status.locationUnavailable'),
    };
  }
  const detail =
    accuracyM == null
      ? undefined
      : t('incident.status.accuracy', { metres: Math.ceil(accuracyM) });
  return { status: 'done', label: t('incident.status.locationAdded'), detail };
}

function getPhotoStep(
  t: TFunction,
  report: IncidentReport,
  isUploading: boolean,
): ProgressStep {
  const total = report.photoIds.length;
  const sent = total - report.pendingPhotoIds.length;
  const unfinishedStatus = isUploading ? 'active' : 'waiting';
  return {
    status: sent === total ? 'done' : unfinishedStatus,
    label: t('incident.status.photos'),
    detail: t('incident.status.photosSent', { sent, total }),
  };
}

export function useIncidentStatusViewModel(report: IncidentReport) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { refreshSnapshot } = useDriverContext();
  const isOffline = useSelector(selectIsOffline);
  // Not `pendingPhotoIds`, which also lists a photo that the driver has discarded.
  const unsentItems = useSelector(
    (state: SyncState) =>
      selectOutboxItems(state).filter(
        ({ id }) => id === report.id || report.photoIds.includes(id),
      ),
    shallowEqual,
  );
  const hasParkedItem = unsentItems.some(item => item.status === 'parked');
  const hasSendableItem = unsentItems.some(item => item.status !== 'parked');
  const isSent = report.state !== 'queued';
  useInterval(
    refreshSnapshot,
    report.state === 'submitted' && !isOffline ? ACKNOWLEDGEMENT_POLL_MS : null,
  );

  function getTimedStep(label: string, timestamp: string | null): ProgressStep {
    return timestamp
      ? { status: 'done', label, detail: formatTime(timestamp) }
      : { status: 'waiting', label, detail: t('incident.status.notYet') };
  }

  const steps: ProgressStep[] = [
    { status: 'done', label: t('sync.savedOnPhone') },
    getLocationStep(t, report),
    getTimedStep(t('incident.status.dispatchNotified'), report.receivedAt),
    getPhotoStep(t, report, isSent && !isOffline && hasSendableItem),
    getTimedStep(t('incident.state.acknowledged'), report.acknowledgedAt),
  ];
  return {
    steps,
    isSent,
    hasParkedItem,
    isWaitingForSignal: isOffline && hasSendableItem,
  };
}
