import { normalizeLongitude } from '../../geometry/bounds';
import { UNITS_PER_DEGREE, UNITS_PER_METER } from '../../geometry/tile-grid';
import type { Coordinate } from '../../models';
import { createRandom } from './random';
import type { Random } from './random';

export const SCENARIO_NAMES = [
  'lanes',
  'wander',
  'sparse-wander',
  'dense-patch',
  'beach',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

type TrackOptions = {
  /** The south-west corner of the searched ground, before rotation. */
  origin: Coordinate;
  pointCount: number;
  seed: number;
  /** Clockwise around `origin`. */
  rotationDeg?: number;
};

type Offset = { eastM: number; northM: number };

/** Returns the walker's true position, for consecutive values of `index`. */
type Route = (index: number) => Offset;

const METERS_PER_DEGREE = UNITS_PER_DEGREE / UNITS_PER_METER;
const STEP_M = 1.2;
const LANE_SPACING_M = 1.2;
const BEACH_LENGTH_M = 10_000;
/** GPS error per axis: a slow first-order Gauss–Markov drift plus independent jitter. */
const DRIFT_DEVIATION_M = 0.8;
const DRIFT_CORRELATION = 0.99;
const JITTER_DEVIATION_M = 0.08;

/** Parallel lanes that fill a square. */
const createLanesRoute = (pointCount: number): Route => {
  const lanePointCount = Math.ceil(
    Math.sqrt((pointCount * LANE_SPACING_M) / STEP_M),
  );
  return index => {
    const laneIndex = Math.floor(index / lanePointCount);
    const stepIndex = index % lanePointCount;
    return {
      eastM: laneIndex * LANE_SPACING_M,
      northM:
        (laneIndex % 2 ? lanePointCount - 1 - stepIndex : stepIndex) * STEP_M,
    };
  };
};

/** A correlated random walk, reflected at the sides of a square. */
const createWanderRoute = (sideM: number, random: Random): Route => {
  let eastM = sideM / 2;
  let northM = sideM / 2;
  let headingRad = random.getUniform(0, 2 * Math.PI);
  const isOutside = (offsetM: number): boolean =>
    offsetM < 0 || offsetM > sideM;
  return () => {
    headingRad += random.getNormal(0.25);
    if (isOutside(eastM + STEP_M * Math.sin(headingRad))) {
      headingRad = -headingRad;
    }
    if (isOutside(northM + STEP_M * Math.cos(headingRad))) {
      headingRad = Math.PI - headingRad;
    }
    eastM += STEP_M * Math.sin(headingRad);
    northM += STEP_M * Math.cos(headingRad);
    return { eastM, northM };
  };
};

/** Along a curved shore and back, drifting 6 m up the beach per length. */
const getBeachOffset: Route = index => {
  const lengthCount = (index * STEP_M) / BEACH_LENGTH_M;
  const alongM = (1 - Math.abs((lengthCount % 2) - 1)) * BEACH_LENGTH_M;
  const acrossM = 400 * Math.sin(alongM / 2000) + 6 * lengthCount;
  return {
    eastM: 0.8 * alongM - 0.6 * acrossM,
    northM: 0.6 * alongM + 0.8 * acrossM,
  };
};

const ROUTE_FACTORIES: Record<
  ScenarioName,
  (pointCount: number, random: Random) => Route
> = {
  lanes: createLanesRoute,
  wander: (_, random) => createWanderRoute(100, random),
  'sparse-wander': (_, random) => createWanderRoute(316, random),
  'dense-patch': (_, random) => createWanderRoute(20, random),
  beach: () => getBeachOffset,
};

const createGpsError = (random: Random): (() => number) => {
  let driftM = random.getNormal(DRIFT_DEVIATION_M);
  return () => {
    driftM =
      DRIFT_CORRELATION * driftM +
      random.getNormal(
        DRIFT_DEVIATION_M * Math.sqrt(1 - DRIFT_CORRELATION ** 2),
      );
    return driftM + random.getNormal(JITTER_DEVIATION_M);
  };
};

export const offsetCoordinate = (
  origin: Coordinate,
  eastM: number,
  northM: number,
): Coordinate => ({
  lat: origin.lat + northM / METERS_PER_DEGREE,
  lng: normalizeLongitude(
    origin.lng +
      eastM / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
  ),
});

/** One segment of points about 1.2 m apart, as a walker with one fix per second records it. */
export const generateTrack = (
  scenario: ScenarioName,
  { origin, pointCount, seed, rotationDeg = 0 }: TrackOptions,
): Coordinate[] => {
  const random = createRandom(seed);
  const getOffset = ROUTE_FACTORIES[scenario](pointCount, random);
  const getEastErrorM = createGpsError(random);
  const getNorthErrorM = createGpsError(random);
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  return Array.from({ length: pointCount }, (_, index) => {
    const { eastM, northM } = getOffset(index);
    return offsetCoordinate(
      origin,
      eastM * cosine + northM * sine + getEastErrorM(),
      northM * cosine - eastM * sine + getNorthErrorM(),
    );
  });
};

/** One track per event, `pointCount` points in all: partly overlapping plots, every fourth a wander. */
export const generateLandTracks = (
  eventCount: number,
  { origin, pointCount, seed }: Omit<TrackOptions, 'rotationDeg'>,
): Coordinate[][] => {
  const random = createRandom(seed);
  const eventPointCount = Math.round(pointCount / eventCount);
  const columnCount = Math.ceil(Math.sqrt(eventCount));
  const spacingM = 0.85 * Math.sqrt(eventPointCount * STEP_M * LANE_SPACING_M);
  return Array.from({ length: eventCount }, (_, index) =>
    generateTrack(index % 4 === 3 ? 'wander' : 'lanes', {
      origin: offsetCoordinate(
        origin,
        (index % columnCount) * spacingM,
        Math.floor(index / columnCount) * spacingM,
      ),
      pointCount: eventPointCount,
      seed: seed + index + 1,
      rotationDeg: random.getUniform(-15, 15),
    }),
  );
};
