import { sumBy } from 'es-toolkit/math';
import { clampValue } from '../bounds';
import { completeComputation } from '../computation';
import { coarsenGrid, rasterizeRings } from './coverage-grid';
import type { GridLayout } from './coverage-grid';
import { buildMesh } from './coverage-mesh';
import {
  EXACT_DECIMAL_COUNT,
  parseMultiPolygon,
  parseRings,
  toMultiPolygon,
  toRing,
} from '../multi-polygon';
import { unionRegions } from '../footprint/ring-union';
import {
  countClosedVertices,
  countVertices,
  fillSmallestHoles,
  mapRings,
  sumRingAreas,
  toRenderPolygons,
  translateRings,
} from '../rings';
import type { Ring } from '../rings';
import { simplifyRings } from '../simplification';
import {
  getBoundingRect,
  getWrapOffset,
  getXScale,
  UNITS_PER_DEGREE,
} from '../tile-grid';
import type { GridPoint } from '../tile-grid';
import type { ComputationRunner } from '../computation';
import type {
  Computation,
  FootprintTile,
  RenderPolygon,
  TileReader,
} from '../types';

const MAX_BYTE_COUNT = 16_000;
const MAX_POLYGON_COUNT = 64;
const MAX_UNION_VERTEX_COUNT = 8000;
/** In cells. Narrower tracks are widened to it. */
const LINE_WIDTH = 0.9;
/** Cells along the longer side of the footprint. */
const RESOLUTION = 96;
/** Tried in order. The last leaves at most 8 × 8 cells, which always fit the limits. */
const COARSENING_RATIOS = [1, 2, 3, 4, 6, 8, 12];
/** Every ratio divides it. */
const GRID_MULTIPLE = 24;
/** A sharp silhouette matters more in a thumbnail than its smallest holes. */
const MAX_AREA_GROWTH = 0.35;

/** A grid of cells that are square on the ground, with a margin of one cell around `rings`. */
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
  const width = maxX - minX;
  const height = maxY - minY;
  const xScale = getXScale((minY + maxY) / 2);
  const cellHeight = Math.ceil(
    Math.max(width * xScale, height) / (RESOLUTION - 2),
  );
  const cellWidth = Math.ceil(cellHeight / xScale);
  const roundUpCount = (count: number): number =>
    Math.ceil(count / GRID_MULTIPLE) * GRID_MULTIPLE;
  const columnCount = roundUpCount(width / cellWidth + 2);
  const rowCount = roundUpCount(height / cellHeight + 2);
  return {
    rect: {
      minX: minX - cellWidth,
      minY: minY - cellHeight,
      maxX: minX - cellWidth + columnCount * cellWidth,
      maxY: minY - cellHeight + rowCount * cellHeight,
    },
    columnCount,
    rowCount,
  };
}

const getCellSize = ({ rect, rowCount }: GridLayout): number =>
  (rect.maxY - rect.minY) / rowCount;

/** Returns null when `rings` exceed the limits even without their smallest holes. */
function* serializeOutline(
  rings: Ring[],
  cellSize: number,
  maxAreaGrowth: number,
): Computation<string | null> {
  const decimalCount = clampValue(
    Math.ceil(Math.log10((5 * UNITS_PER_DEGREE) / cellSize)),
    0,
    EXACT_DECIMAL_COUNT,
  );
  let targetVertexCount =
    MAX_BYTE_COUNT / ('[0.,0.],'.length + 2 * decimalCount);
  for (;;) {
    const reducedRings = yield* fillSmallestHoles(rings, {
      targetVertexCount,
      maxAreaGrowth,
    });
    const vertexCount = countClosedVertices(reducedRings);
    if (vertexCount === 0 || vertexCount > targetVertexCount) {
      return null;
    }
    const multiPolygon = yield* toMultiPolygon(reducedRings, decimalCount);
    const geoJson = JSON.stringify(multiPolygon);
    if (geoJson.length <= MAX_BYTE_COUNT) {
      return multiPolygon.coordinates.length <= MAX_POLYGON_COUNT
        ? geoJson
        : null;
    }
    targetVertexCount = (vertexCount * MAX_BYTE_COUNT) / geoJson.length - 5;
  }
}

