import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH_DP = 370;

/** True on a small phone, or when large system text leaves as little room. */
export const useIsNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH_DP;
};
