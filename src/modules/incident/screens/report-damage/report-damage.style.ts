import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_SIZE } from '../../../../shared/theme/theme';

export const reportDamageStyles = StyleSheet.create({
  vehicleTile: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  typeGrid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.medium,
  },
  typeTile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.small,
  },
  fullWidthTypeTile: { flexBasis: '100%' },
  lastTypeTile: {
    flexBasis: '100%',
    minHeight: TOUCH_SIZE.button,
    flexDirection: 'row',
    gap: SPACING.medium,
  },
  typeLabel: { flexShrink: 1 },
});
