import { View } from 'react-native';
import { AppText, FontScaleLimit } from '../shared/components';
import { createStylesHook, RADIUS, SPACING } from '../shared/theme/theme';

interface TabLabelProps {
  title: string;
  color: string;
  badgeCount?: number;
}

/** The tab bar's own badge precedes the title in reading order. This one follows it, as in the spoken label. */
export function TabLabel({ title, color, badgeCount = 0 }: TabLabelProps) {
  const styles = useStyles();
  return (
    <FontScaleLimit value={1}>
      <View style={styles.label}>
        <AppText
          variant="label"
          isCentered
          numberOfLines={1}
          style={[styles.title, { color }]}
        >
          {title}
        </AppText>
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="label" style={styles.badgeText}>
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
    </FontScaleLimit>
  );
}

const useStyles = createStylesHook(colors => ({
  label: { alignSelf: 'stretch' },
  title: { fontSize: 13 },
  // Over the top right corner of the tab's icon.
  badge: {
    position: 'absolute',
    top: -31,
    left: '55%',
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.full,
    backgroundColor: colors.bad.text,
  },
  badgeText: { fontSize: 12, color: colors.inverseText },
}));
