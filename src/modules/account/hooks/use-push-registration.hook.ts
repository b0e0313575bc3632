import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { ignoreError } from '../../../core/utils/async.util';
import { useDevices } from '../../../shared/context/devices.context';
import { useIsInForeground } from '../../../shared/hooks/use-app-state.hook';
import { useDriverContext } from '../../sync/context/driver.context';
import { selectIsOffline } from '../../sync/store/sync-status.slice';
import {
  registerPushToken,
  requestNotificationPermission,
} from '../services/push.service';

export function usePushRegistration(): void {
  const context = useDriverContext();
  const { push } = useDevices();
  const isInForeground = useIsInForeground();
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    // The next start repeats a failed request.
    requestNotificationPermission(context).catch(ignoreError);
  }, [context]);

  useEffect(() => {
    if (push && isInForeground && !isOffline) {
      // Repeated on each return to the foreground or to a signal, since a vendor can also rotate the token.
      registerPushToken(context, push).catch(ignoreError);
    }
  }, [context, push, isInForeground, isOffline]);
}
