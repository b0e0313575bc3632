import { StyleSheet } from 'react-native';
import { FIXED_COLORS, RADIUS } from '../../../../shared/theme/theme';

export const checkInStyles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.cameraControl,
  },
  doneSegment: { backgroundColor: FIXED_COLORS.cameraDone },
  currentSegment: { backgroundColor: FIXED_COLORS.white },
});
