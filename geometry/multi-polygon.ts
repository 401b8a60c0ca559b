import type { MultiPolygon, Position } from 'geojson';
import { groupRings, mapPolygons, mapRings } from './rings';
import type { Ring } from './rings';
import { toGridPoint, UNITS_PER_DEGREE } from './tile-grid';
import type { GridPoint } from './tile-grid';
import type { Computation } from './types';

/** 10⁻⁸° is less than a grid unit, so this many decimals restore every grid point. */
export const EXACT_DECIMAL_COUNT = 8;

/** `positions` is a closed GeoJSON ring. */
export const toRing = (positions: Position[]): Ring => {
  const ring = positions.map(position => toGridPoint(position[0], position[1]));
  ring.pop();
  return ring;
};

const isRing = (ring: unknown): boolean => {
  if (!Array.isArray(ring)) {
    return false;
  }
  for (let index = 0; index < ring.length; index++) {
    const position = ring[index];
    if (typeof position?.[0] !== 'number' || typeof position[1] !== 'number') {
      return false;
    }
  }
  return ring.length > 1;
};

/** Throws unless `geometry`, which is parsed text, is a MultiPolygon. */
export const getValidCoordinates = ({
  coordinates,
}: MultiPolygon): Position[][][] => {
  if (!coordinates.every(rings => rings.length > 0 && rings.every(isRing))) {
    throw new SyntaxError('geoJson must be a MultiPolygon');
  }
  return coordinates;
};

/** Throws unless `geoJson` is a MultiPolygon. */
export const parseMultiPolygon = (geoJson: string): Position[][][] =>
  getValidCoordinates(JSON.parse(geoJson));

export function* parseRings(geoJson: string): Computation<Ring[]> {
  return yield* mapRings(parseMultiPolygon(geoJson).flat(), toRing);
}

export const toPositions = (
  points: GridPoint[],
  decimalCount: number,
): Position[] => {
  const factor = 10 ** decimalCount;
  return points.map(({ x, y }) => [
    Math.round((x / UNITS_PER_DEGREE - 180) * factor) / factor,
    Math.round((y / UNITS_PER_DEGREE - 90) * factor) / factor,
  ]);
};

export function* toMultiPolygon(
  rings: Ring[],
  decimalCount: number,
): Computation<MultiPolygon> {
  const coordinates = yield* mapPolygons(yield* groupRings(rings), ring =>
    toPositions(ring.concat(ring[0]), decimalCount),
  );
  return { type: 'MultiPolygon', coordinates };
}
