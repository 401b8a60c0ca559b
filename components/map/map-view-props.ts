import type { Bounds, Coordinate, MapStyle } from '../../models';
import type { FindMarker } from '../../models/find';
import type { MapPadding } from './camera';
import type { MapLayer } from './layers/map-layer';

/** Objects and arrays other than `markers` are compared by value. */
export type MapViewProps = {
  /**
   * Fitted inside `padding`, and fitted again on a change until the user or Follow moves the
   * camera. Bounds of one point open at field scale; null shows the world.
   */
  bounds: Bounds | null;
  /** A new value fits `bounds` again, even after the camera has been moved. */
  fitRequestCount?: number;
  mapStyle: MapStyle;
  padding?: MapPadding;
  /** From the bottom up. */
  layers?: MapLayer[];
  markers?: FindMarker[];
  selectedFindId?: string | null;
  /** A plain pin, for a land's centre. */
  pin?: Coordinate | null;
  /** Moves the notes and the scale bar to the corners, where they cover less of a low map. */
  isEmbedded?: boolean;
  isFollowing?: boolean;
  isCompassOn?: boolean;
  /** Called when the user drags the map, but not when they zoom it. */
  onDrag?: () => void;
  onPress?: () => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (findId: string) => void;
};
