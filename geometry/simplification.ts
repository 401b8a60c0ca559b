import { getRingArea } from './rings';
import type { Ring } from './rings';
import { getXScale } from './tile-grid';
import type { GridPoint, GridRect } from './tile-grid';
import type { Computation } from './types';

/** The distance, in units of y, that a simplified path may pass from `point`. 0 retains it. */
type ToleranceFunction<Point> = (point: Point) => number;

/** Bounds the quadratic worst case of Douglas–Peucker, which parallel lanes approach. */
const MAX_RUN_LENGTH = 200;
const STEP_VERTEX_COUNT = 600;

/**
 * Douglas–Peucker simplification. Unlike Turf's and Clipper's, it measures ground distance and
 * takes a tolerance per vertex, which keeps chunk borders fixed and thin strips uncrossed.
 */
export const simplifyPath = <Point extends GridPoint>(
  points: Point[],
  getTolerance: ToleranceFunction<Point>,
): Point[] => {
  const xScale = getXScale(points[0].y);
  const weights = points.map(point => {
    const tolerance = getTolerance(point);
    return 1 / (tolerance * tolerance);
  });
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

/** Retains the vertices on the border of `rect`, and omits rings that collapse. */
export function* simplifyRings<Point extends GridPoint>(
  rings: Point[][],
  { minX, minY, maxX, maxY }: GridRect,
  getTolerance: ToleranceFunction<Point>,
): Computation<Ring[]> {
  const getBorderTolerance = (point: Point): number =>
    point.x === minX || point.x === maxX || point.y === minY || point.y === maxY
      ? 0
      : getTolerance(point);
  const simplifiedRings: Ring[] = [];
  let simplified: Ring = [];
  let ringIndex = 0;
  let startIndex = 0;
  const simplifyNextRun = (): number => {
    const ring = rings[ringIndex];
    const run = ring.slice(startIndex, startIndex + MAX_RUN_LENGTH);
    startIndex = (startIndex + run.length) % ring.length;
    run.push(ring[startIndex]);
    simplified = simplified.concat(simplifyPath(run, getBorderTolerance));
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
