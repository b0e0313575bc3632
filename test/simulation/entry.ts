import type { WriteKind } from '../../src/modules/sync/interfaces/driver-write.interface';

export const ENTRY_KINDS = [
  'checkIn',
  'checkOut',
  'incident',
  'photo',
  'jobChange',
  'stopChange',
  'photoProof',
  'signatureProof',
  'barcodeProof',
  'mileage',
  'tipAcknowledgement',
  'deletionRequest',
] as const satisfies (WriteKind | `${string}Proof`)[];
export type EntryKind = (typeof ENTRY_KINDS)[number];

/**
 * One thing that a driver recorded, identified by its time and content. It holds no id that the
 * app generates, so a record that is sent again under a new id counts as a duplicate.
 */
export interface Entry {
  kind: EntryKind;
  identity: string;
}

/** `driverId` is null where dispatch cannot read the author. */
export type AuthoredEntry = Entry & { driverId: string | null };

export function createEntry(
  kind: EntryKind,
  time: string | number,
  ...content: (string | number | null | undefined)[]
): Entry {
  const parts = [kind, new Date(time).toISOString(), ...content];
  return { kind, identity: parts.map(part => part ?? '-').join(' ') };
}
