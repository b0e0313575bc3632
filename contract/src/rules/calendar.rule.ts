const MILLISECONDS_PER_DAY = 86_400_000;

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let dateFormat = dateFormatsByTimeZone.get(timeZone);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormatsByTimeZone.set(timeZone, dateFormat);
  }
  return dateFormat;
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const parts = getDateFormat(timeZone).formatToParts(instant);
  const { year, month, day } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  return `${year}-${month}-${day}`;
}

/** Both arguments are YYYY-MM-DD. The result is negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
