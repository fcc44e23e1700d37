import { createThemedStyles } from './theme';
import { RADIUS, SIZES, SPACING } from './tokens';

export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md - 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selectBox: { paddingLeft: SPACING.lg, paddingVertical: SPACING.xs },
  fill: { flexGrow: 1, flexShrink: 1 },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.red },
}));
