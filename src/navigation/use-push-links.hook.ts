import { useEffect } from 'react';
import { useDriverContext } from '../modules/sync/context/driver.context';
import { useDevices } from '../shared/context/devices.context';
import { useStackNavigation } from '../shared/navigation/routes';

/** A push message holds ids only, so each one refreshes the snapshot. A tap also opens its record. */
export function usePushLinks(): void {
  const { push } = useDevices();
  const { refreshSnapshot } = useDriverContext();
  const navigation = useStackNavigation();

  useEffect(() => push?.onMessage(refreshSnapshot), [push, refreshSnapshot]);

  useEffect(
    () =>
      push?.onOpen(message => {
        refreshSnapshot();
        switch (message.type) {
          case 'job':
            return navigation.navigate('JobDetail', { jobId: message.jobId });
          case 'tip':
            return navigation.navigate('Tip', { tipId: message.tipId });
          case 'shift':
            return navigation.popTo('Tabs', { screen: 'Home' });
        }
      }),
    [push, refreshSnapshot, navigation],
  );
}
