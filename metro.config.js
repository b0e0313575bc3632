const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  getBundleConstants,
  readSettings,
} = require('./scripts/phone-settings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, so a change must invalidate the transform cache.
  cacheVersion: JSON.stringify(getBundleConstants(readSettings())),
});
