import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import type { Coordinate } from '../../../models';
import { commonStyles } from '../../../stylesheets/theme';
import { Touchable } from '../../generic/Touchable';
import { toScreenPoint } from '../camera';
import type { MapCamera } from '../camera';
import type { MapSurfaceProps } from '../map-surface';
import {
  ClusterSymbol,
  getClusterAppearance,
  PinSymbol,
  PositionDot,
  SYMBOL_SIZE_DP,
} from '../MapSymbols';
import type { ClusterAppearance } from '../MapSymbols';

type Props = Pick<MapSurfaceProps, 'layout' | 'overlays' | 'onClusterPress'> & {
  camera: MapCamera;
};

type ClusterButtonProps = ClusterAppearance &
  Pick<Props, 'onClusterPress'> & { clusterKey: string };

const ClusterButton = memo(
  ({ clusterKey, onClusterPress, ...appearance }: ClusterButtonProps) => (
    <Touchable
      aria-label={appearance.label}
      onPress={() => onClusterPress(clusterKey)}
    >
      <ClusterSymbol {...appearance} />
    </Touchable>
  ),
);

export const GridMarkers = ({
  camera,
  layout,
  overlays,
  onClusterPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { clusters, selectedFindId, pin, position } = overlays;
  const appearances = useMemo(
    () =>
      clusters.map(cluster => getClusterAppearance(cluster, selectedFindId)),
    [clusters, selectedFindId],
  );
  const getAnchorStyle = (coordinate: Coordinate): ViewStyle[] => {
    const { x, y } = toScreenPoint(coordinate, camera, layout);
    return [
      styles.anchor,
      commonStyles.centered,
      { transform: [{ translateX: x }, { translateY: y }] },
    ];
  };
  return (
    <>
      {position && (
        <View
          role="img"
          aria-label={t('map.position')}
          style={[getAnchorStyle(position), styles.passive]}
        >
          <PositionDot isStale={position.isStale} />
        </View>
      )}
      {clusters.map((cluster, index) => (
        <View key={cluster.key} style={getAnchorStyle(cluster.coordinate)}>
          <ClusterButton
            {...appearances[index]}
            clusterKey={cluster.key}
            onClusterPress={onClusterPress}
          />
        </View>
      ))}
      {pin && (
        <View
          role="img"
          aria-label={t('map.pin')}
          style={[getAnchorStyle(pin), styles.passive]}
        >
          <PinSymbol />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -SYMBOL_SIZE_DP / 2,
    top: -SYMBOL_SIZE_DP / 2,
    width: SYMBOL_SIZE_DP,
    height: SYMBOL_SIZE_DP,
  },
  passive: { pointerEvents: 'none' },
});
