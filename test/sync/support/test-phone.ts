import type { LoginRequest } from '@vanround/contract';
import type { SessionState } from '../../../src/core/auth/session.store';
import { selectOutboxItems } from '../../../src/modules/sync/store/outbox.slice';
import {
  createRuntime,
  type AppRuntime,
} from '../../../src/store/create-runtime';
import type { OpenDriverContext } from '../../../src/store/driver-registry';
import {
  AppKilledError,
  createAppProcess,
  type AppProcess,
} from '../fakes/app-process';
import { createPhoneHardware } from '../fakes/phone-hardware';
import type { VirtualTime } from '../fakes/virtual-time';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** The app's real runtime on fake hardware. Each asynchronous method resolves when the app is idle. */
export function createTestPhone(time: VirtualTime, serverUrl: string) {
  const { createDevices, ...hardware } = createPhoneHardware(time);
  let app: { process: AppProcess; runtime: AppRuntime } | undefined;
  const isAppRunning = () => app?.process.isAlive() ?? false;

  function getApp() {
    if (!app || !isAppRunning()) {
      throw new AppKilledError('The app is not running');
    }
    return app;
  }

  function ensureProcess(): AppProcess {
    if (!isAppRunning()) {
      const process = createAppProcess(time);
      app = {
        process,
        runtime: createRuntime({ devices: createDevices(process), serverUrl }),
      };
    }
    return getApp().process;
  }

  /** Advances the time as far as `task` needs. */
  async function callRuntime<Result>(
    task: (runtime: AppRuntime) => Result | Promise<Result>,
  ): Promise<Result> {
    const { process, runtime } = getApp();
    return time.advanceUntilSettled(
      process.rejectOnKill(Promise.resolve(task(runtime))),
    );
  }

  const getPhase = () => getApp().runtime.phase.getState();

  function getContext(): OpenDriverContext {
    const phase = getPhase();
    if (phase.name !== 'signed_in') {
      throw new Error(`Expected the phase signed_in, got ${phase.name}`);
    }
    return phase.context;
  }

  /** Starts the app, or returns it to the foreground. */
  function openApp(): Promise<void> {
    ensureProcess().resumeTimers();
    getApp().runtime.enterForeground();
    return time.waitUntilIdle();
  }

  /** Runs with frozen timers, in a new process without a UI if the app is not running. */
  function startBackgroundTask(): Promise<void> {
    ensureProcess().freezeTimers();
    return getApp().runtime.drainOutboxes();
  }

  const killApp = () => app?.process.kill();
  const getState = () => getContext().store.getState();

  return {
    ...hardware,
    isAppRunning,
    openApp,
    killApp,
    callRuntime,
    getPhase,
    getContext,
    getState,
    readStoredTokens: (): SessionState['tokensByDriverId'] =>
      JSON.parse(hardware.disk.secrets.get('sessions')!).tokensByDriverId,
    getOutboxItems: () => selectOutboxItems(getState()),
    scheduleKill: (...args: Parameters<AppProcess['scheduleKill']>) =>
      getApp().process.scheduleKill(...args),

    restartApp(): Promise<void> {
      killApp();
      return openApp();
    },

    moveToBackground(): Promise<void> {
      getApp().process.freezeTimers();
      return callRuntime(runtime => runtime.enterBackground());
    },

    startBackgroundTask,
    runBackgroundTask: () => time.advanceUntilSettled(startBackgroundTask()),

    signIn: ({ username, password }: LoginRequest) =>
      callRuntime(({ auth }) => auth.signIn({ username, password })),
    signOut: () => callRuntime(({ auth }) => auth.signOut()),

    /** Calls `action` with the signed-in driver's context, as a screen does. */
    runAction: <Args extends unknown[], Result>(
      action: (
        context: OpenDriverContext,
        ...args: Args
      ) => Result | Promise<Result>,
      ...args: Args
    ) => callRuntime(() => action(getContext(), ...args)),

    /** Changes the link, and NetInfo reports it. */
    setOnline(isOnline: boolean): Promise<void> {
      hardware.network.isOnline = isOnline;
      hardware.reportConnectivity(isOnline);
      return time.waitUntilIdle();
    },
  };
}
