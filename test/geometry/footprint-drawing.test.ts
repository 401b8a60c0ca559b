import { area, bboxPolygon } from '@turf/turf';
import { areaPaths, FillRule, union } from 'clipper2-ts';
import { offsetCoordinate } from '../../dev/scenarios';
import {
  createViewport,
  getAreaInBoundsM2,
  getMetersPerDp,
  getPolygons,
  getRenderCost,
  getTilePositions,
  ROTATED_SCREEN,
  toPositions,
} from '../../dev/scenarios/drawing';
import { toGridPoint } from '../../geometry/tile-grid';
import { CENTER, createFixture, VIEWPORT } from './layer-fixture';
import {
  createLine,
  createTrack,
  EXTREME_ORIGINS,
  getRelativeError,
  ORIGIN,
  showViewport,
} from './support';

describe('drawing', () => {
  it('reads only the tiles near the viewport, in small pages', async () => {
    const { layer, footprint, tileSource } = createFixture([
      createTrack('beach', 3000),
    ]);
    await showViewport(layer, VIEWPORT);
    expect(tileSource.readTiles.mock.calls.flat(2).length).toBeLessThan(
      footprint.getTiles().length / 10,
    );
    await showViewport(layer, createViewport(CENTER, 10));
    expect(tileSource.readTiles.mock.calls.flat(2)).toHaveLength(
      footprint.getTiles().length,
    );
    expect(
      Math.max(
        ...tileSource.readTiles.mock.calls.map(([indexes]) => indexes.length),
      ),
    ).toBeLessThanOrEqual(64);
    await showViewport(
      layer,
      createViewport(offsetCoordinate(ORIGIN, -2000, 0), 18),
    );
    expect(layer.getChunks()).toEqual([]);
  });

  it('evicts tiles from a full cache, and reads them again', async () => {
    const zigzag = createLine(
      Array.from({ length: 150 }, (_, index) => [index, (index % 2) * 150]),
    );
    const crossing = createLine(
      Array.from({ length: 150 }, (_, index) => [(index % 2) * 150, index]),
    );
    const { layer, tileSource, getAreaError } = createFixture(
      [zigzag, crossing],
      0.3,
    );
    await showViewport(layer, createViewport(CENTER, 16));
    expect(getAreaError()).toBeLessThan(0.15);
    tileSource.readTiles.mockClear();
    for (const corner of createLine([
      [10, 10],
      [140, 10],
      [10, 140],
      [140, 140],
    ])) {
      await showViewport(layer, createViewport(corner, 20));
      expect(layer.getChunks()).not.toEqual([]);
    }
    expect(tileSource.readTiles).toHaveBeenCalled();
  });

  it.each(EXTREME_ORIGINS)('draws all of a field at %j', async origin => {
    const { layer, getAreaError } = createFixture([
      createTrack('lanes', 200, origin),
    ]);
    for (const eastM of [0, 12]) {
      const zoom = 19 + Math.log2(Math.cos((origin.lat * Math.PI) / 180));
      await showViewport(
        layer,
        createViewport(offsetCoordinate(origin, eastM, 8), zoom),
      );
      expect(layer.getChunks()[0].key).toMatch(/^chunk/);
      expect(getAreaError()).toBeLessThan(0.02);
    }
  });

  it.each([19, 17, 15])(
    'leaves no seam and no overlap in solid ground at zoom %d',
    async zoom => {
      const lanes = createLine(
        Array.from({ length: 80 }, (_, index) => [
          index * 4 - 130,
          index % 2 ? 190 : -130,
        ]),
      );
      // The narrow swathM makes the lower zooms use the mesh.
      const { layer } = createFixture([lanes], 10, { swathM: 0.3 });
      await showViewport(layer, createViewport(CENTER, zoom));
      const positions = toPositions(getPolygons(layer.getChunks()));
      const { bounds } = createViewport(CENTER, 19);
      const { west, south, east, north } = bounds;
      const expectedM2 = area(bboxPolygon([west, south, east, north]));
      expect(
        getRelativeError(getAreaInBoundsM2(positions, bounds), expectedM2),
      ).toBeLessThan(1e-6);
      const rings = positions
        .flat()
        .map(ring => ring.map(([lng, lat]) => toGridPoint(lng, lat)));
      expect(
        getRelativeError(
          areaPaths(union(rings, FillRule.NonZero)),
          areaPaths(rings),
        ),
      ).toBeLessThan(1e-3);
    },
  );

  it.each([14, 10, 5, 1])(
    'keeps a thin track visible at zoom %d',
    async zoom => {
      const { layer, getDrawnAreaM2 } = createFixture(
        [createTrack('beach', 500)],
        0.3,
      );
      await showViewport(layer, createViewport(CENTER, zoom));
      const metersPerDp = getMetersPerDp(CENTER.lat, Math.max(zoom, 5));
      expect(getDrawnAreaM2()).toBeGreaterThan(
        0.5 * metersPerDp * Math.max(600, metersPerDp),
      );
    },
  );

  it('does not widen thin tracks that cover 0.7% of their chunk', async () => {
    const origin = offsetCoordinate({ lat: 0, lng: 0 }, 20, 20);
    const { layer, getAreaError } = createFixture(
      [createTrack('wander', 2000, origin)],
      0.3,
    );
    await showViewport(layer, createViewport(origin, 17));
    expect(getAreaError()).toBeLessThan(0.15);
  });

  const wander = [createTrack('wander', 8000)];
  const parallelLanes = Array.from({ length: 150 }, (_, index) =>
    createLine([
      [index * 1.2 - 60, -50],
      [index * 1.2 - 60, 110],
    ]),
  );

  it.each([
    ['a wander', wander, 1],
    ['a wander', wander, 0.4],
    ['disjoint lanes', parallelLanes, 1],
    ['disjoint lanes', parallelLanes, 0.4],
  ])(
    'draws %s at 0.3 m within the budget and near its true area (%#)',
    async (_, lines, budgetShare) => {
      const { layer, footprint, onError } = createFixture(lines, 0.3, {
        budgetShare,
      });
      const tilePositions = getTilePositions(footprint.getTiles());
      for (const zoom of [21, 19.4, 18, 16]) {
        const viewport = createViewport(CENTER, zoom, ROTATED_SCREEN);
        await showViewport(layer, viewport);
        const { polygonCount, vertexCount } = getRenderCost(layer.getChunks());
        const drawnM2 = getAreaInBoundsM2(
          toPositions(getPolygons(layer.getChunks())),
          viewport.bounds,
        );
        expect(polygonCount).toBeLessThanOrEqual(250 * budgetShare);
        expect(vertexCount).toBeLessThanOrEqual(20_000 * budgetShare);
        expect(
          getRelativeError(
            drawnM2,
            getAreaInBoundsM2(tilePositions, viewport.bounds),
          ),
        ).toBeLessThan(0.15);
      }
      expect(onError).not.toHaveBeenCalled();
    },
  );
});
