import type { Clock } from '../devices';

function formatUtcOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(
    2,
    '0',
  );
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${sign}${hours}:${minutes}`;
}

/** Returns the current time as ISO 8601 with the phone's UTC offset. */
export function getLocalTimestamp(clock: Clock): string {
  const timeMs = clock.getTime();
  const offsetMinutes = -new Date(timeMs).getTimezoneOffset();
  return new Date(timeMs + offsetMinutes * 60_000)
    .toISOString()
    .replace('Z', formatUtcOffset(offsetMinutes));
}

/** Returns a copy of `records`, latest timestamp first. Offsets differ, so text order would be wrong. */
export function sortNewestFirst<Item>(
  records: readonly Item[],
  getTimestamp: (record: Item) => string,
): Item[] {
  return [...records].sort(
    (first, second) =>
      Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first)),
  );
}
