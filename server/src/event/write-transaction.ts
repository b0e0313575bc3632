import type { ProblemCode } from '@vanround/contract';
import type { DispatchEventType } from '@vanround/contract/dispatch';
import type { FleetScope } from '../context';
import { ProblemError } from '../shared/problem-error';
import { toTimestamp } from '../shared/time.util';
import { appendEvents, type NewEvent } from './event.repository';

/** A scope whose `db` is an open transaction. */
export type Transaction<Scope extends FleetScope = FleetScope> = Scope & {
  /** The receive time of everything that the transaction stores. */
  now: string;
  emitEvent(type: DispatchEventType, recordId: string): void;
};

/** Runs `write` in a transaction that also stores the events it emits. */
export function runWrite<Scope extends FleetScope, Result>(
  scope: Scope,
  write: (transaction: Transaction<Scope>) => Promise<Result>,
): Promise<Result> {
  return scope.runTransaction(async db => {
    const now = toTimestamp(scope.clock.now());
    const newEvents: NewEvent[] = [];
    const result = await write({
      now,
      ...scope,
      db,
      emitEvent: (type, recordId) => newEvents.push({ type, recordId }),
    });
    // Last, because it locks the fleet's event counter until the commit.
    if (newEvents.length > 0) {
      await appendEvents(db, scope.fleetId, now, newEvents);
    }
    return result;
  });
}

interface WriteOutcome<Stored> {
  record: Stored;
  refusal: ProblemCode | null;
}

/** Like `runWrite`, but a refusal is thrown after the commit, which keeps its evidence. */
export async function runRefusableWrite<Scope extends FleetScope, Stored>(
  scope: Scope,
  write: (transaction: Transaction<Scope>) => Promise<WriteOutcome<Stored>>,
): Promise<Stored> {
  const { record, refusal } = await runWrite(scope, write);
  if (refusal) {
    throw new ProblemError(refusal, { record });
  }
  return record;
}
