import fc from 'fast-check';
import {
  generateTrack,
  offsetCoordinate,
  SCENARIO_NAMES,
} from '../../dev/scenarios';
import { getReferenceAreaM2 } from '../../dev/scenarios/reference-area';

export const ORIGIN = { lat: 52.2, lng: -1.3 };
export const SWATHS_M = [0.3, 1.5, 10];

/** Tracks that start here cross the equator, longitude 0 or longitude 180, or lie at latitude ±85. */
export const EXTREME_ORIGINS = [
  { lat: -0.00005, lng: -0.00005 },
  { lat: -16.8, lng: 179.99995 },
  { lat: 85, lng: 179.9995 },
  { lat: -85, lng: -0.0005 },
];

export const trackArbitrary = fc.record({
  scenario: fc.constantFrom(...SCENARIO_NAMES),
  origin: fc.oneof(
    fc.constantFrom(...EXTREME_ORIGINS),
    fc.record({
      lat: fc.integer({ min: -8500, max: 8500 }).map(value => value / 100),
      lng: fc.integer({ min: -18000, max: 18000 }).map(value => value / 100),
    }),
  ),
  pointCount: fc.integer({ min: 10, max: 100 }),
  seed: fc.nat(),
  rotationDeg: fc.integer({ min: 0, max: 359 }),
  swathM: fc.constantFrom(...SWATHS_M),
});

export const createTrack = (scenario, pointCount, origin = ORIGIN) =>
  generateTrack(scenario, { origin, pointCount, seed: 7 });

/** `offsets` are [eastM, northM] pairs. */
export const createLine = (offsets, origin = ORIGIN) =>
  offsets.map(([eastM, northM]) => offsetCoordinate(origin, eastM, northM));

export const yieldToMicrotasks = () => Promise.resolve();

/** Makes every step of a computation exhaust its time slice. */
export const mockSlowClock = () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
};

export const getRelativeError = (actual, expected) =>
  Math.abs(actual / expected - 1);

export const getAreaError = (areaM2, lines, swathM) =>
  getRelativeError(areaM2, getReferenceAreaM2(lines, swathM));
