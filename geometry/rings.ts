import { sumBy } from 'es-toolkit/math';
import { pointInPolygon, PointInPolygonResult } from 'clipper2-ts';
import { mapInSteps } from './computation';
import { getBoundingRect, toCoordinate } from './tile-grid';
import type { GridPoint, GridRect } from './tile-grid';
import type { Computation, RenderPolygon } from './types';

/** Implicitly closed. An outer ring is counterclockwise and a hole is clockwise. */
export type Ring = GridPoint[];

/** An outer ring followed by its holes. */
export type GridPolygon = Ring[];

export const countVertices = (paths: unknown[][]): number =>
  sumBy(paths, path => path.length);

export const mapRings = <Point, Result>(
  rings: Point[][],
  transform: (ring: Point[]) => Result,
): Computation<Result[]> => mapInSteps(rings, ring => ring.length, transform);

/** In square grid units; negative for a hole. Relative coordinates keep the products exact. */
export const getRingArea = (ring: Ring): number => {
  let doubleArea = 0;
  let previous = ring[ring.length - 1];
  const doubleOriginX = ring.length > 0 ? 2 * previous.x : 0;
  for (let index = 0; index < ring.length; index++) {
    const point = ring[index];
    doubleArea +=
      (point.x + previous.x - doubleOriginX) * (point.y - previous.y);
    previous = point;
  }
  return doubleArea / 2;
};

export const sumRingAreas = (rings: Ring[]): number =>
  sumBy(rings, ring => getRingArea(ring));

export const translateRings = (
  rings: Ring[],
  offsetX: number,
  offsetY: number,
): Ring[] =>
  offsetX === 0 && offsetY === 0
    ? rings
    : rings.map(ring =>
        ring.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY })),
      );

const containsRing = (outer: Ring, hole: Ring): boolean => {
  for (let index = 0; index < hole.length; index++) {
    const result = pointInPolygon(hole[index], outer);
    if (result !== PointInPolygonResult.IsOn) {
      return result === PointInPolygonResult.IsInside;
    }
  }
  return true;
};

const containsPoint = (rect: GridRect, { x, y }: GridPoint): boolean =>
  x >= rect.minX && x <= rect.maxX && y >= rect.minY && y <= rect.maxY;

/** Assigns each hole to the smallest outer ring that contains it. */
export function* groupRings(rings: Ring[]): Computation<GridPolygon[]> {
  const measuredRings = yield* mapRings(rings, ring => ({
    ring,
    area: getRingArea(ring),
  }));
  const outers = yield* mapRings(
    measuredRings
      .filter(({ area }) => area > 0)
      .sort((first, second) => first.area - second.area)
      .map(({ ring }) => ring),
    ring => ({ rect: getBoundingRect(ring), polygon: [ring] }),
  );
  yield* mapInSteps(
    measuredRings.filter(({ area }) => area < 0),
    () => (outers.length > 1 ? 25 : 1),
    ({ ring }) =>
      outers
        .filter(({ rect }) => containsPoint(rect, ring[0]))
        .find(
          ({ polygon }, index, candidates) =>
            index === candidates.length - 1 || containsRing(polygon[0], ring),
        )
        ?.polygon.push(ring),
  );
  return outers.map(({ polygon }) => polygon);
}

/** Transforms every ring and retains the grouping. */
export function* mapPolygons<Point>(
  polygons: GridPolygon[],
  transform: (ring: Ring) => Point[],
): Computation<Point[][][]> {
  const rings = yield* mapRings(polygons.flat(), transform);
  let endIndex = 0;
  return polygons.map(({ length }) => {
    endIndex += length;
    return rings.slice(endIndex - length, endIndex);
  });
}

export function* toRenderPolygons(
  polygons: GridPolygon[],
): Computation<RenderPolygon[]> {
  const converted = yield* mapPolygons(polygons, ring =>
    ring.map(toCoordinate),
  );
  return converted.map(rings => ({ outer: rings[0], holes: rings.slice(1) }));
}
