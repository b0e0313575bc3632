import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createTimestamp,
  requireSuccess,
  type SignedInDriver,
  type TestFleet,
} from '.';
import { repeatConcurrently, test } from './helpers/vitest-fixtures';

/** Sends a change with the phone's `time`, and returns the time that is stored. */
type SendChange = (time: string, changeId?: string) => Promise<string>;

async function createTipSender(
  driver: SignedInDriver,
  fleet: TestFleet,
): Promise<SendChange> {
  const { id } = await fleet.sendTip(driver.id);
  return async (acknowledgedAt, changeId = randomUUID()) => {
    const tip = await requireSuccess(
      driver.api.post(`/tips/${id}/ack`, { changeId, acknowledgedAt }),
    );
    return tip.acknowledgedAt;
  };
}

async function createDeletionSender(
  driver: SignedInDriver,
): Promise<SendChange> {
  return async (requestedAt, changeId = randomUUID()) => {
    const record = await requireSuccess(
      driver.api.post('/me/deletion-request', { changeId, requestedAt }),
    );
    return record.deletionRequestedAt;
  };
}

describe.for([
  { eventType: 'tip.acknowledged', createSender: createTipSender },
  {
    eventType: 'driver.deletion_requested',
    createSender: createDeletionSender,
  },
])('the change behind $eventType', ({ eventType, createSender }) => {
  test('emits one event when it is sent three times at once', async ({
    driver,
    fleet,
  }) => {
    const sendChange = await createSender(driver, fleet);
    const time = createTimestamp(-1);
    const changeId = randomUUID();
    await repeatConcurrently(3, () => sendChange(time, changeId));
    const events = await fleet.listEvents();
    expect(events.filter(({ type }) => type === eventType)).toHaveLength(1);
  });

  test('replaces an earlier one', async ({ driver, fleet }) => {
    const sendChange = await createSender(driver, fleet);
    const laterTime = createTimestamp(-1);
    await sendChange(createTimestamp(-2));
    expect(await sendChange(laterTime)).toBe(laterTime);
  });

  test('leaves a later one that arrived first', async ({ driver, fleet }) => {
    const sendChange = await createSender(driver, fleet);
    const laterTime = createTimestamp(-1);
    await sendChange(laterTime);
    expect(await sendChange(createTimestamp(-2))).toBe(laterTime);
  });

  test('counts as its receive time if it is dated in the future', async ({
    driver,
    fleet,
  }) => {
    const sendChange = await createSender(driver, fleet);
    await sendChange(createTimestamp(24));
    const currentTime = createTimestamp();
    expect(await sendChange(currentTime)).toBe(currentTime);
  });

  test('changes nothing when it is repeated after a later one', async ({
    driver,
    fleet,
  }) => {
    const sendChange = await createSender(driver, fleet);
    const futureTime = createTimestamp(24);
    const changeId = randomUUID();
    await sendChange(futureTime, changeId);
    const currentTime = createTimestamp();
    await sendChange(currentTime);
    expect(await sendChange(futureTime, changeId)).toBe(currentTime);
  });
});
