import { clamp, meanBy } from 'es-toolkit/math';
import { mapInSteps } from '../computation';
import type { Ring } from '../rings';
import { simplifyRings } from '../simplification';
import { getXScale } from '../tile-grid';
import type { Computation } from '../types';
import type { CoverageGrid } from './coverage-grid';
import { traceMask } from './mask-tracing';

/** `rings` enclose the ground with a mean coverage of `share`, and all the following contours. */
export type Contour = { share: number; rings: Ring[] };

/** A cell belongs to the last band whose threshold its share reaches. */
const BAND_THRESHOLDS = [0, 0.3, 0.65];
const MIN_VISIBLE_SHARE = 0.15;
/** A lone track is drawn with as much color as a solid line of this width. */
const LONE_TRACK_WIDTH_DP = 0.9;
const MAX_LONE_TRACK_CELL_COUNT = 3;
const TOLERANCE_DP = 0.5;
const MAX_TOLERANCE_CELL_RATIO = 0.38;

/** Averages each cell with its occupied neighbors, so that lanes and cells form no moiré pattern. */
function* smoothGrid(grid: CoverageGrid): Computation<CoverageGrid> {
  const { width, shares, occupiedIndexes } = grid;
  const smoothedShares = new Float32Array(shares.length);
  yield* mapInSteps(
    occupiedIndexes,
    () => 1,
    index => {
      const share = shares[index];
      const neighborSum =
        (shares[index - 1] || share) +
        (shares[index + 1] || share) +
        (shares[index - width] || share) +
        (shares[index + width] || share);
      smoothedShares[index] = (2 * share + neighborSum) / 6;
    },
  );
  return { ...grid, shares: smoothedShares };
}

/** Raises the share of cells in narrow strips, whose opacity would be too low to see. */
function* widenLoneTracks(
  { shares, width, occupiedIndexes }: CoverageGrid,
  cellSizeDp: number,
): Computation<void> {
  const minShare = Math.min(1, LONE_TRACK_WIDTH_DP / cellSizeDp);
  const countNeighbors = (index: number, step: number): number => {
    let count = 0;
    while (
      count < MAX_LONE_TRACK_CELL_COUNT &&
      shares[index + (count + 1) * step] > 0
    ) {
      count++;
    }
    return count;
  };
  const isNarrow = (index: number, step: number): boolean =>
    countNeighbors(index, step) + countNeighbors(index, -step) <
    MAX_LONE_TRACK_CELL_COUNT;
  yield* mapInSteps(
    occupiedIndexes,
    () => 1,
    index => {
      if (
        shares[index] < minShare &&
        (isNarrow(index, 1) || isNarrow(index, width))
      ) {
        shares[index] = minShare;
      }
    },
  );
}

/** Marching squares around the cells at `indexes`, whose shares reach `threshold`. */
const traceCells = (
  { origin, cellSize, width, height, shares }: CoverageGrid,
  measuredShares: Float32Array,
  indexes: number[],
  threshold: number,
): Computation<Ring[]> => {
  const pixels = new Uint8Array(shares.length);
  indexes.forEach(index => (pixels[index] = 1));
  return traceMask({ pixels, width, height }, (_x, _y, inner, outer) => {
    const share = shares[inner];
    // Ground ends sooner in an edge cell that is emptier than the next cell inward.
    const offset =
      shares[outer] === 0
        ? clamp(
            measuredShares[inner] / measuredShares[2 * inner - outer] - 0.5,
            -0.25,
            0.5,
          )
        : (share - threshold) / (share - shares[outer]);
    const isHorizontal = Math.abs(outer - inner) === 1;
    const signedOffset = outer > inner ? offset : -offset;
    const x = (inner % width) + (isHorizontal ? signedOffset : 0);
    const y = Math.floor(inner / width) + (isHorizontal ? 0 : signedOffset);
    return {
      x: Math.round(origin.x + (x + 0.5) * cellSize),
      y: Math.round(origin.y + (y + 0.5) * cellSize),
    };
  });
};

/** The ground's extent as up to three nested contours, in ascending share. */
export function* buildBlur(
  measuredGrid: CoverageGrid | null,
  unitsPerDp: number,
): Computation<Contour[]> {
  if (!measuredGrid) {
    return [];
  }
  const grid = yield* smoothGrid(measuredGrid);
  const { origin, cellSize, shares, occupiedIndexes } = grid;
  const meanCellSize = cellSize * Math.sqrt(getXScale(origin.y));
  yield* widenLoneTracks(grid, meanCellSize / unitsPerDp);
  const tolerance = Math.min(
    TOLERANCE_DP * unitsPerDp,
    MAX_TOLERANCE_CELL_RATIO * meanCellSize,
  );
  const contours: Contour[] = [];
  for (const [bandIndex, threshold] of BAND_THRESHOLDS.entries()) {
    const nextThreshold = BAND_THRESHOLDS[bandIndex + 1] ?? Infinity;
    const indexes = occupiedIndexes.filter(index => shares[index] >= threshold);
    const bandIndexes = indexes.filter(index => shares[index] < nextThreshold);
    if (bandIndexes.length > 0) {
      contours.push({
        share: Math.max(
          MIN_VISIBLE_SHARE,
          meanBy(bandIndexes, index => shares[index]),
        ),
        rings: yield* simplifyRings(
          yield* traceCells(grid, measuredGrid.shares, indexes, threshold),
          null,
          tolerance,
        ),
      });
    }
  }
  return contours.filter(({ rings }) => rings.length > 0);
}
