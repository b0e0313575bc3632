import type { Stop } from '@vanround/contract';
import { expect } from 'vitest';
import { submitJobChange } from '../../src/modules/job/services/job-change.service';
import { buildStops, DAY_MS, hashContent } from '../server';
import {
  createSignatureSvg,
  deliverWithSignature,
} from './support/driver-actions';
import { listRecords, test } from './support/fixtures';
import { hashDownload } from './support/sync-server';

const DAY_COUNT = 3;
const STOPS_PER_DAY = 180;
/** About 8 kB, so that the signatures together exceed 4 MB. */
const SIGNATURE_SEGMENT_COUNT = 200;
const TEST_TIMEOUT_MS = 300_000;

test(
  'three offline days of 180 signed stops survive a restart and reach dispatch',
  { timeout: TEST_TIMEOUT_MS },
  async ({ startPhone, fleet, driver, time }) => {
    const jobs = await Promise.all(
      Array.from({ length: DAY_COUNT }, () =>
        fleet.createJob(driver.id, { stops: buildStops(STOPS_PER_DAY) }),
      ),
    );
    const phone = await startPhone(driver);
    await phone.setOnline(false);
    for (const job of jobs) {
      await phone.runAction(submitJobChange, job.id, 'in_progress');
      for (const stop of job.stops) {
        await phone.runAction(
          deliverWithSignature,
          stop,
          createSignatureSvg(stop.id, SIGNATURE_SEGMENT_COUNT),
        );
      }
      await phone.runAction(submitJobChange, job.id, 'completed');
      phone.killApp();
      await time.advanceBy(DAY_MS);
      await phone.openApp();
    }
    expect(phone.getOutboxItems()).toHaveLength(
      DAY_COUNT * (2 * STOPS_PER_DAY + 2),
    );

    await phone.setOnline(true);

    expect(phone.disk.listOutboxKeys()).toEqual([]);
    for (const job of await listRecords(fleet, 'jobs')) {
      const signedStops = job.stops.filter(
        (stop: Stop) => stop.status === 'delivered' && stop.proofs.length === 1,
      );
      expect(job.status).toBe('completed');
      expect(signedStops).toHaveLength(STOPS_PER_DAY);
    }
  },
);

test('a signature that spans several stored values arrives unchanged', async ({
  startPhone,
  fleet,
  driver,
}) => {
  const job = await fleet.createJob(driver.id);
  const stop = job.stops[0]!;
  const signatureSvg = createSignatureSvg(stop.id, 4_900);
  const phone = await startPhone(driver);
  await phone.setOnline(false);
  await phone.runAction(submitJobChange, job.id, 'in_progress');
  await phone.runAction(deliverWithSignature, stop, signatureSvg);

  await phone.restartApp();
  await phone.setOnline(true);

  const { proofs } = await fleet.getRecord('stops', stop.id);
  expect(await hashDownload(proofs[0].signatureUrl)).toBe(
    hashContent(Buffer.from(signatureSvg)),
  );
});
