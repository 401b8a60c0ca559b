import type { ReactNode } from 'react';
import type { Bounds, Coordinate, MapStyle } from '../../models';
import type { FindMarker } from '../../models/find';
import type { MapPadding } from './camera';
import type { MapLayer } from './layers/map-layer';

/** `fitted` follows the position at a zoom that keeps the map's `bounds` in view. */
export type FollowMode = 'off' | 'fitted' | 'on';

export type MapPointListener = (
  coordinate: Coordinate,
  metersPerDp: number,
) => void;

export type MapHandle = {
  key: string;
  coordinate: Coordinate;
  label: string;
  type: 'corner' | 'midpoint';
  isSelected?: boolean;
};

export type MapHandleProps = {
  /** Where handles crowd, the selected one is shown first, then corners, then midpoints. */
  handles?: MapHandle[];
  onHandlePress?: (key: string) => void;
  onHandleDrag?: (key: string, coordinate: Coordinate) => void;
  onHandleDragEnd?: (key: string, coordinate: Coordinate) => void;
};

/** Objects and arrays are compared by value, except the marker lists. */
export type MapViewProps = MapHandleProps & {
  /**
   * Fitted clear of `padding` and the controls, and fitted again on a change until the user or
   * Follow moves the camera. Bounds of one point open at field scale; null shows the world.
   */
  bounds: Bounds | null;
  /** A new value fits `bounds` again, even after the camera has been moved. */
  fitRequestCount?: number;
  mapStyle: MapStyle;
  padding?: MapPadding;
  /** From the bottom up. */
  layers?: MapLayer[];
  /** Drawn in full where there is room, else as dots, else merged. */
  markers?: FindMarker[];
  /** Drawn beneath `markers`, and never in full. */
  dotMarkers?: FindMarker[];
  /** Drawn large, and brought into view. */
  selectedFindId?: string | null;
  pin?: Coordinate | null;
  /** The pin's accessible name. The default is that of a land's center. */
  pinLabel?: string;
  /** Drawn at the camera's center, which a press then moves. */
  centerSymbol?: ReactNode;
  /** Round buttons for the top right corner. */
  buttons?: ReactNode;
  /** Adds a button after `buttons` that fits `bounds` again. */
  hasFitButton?: boolean;
  /** A control for the bottom right corner. */
  action?: ReactNode;
  /** Moves the scale bar to the corner, where it covers less of a low map. */
  isEmbedded?: boolean;
  followMode?: FollowMode;
  isCompassOn?: boolean;
  /** Called when the camera leaves the position, as after a drag but not after a zoom. */
  onFollowEnd?: () => void;
  /** Called at mount and on each camera change. */
  onCenterChange?: MapPointListener;
  /** Not called for a press that `onMarkerPress` or `onHandlePress` receives. */
  onPress?: MapPointListener;
  onLongPress?: MapPointListener;
  onMarkerPress?: (findId: string) => void;
};
