import type { Stop, StopStatus } from '@vanround/contract';
import type { DispatchProof, DispatchStop } from '@vanround/contract/dispatch';
import { ErrorNotice } from '../ui/error-notice.component';
import {
  formatIdentifier,
  formatTimestamp,
  joinDetails,
} from '../ui/format.util';
import { Pill, type Tone } from '../ui/pill.component';
import { useRecord } from './dispatch.hook';
import { PhotoTile } from './photo-grid.component';

const TONES: Record<StopStatus, Tone> = {
  pending: 'neutral',
  arrived: 'brand',
  delivered: 'good',
  failed: 'bad',
};

function Proof({ signatureUrl, barcodeValue, photo }: DispatchProof) {
  if (signatureUrl) {
    // The SVG is a driver's input. An img element runs none of its scripts.
    return <img className="signature" src={signatureUrl} alt="Signature" />;
  }
  if (barcodeValue) {
    return <Pill tone="neutral" icon="barcode-outline" label={barcodeValue} />;
  }
  return <PhotoTile photo={photo} />;
}

function ProofList({ stopId }: { stopId: string }) {
  const { data: stop, error } = useRecord<DispatchStop>(`/stops/${stopId}`);
  return (
    <div className="proofs">
      {stop?.proofs.map(proof => (
        <Proof key={proof.id} {...proof} />
      ))}
      <ErrorNotice error={error} />
    </div>
  );
}

export function StopRow({ stop }: { stop: Stop }) {
  return (
    <li className="stop">
      <span className="stop-number" data-tone={TONES[stop.status]}>
        {stop.sequence}
      </span>
      <div className="grow">
        <p>{stop.address}</p>
        <p className="caption">
          {joinDetails(
            formatIdentifier(stop.status),
            stop.failReason && formatIdentifier(stop.failReason),
            stop.statusAt && formatTimestamp(stop.statusAt),
          )}
        </p>
        {stop.proofs.length > 0 && <ProofList stopId={stop.id} />}
      </div>
    </li>
  );
}
