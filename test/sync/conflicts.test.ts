import { describe, expect } from 'vitest';
import { submitJobChange } from '../../src/modules/job/services/job-change.service';
import { selectJobById } from '../../src/modules/job/store/job.selector';
import { selectActiveShift } from '../../src/modules/shift/store/active-shift.selector';
import { selectConflictNotices } from '../../src/modules/sync/store/sync-history.slice';
import { submitMileage } from '../../src/modules/vehicle/services/mileage.service';
import {
  selectAssignedVehicles,
  selectVehicleById,
} from '../../src/modules/vehicle/store/vehicle.selector';
import { DAY_MS, MINUTE_MS, requireSuccess } from '../server';
import { dropRequest } from './fakes/network-faults';
import {
  checkIn,
  checkOut,
  deliverWithSignature,
  reportIncident,
} from './support/driver-actions';
import { expectReceivedWithPhotos, test } from './support/fixtures';
import type { TestPhone } from './support/test-phone';

const listConflictCodes = (phone: TestPhone) =>
  selectConflictNotices(phone.getState()).map(({ code }) => code);

describe('the server wins for assignments and jobs', () => {
  test('a shift in a van that was unassigned meanwhile is kept for review', async ({
    offlinePhone: phone,
    fleet,
    driver,
    vehicle,
  }) => {
    await fleet.assignVehicles(driver.id, []);
    const shift = await phone.runAction(checkIn, vehicle);

    await phone.setOnline(true);

    const flaggedShift = { id: shift.id, reviewReason: 'vehicle_not_assigned' };
    expect(await expectReceivedWithPhotos(fleet, shift)).toMatchObject(
      flaggedShift,
    );
    expect(selectActiveShift(phone.getState())).toMatchObject(flaggedShift);
    expect(selectAssignedVehicles(phone.getState())).toEqual([]);
    expect(listConflictCodes(phone)).toEqual(['vehicle_not_assigned']);
  });

  test('of two offline shifts in one van, both are kept and the later is flagged', async ({
    offlinePhone: phone,
    startPhone,
    fleet,
    secondDriver,
    vehicle,
    time,
  }) => {
    const secondPhone = await startPhone(secondDriver);
    await secondPhone.setOnline(false);
    const earlierShift = await phone.runAction(checkIn, vehicle);
    await time.advanceBy(MINUTE_MS);
    const laterShift = await secondPhone.runAction(checkIn, vehicle);

    await phone.setOnline(true);
    await secondPhone.setOnline(true);

    expect(await expectReceivedWithPhotos(fleet, earlierShift)).toMatchObject({
      reviewReason: null,
    });
    expect(await expectReceivedWithPhotos(fleet, laterShift)).toMatchObject({
      reviewReason: 'vehicle_in_use',
    });
  });

  test('a job that was cancelled meanwhile stays cancelled, and dispatch keeps the proof', async ({
    startPhone,
    fleet,
    driver,
  }) => {
    const job = await fleet.createJob(driver.id);
    const phone = await startPhone(driver);
    await phone.runAction(submitJobChange, job.id, 'in_progress');
    await phone.setOnline(false);
    await requireSuccess(fleet.api.post(`/dispatch/jobs/${job.id}/cancel`));
    await phone.runAction(deliverWithSignature, job.stops[0]!);

    await phone.setOnline(true);

    expect(selectJobById(phone.getState(), job.id)?.status).toBe('cancelled');
    expect(listConflictCodes(phone)).toContain('job_cancelled');
    expect(await fleet.getRecord('stops', job.stops[0]!.id)).toMatchObject({
      status: 'pending',
      proofs: [{ kind: 'signature' }],
    });
  });

  test('a job that was reassigned meanwhile leaves the phone', async ({
    startPhone,
    fleet,
    driver,
    secondDriver,
  }) => {
    const job = await fleet.createJob(driver.id);
    const phone = await startPhone(driver);
    await requireSuccess(
      fleet.api.patch(`/dispatch/jobs/${job.id}`, {
        driverId: secondDriver.id,
      }),
    );

    await phone.runAction(submitJobChange, job.id, 'in_progress');

    expect(selectJobById(phone.getState(), job.id)).toBeUndefined();
    expect(listConflictCodes(phone)).toEqual(['job_reassigned']);
  });

  test("a refused reading is replaced by the server's mileage", async ({
    phone,
    fleet,
    vehicle,
  }) => {
    await requireSuccess(
      fleet.api.patch(`/dispatch/vehicles/${vehicle.id}`, {
        mileageKm: 40_000,
      }),
    );
    phone.network.injectFault(dropRequest, {
      route: '/me/bootstrap',
      count: Infinity,
    });

    await phone.runAction(submitMileage, vehicle.id, 50_120);

    expect(selectVehicleById(phone.getState(), vehicle.id)?.mileageKm).toBe(
      40_000,
    );
    expect(listConflictCodes(phone)).toEqual(['mileage_too_high']);
  });
});

describe("the latest timestamp wins for a driver's own records", () => {
  test.for(['first', 'last'])(
    'the later of two check-outs wins when it arrives %s',
    async (arrival, { phone, startPhone, fleet, driver, vehicle, time }) => {
      const shift = await phone.runAction(checkIn, vehicle);
      const phones = [phone, await startPhone(driver)];
      for (const [index, notes] of ['earlier', 'later'].entries()) {
        await phones[index]!.setOnline(false);
        await phones[index]!.runAction(checkOut, { notes });
        await time.advanceBy(10_000);
      }

      for (const nextPhone of arrival === 'first' ? phones.reverse() : phones) {
        await nextPhone.setOnline(true);
      }

      expect(await fleet.getRecord('shifts', shift.id)).toMatchObject({
        notes: 'later',
      });
      expect(phones.flatMap(({ getOutboxItems }) => getOutboxItems())).toEqual(
        [],
      );
    },
  );

  test('a record from a wrong clock keeps its time and is flagged', async ({
    phone,
    fleet,
    vehicle,
  }) => {
    phone.sensors.clockOffsetMs = 400 * DAY_MS;
    const { id } = await phone.runAction(reportIncident, vehicle);
    expect(await fleet.getRecord('incidents', id)).toMatchObject({
      occurredAt: new Date(phone.getTime()).toISOString(),
      clockSuspect: true,
    });
  });
});
