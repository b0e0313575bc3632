import type { Stop } from '@vanround/contract';
import type { DispatchProof, DispatchStop } from '@vanround/contract/dispatch';
import type { SQL } from 'drizzle-orm';
import type { FleetScope } from '../context';
import type { Executor } from '../database/database';
import { matchAny, matchId, matchIds } from '../database/query.util';
import { signLink } from '../media/signed-link';
import { attachPhotos } from '../photo/photo.repository';
import { groupBy } from '../shared/collection.util';
import { requireFound } from '../shared/problem-error';
import { proofs, stopChanges, stops } from './stop.table';

/** Omits the signatures, which are large and have their own links. */
async function listProofs(db: Executor, stopRows: { id: string }[]) {
  return db
    .select({
      id: proofs.id,
      driverId: proofs.driverId,
      stopId: proofs.stopId,
      kind: proofs.kind,
      photoIds: proofs.photoIds,
      barcodeValue: proofs.barcodeValue,
      capturedAt: proofs.capturedAt,
      receivedAt: proofs.receivedAt,
    })
    .from(proofs)
    .where(
      matchAny(
        proofs.stopId,
        stopRows.map(stop => stop.id),
      ),
    )
    .orderBy(proofs.capturedAt, proofs.id);
}

/** The stops as a driver sees them, in route order. */
export async function listStops(
  db: Executor,
  filter: SQL | undefined,
): Promise<Stop[]> {
  const rows = await db
    .select()
    .from(stops)
    .where(filter)
    .orderBy(stops.sequence);
  const proofsByStop = groupBy(
    await listProofs(db, rows),
    proof => proof.stopId,
  );
  return rows.map(row => ({ ...row, proofs: proofsByStop.get(row.id) ?? [] }));
}

async function listDispatchProofs(
  scope: FleetScope,
  stopRows: { id: string }[],
): Promise<DispatchProof[]> {
  const rows = await attachPhotos(
    scope,
    'proof',
    await listProofs(scope.db, stopRows),
  );
  return rows.map(proof => ({
    ...proof,
    photoId: proof.photoIds[0] ?? null,
    photo: proof.photos[0] ?? null,
    signatureUrl:
      proof.kind === 'signature'
        ? signLink(scope, 'signature', proof.id)
        : null,
  }));
}

export async function loadStops(
  scope: FleetScope,
  ids: string[],
): Promise<DispatchStop[]> {
  const rows = await scope.db
    .select()
    .from(stops)
    .where(matchIds(stops, scope, ids));
  const changes = await scope.db
    .select()
    .from(stopChanges)
    .where(matchAny(stopChanges.stopId, ids))
    .orderBy(stopChanges.receivedAt, stopChanges.statusAt);
  const changesByStop = groupBy(changes, change => change.stopId);
  const proofsByStop = groupBy(
    await listDispatchProofs(scope, rows),
    proof => proof.stopId,
  );
  return rows.map(row => ({
    ...row,
    proofs: proofsByStop.get(row.id) ?? [],
    changes: changesByStop.get(row.id) ?? [],
  }));
}

export async function getStopRow(scope: FleetScope, id: string) {
  const [stop] = await scope.db
    .select()
    .from(stops)
    .where(matchId(stops, scope, id));
  return requireFound(stop);
}

export async function getSignatureSvg(scope: FleetScope, proofId: string) {
  const [proof] = await scope.db
    .select({ signatureSvg: proofs.signatureSvg })
    .from(proofs)
    .where(matchId(proofs, scope, proofId));
  return requireFound(proof?.signatureSvg);
}
