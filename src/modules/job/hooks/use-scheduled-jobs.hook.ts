import { useSelector } from 'react-redux';
import { useFleetToday } from '../../sync/hooks/use-fleet-today.hook';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { selectScheduledJobs } from '../store/job.selector';

export function useScheduledJobs() {
  const today = useFleetToday();
  return useSelector((state: SyncState) => selectScheduledJobs(state, today));
}
