import { expect, test } from 'vitest';
import { createSigner } from './signer';

const LIFETIME_MS = 60_000;
const signer = createSigner('a'.repeat(32), Date);

test('a token yields its subject', () => {
  const token = signer.sign('photo', 'fleet-1', LIFETIME_MS);
  expect(signer.verify('photo', token)).toBe('fleet-1');
});

test('a token is invalid for another audience', () => {
  const token = signer.sign('photo', 'fleet-1', LIFETIME_MS);
  expect(signer.verify('report', token)).toBeUndefined();
});

test('a token is invalid once the secret has changed', () => {
  const token = signer.sign('photo', 'fleet-1', LIFETIME_MS);
  expect(
    createSigner('b'.repeat(32), Date).verify('photo', token),
  ).toBeUndefined();
});

test('a token with an extended expiry is invalid', () => {
  const [header, , signature] = signer
    .sign('photo', 'fleet-1', LIFETIME_MS)
    .split('.');
  const [, extendedPayload] = signer
    .sign('photo', 'fleet-1', 10 * LIFETIME_MS)
    .split('.');
  expect(
    signer.verify('photo', `${header}.${extendedPayload}.${signature}`),
  ).toBeUndefined();
});
