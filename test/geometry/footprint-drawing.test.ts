import { difference, uniq } from 'es-toolkit/array';
import { generateTrack, offsetCoordinate } from '../../dev/scenarios';
import { buildStoredGround } from '../../dev/scenarios/memory-map';
import { MAP_BUDGET } from '../../components/map/layers/budget';
import { getRenderCost, listShapes } from '../../geometry/rendering/shapes';
import { isRectVisible } from '../../geometry/rendering/viewport';
import { CENTER, createMapFixture, expectTrueShape } from './layer-fixture';
import { createLine, createTrack, EXTREME_ORIGINS, ORIGIN } from './support';

afterEach(() => jest.restoreAllMocks());

describe('two visits of two hours in diagonal lanes 2 m apart', () => {
  const [earlierTrack, track] = [1, 2].map(seed =>
    generateTrack('diagonal-lanes', {
      origin: ORIGIN,
      pointCount: 7200,
      seed,
      positionError: 'phone',
    }),
  );
  const center = offsetCoordinate(ORIGIN, 93, 0);
  let ground;
  beforeAll(async () => {
    ground = await buildStoredGround([track], [earlierTrack], 1.5);
  });

  it.each([
    [19, 0],
    [19, 45],
    [18, 0],
    [18, 45],
  ])(
    'draws the lanes of both within the budget at zoom %d and heading %d',
    async (zoom, headingDeg) => {
      const map = createMapFixture(ground);
      await map.moveCamera(center, zoom, headingDeg);
      expectTrueShape(map.measureError('footprint'));
      expectTrueShape(map.measureError('other-events'));
      expect(map.getCost().overlayCount).toBeLessThanOrEqual(500);
      expect(map.getCost().vertexCount).toBeLessThanOrEqual(100_000);
    },
  );

  it.each([17, 16, 15, 14])(
    'shows the covered share at zoom %d',
    async zoom => {
      const map = createMapFixture(ground);
      await map.moveCamera(center, zoom);
      expect(map.measureError('footprint').coverageErrorPoints).toBeLessThan(
        15,
      );
      expect(map.measureError('other-events').coverageErrorPoints).toBeLessThan(
        15,
      );
    },
  );

  it('draws a far zoom in at most three opacities, without reading a tile', async () => {
    const map = createMapFixture(ground);
    const outlineChunks = map.getLayer().chunks;
    await map.moveCamera(center, 13);
    expect([1, 2, 3]).toContain(
      difference(map.getLayer().chunks, outlineChunks).length,
    );
    expect(map.readTiles).not.toHaveBeenCalled();
  });

  it('mounts a new zoom over several frames, with no ground blank or drawn twice', async () => {
    const map = createMapFixture(ground);
    await map.moveCamera(center, 17);
    map.frames.splice(0, map.frames.length - 1);
    await map.moveCamera(center, 18.5);
    expect(map.frames.length).toBeGreaterThan(3);
    map.frames.slice(1).forEach((layers, index) => {
      const added = difference(
        listShapes(layers),
        listShapes(map.frames[index]),
      );
      expect(getRenderCost(added).vertexCount).toBeLessThan(6000);
      const { chunks } = layers.find(({ key }) => key === 'footprint');
      const cells = uniq(chunks.map(chunk => chunk.cell));
      const countOverlaps = chunk =>
        cells.filter(cell => isRectVisible(chunk.cell, cell)).length;
      expect(Math.max(...chunks.map(countOverlaps))).toBe(1);
      expect(map.getLayer().chunks.map(countOverlaps)).not.toContain(0);
    });
  });

  it("draws the other events' color under neither stored nor new ground of a short visit", async () => {
    const map = createMapFixture(
      await buildStoredGround(
        [track.slice(3550, 3650)],
        [earlierTrack.slice(3000, 4200)],
        1.5,
      ),
    );
    await map.moveCamera(earlierTrack[3600], 20);
    await map.addLine(earlierTrack.slice(3550, 3650));
    const error = map.measureError('other-events');
    expectTrueShape(error);
    expect(error.underlaidPercent).toBeLessThan(2);
  });

  it('cuts narrow lanes into fewer polygons when they exceed the overlay budget', async () => {
    const narrowGround = await buildStoredGround([track], [], 0.3);
    const countOverlays = async () => {
      const map = createMapFixture(narrowGround);
      await map.moveCamera(center, 18, 45);
      expect(map.measureError().coverageErrorPoints).toBeLessThan(3);
      return map.getCost().overlayCount;
    };
    jest.replaceProperty(
      MAP_BUDGET,
      'overlayCount',
      (await countOverlays()) - 1,
    );
    expect(await countOverlays()).toBeLessThan(MAP_BUDGET.overlayCount);
  });

  it('blurs a layer over the vertex budget only if its swath is under 1 dp', async () => {
    jest.replaceProperty(MAP_BUDGET, 'vertexCount', 1000);
    const map = createMapFixture(
      await buildStoredGround([track.slice(0, 2500)], [], 1),
    );
    await map.moveCamera(track[1200], 19);
    expectTrueShape(map.measureError());
    await map.moveCamera(track[1200], 16.4);
    expect(map.getLayer().chunks[0].band.share).toBeLessThan(1);
    expect(map.getCost().vertexCount).toBeLessThanOrEqual(1000);
    expect(map.measureError().coverageErrorPoints).toBeLessThan(15);
  });
});

it.each(EXTREME_ORIGINS)('draws a field at %j, near and far', async origin => {
  const map = createMapFixture(
    await buildStoredGround([createTrack('lanes', 400, origin)], [], 1),
  );
  const zoom = 20 + Math.log2(Math.cos((origin.lat * Math.PI) / 180));
  const center = offsetCoordinate(origin, 12, 12);
  await map.moveCamera(center, zoom);
  expectTrueShape(map.measureError());
  await map.moveCamera(center, zoom - 5);
  map.camera = { center, zoom: zoom - 2, headingDeg: 0 };
  expect(map.measureError().blankGroundPercent).toBeLessThan(70);
});

it.each([21, 19.5])(
  'leaves no seam and no overlap in solid ground at zoom %d',
  async zoom => {
    const lanes = [0, 8, 16, 24, 32, 40, 48, 56].map(eastM =>
      createLine([
        [eastM, 0],
        [eastM, 60],
      ]),
    );
    const map = createMapFixture(await buildStoredGround(lanes, [], 10));
    await map.moveCamera(CENTER, zoom, 30);
    expect(map.getLayer().chunks.length).toBeGreaterThan(1);
    expect(map.measureError()).toMatchObject({
      blankGroundPercent: 0,
      overdrawnPercent: 0,
    });
  },
);

describe('a lone track', () => {
  const track = createTrack('beach', 1500);
  let ground;
  beforeAll(async () => {
    ground = await buildStoredGround([track], [], 0.3);
  });

  it.each([15, 13, 10])('stays visible at zoom %d', async zoom => {
    const map = createMapFixture(ground);
    await map.moveCamera(track[750], zoom);
    const [{ band, polygons }] = map.getLayer().chunks;
    expect(band.share).toBeGreaterThan(0.25);
    expect(polygons).toHaveLength(1);
  });

  it('is read only near the viewport', async () => {
    const map = createMapFixture(ground);
    await map.moveCamera(track[750], 19);
    const readCount = map.readTiles.mock.calls.flat(2).length;
    expect(readCount).toBeGreaterThan(0);
    expect(readCount).toBeLessThan(ground.event.tiles.length / 5);
  });
});
