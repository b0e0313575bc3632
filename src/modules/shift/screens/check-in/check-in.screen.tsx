import { useTranslation } from 'react-i18next';
import { Button, LeaveDraftSheet } from '../../../../shared/components';
import { PhotoViewer } from '../../../photo/components/photo-viewer.component';
import type { CheckInDraft } from '../../store/shift-drafts.slice';
import { CameraStep } from './camera-step.component';
import {
  useCheckInViewModel,
  type CheckInViewModel,
} from './check-in.view-model';
import { ReviewStep } from './review-step.component';
import { ScanStep } from './scan-step.component';

function DraftStep({
  viewModel,
  draft,
}: {
  viewModel: CheckInViewModel;
  draft: CheckInDraft;
}) {
  const { t } = useTranslation();
  const { step } = viewModel;
  switch (step.name) {
    case 'camera':
      return (
        <CameraStep viewModel={viewModel} draft={draft} angle={step.angle} />
      );
    case 'review':
      return <ReviewStep viewModel={viewModel} draft={draft} />;
    case 'viewer':
      return (
        <PhotoViewer
          photo={step.photo}
          title={t(`photo.angle.${step.angle}.title`)}
          onBack={viewModel.goBack}
        >
          <Button
            isMainAction
            icon="camera-outline"
            label={t('photo.retake')}
            onPress={() =>
              viewModel.setStep({ name: 'camera', angle: step.angle })
            }
          />
        </PhotoViewer>
      );
  }
}

export function CheckInScreen() {
  const { t } = useTranslation();
  const viewModel = useCheckInViewModel();
  return (
    <>
      {viewModel.isScanning && <ScanStep viewModel={viewModel} />}
      {viewModel.draft && (
        <DraftStep viewModel={viewModel} draft={viewModel.draft} />
      )}
      {viewModel.isLeaveSheetOpen && (
        <LeaveDraftSheet
          title={t('shift.leave.title')}
          message={t('shift.leave.message')}
          onKeep={viewModel.keepAndLeave}
          onDiscard={viewModel.discardAndLeave}
          onClose={viewModel.closeLeaveSheet}
        />
      )}
    </>
  );
}
