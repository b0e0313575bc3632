import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  TextField,
  type TextFieldProps,
} from '../../../shared/components';
import { useColors } from '../../../shared/theme/theme';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      // Phones are shared, so the system must not offer to save the password.
      autoComplete="off"
      importantForAutofill="no"
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('auth.hidePassword') : t('auth.showPassword')}
          color={colors.softText}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -10 } });
