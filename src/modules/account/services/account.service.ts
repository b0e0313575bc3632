import { v4 as createUuid } from 'uuid';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import { selectDriver } from '../../sync/store/snapshot.slice';
import {
  selectDeletionRequest,
  selectTipById,
} from '../store/account.selector';

/** Does nothing if the tip is unknown or already acknowledged. */
export async function acknowledgeTip(
  { devices, outbox, store }: DriverContext,
  tipId: string,
): Promise<void> {
  const tip = selectTipById(store.getState(), tipId);
  if (!tip || tip.acknowledgedAt) {
    return;
  }
  const body = {
    changeId: createUuid(),
    acknowledgedAt: getLocalTimestamp(devices.clock),
  };
  await outbox.enqueueWrites([
    { kind: 'tipAcknowledgement', label: tip.title, tipId, body },
  ]);
}

/** Does nothing if the driver has already made a request. */
export async function requestDataDeletion({
  devices,
  outbox,
  store,
}: DriverContext): Promise<void> {
  const state = store.getState();
  if (selectDeletionRequest(state)) {
    return;
  }
  const body = {
    changeId: createUuid(),
    requestedAt: getLocalTimestamp(devices.clock),
  };
  await outbox.enqueueWrites([
    { kind: 'deletionRequest', label: selectDriver(state).displayName, body },
  ]);
}
