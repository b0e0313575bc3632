import { afterEach, expect, test, vi } from 'vitest';
import { createVirtualTime } from '../../../test/sync/fakes/virtual-time';
import { getLocalTimestamp, sortNewestFirst } from './timestamp.util';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ['Europe/Berlin', '2026-03-02T05:30:00.000+01:00'],
  ['Europe/Lisbon', '2026-03-02T04:30:00.000+00:00'],
  ['America/St_Johns', '2026-03-02T01:00:00.000-03:30'],
])('formats the local time in %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(getLocalTimestamp(createVirtualTime())).toBe(expected);
});

test('sorts by instant, not by text', () => {
  const earlier = '2026-03-02T06:00:00+02:00';
  const later = '2026-03-02T05:00:00Z';
  expect(sortNewestFirst([earlier, later], String)).toEqual([later, earlier]);
});
