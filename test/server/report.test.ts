import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createTimestamp,
  DAY_MS,
  HOUR_MS,
  uploadPhotos,
  type SignedInDriver,
  type TestFleet,
} from '.';
import { checkIn, checkOut, reportIncident } from './helpers/driver-actions';
import { test } from './helpers/vitest-fixtures';

async function fetchReport(fleet: TestFleet, incidentId: string) {
  const { reportUrl } = await fleet.getRecord('incidents', incidentId);
  return (await fetch(reportUrl)).text();
}

describe('the report page', () => {
  test("shows the incident's facts in the fleet's time zone", async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const { id } = await reportIncident(driver, vehicle, {
      occurredAt: '2026-07-01T03:30:00Z',
    });
    const html = await fetchReport(fleet, id);
    for (const fact of [
      'Scratch or dent',
      driver.displayName,
      vehicle.plate,
      'Scraped a bollard',
      '52.520008, 13.404954',
      '±12 m',
      '05:30:00',
    ]) {
      expect(html).toContain(fact);
    }
  });

  test('marks the photos that are still to come', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const incident = await reportIncident(driver, vehicle);
    const [photo] = await uploadPhotos(driver.api, 'incident', {
      ...incident,
      photoIds: incident.photoIds.slice(1),
    });
    const html = await fetchReport(fleet, incident.id);
    expect(html).toContain(photo!.sha256);
    expect(html.match(/Still to come/g)).toHaveLength(1);
  });

  test("shows only the van's last check-in before the incident", async ({
    fleet,
    driver,
    otherDriver,
    vehicle,
  }) => {
    const photoSets = [];
    for (const startHour of [-50, -26, -2]) {
      const shift = await checkIn(otherDriver, vehicle, {
        startedAt: createTimestamp(startHour),
      });
      photoSets.push(
        await uploadPhotos(otherDriver.api, 'shift_check_in', shift),
      );
      await checkOut(otherDriver, shift, {
        endedAt: createTimestamp(startHour + 1),
      });
    }
    const { id } = await reportIncident(driver, vehicle, {
      occurredAt: createTimestamp(-20),
    });
    const html = await fetchReport(fleet, id);
    expect(
      photoSets.map(
        photos => photos.filter(photo => html.includes(photo.sha256)).length,
      ),
    ).toEqual([0, 6, 0]);
  });

  test('does not name the other driver who checked the van in', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const colleague = await fleet.createSignedInDriver({
      displayName: 'Jana Novák',
      vehicleIds: [vehicle.id],
    });
    await checkIn(colleague, vehicle);
    const html = await fetchReport(
      fleet,
      (await reportIncident(driver, vehicle)).id,
    );
    expect(html).toContain('Checked in by another driver');
    expect(html).not.toContain(colleague.displayName);
  });

  test("shows the incident's own check-in when the phone's clock is ahead", async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const shiftId = randomUUID();
    const { id } = await reportIncident(driver, vehicle, {
      shiftId,
      occurredAt: createTimestamp(26),
    });
    await checkIn(driver, vehicle, {
      id: shiftId,
      startedAt: createTimestamp(24),
    });
    expect(await fetchReport(fleet, id)).toContain('0 of 6 photos received');
  });

  test("says so while the incident's own check-in has not arrived", async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const shiftId = randomUUID();
    const { id } = await reportIncident(driver, vehicle, { shiftId });
    expect(await fetchReport(fleet, id)).toContain('still on their phone');
    await checkIn(driver, vehicle, {
      id: shiftId,
      startedAt: createTimestamp(-1),
    });
    expect(await fetchReport(fleet, id)).not.toContain('still on their phone');
  });

  test("escapes the driver's text", async ({ fleet, driver, vehicle }) => {
    const { id } = await reportIncident(driver, vehicle, {
      description: '<script>run()</script>',
    });
    const html = await fetchReport(fleet, id);
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script');
  });

  test('may load nothing from elsewhere, and sends no referrer', async ({
    fleet,
    driver,
    vehicle,
  }) => {
    const { reportUrl } = await fleet.getRecord(
      'incidents',
      (await reportIncident(driver, vehicle)).id,
    );
    const { headers } = await fetch(reportUrl);
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'none'",
    );
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  });
});

describe('a signed link', () => {
  async function createLinks(
    fleet: TestFleet,
    driver: SignedInDriver,
    vehicle: { id: string },
  ) {
    const incident = await reportIncident(driver, vehicle);
    await uploadPhotos(driver.api, 'incident', incident);
    return fleet.getRecord('incidents', incident.id);
  }

  test('to a photo expires after 12 hours', async ({
    fleet,
    driver,
    vehicle,
    clock,
  }) => {
    const { photos } = await createLinks(fleet, driver, vehicle);
    clock.advance(12 * HOUR_MS);
    expect((await fetch(photos[0].url)).status).toBe(403);
  });

  test('to a report explains itself to a browser after seven days', async ({
    fleet,
    driver,
    vehicle,
    clock,
  }) => {
    const { reportUrl } = await createLinks(fleet, driver, vehicle);
    clock.advance(7 * DAY_MS);
    const response = await fetch(reportUrl, {
      headers: { accept: 'text/html' },
    });
    expect(response.status).toBe(403);
    expect(await response.text()).toContain('This link has expired');
  });

  test('opens no other photo', async ({ fleet, driver, vehicle }) => {
    const { photos } = await createLinks(fleet, driver, vehicle);
    expect(
      (await fetch(photos[0].url.replace(photos[0].id, photos[1].id))).status,
    ).toBe(403);
  });
});
