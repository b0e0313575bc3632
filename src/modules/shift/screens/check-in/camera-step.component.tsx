import { PHOTO_ANGLES, type PhotoAngle } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoCaptureView } from '../../../photo/components/photo-capture-view.component';
import { VanOutline } from '../../components/van-outline.component';
import {
  findMissingAngles,
  type CheckInDraft,
} from '../../store/shift-drafts.slice';
import { checkInStyles as styles } from './check-in.style';
import type { CheckInViewModel } from './check-in.view-model';

function AngleProgress({
  currentAngle,
  missingAngles,
}: {
  currentAngle: PhotoAngle;
  missingAngles: PhotoAngle[];
}) {
  return (
    <View aria-hidden style={styles.progress}>
      {PHOTO_ANGLES.map(angle => (
        <View
          key={angle}
          style={[
            styles.segment,
            !missingAngles.includes(angle) && styles.doneSegment,
            angle === currentAngle && styles.currentSegment,
          ]}
        />
      ))}
    </View>
  );
}

interface CameraStepProps {
  viewModel: CheckInViewModel;
  draft: CheckInDraft;
  angle: PhotoAngle;
}

export function CameraStep({ viewModel, draft, angle }: CameraStepProps) {
  const { t } = useTranslation();
  const angleLabel = t(`photo.angle.${angle}.title`);
  return (
    <PhotoCaptureView
      photoCapture={viewModel.photoCapture}
      target={{
        ownerType: 'shift_check_in',
        ownerId: draft.id,
        angle,
        angleLabel,
        plate: draft.vehicle.plate,
      }}
      title={angleLabel}
      subtitle={t('shift.photoProgress', {
        number: PHOTO_ANGLES.indexOf(angle) + 1,
        total: PHOTO_ANGLES.length,
      })}
      headerAccessory={
        <AngleProgress
          currentAngle={angle}
          missingAngles={findMissingAngles(viewModel.photos)}
        />
      }
      guide={<VanOutline angle={angle} />}
      hint={t(`photo.angle.${angle}.hint`)}
      actions={{
        latestPhotoId: viewModel.photos.at(-1)?.id,
        onReview: viewModel.openReview,
      }}
      onClose={viewModel.goBack}
    />
  );
}
