import { clampValue } from './bounds';
import { completeComputation } from './computation';
import { coarsenGrid, rasterizeRings } from './coverage-grid';
import type { GridLayout } from './coverage-grid';
import { buildMesh } from './coverage-mesh';
import {
  EXACT_DECIMAL_COUNT,
  parseMultiPolygon,
  parseRings,
  toMultiPolygon,
  toRing,
} from './multi-polygon';
import {
  countClosedVertices,
  fillSmallestHoles,
  mapRings,
  toRenderPolygons,
  translateRings,
} from './rings';
import type { Ring } from './rings';
import {
  getBoundingRect,
  getWrapOffset,
  getXScale,
  UNITS_PER_DEGREE,
} from './tile-grid';
import type { GridPoint } from './tile-grid';
import type { Computation, FootprintTile, RenderPolygon } from './types';

const MAX_BYTE_COUNT = 16_000;
const MAX_POLYGON_COUNT = 60;
/** Cells along the longer side of the footprint. */
const RESOLUTION = 96;
/** Tried in order. The last leaves at most 8 × 8 cells, which always fit `MAX_BYTE_COUNT`. */
const COARSENING_RATIOS = [1, 2, 3, 4, 6, 12];
const MAX_COARSENING_RATIO = 12;
/** A sharp silhouette matters more in a thumbnail than its smallest holes. */
const MAX_AREA_GROWTH = 0.35;

/** A grid of cells that are square on the ground, with an empty margin around `rings`. */
function* createLayout(rings: Ring[]): Computation<GridLayout> {
  const corners: GridPoint[] = [];
  yield* mapRings(rings, ring => {
    const rect = getBoundingRect(ring);
    corners.push(
      { x: rect.minX, y: rect.minY },
      { x: rect.maxX, y: rect.maxY },
    );
  });
  const { minX, minY, maxX, maxY } = getBoundingRect(corners);
  const width = maxX - minX + 2;
  const height = maxY - minY + 2;
  const xScale = getXScale((minY + maxY) / 2);
  const cellHeight = Math.ceil(Math.max(width * xScale, height) / RESOLUTION);
  const cellWidth = Math.ceil(cellHeight / xScale);
  const roundUpCount = (count: number): number =>
    Math.ceil(count / MAX_COARSENING_RATIO) * MAX_COARSENING_RATIO;
  const columnCount = roundUpCount(width / cellWidth);
  const rowCount = roundUpCount(height / cellHeight);
  return {
    rect: {
      minX: minX - 1,
      minY: minY - 1,
      maxX: minX - 1 + columnCount * cellWidth,
      maxY: minY - 1 + rowCount * cellHeight,
    },
    columnCount,
    rowCount,
  };
}

/**
 * The approximate union of GeoJSON MultiPolygons in at most 16 kB, or null when they are empty.
 * Its longitudes are continuous, so they pass ±180° where it crosses the antimeridian.
 */
export function* mergeOutlines(outlines: string[]): Computation<string | null> {
  const rings: Ring[] = [];
  for (const outline of outlines) {
    yield* mapRings(yield* parseRings(outline), ring => {
      const offsetX = getWrapOffset(ring[0].x, (rings[0] ?? ring)[0].x);
      rings.push(translateRings([ring], offsetX, 0)[0]);
    });
  }
  if (rings.length === 0) {
    return null;
  }
  const grid = yield* rasterizeRings(rings, yield* createLayout(rings));
  const cellSize = (grid.rect.maxY - grid.rect.minY) / grid.rowCount;
  const decimalCount = clampValue(
    Math.ceil(Math.log10((8 * UNITS_PER_DEGREE) / cellSize)),
    0,
    EXACT_DECIMAL_COUNT,
  );
  // One byte per vertex covers the brackets of its ring and polygon.
  const targetVertexCount =
    (MAX_BYTE_COUNT - 100) / ('[-180.,-90.],'.length + 2 * decimalCount + 1);
  let geoJson: string | null = null;
  for (const ratio of COARSENING_RATIOS) {
    const mesh = yield* buildMesh(yield* coarsenGrid(grid, ratio), {
      minLineWidth: 0.8 * cellSize,
      tolerance: 0.4 * cellSize * Math.sqrt(ratio),
    });
    const reducedMesh = yield* fillSmallestHoles(mesh, {
      targetVertexCount,
      maxAreaGrowth: MAX_AREA_GROWTH,
    });
    if (countClosedVertices(reducedMesh) <= targetVertexCount) {
      const multiPolygon = yield* toMultiPolygon(reducedMesh, decimalCount);
      geoJson = JSON.stringify(multiPolygon);
      if (multiPolygon.coordinates.length <= MAX_POLYGON_COUNT) {
        break;
      }
    }
  }
  return geoJson;
}

/** The `footprintGeoJson` of an event with these tiles. */
export const buildOutline = (
  tiles: FootprintTile[],
): Computation<string | null> => mergeOutlines(tiles.map(tile => tile.geoJson));

/** Longitudes are normalized to [-180, 180]. */
export const parseOutline = (geoJson: string): RenderPolygon[] =>
  completeComputation(
    toRenderPolygons(
      parseMultiPolygon(geoJson).map(polygon => polygon.map(toRing)),
    ),
  );
