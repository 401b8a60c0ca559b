import { kinks, polygon } from '@turf/turf';
import fc from 'fast-check';
import {
  findBoundaryViolation,
  getBoundaryAreaM2,
} from '../../models/boundary';
import {
  createBoundaryCoverage,
  roundCoverage,
} from '../../models/boundary-coverage';
import { toCoordinate } from '../fakes/scripted-fixes';

const ANTIMERIDIAN_ORIGIN = { lat: -16.8, lng: 179.9996 };

/** `text` is "east,north east,north …" in meters. */
const parseCorners = (text: string, origin?) =>
  text
    .split(' ')
    .map(pair =>
      toCoordinate(pair.split(',').map(Number) as [number, number], origin),
    );

const createCircle = (cornerCount: number) =>
  Array.from({ length: cornerCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / cornerCount;
    return toCoordinate([200 * Math.cos(angle), 200 * Math.sin(angle)]);
  });

test.each([
  ['0,0 90,0', 'minCorners'],
  ['0,0 40,0 90,0', 'minArea'],
  ['0,0 90,90 90,0 0,90', 'selfIntersection'],
  ['0,0 90,0 90,90 40,0 0,90', 'selfIntersection'],
  ['0,0 3170,0 3170,3170 0,3170', 'maxArea'],
  ['0,0 3160,0 3160,3160 0,3160', undefined],
  ['0,0 30,0 30,30 60,30 60,0 90,0 90,90 0,90 0,60 0,30', undefined],
])('the corners %s violate %s, across longitude 180 too', (text, rule) => {
  expect(findBoundaryViolation(parseCorners(text))?.rule).toBe(rule);
  expect(
    findBoundaryViolation(parseCorners(text, ANTIMERIDIAN_ORIGIN).reverse())
      ?.rule,
  ).toBe(rule);
});

test('a boundary has at most 500 corners', () => {
  expect(findBoundaryViolation(createCircle(500))).toBeNull();
  expect(findBoundaryViolation(createCircle(501))?.rule).toBe('maxCorners');
});

test('self-intersection agrees with turf.kinks', () => {
  const offsetArbitrary = fc.noBias(fc.nat(1e6)).map(value => value / 1e4);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {
        minLength: 4,
        maxLength: 7,
      }),
      offsets => {
        const corners = offsets.map(offset => toCoordinate(offset));
        expect(
          findBoundaryViolation(corners)?.rule === 'selfIntersection',
        ).toBe(kinks(polygon([[...offsets, offsets[0]]])).features.length > 0);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('the area across longitude 180 is that of the enclosed ground', () => {
  expect(
    getBoundaryAreaM2(
      parseCorners('0,0 0,100 100,100 100,0', ANTIMERIDIAN_ORIGIN),
    ),
  ).toBeCloseTo(10_000, 0);
});

test('three equal parts are rounded to add up to the boundary and to 100%', () => {
  const coverage = createBoundaryCoverage({
    boundaryAreaM2: 301.2,
    coveredAreaM2: 100.4,
    searchedAreaM2: 200.8,
  });
  expect(roundCoverage(coverage)).toEqual({
    covered: { areaM2: 100, percent: 33 },
    gap: { areaM2: 101, percent: 34 },
    uncovered: { areaM2: 100, percent: 33 },
  });
});
