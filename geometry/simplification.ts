import { getRingArea } from './rings';
import type { Ring } from './rings';
import { getXScale } from './tile-grid';
import type { GridPoint, GridRect } from './tile-grid';
import type { Computation } from './types';

/** Bounds the quadratic worst case of Douglas–Peucker, which parallel lanes approach. */
const MAX_RUN_LENGTH = 200;
const STEP_VERTEX_COUNT = 600;

/**
 * Douglas–Peucker simplification within `tolerance` units of y. Unlike Turf's and Clipper's, it
 * measures ground distance and retains the vertices on `border`, so that adjacent cells still meet.
 */
export const simplifyPath = (
  points: GridPoint[],
  border: GridRect | null,
  tolerance: number,
): GridPoint[] => {
  const xScale = getXScale(points[0].y);
  const weight = 1 / (tolerance * tolerance);
  const weights = points.map(({ x, y }) =>
    border &&
    (x === border.minX ||
      x === border.maxX ||
      y === border.minY ||
      y === border.maxY)
      ? Infinity
      : weight,
  );
  const simplified = [points[0]];
  const simplifyRange = (
    startIndex: number,
    endIndex: number,
    forcedDepth: number,
  ): void => {
    const { x: startX, y: startY } = points[startIndex];
    const chordX = (points[endIndex].x - startX) * xScale;
    const chordY = points[endIndex].y - startY;
    const squaredLength = chordX * chordX + chordY * chordY || 1;
    let maxError = forcedDepth > 0 ? 0.05 : 1;
    let splitIndex = -1;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const point = points[index];
      const x = (point.x - startX) * xScale;
      const y = point.y - startY;
      const projection = (x * chordX + y * chordY) / squaredLength;
      const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
      const errorX = x - chordX * fraction;
      const errorY = y - chordY * fraction;
      const error = (errorX * errorX + errorY * errorY + 1e-9) * weights[index];
      if (error > maxError) {
        maxError = error;
        splitIndex = index;
      }
    }
    if (splitIndex < 0) {
      simplified.push(points[endIndex]);
    } else {
      simplifyRange(startIndex, splitIndex, forcedDepth - 1);
      simplifyRange(splitIndex, endIndex, forcedDepth - 1);
    }
  };
  // Two forced splits leave a small closed path a quadrilateral, so that it retains an area.
  const lastIndex = points.length - 1;
  simplifyRange(0, lastIndex, points[0] === points[lastIndex] ? 2 : 0);
  return simplified;
};

/** `simplifyPath` for each ring. Omits rings that collapse. */
export function* simplifyRings(
  rings: Ring[],
  border: GridRect | null,
  tolerance: number,
): Computation<Ring[]> {
  const simplifiedRings: Ring[] = [];
  let simplified: Ring = [];
  let ringIndex = 0;
  let startIndex = 0;
  const simplifyNextRun = (): number => {
    const ring = rings[ringIndex];
    const run = ring.slice(startIndex, startIndex + MAX_RUN_LENGTH);
    startIndex = (startIndex + run.length) % ring.length;
    run.push(ring[startIndex]);
    simplified = simplified.concat(simplifyPath(run, border, tolerance));
    simplified.pop();
    if (startIndex === 0) {
      if (getRingArea(simplified) * getRingArea(ring) > 0) {
        simplifiedRings.push(simplified);
      }
      simplified = [];
      ringIndex++;
    }
    return run.length;
  };
  while (ringIndex < rings.length) {
    for (
      let count = 0;
      count < STEP_VERTEX_COUNT && ringIndex < rings.length;
    ) {
      count += simplifyNextRun();
    }
    yield;
  }
  return simplifiedRings;
}
