import type { JobStatus, StopStatus } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { Pill, type PillProps } from '../../../shared/components';

type StatusAppearance = Omit<PillProps, 'label'>;

const JOB_APPEARANCES: Record<JobStatus, StatusAppearance> = {
  assigned: { icon: 'time-outline', tone: 'neutral' },
  in_progress: { icon: 'play-circle', tone: 'brand' },
  completed: { icon: 'checkmark-circle', tone: 'good' },
  cancelled: { icon: 'close-circle', tone: 'bad' },
};

export const STOP_APPEARANCES: Record<StopStatus, StatusAppearance> = {
  pending: { icon: 'time-outline', tone: 'neutral' },
  arrived: { icon: 'location', tone: 'brand' },
  delivered: { icon: 'checkmark-circle', tone: 'good' },
  failed: { icon: 'close-circle', tone: 'bad' },
};

export function JobStatusPill({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return (
    <Pill {...JOB_APPEARANCES[status]} label={t(`job.status.${status}`)} />
  );
}

export function StopStatusPill({ status }: { status: StopStatus }) {
  const { t } = useTranslation();
  return (
    <Pill
      {...STOP_APPEARANCES[status]}
      label={t(`job.stop.status.${status}`)}
    />
  );
}
