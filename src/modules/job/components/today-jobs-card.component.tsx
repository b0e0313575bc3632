import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../../shared/components';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useJobTime } from '../hooks/use-job-time.hook';
import { useScheduledJobs } from '../hooks/use-scheduled-jobs.hook';
import { getStopProgress } from '../utils/job-progress.util';
import type { JobPeriod } from '../utils/job-schedule.util';

export function TodayJobsCard() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatWindow } = useJobTime();
  const scheduledJobs = useScheduledJobs();
  const listJobs = (period: JobPeriod) =>
    scheduledJobs
      .filter(
        entry => entry.period === period && entry.job.status !== 'cancelled',
      )
      .map(entry => entry.job);
  const todayJobs = listJobs('today');

  function describeDay(): string {
    const [firstJob] = todayJobs;
    if (!firstJob) {
      const count = listJobs('upcoming').length;
      return count > 0
        ? t('job.upcomingCount', { count })
        : t('job.nothingPlanned');
    }
    return todayJobs.every(job => job.status === 'assigned')
      ? t('job.firstWindow', { window: formatWindow(firstJob) })
      : t('job.progress', getStopProgress(todayJobs.flatMap(job => job.stops)));
  }

  return (
    <LinkCard
      icon="cube-outline"
      title={t('job.todayCount', { count: todayJobs.length })}
      subtitle={describeDay()}
      onPress={() => navigation.navigate('Tabs', { screen: 'Jobs' })}
    />
  );
}
