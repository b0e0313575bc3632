import {
  sendHttpRequest,
  type HttpTransport,
  type WireRequest,
} from './http-transport';
import type { NetworkFault } from './network-faults';
import type { VirtualTime } from './virtual-time';

/** The requests that send an outbox item. */
export const WRITE_ROUTES = /^(PATCH|POST) \/(?!auth|me\/device)/;

export interface RequestFilter {
  /** Matched against the method and path, such as `PATCH /stops`. */
  route?: string | RegExp;
  /** Text that the body contains, such as a photo's id. */
  bodyText?: string;
}

interface FaultRule extends RequestFilter {
  fault: NetworkFault;
  count: number;
}

function formatRoute({ method, url }: WireRequest): string {
  return `${method} ${new URL(url).pathname}`;
}

function matchesFilter(
  request: WireRequest,
  { route = '', bodyText = '' }: RequestFilter,
): boolean {
  return (
    new RegExp(route).test(formatRoute(request)) &&
    request.body.includes(bodyText)
  );
}

/** One phone's path to the server. Without a fault or a bandwidth, a request takes no virtual time. */
export function createFakeNetwork(time: VirtualTime) {
  const link = { isOnline: true, bytesPerSecond: Infinity };
  const requestLog: (WireRequest & { route: string; sentAtMs: number })[] = [];
  let rules: FaultRule[] = [];

  function assertOnline(): void {
    if (!link.isOnline) {
      throw new Error('ENETUNREACH');
    }
  }

  async function transmitBody({
    body,
    signal,
    onProgress,
  }: WireRequest): Promise<void> {
    for (
      let sentBytes = link.bytesPerSecond;
      sentBytes < body.length;
      sentBytes += link.bytesPerSecond
    ) {
      await time.sleep(1_000);
      signal?.throwIfAborted();
      assertOnline();
      onProgress?.(sentBytes, body.length);
    }
  }

  const deliverRequest: HttpTransport = async request => {
    assertOnline();
    await transmitBody(request);
    const forward = (changes?: Partial<WireRequest>) =>
      time.trackOperation(
        sendHttpRequest({ ...request, ...changes, signal: undefined }),
      );
    const rule = rules.find(
      candidate => candidate.count > 0 && matchesFilter(request, candidate),
    );
    if (!rule) {
      return forward();
    }
    rule.count -= 1;
    return rule.fault({ request, forward, sleep: time.sleep });
  };

  const sendRequest: HttpTransport = request =>
    new Promise((resolve, reject) => {
      const { signal, timeoutMs } = request;
      signal?.throwIfAborted();
      signal?.addEventListener('abort', () => reject(signal.reason));
      requestLog.push({
        ...request,
        route: formatRoute(request),
        sentAtMs: time.getTime(),
      });
      const cancelTimeout = timeoutMs
        ? time.startTimer(() => reject(new Error('ETIMEDOUT')), timeoutMs)
        : undefined;
      deliverRequest(request).then(resolve, reject).finally(cancelTimeout);
    });

  return Object.assign(link, {
    sendRequest,

    /** Applies `fault` to the next `count` requests that match the filter. */
    injectFault(
      fault: NetworkFault,
      { count = 1, ...filter }: RequestFilter & { count?: number } = {},
    ): void {
      rules.push({ ...filter, fault, count });
    },

    clearFaults(): void {
      rules = [];
    },

    /** Lists what the app tried to send, whether or not it arrived. */
    listRequests: (route?: RequestFilter['route']) =>
      requestLog.filter(request => matchesFilter(request, { route })),
  });
}
