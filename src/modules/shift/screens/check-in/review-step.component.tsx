import { PHOTO_ANGLES, type PhotoAngle } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Screen,
  ScreenHeader,
} from '../../../../shared/components';
import { KnownDamageCard } from '../../../vehicle/components/known-damage-card.component';
import {
  PhotoGrid,
  PhotoTile,
} from '../../../photo/components/photo-grid.component';
import { MileageField } from '../../../vehicle/components/mileage-field.component';
import { VehicleSummary } from '../../../vehicle/components/vehicle-summary.component';
import {
  findMissingAngles,
  type CheckInDraft,
} from '../../store/shift-drafts.slice';
import type { CheckInViewModel } from './check-in.view-model';
import { useReviewStepViewModel } from './review-step.view-model';

function AngleTile({
  angle,
  viewModel: { photos, setStep },
}: {
  angle: PhotoAngle;
  viewModel: CheckInViewModel;
}) {
  const { t } = useTranslation();
  const name = t(`photo.angle.${angle}.short`);
  const photo = photos.find(candidate => candidate.angle === angle);
  if (!photo) {
    return (
      <PhotoTile
        caption={name}
        accessibilityLabel={t('photo.takeMissingPhoto', { name })}
        onPress={() => setStep({ name: 'camera', angle })}
      />
    );
  }
  return (
    <PhotoTile
      photoId={photo.id}
      caption={name}
      accessibilityLabel={t('photo.openPhoto', { name })}
      badge={{ icon: 'checkmark', tone: 'good' }}
      onPress={() => setStep({ name: 'viewer', angle, photo })}
    />
  );
}

export function ReviewStep({
  viewModel,
  draft,
}: {
  viewModel: CheckInViewModel;
  draft: CheckInDraft;
}) {
  const { t } = useTranslation();
  const { vehicle, refusal, mileageForm, isTuvExpired } =
    useReviewStepViewModel(draft, viewModel.closeDraft);
  const missingCount = findMissingAngles(viewModel.photos).length;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shift.review.title')}
          subtitle={
            missingCount > 0
              ? t('shift.review.photosMissing', { count: missingCount })
              : t('shift.review.retakeAdvice')
          }
          onBack={viewModel.goBack}
        />
      }
      footer={
        <>
          {refusal && <Banner tone="bad" message={t(`reasons.${refusal}`)} />}
          <Button
            isMainAction
            icon="play"
            label={t('shift.startShift')}
            isDisabled={missingCount > 0}
            isBusy={mileageForm.isSaving}
            onPress={mileageForm.submitForm}
          />
        </>
      }
    >
      <Card>
        <VehicleSummary vehicle={vehicle} />
        {isTuvExpired && (
          <Banner tone="warning" message={t('shift.review.tuvExpired')} />
        )}
      </Card>
      <PhotoGrid>
        {PHOTO_ANGLES.map(angle => (
          <AngleTile key={angle} angle={angle} viewModel={viewModel} />
        ))}
      </PhotoGrid>
      <MileageField form={mileageForm} label={t('shift.review.startMileage')} />
      <KnownDamageCard vehicleId={vehicle.id} />
    </Screen>
  );
}
