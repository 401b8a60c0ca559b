import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { getInnerHeightDp } from './camera';
import type { MapLayout, MapPadding } from './camera';
import type { ScreenRect } from './camera-fit';
import { useMapButtonSize } from './MapButton';
import { SCALE_CORNER_SIZE } from './ScaleBar';

const INSET_DP = 12;
const GAP_DP = 8;

type Size = { width: number; height: number };
type ControlSizes = Record<'notes' | 'buttons' | 'action', Size>;

const EMPTY_SIZE: Size = { width: 0, height: 0 };
const LOGO_SIZE: Size = { width: 66, height: 16 };

export type ControlLayout = {
  sizes: ControlSizes;
  /** The parts of the map that the controls cover. */
  listRects: (layout: MapLayout) => ScreenRect[];
  measureControl: (name: keyof ControlSizes, event: LayoutChangeEvent) => void;
};

export const useControlLayout = (isEmbedded: boolean): ControlLayout => {
  const isFocused = useIsFocused();
  const [sizes, setSizes] = useState<ControlSizes>({
    notes: EMPTY_SIZE,
    buttons: EMPTY_SIZE,
    action: EMPTY_SIZE,
  });
  const corners = [
    { size: sizes.notes, isRight: false, isBottom: false },
    { size: sizes.buttons, isRight: true, isBottom: false },
    {
      size: isEmbedded ? LOGO_SIZE : SCALE_CORNER_SIZE,
      isRight: false,
      isBottom: true,
    },
    { size: sizes.action, isRight: true, isBottom: true },
  ];
  return {
    sizes,
    listRects: ({ width, height, padding }) =>
      corners
        .filter(({ size }) => size.width > 0 && size.height > 0)
        .map(({ size, isRight, isBottom }) => ({
          left: isRight ? width - INSET_DP - size.width : 0,
          right: isRight ? width : INSET_DP + size.width,
          top: isBottom ? height - padding.bottom - INSET_DP - size.height : 0,
          bottom: isBottom ? height : padding.top + GAP_DP + size.height,
        })),
    measureControl: (name, { nativeEvent: { layout } }) => {
      // A hidden screen can report empty frames.
      if (isFocused || layout.width > 0) {
        setSizes(current => ({
          ...current,
          [name]: {
            width: Math.round(layout.width),
            height: Math.round(layout.height),
          },
        }));
      }
    },
  };
};

type Props = {
  padding: MapPadding;
  /** Undefined until the map has been measured. */
  mapHeightDp: number | undefined;
  controlLayout: ControlLayout;
  notes: ReactNode;
  buttons: ReactNode;
  action: ReactNode;
};

/** The controls in the corners of the area inside the padding. */
export const MapControls = ({
  padding,
  mapHeightDp,
  controlLayout: { sizes, measureControl },
  ...props
}: Props): ReactElement => {
  const windowHeightDp = useWindowDimensions().height;
  const maxButtonsHeightDp =
    getInnerHeightDp({ height: mapHeightDp ?? windowHeightDp, padding }) -
    2 * GAP_DP -
    (props.action ? sizes.action.height + INSET_DP : 0);
  // On a lower map, a row of buttons would cover the position at its center.
  const hasRoomForButtons = maxButtonsHeightDp >= useMapButtonSize() + INSET_DP;
  return (
    <View style={[styles.controls, padding]}>
      <View
        style={styles.notes}
        onLayout={event => measureControl('notes', event)}
      >
        {props.notes}
      </View>
      <View
        style={[styles.buttons, { maxHeight: Math.max(0, maxButtonsHeightDp) }]}
        onLayout={event => measureControl('buttons', event)}
      >
        {hasRoomForButtons && props.buttons}
      </View>
      <View
        style={styles.action}
        onLayout={event => measureControl('action', event)}
      >
        {props.action}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: GAP_DP,
    paddingTop: GAP_DP,
    paddingLeft: GAP_DP,
    paddingRight: INSET_DP,
    pointerEvents: 'box-none',
  },
  notes: {
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: GAP_DP,
    pointerEvents: 'none',
  },
  // Wraps into further columns where banners or the sheet leave too little height for one.
  buttons: { flexWrap: 'wrap-reverse', gap: GAP_DP, pointerEvents: 'box-none' },
  action: { position: 'absolute', right: INSET_DP, bottom: INSET_DP },
});
