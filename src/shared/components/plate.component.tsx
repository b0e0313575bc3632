import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, SPACING } from '../theme/theme';
import { AppText } from './app-text.component';

export function Plate({ plate }: { plate: string }) {
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <AppText variant="heading" style={styles.text}>
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: FIXED_COLORS.ink,
    backgroundColor: FIXED_COLORS.white,
  },
  band: { width: 11, backgroundColor: FIXED_COLORS.plateBand },
  text: {
    flexShrink: 1,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    fontWeight: '800',
    color: FIXED_COLORS.ink,
  },
});
