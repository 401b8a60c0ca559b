import { area, multiPolygon } from '@turf/turf';
import fc from 'fast-check';
import {
  generateLandTracks,
  generateTrack,
  offsetCoordinate,
} from '../../dev/scenarios';
import { toPositions } from '../../dev/scenarios/drawing';
import { buildFootprint } from '../../dev/scenarios/memory-footprint';
import { getReferenceAreaM2 } from '../../dev/scenarios/reference-area';
import {
  getCoordinateBounds,
  getDistanceToBoundsM,
} from '../../geometry/bounds';
import { completeComputation } from '../../geometry/computation';
import {
  buildOutline,
  mergeOutlines,
  parseOutline,
} from '../../geometry/rendering/outline';
import {
  createLine,
  createTrack,
  EXTREME_ORIGINS,
  getRelativeError,
  ORIGIN,
  trackArbitrary,
} from './support';

const createOutline = (line, swathM) =>
  completeComputation(
    buildOutline(buildFootprint([line], swathM, line.length).getTiles()),
  );

const getOutlineBounds = outline =>
  getCoordinateBounds(parseOutline(outline).flatMap(({ outer }) => outer));

const getMaxDistanceM = (points, outline) => {
  const bounds = getOutlineBounds(outline);
  return Math.max(...points.map(point => getDistanceToBoundsM(point, bounds)));
};

it('is null without tiles or outlines', () => {
  expect(completeComputation(buildOutline([]))).toBeNull();
  expect(completeComputation(mergeOutlines([]))).toBeNull();
});

it('spans any short track', () => {
  fc.assert(
    fc.property(trackArbitrary, track => {
      const line = generateTrack(track.scenario, track);
      const outline = createOutline(line, track.swathM);
      expect(JSON.parse(outline).type).toBe('MultiPolygon');
      expect(outline.length).toBeLessThanOrEqual(16_000);
      expect(getMaxDistanceM(line, outline)).toBeLessThan(2);
    }),
    { seed: 11, numRuns: 40 },
  );
});

it.each([
  ['lanes', 1.5],
  ['lanes', 0.3],
  ['wander', 0.3],
  ['sparse-wander', 1.5],
])(
  'fits 4,000 points of %s at %d m in 16 kB, with a similar area',
  (scenario, swathM) => {
    const line = createTrack(scenario, 4000, { lat: -45, lng: -170 });
    const outline = createOutline(line, swathM);
    expect(outline.length).toBeLessThanOrEqual(16_000);
    expect(
      getRelativeError(
        area(JSON.parse(outline)),
        getReferenceAreaM2([line], swathM),
      ),
    ).toBeLessThan(0.4);
  },
);

it('retains the hole inside a loop', () => {
  const polygons = parseOutline(
    createOutline(
      createLine([
        [0, 0],
        [60, 0],
        [60, 60],
        [0, 60],
        [0, 0],
      ]),
      1.5,
    ),
  );
  expect(polygons.map(({ holes }) => holes.length)).toEqual([1]);
  expect(
    getRelativeError(area(multiPolygon(toPositions(polygons))), 240 * 1.5),
  ).toBeLessThan(0.15);
});

it.each([
  [10_000, 0],
  [0, 10_000],
  [8000, 6000],
])(
  'draws a thin beach to %d m east, %d m north about 1%% of its length wide',
  (eastM, northM) => {
    const line = createLine(
      Array.from({ length: 101 }, (_, index) => [
        (eastM * index) / 100,
        (northM * index) / 100,
      ]),
    );
    const outline = createOutline(line, 0.3);
    expect(
      getRelativeError(area(JSON.parse(outline)) / 10_000, 90),
    ).toBeLessThan(0.35);
    expect(getMaxDistanceM(line, outline)).toBeLessThan(100);
  },
);

it('stays narrow across the antimeridian', () => {
  const outline = createOutline(
    createTrack('lanes', 300, EXTREME_ORIGINS[1]),
    1.5,
  );
  const { west, east } = getOutlineBounds(outline);
  expect([west < 180, east > 180]).toEqual([true, true]);
  expect(east - west).toBeLessThan(0.001);
});

it.each([3, 50])(
  'merges %d overlapping events into their union',
  eventCount => {
    const lines = generateLandTracks(eventCount, {
      origin: ORIGIN,
      pointCount: 100 * eventCount,
      seed: 2,
    });
    const outline = completeComputation(
      mergeOutlines(lines.map(line => createOutline(line, 1.5))),
    );
    expect(outline.length).toBeLessThanOrEqual(16_000);
    expect(
      getRelativeError(
        area(JSON.parse(outline)),
        getReferenceAreaM2(lines, 1.5),
      ),
    ).toBeLessThan(0.35);
  },
);

it.each([5000, 2_000_000])(
  'shows both of two small events %d m apart',
  distanceM => {
    const outlines = [
      ORIGIN,
      offsetCoordinate(ORIGIN, distanceM, -distanceM),
    ].map(origin => createOutline(createTrack('lanes', 20, origin), 1.5));
    expect(
      parseOutline(completeComputation(mergeOutlines(outlines))),
    ).toHaveLength(2);
  },
);
