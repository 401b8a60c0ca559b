import { createThemedStyles, SIZES } from './theme';

export const useFieldStyles = createThemedStyles(theme => ({
  box: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: theme.fieldBorder,
  },
  text: { color: theme.text },
  multiline: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
  invalid: { borderColor: theme.error, borderWidth: 2, paddingHorizontal: 11 },
}));
