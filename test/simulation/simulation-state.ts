import { buildStops, HOUR_MS, type TestDriver } from '../server';
import type { SyncServer } from '../sync/support/sync-server';
import { createTestPhone, type TestPhone } from '../sync/support/test-phone';
import { createLedger } from './ledger';

/** The first phone is shared. */
const DRIVER_COUNTS_BY_PHONE = [2, 1];

export interface SimulatedPhone extends TestPhone {
  /** The first driver holds the phone. */
  drivers: TestDriver[];
  isInBackground: boolean;
}

export type Counts = Record<string, number>;

export function addCount(counts: Counts, name: string, amount = 1): void {
  counts[name] = (counts[name] ?? 0) + amount;
}

export function sumCounts(countsList: Counts[]): Counts {
  const totals: Counts = {};
  for (const [name, count] of countsList.flatMap(Object.entries)) {
    addCount(totals, name, count);
  }
  return totals;
}

export function pickOption<Option>(
  options: readonly Option[],
  choice: number,
): Option {
  return options[choice % options.length]!;
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** The argument of every step. `choices` are random numbers that select the step's details. */
export interface StepInput {
  simulation: Simulation;
  phone: SimulatedPhone;
  choices: [number, number, number];
}

/** A new fleet whose drivers share two vans. Each driver has a job and a tip. */
export async function createSimulation(server: SyncServer) {
  const time = server.resetTime();
  const fleet = await server.createFleet();
  const vehicles = [await fleet.createVehicle(), await fleet.createVehicle()];
  const jobIds: string[] = [];

  async function createJob(driverId: string): Promise<void> {
    const { id } = await fleet.createJob(driverId, {
      windowStart: new Date(time.getTime()).toISOString(),
      windowEnd: new Date(time.getTime() + 8 * HOUR_MS).toISOString(),
      stops: buildStops(2),
    });
    jobIds.push(id);
  }

  const phones: SimulatedPhone[] = [];
  for (const driverCount of DRIVER_COUNTS_BY_PHONE) {
    const drivers: TestDriver[] = [];
    while (drivers.length < driverCount) {
      const driver = await fleet.createDriver({
        vehicleIds: vehicles.map(({ id }) => id),
      });
      await Promise.all([createJob(driver.id), fleet.sendTip(driver.id)]);
      drivers.push(driver);
    }
    phones.push({
      ...createTestPhone(time, server.url),
      drivers,
      isInBackground: false,
    });
  }

  return {
    server,
    time,
    fleet,
    vehicles,
    phones,
    drivers: phones.flatMap(phone => phone.drivers),
    jobIds,
    createJob,
    ledger: createLedger(),
    /** When each photo, signature and barcode was captured, by its hash or value. */
    captureTimes: new Map<string, number>(),
    /** Jobs that dispatch cancelled or reassigned. */
    withdrawnJobIds: new Set<string>(),
    /** Only these drivers may have to sign in again before their outbox drains. */
    driverIdsWithLostLogin: new Set<string>(),
    /** Each ends a lasting fault after a number of steps. */
    recoveries: new Set<{ remainingSteps: number; recover(): unknown }>(),
    faultCounts: {} as Counts,
    confirmedCounts: {} as Counts,
  };
}
