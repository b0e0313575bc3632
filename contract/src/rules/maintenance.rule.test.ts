import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getReminderStatus, getTuvStatus } from './maintenance.rule';

const TODAY = '2026-03-10';
const MILEAGE_KM = 50_000;

function addDays(dayCount: number): string {
  return new Date(Date.parse(TODAY) + dayCount * 86_400_000)
    .toISOString()
    .slice(0, 10);
}

function getStatus(dueDate: string | null, dueKm: number | null) {
  return getReminderStatus({ dueDate, dueKm }, TODAY, MILEAGE_KM);
}

test.for([
  [-1, 'expired'],
  [0, 'expiring'],
  [30, 'expiring'],
  [31, 'valid'],
] as const)('a TÜV with %i days left is %s', ([dayCount, expected]) => {
  expect(getTuvStatus(addDays(dayCount), TODAY)).toBe(expected);
});

test.for([
  [-1, 'overdue'],
  [0, 'upcoming'],
  [30, 'upcoming'],
  [31, 'scheduled'],
] as const)('a reminder due in %i days is %s', ([dayCount, expected]) => {
  expect(getStatus(addDays(dayCount), null)).toBe(expected);
});

test.for([
  [-1, 'overdue'],
  [0, 'upcoming'],
  [1_000, 'upcoming'],
  [1_001, 'scheduled'],
] as const)('a reminder due in %i km is %s', ([distanceKm, expected]) => {
  expect(getStatus(null, MILEAGE_KM + distanceKm)).toBe(expected);
});

test('a reminder with both limits takes the more urgent status', () => {
  const dueDates = fc.integer({ min: -30, max: 60 }).map(addDays);
  fc.assert(
    fc.property(
      dueDates,
      fc.integer({ min: 49_000, max: 52_000 }),
      (dueDate, dueKm) => {
        const statuses: string[] = [
          getStatus(dueDate, null),
          getStatus(null, dueKm),
        ];
        const expected = ['overdue', 'upcoming', 'scheduled'].find(status =>
          statuses.includes(status),
        );
        expect(getStatus(dueDate, dueKm)).toBe(expected);
      },
    ),
  );
});
