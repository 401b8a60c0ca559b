import fc from 'fast-check';
import { offsetCoordinate } from '../../dev/scenarios';
import {
  containsCoordinate,
  getCoordinateBounds,
  getDiagonalM,
  getDistanceToBoundsM,
} from '../../geometry/bounds';
import {
  canFollowInFrame,
  getEventFrame,
  getFrameBounds,
  getOpeningFrame,
} from '../../geometry/framing';
import { TILE_SIZE, toGridPoint } from '../../geometry/tile-grid';
import { createLine, EXTREME_ORIGINS, ORIGIN } from './support';

const createSquare = (eastM, sideM, origin = ORIGIN) => ({
  outer: createLine(
    [
      [eastM, 0],
      [eastM + sideM, 0],
      [eastM + sideM, sideM],
      [eastM, sideM],
    ],
    origin,
  ),
});
const getSquareBounds = (eastM, sideM) =>
  getCoordinateBounds(createSquare(eastM, sideM).outer);

describe('getFrameBounds', () => {
  it('is null for no content', () => {
    expect(getFrameBounds({ polygons: [], points: [] })).toBeNull();
  });

  it.each([
    ['omits a scrap 5 km away', [5000, 10], Math.hypot(100, 100)],
    ['keeps a scrap 250 m away', [350, 10], Math.hypot(360, 100)],
    ['keeps a second field 5 km away', [5000, 90], Math.hypot(5090, 100)],
  ])(
    '%s from a field, in either order and anywhere',
    (_name, other, expectedDiagonalM) => {
      for (const origin of [ORIGIN, ...EXTREME_ORIGINS]) {
        const polygons = [
          createSquare(0, 100, origin),
          createSquare(...other, origin),
        ];
        for (const ordered of [polygons, [...polygons].reverse()]) {
          expect(
            getDiagonalM(getFrameBounds({ polygons: ordered })) /
              expectedDiagonalM,
          ).toBeCloseTo(1, 2);
        }
      }
    },
  );

  it('omits the junctions of a drive, and a find logged at home', () => {
    const junctions = Array.from({ length: 20 }, (_, index) =>
      createSquare(600 + index * 500, 5),
    );
    const bounds = getFrameBounds({
      polygons: [...junctions, createSquare(0, 100)],
      points: createLine([
        [28_000, 0],
        [50, 120],
      ]),
    });
    expect(getDiagonalM(bounds)).toBeCloseTo(Math.hypot(100, 120), 0);
  });

  it('weighs tiles by their area', () => {
    const [field, scrap] = createLine([
      [0, 0],
      [3000, 0],
    ]);
    const createTile = ({ lat, lng }, areaM2) => {
      const { x, y } = toGridPoint(lng, lat);
      return {
        x: Math.floor(x / TILE_SIZE),
        y: Math.floor(y / TILE_SIZE),
        areaM2,
      };
    };
    const bounds = getFrameBounds({
      tiles: [createTile(scrap, 3), createTile(field, 50)],
    });
    expect(
      [field, scrap].map(point => containsCoordinate(bounds, point)),
    ).toEqual([true, false]);
  });

  it('contains all content of one field', () => {
    const offsetM = fc.integer({ min: -70, max: 70 });
    fc.assert(
      fc.property(
        fc.constantFrom(ORIGIN, ...EXTREME_ORIGINS),
        fc.array(fc.tuple(offsetM, offsetM), { minLength: 1, maxLength: 30 }),
        (origin, offsets) => {
          const points = createLine(offsets, origin);
          const bounds = getFrameBounds({ points });
          expect(
            Math.max(
              ...points.map(point => getDistanceToBoundsM(point, bounds)),
            ),
          ).toBeLessThan(0.001);
          expect(getDiagonalM(bounds)).toBeLessThan(199);
        },
      ),
      { seed: 9 },
    );
  });
});

describe('the opening frame', () => {
  const patch = getSquareBounds(0, 30);
  const getFrame = (distanceM, input, getBounds = getOpeningFrame) => {
    const position = offsetCoordinate(ORIGIN, -distanceM, 10);
    const bounds = getBounds({
      eventBounds: null,
      boundaryBounds: null,
      landBounds: null,
      position,
      ...input,
    });
    return {
      bounds,
      canFollow: canFollowInFrame(position, bounds),
      hasPosition: getDistanceToBoundsM(position, bounds) < 0.001,
    };
  };

  it.each([
    [0, true, true],
    [60, true, false],
    [300, false, false],
    [28_000, false, false],
  ])(
    'of a saved event %d m away has the position: %s, and allows Follow: %s',
    (distanceM, hasPosition, canFollow) => {
      const frame = getFrame(distanceM, { eventBounds: patch });
      expect(frame).toMatchObject({
        hasPosition,
        canFollow,
        bounds: { east: patch.east, north: patch.north },
      });
    },
  );

  it('of an empty event is the land from home, and has the position at the land', () => {
    expect(getFrame(28_000, { landBounds: patch })).toMatchObject({
      bounds: patch,
      canFollow: false,
    });
    expect(getFrame(10, { landBounds: patch })).toMatchObject({
      hasPosition: true,
      canFollow: true,
    });
    expect(getFrame(28_000, {})).toMatchObject({
      hasPosition: true,
      canFollow: true,
    });
  });

  it('does not allow Follow at the corner of a large field', () => {
    expect(getFrame(0, { eventBounds: getSquareBounds(0, 150) })).toMatchObject(
      { hasPosition: true, canFollow: false },
    );
  });

  it('of an empty event on a very large land is the position, until the land is requested', () => {
    const landBounds = getSquareBounds(0, 3000);
    expect(getDiagonalM(getFrame(0, { landBounds }).bounds)).toBe(0);
    expect(getFrame(0, { landBounds }, getEventFrame).bounds).toEqual(
      landBounds,
    );
  });

  it('has the boundary unless the event would become a dot', () => {
    const [field, estate] = [
      getSquareBounds(-50, 150),
      getSquareBounds(-50, 3000),
    ];
    expect(
      getFrame(28_000, { eventBounds: patch, boundaryBounds: field }).bounds,
    ).toEqual(field);
    expect(
      getFrame(28_000, { eventBounds: patch, boundaryBounds: estate }).bounds,
    ).toEqual(patch);
  });
});
