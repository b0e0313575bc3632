import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { waitForever } from '../sync/fakes/virtual-time';
import { createEntry, type AuthoredEntry } from './entry';
import { createLedger, type Discrepancies } from './ledger';

const INCIDENT = { ...createEntry('incident', 1_000, 'van'), driverId: 'ana' };
const PHOTO = { ...createEntry('photo', 1_000, 'hash'), driverId: 'ana' };
const RESTAMPED_PHOTO = {
  ...createEntry('photo', 2_000, 'hash'),
  driverId: 'ana',
};

const SUBMIT_OUTCOMES = {
  confirmed: () => Promise.resolve(),
  rejected: () => Promise.reject(new Error('ENOSPC')),
  interrupted: waitForever,
};

test.each<
  [
    keyof typeof SUBMIT_OUTCOMES,
    string,
    AuthoredEntry[],
    Partial<Discrepancies>,
  ]
>([
  ['confirmed', 'arrives whole', [PHOTO, INCIDENT], {}],
  [
    'confirmed',
    'does not arrive',
    [],
    { lost: [INCIDENT.identity, PHOTO.identity] },
  ],
  [
    'confirmed',
    'arrives twice',
    [INCIDENT, INCIDENT, PHOTO],
    { duplicated: [INCIDENT.identity] },
  ],
  [
    'confirmed',
    'arrives under another driver',
    [{ ...INCIDENT, driverId: 'ben' }, PHOTO],
    { misattributed: [INCIDENT.identity] },
  ],
  [
    'confirmed',
    'arrives with another time',
    [INCIDENT, RESTAMPED_PHOTO],
    { lost: [PHOTO.identity], duplicated: [RESTAMPED_PHOTO.identity] },
  ],
  ['interrupted', 'arrives whole', [INCIDENT, PHOTO], {}],
  ['interrupted', 'does not arrive', [], {}],
  ['interrupted', 'arrives in part', [INCIDENT], { lost: [PHOTO.identity] }],
  ['rejected', 'arrives', [INCIDENT], { duplicated: [INCIDENT.identity] }],
])(
  'judges a submission that was %s and %s',
  async (outcome, _name, receivedEntries, expected) => {
    const ledger = createLedger();
    Promise.allSettled([
      ledger.recordSubmission([INCIDENT, PHOTO], SUBMIT_OUTCOMES[outcome]),
    ]);
    await setImmediate();

    expect(ledger.findDiscrepancies(receivedEntries)).toEqual({
      lost: [],
      duplicated: [],
      misattributed: [],
      ...expected,
    });
  },
);
