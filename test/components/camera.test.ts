import fc from 'fast-check';
import {
  fitCamera,
  getMetersPerDp,
  getVisibleBounds,
  toCoordinate,
  toScreenPoint,
  zoomCamera,
} from '../../components/map/camera';
import { containsCoordinate } from '../../geometry/bounds';
import { getDistanceM } from '../../models/track-distance';

const layout = { width: 390, height: 844, padding: { top: 70, bottom: 190 } };
const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({
  center: fc.record({
    lat: createRange(-84, 84),
    lng: fc.constantFrom(0, 180, -180, 179.9999, -73.5),
  }),
  zoom: createRange(14, 20),
  headingDeg: createRange(0, 360),
});
const points = fc.record({ x: createRange(0, 390), y: createRange(0, 844) });
const checkCameraProperty = predicate =>
  fc.assert(fc.property(cameras, points, predicate), { seed: 11 });

test('every screen point is inside the visible bounds', () => {
  checkCameraProperty((camera, point) => {
    expect(
      containsCoordinate(
        getVisibleBounds(camera, layout, 1),
        toCoordinate(point, camera, layout),
      ),
    ).toBe(true);
  });
});

test('zooming keeps the ground under the focus', () => {
  checkCameraProperty((camera, focus) => {
    const point = toScreenPoint(
      toCoordinate(focus, camera, layout),
      zoomCamera(camera, 1.7, focus, layout),
      layout,
    );
    expect(Math.hypot(point.x - focus.x, point.y - focus.y)).toBeLessThan(0.01);
  });
});

test('the scale agrees with geodesic distance', () => {
  checkCameraProperty(camera => {
    const [left, right] = [145, 245].map(x =>
      toCoordinate({ x, y: 362 }, camera, layout),
    );
    expect(
      getDistanceM(left, right) /
        100 /
        getMetersPerDp(camera.center.lat, camera.zoom),
    ).toBeCloseTo(1, 2);
  });
});

test('a heading of 90° puts east at the top', () => {
  const point = toScreenPoint(
    { lat: 0, lng: 0.0001 },
    { center: { lat: 0, lng: 0 }, zoom: 19, headingDeg: 90 },
    layout,
  );
  expect(point.x).toBeCloseTo(195);
  expect(point.y).toBeLessThan(340);
});

test('fitted bounds across the antimeridian fill the width inside the margin', () => {
  const camera = fitCamera(
    { west: 179.999, east: 180.003, south: -16.801, north: -16.8 },
    layout,
  );
  expect(
    toScreenPoint({ lat: -16.8, lng: 179.999 }, camera, layout).x,
  ).toBeCloseTo(24);
  expect(
    toScreenPoint({ lat: -16.8, lng: -179.997 }, camera, layout).x,
  ).toBeCloseTo(366);
});
