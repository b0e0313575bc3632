import { getCalendarDate } from '@vanround/contract';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../../../shared/hooks/use-current-time.hook';
import { selectFleet } from '../store/snapshot.slice';

/** Today's date (YYYY-MM-DD) in the fleet's time zone. */
export function useFleetToday(): string {
  const { timeZone } = useSelector(selectFleet);
  return getCalendarDate(new Date(useCurrentTime()), timeZone);
}
