import { clipToHalfPlane } from '../footprint/ring-union';
import type { Ring } from '../rings';
import { getXScale, UNITS_PER_METER } from '../tile-grid';
import type { GridPoint, GridRect } from '../tile-grid';

/** A concave ring can gain edges that run back along the border of `rect`, and enclose no area. */
export const clipRing = (ring: Ring, rect: GridRect): Ring =>
  (
    [
      ['x', Math.floor(rect.minX), 1],
      ['x', Math.ceil(rect.maxX), -1],
      ['y', Math.floor(rect.minY), 1],
      ['y', Math.ceil(rect.maxY), -1],
    ] as const
  ).reduce(
    (clipped, [axis, position, side]) =>
      clipped.length === 0
        ? clipped
        : clipToHalfPlane(clipped, { axis, position }, side),
    ring,
  );

/** Converts an area in square grid units that lies within the small `rect`. */
export const toSquareMeters = (area: number, rect: GridRect): number =>
  (area * getXScale((rect.minY + rect.maxY) / 2)) / UNITS_PER_METER ** 2;

const interpolateY = (start: GridPoint, end: GridPoint, x: number): number =>
  start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);

/** The mean of the positive part of a linear function with these end values. */
const getMeanExcess = (first: number, second: number): number =>
  first * second < 0
    ? Math.max(first, second) ** 2 / (2 * Math.abs(first - second))
    : Math.max(0, (first + second) / 2);

/** The area of `rings` that lies due south of the edge from `west` to `east`. */
const getAreaBelow = (
  rings: Ring[],
  west: GridPoint,
  east: GridPoint,
): number => {
  let area = 0;
  for (const ring of rings) {
    let start = ring[ring.length - 1];
    for (let index = 0; index < ring.length; index++) {
      const end = ring[index];
      const fromX =
        start.x < west.x ? west.x : start.x > east.x ? east.x : start.x;
      const toX = end.x < west.x ? west.x : end.x > east.x ? east.x : end.x;
      if (fromX !== toX) {
        area +=
          (toX - fromX) *
          getMeanExcess(
            interpolateY(west, east, fromX) - interpolateY(start, end, fromX),
            interpolateY(west, east, toX) - interpolateY(start, end, toX),
          );
      }
      start = end;
    }
  }
  return area;
};

/**
 * The area that `rings` and the counterclockwise `clip` share, in square grid units: the area
 * below the upper edges of `clip` minus that below its lower edges. No polygon is constructed.
 */
export const getIntersectionArea = (rings: Ring[], clip: Ring): number =>
  clip.reduce((area, start, index) => {
    const end = clip[(index + 1) % clip.length];
    if (start.x === end.x) {
      return area;
    }
    return end.x < start.x
      ? area + getAreaBelow(rings, end, start)
      : area - getAreaBelow(rings, start, end);
  }, 0);
