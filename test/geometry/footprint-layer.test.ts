import { difference } from 'es-toolkit/array';
import { buildFootprint } from '../../dev/scenarios/memory-footprint';
import { buildStoredGround } from '../../dev/scenarios/memory-map';
import { parseOutline } from '../../geometry/rendering/outline';
import { getRenderCost } from '../../geometry/rendering/shapes';
import { CENTER, createMapFixture, expectTrueShape } from './layer-fixture';
import { createLine, createTrack, mockSlowClock } from './support';

const CROSSING = createLine([
  [0, 20],
  [60, 24],
  [0, 28],
  [60, 32],
  [0, 36],
  [60, 40],
]);

let ground;
beforeAll(async () => {
  ground = await buildStoredGround([createTrack('lanes', 1500)], [], 1);
});
afterEach(() => jest.restoreAllMocks());

const waitForMicrotasks = async count => {
  for (let index = 0; index < count; index++) {
    await Promise.resolve();
  }
};

it('shows the outline, and reads nothing until it has a viewport', async () => {
  const map = createMapFixture(ground);
  await map.drawing.waitUntilIdle();
  expect(map.getLayer().chunks[0].polygons).toEqual(
    parseOutline(ground.event.outlineGeoJson),
  );
  expect(map.listTiles).not.toHaveBeenCalled();
  await map.moveCamera(CENTER, 19);
  expectTrueShape(map.measureError());
});

it('neither reads nor publishes for the same viewport and equal layers', async () => {
  const map = createMapFixture(ground);
  await map.moveCamera(CENTER, 19);
  map.readTiles.mockClear();
  map.frames.length = 0;
  map.drawing.setLayers(JSON.parse(JSON.stringify(map.eventLayers)));
  await map.moveCamera(CENTER, 19);
  expect(map.frames).toEqual([]);
  expect(map.readTiles).not.toHaveBeenCalled();
});

it('replaces only small chunks around the walker, and reads no tile for it', async () => {
  const map = createMapFixture(ground);
  await map.moveCamera(CENTER, 19);
  await map.addLine(
    createLine([
      [20, 30],
      [26, 30],
    ]),
  );
  const previousChunks = map.getLayer().chunks;
  map.readTiles.mockClear();
  await map.addLine(
    createLine([
      [26, 30],
      [20, 31],
    ]),
  );
  const { vertexCount } = getRenderCost(
    difference(map.getLayer().chunks, previousChunks),
  );
  expect(vertexCount).toBeGreaterThan(0);
  expect(vertexCount).toBeLessThan(map.getCost().vertexCount / 3);
  expect(map.readTiles).not.toHaveBeenCalled();
});

it('does nothing while hidden, and then catches up', async () => {
  const map = createMapFixture(ground);
  await map.moveCamera(CENTER, 19);
  map.drawing.setViewport(null);
  map.frames.length = 0;
  await map.addLine(CROSSING);
  expect(map.frames).toEqual([]);
  expect(map.measureError().blankGroundPercent).toBeGreaterThan(5);
  await map.moveCamera(CENTER, 19);
  expectTrueShape(map.measureError());
});

it.each([
  ['hidden', drawing => drawing.setViewport(null)],
  ['disposed', drawing => drawing.dispose()],
])('stops reading when it is %s while it draws', async (_, interrupt) => {
  const map = createMapFixture(ground);
  map.readTiles.mockImplementationOnce(async () => {
    interrupt(map.drawing);
    return [];
  });
  await map.moveCamera(CENTER, 20);
  expect(map.readTiles).toHaveBeenCalledTimes(1);
  expect(map.onError).not.toHaveBeenCalled();
});

describe.each([1, 10, 100, 1000])(
  '%d microtasks into a drawing',
  microtaskCount => {
    it.each([
      ['an update', map => map.addLine(CROSSING)],
      [
        'a reset',
        map => map.event.replaceTiles(buildFootprint([CROSSING], 1).getTiles()),
      ],
    ])('converges after %s and a zoom', async (_, changeTiles) => {
      mockSlowClock();
      const map = createMapFixture(ground);
      map.moveCamera(CENTER, 17.5);
      await waitForMicrotasks(microtaskCount);
      changeTiles(map);
      await map.moveCamera(CENTER, 19);
      expectTrueShape(map.measureError());
      expect(map.onError).not.toHaveBeenCalled();
    });
  },
);

it.each([19, 13])(
  'draws nothing at zoom %d after every tile is deleted',
  async zoom => {
    const map = createMapFixture(ground);
    await map.moveCamera(CENTER, zoom);
    map.event.replaceTiles([]);
    await map.drawing.waitUntilIdle();
    expect(map.getLayer().chunks).toEqual([]);
  },
);

it.each(['listTiles', 'readTiles'])(
  'reports a failure of %s, keeps its chunks and retries',
  async method => {
    const map = createMapFixture(ground);
    const { chunks } = map.getLayer();
    const error = new Error('disk I/O error');
    map[method].mockRejectedValueOnce(error);
    await map.moveCamera(CENTER, 19);
    expect(map.onError.mock.calls).toEqual([[error]]);
    expect(map.getLayer().chunks).toBe(chunks);
    await map.moveCamera(CENTER, 19);
    expectTrueShape(map.measureError());
  },
);
