import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  isNoteValid,
  NoteField,
  Plate,
  Screen,
  ScreenHeader,
  WrapRow,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { MileageField } from '../../../vehicle/components/mileage-field.component';
import {
  selectActiveShift,
  type ActiveShift,
} from '../../store/active-shift.selector';
import { useCheckOutViewModel } from './check-out.view-model';

function CheckOutForm({ shift }: { shift: ActiveShift }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const { vehicle, mileageForm, duration, notes, changeNotes } =
    useCheckOutViewModel(shift);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shift.checkOut.title')}
          subtitle={t('shift.checkOut.subtitle')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          isMainAction
          icon="stop"
          label={t('shift.endShift')}
          isDisabled={!isNoteValid(notes)}
          isBusy={mileageForm.isSaving}
          onPress={mileageForm.submitForm}
        />
      }
    >
      <Card>
        <WrapRow>
          <Plate plate={shift.plate} />
          <AppText variant="strong">{vehicle?.model}</AppText>
        </WrapRow>
        <DetailRow
          label={t('shift.checkOut.started')}
          value={formatDateTime(shift.startedAt)}
        />
        <DetailRow
          label={t('shift.checkOut.duration')}
          value={t('shift.checkOut.durationValue', duration)}
        />
        {shift.startMileageKm != null && (
          <DetailRow
            label={t('shift.checkOut.startMileage')}
            value={t('mileage.distance', { km: shift.startMileageKm })}
          />
        )}
      </Card>
      <MileageField form={mileageForm} label={t('shift.checkOut.endMileage')} />
      <NoteField
        label={t('shift.checkOut.notes')}
        placeholder={t('shift.checkOut.notesPlaceholder')}
        value={notes}
        onChangeText={changeNotes}
      />
    </Screen>
  );
}

export function CheckOutScreen() {
  // Kept from the first render: if dispatch closes the shift meanwhile, the notes and mileage still count.
  const [shift] = useState(useSelector(selectActiveShift));
  return shift && <CheckOutForm shift={shift} />;
}
