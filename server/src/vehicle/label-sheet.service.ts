import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { LabelQuery } from '@vanround/contract/dispatch';
import { and, eq } from 'drizzle-orm';
import QRCode from 'qrcode';
import type { FleetScope } from '../context';
import { matchOptional } from '../database/query.util';
import { getFleet } from '../fleet/fleet.service';
import { requireFound } from '../shared/problem-error';
import { renderTemplate } from '../shared/template.util';
import { vehicles } from './vehicle.table';

export async function renderLabelSheet(
  { db, fleetId }: FleetScope,
  { vehicleId, copies }: LabelQuery,
): Promise<string> {
  const rows = await db
    .select()
    .from(vehicles)
    .where(
      and(eq(vehicles.fleetId, fleetId), matchOptional(vehicles.id, vehicleId)),
    )
    .orderBy(vehicles.plate);
  if (vehicleId) {
    requireFound(rows[0], 'vehicleId');
  }

  const labels = [];
  for (const { plate, model, qrCode } of rows) {
    // Level H still scans with up to 30% of the code dirty or scratched.
    const qrSvg = await QRCode.toString(qrCode, {
      type: 'svg',
      errorCorrectionLevel: 'H',
    });
    labels.push({ plate, model, qrSvg });
    // Encoding is synchronous, and a large fleet would delay other requests.
    await yieldToEventLoop();
  }
  return renderTemplate('label-sheet', {
    fleet: await getFleet(db, fleetId),
    labels,
    copies,
  });
}
