import { createOutboxEngine } from '../../../src/core/outbox/outbox-engine';
import type {
  OutboxItem,
  SendResult,
} from '../../../src/core/outbox/outbox.interface';
import { createAppProcess } from '../fakes/app-process';
import { createVirtualTime, START_TIME_MS } from '../fakes/virtual-time';

export const DELIVERED = { outcome: 'delivered', receipt: null } as const;
export const RETRY = { outcome: 'retry', error: 'no_response' } as const;
export const PARK = { outcome: 'park', error: 'not_found' } as const;

/** The item's write is its id. */
export function buildItem(
  id: string,
  overrides: Partial<OutboxItem<string>> = {},
): OutboxItem<string> {
  return {
    id,
    write: id,
    lane: 'record',
    priority: 0,
    sequence: 0,
    dependsOn: [],
    status: 'queued',
    attempts: 0,
    lastError: null,
    nextAttemptAtMs: 0,
    ...overrides,
  };
}

/** Starts the engine on an in-memory queue. `getResult` answers each attempt. */
export async function startEngine(
  initialItems: OutboxItem<string>[],
  getResult: (
    id: string,
  ) => SendResult<null> | Promise<SendResult<null>> = () => DELIVERED,
) {
  const time = createVirtualTime();
  const { startTimer, freezeTimers } = createAppProcess(time);
  const attempts: { id: string; second: number }[] = [];
  let items = initialItems.map((item, sequence) => ({ ...item, sequence }));

  const engine = createOutboxEngine<string, null>({
    clock: { getTime: time.getTime, startTimer },
    async transport(id) {
      attempts.push({ id, second: (time.getTime() - START_TIME_MS) / 1000 });
      return getResult(id);
    },
    queue: {
      getItems: () => items,
      updateItems(itemIds, changes) {
        items = items.map(item =>
          itemIds.includes(item.id) ? { ...item, ...changes } : item,
        );
      },
      completeItem({ id }) {
        items = items.filter(item => item.id !== id);
      },
      setProgress() {},
    },
  });
  engine.sendAllNow();
  await time.waitUntilIdle();

  return {
    engine,
    time,
    freezeTimers,
    getItems: () => items,
    getAttemptedIds: () => attempts.map(({ id }) => id),
    getAttemptSeconds: () => attempts.map(({ second }) => second),
  };
}
