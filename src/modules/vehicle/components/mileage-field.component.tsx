import { MAX_MILEAGE_INCREASE_KM } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  MAX_FIXED_FONT_SCALE,
  Sheet,
  TextField,
  type TextFieldProps,
} from '../../../shared/components';
import type { MileageForm } from '../hooks/use-mileage-form.hook';

export function MileageField({
  form,
  ...fieldProps
}: { form: MileageForm } & TextFieldProps) {
  const { t } = useTranslation();
  const { input, kmToConfirm } = form;
  const { currentKm, startKm } = form.limits;
  const error =
    input.status === 'refused' && form.isErrorVisible
      ? t(`mileage.error.${input.reason}`, {
          currentKm,
          startKm,
          maxIncreaseKm: MAX_MILEAGE_INCREASE_KM,
        })
      : undefined;

  return (
    <>
      <TextField
        {...fieldProps}
        ref={form.inputRef}
        value={form.text}
        onChangeText={form.onChangeText}
        onBlur={form.validateField}
        keyboardType="number-pad"
        // iOS's number pad has no return key. This label adds a button above it.
        inputAccessoryViewButtonLabel={t('common.done')}
        error={error}
        hint={t('mileage.lastReading', { km: currentKm })}
        style={styles.input}
        accessory={
          <AppText tone="neutral" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {input.status === 'valid'
              ? t('mileage.unitWithIncrease', { km: input.km - currentKm })
              : t('mileage.unit')}
          </AppText>
        }
      />
      {kmToConfirm !== null && (
        <Sheet
          title={t('mileage.confirm.title', { km: kmToConfirm })}
          message={t('mileage.confirm.message', {
            km: kmToConfirm - currentKm,
          })}
          closeLabel={t('mileage.confirm.change')}
          onClose={form.cancelConfirmation}
        >
          <Button
            icon="checkmark"
            label={t('mileage.confirm.accept')}
            onPress={form.confirmMileage}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 20, fontWeight: '700' },
});
