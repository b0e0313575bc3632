import {
  idSchema,
  pushMessageSchema,
  type PushMessage,
} from '@vanround/contract';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isSessionValid } from '../auth/session.repository';
import { sessions } from '../auth/session.table';
import type { Context } from '../context';
import { devices } from '../device/device.table';
import { drivers } from '../driver/driver.table';
import type { Transaction } from '../event/write-transaction';

export const PUSH_TASK = 'deliver_push';
const MAX_PUSH_ATTEMPTS = 6;

const payloadSchema = z.object({
  driverId: idSchema,
  message: pushMessageSchema,
});

/** The push is sent only if the transaction commits, and never delays it. */
export async function queuePush(
  { db, push }: Transaction,
  driverId: string,
  message: PushMessage,
) {
  if (push) {
    const payload = JSON.stringify({ driverId, message });
    await db.execute(
      sql`select graphile_worker.add_job(${PUSH_TASK}, ${payload}::json, max_attempts => ${MAX_PUSH_ATTEMPTS})`,
    );
  }
}

/** Chooses the phones at delivery time, because a phone may have changed hands. */
export async function deliverPush(
  { db, clock, push }: Context,
  payload: unknown,
) {
  const { driverId, message } = payloadSchema.parse(payload);
  const rows = await db
    .select({ device: devices, session: sessions })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .innerJoin(drivers, eq(drivers.id, devices.driverId))
    .where(and(eq(devices.driverId, driverId), eq(drivers.status, 'active')));
  await Promise.all(
    rows.map(async ({ device: { pushToken, notifications }, session }) => {
      if (
        pushToken &&
        notifications[message.type] &&
        isSessionValid(session, clock)
      ) {
        await push?.send({ pushToken, message });
      }
    }),
  );
}
