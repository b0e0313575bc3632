import type { Job } from '@vanround/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  SummaryRow,
  WrapRow,
} from '../../../../shared/components';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { JobStatusPill } from '../../components/status-pill.component';
import { useJobTime } from '../../hooks/use-job-time.hook';
import { getStopProgress } from '../../utils/job-progress.util';

export const JobCard = memo(
  ({ job, hasDate }: { job: Job; hasDate: boolean }) => {
    const { t } = useTranslation();
    const navigation = useStackNavigation();
    const { formatDay, formatWindow } = useJobTime();
    const progress = getStopProgress(job.stops);
    const stopsText =
      job.status === 'assigned'
        ? t('job.stopCount', progress)
        : t('job.progress', progress);
    return (
      <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
        <WrapRow>
          <AppText variant="heading">{formatWindow(job)}</AppText>
          <JobStatusPill status={job.status} />
        </WrapRow>
        <SummaryRow
          hasChevron
          title={job.reference}
          subtitle={
            hasDate ? `${formatDay(job.windowStart)} · ${stopsText}` : stopsText
          }
        />
      </Card>
    );
  },
);
