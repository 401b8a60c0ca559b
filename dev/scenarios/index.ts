import { normalizeLongitude } from '../../geometry/bounds';
import { UNITS_PER_DEGREE, UNITS_PER_METER } from '../../geometry/tile-grid';
import type { Coordinate } from '../../models';
import { createRandom } from './random';
import type { Random } from './random';

export const SCENARIO_NAMES = [
  'lanes',
  'diagonal-lanes',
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
  /** `low` by default. */
  positionError?: keyof typeof ERROR_MODELS;
};

type Offset = { eastM: number; northM: number };

/** Returns the walker's true position, for consecutive values of `index`. */
type Route = (index: number) => Offset;

const METERS_PER_DEGREE = UNITS_PER_DEGREE / UNITS_PER_METER;
const STEP_M = 1.2;
const LANE_SPACING_M = 1.2;
const BEACH_LENGTH_M = 10_000;
const DIAGONAL_LANE_SPACING_M = 2;
const HECTARE_SIDE_M = 100;
const ERROR_WARM_UP_COUNT = 500;

/** Position error per axis: noise through two low-pass filters, plus independent jitter. */
export const ERROR_MODELS = {
  low: { deviationM: 0.8, timeConstantsS: [100, 0], jitterM: 0.08 },
  /** Fitted to the deviation and autocorrelation of a stationary phone's log. */
  phone: { deviationM: 2, timeConstantsS: [20, 3], jitterM: 0.03 },
};

/** Lanes from south to north and back, each `spacingM` east of the previous one. */
const createLanesRoute = (lengthM: number, spacingM: number): Route => {
  const lanePointCount = Math.ceil(lengthM / STEP_M);
  return index => {
    const laneIndex = Math.floor(index / lanePointCount);
    const stepIndex = index % lanePointCount;
    return {
      eastM: laneIndex * spacingM,
      northM:
        (laneIndex % 2 ? lanePointCount - 1 - stepIndex : stepIndex) * STEP_M,
    };
  };
};

const createSquareRoute = (pointCount: number, spacingM: number): Route =>
  createLanesRoute(Math.sqrt(pointCount * STEP_M * spacingM), spacingM);

const rotateOffset = ({ eastM, northM }: Offset, angleDeg: number): Offset => {
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  return {
    eastM: eastM * cosine + northM * sine,
    northM: northM * cosine - eastM * sine,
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
  lanes: pointCount => createSquareRoute(pointCount, LANE_SPACING_M),
  'diagonal-lanes': pointCount => {
    const getOffset = createSquareRoute(pointCount, DIAGONAL_LANE_SPACING_M);
    return index => rotateOffset(getOffset(index), 45);
  },
  wander: (_, random) => createWanderRoute(HECTARE_SIDE_M, random),
  'sparse-wander': (_, random) => createWanderRoute(316, random),
  'dense-patch': (_, random) => createWanderRoute(20, random),
  beach: () => getBeachOffset,
};

export const createPositionError = (
  { deviationM, timeConstantsS, jitterM }: typeof ERROR_MODELS.low,
  random: Random,
): (() => number) => {
  const [slowPole, fastPole] = timeConstantsS.map(timeS =>
    Math.exp(-1 / timeS),
  );
  const product = slowPole * fastPole;
  const varianceGain =
    (1 + product) / ((1 - product) * (1 - slowPole ** 2) * (1 - fastPole ** 2));
  let inputM = 0;
  let driftM = 0;
  const getErrorM = (): number => {
    inputM =
      fastPole * inputM +
      random.getNormal(deviationM / Math.sqrt(varianceGain));
    driftM = slowPole * driftM + inputM;
    return driftM + random.getNormal(jitterM);
  };
  Array.from({ length: ERROR_WARM_UP_COUNT }, getErrorM);
  return getErrorM;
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

const sampleRoute = (
  getOffset: Route,
  { origin, pointCount, rotationDeg = 0, positionError = 'low' }: TrackOptions,
  random: Random,
): Coordinate[] => {
  const getEastErrorM = createPositionError(
    ERROR_MODELS[positionError],
    random,
  );
  const getNorthErrorM = createPositionError(
    ERROR_MODELS[positionError],
    random,
  );
  return Array.from({ length: pointCount }, (_, index) => {
    const { eastM, northM } = rotateOffset(getOffset(index), rotationDeg);
    return offsetCoordinate(
      origin,
      eastM + getEastErrorM(),
      northM + getNorthErrorM(),
    );
  });
};

/** One segment of points about 1.2 m apart, as a walker with one fix per second records it. */
export const generateTrack = (
  scenario: ScenarioName,
  options: TrackOptions,
): Coordinate[] => {
  const random = createRandom(options.seed);
  return sampleRoute(
    ROUTE_FACTORIES[scenario](options.pointCount, random),
    options,
    random,
  );
};

/** One track per event, `pointCount` points in all: partly overlapping plots, every fourth a wander. */
export const generateLandTracks = (
  eventCount: number,
  {
    origin,
    pointCount,
    seed,
    positionError,
  }: Omit<TrackOptions, 'rotationDeg'>,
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
      positionError,
    }),
  );
};

/**
 * One track of `pointCount` points per visit to the hectare north-east of `origin`. Each visit
 * crosses all of it in lanes, at right angles to the previous visit's.
 */
export const generateVisitTracks = (
  visitCount: number,
  options: Omit<TrackOptions, 'rotationDeg'>,
): Coordinate[][] => {
  const getOffset = createLanesRoute(
    HECTARE_SIDE_M,
    HECTARE_SIDE_M ** 2 / (options.pointCount * STEP_M),
  );
  const getTransposedOffset: Route = index => {
    const { eastM, northM } = getOffset(index);
    return { eastM: northM, northM: eastM };
  };
  return Array.from({ length: visitCount }, (_, index) =>
    sampleRoute(
      index % 2 ? getTransposedOffset : getOffset,
      options,
      createRandom(options.seed + index),
    ),
  );
};
