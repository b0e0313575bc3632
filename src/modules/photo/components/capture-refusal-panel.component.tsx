import { useTranslation } from 'react-i18next';
import { Button, type IconName } from '../../../shared/components';
import { CallDispatchButton } from '../../sync/components/call-dispatch-button.component';
import type {
  CaptureRefusal,
  PhotoCapture,
} from '../hooks/use-photo-capture.hook';
import type {
  CaptureRefusalReason,
  CaptureTarget,
} from '../services/capture.service';
import { CameraPanel } from './camera-panel.component';

const REFUSALS_BEFORE_KEEP_OFFER = 2;
const REFUSALS_BEFORE_HELP_OFFER = 3;

const REASON_ICONS: Record<CaptureRefusalReason, IconName> = {
  dark: 'moon',
  blurry: 'hand-left',
  small: 'resize',
  unreadable: 'image',
  not_saved: 'save',
};

interface CaptureRefusalPanelProps {
  refusal: CaptureRefusal;
  photoCapture: PhotoCapture;
  target: CaptureTarget;
  hasTorch: boolean;
}

export function CaptureRefusalPanel({
  refusal,
  photoCapture,
  target,
  hasTorch,
}: CaptureRefusalPanelProps) {
  const { t } = useTranslation();
  const { reason, capture, lowQualityCount } = refusal;
  // A crash at night must be reportable. Check-in and proof photos have no way around the gate.
  const canKeepPhoto =
    target.ownerType === 'incident' &&
    lowQualityCount >= REFUSALS_BEFORE_KEEP_OFFER;
  const needsHelp = lowQualityCount >= REFUSALS_BEFORE_HELP_OFFER;
  const sentences = [
    reason === 'dark' && hasTorch && t('photo.torchTurnedOn'),
    needsHelp ? t('photo.moveToLight') : t(`photo.refusal.${reason}.advice`),
  ];

  return (
    <CameraPanel
      icon={REASON_ICONS[reason]}
      tone={reason === 'not_saved' ? 'bad' : 'warning'}
      title={t(`photo.refusal.${reason}.title`)}
      message={sentences.filter(Boolean).join(' ')}
    >
      <Button
        isMainAction
        icon="camera-outline"
        label={t('photo.retake')}
        isDisabled={photoCapture.isChecking}
        onPress={photoCapture.dismissRefusal}
      />
      {canKeepPhoto && capture && (
        <Button
          variant="secondary"
          icon="checkmark"
          label={t('photo.keepAnyway')}
          isBusy={photoCapture.isChecking}
          onPress={() => photoCapture.keepRefusedPhoto(capture, target)}
        />
      )}
      {(needsHelp || reason === 'small') && <CallDispatchButton />}
    </CameraPanel>
  );
}
