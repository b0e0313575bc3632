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

/** Makes one attempt. It always resolves, even if `transport` throws or ignores the abort signal. */
export function sendWithWatchdog<Write, Receipt>({
  item,
  transport,
  clock,
  onProgress,
}: SendOptions<Write, Receipt>): Promise<SendResult<Receipt>> {
  const timeoutMs =
    item.lastError === 'timeout' ? EXTENDED_STALL_TIMEOUT_MS : STALL_TIMEOUT_MS;
  const abortController = new AbortController();

  return new Promise(resolve => {
    let isSettled = false;
    let cancelWatchdog = clock.startTimer(abortAttempt, timeoutMs);

    function settleAttempt(result: SendResult<Receipt>) {
      isSettled = true;
      cancelWatchdog();
      resolve(result);
    }

    function abortAttempt() {
      settleAttempt({ outcome: 'retry', error: 'timeout' });
      abortController.abort();
    }

    function reportProgress(fraction: number) {
      if (!isSettled) {
        cancelWatchdog();
        cancelWatchdog = clock.startTimer(abortAttempt, timeoutMs);
        onProgress(fraction);
      }
    }

    transport(item.write, {
      signal: abortController.signal,
      reportProgress,
    }).then(settleAttempt, () =>
      settleAttempt({ outcome: 'retry', error: 'device_error' }),
    );
  });
}
