import { JOB_STATUSES, type JobStatus } from '@vanround/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  ChoiceChips,
  ListScreen,
  MessageView,
  RefreshButton,
  SectionHeading,
} from '../../../../shared/components';
import { TabHeader } from '../../../sync/components/tab-header.component';
import { useManualSync } from '../../../sync/hooks/use-manual-sync.hook';
import { useScheduledJobs } from '../../hooks/use-scheduled-jobs.hook';
import { JobCard } from './job-card.component';

type StatusFilter = JobStatus | 'all';

export function JobListScreen() {
  const { t } = useTranslation();
  const { refreshControl, isSyncing, startSync } = useManualSync();
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const scheduledJobs = useScheduledJobs();
  const hasJobs = scheduledJobs.length > 0;
  const visibleJobs = scheduledJobs.filter(
    ({ job }) => statusFilter === 'all' || job.status === statusFilter,
  );

  return (
    <ListScreen
      header={<TabHeader title={t('job.title')} subtitle={t('job.subtitle')} />}
      data={visibleJobs}
      refreshControl={refreshControl}
      ListHeaderComponent={
        hasJobs ? (
          <ChoiceChips<StatusFilter>
            label={t('job.list.filter')}
            options={[
              { value: 'all', label: t('job.list.all') },
              ...JOB_STATUSES.map(value => ({
                value,
                label: t(`job.status.${value}`),
              })),
            ]}
            selectedValue={statusFilter}
            onSelect={setStatusFilter}
          />
        ) : null
      }
      ListEmptyComponent={
        <MessageView
          icon={hasJobs ? 'funnel-outline' : 'cube-outline'}
          title={t(hasJobs ? 'job.list.noMatchTitle' : 'job.list.emptyTitle')}
          message={t(
            hasJobs ? 'job.list.noMatchMessage' : 'job.list.emptyMessage',
          )}
        />
      }
      ListFooterComponent={
        <RefreshButton isBusy={isSyncing} onPress={startSync} />
      }
      renderItem={({ item: { job, period }, index }) => (
        <Column>
          {period !== visibleJobs[index - 1]?.period && (
            <SectionHeading title={t(`job.period.${period}`)} />
          )}
          <JobCard job={job} hasDate={period !== 'today'} />
        </Column>
      )}
    />
  );
}
