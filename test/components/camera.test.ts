import fc from 'fast-check';
import {
  getVisibleBounds,
  toCoordinate,
  toScreenPoint,
  zoomCamera,
} from '../../components/map/camera';
import { fitCamera } from '../../components/map/camera-fit';
import {
  layOutHandles,
  MAX_HANDLE_COUNT,
} from '../../components/map/handle-layout';
import { offsetCoordinate } from '../../dev/scenarios';
import { containsCoordinate, getCoordinateBounds } from '../../geometry/bounds';
import { getMetersPerDp } from '../../geometry/mercator';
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
    { layout, controlRects: [] },
  );
  expect(
    toScreenPoint({ lat: -16.8, lng: 179.999 }, camera, layout).x,
  ).toBeCloseTo(16);
  expect(
    toScreenPoint({ lat: -16.8, lng: -179.997 }, camera, layout).x,
  ).toBeCloseTo(374);
});

test('fitted content is clear of the padding and the controls, at any heading and about any center', () => {
  const controlRects = [
    { left: 326, top: 0, right: 390, bottom: 310 },
    { left: 240, top: 586, right: 390, bottom: 844 },
  ];
  const offsets = fc.array(
    fc.tuple(createRange(-400, 400), createRange(-400, 400)),
    { minLength: 1, maxLength: 5 },
  );
  fc.assert(
    fc.property(
      cameras,
      offsets,
      fc.boolean(),
      ({ center, headingDeg }, offsetsM, isCenterFixed) => {
        const coordinates = offsetsM.map(offsetM =>
          offsetCoordinate(center, ...offsetM),
        );
        const camera = fitCamera(
          getCoordinateBounds(coordinates),
          { layout, controlRects },
          headingDeg,
          isCenterFixed ? center : null,
        );
        const hiddenPoints = coordinates
          .map(coordinate => toScreenPoint(coordinate, camera, layout))
          .filter(
            ({ x, y }) =>
              !(x > 15 && x < 375 && y > 85 && y < 639) ||
              controlRects.some(
                rect => x > rect.left && y > rect.top && y < rect.bottom,
              ),
          );
        expect(hiddenPoints).toEqual([]);
        expect(camera.center === center).toBe(isCenterFixed);
      },
    ),
    { seed: 12 },
  );
});

test('a sheet that covers the whole map leaves a finite camera', () => {
  const camera = fitCamera(
    { west: 0.9, east: 0.901, south: 52.2, north: 52.201 },
    {
      layout: { ...layout, padding: { top: 400, bottom: 500 } },
      controlRects: [],
    },
  );
  expect(camera.center.lat).toBeCloseTo(52.2005, 4);
  expect(camera.zoom).toBeGreaterThan(10);
});

describe('handles', () => {
  const camera = { center: { lat: 52.2, lng: 0.9 }, zoom: 17, headingDeg: 0 };
  const createHandle = (key, x, y, fields) => ({
    key,
    type: 'corner',
    coordinate: toCoordinate({ x, y }, camera, layout),
    ...fields,
  });
  const listKeys = handles =>
    layOutHandles(handles, camera, layout).map(({ key }) => key);

  test('omit a midpoint beside a corner, and a corner beneath the sheet', () => {
    expect(
      listKeys([
        createHandle('near', 130, 100, { type: 'midpoint' }),
        createHandle('far', 200, 100, { type: 'midpoint' }),
        createHandle('corner', 100, 100),
        createHandle('covered', 100, 700),
      ]),
    ).toEqual(['corner', 'far']);
  });

  test('are bounded for 500 corners, and include the selected one', () => {
    const keys = listKeys(
      Array.from({ length: 500 }, (_, index) =>
        createHandle(
          index,
          5 + (index % 20) * 19,
          80 + Math.floor(index / 20) * 22,
          { isSelected: index === 251 },
        ),
      ),
    );
    expect(keys.length).toBeLessThanOrEqual(MAX_HANDLE_COUNT);
    expect(keys.length).toBeGreaterThan(15);
    expect(keys[0]).toBe(251);
  });
});
