import { memo, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Marker } from 'react-native-maps';
import type {
  MapOverlays,
  MapSurfaceProps,
  UserPosition,
} from '../../components/map/map-surface';
import {
  ClusterSymbol,
  getClusterAppearance,
  PinSymbol,
  PositionDot,
} from '../../components/map/MapSymbols';
import type { ClusterAppearance } from '../../components/map/MapSymbols';
import type { Coordinate } from '../../models';
import { MAP_COLORS } from '../../stylesheets/theme';
import { i18n } from '../../translation';
import { toLatLng } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const POSITION_Z_INDEX = 4;
const SYMBOL_Z_INDEX = 5;
/** Time after layout for the child's SVG icon to be drawn into the marker's bitmap. */
const SNAPSHOT_DELAY_MS = 300;

type ViewMarkerProps = Coordinate & {
  label: string;
  zIndex: number;
  onPress?: () => void;
  children: ReactNode;
};

/** A marker whose bitmap is captured once from `children`; a new appearance needs a new key. */
const ViewMarker = ({
  lat,
  lng,
  label,
  zIndex,
  onPress,
  children,
}: ViewMarkerProps): ReactElement => {
  const [hasLayout, setHasLayout] = useState(false);
  const [isCaptured, setIsCaptured] = useState(false);
  useEffect(() => {
    if (!hasLayout) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsCaptured(true), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasLayout]);
  return (
    <Marker
      coordinate={toLatLng({ lat, lng })}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      zIndex={zIndex}
      tracksViewChanges={!isCaptured}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        {children}
      </View>
    </Marker>
  );
};

type PressProps = Pick<MapSurfaceProps, 'onClusterPress'>;

const ClusterMarker = memo(
  ({
    clusterKey,
    lat,
    lng,
    onClusterPress,
    ...appearance
  }: ClusterAppearance & Coordinate & PressProps & { clusterKey: string }) => (
    <ViewMarker
      key={JSON.stringify([lat, lng, appearance])}
      lat={lat}
      lng={lng}
      label={appearance.label}
      zIndex={SYMBOL_Z_INDEX}
      onPress={() => onClusterPress(clusterKey)}
    >
      <ClusterSymbol {...appearance} />
    </ViewMarker>
  ),
);

export const GoogleClusters = memo(
  ({
    clusters,
    selectedFindId,
    onClusterPress,
  }: Pick<MapOverlays, 'clusters' | 'selectedFindId'> & PressProps) =>
    clusters.map(cluster => (
      <ClusterMarker
        key={cluster.key}
        {...getClusterAppearance(cluster, selectedFindId)}
        clusterKey={cluster.key}
        lat={cluster.coordinate.lat}
        lng={cluster.coordinate.lng}
        onClusterPress={onClusterPress}
      />
    )),
);

export const GooglePin = memo(({ lat, lng }: Coordinate) => (
  <ViewMarker
    key={`${lat},${lng}`}
    lat={lat}
    lng={lng}
    label={i18n.t('map.pin')}
    zIndex={SYMBOL_Z_INDEX}
  >
    <PinSymbol />
  </ViewMarker>
));

/** Drawn by the app, because `showsUserLocation` would start another GPS client. */
export const GooglePosition = memo(
  ({ position }: { position: UserPosition }) => (
    <>
      <Circle
        center={toLatLng(position)}
        radius={position.accuracyM}
        fillColor={MAP_COLORS.accuracyFill}
        strokeWidth={0}
        strokeColor="transparent"
      />
      <ViewMarker
        key={String(position.isStale)}
        lat={position.lat}
        lng={position.lng}
        label={i18n.t('map.position')}
        zIndex={POSITION_Z_INDEX}
      >
        <PositionDot isStale={position.isStale} />
      </ViewMarker>
    </>
  ),
);
