import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countDaysBetween, getCalendarDate } from './calendar.rule';

test.for([
  ['2026-01-15T22:59:59Z', 'Europe/Berlin', '2026-01-15'],
  ['2026-01-15T23:00:00Z', 'Europe/Berlin', '2026-01-16'],
  ['2026-07-15T22:00:00Z', 'Europe/Berlin', '2026-07-16'],
  ['2026-07-15T22:00:00Z', 'Europe/Lisbon', '2026-07-15'],
  ['2026-12-31T22:00:00Z', 'Europe/Bucharest', '2027-01-01'],
] as const)('%s in %s is on %s', ([instant, timeZone, expected]) => {
  expect(getCalendarDate(new Date(instant), timeZone)).toBe(expected);
});

test.for([
  ['2026-03-28', '2026-03-30', 2],
  ['2028-02-28', '2028-03-01', 2],
  ['2026-01-01', '2025-12-31', -1],
] as const)('from %s to %s is %i days', ([startDate, endDate, expected]) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expected);
});

test('an hour later is the same date or the next, across daylight saving changes', () => {
  const instants = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, instant => {
      const nextHour = new Date(instant.getTime() + 3_600_000);
      const dayCount = countDaysBetween(
        getCalendarDate(instant, 'Europe/Berlin'),
        getCalendarDate(nextHour, 'Europe/Berlin'),
      );
      expect([0, 1]).toContain(dayCount);
    }),
  );
});
