import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from './camera';
import { ESTIMATED_SHEET_HEIGHT_DP } from './MapSheet';

const ESTIMATED_HEADER_HEIGHT_DP = 68;

/** A full-screen map's padding, with the `onHeightChange` of its `MapHeader` and its `MapSheet`. */
export const useMapPadding = (): {
  padding: MapPadding;
  setHeaderHeight: (heightDp: number) => void;
  setSheetHeight: (heightDp: number) => void;
} => {
  const insets = useSafeAreaInsets();
  const [top, setHeaderHeight] = useState(
    insets.top + ESTIMATED_HEADER_HEIGHT_DP,
  );
  const [bottom, setSheetHeight] = useState(
    insets.bottom + ESTIMATED_SHEET_HEIGHT_DP,
  );
  return { padding: { top, bottom }, setHeaderHeight, setSheetHeight };
};
