// The entry point of debug builds.
import { Alert } from 'react-native';
import { getUniqueIdSync } from 'react-native-device-info';
import { buildSettings } from '../../src/config/build-settings';
import { registerApp } from '../../src/native/register-app';
import { NOTIFICATION_TEXT } from '../push/notification-text';
import { createRelayPushChannel } from '../push/relay-push-channel';

// The iOS simulator shares the host's loopback interface; on Android, Gradle runs `adb reverse`.
const serverUrl = __DEBUG_SERVER_URL__ || 'http://localhost:4000';

const push = createRelayPushChannel({
  serverUrl,
  pushToken: getUniqueIdSync(),
});
push.onMessage(message => {
  const { title, body } = NOTIFICATION_TEXT[message.type];
  Alert.alert(title, body, [
    { text: 'Dismiss', style: 'cancel' },
    { text: 'Open', onPress: () => push.openMessage(message) },
  ]);
});
push.connect();

registerApp({ ...buildSettings, serverUrl, push });
