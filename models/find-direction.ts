import { bearing, bearingToAzimuth } from '@turf/turf';
import type { Coordinate, LocationFix } from '.';
import { getDistanceM } from './track-distance';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const MAX_ARRIVAL_DISTANCE_M = 5;

type FindDirection = {
  distanceM: number;
  /** Clockwise from true north, in [0, 360). */
  bearingDeg: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
  /** True when the target is so near that the error of the fix determines `bearingDeg`. */
  hasArrived: boolean;
};

export const getFindDirection = (
  fix: Pick<LocationFix, 'lat' | 'lng' | 'accuracyM'>,
  target: Coordinate,
): FindDirection => {
  const distanceM = getDistanceM(fix, target);
  const bearingDeg = bearingToAzimuth(
    bearing([fix.lng, fix.lat], [target.lng, target.lat]),
  );
  const pointCount = COMPASS_POINTS.length;
  return {
    distanceM,
    bearingDeg,
    compassPoint:
      COMPASS_POINTS[Math.round((bearingDeg / 360) * pointCount) % pointCount],
    hasArrived: distanceM <= Math.min(fix.accuracyM, MAX_ARRIVAL_DISTANCE_M),
  };
};
