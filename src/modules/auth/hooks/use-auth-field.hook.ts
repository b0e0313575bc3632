import { MIN_PASSWORD_LENGTH } from '@vanround/contract';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type AuthFieldName =
  'username' | 'password' | 'newPassword' | 'repeatedPassword';

/** Returns the `TextField` props of a form field, with its error in the driver's language. */
export function useAuthField<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPath<Values> & AuthFieldName,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey: AuthFieldName | 'tooLong' =
    fieldState.error?.type === 'too_big' ? 'tooLong' : name;
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error:
      fieldState.error &&
      t(`auth.fieldError.${errorKey}`, { min: MIN_PASSWORD_LENGTH }),
  };
}
