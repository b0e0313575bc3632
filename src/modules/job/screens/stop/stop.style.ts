import {
  createStylesHook,
  FIXED_COLORS,
  RADIUS,
  SPACING,
} from '../../../../shared/theme/theme';

export const useStopStyles = createStylesHook(colors => ({
  // Large text wraps a row into a column.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
  addProof: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.card,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
  proofHeading: { flexDirection: 'row', alignItems: 'center' },
  proofText: { flex: 1 },
  photo: {
    height: 200,
    borderRadius: RADIUS.button,
    backgroundColor: FIXED_COLORS.camera,
  },
  signature: {
    height: 120,
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: FIXED_COLORS.white,
  },
}));
