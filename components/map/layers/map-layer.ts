import type { LayerShapes } from '../../../geometry/rendering/shapes';
import type { RenderPolygon } from '../../../geometry/types';
import type { Coordinate, Pass } from '../../../models';
import type { FootprintScope } from '../../../services/footprint/types';

type LayerStyle = {
  fillColor?: string;
  strokeColor?: string;
  strokeWidthDp?: number;
};

export type PathPass = Pick<Pass, 'id' | 'eventId' | 'trim'>;

type LayerContent =
  | {
      type: 'footprint';
      scope: FootprintScope;
      /** Drawn until the tiles have loaded. */
      outlineGeoJson: string | null;
      /** The narrowest swath in `scope`. */
      swathM: number;
    }
  | { type: 'path'; pass: PathPass }
  | {
      type: 'shapes';
      /** Filled if the style has a `fillColor`, and outlined if it has a `strokeColor`. */
      polygons?: RenderPolygon[];
      /** A long line is redrawn only where its `Coordinate` objects have changed. */
      lines?: Coordinate[][];
    };

/** `key` is unique in a map, and stays the same while the layer's content changes. */
export type MapLayer = LayerContent & { key: string; style: LayerStyle };

/**
 * What a surface draws for one layer: it fills `chunks` and strokes `lines`. An unchanged list,
 * chunk or line keeps its identity.
 */
export type DrawnLayer = LayerShapes & { key: string; style: LayerStyle };
