import { memo, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Marker } from 'react-native-maps';
import type {
  MapOverlays,
  MapPin,
  MapSurfaceProps,
  UserPosition,
} from '../../components/map/map-surface';
import { PinSymbol, PositionDot } from '../../components/map/MapSymbols';
import {
  ClusterSymbol,
  getClusterAppearance,
} from '../../components/map/markers/ClusterSymbol';
import type { ClusterAppearance } from '../../components/map/markers/ClusterSymbol';
import type { Coordinate } from '../../models';
import { MAP_COLORS } from '../../stylesheets/theme';
import { i18n } from '../../translation';
import { toLatLng } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BOTTOM_ANCHOR = { x: 0.5, y: 1 };
const Z_INDEXES = {
  dot: 1,
  stack: 2,
  count: 3,
  full: 4,
  selected: 5,
  position: 6,
  pin: 7,
};
/** Time after layout for the child's SVG icon to be drawn into the marker's bitmap. */
const SNAPSHOT_DELAY_MS = 300;

type PressProps = Pick<MapSurfaceProps, 'onPress'>;

type ViewMarkerProps = Coordinate &
  PressProps & {
    label: string;
    zIndex: number;
    isLifted?: boolean;
    children: ReactNode;
  };

/** A marker whose bitmap is captured once from `children`; a new appearance needs a new key. */
const ViewMarker = ({
  lat,
  lng,
  label,
  zIndex,
  isLifted,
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
      anchor={isLifted ? BOTTOM_ANCHOR : CENTER_ANCHOR}
      accessibilityLabel={label}
      zIndex={zIndex}
      tracksViewChanges={!isCaptured}
      // On iOS a marker's press always moves the camera, so there the map receives it instead.
      tappable={false}
      stopPropagation
      onPress={() => onPress({ lat, lng })}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        {children}
      </View>
    </Marker>
  );
};

const ClusterMarker = memo(
  ({
    lat,
    lng,
    onPress,
    ...appearance
  }: ClusterAppearance & Coordinate & PressProps) => (
    <ViewMarker
      key={JSON.stringify(appearance)}
      lat={lat}
      lng={lng}
      label={appearance.label}
      zIndex={Z_INDEXES[appearance.variant]}
      isLifted={appearance.isLifted}
      onPress={onPress}
    >
      <ClusterSymbol {...appearance} />
    </ViewMarker>
  ),
);

export const GoogleClusters = memo(
  ({ clusters, onPress }: Pick<MapOverlays, 'clusters'> & PressProps) =>
    clusters.map(cluster => (
      <ClusterMarker
        key={cluster.key}
        {...getClusterAppearance(cluster)}
        lat={cluster.coordinate.lat}
        lng={cluster.coordinate.lng}
        onPress={onPress}
      />
    )),
);

export const GooglePin = memo(
  ({ lat, lng, label, onPress }: MapPin & PressProps) => (
    <ViewMarker
      lat={lat}
      lng={lng}
      label={label}
      zIndex={Z_INDEXES.pin}
      onPress={onPress}
    >
      <PinSymbol />
    </ViewMarker>
  ),
);

/** Drawn by the app, because `showsUserLocation` would start another GPS client. */
export const GooglePosition = memo(
  ({ position, onPress }: { position: UserPosition } & PressProps) => (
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
        zIndex={Z_INDEXES.position}
        onPress={onPress}
      >
        <PositionDot isStale={position.isStale} />
      </ViewMarker>
    </>
  ),
);
