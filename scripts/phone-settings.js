// The only reader of the phone build settings. Babel and Metro import it; Gradle and Xcode run it.
const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

// Never the root `.env`, which holds the server's secrets.
const SETTINGS_PATH = path.join(__dirname, '..', '.env.phone');

const SIGNING_SETTING_NAMES = [
  'VANROUND_ANDROID_KEYSTORE_PATH',
  'VANROUND_ANDROID_KEYSTORE_PASSWORD',
  'VANROUND_ANDROID_KEY_ALIAS',
  'VANROUND_ANDROID_KEY_PASSWORD',
];
const SETTING_NAMES = [
  'VANROUND_SERVER_URL',
  'VANROUND_DEBUG_SERVER_URL',
  'VANROUND_ANDROID_MAPS_KEY',
  'VANROUND_IOS_MAPS_KEY',
  ...SIGNING_SETTING_NAMES,
];

/** `environment` overrides the file, which is optional. An absent setting is an empty string. */
function readSettings(settingsPath = SETTINGS_PATH, environment = process.env) {
  const fileSettings = fs.existsSync(settingsPath)
    ? parseEnv(fs.readFileSync(settingsPath, 'utf8'))
    : {};
  return Object.fromEntries(
    SETTING_NAMES.map(name => [
      name,
      environment[name] ?? fileSettings[name] ?? '',
    ]),
  );
}

function normalizeUrl(url) {
  return url.trim().replace(/\/+$/, '');
}

/** The values that are compiled into the JavaScript bundle. They include no key or password. */
function getBundleConstants(settings) {
  return {
    __SERVER_URL__: normalizeUrl(settings.VANROUND_SERVER_URL),
    __DEBUG_SERVER_URL__: normalizeUrl(settings.VANROUND_DEBUG_SERVER_URL),
    __HAS_ANDROID_MAPS_KEY__: settings.VANROUND_ANDROID_MAPS_KEY !== '',
    __HAS_IOS_MAPS_KEY__: settings.VANROUND_IOS_MAPS_KEY !== '',
  };
}

function isHttpsBaseUrl(url) {
  return /^https:\/\/[^\s?#@]+$/.test(url) && URL.canParse(url);
}

function findReleaseErrors(settings, platform) {
  const requiredNames = platform === 'android' ? SIGNING_SETTING_NAMES : [];
  const errors = requiredNames
    .filter(name => settings[name] === '')
    .map(name => `${name} is required`);
  if (!isHttpsBaseUrl(normalizeUrl(settings.VANROUND_SERVER_URL))) {
    errors.unshift(
      'VANROUND_SERVER_URL must be an https:// URL without credentials, query or fragment',
    );
  }
  return errors;
}

function runCommand(command, argument) {
  const settings = readSettings();
  if (command === 'print') {
    process.stdout.write(
      argument ? settings[argument] : JSON.stringify(settings),
    );
  } else if (command === 'check-release') {
    for (const error of findReleaseErrors(settings, argument)) {
      // Xcode lists the lines that start with "error:" as build errors.
      process.stderr.write(`error: ${error}. Set it in .env.phone.\n`);
      process.exitCode = 1;
    }
  } else {
    throw new Error('Usage: print [NAME] | check-release android|ios');
  }
}

if (require.main === module) {
  runCommand(process.argv[2], process.argv[3]);
}

module.exports = { findReleaseErrors, getBundleConstants, readSettings };
