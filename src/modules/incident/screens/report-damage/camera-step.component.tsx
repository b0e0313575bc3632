import { MAX_INCIDENT_PHOTOS, type IncidentType } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { PhotoCaptureView } from '../../../photo/components/photo-capture-view.component';
import { EmergencyCallButton } from '../../components/emergency-call-button.component';
import type { IncidentDraft } from '../../store/incident-draft.slice';
import type { ReportDamageViewModel } from './report-damage.view-model';

const COLLISION_PROMPTS = [
  'damage',
  'otherVehicle',
  'otherPlate',
  'scene',
] as const;
const DEFAULT_PROMPTS = ['damage', 'overview'] as const;

function getPhotoPrompt(type: IncidentType, photoIndex: number) {
  return (
    (type === 'collision' ? COLLISION_PROMPTS : DEFAULT_PROMPTS)[photoIndex] ??
    'more'
  );
}

export function CameraStep({
  viewModel,
  draft,
}: {
  viewModel: ReportDamageViewModel;
  draft: IncidentDraft;
}) {
  const { t } = useTranslation();
  const { photos } = viewModel;
  const prompt = getPhotoPrompt(draft.type, photos.length);
  const openReview = () => viewModel.setStep({ name: 'review' });
  return (
    <PhotoCaptureView
      photoCapture={viewModel.photoCapture}
      target={{
        ownerType: 'incident',
        ownerId: draft.id,
        plate: draft.vehicle.plate,
      }}
      title={t(`incident.prompt.${prompt}.title`)}
      subtitle={t('incident.photoNumberOfMax', {
        number: Math.min(photos.length + 1, MAX_INCIDENT_PHOTOS),
        max: MAX_INCIDENT_PHOTOS,
      })}
      hint={t(`incident.prompt.${prompt}.hint`)}
      headerAccessory={draft.type === 'collision' && <EmergencyCallButton />}
      actions={
        photos.length > 0
          ? {
              latestPhotoId: photos.at(-1)?.id,
              onReview: openReview,
              onNext: openReview,
            }
          : undefined
      }
      onClose={viewModel.goBack}
    />
  );
}
