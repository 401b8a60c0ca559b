import { offsetCoordinate } from '../../dev/scenarios';
import { createViewport } from '../../dev/scenarios/drawing';
import { yieldWithTimer } from '../../geometry/computation';
import { createPathLayer } from '../../geometry/rendering/path-layer';
import {
  createTrack,
  mockSlowClock,
  ORIGIN,
  showViewport,
  yieldToMicrotasks,
} from './support';

const VIEWPORT = createViewport(offsetCoordinate(ORIGIN, 50, 50), 18);

const toPoints = (line, segment = 0) =>
  line.map(coordinate => ({ ...coordinate, segment }));

const createLayer = async (points, viewport = VIEWPORT) => {
  const layer = createPathLayer(yieldToMicrotasks);
  layer.appendPoints(points);
  await showViewport(layer, viewport);
  return layer;
};

const countVertices = lines =>
  lines.reduce((sum, line) => sum + line.coordinates.length, 0);

const getEndpoints = layer =>
  layer
    .getLines()
    .map(({ coordinates }) => [coordinates[0], coordinates.at(-1)]);

afterEach(() => jest.restoreAllMocks());

it('draws no line between segments, and none for a single point', async () => {
  const track = createTrack('wander', 22);
  const segments = [
    track.slice(0, 10),
    track.slice(10, 11),
    track.slice(11, 21),
    track.slice(21),
  ];
  expect(getEndpoints(await createLayer(segments.flatMap(toPoints)))).toEqual([
    [track[0], track[9]],
    [track[11], track[20]],
  ]);
});

it('stays continuous when points and viewports interrupt a refresh', async () => {
  const track = createTrack('wander', 3000);
  const layer = await createLayer([]);
  mockSlowClock();
  for (let start = 0; start < track.length; start += 500) {
    layer.appendPoints(toPoints(track.slice(start, start + 500)));
    layer.setViewport({ ...VIEWPORT, zoom: start % 1000 ? 17 : 18 });
    await yieldToMicrotasks();
  }
  await yieldWithTimer();
  const endpoints = getEndpoints(layer);
  expect([...endpoints.map(([start]) => start), track.at(-1)]).toEqual([
    track[0],
    ...endpoints.map(([, end]) => end),
  ]);
});

it.each([200, 20_000])(
  'replaces at most the tail and one piece per fix after %d points',
  async pointCount => {
    const points = toPoints(createTrack('lanes', pointCount + 300));
    const layer = await createLayer(
      points.slice(0, pointCount),
      createViewport(ORIGIN, 16),
    );
    let vertexCount = 0;
    for (const point of points.slice(pointCount)) {
      const previous = layer.getLines();
      layer.appendPoints([point]);
      await yieldWithTimer();
      const changed = layer.getLines().filter(line => !previous.includes(line));
      expect([1, 2]).toContain(changed.length);
      expect(previous.map(({ key }) => key)).not.toContain(changed[0].key);
      vertexCount += countVertices(changed);
    }
    expect(vertexCount / 300).toBeLessThan(20);
  },
);

it.each([
  ['a dense patch', toPoints(createTrack('dense-patch', 20_000))],
  [
    '1,000 segments',
    createTrack('dense-patch', 5000).map((point, index) => ({
      ...point,
      segment: Math.floor(index / 5),
    })),
  ],
])(
  'bounds the lines and vertices of %s, and ends at the latest point',
  async (_, points) => {
    const lines = (
      await createLayer(points, createViewport(points[0], 21))
    ).getLines();
    expect(lines.length).toBeLessThanOrEqual(150);
    expect(countVertices(lines)).toBeLessThanOrEqual(6000);
    expect(points.at(-1)).toMatchObject(lines.at(-1).coordinates.at(-1));
  },
);

it('culls to the viewport and simplifies by zoom', async () => {
  const layer = await createLayer(toPoints(createTrack('beach', 5000)));
  expect(layer.getLines()).toHaveLength(1);
  await showViewport(layer, createViewport(ORIGIN, 10));
  expect(layer.getLines().length).toBeGreaterThan(15);
  expect(countVertices(layer.getLines())).toBeLessThan(100);
});

it('publishes nothing for the same viewport or while hidden, and catches up', async () => {
  const track = createTrack('wander', 200);
  const layer = await createLayer(toPoints(track.slice(0, 100)));
  const listener = jest.fn();
  layer.subscribe(listener);
  await showViewport(layer, { ...VIEWPORT });
  await showViewport(layer, null);
  layer.appendPoints(toPoints(track.slice(100)));
  await yieldWithTimer();
  expect(listener).not.toHaveBeenCalled();
  await showViewport(layer, VIEWPORT);
  expect(getEndpoints(layer).at(-1)[1]).toEqual(track.at(-1));
});

it.each([179.9999, -179.9999])(
  'draws a line across the antimeridian from longitude %d',
  async lng => {
    const line = [
      { lat: 0, lng: 179.9999 },
      { lat: 0, lng: 180 },
      { lat: 0, lng: -179.9999 },
    ];
    const layer = await createLayer(
      toPoints(line),
      createViewport({ lat: 0, lng }, 22),
    );
    expect(layer.getLines().map(({ coordinates }) => coordinates)).toEqual([
      [line[0], line[2]],
    ]);
  },
);
