import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { CameraPanel } from '../../../photo/components/camera-panel.component';
import { ScannerView } from '../../../photo/components/scanner-view.component';
import { useTorch } from '../../../photo/hooks/use-torch.hook';
import { useDriverContext } from '../../../sync/context/driver.context';
import { addDraftProof } from '../../services/proof-draft.service';
import type { ProofDraftsState } from '../../store/proof-drafts.slice';
import type { ProofRefusal } from '../../utils/proof.util';

export function ProofBarcodeScreen({
  navigation,
  route,
}: StackScreenProps<'ProofBarcode'>) {
  const { t } = useTranslation();
  const context = useDriverContext<ProofDraftsState>();
  const torch = useTorch();
  // The scanner reports a code on every frame.
  const isLatchedRef = useRef(false);
  const [refusal, setRefusal] = useState<ProofRefusal | 'not_saved' | null>(
    null,
  );

  async function saveBarcode(code: string): Promise<void> {
    if (isLatchedRef.current) {
      return;
    }
    isLatchedRef.current = true;
    const reason = await addDraftProof(context, route.params.stop, {
      kind: 'barcode',
      barcodeValue: code.trim(),
    }).catch(() => 'not_saved' as const);
    if (reason) {
      setRefusal(reason);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function resumeScanning(): void {
    setRefusal(null);
    isLatchedRef.current = false;
  }

  return (
    <ScannerView
      target="parcel"
      torch={torch}
      title={t('job.proof.scanTitle')}
      subtitle={t('job.proof.scanSubtitle')}
      hint={t('shift.scan.hint')}
      onCodeScanned={saveBarcode}
      onClose={navigation.goBack}
      panel={
        refusal && (
          <CameraPanel
            icon="barcode-outline"
            tone={refusal === 'not_saved' ? 'bad' : 'warning'}
            title={t(`job.proof.refusal.${refusal}`)}
            message={t(
              refusal === 'not_saved'
                ? 'common.saveFailed'
                : 'job.proof.barcodeAdvice',
            )}
          >
            <Button
              icon="scan-outline"
              label={t('shift.scan.again')}
              onPress={resumeScanning}
            />
          </CameraPanel>
        )
      }
    />
  );
}
