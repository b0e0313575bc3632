import type { TipAcknowledgementRequest } from '@vanround/contract';
import type { CreateTipRequest, TipQuery } from '@vanround/contract/dispatch';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import { listPage } from '../database/pagination';
import { getOnlyRow, matchIds, matchOptional } from '../database/query.util';
import { lockWritableDriver } from '../driver/driver.repository';
import { runWrite } from '../event/write-transaction';
import { queuePush } from '../push/push.service';
import { requireFound } from '../shared/problem-error';
import { isSuperseded } from '../shared/time.util';
import { tips } from './tip.table';

const RECENT_TIPS_PER_DRIVER = 50;

export async function loadTips(scope: FleetScope, ids: string[]) {
  return scope.db
    .select()
    .from(tips)
    .where(matchIds(tips, scope, ids));
}

export function listTips(scope: FleetScope, query: TipQuery) {
  return listPage(scope, query, {
    table: tips,
    timeColumn: tips.sentAt,
    filters: [matchOptional(tips.driverId, query.driverId)],
    load: loadTips,
  });
}

/** Unread tips come first, so the limit never hides one behind a read tip. */
export async function listRecentTips({ db, driverId }: DriverScope) {
  return db
    .select()
    .from(tips)
    .where(eq(tips.driverId, driverId))
    .orderBy(isNotNull(tips.acknowledgedAt), desc(tips.sentAt), tips.id)
    .limit(RECENT_TIPS_PER_DRIVER);
}

export function sendTip(scope: FleetScope, request: CreateTipRequest) {
  return runWrite(scope, async transaction => {
    await lockWritableDriver(transaction, request.driverId);
    const tip = await transaction.db
      .insert(tips)
      .values({ ...request, fleetId: scope.fleetId, sentAt: transaction.now })
      .returning()
      .then(getOnlyRow);
    transaction.emitEvent('tip.sent', tip.id);
    await queuePush(transaction, tip.driverId, { type: 'tip', tipId: tip.id });
    return tip;
  });
}

/** Of two acknowledgements, both succeed and the later timestamp is kept. */
export function acknowledgeTip(
  scope: DriverScope,
  id: string,
  { changeId, acknowledgedAt }: TipAcknowledgementRequest,
) {
  return runWrite(scope, async transaction => {
    const { db, driverId, now } = transaction;
    const [row] = await db
      .select()
      .from(tips)
      .where(and(eq(tips.id, id), eq(tips.driverId, driverId)))
      .for('no key update');
    const tip = requireFound(row);
    if (
      tip.appliedChangeIds.includes(changeId) ||
      isSuperseded(
        { deviceTime: acknowledgedAt, receivedAt: now },
        {
          deviceTime: tip.acknowledgedAt,
          receivedAt: tip.acknowledgementReceivedAt,
        },
      )
    ) {
      return tip;
    }

    transaction.emitEvent('tip.acknowledged', id);
    return db
      .update(tips)
      .set({
        acknowledgedAt,
        acknowledgementReceivedAt: now,
        appliedChangeIds: [...tip.appliedChangeIds, changeId],
      })
      .where(eq(tips.id, id))
      .returning()
      .then(getOnlyRow);
  });
}