/** The simplified union, for a small footprint whose tracks are wide enough to see. */
function* buildUnionOutline(
  regions: Ring[][],
  layout: GridLayout,
): Computation<string | null> {
  const rings = regions.flat();
  if (countVertices(rings) > MAX_UNION_VERTEX_COUNT) {
    return null;
  }
  const cellSize = getCellSize(layout);
  const xScale = getXScale(layout.rect.minY);
  const perimeters = yield* mapRings(rings, ring =>
    ring.reduce((sum, { x, y }, index) => {
      const next = ring[(index + 1) % ring.length];
      return sum + Math.hypot((next.x - x) * xScale, next.y - y);
    }, 0),
  );
  const meanWidth =
    (2 * sumRingAreas(rings) * xScale) / sumBy(perimeters, length => length);
  // Cuts at tile borders add to the perimeter, so `meanWidth` is an underestimate.
  if (meanWidth < 0.75 * LINE_WIDTH * cellSize) {
    return null;
  }
  const union = yield* unionRegions(regions, layout.rect);
  const fineRings = yield* simplifyRings(
    union,
    layout.rect,
    () => cellSize / 5,
  );
  const coarseTolerance = Math.min(cellSize / 2, meanWidth / 2.5);
  return (
    (yield* serializeOutline(fineRings, cellSize, MAX_AREA_GROWTH / 20)) ??
    (yield* serializeOutline(
      yield* simplifyRings(union, layout.rect, () => coarseTolerance),
      cellSize,
      MAX_AREA_GROWTH,
    ))
  );
}

function* buildMeshOutline(
  rings: Ring[],
  layout: GridLayout,
): Computation<string | null> {
  const grid = yield* rasterizeRings(rings, layout);
  const cellSize = getCellSize(layout);
  for (const ratio of COARSENING_RATIOS) {
    const mesh = yield* buildMesh(yield* coarsenGrid(grid, ratio), {
      minLineWidth: LINE_WIDTH * cellSize,
      tolerance: (cellSize * Math.sqrt(ratio)) / 2,
    });
    const geoJson = yield* serializeOutline(
      mesh,
      cellSize * Math.min(ratio, 2),
      MAX_AREA_GROWTH / ratio,
    );
    if (geoJson) {
      return geoJson;
    }
  }
  return null;
}

/**
 * The approximate union of GeoJSON MultiPolygons in at most 16 kB, or null when they are empty.
 * Its longitudes are continuous, so they pass ±180° where it crosses the antimeridian.
 */
export function* mergeOutlines(outlines: string[]): Computation<string | null> {
  const regions: Ring[][] = [];
  for (const outline of outlines) {
    const region = yield* parseRings(outline);
    if (region.length > 0) {
      const offsetX = getWrapOffset(
        region[0][0].x,
        (regions[0] ?? region)[0][0].x,
      );
      regions.push(translateRings(region, offsetX, 0));
    }
  }
  const rings = regions.flat();
  if (rings.length === 0) {
    return null;
  }
  const layout = yield* createLayout(rings);
  return (
    (yield* buildUnionOutline(regions, layout)) ??
    (yield* buildMeshOutline(rings, layout))
  );
}

/** The `footprintGeoJson` of an event with these tiles. */
export const buildOutline = (
  tiles: FootprintTile[],
): Computation<string | null> => mergeOutlines(tiles.map(tile => tile.geoJson));

/** The `footprintGeoJson` of an event or a land. */
export const computeOutline = async (
  reader: TileReader,
  runComputation: ComputationRunner,
): Promise<string | null> =>
  runComputation(
    buildOutline(await reader.readTiles(await reader.listTiles())),
  );

/** Throws if `geoJson` is malformed. Longitudes are normalized to [-180, 180]. */
export const parseOutline = (geoJson: string): RenderPolygon[] =>
  completeComputation(
    toRenderPolygons(
      parseMultiPolygon(geoJson).map(polygon => polygon.map(toRing)),
    ),
  );
