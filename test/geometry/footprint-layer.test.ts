import { area, bboxPolygon, multiPolygon } from '@turf/turf';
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
import {
  buildFootprint,
  createMemoryFootprint,
} from '../../dev/scenarios/memory-footprint';
import { completeComputation, waitForTimer } from '../../geometry/computation';
import { createFootprintLayer } from '../../geometry/footprint-layer';
import { buildOutline, parseOutline } from '../../geometry/outline';
import { toGridPoint } from '../../geometry/tile-grid';
import {
  createLine,
  createTrack,
  EXTREME_ORIGINS,
  getRelativeError,
  mockSlowClock,
  ORIGIN,
  showViewport,
  yieldToMicrotasks,
} from './support';

const CENTER = offsetCoordinate(ORIGIN, 30, 30);
const VIEWPORT = createViewport(CENTER, 18.5);
const FIELD = createTrack('lanes', 1500);
const DETOUR = createLine([
  [60, 60],
  [64, 60],
]);

const FIELD_LINES = [FIELD];
const tilesByLines = new Map();

const createFixture = (lines = FIELD_LINES, swathM = 1.5, options = {}) => {
  if (!tilesByLines.has(lines)) {
    const built = createMemoryFootprint();
    completeComputation(built.addLines(lines, swathM));
    tilesByLines.set(lines, built.getTiles());
  }
  const footprint = createMemoryFootprint();
  footprint.replaceTiles(tilesByLines.get(lines));
  const tileSource = {
    listTileIndexes: jest.fn(footprint.tileSource.listTileIndexes),
    readTiles: jest.fn(footprint.tileSource.readTiles),
    subscribe: jest.fn(footprint.tileSource.subscribe),
  };
  const outlineGeoJson = completeComputation(
    buildOutline(footprint.getTiles()),
  );
  const onError = jest.fn();
  const listener = jest.fn();
  const yieldToEventLoop = jest.fn(yieldToMicrotasks);
  const layer = createFootprintLayer({
    tileSource,
    outlineGeoJson,
    swathM,
    onError,
    yieldToEventLoop,
    ...options,
  });
  layer.subscribe(listener);
  const addLine = async line => {
    completeComputation(footprint.addLines([line], swathM));
    await waitForTimer();
  };
  const getDrawnAreaM2 = () =>
    area(multiPolygon(toPositions(getPolygons(layer.getChunks()))));
  const getAreaError = () =>
    getRelativeError(getDrawnAreaM2(), footprint.getAreaM2());
  const countCalls = () =>
    [...Object.values(tileSource), yieldToEventLoop, listener].reduce(
      (sum, { mock }) => sum + mock.calls.length,
      0,
    );
  return {
    footprint,
    tileSource,
    outlineGeoJson,
    onError,
    listener,
    layer,
    addLine,
    getDrawnAreaM2,
    getAreaError,
    countCalls,
  };
};

afterEach(() => jest.restoreAllMocks());

describe('life cycle', () => {
  it('starts with the outline and no side effect, then replaces it in one step', async () => {
    const { layer, outlineGeoJson, listener, countCalls, getAreaError } =
      createFixture();
    expect(getPolygons(layer.getChunks())).toEqual(
      parseOutline(outlineGeoJson),
    );
    await showViewport(layer, null);
    expect(countCalls()).toBe(0);
    await showViewport(layer, VIEWPORT);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(getAreaError()).toBeLessThan(0.01);
  });

  it('does nothing for a viewport that selects the same chunks', async () => {
    const { layer, countCalls } = createFixture();
    await showViewport(layer, VIEWPORT);
    const [chunks, callCount] = [layer.getChunks(), countCalls()];
    await showViewport(
      layer,
      createViewport(offsetCoordinate(CENTER, 0.1, 0.1), 18.5),
    );
    expect(layer.getChunks()).toBe(chunks);
    expect(countCalls()).toBe(callCount);
  });

  it('reads and replaces only what an update changed', async () => {
    const { layer, footprint, tileSource, addLine } = createFixture([
      FIELD,
      DETOUR,
    ]);
    const previousTiles = footprint.getTiles();
    await showViewport(layer, VIEWPORT);
    const previous = layer.getChunks();
    tileSource.readTiles.mockClear();
    await addLine(
      createLine([
        [64, 60],
        [65, 60],
      ]),
    );
    const changed = layer
      .getChunks()
      .filter(chunk => !previous.includes(chunk));
    expect(layer.getChunks()).toHaveLength(previous.length);
    expect(changed).toHaveLength(1);
    expect(previous.map(({ key }) => key)).not.toContain(changed[0].key);
    expect(tileSource.readTiles.mock.calls.flat(2)).toHaveLength(
      footprint.getTiles().filter(tile => !previousTiles.includes(tile)).length,
    );
  });

  it.each([
    ['hidden', layer => layer.setViewport(null)],
    ['disposed', layer => layer.dispose()],
  ])('does nothing while %s, and catches up', async (_, suspendLayer) => {
    const { layer, addLine, countCalls, getAreaError } = createFixture([
      DETOUR,
    ]);
    await showViewport(layer, VIEWPORT);
    suspendLayer(layer);
    const callCount = countCalls();
    await addLine(FIELD);
    expect(countCalls()).toBe(callCount);
    await showViewport(layer, VIEWPORT);
    expect(getAreaError()).toBeLessThan(0.01);
  });

  it('stops reading when it is hidden during a refresh', async () => {
    const { layer, tileSource, listener, getAreaError } = createFixture();
    tileSource.readTiles.mockImplementationOnce(async () => {
      layer.setViewport(null);
      return [];
    });
    await showViewport(layer, VIEWPORT);
    expect(tileSource.readTiles).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
    await showViewport(layer, VIEWPORT);
    expect(getAreaError()).toBeLessThan(0.01);
  });

  it.each([0, 2, 5, 12, 30, 60, 120])(
    'converges after changes %d microtasks into a refresh',
    async delay => {
      const { layer, footprint, onError, addLine, getAreaError } =
        createFixture();
      const waitForDelay = async () => {
        for (let index = 0; index < delay; index++) {
          await yieldToMicrotasks();
        }
      };
      mockSlowClock();
      layer.setViewport(VIEWPORT);
      await waitForDelay();
      footprint.replaceTiles(
        buildFootprint([FIELD.slice(0, 300)], 3).getTiles(),
      );
      await waitForDelay();
      layer.setViewport(createViewport(CENTER, 17.5));
      await waitForDelay();
      await addLine(FIELD.slice(300, 700));
      expect(onError).not.toHaveBeenCalled();
      expect(getAreaError()).toBeLessThan(0.02);
    },
  );

  it('draws nothing after every tile is deleted', async () => {
    const { layer, footprint } = createFixture();
    await showViewport(layer, VIEWPORT);
    footprint.replaceTiles([]);
    await waitForTimer();
    expect(layer.getChunks()).toEqual([]);
  });

  it.each(['listTileIndexes', 'readTiles'])(
    'reports a failure of %s, keeps its chunks and retries',
    async method => {
      const { layer, tileSource, onError, listener, addLine, getAreaError } =
        createFixture([DETOUR]);
      const error = new Error('disk I/O error');
      tileSource[method].mockRejectedValueOnce(error);
      await showViewport(layer, VIEWPORT);
      expect(onError.mock.calls).toEqual([[error]]);
      expect(listener).not.toHaveBeenCalled();
      await addLine(FIELD);
      expect(getAreaError()).toBeLessThan(0.01);
    },
  );
});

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
