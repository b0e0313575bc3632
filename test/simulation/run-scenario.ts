import { MINUTE_MS } from '../server';
import { AppKilledError } from '../sync/fakes/app-process';
import { DiskError } from '../sync/fakes/disk';
import { RefusalError } from '../sync/support/driver-actions';
import type { SyncServer } from '../sync/support/sync-server';
import { readDispatchEntries } from './dispatch-view';
import { ScreenClosedError } from './driver-step';
import type { Entry } from './entry';
import { MAX_NETWORK_DELAY_MS } from './fault-steps';
import type { Discrepancies } from './ledger';
import {
  ensureAppOpen,
  ensureSignedIn,
  passToNextDriver,
} from './phone-session';
import { getStepDefinition, type Scenario, type Step } from './scenario';
import {
  createSimulation,
  type Counts,
  type SimulatedPhone,
  type Simulation,
} from './simulation-state';

/** The longest backoff and the longest stall timeout, with a margin. */
const DRAIN_TIMEOUT_MS = 15 * MINUTE_MS;

/** These end a step as they would end a driver's attempt. Any other error fails the run. */
const EXPECTED_ERRORS = [
  AppKilledError,
  DiskError,
  RefusalError,
  ScreenClosedError,
];

export interface Violations extends Discrepancies {
  stuck: string[];
}

export interface RunResult {
  violations: Violations;
  faultCounts: Counts;
  confirmedCounts: Counts;
}

async function runDueRecoveries(
  { recoveries, time }: Simulation,
  elapsedSteps: number,
): Promise<void> {
  for (const recovery of recoveries) {
    recovery.remainingSteps -= elapsedSteps;
    if (recovery.remainingSteps <= 0) {
      recoveries.delete(recovery);
      await recovery.recover();
      await time.waitUntilIdle();
    }
  }
}

async function runStep(
  simulation: Simulation,
  { name, phoneIndex, choices, pauseMs }: Step,
): Promise<void> {
  try {
    await getStepDefinition(name).run({
      simulation,
      phone: simulation.phones[phoneIndex]!,
      choices,
    });
  } catch (error) {
    if (!EXPECTED_ERRORS.some(errorClass => error instanceof errorClass)) {
      throw error;
    }
  }
  await simulation.time.advanceBy(pauseMs);
  await runDueRecoveries(simulation, 1);
}

async function removeAllFaults(simulation: Simulation): Promise<void> {
  for (const phone of simulation.phones) {
    phone.network.clearFaults();
    phone.disk.clearFaults();
    if (phone.isAppRunning()) {
      phone.scheduleKill(Infinity);
    }
  }
  await runDueRecoveries(simulation, Infinity);
}

async function restoreLostLogins(
  { driverIdsWithLostLogin }: Simulation,
  phone: SimulatedPhone,
): Promise<void> {
  for (const { id } of [...phone.drivers]) {
    if (
      driverIdsWithLostLogin.has(id) &&
      phone.disk.listOutboxKeys().some(key => key.includes(id))
    ) {
      await phone.signOut();
      await ensureSignedIn(phone);
    }
    passToNextDriver(phone);
  }
}

/** The drivers open the app, and sign in if a fault ended their login. Nobody taps "Send now". */
async function drainAllPhones(simulation: Simulation): Promise<void> {
  const { phones, time } = simulation;
  for (const phone of phones) {
    await ensureAppOpen(phone);
    await restoreLostLogins(simulation, phone);
  }
  await time.advanceUntil(
    () => listStoredItems(simulation).length === 0,
    DRAIN_TIMEOUT_MS,
  );
  phones.forEach(phone => phone.killApp());
  // Delayed and replayed requests can still cause a duplicate.
  await time.advanceBy(MAX_NETWORK_DELAY_MS);
}

/** Reads the disks, so parked items and those of signed-out drivers are included. */
function listStoredItems({ phones }: Simulation): string[] {
  return phones.flatMap(({ disk }) =>
    disk.listOutboxKeys().map(key => disk.values.get(key)!),
  );
}

export async function runScenario(
  server: SyncServer,
  scenario: Scenario,
): Promise<RunResult> {
  const simulation = await createSimulation(server);
  // Sign-in needs a link, so an early outage would otherwise leave nothing to lose.
  await ensureSignedIn(simulation.phones[0]!);
  for (const step of scenario) {
    await runStep(simulation, step);
  }
  await removeAllFaults(simulation);
  await drainAllPhones(simulation);

  const { fleet, ledger, withdrawnJobIds, faultCounts, confirmedCounts } =
    simulation;
  // The server wins for a withdrawn job's status. Its stop changes and proofs must still arrive.
  const mayBeOverruled = ({ kind, identity }: Entry) =>
    kind === 'jobChange' &&
    [...withdrawnJobIds].some(id => identity.includes(id));
  const discrepancies = ledger.findDiscrepancies(
    await readDispatchEntries(fleet, withdrawnJobIds),
    mayBeOverruled,
  );
  return {
    violations: { ...discrepancies, stuck: listStoredItems(simulation) },
    faultCounts,
    confirmedCounts,
  };
}
