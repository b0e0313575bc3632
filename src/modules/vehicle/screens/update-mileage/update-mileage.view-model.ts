import type { Vehicle } from '@vanround/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../../shared/components';
import { useLeaveConfirmation } from '../../../../shared/hooks/use-leave-confirmation.hook';
import { useDriverContext } from '../../../sync/context/driver.context';
import { useMileageForm } from '../../hooks/use-mileage-form.hook';
import { submitMileage } from '../../services/mileage.service';

export function useUpdateMileageViewModel(vehicle: Vehicle) {
  const { t } = useTranslation();
  const context = useDriverContext();
  const [text, setText] = useState('');
  const { leaveScreen, ...leaveConfirmation } = useLeaveConfirmation(
    text.trim() !== '',
  );

  const form = useMileageForm({
    text,
    onChangeText: setText,
    limits: { currentKm: vehicle.mileageKm },
    async save(km) {
      if (km === null) {
        return;
      }
      const refusal = await submitMileage(context, vehicle.id, km);
      if (refusal) {
        showToast('bad', t(`reasons.${refusal}`));
        return;
      }
      showToast('good', t('vehicle.mileage.saved'));
      leaveScreen();
    },
  });

  return { form, ...leaveConfirmation };
}
