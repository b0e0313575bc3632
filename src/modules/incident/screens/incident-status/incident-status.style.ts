import { StyleSheet } from 'react-native';
import { SPACING } from '../../../../shared/theme/theme';

export const incidentStatusStyles = StyleSheet.create({
  step: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
  },
  stepText: { flex: 1 },
});
