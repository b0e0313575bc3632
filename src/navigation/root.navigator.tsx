import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { DriverContextProvider } from '../modules/sync/context/driver.context';
import { LoadFailureScreen } from '../modules/sync/screens/load-failure/load-failure.screen';
import { LoadingView, Screen } from '../shared/components';
import type { AppRuntime } from '../store/create-runtime';
import { AuthNavigator } from './auth.navigator';
import { DriverNavigator } from './driver.navigator';

export function RootNavigator({ runtime }: { runtime: AppRuntime }) {
  const { t } = useTranslation();
  const phase = useSyncExternalStore(
    runtime.phase.subscribe,
    runtime.phase.getState,
  );

  switch (phase.name) {
    case 'loading':
      return (
        <Screen>
          <LoadingView message={t('common.loading')} />
        </Screen>
      );
    case 'load_failed':
      return (
        <LoadFailureScreen
          failure={phase.failure}
          onRetry={runtime.retryLoad}
          onBypass={runtime.bypassLoadFailure}
        />
      );
    case 'signed_out':
      return <AuthNavigator sessionStatus={phase.sessionStatus} />;
    case 'signed_in':
      return (
        <StoreProvider key={phase.context.driverId} store={phase.context.store}>
          <DriverContextProvider value={phase.context}>
            <DriverNavigator />
          </DriverContextProvider>
        </StoreProvider>
      );
  }
}
