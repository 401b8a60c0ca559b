import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_SIZES_DP } from '../../../geometry/rendering/marker-clusters';
import type { MarkerVariant } from '../../../geometry/rendering/marker-clusters';
import type { MarkerStyle } from '../../../models';
import { commonStyles, MAP_COLORS } from '../../../stylesheets/theme';
import { i18n } from '../../../translation';
import { getFindName } from '../../../translation/find-name';
import { MarkerDisc } from '../../finds/MarkerDisc';
import { AppText } from '../../generic/AppText';
import type { FindCluster } from '../map-surface';

/** From a lifted marker's coordinate up to the center of its disc. */
export const LIFT_DP = 36;

/** Primitives only, so that a memoized marker can compare them. */
export type ClusterAppearance = MarkerStyle & {
  variant: MarkerVariant;
  /** The color of a stack's lower dot. */
  secondColor: string;
  label: string;
  findCount: number;
  isLifted: boolean;
};

export const getClusterAppearance = ({
  markers,
  variant,
  isLifted = false,
}: FindCluster): ClusterAppearance => ({
  variant,
  markerColor: markers[0].markerColor,
  markerIcon: markers[0].markerIcon,
  secondColor: markers[markers.length - 1].markerColor,
  label:
    markers.length === 1
      ? getFindName(markers[0])
      : i18n.t('counts.finds', { count: markers.length }),
  findCount: markers.length,
  isLifted,
});

const ClusterDisc = ({
  variant,
  markerColor,
  markerIcon,
  secondColor,
  findCount,
}: ClusterAppearance): ReactElement => {
  switch (variant) {
    case 'selected':
      return (
        <View style={[commonStyles.centered, styles.selected]}>
          <MarkerDisc
            markerColor={markerColor}
            markerIcon={markerIcon}
            size={MARKER_SIZES_DP.selected - 6}
          />
        </View>
      );
    case 'full':
      return (
        <MarkerDisc
          markerColor={markerColor}
          markerIcon={markerIcon}
          size={MARKER_SIZES_DP.full}
        />
      );
    case 'dot':
      return <View style={[styles.dot, { backgroundColor: markerColor }]} />;
    case 'stack':
      return (
        <View style={styles.stack}>
          <View
            style={[
              styles.dot,
              styles.lowerDot,
              { backgroundColor: secondColor },
            ]}
          />
          <View
            style={[
              styles.dot,
              styles.upperDot,
              { backgroundColor: markerColor },
            ]}
          />
        </View>
      );
    case 'count':
      return (
        <View style={[commonStyles.centered, styles.count]}>
          <AppText
            variant="badge"
            allowFontScaling={false}
            style={styles.countText}
          >
            {findCount < 1000
              ? findCount
              : i18n.t('map.thousands', {
                  thousands: Math.floor(findCount / 1000),
                })}
          </AppText>
        </View>
      );
  }
};

/** Its coordinate is at its center, or at the middle of its lower edge if it is lifted. */
export const ClusterSymbol = (appearance: ClusterAppearance): ReactElement =>
  appearance.isLifted ? (
    <View style={commonStyles.centered}>
      <ClusterDisc {...appearance} />
      <View
        style={[
          styles.stem,
          {
            height: LIFT_DP - MARKER_SIZES_DP[appearance.variant] / 2,
            backgroundColor: appearance.markerColor,
          },
        ]}
      />
    </View>
  ) : (
    <ClusterDisc {...appearance} />
  );

const getCircleStyle = (
  sizeDp: number,
): { width: number; height: number; borderRadius: number } => ({
  width: sizeDp,
  height: sizeDp,
  borderRadius: sizeDp / 2,
});

const styles = StyleSheet.create({
  selected: {
    ...getCircleStyle(MARKER_SIZES_DP.selected),
    backgroundColor: MAP_COLORS.selectedMarkerRing,
  },
  dot: {
    ...getCircleStyle(MARKER_SIZES_DP.dot),
    borderWidth: 1.5,
    borderColor: MAP_COLORS.markerRing,
  },
  stack: { width: MARKER_SIZES_DP.stack, height: MARKER_SIZES_DP.stack },
  lowerDot: { position: 'absolute', top: 0, right: 0 },
  upperDot: { position: 'absolute', bottom: 0, left: 0 },
  count: {
    ...getCircleStyle(MARKER_SIZES_DP.count),
    borderWidth: 1,
    borderColor: MAP_COLORS.cluster,
    backgroundColor: MAP_COLORS.markerRing,
  },
  countText: {
    color: MAP_COLORS.cluster,
    fontSize: 10,
    lineHeight: 12,
    letterSpacing: -0.6,
  },
  stem: {
    width: 5,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: MAP_COLORS.markerRing,
  },
});
