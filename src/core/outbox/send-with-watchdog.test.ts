import { expect, test, vi } from 'vitest';
import {
  createVirtualTime,
  waitForever,
} from '../../../test/sync/fakes/virtual-time';
import { buildItem } from '../../../test/sync/support/outbox-harness';
import type { Transport } from './outbox.interface';
import { sendWithWatchdog } from './send-with-watchdog';

function startSend({
  lastError = null as string | null,
  send = waitForever,
} = {}) {
  const clock = createVirtualTime();
  const transport = vi.fn<Transport<string, null>>(send);
  const onProgress = vi.fn();
  const item = buildItem('item', { lastError });
  const watchedSend = sendWithWatchdog({ item, transport, clock, onProgress });
  return { ...watchedSend, ...transport.mock.calls[0]![1], clock, onProgress };
}

test('a transport that ignores the abort signal still times out', async () => {
  const { clock, result } = startSend();
  await clock.advanceBy(30_000);
  expect(await result).toEqual({ outcome: 'retry', error: 'timeout' });
});

test.each([
  [null, 30_000],
  ['timeout', 120_000],
])(
  'after the error %s, an attempt is aborted at %i ms',
  async (lastError, timeoutMs) => {
    const { clock, signal } = startSend({ lastError });
    await clock.advanceBy(timeoutMs - 1);
    expect(signal.aborted).toBe(false);
    await clock.advanceBy(1);
    expect(signal.aborted).toBe(true);
  },
);

test('progress restarts the timeout', async () => {
  const { clock, signal, reportProgress, abortIfStalled } = startSend();
  await clock.advanceBy(29_000);
  reportProgress(0.5);
  await clock.advanceBy(29_000);
  abortIfStalled();
  expect(signal.aborted).toBe(false);
});

test('progress after the timeout is ignored', async () => {
  const { clock, reportProgress, onProgress } = startSend();
  await clock.advanceBy(30_000);
  reportProgress(0.5);
  expect(onProgress).not.toHaveBeenCalled();
});

test('a transport that throws yields a retry', async () => {
  const { result } = startSend({
    send() {
      throw new Error('EIO');
    },
  });
  expect(await result).toEqual({ outcome: 'retry', error: 'device_error' });
});
