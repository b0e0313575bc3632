import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function subscribeToAppState(
  listener: (status: AppStateStatus) => void,
): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS reports `inactive` under a system dialog, where the app is still visible. */
export function useIsInForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
}

/** Calls `onForeground` each time the app becomes active, and not on mount. */
export function useForegroundEffect(onForeground: () => void): void {
  const handleChange = useEffectEvent((status: AppStateStatus) => {
    if (status === 'active') {
      onForeground();
    }
  });
  useEffect(() => subscribeToAppState(handleChange), []);
}
