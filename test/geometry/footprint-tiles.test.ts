import { booleanPointInPolygon, multiPolygon } from '@turf/turf';
import { offsetCoordinate } from '../../dev/scenarios';
import { buildFootprint } from '../../dev/scenarios/memory-footprint';
import { completeComputation } from '../../geometry/computation';
import {
  bufferLines,
  mergeBuffer,
  unionTiles,
} from '../../geometry/footprint/footprint-tiles';
import { parseMultiPolygon } from '../../geometry/multi-polygon';
import { getTileKey } from '../../geometry/tile-grid';
import {
  createLine,
  createTrack,
  getAreaError,
  ORIGIN,
  SWATHS_M,
} from './support';

/** A tile corner where tiles are largest and coordinates have the most digits. */
const LARGEST_TILE_ORIGIN = { lat: -11.25, lng: -135 };

const getTilePositions = tiles =>
  tiles.flatMap(tile => parseMultiPolygon(tile.geoJson));

const getMaxByteCount = footprint =>
  Math.max(...footprint.getTiles().map(tile => tile.geoJson.length));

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

  it('does not move a point that is 5 cm from the center of its line', () => {
    const line = createLine([
      [-2, 0],
      [-1, -0.1],
      [0, 0.05],
      [1, -0.1],
      [2, 0.1],
    ]);
    const positions = getTilePositions(buildFootprint([line], 0.3).getTiles());
    const { lat, lng } = offsetCoordinate(ORIGIN, 0, 0.19);
    expect(booleanPointInPolygon([lng, lat], multiPolygon(positions))).toBe(
      true,
    );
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
    expect(getMaxByteCount(footprint)).toBeLessThan(40_000);
    expect(getAreaError(footprint.getAreaM2(), [firstPart], 0.3)).toBeLessThan(
      0.01,
    );
    completeComputation(footprint.addLines([line.slice(1499)], 0.3));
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
    expect(getMaxByteCount(footprint)).toBeGreaterThan(62_000);
    expect(getMaxByteCount(footprint)).toBeLessThanOrEqual(63_000);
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
