import {
  acknowledgeTip,
  requestDataDeletion,
} from '../../src/modules/account/services/account.service';
import {
  selectDeletionRequest,
  selectTips,
} from '../../src/modules/account/store/account.selector';
import type { DriverSession } from './driver-step';
import { createEntry } from './entry';
import { ensureSignedIn, passToNextDriver } from './phone-session';
import type { StepInput } from './simulation-state';

export async function readTip(session: DriverSession): Promise<void> {
  const tip = selectTips(session.getState()).find(
    ({ acknowledgedAt }) => !acknowledgedAt,
  );
  if (tip) {
    await session.submitEntries(
      nowMs => [createEntry('tipAcknowledgement', nowMs, tip.id)],
      () => acknowledgeTip(session.context, tip.id),
    );
  }
}

export async function requestDeletion(session: DriverSession): Promise<void> {
  if (!selectDeletionRequest(session.getState())) {
    await session.submitEntries(
      nowMs => [createEntry('deletionRequest', nowMs)],
      () => requestDataDeletion(session.context),
    );
  }
}

/** On an unshared phone, the same driver signs in again. */
export async function switchDriver({ phone }: StepInput): Promise<void> {
  if (await ensureSignedIn(phone)) {
    await phone.signOut();
  }
  passToNextDriver(phone);
  await ensureSignedIn(phone);
}
