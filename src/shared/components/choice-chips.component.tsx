import { View } from 'react-native';
import { createStylesHook, RADIUS, SPACING, TOUCH_SIZE } from '../theme/theme';
import { AppText } from './app-text.component';
import { useIsLargeText } from './font-scale-limit.component';
import { Touchable } from './touchable.component';

interface ChoiceChipsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
  /** Gives the chips equal widths, unless large text needs more. */
  isTwoColumn?: boolean;
}

/** The chips wrap, so that none is hidden behind a swipe. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  isTwoColumn = false,
}: ChoiceChipsProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[
              styles.chip,
              isTwoColumn && !isLargeText && styles.halfWidthChip,
              isSelected && styles.selectedChip,
            ]}
          >
            <AppText
              variant="label"
              isCentered
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    // At most three in a row, so that five chips leave none alone.
    minWidth: '28%',
    minHeight: TOUCH_SIZE.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  halfWidthChip: { flexBasis: '40%', minHeight: TOUCH_SIZE.button },
  selectedChip: {
    borderColor: colors.brand.text,
    backgroundColor: colors.brand.text,
  },
  selectedLabel: { color: colors.inverseText },
}));
