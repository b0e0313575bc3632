import type { Job } from '@vanround/contract';
import { expect, test } from 'vitest';
import { buildJob } from '../../../../test/app/record-builders';
import { scheduleJobs } from './job-schedule.util';

const TODAY = '2027-01-08';
const YESTERDAY_WINDOW = {
  windowStart: '2027-01-07T07:00:00Z',
  windowEnd: '2027-01-07T11:00:00Z',
};
const MIDNIGHT_WINDOW = {
  windowStart: '2027-01-08T23:30:00Z',
  windowEnd: '2027-01-09T02:00:00Z',
};

function getPeriod(fields: Partial<Job>, timeZone = 'Europe/Berlin') {
  return scheduleJobs([buildJob(fields)], TODAY, timeZone)[0]?.period;
}

test.each([
  ['Europe/Berlin', 'upcoming'],
  ['Europe/Lisbon', 'today'],
])('a job at 23:30 UTC in a fleet in %s is %s', (timeZone, expected) => {
  expect(getPeriod(MIDNIGHT_WINDOW, timeZone)).toBe(expected);
});

test('a window that began yesterday and ends today counts as today', () => {
  expect(getPeriod({ windowStart: '2027-01-07T20:00:00Z' })).toBe('today');
});

test.each([
  ['in_progress', 'today'],
  ['assigned', 'overdue'],
  ['completed', undefined],
  ['cancelled', undefined],
] as const)("yesterday's %s job has the period %s", (status, expected) => {
  expect(getPeriod({ ...YESTERDAY_WINDOW, status })).toBe(expected);
});

test('orders jobs by period, then by window', () => {
  const jobs = [
    buildJob({ reference: 'overdue', ...YESTERDAY_WINDOW }),
    buildJob({ reference: 'upcoming', ...MIDNIGHT_WINDOW }),
    buildJob({ reference: 'second', windowStart: '2027-01-08T09:00:00Z' }),
    buildJob({ reference: 'first' }),
  ];
  expect(
    scheduleJobs(jobs, TODAY, 'Europe/Berlin').map(({ job }) => job.reference),
  ).toEqual(['first', 'second', 'upcoming', 'overdue']);
});
