import { offsetCoordinate } from '../../dev/scenarios';
import {
  containsCoordinate,
  getBoundsCenter,
  getCoordinateBounds,
  getDistanceToBoundsM,
  getPointBounds,
  unionBounds,
} from '../../geometry/bounds';

const ANTIMERIDIAN_BOUNDS = { west: 179, south: -17, east: 183, north: -15 };

it('has no bounds for no coordinates', () => {
  expect(getCoordinateBounds([])).toBeNull();
});

it('spans longitude 0', () => {
  expect(
    getCoordinateBounds([
      { lat: 51, lng: 0.1 },
      { lat: 52, lng: -0.3 },
    ]),
  ).toEqual({ west: -0.3, south: 51, east: 0.1, north: 52 });
});

it('spans the antimeridian in either order', () => {
  const coordinates = [
    { lat: -17, lng: 179 },
    { lat: -15, lng: -177 },
  ];
  expect(getCoordinateBounds(coordinates)).toEqual(ANTIMERIDIAN_BOUNDS);
  expect(getCoordinateBounds(coordinates.reverse())).toEqual(
    ANTIMERIDIAN_BOUNDS,
  );
  expect(getBoundsCenter(ANTIMERIDIAN_BOUNDS)).toEqual({ lat: -16, lng: -179 });
});

it.each([
  [-16, 179.5, true],
  [-16, -180, true],
  [-16, -177, true],
  [-16, -176, false],
  [-16, 178, false],
  [-16, 0, false],
  [-14, 180, false],
])('contains latitude %d, longitude %d: %s', (lat, lng, expected) => {
  expect(containsCoordinate(ANTIMERIDIAN_BOUNDS, { lat, lng })).toBe(expected);
  expect(getDistanceToBoundsM({ lat, lng }, ANTIMERIDIAN_BOUNDS) === 0).toBe(
    expected,
  );
});

it('measures the distance to the nearest corner across the antimeridian', () => {
  const coordinate = offsetCoordinate({ lat: -15, lng: -177 }, 300, 400);
  expect(getDistanceToBoundsM(coordinate, ANTIMERIDIAN_BOUNDS)).toBeCloseTo(
    500,
    0,
  );
});

it('unites bounds across the antimeridian in either order', () => {
  const west = getPointBounds({ lat: -17, lng: 179 });
  const east = getPointBounds({ lat: -15, lng: -177 });
  expect(unionBounds(west, east)).toEqual(ANTIMERIDIAN_BOUNDS);
  expect(unionBounds(east, west)).toEqual(ANTIMERIDIAN_BOUNDS);
});
