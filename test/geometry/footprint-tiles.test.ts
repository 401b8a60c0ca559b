import {
  area,
  booleanPointInPolygon,
  buffer,
  lineString,
  multiPolygon,
} from '@turf/turf';
import fc from 'fast-check';
import { generateTrack, offsetCoordinate } from '../../dev/scenarios';
import { getTilePositions } from '../../dev/scenarios/drawing';
import { buildFootprint } from '../../dev/scenarios/memory-footprint';
import { createRandom } from '../../dev/scenarios/random';
import { getReferenceAreaM2 } from '../../dev/scenarios/reference-area';
import { completeComputation } from '../../geometry/computation';
import {
  bufferLines,
  mergeBuffer,
  unionTiles,
} from '../../geometry/footprint-tiles';
import { getTileKey } from '../../geometry/tile-grid';
import {
  createLine,
  createTrack,
  EXTREME_ORIGINS,
  getRelativeError,
  ORIGIN,
  SWATHS_M,
  trackArbitrary,
} from './support';

/** A tile corner where tiles are largest and coordinates have the most digits. */
const LARGEST_TILE_ORIGIN = { lat: -11.25, lng: -135 };

const getAreaError = (areaM2, lines, swathM) =>
  getRelativeError(areaM2, getReferenceAreaM2(lines, swathM));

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
        getTilePositions(footprint.getTiles())
          .flat(2)
          .every(([lng]) => Math.abs(lng) <= 180),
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

describe('mergeBuffer', () => {
  it('leaves the ground inside a loop as a hole', () => {
    const loop = createLine(
      [
        [2, 2],
        [7, 2],
        [7, 7],
        [2, 7],
        [2, 2],
      ],
      LARGEST_TILE_ORIGIN,
    );
    const island = createLine(
      [
        [3.5, 3.5],
        [5.5, 3.5],
        [5.5, 5.5],
        [3.5, 5.5],
        [3.5, 3.5],
      ],
      LARGEST_TILE_ORIGIN,
    );
    const positions = getTilePositions(
      buildFootprint([loop, island], 0.75, 1).getTiles(),
    );
    const isCovered = offsetM => {
      const { lat, lng } = offsetCoordinate(LARGEST_TILE_ORIGIN, offsetM, 4.5);
      return booleanPointInPolygon([lng, lat], multiPolygon(positions));
    };
    expect(positions.map(polygon => polygon.length)).toEqual([2, 2]);
    expect([2, 2.75, 3.5, 4.5].map(isCovered)).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  it('adds nothing for a line under two points', () => {
    const swathBuffer = bufferLines([[], [ORIGIN]], 1.5);
    expect(swathBuffer.tileIndexes).toEqual([]);
    expect(completeComputation(mergeBuffer(swathBuffer, []))).toEqual([]);
  });

  it('returns no tile when the ground is already covered', () => {
    const line = createLine([
      [0, 0],
      [50, 0],
    ]);
    const existingTiles = buildFootprint([line], 10).getTiles();
    expect(
      completeComputation(mergeBuffer(bufferLines([line], 1.5), existingTiles)),
    ).toEqual([]);
  });

  it.each([0, -1, NaN, Infinity])('rejects a swathM of %d', swathM => {
    expect(() => bufferLines([], swathM)).toThrow(`received ${swathM}`);
  });

  it('keeps every tile under 64 kB while 20,000 points fill a 20 × 20 m patch', () => {
    const line = createTrack('dense-patch', 20_000, LARGEST_TILE_ORIGIN);
    // Tiles are largest near 1,500 points, at about two thirds of full coverage.
    const firstPart = line.slice(0, 1500);
    const footprint = buildFootprint([firstPart], 0.3, 50);
    expect(getAreaError(footprint.getAreaM2(), [firstPart], 0.3)).toBeLessThan(
      0.01,
    );
    completeComputation(footprint.addLines([line.slice(1499)], 0.3));
    expect(footprint.getMaxByteCount()).toBeLessThan(40_000);
    expect(getAreaError(footprint.getAreaM2(), [line], 0.3)).toBeLessThan(0.01);
  });

  it('fills the smallest holes of a tile that would exceed 64 kB', () => {
    // Parallel lines 2 cm more than a swath apart, in two directions, leave 900 tiny holes per tile.
    const lines = Array.from(
      { length: 32 },
      (_, index) => index * 0.32,
    ).flatMap(offsetM => [
      createLine(
        [
          [offsetM, 0],
          [offsetM, 10],
        ],
        LARGEST_TILE_ORIGIN,
      ),
      createLine(
        [
          [0, offsetM],
          [10, offsetM],
        ],
        LARGEST_TILE_ORIGIN,
      ),
    ]);
    const footprint = buildFootprint(lines, 0.3);
    expect(footprint.getMaxByteCount()).toBeGreaterThan(62_000);
    expect(footprint.getMaxByteCount()).toBeLessThanOrEqual(63_000);
    expect(getAreaError(footprint.getAreaM2(), lines, 0.3)).toBeLessThan(0.01);
  });
});

describe('unionTiles', () => {
  it.each(SWATHS_M)(
    'counts the overlap of 50 events once, in under 64 kB, at %d m',
    swathM => {
      const track = createTrack('dense-patch', 1500, LARGEST_TILE_ORIGIN);
      const lines = Array.from({ length: 50 }, (_, index) =>
        track.slice(index * 30, index * 30 + 40),
      );
      const tiles = lines.flatMap(line =>
        buildFootprint([line], swathM).getTiles(),
      );
      const unions = [...new Set(tiles.map(getTileKey))].map(key =>
        completeComputation(
          unionTiles(tiles.filter(tile => getTileKey(tile) === key)),
        ),
      );
      expect(
        Math.max(...unions.map(tile => tile.geoJson.length)),
      ).toBeLessThanOrEqual(63_000);
      expect(
        getAreaError(
          unions.reduce((sum, tile) => sum + tile.areaM2, 0),
          lines,
          swathM,
        ),
      ).toBeLessThan(0.01);
    },
  );

  it('rejects tiles of no cell or of several', () => {
    expect(() => completeComputation(unionTiles([]))).toThrow('received 0');
    const tiles = buildFootprint([createTrack('beach', 50)], 1.5).getTiles();
    expect(() => completeComputation(unionTiles(tiles))).toThrow(
      `received ${tiles.length}`,
    );
  });
});
