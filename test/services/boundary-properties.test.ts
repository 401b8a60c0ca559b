import {
  area,
  buffer,
  difference,
  featureCollection,
  intersect,
  multiLineString,
  polygon,
} from '@turf/turf';
import { sum, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { getBoundaryAreaM2 } from '../../models/boundary';
import { roundCoverage } from '../../models/boundary-coverage';
import { ORIGIN } from '../fakes/scripted-fixes';
import type { Offset } from '../fakes/scripted-fixes';
import {
  expectFullComputationToMatch,
  getRegionAreaM2,
  readCoverage,
  startRegionWatch,
  toCorners,
} from './boundary-support';
import { createTestApp, EVENT_INPUT } from './test-app';

/** South-west corners of a 90 m square. */
const ORIGINS = {
  'in the northern hemisphere': ORIGIN,
  'in the southern hemisphere': { lat: -37.8, lng: 144.9 },
  'across the equator and longitude 0': { lat: -0.0004, lng: -0.0004 },
  'across longitude 180': { lat: -16.8, lng: 179.9996 },
  'at latitude 80 across longitude 180': { lat: 80, lng: 179.998 },
};

/** A star, whose every second corner is concave. */
const boundaryArbitrary = fc
  .record({
    radiiM: fc.array(
      fc.tuple(
        fc.integer({ min: 35, max: 45 }),
        fc.integer({ min: 14, max: 24 }),
      ),
      {
        minLength: 4,
        maxLength: 6,
      },
    ),
    isClockwise: fc.boolean(),
  })
  .map(({ radiiM, isClockwise }) =>
    radiiM.flat().map((radiusM, index, { length }): Offset => {
      const angle = ((isClockwise ? -2 : 2) * Math.PI * index) / length;
      return [45 + radiusM * Math.cos(angle), 45 + radiusM * Math.sin(angle)];
    }),
  );

const offsetArbitrary = fc.tuple(
  fc.integer({ min: 10, max: 80 }),
  fc.integer({ min: 10, max: 80 }),
);

const caseArbitrary = fc.noBias(
  fc.record({
    offsets: boundaryArbitrary,
    lines: fc.array(
      fc
        .tuple(offsetArbitrary, offsetArbitrary)
        .filter(
          ([from, to]) => Math.hypot(to[0] - from[0], to[1] - from[1]) > 10,
        ),
      { minLength: 3, maxLength: 5 },
    ),
    swathM: fc.constantFrom(0.3, 1.5, 10),
  }),
);

/** The definition in Turf's polygon operations, which do not support longitude 180. */
const computeReference = (
  offsets: Offset[],
  lines: Offset[][],
  swathM: number,
) => {
  const toPositions = (line: Offset[]) =>
    toCorners(line).map(({ lat, lng }) => [lng, lat]);
  const bufferM = (shape, radiusM: number) =>
    shape && buffer(shape, radiusM, { units: 'meters', steps: 6 });
  const combine = (operation, first, second) =>
    first && second ? operation(featureCollection([first, second])) : first;
  const boundary = polygon([toPositions([...offsets, offsets[0]])]);
  const footprint = bufferM(
    multiLineString(lines.map(toPositions)),
    swathM / 2,
  );
  const covered = combine(intersect, footprint, boundary);
  const opening = bufferM(
    bufferM(combine(difference, boundary, footprint), -2.5),
    2.5,
  );
  const searched = combine(
    difference,
    combine(intersect, bufferM(covered, 5), boundary),
    opening,
  );
  return {
    coveredAreaM2: covered ? area(covered) : 0,
    uncoveredAreaM2: area(boundary) - (searched ? area(searched) : 0),
  };
};

test.each(Object.entries(ORIGINS))(
  'areas add up, match Turf and the drawn regions, shrink with walking and equal a full computation %s',
  async (name, origin) => {
    await fc.assert(
      fc.asyncProperty(caseArbitrary, async ({ offsets, lines, swathM }) => {
        const app = await createTestApp();
        const { landId, eventId } = app;
        const corners = toCorners(offsets, origin);
        const boundaryAreaM2 = getBoundaryAreaM2(corners);
        await app.events.updateEvent(eventId, { ...EVENT_INPUT, swathM });
        await app.boundaries.setBoundary(landId, corners);
        const watch = await startRegionWatch(app);

        let coverage = await readCoverage(app);
        expect(coverage.uncoveredAreaM2).toBe(boundaryAreaM2);
        for (const [from, to] of lines) {
          const previous = coverage;
          await app.recording.recordEvent(eventId);
          await app.device.walkLine(from, to, { origin, stepM: 2 });
          await app.recording.stopEvent(eventId);
          coverage = await readCoverage(app);
          const areasM2 = [
            coverage.coveredAreaM2,
            coverage.gapAreaM2,
            coverage.uncoveredAreaM2,
          ];
          expect(Math.min(...areasM2)).toBeGreaterThanOrEqual(0);
          expect(sum(areasM2)).toBeCloseTo(boundaryAreaM2, 6);
          expect(
            sumBy(Object.values(roundCoverage(coverage)), part => part.percent),
          ).toBe(100);
          expect(coverage.uncoveredAreaM2).toBeLessThan(
            previous.uncoveredAreaM2 + 1e-6,
          );
        }

        const expected = computeReference(offsets, lines, swathM);
        const getError = (actualM2: number, expectedM2: number) =>
          Math.abs(actualM2 - expectedM2) / boundaryAreaM2;
        expect(
          getError(coverage.coveredAreaM2, expected.coveredAreaM2),
        ).toBeLessThan(0.002);
        expect(
          getError(coverage.uncoveredAreaM2, expected.uncoveredAreaM2),
        ).toBeLessThan(0.03);
        expect(
          getError(
            getRegionAreaM2(await watch.readRegions()),
            coverage.coveredAreaM2 > 0 ? coverage.uncoveredAreaM2 : 0,
          ),
        ).toBeLessThan(0.01);
        watch.unsubscribe();

        await expectFullComputationToMatch(app);
        await app.passes.deletePass((await app.getEvent()).passes[1]);
        await expectFullComputationToMatch(app);
      }),
      {
        seed: Object.keys(ORIGINS).indexOf(name),
        numRuns: 2,
        endOnFailure: true,
      },
    );
  },
  60_000,
);
