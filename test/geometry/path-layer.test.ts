import { chunk, difference } from 'es-toolkit/array';
import {
  buildStoredGround,
  toPathPoints,
} from '../../dev/scenarios/memory-map';
import { getRenderCost } from '../../geometry/rendering/shapes';
import { CENTER, createMapFixture } from './layer-fixture';
import { createLine, createTrack, mockSlowClock, ORIGIN } from './support';

afterEach(() => jest.restoreAllMocks());

const createPathFixture = async (lines, center = CENTER, zoom = 17) => {
  const map = createMapFixture(await buildStoredGround([], [], 1.5));
  map.appendPoints(toPathPoints(lines));
  await map.moveCamera(center, zoom);
  return Object.assign(map, { getLines: () => map.getLayer('path').lines });
};

const matchCoordinate = ({ lat, lng }) => ({
  lat: expect.closeTo(lat, 7),
  lng: expect.closeTo(lng, 7),
});

const getEnds = line => [line[0], line.at(-1)];

it('draws each of 700 segments as its own line, and none for a single point', async () => {
  const segments = chunk(createTrack('wander', 3501), 5);
  const map = await createPathFixture(segments);
  expect(map.getLines().map(line => getEnds(line.coordinates))).toEqual(
    segments
      .slice(0, 700)
      .map(segment => getEnds(segment).map(matchCoordinate)),
  );
});

it('stays continuous when points and viewports interrupt a drawing', async () => {
  const track = createTrack('wander', 3000);
  const map = await createPathFixture([]);
  mockSlowClock();
  for (const [index, page] of chunk(toPathPoints([track]), 170).entries()) {
    map.appendPoints(page);
    map.moveCamera(CENTER, 15 + (index % 3));
    await Promise.resolve();
  }
  await map.drawing.waitUntilIdle();
  const [starts, ends] = [0, -1].map(index =>
    map.getLines().map(line => JSON.stringify(line.coordinates.at(index))),
  );
  expect(
    [...difference(starts, ends), ...difference(ends, starts)].map(text =>
      JSON.parse(text),
    ),
  ).toEqual(getEnds(track).map(matchCoordinate));
});

it('replaces at most the tail and one line per fix after 20,000 points', async () => {
  const track = createTrack('wander', 20_070);
  const map = await createPathFixture([track.slice(0, 20_000)]);
  for (const point of track.slice(20_000)) {
    const previousLines = map.getLines();
    map.appendPoints([{ ...point, segment: 0 }]);
    await map.drawing.waitUntilIdle();
    expect([1, 2]).toContain(difference(map.getLines(), previousLines).length);
  }
});

it('culls to the viewport and simplifies by zoom', async () => {
  const map = await createPathFixture([createTrack('beach', 5000)], ORIGIN, 19);
  expect(map.getLines()).toHaveLength(1);
  await map.moveCamera(ORIGIN, 11);
  expect(map.getLines().length).toBeGreaterThan(9);
  expect(getRenderCost(map.getLines()).vertexCount).toBeLessThan(50);
});

it('draws a line across the antimeridian', async () => {
  const line = createLine(
    [
      [-20, 0],
      [20, 5],
    ],
    { lat: -16.8, lng: 180 },
  );
  const map = await createPathFixture([line], line[1], 19);
  expect(map.getLines()[0].coordinates).toEqual(line.map(matchCoordinate));
});
