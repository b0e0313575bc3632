import { expect, test } from 'vitest';
import { buildItem } from '../../../test/sync/support/outbox-harness';
import {
  findLeastAttemptedItem,
  findUnblockedItems,
  getBackoffMs,
  getRemainingDelayMs,
} from './outbox-schedule';

test.each([
  [1, 5_000],
  [2, 10_000],
  [7, 320_000],
  [8, 600_000],
  [5_000, 600_000],
])('the backoff after %i failures is %i ms', (failureCount, expectedMs) => {
  expect(getBackoffMs(failureCount)).toBe(expectedMs);
});

test.each([
  ['a future due time', 6_000, 5_000],
  ['a past due time', 500, 0],
  ['a clock that was set back beyond the longest backoff', 601_001, 0],
])('the remaining delay for %s', (_name, dueAtMs, expectedMs) => {
  expect(getRemainingDelayMs(dueAtMs, 1_000)).toBe(expectedMs);
});

test('a dependency that has left the outbox blocks nothing', () => {
  const item = buildItem('child', { dependsOn: ['delivered'] });
  expect(findUnblockedItems([item], 'record')).toEqual([item]);
});

test('the least attempted item is the first among equals', () => {
  const items = [
    buildItem('a', { attempts: 3 }),
    buildItem('b', { attempts: 1 }),
    buildItem('c', { attempts: 1 }),
  ];
  expect(findLeastAttemptedItem(items)?.id).toBe('b');
});
