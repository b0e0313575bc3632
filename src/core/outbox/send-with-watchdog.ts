import type { Clock } from '../devices';
import type { OutboxItem, SendResult, Transport } from './outbox.interface';

const STALL_TIMEOUT_MS = 30_000;
// Socket buffers hide progress on a very slow link, where the normal timeout would never suffice.
const EXTENDED_STALL_TIMEOUT_MS = 120_000;

interface SendOptions<Write, Receipt> {
  item: OutboxItem<Write>;
  transport: Transport<Write, Receipt>;
  clock: Clock;
  onProgress(fraction: number): void;
}

export interface WatchedSend<Receipt> {
  /** Always resolves, even if the transport rejects or ignores the abort signal. */
  result: Promise<SendResult<Receipt>>;
  /** Applies the timeout by the wall clock, because Android freezes timers in the background. */
  abortIfStalled(): void;
}

/** Makes one attempt, and aborts it when it reports no progress within the timeout. */
export function sendWithWatchdog<Write, Receipt>({
  item,
  transport,
  clock,
  onProgress,
}: SendOptions<Write, Receipt>): WatchedSend<Receipt> {
  const timeoutMs =
    item.lastError === 'timeout' ? EXTENDED_STALL_TIMEOUT_MS : STALL_TIMEOUT_MS;
  const abortController = new AbortController();
  const { signal } = abortController;
  let isSettled = false;
  let deadlineMs = 0;
  let cancelTimer: (() => void) | undefined;

  function restartWatchdog(): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(() => abortController.abort(), timeoutMs);
    deadlineMs = clock.getTime() + timeoutMs;
  }

  function reportProgress(fraction: number): void {
    if (!isSettled) {
      restartWatchdog();
      onProgress(fraction);
    }
  }

  restartWatchdog();
  const result = new Promise<SendResult<Receipt>>((resolve, reject) => {
    signal.addEventListener('abort', () =>
      resolve({ outcome: 'retry', error: 'timeout' }),
    );
    transport(item.write, { signal, reportProgress }).then(resolve, reject);
  })
    .catch(() => ({ outcome: 'retry', error: 'device_error' }) as const)
    .finally(() => {
      isSettled = true;
      cancelTimer?.();
    });

  return {
    result,
    abortIfStalled() {
      if (clock.getTime() >= deadlineMs) {
        abortController.abort();
      }
    },
  };
}
