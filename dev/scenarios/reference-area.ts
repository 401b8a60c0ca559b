import { sumBy } from 'es-toolkit/math';
import { earthRadius } from '@turf/turf';
import { unwrapLongitude } from '../../geometry/bounds';
import type { Coordinate } from '../../models';

type Point = { x: number; y: number };
type Interval = { start: number; end: number };

const SCAN_LINES_PER_SWATH = 16;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Where the line at `y` crosses the two end circles and the two sides of a buffered edge. */
const findCrossings = (
  from: Point,
  to: Point,
  radius: number,
  y: number,
): number[] => {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const crossings: number[] = [];
  for (const [center, side] of [
    [from, -1],
    [to, 1],
  ] as const) {
    const halfChord = Math.sqrt(radius ** 2 - (y - center.y) ** 2);
    if (halfChord > 0) {
      crossings.push(center.x - halfChord, center.x + halfChord);
    }
    const offsetX = (side * radius * (to.y - from.y)) / length;
    const offsetY = (side * radius * (from.x - to.x)) / length;
    const fraction = (y - from.y - offsetY) / (to.y - from.y);
    if (fraction >= 0 && fraction <= 1) {
      crossings.push(from.x + offsetX + fraction * (to.x - from.x));
    }
  }
  return crossings;
};

const getUnionLength = (intervals: Interval[]): number => {
  let length = 0;
  let position = -Infinity;
  for (const { start, end } of intervals.sort(
    (first, second) => first.start - second.start,
  )) {
    length += Math.max(0, end - Math.max(start, position));
    position = Math.max(position, end);
  }
  return length;
};

/**
 * The area within `swathM / 2` of `lines`, integrated along scan lines in a sinusoidal projection.
 * It shares no buffering, clipping or measuring code with the footprint.
 */
export const getReferenceAreaM2 = (
  lines: Coordinate[][],
  swathM: number,
): number => {
  const [origin] = lines.flat();
  const spacing = swathM / SCAN_LINES_PER_SWATH;
  const radius = swathM / 2;
  const intervalsByRow = new Map<number, Interval[]>();
  for (const line of lines) {
    const points = line.map(({ lat, lng }) => ({
      x:
        unwrapLongitude(lng - origin.lng, 0) *
        RADIANS_PER_DEGREE *
        earthRadius *
        Math.cos(lat * RADIANS_PER_DEGREE),
      y: (lat - origin.lat) * RADIANS_PER_DEGREE * earthRadius,
    }));
    points.slice(1).forEach((to, index) => {
      const from = points[index];
      const maxY = Math.max(from.y, to.y) + radius;
      for (
        let row = Math.floor((Math.min(from.y, to.y) - radius) / spacing);
        row * spacing < maxY;
        row++
      ) {
        const crossings = findCrossings(
          from,
          to,
          radius,
          (row + 0.5) * spacing,
        );
        if (crossings.length > 0) {
          const intervals = intervalsByRow.get(row) ?? [];
          intervals.push({
            start: Math.min(...crossings),
            end: Math.max(...crossings),
          });
          intervalsByRow.set(row, intervals);
        }
      }
    });
  }
  return sumBy(
    Array.from(intervalsByRow.values()),
    intervals => getUnionLength(intervals) * spacing,
  );
};
