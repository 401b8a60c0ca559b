import { area, bbox } from '@turf/turf';
import fc from 'fast-check';
import { generateTrack, offsetCoordinate } from '../../dev/scenarios';
import { measureThumbnailError } from '../../dev/scenarios/drawing-error';
import {
  buildFootprint,
  createMemoryFootprint,
} from '../../dev/scenarios/memory-footprint';
import { getCoordinateBounds, getDiagonalM } from '../../geometry/bounds';
import { createComputationRunner } from '../../geometry/computation';
import { computeOutline, parseOutline } from '../../geometry/rendering/outline';
import {
  createLine,
  createTrack,
  getRelativeError,
  ORIGIN,
  trackArbitrary,
  yieldToMicrotasks,
} from './support';

const getOutline = footprint =>
  computeOutline(
    footprint.tileSource,
    createComputationRunner(yieldToMicrotasks),
  );

const getShares = outline =>
  JSON.parse(outline).features.map(({ properties }) => properties.coveredShare);

const getSpanM = outline =>
  getDiagonalM(
    getCoordinateBounds(parseOutline(outline).flatMap(({ outer }) => outer)),
  );

it('is null without tiles', async () => {
  expect(await getOutline(createMemoryFootprint())).toBeNull();
});

it('spans any short track, anywhere', () =>
  fc.assert(
    fc.asyncProperty(
      trackArbitrary,
      async ({ scenario, swathM, ...options }) => {
        const track = generateTrack(scenario, options);
        const marginM =
          getSpanM(await getOutline(buildFootprint([track], swathM))) -
          getDiagonalM(getCoordinateBounds(track));
        expect(marginM).toBeGreaterThan(-3);
        expect(marginM).toBeLessThan(1.5 * swathM + 12);
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

it('is the true shape, with its hole, where that fits', async () => {
  const footprint = buildFootprint(
    [
      createLine([
        [0, 0],
        [50, 0],
        [50, 50],
        [0, 50],
        [0, 0],
      ]),
    ],
    1.5,
  );
  const outline = await getOutline(footprint);
  expect(getShares(outline)).toEqual([1]);
  expect(parseOutline(outline).map(({ holes }) => holes.length)).toEqual([1]);
  expect(
    getRelativeError(area(JSON.parse(outline)), footprint.getAreaM2()),
  ).toBeLessThan(0.05);
});

it.each([
  ['diagonal-lanes', 1.5],
  ['wander', 0.3],
  ['sparse-wander', 1.5],
  ['beach', 1.5],
])(
  'is a blur of the covered share in 16 kB for %s at %d m',
  async (scenario, swathM) => {
    const footprint = buildFootprint([createTrack(scenario, 4000)], swathM);
    const outline = await getOutline(footprint);
    const shares = getShares(outline);
    expect(outline.length).toBeLessThanOrEqual(16_000);
    expect(shares.length).toBeLessThanOrEqual(3);
    expect(shares[0]).toBeLessThan(1);
    expect(shares).toEqual([...shares].sort());
    expect(
      measureThumbnailError(outline, footprint.getTiles(), 96)
        .coverageErrorPoints,
    ).toBeLessThan(15);
  },
);

it('reads no tile of a large footprint', async () => {
  const footprint = buildFootprint(
    [
      createLine([
        [0, 0],
        [2000, 1500],
      ]),
    ],
    1.5,
  );
  const readTiles = jest.spyOn(footprint.tileSource, 'readTiles');
  expect(
    getRelativeError(getSpanM(await getOutline(footprint)), 2500),
  ).toBeLessThan(0.05);
  expect(readTiles).not.toHaveBeenCalled();
});

it('is unaffected by a few meters of track 5 km away', async () => {
  const field = createTrack('lanes', 500);
  const distantLine = createLine([
    [5000, 0],
    [5010, 0],
  ]);
  expect(await getOutline(buildFootprint([field, distantLine], 1.5))).toBe(
    await getOutline(buildFootprint([field], 1.5)),
  );
});

it('shows both of two equal fields 5 km apart', async () => {
  const origins = [ORIGIN, offsetCoordinate(ORIGIN, 5000, 0)];
  const outline = await getOutline(
    buildFootprint(
      origins.map(origin => createTrack('lanes', 300, origin)),
      1.5,
    ),
  );
  const [west, , east] = bbox(JSON.parse(outline));
  expect([west, east]).toEqual(
    origins.map(({ lng }) => expect.closeTo(lng, 2)),
  );
});

it('rejects malformed text', async () => {
  const outline = await getOutline(
    buildFootprint([createTrack('lanes', 20)], 1.5),
  );
  [
    '',
    'null',
    '{"type":"MultiPolygon","coordinates":[]}',
    outline.slice(0, -20),
    outline.replace('"coveredShare":1', '"coveredShare":7'),
    outline.replace(/\[\[\[\[[^,]*/, '[[[["west"'),
  ].forEach(text => expect(() => parseOutline(text)).toThrow());
});
