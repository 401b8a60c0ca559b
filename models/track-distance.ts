import { distance } from '@turf/turf';
import type { Coordinate, LocationFix } from '.';

/** The drift thresholds affect `distanceM` only, never stored points or the footprint. */
const MAX_DRIFT_SPEED_MPS = 0.15;
const MAX_DRIFT_RADIUS_M = 8;

export const getDistanceM = (from: Coordinate, to: Coordinate): number =>
  distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });

/** Returns the distance that `point` adds, or null if it is the drift of a stationary phone. */
export const getCountedDistanceM = (
  lastCountedPoint: Coordinate,
  point: Pick<LocationFix, 'lat' | 'lng' | 'speedMps'>,
): number | null => {
  const distanceM = getDistanceM(lastCountedPoint, point);
  // Many phones report a speed of exactly 0 when it is unknown.
  const speedMps = point.speedMps ?? 0;
  const isDrift =
    speedMps > 0 &&
    speedMps < MAX_DRIFT_SPEED_MPS &&
    distanceM <= MAX_DRIFT_RADIUS_M;
  return isDrift ? null : distanceM;
};
