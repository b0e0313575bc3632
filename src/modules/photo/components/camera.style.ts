import { StyleSheet } from 'react-native';
import {
  FIXED_COLORS,
  RADIUS,
  SPACING,
  TOUCH_SIZE,
} from '../../../shared/theme/theme';

export const cameraStyles = StyleSheet.create({
  page: { flex: 1, backgroundColor: FIXED_COLORS.camera },
  text: { color: FIXED_COLORS.white },
  header: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.card,
    paddingBottom: SPACING.medium,
    backgroundColor: FIXED_COLORS.cameraScrim,
  },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  titles: { flex: 1 },
  controlSize: { width: TOUCH_SIZE.button, height: TOUCH_SIZE.button },
  control: { backgroundColor: FIXED_COLORS.cameraControl },
  activeTorch: { backgroundColor: FIXED_COLORS.accent },
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.medium,
  },
  hint: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.sheet,
    backgroundColor: FIXED_COLORS.cameraScrim,
  },
  hintText: { flexShrink: 1, color: FIXED_COLORS.white },
});
