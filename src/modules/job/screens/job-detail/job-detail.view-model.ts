import type { Stop } from '@vanround/contract';
import { useCallback, useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { useDriverContext } from '../../../sync/context/driver.context';
import type { SyncState } from '../../../sync/store/sync-store.interface';
import { selectJobById, selectStop } from '../../store/job.selector';

const NO_STOPS: Stop[] = [];

export function useJobDetailViewModel(jobId: string) {
  const navigation = useStackNavigation();
  const { store, refreshSnapshot } = useDriverContext();
  const job = useSelector((state: SyncState) => selectJobById(state, jobId));
  // The map cannot be virtualised, so it renders after the screen has answered the tap.
  const mappedStops = useDeferredValue(job?.stops ?? NO_STOPS, NO_STOPS);

  // Reads the store when called: depending on `job` would render every row after each change.
  const openStop = useCallback(
    (id: string) => {
      const stop = selectStop(store.getState(), { id, jobId });
      if (stop) {
        navigation.navigate('Stop', {
          stop: { id, jobId, address: stop.address },
        });
      }
    },
    [store, navigation, jobId],
  );

  return { job, mappedStops, openStop, refreshSnapshot };
}
