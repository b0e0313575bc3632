import {
  createStylesHook,
  FIXED_COLORS,
  RADIUS,
  SPACING,
} from '../../../../shared/theme/theme';

export const useProofSignatureStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flex: 1,
    gap: SPACING.medium,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.medium,
  },
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: FIXED_COLORS.white,
  },
  // Laid over the pad, because resizing the pad can erase its drawing.
  refusal: {
    position: 'absolute',
    left: SPACING.small,
    right: SPACING.small,
    bottom: SPACING.small,
    pointerEvents: 'none',
  },
}));
