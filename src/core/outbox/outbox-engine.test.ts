import { describe, expect, test, vi } from 'vitest';
import {
  START_TIME_MS,
  waitForever,
} from '../../../test/sync/fakes/virtual-time';
import {
  buildItem,
  DELIVERED,
  PARK,
  RETRY,
  startEngine,
} from '../../../test/sync/support/outbox-harness';

const HOUR_MS = 3_600_000;

function buildItems(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildItem(`${prefix}${index}`),
  );
}

describe('order', () => {
  test('sends by priority, then by sequence', async () => {
    const { getAttemptedIds } = await startEngine([
      buildItem('first'),
      buildItem('second'),
      buildItem('urgent', { priority: 1 }),
    ]);
    expect(getAttemptedIds()).toEqual(['urgent', 'first', 'second']);
  });

  test('sends one item at a time in each lane', async () => {
    const photos = buildItems('photo', 2).map(item => ({
      ...item,
      lane: 'photo' as const,
    }));
    const { getAttemptedIds } = await startEngine(
      [...photos, ...buildItems('record', 2)],
      waitForever,
    );
    expect(getAttemptedIds()).toEqual(['record0', 'photo0']);
  });

  test('sends an item after its dependency in the other lane is delivered', async () => {
    const { getAttemptedIds, time } = await startEngine(
      [
        buildItem('parent'),
        buildItem('photo', { lane: 'photo', dependsOn: ['parent'] }),
      ],
      vi.fn().mockReturnValueOnce(RETRY).mockReturnValue(DELIVERED),
    );
    await time.advanceBy(5_000);
    expect(getAttemptedIds()).toEqual(['parent', 'parent', 'photo']);
  });

  test('a parked item blocks only its dependants', async () => {
    const { getItems, time } = await startEngine(
      [
        buildItem('refused'),
        buildItem('child', { dependsOn: ['refused'] }),
        buildItem('other'),
      ],
      id => (id === 'refused' ? PARK : DELIVERED),
    );
    await time.advanceBy(HOUR_MS);
    expect(getItems()).toMatchObject([
      { id: 'refused', status: 'parked', attempts: 1, lastError: 'not_found' },
      { id: 'child', attempts: 0 },
    ]);
  });
});

describe('retries', () => {
  test('doubles the backoff after each failure', async () => {
    const { getAttemptSeconds, time } = await startEngine(
      [buildItem('item')],
      () => RETRY,
    );
    await time.advanceBy(80_000);
    expect(getAttemptSeconds()).toEqual([0, 5, 15, 35, 75]);
  });

  test('an outage costs three requests a round, however long the queue is', async () => {
    const { getAttemptSeconds, time } = await startEngine(
      buildItems('item', 200),
      () => RETRY,
    );
    await time.advanceBy(20_000);
    expect(getAttemptSeconds()).toEqual([0, 0, 0, 5, 5, 5, 15, 15, 15]);
  });

  test('items that always fail do not starve the items behind them', async () => {
    const { getItems, time } = await startEngine(
      [...buildItems('failing', 5), ...buildItems('valid', 20)],
      id => (id.startsWith('failing') ? RETRY : DELIVERED),
    );
    await time.advanceBy(120_000);
    expect(getItems().filter(({ id }) => id.startsWith('valid'))).toEqual([]);
  });

  test('sendAllNow skips the backoff', async () => {
    const { engine, getAttemptSeconds } = await startEngine(
      [buildItem('item')],
      () => RETRY,
    );
    engine.sendAllNow();
    expect(getAttemptSeconds()).toEqual([0, 0]);
  });

  test('resumeLanes keeps the backoff', async () => {
    const { engine, getAttemptSeconds } = await startEngine(
      [buildItem('item')],
      () => RETRY,
    );
    engine.resumeLanes();
    expect(getAttemptSeconds()).toEqual([0]);
  });

  test('an attempt that began before sendAllNow is repeated without a backoff', async () => {
    const { engine, getAttemptSeconds, time } = await startEngine(
      [buildItem('item')],
      waitForever,
    );
    engine.sendAllNow();
    await time.advanceBy(31_000);
    expect(getAttemptSeconds()).toEqual([0, 30]);
  });

  test('sendAllNow replaces a stalled attempt while timers are frozen', async () => {
    const { engine, freezeTimers, getAttemptSeconds, time } = await startEngine(
      [buildItem('item')],
      waitForever,
    );
    freezeTimers();
    await time.advanceBy(900_000);
    engine.sendAllNow();
    await time.waitUntilIdle();
    expect(getAttemptSeconds()).toEqual([0, 900]);
  });
});

test('a held item is sent when its hold ends', async () => {
  const { getAttemptSeconds, time } = await startEngine([
    buildItem('item', {
      status: 'held',
      nextAttemptAtMs: START_TIME_MS + 15_000,
    }),
  ]);
  await time.advanceBy(HOUR_MS);
  expect(getAttemptSeconds()).toEqual([15]);
});

test('a stopped engine makes no further attempt', async () => {
  const { engine, getAttemptSeconds, time } = await startEngine(
    [buildItem('item')],
    () => RETRY,
  );
  engine.stopSending();
  await time.advanceBy(HOUR_MS);
  expect(getAttemptSeconds()).toEqual([0]);
});

test('waitUntilIdle resolves when the attempt in flight ends', async () => {
  const { engine, time } = await startEngine([buildItem('item')], waitForever);
  await time.advanceUntilSettled(engine.waitUntilIdle());
  expect(time.getTime()).toBe(START_TIME_MS + 30_000);
});
