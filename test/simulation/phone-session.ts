import { selectHasSnapshot } from '../../src/modules/sync/store/snapshot.slice';
import type { SimulatedPhone } from './simulation-state';

/** Does nothing to an app that is already open, so that a step does not trigger a sync. */
export async function ensureAppOpen(phone: SimulatedPhone): Promise<void> {
  if (
    !phone.isAppRunning() ||
    phone.isInBackground ||
    phone.getPhase().name === 'load_failed'
  ) {
    phone.isInBackground = false;
    await phone.openApp();
  }
}

function getShownDriverId(phone: SimulatedPhone): string | null {
  const phase = phone.getPhase();
  return phase.name === 'signed_in' ? phase.context.driverId : null;
}

/** Resolves with whether the driver who holds the phone has reached Home. */
export async function ensureSignedIn(phone: SimulatedPhone): Promise<boolean> {
  const driver = phone.drivers[0]!;
  await ensureAppOpen(phone);
  if (getShownDriverId(phone) !== driver.id) {
    if (getShownDriverId(phone)) {
      await phone.signOut();
    }
    if (phone.getPhase().name === 'signed_out') {
      await phone.signIn(driver);
    }
  }
  return (
    getShownDriverId(phone) === driver.id && selectHasSnapshot(phone.getState())
  );
}

export function passToNextDriver({ drivers }: SimulatedPhone): void {
  drivers.push(drivers.shift()!);
}
