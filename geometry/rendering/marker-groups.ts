import type { Coordinate } from '../../models';
import { mapInSteps } from '../computation';
import { projectCoordinate } from '../mercator';
import type { Point } from '../mercator';
import type { Computation } from '../types';

/** In Web Mercator. `x` and `y` are those of the first marker, and the sums are over all. */
export type MarkerGroup<Marker> = Point & {
  markers: Marker[];
  sumX: number;
  sumY: number;
};

type MarkerIndex<Marker> = {
  points: Point[];
  groupsByRadius: Map<number, MarkerGroup<Marker>[]>;
};

const MAX_CACHED_RADIUS_COUNT = 8;

const markerIndexes = new WeakMap<object, MarkerIndex<Coordinate>>();

/** Distant cells may share a key, which only adds distance checks. */
const getCellKey = (column: number, row: number): number =>
  column * 92_821 + row;

const getUnitCost = (): number => 1;

/** Adds each marker to a group whose first marker is within `radius`, or starts a group with it. */
function* buildGroups<Marker>(
  markers: Marker[],
  points: Point[],
  radius: number,
): Computation<MarkerGroup<Marker>[]> {
  const groups: MarkerGroup<Marker>[] = [];
  const cells = new Map<number, MarkerGroup<Marker>[]>();
  const cellSize = 2 * radius;
  const findGroup = (
    cellKey: number,
    x: number,
    y: number,
  ): MarkerGroup<Marker> | null => {
    const candidates = cells.get(cellKey);
    for (let index = 0; candidates && index < candidates.length; index++) {
      const deltaX = candidates[index].x - x;
      const deltaY = candidates[index].y - y;
      if (deltaX * deltaX + deltaY * deltaY < radius * radius) {
        return candidates[index];
      }
    }
    return null;
  };
  yield* mapInSteps(points, getUnitCost, ({ x, y }, index) => {
    const column = Math.floor(x / cellSize);
    const row = Math.floor(y / cellSize);
    const nearColumn = x / cellSize - column < 0.5 ? column - 1 : column + 1;
    const nearRow = y / cellSize - row < 0.5 ? row - 1 : row + 1;
    const cellKey = getCellKey(column, row);
    const nearGroup =
      findGroup(cellKey, x, y) ??
      findGroup(getCellKey(nearColumn, row), x, y) ??
      findGroup(getCellKey(column, nearRow), x, y) ??
      findGroup(getCellKey(nearColumn, nearRow), x, y);
    if (nearGroup) {
      nearGroup.markers.push(markers[index]);
      nearGroup.sumX += x;
      nearGroup.sumY += y;
    } else {
      const group = { x, y, markers: [markers[index]], sumX: x, sumY: y };
      groups.push(group);
      cells.set(cellKey, cells.get(cellKey)?.concat(group) ?? [group]);
    }
  });
  return groups;
}

/**
 * Groups all `markers` within `radius`, in world widths, so a pan does not regroup them. Results
 * are cached by the identity of `markers`, which must not be mutated.
 */
export function* groupMarkers<Marker extends Coordinate>(
  markers: Marker[],
  radius: number,
): Computation<MarkerGroup<Marker>[]> {
  const markerIndex = (markerIndexes.get(markers) as
    MarkerIndex<Marker> | undefined) ?? {
    points: yield* mapInSteps(markers, getUnitCost, projectCoordinate),
    groupsByRadius: new Map<number, MarkerGroup<Marker>[]>(),
  };
  markerIndexes.set(markers, markerIndex);
  const { points, groupsByRadius } = markerIndex;
  const groups =
    groupsByRadius.get(radius) ?? (yield* buildGroups(markers, points, radius));
  // A map iterates in insertion order, so its first key is the least recently used.
  groupsByRadius.delete(radius);
  groupsByRadius.set(radius, groups);
  if (groupsByRadius.size > MAX_CACHED_RADIUS_COUNT) {
    groupsByRadius.delete(Array.from(groupsByRadius.keys())[0]);
  }
  return groups;
}
