import { buildSettings } from './src/config/build-settings';
import { registerApp } from './src/native/register-app';

registerApp({ ...buildSettings, push: null });
