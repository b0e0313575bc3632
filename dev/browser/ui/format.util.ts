/** Turns `nobody_home` into `Nobody home`. */
export function formatIdentifier(identifier: string): string {
  return identifier
    .replaceAll('_', ' ')
    .replace(/^./, initial => initial.toUpperCase());
}

/** In the browser's time zone. The date is left out for today. */
export function formatTimestamp(timestamp: string): string {
  const instant = new Date(timestamp);
  const isToday = instant.toDateString() === new Date().toDateString();
  return instant.toLocaleString('en-GB', {
    ...(!isToday && { day: 'numeric', month: 'short' }),
    hour: '2-digit',
    minute: '2-digit',
  });
}

export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}
