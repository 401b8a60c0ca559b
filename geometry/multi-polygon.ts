import type { MultiPolygon, Position } from 'geojson';
import { groupRings, mapPolygons, mapRings } from './rings';
import type { Ring } from './rings';
import { toGridPoint, UNITS_PER_DEGREE } from './tile-grid';
import type { Computation } from './types';

/** 10⁻⁸° is less than a grid unit, so this many decimals restore every grid point. */
export const EXACT_DECIMAL_COUNT = 8;

/** `positions` is a closed GeoJSON ring. */
export const toRing = (positions: Position[]): Ring => {
  const ring = positions.map(position => toGridPoint(position[0], position[1]));
  ring.pop();
  return ring;
};

const isRing = (ring: unknown): boolean =>
  Array.isArray(ring) &&
  ring.length > 0 &&
  ring.every(
    position =>
      typeof position?.[0] === 'number' && typeof position[1] === 'number',
  );

/** Throws unless `geoJson` is a MultiPolygon. */
export const parseMultiPolygon = (geoJson: string): Position[][][] => {
  const { coordinates } = JSON.parse(geoJson) as MultiPolygon;
  if (!coordinates.every(polygon => polygon.every(isRing))) {
    throw new SyntaxError('geoJson must be a MultiPolygon');
  }
  return coordinates;
};

export function* parseRings(geoJson: string): Computation<Ring[]> {
  return yield* mapRings(parseMultiPolygon(geoJson).flat(), toRing);
}

export function* toMultiPolygon(
  rings: Ring[],
  decimalCount: number,
): Computation<MultiPolygon> {
  const factor = 10 ** decimalCount;
  const coordinates = yield* mapPolygons(yield* groupRings(rings), ring => {
    const positions = ring.map(({ x, y }) => [
      Math.round((x / UNITS_PER_DEGREE - 180) * factor) / factor,
      Math.round((y / UNITS_PER_DEGREE - 90) * factor) / factor,
    ]);
    positions.push(positions[0]);
    return positions;
  });
  return { type: 'MultiPolygon', coordinates };
}
