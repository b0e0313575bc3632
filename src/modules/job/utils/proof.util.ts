import {
  MAX_PROOFS_PER_STOP,
  MAX_SIGNATURE_LENGTH,
  proofRequestSchema,
  type ProofRequest,
} from '@vanround/contract';

/** In points. A tap or a brush of the glove draws less, and initials draw more. */
const MIN_INK_LENGTH = 40;

// The pad draws each curve segment as its own path: "M start C control control end".
const SEGMENT_PATTERN =
  /d="M ([-\d.]+),([-\d.]+) C \S+ \S+ ([-\d.]+),([-\d.]+)"/g;

/** A proof whose content is part of the stop change. A photo's content is a file. */
export type InlineProof = Exclude<ProofRequest, { kind: 'photo' }>;

export type ProofRefusal =
  | 'too_many_proofs'
  | 'signature_too_short'
  | 'signature_too_large'
  | 'barcode_invalid'
  | 'barcode_repeated';

function measureInkLength(signatureSvg: string): number {
  let length = 0;
  for (const match of signatureSvg.matchAll(SEGMENT_PATTERN)) {
    const [, startX, startY, endX, endY] = match;
    length += Math.hypot(
      Number(endX) - Number(startX),
      Number(endY) - Number(startY),
    );
  }
  return length;
}

export function findProofRefusal(
  proof: InlineProof,
  otherProofs: ProofRequest[],
): ProofRefusal | null {
  if (otherProofs.length >= MAX_PROOFS_PER_STOP) {
    return 'too_many_proofs';
  }
  if (proof.kind === 'signature') {
    if (proof.signatureSvg.length > MAX_SIGNATURE_LENGTH) {
      return 'signature_too_large';
    }
    return measureInkLength(proof.signatureSvg) < MIN_INK_LENGTH
      ? 'signature_too_short'
      : null;
  }
  if (!proofRequestSchema.safeParse(proof).success) {
    return 'barcode_invalid';
  }
  const isRepeated = otherProofs.some(
    other =>
      other.kind === 'barcode' && other.barcodeValue === proof.barcodeValue,
  );
  return isRepeated ? 'barcode_repeated' : null;
}
