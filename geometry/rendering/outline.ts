import { sum, sumBy } from 'es-toolkit/math';
import { containsCoordinate } from '../bounds';
import { mapInSteps } from '../computation';
import type { ComputationRunner } from '../computation';
import { stitchTiles } from '../footprint/tile-stitching';
import { getFrameBounds } from '../framing';
import { countVertices, mapRings, sumRingAreas } from '../rings';
import type { Ring } from '../rings';
import { simplifyRings } from '../simplification';
import {
  getBoundingRect,
  getXScale,
  TILE_SIZE,
  toCoordinate,
  toGridPoint,
} from '../tile-grid';
import type {
  Computation,
  FootprintTile,
  TileReader,
  TileSummary,
} from '../types';
import { buildBlur } from './blur';
import type { Contour } from './blur';
import { createCoverageGrid, sampleCell, subdivideTile } from './coverage-grid';
import type { CoverageSample } from './coverage-grid';
import { serializeOutline } from './outline-format';
import { getCellLevel } from './viewport';
import type { GridView } from './viewport';

export { parseOutline } from './outline-format';

const MAX_BYTE_COUNT = 16_000;
const MIN_VERTEX_BYTE_COUNT = 16;
/** Between the sizes of a list's thumbnail and the summary's picture. */
const OUTLINE_SIZE_DP = 96;
/** A larger footprint is outlined from its summaries alone. One hectare has about 220 tiles. */
const MAX_READ_TILE_COUNT = 264;
/** The true shape of more tile data than this never fits. */
const MAX_TRUE_SHAPE_BYTE_COUNT = 200_000;
const TOLERANCES_DP = [0.15, 0.5];
/** A footprint with less area than a line of this width across the outline is too thin to see. */
const MIN_LINE_WIDTH_DP = 1;
const MIN_BLUR_CELL_DP = 1;
const MIN_BLUR_LEVEL = -5;

/** Null if `contours` are empty or exceed `MAX_BYTE_COUNT`. */
function* serializeWithinLimit(
  contours: Contour[],
  precision: number,
): Computation<string | null> {
  const vertexCount = sumBy(contours, ({ rings }) => countVertices(rings));
  if (
    vertexCount === 0 ||
    vertexCount * MIN_VERTEX_BYTE_COUNT > MAX_BYTE_COUNT
  ) {
    return null;
  }
  const geoJson = yield* serializeOutline(contours, precision);
  return geoJson.length <= MAX_BYTE_COUNT ? geoJson : null;
}

const getPerimeter = (ring: Ring, xScale: number): number =>
  sumBy(ring, ({ x, y }, index) => {
    const next = ring[(index + 1) % ring.length];
    return Math.hypot((next.x - x) * xScale, next.y - y);
  });

function* buildTrueOutline(
  tiles: FootprintTile[],
  { rect, unitsPerDp }: GridView,
): Computation<string | null> {
  if (sumBy(tiles, tile => tile.geoJson.length) > MAX_TRUE_SHAPE_BYTE_COUNT) {
    return null;
  }
  const rings = yield* stitchTiles(tiles);
  const xScale = getXScale(rect.minY);
  const area = sumRingAreas(rings) * xScale;
  if (area < MIN_LINE_WIDTH_DP * OUTLINE_SIZE_DP * unitsPerDp ** 2) {
    return null;
  }
  const meanWidth =
    (2 * area) /
    sum(yield* mapRings(rings, ring => getPerimeter(ring, xScale)));
  for (const toleranceDp of TOLERANCES_DP) {
    const tolerance = Math.min(toleranceDp * unitsPerDp, meanWidth / 3);
    const geoJson = yield* serializeWithinLimit(
      [{ share: 1, rings: yield* simplifyRings(rings, rect, tolerance) }],
      tolerance,
    );
    if (geoJson) {
      return geoJson;
    }
  }
  return null;
}

/** The finest blur that fits. Its cells are smaller than a tile only if `tiles` have been read. */
function* buildBlurredOutline(
  summaries: TileSummary[],
  tiles: FootprintTile[],
  view: GridView,
): Computation<string | null> {
  let level = Math.max(
    Math.ceil(getCellLevel(view, MIN_BLUR_CELL_DP)),
    tiles.length > 0 ? MIN_BLUR_LEVEL : 0,
  );
  const samples: CoverageSample[] =
    level < 0 ? [] : summaries.map(summary => sampleCell(summary, TILE_SIZE));
  for (const tile of level < 0 ? tiles : []) {
    samples.push(...(yield* subdivideTile(tile, 2 ** -level)));
  }
  for (; ; level++) {
    const contours = yield* buildBlur(
      yield* createCoverageGrid(samples, level),
      view.unitsPerDp,
    );
    const geoJson = yield* serializeWithinLimit(contours, view.unitsPerDp / 2);
    if (geoJson || contours.length === 0) {
      return geoJson;
    }
  }
}

/**
 * The `footprintGeoJson` of an event or a land, in at most 16 kB: the true shape of the ground that
 * a map frames if it fits, and otherwise a blur. Null if there is no ground.
 */
export const computeOutline = async (
  reader: TileReader,
  run: ComputationRunner,
): Promise<string | null> => {
  const allSummaries = await reader.listTiles();
  const bounds = getFrameBounds({ tiles: allSummaries });
  if (!bounds) {
    return null;
  }
  const isFramed = await run(
    mapInSteps(
      allSummaries,
      () => 1,
      summary =>
        containsCoordinate(
          bounds,
          toCoordinate(sampleCell(summary, TILE_SIZE)),
        ),
    ),
  );
  const summaries = allSummaries.filter((_, index) => isFramed[index]);
  const rect = getBoundingRect([
    toGridPoint(bounds.west, bounds.south),
    toGridPoint(bounds.east, bounds.north),
  ]);
  const size = Math.max(
    (rect.maxX - rect.minX) * getXScale(rect.minY),
    rect.maxY - rect.minY,
  );
  const view = { rect, unitsPerDp: size / OUTLINE_SIZE_DP };
  const tiles =
    summaries.length <= MAX_READ_TILE_COUNT
      ? await reader.readTiles(summaries)
      : [];
  return (
    (await run(buildTrueOutline(tiles, view))) ??
    run(buildBlurredOutline(summaries, tiles, view))
  );
};
