import { memo, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { Point } from '../../../geometry/mercator';
import { commonStyles, SIZES } from '../../../stylesheets/theme';
import { Touchable } from '../../generic/Touchable';
import { toScreenPoint } from '../camera';
import type { MapCamera } from '../camera';
import type { FindCluster, MapSurfaceProps } from '../map-surface';
import { getAnchorStyle, PinSymbol, PositionDot } from '../MapSymbols';
import {
  ClusterSymbol,
  getClusterAppearance,
  LIFT_DP,
} from '../markers/ClusterSymbol';
import type { ClusterAppearance } from '../markers/ClusterSymbol';

const TARGET_RADIUS_DP = SIZES.touchTarget / 2;
const NO_OFFSET: Point = { x: 0, y: 0 };

type ClusterButtonProps = ClusterAppearance & {
  clusterKey: string;
  /** `offset` is from the center of the button; it is zero for a keyboard or a screen reader. */
  onPress: (clusterKey: string, offset: Point) => void;
};

const ClusterButton = memo(
  ({ clusterKey, onPress, ...appearance }: ClusterButtonProps) => {
    const offsetRef = useRef(NO_OFFSET);
    return (
      <Touchable
        aria-label={appearance.label}
        style={[commonStyles.centered, styles.target]}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          offsetRef.current = {
            x: nativeEvent.locationX - TARGET_RADIUS_DP,
            y: nativeEvent.locationY - TARGET_RADIUS_DP,
          };
          return false;
        }}
        onPress={() => {
          onPress(clusterKey, offsetRef.current);
          offsetRef.current = NO_OFFSET;
        }}
      >
        <View style={[styles.passive, appearance.isLifted && styles.lifted]}>
          <ClusterSymbol {...appearance} />
        </View>
      </Touchable>
    );
  },
);

type Props = Pick<MapSurfaceProps, 'layout' | 'overlays'> & {
  camera: MapCamera;
  /** Receives the pressed point, because the touch targets of dots overlap. */
  onPress: (point: Point) => void;
};

export const GridMarkers = ({
  camera,
  layout,
  overlays,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { clusters, pin, position } = overlays;
  const appearances = useMemo(
    () => clusters.map(getClusterAppearance),
    [clusters],
  );
  const getButtonCenter = ({ coordinate, isLifted }: FindCluster): Point => {
    const { x, y } = toScreenPoint(coordinate, camera, layout);
    return { x, y: isLifted ? y - LIFT_DP : y };
  };
  const handlePress = useLatestCallback((clusterKey: string, offset: Point) => {
    const cluster = clusters.find(({ key }) => key === clusterKey);
    if (cluster) {
      const { x, y } = getButtonCenter(cluster);
      onPress({ x: x + offset.x, y: y + offset.y });
    }
  });
  return (
    <>
      {clusters.map((cluster, index) => (
        <View
          key={cluster.key}
          style={getAnchorStyle(getButtonCenter(cluster))}
        >
          <ClusterButton
            {...appearances[index]}
            clusterKey={cluster.key}
            onPress={handlePress}
          />
        </View>
      ))}
      {position && (
        <View
          style={[
            getAnchorStyle(toScreenPoint(position, camera, layout)),
            styles.passive,
          ]}
        >
          <View role="img" aria-label={t('map.position')}>
            <PositionDot isStale={position.isStale} />
          </View>
        </View>
      )}
      {pin && (
        <View
          role="img"
          aria-label={pin.label}
          style={[
            getAnchorStyle(toScreenPoint(pin, camera, layout)),
            styles.passive,
          ]}
        >
          <PinSymbol />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  lifted: { position: 'absolute', bottom: TARGET_RADIUS_DP - LIFT_DP },
  passive: { pointerEvents: 'none' },
});
