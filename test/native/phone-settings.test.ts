import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  findReleaseErrors,
  getBundleConstants,
  readSettings,
} from '../../scripts/phone-settings';

const directory = mkdtempSync(path.join(tmpdir(), 'phone-settings-'));
afterAll(() => rmSync(directory, { recursive: true }));

function parseSettings(fileContent: string, environment = {}) {
  const settingsPath = path.join(directory, '.env.phone');
  writeFileSync(settingsPath, fileContent);
  return readSettings(settingsPath, environment);
}

it('reads empty settings when the file is missing', () => {
  expect(
    readSettings(path.join(directory, 'missing'), {}).VANROUND_SERVER_URL,
  ).toBe('');
});

it('prefers the environment to the file', () => {
  const settings = parseSettings('VANROUND_IOS_MAPS_KEY=file', {
    VANROUND_IOS_MAPS_KEY: 'environment',
  });
  expect(settings.VANROUND_IOS_MAPS_KEY).toBe('environment');
});

it('removes a trailing slash from the server URL', () => {
  const settings = parseSettings(
    'VANROUND_SERVER_URL=https://fleet.example/api/',
  );
  expect(getBundleConstants(settings).__SERVER_URL__).toBe(
    'https://fleet.example/api',
  );
});

it('keeps keys and passwords out of the bundle', () => {
  const settings = parseSettings(
    'VANROUND_ANDROID_KEY_PASSWORD=secret\nVANROUND_IOS_MAPS_KEY=secret',
  );
  expect(JSON.stringify(getBundleConstants(settings))).not.toContain('secret');
});

describe('a release build', () => {
  function findErrors(serverUrl: string, platform: string) {
    return findReleaseErrors(
      parseSettings(`VANROUND_SERVER_URL="${serverUrl}"`),
      platform,
    );
  }

  it('accepts an HTTPS URL', () => {
    expect(findErrors('https://fleet.example:8443/api', 'ios')).toEqual([]);
  });

  it.each([
    '',
    'http://fleet.example',
    'fleet.example',
    'https://',
    'https://fleet.example?a=1',
  ])('refuses the server URL "%s"', serverUrl => {
    expect(findErrors(serverUrl, 'ios')).toEqual([
      expect.stringContaining('VANROUND_SERVER_URL'),
    ]);
  });

  it('requires a signing key on Android', () => {
    expect(findErrors('https://fleet.example', 'android')).toContain(
      'VANROUND_ANDROID_KEYSTORE_PATH is required',
    );
  });
});
