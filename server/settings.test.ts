import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://vanround:database-password@db.invalid/vanround',
  TOKEN_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://vanround.invalid/api/',
  MEDIA_URL: 'file:///var/lib/van%20round',
};

test('parses the four required settings', () => {
  expect(parseSettings(ENVIRONMENT)).toMatchObject({
    server: {
      publicUrl: 'https://vanround.invalid/api',
      port: 3000,
      host: undefined,
    },
    media: { directory: '/var/lib/van round' },
  });
});

test('names every missing setting on one line', () => {
  expect(() => parseSettings({})).toThrow(
    'DATABASE_URL: Not set; TOKEN_SECRET: Not set; PUBLIC_URL: Not set; MEDIA_URL: Not set',
  );
});

test.for([
  ['DATABASE_URL', 'mysql://user:secret@db.invalid/vanround'],
  ['TOKEN_SECRET', 'too-short'],
  ['PUBLIC_URL', 'http://vanround.invalid'],
  ['PUBLIC_URL', 'http://127.0.0.1.vanround.invalid'],
  ['PUBLIC_URL', 'vanround.invalid'],
  ['MEDIA_URL', '/var/lib/vanround'],
  ['MEDIA_URL', 'file://relative/directory'],
  ['MEDIA_URL', 's3://photos/prefix'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
] as const)('refuses %s=%s without printing the value', ([name, value]) => {
  const parse = () => parseSettings({ ...ENVIRONMENT, [name]: value });
  expect(parse).toThrow(new RegExp(`^${name}: .+$`));
  expect(parse).not.toThrow(value);
});

test.for([
  'http://localhost:3000',
  'http://127.0.0.1:3000',
  'http://[::1]:3000',
])('allows the loopback PUBLIC_URL %s', publicUrl => {
  expect(
    parseSettings({ ...ENVIRONMENT, PUBLIC_URL: publicUrl }).server.publicUrl,
  ).toBe(publicUrl);
});

test('requires the S3 settings with an s3: MEDIA_URL', () => {
  expect(() =>
    parseSettings({ ...ENVIRONMENT, MEDIA_URL: 's3://photos' }),
  ).toThrow(
    'S3_ENDPOINT: Not set; S3_ACCESS_KEY: Not set; S3_SECRET_KEY: Not set',
  );
});
