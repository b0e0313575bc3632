import {
  MAX_BARCODE_LENGTH,
  MAX_PROOFS_PER_STOP,
  MAX_SIGNATURE_LENGTH,
} from '@vanround/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { findProofRefusal, type InlineProof } from './proof.util';

const CAPTURED_AT = '2027-01-08T09:30:00+01:00';
// 25 points long, in the format of the phone's pad.
const SEGMENT =
  '<path d="M 10.000,-2.000 C 12.500,3.000 20.000,9.000 30.000,13.000" stroke-width="4.100" stroke="black"></path>';

function buildSignature(signatureSvg: string): InlineProof {
  return {
    id: randomUUID(),
    capturedAt: CAPTURED_AT,
    kind: 'signature',
    signatureSvg,
  };
}

function buildBarcode(barcodeValue: string): InlineProof {
  return {
    id: randomUUID(),
    capturedAt: CAPTURED_AT,
    kind: 'barcode',
    barcodeValue,
  };
}

test.each([
  ['an empty pad', 'signature_too_short', ''],
  ['a dot', 'signature_too_short', '<circle r="2" cx="90" cy="90"></circle>'],
  ['25 points of ink', 'signature_too_short', SEGMENT],
  ['50 points of ink', null, SEGMENT.repeat(2)],
  [
    'a signature at the size limit',
    null,
    SEGMENT.repeat(2).padEnd(MAX_SIGNATURE_LENGTH),
  ],
  [
    'a signature over the size limit',
    'signature_too_large',
    SEGMENT.repeat(2).padEnd(MAX_SIGNATURE_LENGTH + 1),
  ],
])('%s gives the refusal %s', (_name, expected, signatureSvg) => {
  expect(findProofRefusal(buildSignature(signatureSvg), [])).toBe(expected);
});

test.each([
  ['blank', ' \0 '],
  ['oversized', '1'.repeat(MAX_BARCODE_LENGTH + 1)],
])('refuses a barcode that is %s', (_name, value) => {
  expect(findProofRefusal(buildBarcode(value), [])).toBe('barcode_invalid');
});

test('refuses a barcode that the stop already has', () => {
  expect(findProofRefusal(buildBarcode('A1'), [buildBarcode('A1')])).toBe(
    'barcode_repeated',
  );
});

test('accepts the barcode of a second parcel', () => {
  expect(findProofRefusal(buildBarcode('A2'), [buildBarcode('A1')])).toBeNull();
});

test('refuses a proof beyond the limit of a stop', () => {
  const proofs = Array.from({ length: MAX_PROOFS_PER_STOP }, (_, index) =>
    buildBarcode(`A${index}`),
  );
  expect(findProofRefusal(buildBarcode('B1'), proofs)).toBe('too_many_proofs');
});
