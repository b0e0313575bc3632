import {
  MAX_PROOFS_PER_STOP,
  MAX_SIGNATURE_LENGTH,
  proofRequestSchema,
  type ProofRequest,
} from '@vanround/contract';
import { measureInkLength } from './signature.util';

/** In points. A tap or a brush of the glove draws less, and initials draw more. */
const MIN_INK_LENGTH = 40;

/** A proof whose content is part of the stop change. A photo's content is a file. */
export type InlineProof = Exclude<ProofRequest, { kind: 'photo' }>;

export type ProofRefusal =
  | 'too_many_proofs'
  | 'signature_too_short'
  | 'signature_too_large'
  | 'barcode_invalid'
  | 'barcode_repeated';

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
