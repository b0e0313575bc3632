// Must be first: zod reads its configuration when a schema is created.
import './runtime-setup';

import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createRuntime } from '../store/create-runtime';
import { scheduleBackgroundTask } from './background-fetch.adapter';
import {
  createNativeDevices,
  type NativeDevicesOptions,
} from './create-native-devices';

/** Also runs without a UI when the OS starts the app for a background task. */
export function registerApp(options: NativeDevicesOptions) {
  const devices = createNativeDevices(options);
  const runtime = createRuntime({ devices, serverUrl: options.serverUrl });

  function Root() {
    return (
      <SafeAreaProvider>
        <App devices={devices} runtime={runtime} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appName, () => Root);
  scheduleBackgroundTask(() => runtime.drainOutboxes());
}
