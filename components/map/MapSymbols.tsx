import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import type { Point } from '../../geometry/mercator';
import { commonStyles, MAP_COLORS, SIZES } from '../../stylesheets/theme';
import { MapPinIcon } from '../generic/icons';

/** A touch target whose center, and centered content, is at `point` in the map. */
export const getAnchorStyle = ({ x, y }: Point): ViewStyle[] => [
  styles.anchor,
  commonStyles.centered,
  { transform: [{ translateX: x }, { translateY: y }] },
];

export const PinSymbol = (): ReactElement => (
  <View style={[commonStyles.centered, styles.pin]}>
    <MapPinIcon size={18} color={MAP_COLORS.markerRing} />
  </View>
);

export const PositionDot = ({
  isStale,
}: {
  isStale: boolean;
}): ReactElement => (
  <View style={[commonStyles.centered, styles.halo]}>
    <View style={[styles.position, isStale && styles.stalePosition]} />
  </View>
);

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -SIZES.touchTarget / 2,
    top: -SIZES.touchTarget / 2,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  pin: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: MAP_COLORS.markerRing,
    backgroundColor: MAP_COLORS.footprint,
  },
  // Tells the position from a blue find where the accuracy circle is too small to see.
  halo: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: MAP_COLORS.selectedMarkerRing,
    backgroundColor: MAP_COLORS.accuracyFill,
  },
  position: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: MAP_COLORS.markerRing,
    backgroundColor: MAP_COLORS.position,
  },
  stalePosition: { backgroundColor: MAP_COLORS.stalePosition },
});
