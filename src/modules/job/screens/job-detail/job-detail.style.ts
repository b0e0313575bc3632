import {
  createStylesHook,
  RADIUS,
  SPACING,
} from '../../../../shared/theme/theme';

export const useJobDetailStyles = createStylesHook(colors => ({
  map: {
    height: 180,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutral.tint,
  },
  stop: { flexDirection: 'row', alignItems: 'center' },
  sequence: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.full,
  },
  stopText: { flex: 1, gap: 6 },
}));
