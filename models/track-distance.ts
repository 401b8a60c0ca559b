import { distance } from '@turf/turf';
import type { Coordinate, TrackPoint } from '.';

/** The drift thresholds affect `distanceM` only, never stored points or the footprint. */
const MAX_DRIFT_SPEED_MPS = 0.15;
const MAX_DRIFT_RADIUS_M = 8;

type CountedPoint = Pick<TrackPoint, 'lat' | 'lng' | 'segment' | 'speedMps'>;

/** Takes the points of one pass in order, and returns the distance that each adds. */
export type DistanceCounter = (point: CountedPoint) => number;

export const getDistanceM = (from: Coordinate, to: Coordinate): number =>
  distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });

/** The counter skips the drift of a stationary phone. */
export const createDistanceCounter = (): DistanceCounter => {
  let lastCountedPoint: CountedPoint | null = null;
  // Some phones report a speed of exactly 0 at all times.
  let isSpeedReported = false;
  return point => {
    const { speedMps } = point;
    isSpeedReported ||= speedMps !== null && speedMps > 0;
    if (lastCountedPoint?.segment !== point.segment) {
      lastCountedPoint = point;
      return 0;
    }
    const distanceM = getDistanceM(lastCountedPoint, point);
    if (
      isSpeedReported &&
      speedMps !== null &&
      speedMps >= 0 &&
      speedMps < MAX_DRIFT_SPEED_MPS &&
      distanceM <= MAX_DRIFT_RADIUS_M
    ) {
      return 0;
    }
    lastCountedPoint = point;
    return distanceM;
  };
};
