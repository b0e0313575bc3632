import type { Job } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  DetailRow,
  SummaryRow,
} from '../../../../shared/components';
import { JobStatusPill } from '../../components/status-pill.component';
import { useJobTime } from '../../hooks/use-job-time.hook';

export function JobSummary({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatDay, formatWindow } = useJobTime();
  return (
    <Card>
      <SummaryRow
        titleVariant="heading"
        title={formatWindow(job)}
        subtitle={formatDay(job.windowStart)}
        accessory={<JobStatusPill status={job.status} />}
      />
      <DetailRow label={t('job.detail.reference')} value={job.reference} />
      {job.notes ? (
        <View>
          <AppText tone="neutral">{t('job.detail.notes')}</AppText>
          <AppText>{job.notes}</AppText>
        </View>
      ) : null}
    </Card>
  );
}
