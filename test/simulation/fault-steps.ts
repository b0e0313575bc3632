import { setTimeout as sleepInRealTime } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, requireSuccess } from '../server';
import type { DiskOperation } from '../sync/fakes/disk';
import { WRITE_ROUTES } from '../sync/fakes/network';
import * as networkFaults from '../sync/fakes/network-faults';
import { ensureAppOpen } from './phone-session';
import {
  addCount,
  pickOption,
  type Simulation,
  type StepInput,
} from './simulation-state';

export const MAX_NETWORK_DELAY_MS = 150_000;

const DELAYS_MS = [1_000, 8_000, 40_000, MAX_NETWORK_DELAY_MS];
const FAULT_ROUTES = [
  WRITE_ROUTES,
  WRITE_ROUTES,
  WRITE_ROUTES,
  'PATCH',
  '/photos',
  '/auth',
  '',
];
const CLOCK_JUMPS_MS = [4 * MINUTE_MS, 2 * HOUR_MS, 40 * DAY_MS];

/** A fault is counted when it takes effect, not when it is scheduled. */
type FaultStep = (input: StepInput, countFault: () => void) => unknown;

function defineRequestFault(
  createFault: (
    choice: number,
    simulation: Simulation,
  ) => networkFaults.NetworkFault,
  routes: (string | RegExp)[] = FAULT_ROUTES,
): FaultStep {
  return ({ simulation, phone, choices }, countFault) =>
    phone.network.injectFault(
      exchange => {
        countFault();
        return createFault(choices[0], simulation)(exchange);
      },
      {
        route: pickOption(routes, choices[1]),
        count: pickOption([1, 1, 2, 4], choices[2]),
      },
    );
}

function defineDiskFault(...operations: DiskOperation[]): FaultStep {
  return ({ phone, choices }, countFault) =>
    phone.disk.injectFailure(pickOption(operations, choices[0]), {
      count: pickOption([1, 2, 4, 12], choices[1]),
      skipCount: pickOption([0, 0, 1, 1, 2, 3, 5, 9], choices[2]),
      onFailure: countFault,
    });
}

/** `start` returns the function that ends the fault, which runs up to ten steps later. */
function defineLastingFault(
  start: (input: StepInput) => Promise<() => unknown>,
): FaultStep {
  return async (input, countFault) => {
    const recover = await start(input);
    countFault();
    input.simulation.recoveries.add({
      remainingSteps: 2 + (input.choices[2] % 9),
      recover,
    });
  };
}

async function suspendAllPhones(
  { phones, time }: Simulation,
  durationMs: number,
): Promise<void> {
  for (const phone of phones.filter(({ isAppRunning }) => isAppRunning())) {
    phone.isInBackground = true;
    await phone.moveToBackground();
  }
  await time.advanceBy(durationMs);
}

const FAULTS = {
  droppedRequest: defineRequestFault(() => networkFaults.dropRequest),
  droppedResponse: defineRequestFault(() => networkFaults.dropResponse),
  repeatedRequest: defineRequestFault(() => networkFaults.repeatRequest),
  replayedRequest: defineRequestFault(choice =>
    networkFaults.replayRequest(pickOption(DELAYS_MS, choice)),
  ),
  delayedRequest: defineRequestFault(choice =>
    networkFaults.delayRequest(pickOption(DELAYS_MS, choice)),
  ),
  delayedResponse: defineRequestFault(choice =>
    networkFaults.delayResponse(pickOption(DELAYS_MS, choice)),
  ),
  stalledConnection: defineRequestFault(choice =>
    pickOption(
      [networkFaults.stallRequest, networkFaults.stallResponse],
      choice,
    ),
  ),
  loginPage: defineRequestFault(choice =>
    networkFaults.respondWithHtml(
      pickOption([200, 302, 401, 403, 502], choice),
    ),
  ),
  damagedUpload: defineRequestFault(
    () => networkFaults.damageUpload,
    ['/photos'],
  ),

  /** The server drops its connections within a few milliseconds of a request's start. */
  serverRestart: defineRequestFault(
    (choice, { server, time }) =>
      ({ forward }) => {
        time.trackOperation(sleepInRealTime(choice % 8).then(server.restart));
        return forward();
      },
  ),

  mediaOutage: defineLastingFault(async ({ simulation: { server } }) => {
    server.media.isAvailable = false;
    return () => (server.media.isAvailable = true);
  }),

  /** In half of the cases NetInfo misses the link's return. */
  offline: defineLastingFault(async ({ phone, choices }) => {
    await phone.setOnline(false);
    return pickOption<() => unknown>(
      [() => phone.setOnline(true), () => (phone.network.isOnline = true)],
      choices[0],
    );
  }),

  silentGps: defineLastingFault(async ({ phone }) => {
    phone.sensors.gpsDelayMs = null;
    return () => (phone.sensors.gpsDelayMs = 0);
  }),

  diskFull: defineLastingFault(async ({ phone: { disk }, choices }) => {
    disk.limitFreeSpace(choices[0] % 8_000);
    return () => (disk.capacityBytes = Infinity);
  }),

  accountDisabled: defineLastingFault(async ({ simulation, phone }) => {
    const { id } = phone.drivers[0]!;
    const setStatus = (status: string) =>
      requireSuccess(
        simulation.fleet.api.patch(`/dispatch/drivers/${id}`, { status }),
      );
    simulation.driverIdsWithLostLogin.add(id);
    await setStatus('disabled');
    return () => setStatus('active');
  }),

  writeFailure: defineDiskFault('writeStorage', 'writeStorage', 'writeFile'),
  deleteFailure: defineDiskFault('removeStorage', 'deleteFile'),
  readFailure: defineDiskFault('readStorage'),

  keychainFailure(input, countFault) {
    defineDiskFault('readSecret', 'writeSecret')(input, () => {
      countFault();
      input.phone.drivers.forEach(({ id }) =>
        input.simulation.driverIdsWithLostLogin.add(id),
      );
    });
  },

  async appKill({ phone, choices }, countFault) {
    await ensureAppOpen(phone);
    phone.scheduleKill(
      1 + (choices[0] % pickOption([12, 40, 120], choices[1])),
      countFault,
    );
  },

  appUpdate({ phone }, countFault) {
    countFault();
    phone.killApp();
    phone.disk.moveDocumentsDirectory();
  },

  /** The task is not awaited: with frozen timers, a stalled request outlasts it. */
  frozenTimers({ phone }, countFault) {
    countFault();
    phone.isInBackground = true;
    phone.startBackgroundTask();
  },

  clockJump({ phone, choices }, countFault) {
    countFault();
    phone.sensors.clockOffsetMs +=
      pickOption([-1, 1], choices[0]) * pickOption(CLOCK_JUMPS_MS, choices[1]);
  },

  async accessTokenExpiry({ simulation, choices }, countFault) {
    await suspendAllPhones(
      simulation,
      pickOption([16 * MINUTE_MS, 14 * HOUR_MS], choices[0]),
    );
    countFault();
  },

  async refreshTokenExpiry({ simulation }, countFault) {
    await suspendAllPhones(simulation, 31 * DAY_MS);
    simulation.drivers.forEach(({ id }) =>
      simulation.driverIdsWithLostLogin.add(id),
    );
    countFault();
  },
} satisfies Record<string, FaultStep>;

export type FaultKind = keyof typeof FAULTS;
export const FAULT_KINDS = Object.keys(FAULTS) as FaultKind[];

export function injectFault(kind: FaultKind, input: StepInput): unknown {
  return FAULTS[kind](input, () =>
    addCount(input.simulation.faultCounts, kind),
  );
}
