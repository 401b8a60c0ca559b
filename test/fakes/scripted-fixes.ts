import type { Coordinate, LocationFix } from '../../models';

const METERS_PER_DEGREE = 111_195;
const WALKING_SPEED_MPS = 1.25;

export const ORIGIN: Coordinate = { lat: 52.2, lng: 0.9 };

/** Meters east and north of an origin. */
export type Offset = [eastM: number, northM: number];

export type WalkOptions = {
  origin?: Coordinate;
  /** Distance between fixes, which are 1 s apart. */
  stepM?: number;
  /** Overrides for every fix. */
  fix?: Partial<LocationFix>;
};

export const toCoordinate = (
  [eastM, northM]: Offset,
  origin = ORIGIN,
): Coordinate => {
  const lng =
    origin.lng +
    eastM / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180));
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: lng > 180 ? lng - 360 : lng,
  };
};

export const createFix = (
  offset: Offset,
  timestampMs: number,
  overrides: Partial<LocationFix> = {},
): LocationFix => ({
  ...toCoordinate(offset),
  accuracyM: 4,
  headingDeg: null,
  speedMps: null,
  timestampMs,
  ...overrides,
});

/** One fix per second along a straight line, the first at `from` and `startTimeMs`. */
export const createWalkFixes = (
  from: Offset,
  to: Offset,
  startTimeMs: number,
  { origin, stepM = WALKING_SPEED_MPS, fix }: WalkOptions = {},
): LocationFix[] => {
  const [eastM, northM] = [to[0] - from[0], to[1] - from[1]];
  const stepCount = Math.max(1, Math.round(Math.hypot(eastM, northM) / stepM));
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const fraction = index / stepCount;
    const offset: Offset = [
      from[0] + eastM * fraction,
      from[1] + northM * fraction,
    ];
    return createFix(offset, startTimeMs + index * 1000, {
      ...toCoordinate(offset, origin),
      speedMps: stepM,
      ...fix,
    });
  });
};
