import { mapInSteps } from '../computation';
import { parseRings } from '../multi-polygon';
import { mapRings } from '../rings';
import {
  getBoundingRect,
  getCellRect,
  getWrapOffset,
  getXScale,
  TILE_SIZE,
  UNITS_PER_METER,
} from '../tile-grid';
import type { GridPoint } from '../tile-grid';
import type { Computation, FootprintTile, TileSummary } from '../types';

/** The covered fraction of each cell of one level, with a margin of one empty cell. */
export type CoverageGrid = {
  /** The south-west corner. */
  origin: GridPoint;
  cellSize: number;
  width: number;
  height: number;
  /** Row by row from the south-west. */
  shares: Float32Array;
  /** Of the cells with a share above 0. */
  occupiedIndexes: number[];
};

/** Covered area, concentrated at a point. */
export type CoverageSample = GridPoint & { areaM2: number };

const SCAN_LINE_COUNT = 32;
const SCAN_LINE_SPACING = TILE_SIZE / SCAN_LINE_COUNT;
/** Less is rounding error. */
const MIN_AREA_M2 = 0.005;

const toAreaM2 = (area: number, y: number): number =>
  (area * getXScale(y)) / UNITS_PER_METER ** 2;

export const sampleCell = (
  { x, y, areaM2 }: TileSummary,
  cellSize: number,
): CoverageSample => ({
  x: (x + 0.5) * cellSize,
  y: (y + 0.5) * cellSize,
  areaM2,
});

/** Samples `tile` in `count` × `count` cells along scan lines. `count` is a power of two up to 32. */
export function* subdivideTile(
  tile: FootprintTile,
  count: number,
): Computation<CoverageSample[]> {
  const { minX, minY } = getCellRect(tile);
  const cellSize = TILE_SIZE / count;
  const stride = count + 2;
  /** Per cell, its covered length of scan lines minus that of its western neighbor. */
  const deltas = new Float64Array(count * stride);
  yield* mapRings(yield* parseRings(tile.geoJson), ring => {
    let start = ring[ring.length - 1];
    let startLine = Math.round((start.y - minY) / SCAN_LINE_SPACING);
    for (let index = 0; index < ring.length; index++) {
      const end = ring[index];
      const endLine = Math.round((end.y - minY) / SCAN_LINE_SPACING);
      const sign = endLine < startLine ? 1 : -1;
      const lastLine = sign > 0 ? startLine : endLine;
      for (let line = startLine + endLine - lastLine; line < lastLine; line++) {
        const y = (line + 0.5) * SCAN_LINE_SPACING;
        const fraction = (minY + y - start.y) / (end.y - start.y);
        const x = (start.x - minX + (end.x - start.x) * fraction) / cellSize;
        const cellIndex = Math.floor(y / cellSize) * stride + Math.floor(x);
        deltas[cellIndex] += sign * (1 - (x % 1));
        deltas[cellIndex + 1] += sign * (x % 1);
      }
      start = end;
      startLine = endLine;
    }
  });
  const lineAreaM2 = toAreaM2(cellSize * SCAN_LINE_SPACING, minY);
  const samples: CoverageSample[] = [];
  let areaM2 = 0;
  deltas.forEach((delta, index) => {
    areaM2 += delta * lineAreaM2;
    if (areaM2 > MIN_AREA_M2) {
      const x = tile.x * count + (index % stride);
      const y = tile.y * count + Math.floor(index / stride);
      samples.push(sampleCell({ x, y, areaM2 }, cellSize));
    }
  });
  return samples;
}

/** Sums `samples` in the cells of `level`, which is negative for parts of a tile. Null if all are empty. */
export function* createCoverageGrid(
  samples: CoverageSample[],
  level: number,
): Computation<CoverageGrid | null> {
  const cellSize = TILE_SIZE * 2 ** level;
  const cells = yield* mapInSteps(
    samples.filter(sample => sample.areaM2 > MIN_AREA_M2),
    () => 1,
    ({ x, y, areaM2 }) => ({
      x: Math.floor((x + getWrapOffset(x, samples[0].x)) / cellSize),
      y: Math.floor(y / cellSize),
      share: areaM2 / toAreaM2(cellSize * cellSize, y),
    }),
  );
  if (cells.length === 0) {
    return null;
  }
  const { minX, minY, maxX, maxY } = getBoundingRect(cells);
  const width = maxX - minX + 3;
  const height = maxY - minY + 3;
  const shares = new Float32Array(width * height);
  const occupiedIndexes: number[] = [];
  yield* mapInSteps(
    cells,
    () => 1,
    ({ x, y, share }) => {
      const index = (y - minY + 1) * width + x - minX + 1;
      if (shares[index] === 0) {
        occupiedIndexes.push(index);
      }
      shares[index] = Math.min(1, shares[index] + share);
    },
  );
  const origin = { x: (minX - 1) * cellSize, y: (minY - 1) * cellSize };
  return { origin, cellSize, width, height, shares, occupiedIndexes };
}
