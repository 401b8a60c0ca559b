import type { Ref } from 'react';
import type { MarkerCluster } from '../../geometry/rendering/marker-clusters';
import type { Coordinate, MapStyle } from '../../models';
import type { FindMarker } from '../../models/find';
import type { MapCamera, MapLayout } from './camera';
import type { DrawnLayer } from './layers/map-layer';

/** A lifted marker is drawn above its coordinate, on a stem, because the position is there. */
export type FindCluster = MarkerCluster<FindMarker> & { isLifted?: boolean };

export type MapPin = Coordinate & { label: string };

export type UserPosition = Coordinate & { accuracyM: number; isStale: boolean };

export type MapOverlays = {
  layers: DrawnLayer[];
  /** From the bottom up, and all beneath the position. */
  clusters: FindCluster[];
  pin: MapPin | null;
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
  /** The surface draws overlays and accepts `moveCamera` from now on. */
  onReady: () => void;
  onCameraChange: (camera: MapCamera) => void;
  onGestureStart: () => void;
  /** Follows the `onCameraChange` of the gesture's final camera. */
  onGestureEnd: (isPinch: boolean) => void;
  /** Also called for a press on a marker. */
  onPress: (coordinate: Coordinate) => void;
  onLongPress: (coordinate: Coordinate) => void;
};
