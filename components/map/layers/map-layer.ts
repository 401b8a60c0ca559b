import type { PathLine } from '../../../geometry/rendering/path-layer';
import type { RenderChunk } from '../../../geometry/types';
import type { Pass } from '../../../models';
import type { FootprintScope } from '../../../services/footprint/types';

export type LayerStyle = {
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
  | { type: 'path'; pass: PathPass };

/** `key` is unique in a map, and stays the same while the layer's content changes. */
export type MapLayer = LayerContent & { key: string; style: LayerStyle };

/** What a surface draws for one layer. An unchanged list, chunk or line keeps its identity. */
export type DrawnLayer = {
  key: string;
  style: LayerStyle;
  chunks: RenderChunk[];
  lines: PathLine[];
};
