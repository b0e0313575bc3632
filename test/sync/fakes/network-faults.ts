import { PROBLEM_CATALOGUE, type ProblemCode } from '@vanround/contract';
import type { WireRequest, WireResponse } from './http-transport';
import { waitForever } from './virtual-time';

interface Exchange {
  request: WireRequest;
  /** Delivers the request to the server, even if the app has given up on it. */
  forward(changes?: Partial<WireRequest>): Promise<WireResponse>;
  sleep(durationMs: number): Promise<void>;
}

/** Decides what happens to one request. */
export type NetworkFault = (exchange: Exchange) => Promise<WireResponse>;

const resetConnection = () => Promise.reject(new Error('ECONNRESET'));

export const dropRequest: NetworkFault = resetConnection;

export const dropResponse: NetworkFault = ({ forward }) =>
  forward().then(resetConnection);

export const stallRequest: NetworkFault = waitForever;

export const stallResponse: NetworkFault = ({ forward }) =>
  forward().then(waitForever);

export function delayRequest(delayMs: number): NetworkFault {
  return ({ forward, sleep }) => sleep(delayMs).then(() => forward());
}

export function delayResponse(delayMs: number): NetworkFault {
  return ({ forward, sleep }) => forward().finally(() => sleep(delayMs));
}

/** Both copies race in the server. */
export const repeatRequest: NetworkFault = ({ forward }) =>
  Promise.race([forward(), forward()]);

/** A second copy reaches the server after `delayMs`, and its response is lost. */
export function replayRequest(delayMs: number): NetworkFault {
  return exchange => {
    Promise.allSettled([delayRequest(delayMs)(exchange)]);
    return exchange.forward();
  };
}

/** Changes the last byte before the JPEG's end marker. */
export const damageUpload: NetworkFault = ({ request, forward }) => {
  const body = Buffer.from(request.body);
  const index = body.lastIndexOf(Buffer.from([0xff, 0xd9])) - 1;
  body[index] = body[index]! + 1;
  return forward({ body });
};

/** A Wi-Fi login page or a proxy answers in place of the server. */
export function respondWithHtml(status: number): NetworkFault {
  return async () => ({
    status,
    body: '<!doctype html><title>Guest Wi-Fi</title>',
  });
}

export function respondWithProblem(code: ProblemCode): NetworkFault {
  const problem = { code, ...PROBLEM_CATALOGUE[code] };
  return async () => ({
    status: problem.status,
    body: JSON.stringify(problem),
  });
}
