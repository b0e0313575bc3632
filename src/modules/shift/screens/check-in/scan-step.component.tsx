import type { ShiftRefusal } from '@vanround/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import { CameraPanel } from '../../../photo/components/camera-panel.component';
import { ScannerView } from '../../../photo/components/scanner-view.component';
import { CallDispatchButton } from '../../../sync/components/call-dispatch-button.component';
import { useDriverContext } from '../../../sync/context/driver.context';
import { selectLastSyncAt } from '../../../sync/store/sync-history.slice';
import { beginCheckIn } from '../../services/check-in.service';
import type { ShiftDraftsState } from '../../store/shift-drafts.slice';
import type { CheckInViewModel } from './check-in.view-model';

function ScanRefusalPanel({
  refusal,
  onScanAgain,
}: {
  refusal: ShiftRefusal;
  onScanAgain(): void;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lastSyncAt = useSelector(selectLastSyncAt);
  return (
    <CameraPanel
      icon="close-circle"
      tone="bad"
      title={t(`reasons.${refusal}`)}
      message={
        lastSyncAt
          ? t('shift.scan.listAge', { time: formatDateTime(lastSyncAt) })
          : ''
      }
    >
      <Button
        icon="qr-code-outline"
        label={t('shift.scan.again')}
        onPress={onScanAgain}
      />
      <CallDispatchButton />
    </CameraPanel>
  );
}

export function ScanStep({ viewModel }: { viewModel: CheckInViewModel }) {
  const { t } = useTranslation();
  const context = useDriverContext<ShiftDraftsState>();
  // The scanner reports a code on every frame, so codes are ignored while this is set.
  const currentScanRef = useRef<AbortController | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const [refusal, setRefusal] = useState<ShiftRefusal | null>(null);

  useEffect(() => () => currentScanRef.current?.abort(), []);

  async function handleCode(qrCode: string): Promise<void> {
    if (currentScanRef.current) {
      return;
    }
    const scan = new AbortController();
    currentScanRef.current = scan;
    setIsChecking(true);
    viewModel.resetSteps();
    setRefusal(await beginCheckIn(context, qrCode, scan.signal));
    setIsChecking(false);
  }

  function scanAgain(): void {
    currentScanRef.current = null;
    setRefusal(null);
  }

  return (
    <ScannerView
      target="vehicle"
      torch={viewModel.photoCapture.torch}
      title={t('shift.scan.title')}
      subtitle={t('shift.scan.subtitle')}
      hint={isChecking ? t('shift.scan.checking') : t('shift.scan.hint')}
      isBusy={isChecking}
      panel={
        refusal && (
          <ScanRefusalPanel refusal={refusal} onScanAgain={scanAgain} />
        )
      }
      onCodeScanned={handleCode}
      onClose={viewModel.goBack}
    />
  );
}
