import type { Bounds, Coordinate } from '../models';

/** A cell of the global grid. */
export type TileIndex = { x: number; y: number };

export type TileSummary = TileIndex & { areaM2: number };

/** The exact footprint inside one cell. */
export type FootprintTile = TileSummary & {
  /** GeoJSON MultiPolygon in degrees. */
  geoJson: string;
};

/** After `reset`, any tile may have changed or been deleted. */
export type TileChange =
  { type: 'update'; tiles: FootprintTile[] } | { type: 'reset' };

/** Read access to one stored footprint. */
export type TileReader = {
  listTiles: () => Promise<TileSummary[]>;
  /** Omits indexes that have no tile. */
  readTiles: (indexes: TileIndex[]) => Promise<FootprintTile[]>;
};

export type TileSource = TileReader & {
  subscribe: (listener: (change: TileChange) => void) => () => void;
};

export type Viewport = {
  /** Axis-aligned bounds of the visible, possibly rotated, map. */
  bounds: Bounds;
  /** Web Mercator zoom: the world is 256 × 2^zoom dp wide. */
  zoom: number;
};

/** Holes run in the opposite direction to `outer`. */
export type RenderPolygon = { outer: Coordinate[]; holes: Coordinate[][] };

/** A computation that yields wherever it may be suspended. Each step takes a few milliseconds on Hermes. */
export type Computation<Result> = Generator<void, Result, void>;
