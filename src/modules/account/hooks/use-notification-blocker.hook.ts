import { useQuery } from '@tanstack/react-query';
import { useDevices } from '../../../shared/context/devices.context';
import { useForegroundEffect } from '../../../shared/hooks/use-app-state.hook';

/** Why this phone shows no notifications whatever the driver chooses, or null. */
export function useNotificationBlocker(): 'unavailable' | 'blocked' | null {
  const { permissions, push } = useDevices();
  const { data: isPermitted, refetch } = useQuery({
    queryKey: ['permission', 'notifications'],
    queryFn: () => permissions.checkPermission('notifications'),
  });
  useForegroundEffect(refetch);

  if (!push) {
    return 'unavailable';
  }
  return isPermitted === false ? 'blocked' : null;
}
