import { StyleSheet } from 'react-native';
import { SPACING } from '../../../../shared/theme/theme';

export const reportDamageStyles = StyleSheet.create({
  vehicleTile: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  typeGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  typeTile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.medium,
  },
  fullWidthTypeTile: { flexBasis: '100%' },
});
