import { useTranslation } from 'react-i18next';
import {
  Banner,
  Column,
  DoubleTapGuard,
  ListScreen,
  MissingRecordView,
  RefreshButton,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '../../../../shared/components';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { useManualSync } from '../../../sync/hooks/use-manual-sync.hook';
import { StartJobButton } from '../../components/start-job-button.component';
import { SyncNotice } from '../../components/sync-notice.component';
import { getStopProgress } from '../../utils/job-progress.util';
import { CompleteJobButton } from './complete-job-button.component';
import { useJobDetailViewModel } from './job-detail.view-model';
import { JobSummary } from './job-summary.component';
import { StopCard } from './stop-card.component';
import { StopMap } from './stop-map.component';

export function JobDetailScreen({
  navigation,
  route,
}: StackScreenProps<'JobDetail'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const { refreshControl, isSyncing, startSync } = useManualSync();
  const { job, mappedStops, openStop, refreshSnapshot } =
    useJobDetailViewModel(jobId);

  if (!job) {
    return (
      <Screen
        header={
          <ScreenHeader
            title={t('job.detail.title')}
            onBack={navigation.goBack}
          />
        }
      >
        <MissingRecordView
          recordId={jobId}
          refreshSnapshot={refreshSnapshot}
          goneTitle={t('job.detail.goneTitle')}
          goneMessage={t('job.detail.goneMessage')}
        />
      </Screen>
    );
  }
  const isJobOpen = job.status === 'assigned' || job.status === 'in_progress';
  return (
    <ListScreen
      key={jobId}
      header={
        <ScreenHeader
          title={t('job.detail.title')}
          subtitle={t('job.progress', getStopProgress(job.stops))}
          onBack={navigation.goBack}
          accessory={
            <RefreshButton isIconOnly isBusy={isSyncing} onPress={startSync} />
          }
        />
      }
      footer={
        isJobOpen && (
          <DoubleTapGuard key={job.status}>
            {job.status === 'assigned' ? (
              <StartJobButton jobId={jobId} />
            ) : (
              <CompleteJobButton job={job} />
            )}
          </DoubleTapGuard>
        )
      }
      data={job.stops}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Column>
          {job.status === 'cancelled' ? (
            <Banner tone="bad" message={t('reasons.job_cancelled')} />
          ) : (
            <SyncNotice />
          )}
          <JobSummary job={job} />
          <StopMap stops={mappedStops} onOpenStop={openStop} />
          <SectionHeading title={t('job.detail.stops')} />
        </Column>
      }
      renderItem={({ item }) => <StopCard stop={item} onOpenStop={openStop} />}
    />
  );
}
