import type { Vehicle } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  LeaveDraftSheet,
  Screen,
  ScreenHeader,
} from '../../../../shared/components';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import type { SyncState } from '../../../sync/store/sync-store.interface';
import { MileageField } from '../../components/mileage-field.component';
import { MissingVehicle } from '../../components/missing-vehicle.component';
import { selectVehicleById } from '../../store/vehicle.selector';
import { useUpdateMileageViewModel } from './update-mileage.view-model';

function UpdateMileageForm({
  vehicle,
  onBack,
}: {
  vehicle: Vehicle;
  onBack(): void;
}) {
  const { t } = useTranslation();
  const { form, isLeaveSheetOpen, discardAndLeave, closeLeaveSheet } =
    useUpdateMileageViewModel(vehicle);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('vehicle.mileage.update')}
          subtitle={`${vehicle.plate} · ${vehicle.model}`}
          onBack={onBack}
        />
      }
      footer={
        <Button
          isMainAction
          icon="checkmark"
          label={t('vehicle.mileage.save')}
          isDisabled={form.input.status === 'empty'}
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <MileageField
        autoFocus
        form={form}
        label={t('vehicle.mileage.field')}
        onSubmitEditing={form.submitForm}
      />
      {isLeaveSheetOpen && (
        <LeaveDraftSheet
          title={t('vehicle.mileage.leaveTitle')}
          message={t('vehicle.mileage.leaveMessage')}
          onDiscard={discardAndLeave}
          onClose={closeLeaveSheet}
        />
      )}
    </Screen>
  );
}

export function UpdateMileageScreen({
  navigation,
  route,
}: StackScreenProps<'UpdateMileage'>) {
  const vehicle = useSelector((state: SyncState) =>
    selectVehicleById(state, route.params.vehicleId),
  );
  return vehicle ? (
    <UpdateMileageForm vehicle={vehicle} onBack={navigation.goBack} />
  ) : (
    <MissingVehicle onBack={navigation.goBack} />
  );
}
