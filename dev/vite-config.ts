import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { InlineConfig } from 'vite';
import { API_PATH } from './browser/api-path';

const PAGE_DIRECTORY = path.join(__dirname, 'browser');

// `.web.js` selects the libraries' own browser builds. The app has no `.web` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export function createViteConfig(
  mode: 'development' | 'production',
  apiUrl: string,
): InlineConfig {
  return {
    mode,
    configFile: false,
    root: PAGE_DIRECTORY,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react()],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    server: {
      host: '127.0.0.1',
      proxy: {
        [`${API_PATH}/`]: {
          target: apiUrl,
          rewrite: requestPath => requestPath.slice(API_PATH.length),
        },
      },
    },
    // Only the tests build the page, and their stack traces should be readable.
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        input: ['index.html', 'phone.html'].map(name =>
          path.join(PAGE_DIRECTORY, name),
        ),
      },
    },
  };
}
