import { describe, expect } from 'vitest';
import { STORE_VERSION } from '../../src/core/storage/store-format';
import type { LoadFailure } from '../../src/modules/sync/interfaces/load-failure.interface';
import { DAY_MS, MINUTE_MS } from '../server';
import { reportIncident } from './support/driver-actions';
import { test as baseTest, expectReceivedWithPhotos } from './support/fixtures';
import type { TestPhone } from './support/test-phone';

/** Leaves the phone online, with an unsent incident and the app not running. */
const test = baseTest.extend<{
  incident: Awaited<ReturnType<typeof reportIncident>>;
}>({
  incident: [
    async ({ offlinePhone: phone, vehicle }, provide) => {
      const incident = await phone.runAction(reportIncident, vehicle);
      await phone.moveToBackground();
      phone.killApp();
      await phone.setOnline(true);
      await provide(incident);
    },
    { auto: true },
  ],
});

async function expectFailureWithoutWrites(
  phone: TestPhone,
  failure: LoadFailure,
) {
  const storedValues = new Map(phone.disk.values);
  const storedSecrets = new Map(phone.disk.secrets);
  await phone.openApp();
  await phone.moveToBackground();
  expect(phone.getPhase()).toMatchObject({ name: 'load_failed', failure });
  expect(phone.disk.values).toEqual(storedValues);
  expect(phone.disk.secrets).toEqual(storedSecrets);
}

describe.each([
  ['readStorage', 'store_unreadable'],
  ['readSecret', 'sessions_unreadable'],
] as const)('when %s fails', (operation, failure) => {
  test('nothing is overwritten', async ({ phone }) => {
    phone.disk.injectFailure(operation);
    await expectFailureWithoutWrites(phone, failure);
  });

  test('a successful retry sends the outbox', async ({
    phone,
    fleet,
    incident,
  }) => {
    phone.disk.injectFailure(operation);
    await phone.openApp();
    phone.disk.clearFaults();
    await phone.callRuntime(runtime => runtime.retryLoad());
    await expectReceivedWithPhotos(fleet, incident);
  });

  test('the app retries by itself within a minute', async ({
    phone,
    fleet,
    incident,
    time,
  }) => {
    phone.disk.injectFailure(operation);
    await phone.openApp();
    phone.disk.clearFaults();
    await time.advanceBy(MINUTE_MS);
    await expectReceivedWithPhotos(fleet, incident);
  });

  test('the driver can leave for sign-in and keeps the outbox', async ({
    phone,
  }) => {
    phone.disk.injectFailure(operation);
    await phone.openApp();
    await phone.callRuntime(runtime => runtime.bypassLoadFailure());
    expect(phone.getPhase().name).toBe('signed_out');
    expect(phone.disk.listOutboxKeys()).toHaveLength(3);
  });
});

test.for(['{"version":1,"ite', 'null', '{"version":1,"item":{"id":"a"}}'])(
  'the corrupt outbox item %s is not overwritten',
  async (value, { phone }) => {
    phone.disk.values.set(phone.disk.listOutboxKeys()[0]!, value);
    await expectFailureWithoutWrites(phone, 'store_corrupt');
  },
);

test('a corrupt slice is not overwritten', async ({ phone, driver }) => {
  phone.disk.values.set(`driver/${driver.id}/snapshot`, '{}');
  await expectFailureWithoutWrites(phone, 'store_corrupt');
});

test('continuing quarantines the corrupt value and sends the rest', async ({
  phone,
  driver,
  fleet,
  incident,
  time,
}) => {
  const key = `driver/${driver.id}/outbox/corrupt`;
  phone.disk.values.set(key, '{"version":1,"ite');
  await phone.openApp();

  await phone.callRuntime(runtime => runtime.bypassLoadFailure());

  await expectReceivedWithPhotos(fleet, incident);
  expect(phone.disk.values.get(`quarantine/${time.getTime()}/${key}`)).toBe(
    '{"version":1,"ite',
  );
});

test.for([
  ['outbox/item', { version: STORE_VERSION + 1, item: {} }],
  ['snapshot', { _persist: JSON.stringify({ version: STORE_VERSION + 1 }) }],
] as const)(
  '%s from a newer build is refused and not overwritten',
  async ([name, value], { phone, driver }) => {
    phone.disk.values.set(`driver/${driver.id}/${name}`, JSON.stringify(value));
    await expectFailureWithoutWrites(phone, 'store_newer');
  },
);

test.for([
  [29, 2],
  [31, 0],
] as const)(
  '%i days after the storage was lost, %i photo files remain',
  async ([dayCount, fileCount], { phone, time }) => {
    phone.disk.values.clear();
    await time.advanceBy(dayCount * DAY_MS);
    await phone.openApp();
    expect(phone.disk.files.size).toBe(fileCount);
  },
);
