import { getCalendarDate, type Job } from '@vanround/contract';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../shared/context/language.context';
import { selectFleet } from '../../sync/store/snapshot.slice';
import type { SyncState } from '../../sync/store/sync-store.interface';

/** Formats job times in the fleet's time zone, so that the driver and dispatch read the same hours. */
export function useJobTime() {
  const { formatTime, formatDateTime, formatWeekdayAndDate } = useFormatters();
  const timeZone = useSelector(
    (state: SyncState) => selectFleet(state).timeZone,
  );
  const getDate = (timestamp: string) =>
    getCalendarDate(new Date(timestamp), timeZone);

  return {
    formatTime: (timestamp: string) => formatTime(timestamp, timeZone),
    formatDay: (timestamp: string) => formatWeekdayAndDate(timestamp, timeZone),
    formatWindow({ windowStart, windowEnd }: Job): string {
      return getDate(windowStart) === getDate(windowEnd)
        ? `${formatTime(windowStart, timeZone)}–${formatTime(windowEnd, timeZone)}`
        : `${formatDateTime(windowStart, timeZone)} – ${formatDateTime(windowEnd, timeZone)}`;
    },
  };
}
