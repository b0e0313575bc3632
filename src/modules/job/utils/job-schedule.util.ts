import { getCalendarDate, type Job } from '@vanround/contract';

const JOB_PERIODS = ['today', 'upcoming', 'overdue'] as const;
export type JobPeriod = (typeof JOB_PERIODS)[number];

export interface ScheduledJob {
  id: string;
  job: Job;
  period: JobPeriod;
}

/** Null for a finished job of an earlier day. */
function getJobPeriod(
  job: Job,
  today: string,
  timeZone: string,
): JobPeriod | null {
  // A round that runs past midnight must stay in reach.
  if (job.status === 'in_progress') {
    return 'today';
  }
  if (getCalendarDate(new Date(job.windowStart), timeZone) > today) {
    return 'upcoming';
  }
  if (getCalendarDate(new Date(job.windowEnd), timeZone) >= today) {
    return 'today';
  }
  return job.status === 'assigned' ? 'overdue' : null;
}

/** Returns the jobs to list, by period and then by `windowStart`. `today` is YYYY-MM-DD in `timeZone`. */
export function scheduleJobs(
  jobs: Job[],
  today: string,
  timeZone: string,
): ScheduledJob[] {
  return jobs
    .flatMap(job => {
      const period = getJobPeriod(job, today, timeZone);
      return period ? { id: job.id, job, period } : [];
    })
    .sort(
      (first, second) =>
        JOB_PERIODS.indexOf(first.period) -
          JOB_PERIODS.indexOf(second.period) ||
        Date.parse(first.job.windowStart) - Date.parse(second.job.windowStart),
    );
}
