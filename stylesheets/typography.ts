import { StyleSheet } from 'react-native';

const REGULAR = 'Inter-Regular';
const SEMIBOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

export const textStyles = StyleSheet.create({
  title: { fontFamily: BOLD, fontSize: 24, lineHeight: 30 },
  brand: { fontFamily: BOLD, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  /** No `lineHeight`: it moves a `TextInput`'s text off centre on iOS. */
  input: { fontFamily: REGULAR, fontSize: 16 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  value: {
    fontFamily: SEMIBOLD,
    fontSize: 16,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  metric: {
    fontFamily: BOLD,
    fontSize: 26,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  },
});

export type TextVariant = keyof typeof textStyles;
