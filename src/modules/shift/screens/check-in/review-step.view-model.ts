import { getTuvStatus } from '@vanround/contract';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useDriverContext } from '../../../sync/context/driver.context';
import { useFleetToday } from '../../../sync/hooks/use-fleet-today.hook';
import type { SyncState } from '../../../sync/store/sync-store.interface';
import { useMileageForm } from '../../../vehicle/hooks/use-mileage-form.hook';
import { selectVehicleById } from '../../../vehicle/store/vehicle.selector';
import {
  submitCheckIn,
  type CheckInRefusal,
} from '../../services/check-in.service';
import {
  checkInDraftChanged,
  type CheckInDraft,
  type ShiftDraftsState,
} from '../../store/shift-drafts.slice';
import type { CheckInViewModel } from './check-in.view-model';

export function useReviewStepViewModel(
  draft: CheckInDraft,
  closeDraft: CheckInViewModel['closeDraft'],
) {
  const context = useDriverContext<ShiftDraftsState>();
  const vehicle =
    useSelector((state: SyncState) =>
      selectVehicleById(state, draft.vehicle.id),
    ) ?? draft.vehicle;
  const today = useFleetToday();
  const [refusal, setRefusal] = useState<CheckInRefusal | null>(null);

  const mileageForm = useMileageForm({
    text: draft.mileageText,
    onChangeText: mileageText =>
      context.store.dispatch(checkInDraftChanged({ ...draft, mileageText })),
    limits: { currentKm: vehicle.mileageKm },
    save: startMileageKm =>
      closeDraft(() =>
        submitCheckIn(context, draft, startMileageKm).then(setRefusal),
      ),
  });

  return {
    vehicle,
    refusal,
    mileageForm,
    isTuvExpired: getTuvStatus(vehicle.tuvValidUntil, today) === 'expired',
  };
}
