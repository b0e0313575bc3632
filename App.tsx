import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Devices } from './src/core/devices';
import { AuthServiceProvider } from './src/modules/auth/context/auth.context';
import { RootNavigator } from './src/navigation/root.navigator';
import { CrashBoundary, ToastHost } from './src/shared/components';
import { DevicesProvider } from './src/shared/context/devices.context';
import { LanguageProvider } from './src/shared/context/language.context';
import { useIsInForeground } from './src/shared/hooks/use-app-state.hook';
import { useIsDarkTheme } from './src/shared/theme/theme';
import type { AppRuntime } from './src/store/create-runtime';

function createQueryClient(): QueryClient {
  // `always`: a link state must never prevent a request. `gcTime` 0: no password stays in the cache.
  const defaults = { networkMode: 'always', gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: defaults, mutations: defaults },
  });
}

interface AppProps {
  devices: Devices;
  runtime: AppRuntime;
}

/** The entry point supplies the safe-area context, together with `devices` and `runtime`. */
export function App({ devices, runtime }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const isDarkTheme = useIsDarkTheme();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) {
      return undefined;
    }
    runtime.enterForeground();
    return () => {
      runtime.enterBackground();
    };
  }, [isInForeground, runtime]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <DevicesProvider value={devices}>
            <AuthServiceProvider value={runtime.auth}>
              <LanguageProvider settings={runtime.settings}>
                <StatusBar
                  barStyle={isDarkTheme ? 'light-content' : 'dark-content'}
                />
                <CrashBoundary>
                  <RootNavigator runtime={runtime} />
                </CrashBoundary>
                <ToastHost />
              </LanguageProvider>
            </AuthServiceProvider>
          </DevicesProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
