import { area, buffer, lineString } from '@turf/turf';
import fc from 'fast-check';
import { generateTrack } from '../../dev/scenarios';
import { getTilePolygons } from '../../dev/scenarios/drawing';
import { buildFootprint } from '../../dev/scenarios/memory-footprint';
import { createRandom } from '../../dev/scenarios/random';
import { completeComputation } from '../../geometry/computation';
import { bufferLines } from '../../geometry/footprint/footprint-tiles';
import {
  createLine,
  createTrack,
  EXTREME_ORIGINS,
  getAreaError,
  getRelativeError,
  SWATHS_M,
  trackArbitrary,
} from './support';

const assertForTracks = assertTrack =>
  fc.assert(
    fc.property(
      trackArbitrary,
      fc.integer({ min: 1, max: 40 }),
      (track, batchSize) =>
        assertTrack(
          generateTrack(track.scenario, track),
          track.swathM,
          batchSize,
        ),
    ),
    { seed: 20_270_107, numRuns: 20 },
  );

describe('covered area', () => {
  it('is within 1% of a scan-line integration', () => {
    assertForTracks((line, swathM, batchSize) => {
      expect(
        getAreaError(
          buildFootprint([line], swathM, batchSize).getAreaM2(),
          [line],
          swathM,
        ),
      ).toBeLessThan(0.01);
    });
  });

  it('does not depend on the batch size', () => {
    assertForTracks((line, swathM, batchSize) => {
      const expectedM2 = buildFootprint(
        [line],
        swathM,
        line.length,
      ).getAreaM2();
      expect(
        getRelativeError(
          buildFootprint([line], swathM, batchSize).getAreaM2(),
          expectedM2,
        ),
      ).toBeLessThan(0.005);
    });
  });

  it('does not grow on a retraced line', () => {
    assertForTracks((line, swathM, batchSize) => {
      const footprint = buildFootprint([line], swathM, batchSize);
      const expectedM2 = footprint.getAreaM2();
      completeComputation(footprint.addLines([[...line].reverse()], swathM));
      expect(getRelativeError(footprint.getAreaM2(), expectedM2)).toBeLessThan(
        0.005,
      );
    });
  });

  it.each(SWATHS_M)('is within 1%% of one Turf buffer at %d m', swathM => {
    const line = createTrack('wander', 600);
    const expectedM2 = area(
      buffer(lineString(line.map(({ lat, lng }) => [lng, lat])), swathM / 2, {
        units: 'meters',
      }),
    );
    expect(
      getRelativeError(
        buildFootprint([line], swathM, 5).getAreaM2(),
        expectedM2,
      ),
    ).toBeLessThan(0.01);
  });

  it.each(EXTREME_ORIGINS)(
    'is right for a 180 m diagonal step from %j',
    origin => {
      const line = createLine(
        [
          [0, 0],
          [108, 144],
        ],
        origin,
      );
      const footprint = buildFootprint([line], 1.5);
      expect(footprint.getAreaM2()).toBeCloseTo(
        180 * 1.5 + Math.PI * 0.75 ** 2,
        0,
      );
      expect(bufferLines([line], 1.5).tileIndexes.length).toBeLessThan(
        1.5 * footprint.getTiles().length,
      );
      expect(
        getTilePolygons(footprint.getTiles())
          .flatMap(({ outer }) => outer)
          .every(({ lng }) => Math.abs(lng) <= 180),
      ).toBe(true);
    },
  );

  it.each(SWATHS_M)(
    'is right for GPS drift around one spot at %d m',
    swathM => {
      const random = createRandom(3);
      const line = createLine(
        Array.from({ length: 400 }, () => [
          random.getNormal(2),
          random.getNormal(2),
        ]),
      );
      expect(
        getAreaError(
          buildFootprint([line], swathM).getAreaM2(),
          [line],
          swathM,
        ),
      ).toBeLessThan(0.01);
    },
  );

  it('is right for axis-parallel lines that reverse, repeat points and follow tile borders', () => {
    const offsetArbitrary = fc
      .integer({ min: -2, max: 2 })
      .map(value => value * 3);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {
          minLength: 2,
          maxLength: 30,
        }),
        fc.constantFrom(...SWATHS_M),
        fc.integer({ min: 1, max: 30 }),
        (offsets, swathM, batchSize) => {
          const line = createLine([[0, 9], ...offsets], { lat: 0, lng: 0 });
          expect(
            getAreaError(
              buildFootprint([line], swathM, batchSize).getAreaM2(),
              [line],
              swathM,
            ),
          ).toBeLessThan(0.01);
        },
      ),
      { seed: 5, numRuns: 150 },
    );
  });
});
