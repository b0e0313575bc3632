// These packages publish ES modules, Flow or TypeScript, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  '@expo-google-fonts',
  '@gorhom',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: [
    '<rootDir>/{src,test}/native/**/*.test.ts',
    '<rootDir>/{dev,src,test}/**/*.test.tsx',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // With a cold cache, a file's first test includes transforming React Native.
  testTimeout: 120_000,
};
