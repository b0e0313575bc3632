import type { CreateTipRequest, TipQuery } from '@vanround/contract/dispatch';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import { listPage } from '../database/pagination';
import { getOnlyRow, matchIds, matchOptional } from '../database/query.util';
import { lockWritableDriver } from '../driver/driver.repository';
import { runWrite } from '../event/write-transaction';
import { queuePush } from '../push/push.service';
import { requireFound } from '../shared/problem-error';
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

/** A tip is read once: a later acknowledgement succeeds and changes nothing. */
export function acknowledgeTip(
  scope: DriverScope,
  id: string,
  acknowledgedAt: string,
) {
  return runWrite(scope, async transaction => {
    const { db, driverId } = transaction;
    const isOwnTip = and(eq(tips.id, id), eq(tips.driverId, driverId));
    const { rowCount } = await db
      .update(tips)
      .set({ acknowledgedAt })
      .where(and(isOwnTip, isNull(tips.acknowledgedAt)));
    if (rowCount) {
      transaction.emitEvent('tip.acknowledged', id);
    }
    const [tip] = await db.select().from(tips).where(isOwnTip);
    return requireFound(tip);
  });
}
