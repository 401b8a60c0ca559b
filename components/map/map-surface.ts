import type { Ref } from 'react';
import type { Coordinate, MapStyle } from '../../models';
import type { FindMarker } from '../../models/find';
import type { MapCamera, MapLayout } from './camera';
import type { DrawnLayer } from './layers/map-layer';

export type FindCluster = {
  key: string;
  coordinate: Coordinate;
  markers: FindMarker[];
};

export type UserPosition = Coordinate & { accuracyM: number; isStale: boolean };

export type MapOverlays = {
  layers: DrawnLayer[];
  clusters: FindCluster[];
  selectedFindId: string | null;
  pin: Coordinate | null;
  position: UserPosition | null;
};

export type MapSurfaceHandle = {
  moveCamera: (changes: Partial<MapCamera>, isAnimated: boolean) => void;
};

/** What `MapView` requires of the provider's map and of `GridMap`. Callbacks keep their identity. */
export type MapSurfaceProps = {
  ref: Ref<MapSurfaceHandle>;
  layout: MapLayout;
  initialCamera: MapCamera;
  mapStyle: MapStyle;
  overlays: MapOverlays;
  /** False while another screen covers the map, or the app is in the background. */
  isVisible: boolean;
  /** The surface draws overlays and accepts `moveCamera` from now on. */
  onReady: () => void;
  onCameraChange: (camera: MapCamera) => void;
  onGestureStart: () => void;
  /** Follows the `onCameraChange` of the gesture's final camera. */
  onGestureEnd: () => void;
  onPress: () => void;
  onLongPress: (coordinate: Coordinate) => void;
  onClusterPress: (clusterKey: string) => void;
};
