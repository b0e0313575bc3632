import {
  addBarcode,
  addPhoto,
  addSignature,
  arriveAtFirstStop,
  arriveAtStop,
  failStop,
  fetchStop,
  openJob,
  openNewJob,
} from './flows/job.flow';
import { getCard } from './flows/navigation.flow';
import { expect, test } from './support/fixtures';

test(
  'Delivered is blocked until the stop has a signature',
  { tag: '@acceptance' },
  async ({ phone, fleet }) => {
    const { stop } = await arriveAtFirstStop(phone, fleet);

    await phone.tapButton('Delivered');
    await expect(
      phone.getText('Add a photo, a signature or a barcode first'),
    ).toBeVisible();
    expect((await fetchStop(fleet, stop)).status).toBe('arrived');

    await addSignature(phone);
    await phone.tapButton('Delivered');
    await expect(getCard(phone, stop.address)).toContainText('Delivered');
    await expect
      .poll(() => fetchStop(fleet, stop))
      .toMatchObject({ status: 'delivered', proofs: [{ kind: 'signature' }] });
    const [proof] = (await fetchStop(fleet, stop)).proofs;
    expect(await (await fetch(proof.signatureUrl!)).text()).toContain('<path');
  },
);

test('a photo proves a delivery', async ({ phone, fleet }) => {
  const { stop } = await arriveAtFirstStop(phone, fleet);

  await addPhoto(phone);
  await phone.tapButton('Delivered');

  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({
      status: 'delivered',
      proofs: [{ photo: { qualityVerdict: 'pass' } }],
    });
});

test('a dark photo is refused as proof', async ({ phone, fleet }) => {
  await arriveAtFirstStop(phone, fleet);
  await phone.showScene('dark');

  await phone.tapButton('Add photo');
  await phone.tapButton('Take photo');

  await expect(phone.getText('Too dark')).toBeVisible();
  expect(await phone.listFilePaths()).toEqual([]);
});

test('a barcode that is scanned twice is stored once', async ({
  phone,
  fleet,
}) => {
  const { stop } = await arriveAtFirstStop(phone, fleet);
  await addBarcode(phone, 'PARCEL-1');

  await phone.tapButton('Add barcode');
  await expect(phone.getText('This code is already added')).toBeVisible();
  await phone.tapButton('Close');
  await phone.tapButton('Delivered');

  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({ proofs: [{ kind: 'barcode', barcodeValue: 'PARCEL-1' }] });
});

test('one tap on the pad is not a signature', async ({ phone, fleet }) => {
  await arriveAtFirstStop(phone, fleet);
  await phone.tapButton('Add signature');

  await phone.screen.locator('.signature-pad').click();
  await phone.tapButton('Save signature');

  await expect(phone.getText('Please sign in the box first')).toBeVisible();
});

test('a failed stop keeps the proof that was added to it', async ({
  phone,
  fleet,
}) => {
  const { stop } = await arriveAtFirstStop(phone, fleet);
  await addBarcode(phone, 'PARCEL-1');

  await failStop(phone, 'Damaged');

  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({ failReason: 'damaged', proofs: [{ kind: 'barcode' }] });
});

test('unsubmitted proofs survive a restart', async ({ phone, fleet }) => {
  const { job, stop } = await arriveAtFirstStop(phone, fleet);
  await addPhoto(phone);
  await addSignature(phone);
  await addBarcode(phone, 'PARCEL-1');

  await phone.restartApp();
  await openJob(phone, job);
  await getCard(phone, stop.address).click();

  await expect(phone.getButton(/^Remove /)).toHaveCount(3);
});

test('a removed proof is neither sent nor left on the phone', async ({
  phone,
  fleet,
}) => {
  const { stop } = await arriveAtFirstStop(phone, fleet);
  await addPhoto(phone);
  await addSignature(phone);

  for (const label of ['Remove photo', 'Remove signature']) {
    await phone.tapButton(label);
    await phone.tapButton('Remove');
  }
  await failStop(phone, 'Refused');

  await expect
    .poll(() => fetchStop(fleet, stop))
    .toMatchObject({ status: 'failed', proofs: [] });
  expect(await phone.listFilePaths()).toEqual([]);
});

test('two stops signed offline each keep their own proof', async ({
  phone,
  fleet,
}) => {
  const job = await openNewJob(phone, fleet);
  const stops = job.stops.slice(0, 2);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Start job');
  // Both drafts exist at once. The number of strokes tells the signatures apart.
  for (const stop of stops) {
    await arriveAtStop(phone, stop);
    await addSignature(phone, stop.sequence);
    await phone.tapButton('Back');
  }
  for (const stop of stops) {
    await getCard(phone, stop.address).click();
    await phone.getButton('Delivered').dblclick();
  }

  await phone.setAirplaneMode(false);

  const segmentCounts: number[] = [];
  for (const stop of stops) {
    await expect
      .poll(async () => (await fetchStop(fleet, stop)).proofs)
      .toHaveLength(1);
    const [proof] = (await fetchStop(fleet, stop)).proofs;
    const signatureSvg = await (await fetch(proof.signatureUrl!)).text();
    segmentCounts.push(signatureSvg.match(/<path/g)!.length);
  }
  expect(segmentCounts[1]).toBeGreaterThan(segmentCounts[0]);
});
