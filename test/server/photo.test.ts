import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@vanround/contract';
import pg from 'pg';
import { describe, expect } from 'vitest';
import {
  buildIncidentPhoto,
  buildPhotoForm,
  createJpeg,
  hashContent,
  requireSuccess,
} from '.';
import { checkIn, reportIncident } from './helpers/driver-actions';
import {
  expectProblem,
  repeatConcurrently,
  test,
  waitUntil,
} from './helpers/vitest-fixtures';

describe('an accepted photo', () => {
  test('reaches dispatch unchanged, with the others still pending', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const incident = await reportIncident(driver, vehicle);
    const content = createJpeg(300_000);
    await requireSuccess(
      driver.api.post('/photos', buildIncidentPhoto(incident, content)),
    );

    const { photos, pendingPhotoIds } = await fleet.getRecord(
      'incidents',
      incident.id,
    );
    const download = Buffer.from(
      await (await fetch(photos[0].url)).arrayBuffer(),
    );
    expect([hashContent(download), photos[0].sha256]).toEqual(
      Array(2).fill(hashContent(content)),
    );
    expect(pendingPhotoIds).toEqual([incident.photoIds[1]]);
    expect(await fleet.listEventTypes(incident.id)).toEqual([
      'incident.reported',
    ]);
  });

  test('may have empty values for its optional fields', async ({
    driver,
    vehicle,
  }) => {
    const form = buildIncidentPhoto(
      await reportIncident(driver, vehicle),
      undefined,
      { angle: 'front', qualityVerdict: 'dark' },
    );
    form.set('angle', '');
    form.set('qualityVerdict', '');
    expect(
      await requireSuccess(driver.api.post('/photos', form)),
    ).toMatchObject({ angle: null, qualityVerdict: 'pass' });
  });

  test('completes its owner once when all arrive twice at once', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const photoIds = Array.from({ length: 10 }, () => randomUUID());
    const incident = await reportIncident(driver, vehicle, { photoIds });
    const forms = photoIds.map(id =>
      buildIncidentPhoto(incident, undefined, { id }),
    );
    await Promise.all(
      [...forms, ...forms].map(form =>
        requireSuccess(driver.api.post('/photos', form)),
      ),
    );
    expect(await fleet.listEventTypes(incident.id)).toEqual([
      'incident.reported',
      'incident.photos_complete',
    ]);
  });

  test('is returned as stored when it is sent again', async ({
    driver,
    vehicle,
  }) => {
    const form = buildIncidentPhoto(
      await reportIncident(driver, vehicle),
      createJpeg(2_000_000),
    );
    const photo = await requireSuccess(driver.api.post('/photos', form));
    expect(await requireSuccess(driver.api.post('/photos', form))).toEqual(
      photo,
    );
  });

  test('is never replaced, even by a concurrent upload', async ({
    server,
    driver,
    vehicle,
  }) => {
    const incident = await reportIncident(driver, vehicle);
    const responses = await repeatConcurrently(4, () =>
      driver.api.post('/photos', buildIncidentPhoto(incident)),
    );
    const [accepted, ...refused] = responses.sort(
      (a, b) => a.status - b.status,
    );
    const photo = accepted!.body;
    expect(refused).toMatchObject(
      Array(3).fill({
        status: 409,
        body: { code: 'photo_already_stored', record: photo },
      }),
    );
    expect(hashContent(server.media.files.get(photo.storageKey)!)).toBe(
      photo.sha256,
    );
  });

  test('may be exactly as large as the limit', async ({ driver, vehicle }) => {
    const content = Buffer.concat([createJpeg()], MAX_PHOTO_BYTES);
    const form = buildIncidentPhoto(
      await reportIncident(driver, vehicle),
      content,
    );
    expect((await driver.api.post('/photos', form)).status).toBe(201);
  });
});

describe('a check-in photo', () => {
  test('needs an angle', async ({ driver, vehicle }) => {
    const { id: ownerId, photoIds } = await checkIn(driver, vehicle);
    const form = buildPhotoForm({
      id: photoIds[0]!,
      ownerType: 'shift_check_in',
      ownerId,
    });
    expectProblem(
      await driver.api.post('/photos', form),
      400,
      'malformed_request',
    );
  });

  test('cannot take an angle twice', async ({ driver, vehicle }) => {
    const { id: ownerId, photoIds } = await checkIn(driver, vehicle);
    const uploadFront = (id: string) =>
      driver.api.post(
        '/photos',
        buildPhotoForm({
          id,
          ownerType: 'shift_check_in',
          ownerId,
          angle: 'front',
        }),
      );
    await requireSuccess(uploadFront(photoIds[0]!));
    expectProblem(await uploadFront(photoIds[1]!), 409, 'photo_already_stored');
  });
});

test('a photo is stored while many check-ins wait for a lock', async ({
  server,
  driver,
  vehicle,
}) => {
  const form = buildIncidentPhoto(await reportIncident(driver, vehicle));
  const lockHolder = new pg.Client(server.database.url);
  await lockHolder.connect();
  await lockHolder.query('begin; select from vehicles for no key update');
  const checkIns = repeatConcurrently(20, () => checkIn(driver, vehicle));
  await waitUntil(async () =>
    expect(
      await server.database.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      ),
    ).not.toHaveLength(0),
  );

  const response = await driver.api.post('/photos', form);
  await lockHolder.end();
  await checkIns;
  expect(response.status).toBe(201);
});
