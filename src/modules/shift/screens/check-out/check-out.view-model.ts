import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { showToast } from '../../../../shared/components';
import { useCurrentTime } from '../../../../shared/hooks/use-current-time.hook';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { useDriverContext } from '../../../sync/context/driver.context';
import type { SyncState } from '../../../sync/store/sync-store.interface';
import { useMileageForm } from '../../../vehicle/hooks/use-mileage-form.hook';
import { selectVehicleById } from '../../../vehicle/store/vehicle.selector';
import { submitCheckOut } from '../../services/check-out.service';
import type { ActiveShift } from '../../store/active-shift.selector';
import {
  checkOutDraftChanged,
  selectCheckOutDraft,
  type CheckOutDraft,
} from '../../store/shift-drafts.slice';

export function useCheckOutViewModel(shift: ActiveShift) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const context = useDriverContext();
  const vehicle = useSelector((state: SyncState) =>
    selectVehicleById(state, shift.vehicleId),
  );
  const storedDraft = useSelector(selectCheckOutDraft);
  const draft =
    storedDraft?.shiftId === shift.id
      ? storedDraft
      : { shiftId: shift.id, mileageText: '', notes: '' };
  const changeDraft = (changes: Partial<CheckOutDraft>) =>
    context.store.dispatch(checkOutDraftChanged({ ...draft, ...changes }));
  const elapsedMinutes = Math.max(
    0,
    Math.floor((useCurrentTime() - Date.parse(shift.startedAt)) / 60_000),
  );

  const mileageForm = useMileageForm({
    text: draft.mileageText,
    onChangeText: mileageText => changeDraft({ mileageText }),
    limits: {
      currentKm: vehicle?.mileageKm ?? shift.startMileageKm ?? 0,
      startKm: shift.startMileageKm,
    },
    async save(endMileageKm) {
      await submitCheckOut(context, shift, {
        endMileageKm,
        notes: draft.notes,
      });
      showToast('good', t('shift.checkOut.saved'));
      navigation.goBack();
    },
  });

  return {
    vehicle,
    mileageForm,
    duration: {
      hours: Math.floor(elapsedMinutes / 60),
      minutes: elapsedMinutes % 60,
    },
    notes: draft.notes,
    changeNotes: (notes: string) => changeDraft({ notes }),
  };
}
