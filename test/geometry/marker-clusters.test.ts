import fc from 'fast-check';
import { getViewport } from '../../components/map/camera';
import { offsetCoordinate } from '../../dev/scenarios';
import { createRandom } from '../../dev/scenarios/random';
import { containsCoordinate } from '../../geometry/bounds';
import { completeComputation } from '../../geometry/computation';
import { getMetersPerDp } from '../../geometry/mercator';
import {
  clusterMarkers,
  getCoveredAreaDp2,
} from '../../geometry/rendering/marker-clusters';
import { getDistanceM } from '../../models/track-distance';
import { createLine, EXTREME_ORIGINS, ORIGIN } from './support';

const MAP_SIZES = [
  [390, 590],
  [390, 220],
  [320, 148],
];
const METERS_PER_DP = getMetersPerDp(ORIGIN.lat, 19);

const createMarkers = (offsets, origin = ORIGIN) =>
  createLine(offsets, origin).map((coordinate, index) => ({
    ...coordinate,
    id: `find-${index}`,
  }));

const scatterMarkers = (count, radiusM, origin = ORIGIN) => {
  const random = createRandom(radiusM);
  const getOffsetM = () => random.getUniform(-radiusM, radiusM);
  return createMarkers(
    Array.from({ length: count }, () => [getOffsetM(), getOffsetM()]),
    origin,
  );
};

const createInput = ({
  center = ORIGIN,
  zoom = 19,
  size: [width, height] = MAP_SIZES[0],
  ...input
}) => ({
  markers: [],
  dotMarkers: [],
  hasSelection: false,
  viewport: getViewport(
    { center, zoom, headingDeg: 0 },
    { width, height, padding: { top: 0, bottom: 0 } },
  ),
  mapAreaDp2: width * height,
  ...input,
});

const getClusters = options =>
  completeComputation(clusterMarkers(createInput(options)));
const getVariants = options =>
  getClusters(options).map(({ variant }) => variant);

it('omits markers far from the viewport', () => {
  expect(
    getClusters({
      markers: createMarkers([
        [500, 0],
        [0, -500],
      ]),
    }),
  ).toEqual([]);
});

it.each([
  [40, ['full', 'full', 'full']],
  [15, ['dot', 'dot', 'full']],
  [2, ['stack', 'full']],
])(
  'draws two markers %d dp apart and a distant one as %j',
  (distanceDp, expected) => {
    expect(
      getVariants({
        markers: createMarkers([
          [0, 0],
          [distanceDp * METERS_PER_DP, 0],
          [0, 30],
        ]),
      }),
    ).toEqual(expected);
  },
);

it('draws 25 finds 2 m apart as 25 dots', () => {
  const markers = createMarkers(
    Array.from({ length: 25 }, (_, index) => [
      2 * (index % 5),
      2 * Math.floor(index / 5),
    ]),
  );
  expect(getVariants({ markers })).toEqual(Array(25).fill('dot'));
});

it('draws dotMarkers as dots, beneath markers that they do not crowd', () => {
  const [own, ...dotMarkers] = createMarkers([
    [0, 0],
    [2, 0],
    [0, 30],
  ]);
  expect(getVariants({ markers: [own], dotMarkers })).toEqual([
    'dot',
    'dot',
    'full',
  ]);
});

it('counts a hoard at its mean position, without shrinking a find beside it', () => {
  const hoard = Array.from({ length: 600 }, (_, index) => [
    (index % 2) * 0.6,
    0,
  ]);
  const clusters = getClusters({ markers: createMarkers([...hoard, [20, 0]]) });
  expect(
    clusters.map(({ variant, markers }) => [variant, markers.length]),
  ).toEqual([
    ['count', 600],
    ['full', 1],
  ]);
  expect(getDistanceM(clusters[0].coordinate, ORIGIN)).toBeCloseTo(0.3);
});

it('puts each visible marker in one of at most 150 clusters, which cover at most a tenth of the map', () => {
  fc.assert(
    fc.property(
      fc.record({
        center: fc.constantFrom(ORIGIN, ...EXTREME_ORIGINS),
        zoom: fc.integer({ min: 20, max: 84 }).map(quarters => quarters / 4),
        size: fc.constantFrom(...MAP_SIZES),
        hasSelection: fc.boolean(),
      }),
      fc.constantFrom(0, 30, 300, 1000),
      fc.constantFrom(5, 60, 400),
      (options, ownCount, radiusM) => {
        const all = scatterMarkers(1000, radiusM, options.center);
        const input = createInput({
          ...options,
          markers: all.slice(0, ownCount),
          dotMarkers: all.slice(ownCount),
        });
        const clusters = completeComputation(clusterMarkers(input));
        const drawn = options.hasSelection
          ? [...clusters, { variant: 'selected' }]
          : clusters;
        const clustered = clusters.flatMap(({ markers }) => markers);
        const clusteredSet = new Set(clustered);

        expect(drawn.length).toBeLessThanOrEqual(150);
        expect(getCoveredAreaDp2(drawn)).toBeLessThanOrEqual(
          input.mapAreaDp2 / 10,
        );
        expect(clusteredSet.size).toBe(clustered.length);
        expect(
          all.filter(
            marker =>
              containsCoordinate(input.viewport.bounds, marker) &&
              !clusteredSet.has(marker),
          ),
        ).toEqual([]);
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});

it('keeps the groups when the map is panned', () => {
  const markers = scatterMarkers(1000, 60);
  const [before, after] = [0, 15].map(eastM =>
    getClusters({
      markers,
      zoom: 17,
      center: offsetCoordinate(ORIGIN, eastM, 0),
    }),
  );
  expect(before.length).toBeGreaterThan(10);
  expect(after).toEqual(before);
});

it('terminates on a map with no area', () => {
  expect(
    getVariants({ markers: scatterMarkers(100, 5), size: [390, 0] }),
  ).toEqual(['count']);
});
