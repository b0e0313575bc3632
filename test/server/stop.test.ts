import { randomUUID } from 'node:crypto';
import { MAX_SIGNATURE_LENGTH } from '@vanround/contract';
import { expect } from 'vitest';
import {
  buildPhotoForm,
  buildPhotoProof,
  buildSignatureProof,
  buildStopChange,
  buildStops,
  createTimestamp,
  requireSuccess,
  type ApiClient,
} from '.';
import { arriveAtFirstStop } from './helpers/driver-actions';
import {
  expectProblem,
  repeatConcurrently,
  test,
} from './helpers/vitest-fixtures';

test.for([
  { status: 'delivered', code: 'proof_required' },
  { status: 'failed', code: 'fail_reason_required' },
] as const)(
  '$status alone is refused with $code',
  async ({ status, code }, { fleet, driver }) => {
    const { stopPath } = await arriveAtFirstStop(fleet, driver);
    const response = await driver.api.patch(stopPath, buildStopChange(status));
    expectProblem(response, 422, code);
    expect(response.body.record.status).toBe('arrived');
  },
);

test('a stop cannot change before its job starts', async ({
  fleet,
  driver,
}) => {
  const { stops } = await fleet.createJob(driver.id);
  expectProblem(
    await driver.api.patch(
      `/stops/${stops[0]!.id}`,
      buildStopChange('arrived'),
    ),
    409,
    'job_not_started',
  );
});

test('a delivery that is sent several times at once counts once', async ({
  fleet,
  driver,
}) => {
  const { stopId, stopPath } = await arriveAtFirstStop(fleet, driver);
  const proof = {
    id: randomUUID(),
    kind: 'barcode',
    barcodeValue: '4006381333931',
    capturedAt: createTimestamp(-1),
  } as const;
  const change = buildStopChange('delivered', {
    statusAt: createTimestamp(-1),
    proofs: [proof],
  });
  await repeatConcurrently(4, () =>
    requireSuccess(driver.api.patch(stopPath, change)),
  );
  expect(await fleet.getRecord('stops', stopId)).toMatchObject({
    status: 'delivered',
    statusAt: change.statusAt,
    proofs: [proof],
  });
  expect(await fleet.listEventTypes(stopId)).toEqual([
    'stop.arrived',
    'stop.delivered',
  ]);
});

test('an applied change still succeeds after the job is cancelled', async ({
  fleet,
  driver,
}) => {
  const { job, stopPath } = await arriveAtFirstStop(fleet, driver);
  const change = buildStopChange('failed', { failReason: 'nobody_home' });
  await requireSuccess(driver.api.patch(stopPath, change));
  await requireSuccess(fleet.api.post(`/dispatch/jobs/${job.id}/cancel`));
  expect(await driver.api.patch(stopPath, change)).toMatchObject({
    status: 200,
    body: { failReason: 'nobody_home' },
  });
});

test('each stop keeps its own proof', async ({ fleet, driver }) => {
  const { job } = await arriveAtFirstStop(fleet, driver);
  await driver.api.patch(
    `/stops/${job.stops[1]!.id}`,
    buildStopChange('arrived'),
  );
  const proofs = [buildSignatureProof(), buildSignatureProof()];
  await Promise.all(
    proofs.map((proof, index) =>
      driver.api.patch(
        `/stops/${job.stops[index]!.id}`,
        buildStopChange('delivered', { proofs: [proof] }),
      ),
    ),
  );
  expect((await fleet.getRecord('jobs', job.id)).stops).toMatchObject([
    ...proofs.map(({ id }) => ({ proofs: [{ id }] })),
    { proofs: [] },
  ]);
});

test.for([
  {
    code: 'job_cancelled',
    interfere: (api: ApiClient, path: string) => api.post(`${path}/cancel`),
  },
  {
    code: 'job_reassigned',
    interfere: (api: ApiClient, path: string, driverId: string) =>
      api.patch(path, { driverId }),
  },
  {
    code: 'stop_removed',
    interfere: (api: ApiClient, path: string) =>
      api.patch(path, { stops: buildStops(3).slice(1) }),
  },
])(
  'an offline delivery refused with $code keeps its photo',
  async ({ code, interfere }, { fleet, driver, otherDriver }) => {
    const { job, stopId, stopPath } = await arriveAtFirstStop(fleet, driver);
    await requireSuccess(
      interfere(fleet.api, `/dispatch/jobs/${job.id}`, otherDriver.id),
    );

    const proof = buildPhotoProof();
    const change = buildStopChange('delivered', { proofs: [proof] });
    for (const response of await repeatConcurrently(2, () =>
      driver.api.patch(stopPath, change),
    )) {
      expectProblem(response, 409, code);
      expect(response.body.record).toMatchObject({
        id: stopId,
        status: 'arrived',
      });
    }
    await requireSuccess(
      driver.api.post(
        '/photos',
        buildPhotoForm({
          id: proof.photoId,
          ownerType: 'proof',
          ownerId: proof.id,
        }),
      ),
    );

    expect(await fleet.getRecord('stops', stopId)).toMatchObject({
      proofs: [
        { id: proof.id, driverId: driver.id, photo: { id: proof.photoId } },
      ],
      changes: [{ refusal: null }, { status: 'delivered', refusal: code }],
    });
    expect(await fleet.listEventTypes(stopId)).toEqual([
      'stop.arrived',
      'stop.change_refused',
      'stop.photo_received',
    ]);
  },
);

test('a signature is served unchanged, in a sandbox without scripts', async ({
  fleet,
  driver,
}) => {
  const { stopId, stopPath } = await arriveAtFirstStop(fleet, driver);
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg"><script>run()</script></svg>';
  await driver.api.patch(
    stopPath,
    buildStopChange('delivered', { proofs: [buildSignatureProof(svg)] }),
  );
  const stop = await fleet.getRecord('stops', stopId);
  const response = await fetch(stop.proofs[0].signatureUrl);
  expect(JSON.stringify(stop)).not.toContain('<script');
  expect(response.headers.get('content-security-policy')).toMatch(
    /^sandbox; default-src 'none'/,
  );
  expect(await response.text()).toBe(svg);
});

test('a signature over the limit is refused', async ({ fleet, driver }) => {
  const { stopPath } = await arriveAtFirstStop(fleet, driver);
  const proofs = [buildSignatureProof('x'.repeat(MAX_SIGNATURE_LENGTH + 1))];
  const response = await driver.api.patch(
    stopPath,
    buildStopChange('delivered', { proofs }),
  );
  expectProblem(response, 400, 'malformed_request');
  expect(response.body.detail).toContain('signatureSvg');
});
