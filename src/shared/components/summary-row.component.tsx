import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useColors, type Tone } from '../theme/theme';
import { AppText } from './app-text.component';
import { Card } from './card.component';
import { useIsLargeText } from './font-scale-limit.component';
import { Icon, IconCircle, type IconName } from './icon.component';

export interface SummaryRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleVariant?: 'strong' | 'heading';
  /** Shown after the text, or under it when both do not fit. */
  accessory?: ReactNode;
  hasChevron?: boolean;
}

export function SummaryRow({
  title,
  subtitle,
  icon,
  tone,
  titleVariant = 'strong',
  accessory,
  hasChevron = false,
}: SummaryRowProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && !isLargeText && <IconCircle name={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant={titleVariant}>{title}</AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {accessory}
      </View>
      {hasChevron && <Icon name="chevron-forward" color={colors.softText} />}
    </View>
  );
}

/** A card that opens another screen. */
export function LinkCard({
  onPress,
  ...rowProps
}: SummaryRowProps & { onPress(): void }) {
  return (
    <Card onPress={onPress}>
      <SummaryRow hasChevron {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  // No flexGrow: Yoga gives a row's only flexible child a basis of 0, and the row would never wrap.
  text: { flexShrink: 1, gap: 2 },
});
