import { downsampleGrids, rasterizeRings } from './coverage-grid';
import type { CoverageGrid } from './coverage-grid';
import { parseRings } from '../multi-polygon';
import { stitchRings } from '../ring-stitching';
import { countVertices } from '../rings';
import type { Ring } from '../rings';
import { simplifyRings } from '../simplification';
import { getCellRect, getXScale, UNITS_PER_METER } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Computation, FootprintTile } from '../types';

/** The footprint inside one quadtree cell: rings while they are few and wide enough to draw, else a grid. */
export type ChunkContent =
  | { type: 'rings'; rect: GridRect; rings: Ring[] }
  | { type: 'grid'; rect: GridRect; grid: CoverageGrid };

/** The geometric mean of a chunk's width and height on screen, within a factor of √2. */
export const CHUNK_SIZE_DP = 224;
export const GRID_SIZE = 48;
const MAX_RING_VERTEX_COUNT = 8000;
/** Simplification costs several times as much as stitching, so small chunks defer it to drawing. */
const MAX_UNSIMPLIFIED_VERTEX_COUNT = 1500;
const MIN_SWATH_DP = 0.35;
export const TOLERANCE_DP = 0.3;

/** Units of y per dp when the chunk at `rect` is `CHUNK_SIZE_DP` large. */
export const getChunkUnitsPerDp = ({ minY, maxY }: GridRect): number =>
  ((maxY - minY) * Math.sqrt(getXScale((minY + maxY) / 2))) / CHUNK_SIZE_DP;

export const isSwathVisible = (rect: GridRect, swathM: number): boolean =>
  swathM * UNITS_PER_METER >= MIN_SWATH_DP * getChunkUnitsPerDp(rect);

/** The tolerance is at most a third of the swath, so that the two sides of a track never cross. */
export const simplifyChunkRings = (
  rings: Ring[],
  rect: GridRect,
  toleranceDp: number,
  swathM: number,
): Computation<Ring[]> => {
  const tolerance = Math.min(
    toleranceDp * getChunkUnitsPerDp(rect),
    (swathM * UNITS_PER_METER) / 3,
  );
  return simplifyRings(rings, rect, () => tolerance);
};

export function* createTileContent(
  tile: FootprintTile,
): Computation<ChunkContent> {
  return {
    type: 'rings',
    rect: getCellRect(tile),
    rings: yield* parseRings(tile.geoJson),
  };
}

/** `gridSize` applies to rings. An existing grid keeps its size of `GRID_SIZE`. */
export function* toCoverageGrid(
  content: ChunkContent,
  gridSize: number,
): Computation<CoverageGrid> {
  return content.type === 'grid'
    ? content.grid
    : yield* rasterizeRings(content.rings, {
        rect: content.rect,
        columnCount: gridSize,
        rowCount: gridSize,
      });
}

/** `children` are quadrants of `rect`. */
export function* mergeContents(
  children: ChunkContent[],
  rect: GridRect,
  swathM: number,
): Computation<ChunkContent> {
  const childRings = children.flatMap(child =>
    child.type === 'rings' ? child.rings : [],
  );
  if (
    children.every(child => child.type === 'rings') &&
    countVertices(childRings) <= MAX_RING_VERTEX_COUNT &&
    isSwathVisible(rect, swathM)
  ) {
    const halves = yield* stitchRings(childRings, {
      axis: 'x',
      position: (rect.minX + rect.maxX) / 2,
    });
    const union = yield* stitchRings(halves, {
      axis: 'y',
      position: (rect.minY + rect.maxY) / 2,
    });
    return {
      type: 'rings',
      rect,
      rings:
        countVertices(union) > MAX_UNSIMPLIFIED_VERTEX_COUNT
          ? yield* simplifyChunkRings(union, rect, TOLERANCE_DP, swathM)
          : union,
    };
  }
  const grids: CoverageGrid[] = [];
  for (const child of children) {
    grids.push(yield* toCoverageGrid(child, GRID_SIZE / 2));
  }
  return {
    type: 'grid',
    rect,
    grid: yield* downsampleGrids(grids, {
      rect,
      columnCount: GRID_SIZE,
      rowCount: GRID_SIZE,
    }),
  };
}
