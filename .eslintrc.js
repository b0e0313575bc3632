/** A directory may import only the ones after it. */
const APP_LAYERS = [
  'src/native',
  'src/navigation',
  'src/store',
  ...[
    'home',
    'account',
    'job',
    'incident',
    'shift',
    'vehicle',
    'photo',
    'sync',
    'auth',
  ].map(name => `src/modules/${name}`),
  'src/shared',
  'src/core',
  'contract',
];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1),
    message: 'Imports run one way: see APP_LAYERS in .eslintrc.js.',
  })),
  { target: 'server', from: 'src' },
  { target: ['src', 'contract'], from: 'server' },
  {
    target: ['index.js', 'App.tsx', 'src', 'server', 'contract'],
    from: ['dev', 'test', 'bench'],
    message: 'Product code must work with dev/, test/ and bench/ deleted.',
  },
];

const HERMES_MESSAGE = 'Hermes lacks this, although Node and browsers have it.';

const HERMES_MISSING_GLOBALS = [
  'crypto',
  'structuredClone',
  'TextDecoder',
  'URL',
  'Buffer',
].map(name => ({ name, message: HERMES_MESSAGE }));

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'z', property: 'url' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'Locale',
  ].map(property => ({ object: 'Intl', property })),
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const LOCATION_MESSAGE =
  'Location is read once, on incident submit, and nowhere else.';

const CONTINUOUS_LOCATION = {
  selector:
    ':matches(Identifier, JSXIdentifier)[name=/^(watchPosition|showsUserLocation|followsUserLocation|enableLocation|useLocationPermission)$/]',
  message: LOCATION_MESSAGE,
};
const SINGLE_LOCATION_FIX = {
  selector: 'Identifier[name="getCurrentPosition"]',
  message: LOCATION_MESSAGE,
};

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  parserOptions: { ecmaVersion: 'latest' },
  ignorePatterns: [
    'android/',
    'ios/',
    'test-results/',
    '!.eslintrc.js',
    '!.ci/',
  ],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
  },
  overrides: [
    {
      files: ['index.js', 'App.tsx', '{src,server,contract}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: IMPORT_ZONES },
        ],
      },
    },
    {
      files: ['App.tsx', '{src,server,contract,dev,bench}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['index.js', 'App.tsx', '{src,contract}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS],
        'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
        'no-restricted-syntax': [
          'error',
          CONTINUOUS_LOCATION,
          SINGLE_LOCATION_FIX,
        ],
        // Text comes from the translations, and colours from the theme.
        'react/jsx-no-literals': 'error',
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: [
        'src/core/devices/location.interface.ts',
        'src/native/*location.adapter.ts',
        'src/modules/incident/services/incident-submit.service.ts',
      ],
      rules: { 'no-restricted-syntax': ['error', CONTINUOUS_LOCATION] },
    },
  ],
};
