export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_SYNC_DELAY_MS = 30 * DAY_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

/** Returns ISO 8601 in UTC. Timestamps in this form sort and compare as strings. */
export function toTimestamp(time: number | string): string {
  return new Date(time).toISOString();
}

/** The time by which a phone's record is ordered: a future one counts as `receivedAt`. */
export function getEffectiveTime(
  deviceTime: string,
  receivedAt: string,
): string {
  return toTimestamp(Math.min(Date.parse(deviceTime), Date.parse(receivedAt)));
}

/** True if the stored change, if any, has a later effective time than the incoming one. */
export function isSuperseded(
  incoming: { deviceTime: string; receivedAt: string },
  stored: { deviceTime: string | null; receivedAt: string | null },
): boolean {
  return (
    stored.deviceTime !== null &&
    stored.receivedAt !== null &&
    getEffectiveTime(incoming.deviceTime, incoming.receivedAt) <
      getEffectiveTime(stored.deviceTime, stored.receivedAt)
  );
}

export function isClockSuspect(
  deviceTime: string,
  receivedAt: string,
): boolean {
  const delayMs = Date.parse(receivedAt) - Date.parse(deviceTime);
  return delayMs < -MAX_CLOCK_SKEW_MS || delayMs > MAX_SYNC_DELAY_MS;
}
