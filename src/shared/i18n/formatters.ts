const TIME_OPTIONS = {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
} as const;

/**
 * Each date formatter takes a timestamp and an optional IANA time zone, which defaults to the
 * phone's. For a calendar date (YYYY-MM-DD), pass the time zone `UTC`.
 */
export function createFormatters(locale: string) {
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    // Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
    const formatsByTimeZone = new Map<
      string | undefined,
      Intl.DateTimeFormat
    >();
    return (timestamp: string | number, timeZone?: string): string => {
      const dateFormat =
        formatsByTimeZone.get(timeZone) ??
        new Intl.DateTimeFormat(locale, { ...options, timeZone });
      formatsByTimeZone.set(timeZone, dateFormat);
      return dateFormat.format(new Date(timestamp));
    };
  }

  const formatTime = createDateFormatter(TIME_OPTIONS);
  const formatShortDateTime = createDateFormatter({
    day: 'numeric',
    month: 'short',
    ...TIME_OPTIONS,
  });
  const formatLongDay = createDateFormatter({
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });

  /** Has no-break spaces, so that a line never ends between the day and the month. */
  function formatDateTime(
    timestamp: string | number,
    timeZone?: string,
  ): string {
    return formatShortDateTime(timestamp, timeZone).replace(/ /g, '\u00a0');
  }

  return {
    formatTime,
    formatDateTime,
    /** Omits the date if it is the phone's date at `nowMs`. */
    formatRecentTime(timestamp: string, nowMs: number): string {
      const isToday =
        new Date(timestamp).toDateString() === new Date(nowMs).toDateString();
      return isToday ? formatTime(timestamp) : formatDateTime(timestamp);
    },
    formatDayAndMonth: createDateFormatter({ day: 'numeric', month: 'long' }),
    /** Capitalised, because it starts a line and Polish and Romanian weekdays are lower case. */
    formatWeekdayAndDate(
      timestamp: string | number,
      timeZone?: string,
    ): string {
      const text = formatLongDay(timestamp, timeZone);
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
    formatFullDate: createDateFormatter({
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatMonthAndYear: createDateFormatter({
      month: '2-digit',
      year: 'numeric',
    }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
