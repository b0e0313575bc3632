import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement.hook';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  TOUCH_SIZE,
  useColors,
} from '../theme/theme';
import { AppText } from './app-text.component';
import { MAX_FONT_SCALE } from './font-scale-limit.component';
import { Icon, type IconName } from './icon.component';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  accessory,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color={colors.softText} size={20} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.softText}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {accessory}
      </View>
      {error ? (
        <AppText variant="label" tone="bad" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focusedBox: {
    borderColor: colors.brand.text,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.brand.text,
  },
  invalidBox: { borderColor: colors.bad.text, outlineColor: colors.bad.text },
  // The box shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE.button,
    paddingHorizontal: 0,
    fontSize: 17,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 104,
    maxHeight: 180,
    paddingVertical: SPACING.medium,
    textAlignVertical: 'top',
  },
}));
