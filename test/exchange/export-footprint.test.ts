import { area, booleanPointInPolygon, multiPolygon, polygon } from '@turf/turf';
import { chunk } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { generateTrack } from '../../dev/scenarios';
import { buildFootprint } from '../../dev/scenarios/memory-footprint';
import { completeComputation } from '../../geometry/computation';
import { toRing } from '../../geometry/multi-polygon';
import { getRingArea } from '../../geometry/rings';
import {
  getTileKey,
  TILE_SIZE,
  UNITS_PER_METER,
} from '../../geometry/tile-grid';
import type { FootprintTile, TileReader } from '../../geometry/types';
import { readStreamedFootprint } from '../../services/exchange/export-footprint';

const createReader = (tiles: FootprintTile[]): TileReader => ({
  listTiles: async () => tiles,
  readTiles: async indexes =>
    tiles.filter(tile => indexes.map(getTileKey).includes(getTileKey(tile))),
});

const getSeamLengthM = (positions: number[][]) =>
  sumBy(toRing(positions), ({ x, y }, index) => {
    const [next] = toRing([positions[index + 1], positions[0]]);
    const isOnSeam =
      (x === next.x && x % TILE_SIZE === 0) ||
      (y === next.y && y % TILE_SIZE === 0);
    return isOnSeam ? Math.hypot(next.x - x, next.y - y) / UNITS_PER_METER : 0;
  });

test('the polygons have the area of the tiles, no seams, and each hole inside its outer ring', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('lanes', 'wander', 'dense-patch'),
      fc.constantFrom(0.3, 1.5, 10),
      fc.nat(),
      async (scenario, swathM, seed) => {
        const track = generateTrack(scenario, {
          origin: { lat: 52.2, lng: 0.9 },
          pointCount: 400,
          seed,
        });
        const readers = chunk(track, 100).map(line =>
          createReader(
            buildFootprint([line.slice(10)], swathM, 100).getTiles(),
          ),
        );
        const footprint = await readStreamedFootprint(
          readers,
          async computation => completeComputation(computation),
          noop,
        );
        const polygons = footprint.polygons.map(rings =>
          rings.map(getParts => [...getParts()].flat()),
        );

        expect(area(multiPolygon(polygons))).toBeCloseTo(footprint.areaM2, 1);
        expect(sumBy(polygons.flat(), getSeamLengthM)).toBeLessThan(0.5);
        for (const [outerRing, ...holes] of polygons) {
          const outline = polygon([outerRing]);
          expect(getRingArea(toRing(outerRing))).toBeGreaterThan(0);
          expect(
            holes.filter(
              hole =>
                getRingArea(toRing(hole)) >= 0 ||
                !booleanPointInPolygon(hole[0], outline),
            ),
          ).toEqual([]);
        }
      },
    ),
    { seed: 3, numRuns: 20 },
  ));
