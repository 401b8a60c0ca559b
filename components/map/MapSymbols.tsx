import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarkerStyle } from '../../models';
import { commonStyles, MAP_COLORS, SIZES } from '../../stylesheets/theme';
import { i18n } from '../../translation';
import { getFindName } from '../../translation/find-name';
import { AppText } from '../generic/AppText';
import { MapPinIcon } from '../generic/icons';
import { MarkerDisc } from '../finds/MarkerDisc';
import type { FindCluster } from './map-surface';

/** Each symbol is a square of this size, centred on its coordinate. */
export const SYMBOL_SIZE_DP = SIZES.touchTarget;

/** Primitives only, so that a memoized marker can compare them. */
export type ClusterAppearance = MarkerStyle & {
  label: string;
  findCount: number;
  isSelected: boolean;
};

export const getClusterAppearance = (
  { markers }: FindCluster,
  selectedFindId: string | null,
): ClusterAppearance => ({
  markerColor: markers[0].markerColor,
  markerIcon: markers[0].markerIcon,
  label:
    markers.length === 1
      ? getFindName(markers[0])
      : i18n.t('counts.finds', { count: markers.length }),
  findCount: markers.length,
  isSelected: markers.some(marker => marker.id === selectedFindId),
});

export const ClusterSymbol = ({
  markerColor,
  markerIcon,
  findCount,
  isSelected,
}: ClusterAppearance): ReactElement => (
  <View
    style={[
      commonStyles.centered,
      styles.symbol,
      isSelected && styles.selected,
    ]}
  >
    {findCount === 1 ? (
      <MarkerDisc
        markerColor={markerColor}
        markerIcon={markerIcon}
        size={isSelected ? 38 : 30}
      />
    ) : (
      <View style={[commonStyles.centered, styles.disc]}>
        <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
          {findCount}
        </AppText>
      </View>
    )}
  </View>
);

export const PinSymbol = (): ReactElement => (
  <View style={[commonStyles.centered, styles.symbol]}>
    <View style={[commonStyles.centered, styles.disc, styles.pin]}>
      <MapPinIcon size={18} color={MAP_COLORS.markerRing} />
    </View>
  </View>
);

/** Smaller than `SYMBOL_SIZE_DP`, so that it does not take the taps of a find beneath it. */
export const PositionDot = ({
  isStale,
}: {
  isStale: boolean;
}): ReactElement => (
  <View style={[styles.position, isStale && styles.stalePosition]} />
);

const styles = StyleSheet.create({
  symbol: {
    width: SYMBOL_SIZE_DP,
    height: SYMBOL_SIZE_DP,
    borderRadius: SYMBOL_SIZE_DP / 2,
  },
  selected: { backgroundColor: MAP_COLORS.selectedMarkerRing },
  disc: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 3,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: MAP_COLORS.markerRing,
    backgroundColor: MAP_COLORS.cluster,
  },
  pin: { backgroundColor: MAP_COLORS.footprint },
  position: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: MAP_COLORS.markerRing,
    backgroundColor: MAP_COLORS.position,
  },
  stalePosition: { backgroundColor: MAP_COLORS.stalePosition },
});
