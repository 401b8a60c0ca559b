import { sumBy } from 'es-toolkit/math';
import type { Coordinate } from '../../models';
import type { ComputationRunner } from '../computation';
import { countVertices } from '../rings';
import type { GridRect } from '../tile-grid';
import type { RenderPolygon } from '../types';
import type { GridView } from './viewport';

/** Ground of which the fraction `share` is covered. It is drawn over the band of `lowerShare`. */
export type CoverageBand = { share: number; lowerShare: number };

/** Polygons that are mounted together. Immutable: new content has a new `key`. */
export type RenderChunk = {
  key: string;
  polygons: RenderPolygon[];
  vertexCount: number;
  band: CoverageBand;
  /** The quadtree cell that the polygons were cut to, if any. */
  cell?: GridRect;
};

/** Immutable: new content has a new `key`. */
export type RenderLine = { key: string; coordinates: Coordinate[] };

export type Shape = RenderChunk | RenderLine;

export type LayerShapes = { chunks: RenderChunk[]; lines: RenderLine[] };

export type DrawRequest = {
  view: GridView;
  /** Asks for fewer vertices, because the map has exceeded its budget. */
  isReduced: boolean;
  /** Rejects once the result is no longer needed. */
  run: ComputationRunner;
  /** Receives the chunks that are ready, while others are still loading. */
  onProgress: (chunks: RenderChunk[]) => void;
};

/** Produces the shapes of one layer. Calls of `drawShapes` do not overlap. */
export type LayerSource = {
  /** Shown until the first `drawShapes` has finished. */
  initialShapes?: LayerShapes;
  drawShapes: (request: DrawRequest) => Promise<LayerShapes>;
  subscribe?: (onChange: () => void) => () => void;
  /** Needs fewer polygons. Replaces this source for good once the map exceeds its overlay budget. */
  fallback?: LayerSource;
};

/** `overlayCount` counts polygons and lines, each of which is a native view. */
export type RenderCost = { overlayCount: number; vertexCount: number };

/** What a surface is given to mount in one frame. */
export const FRAME_QUOTA: RenderCost = { overlayCount: 50, vertexCount: 4000 };
export const NO_SHAPES: LayerShapes = { chunks: [], lines: [] };
const FULL_COVERAGE: CoverageBand = { share: 1, lowerShare: 0 };

let keyCount = 0;

/** Never repeats, because a native overlay that keeps its key may keep stale geometry. */
export const createShapeKey = (): string => `shape-${++keyCount}`;

export const createChunk = (
  polygons: RenderPolygon[],
  { band = FULL_COVERAGE, cell }: Partial<RenderChunk> = {},
): RenderChunk => ({
  key: createShapeKey(),
  polygons,
  vertexCount: sumBy(
    polygons,
    ({ outer, holes }) => outer.length + countVertices(holes),
  ),
  band,
  cell,
});

/** `bands` are nested, and in ascending share. */
export const createBandChunks = (
  bands: { share: number; polygons: RenderPolygon[] }[],
): RenderChunk[] =>
  bands.map(({ share, polygons }, index) =>
    createChunk(polygons, {
      band: { share, lowerShare: bands[index - 1]?.share ?? 0 },
    }),
  );

export const listShapes = (layers: LayerShapes[]): Shape[] =>
  layers.flatMap(({ chunks, lines }) => (chunks as Shape[]).concat(lines));

export const getRenderCost = (shapes: Shape[]): RenderCost => ({
  overlayCount: sumBy(shapes, shape =>
    'polygons' in shape ? shape.polygons.length : 1,
  ),
  vertexCount: sumBy(shapes, shape =>
    'polygons' in shape ? shape.vertexCount : shape.coordinates.length,
  ),
});

/** The alpha that, over the lower bands, results in `share` times the layer's `alpha`. */
export const getBandAlpha = (
  alpha: number,
  { share, lowerShare }: CoverageBand,
): number => (alpha * (share - lowerShare)) / (1 - alpha * lowerShare);
