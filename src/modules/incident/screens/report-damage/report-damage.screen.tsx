import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  DoubleTapGuard,
  LeaveDraftSheet,
} from '../../../../shared/components';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { PhotoViewer } from '../../../photo/components/photo-viewer.component';
import { CameraStep } from './camera-step.component';
import {
  useReportDamageViewModel,
  type ReportDamageViewModel,
} from './report-damage.view-model';
import { ReviewStep } from './review-step.component';
import { TypeStep } from './type-step.component';
import { VehicleStep } from './vehicle-step.component';

function CurrentStep({ viewModel }: { viewModel: ReportDamageViewModel }) {
  const { t } = useTranslation();
  const { step, vehicle, draft, photos } = viewModel;
  switch (step.name) {
    case 'vehicle':
      return <VehicleStep viewModel={viewModel} />;
    case 'type':
      return vehicle && <TypeStep viewModel={viewModel} vehicle={vehicle} />;
    case 'camera':
      return draft && <CameraStep viewModel={viewModel} draft={draft} />;
    case 'review':
      return draft && <ReviewStep viewModel={viewModel} draft={draft} />;
    case 'viewer':
      return (
        <PhotoViewer
          photo={step.photo}
          title={t('incident.photoNumber', {
            number: photos.indexOf(step.photo) + 1,
          })}
          onBack={viewModel.goBack}
        >
          <DoubleTapGuard>
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('photo.remove')}
              onPress={() => viewModel.removePhoto(step.photo)}
            />
          </DoubleTapGuard>
        </PhotoViewer>
      );
  }
}

export function ReportDamageScreen(props: StackScreenProps<'ReportDamage'>) {
  const { t } = useTranslation();
  const viewModel = useReportDamageViewModel(props);
  const { draft, sheet } = viewModel;
  return (
    <>
      <CurrentStep viewModel={viewModel} />
      {sheet === 'resume' && draft && (
        <ConfirmationSheet
          title={t('incident.draft.resumeTitle')}
          message={`${t(`incident.type.${draft.type}`)} · ${draft.vehicle.plate}`}
          confirmLabel={t('incident.draft.startOver')}
          onConfirm={viewModel.startOver}
          onClose={viewModel.keepAndLeave}
        >
          <Button
            icon="create-outline"
            label={t('incident.draft.continue')}
            onPress={viewModel.closeSheet}
          />
        </ConfirmationSheet>
      )}
      {sheet === 'leave' && (
        <LeaveDraftSheet
          title={t('incident.draft.leaveTitle')}
          message={t('incident.draft.leaveMessage')}
          onKeep={viewModel.keepAndLeave}
          onDiscard={viewModel.discardAndLeave}
          onClose={viewModel.closeSheet}
        />
      )}
    </>
  );
}
