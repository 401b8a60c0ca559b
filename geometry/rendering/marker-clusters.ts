import type { Coordinate } from '../../models';
import { clampValue } from '../bounds';
import type { Viewport } from '../types';

export type MarkerCluster<Marker> = {
  /** A single marker's `id`; for several, the first one's `id` and their count. */
  key: string;
  /** The position of the first marker. */
  coordinate: Coordinate;
  markers: Marker[];
};

type IdentifiedCoordinate = Coordinate & { id: string };

/** Web Mercator, in world widths. */
type Point = { x: number; y: number };

type Group<Marker> = Point & {
  markers: Marker[];
  cluster: MarkerCluster<Marker> | null;
};

type Grouping<Marker> = {
  groups: Group<Marker>[];
  /** The result of `estimatePeakCount` for the latest viewport size. */
  peak: { sizeKey: string; count: number } | null;
};

type MarkerIndex<Marker> = {
  points: Point[];
  groupings: Map<number, Grouping<Marker>>;
};

const MAX_CLUSTER_COUNT = 100;
/** Below `MAX_CLUSTER_COUNT`, because the estimate can be low. */
const MAX_PEAK_COUNT = 90;
/** Markers merge within this distance, give or take 19% between two zoom steps. */
const RADIUS_DP = 26;
const ZOOM_STEP = 0.5;
const MARGIN_DP = 48;

const markerIndexes = new WeakMap<object, MarkerIndex<IdentifiedCoordinate>>();

const projectCoordinate = ({ lat, lng }: Coordinate): Point => ({
  x: (lng + 180) / 360,
  y:
    Math.atanh(Math.sin((clampValue(lat, -89, 89) * Math.PI) / 180)) /
    (2 * Math.PI),
});

const getWorldSizeDp = (zoom: number): number => 256 * 2 ** zoom;

/** Distant cells may share a key, which only adds distance checks. */
const getCellKey = (column: number, row: number): number =>
  column * 92_821 + row;

/** Adds each marker to a group whose first marker is within `radius`, or starts a group with it. */
const groupMarkers = <Marker>(
  markers: Marker[],
  points: Point[],
  radius: number,
): Group<Marker>[] => {
  const groups: Group<Marker>[] = [];
  const cells = new Map<number, Group<Marker>[]>();
  const cellSize = 2 * radius;
  const { floor } = Math;
  const findGroup = (
    cellKey: number,
    x: number,
    y: number,
  ): Group<Marker> | null => {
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
  points.forEach(({ x, y }, index) => {
    const column = floor(x / cellSize);
    const row = floor(y / cellSize);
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
    } else {
      const group = { x, y, markers: [markers[index]], cluster: null };
      groups.push(group);
      cells.set(cellKey, cells.get(cellKey)?.concat(group) ?? [group]);
    }
  });
  return groups;
};

/** The most points in any window of this size, among windows half a size apart. */
const estimatePeakCount = (
  points: Point[],
  width: number,
  height: number,
): number => {
  const counts = new Map<number, number>();
  let peakCount = 0;
  const incrementCount = (column: number, row: number): void => {
    const key = getCellKey(column, row);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    peakCount = count > peakCount ? count : peakCount;
  };
  points.forEach(({ x, y }) => {
    const column = Math.floor((2 * x) / width);
    const row = Math.floor((2 * y) / height);
    incrementCount(column, row);
    incrementCount(column - 1, row);
    incrementCount(column, row - 1);
    incrementCount(column - 1, row - 1);
  });
  return peakCount;
};

const getGrouping = <Marker extends IdentifiedCoordinate>(
  markers: Marker[],
  zoom: number,
): Grouping<Marker> => {
  const markerIndex = (markerIndexes.get(markers) as
    MarkerIndex<Marker> | undefined) ?? {
    points: markers.map(projectCoordinate),
    groupings: new Map<number, Grouping<Marker>>(),
  };
  markerIndexes.set(markers, markerIndex);
  const grouping = markerIndex.groupings.get(zoom) ?? {
    groups: groupMarkers(
      markers,
      markerIndex.points,
      RADIUS_DP / getWorldSizeDp(zoom),
    ),
    peak: null,
  };
  markerIndex.groupings.set(zoom, grouping);
  return grouping;
};

const getCluster = <Marker extends IdentifiedCoordinate>(
  group: Group<Marker>,
): MarkerCluster<Marker> => {
  const { markers } = group;
  const { id, lat, lng } = markers[0];
  group.cluster ??= {
    key: markers.length > 1 ? `${id}+${markers.length}` : id,
    coordinate: { lat, lng },
    markers,
  };
  return group.cluster;
};

/**
 * At most 100 clusters in and around `viewport`. The merge radius depends on the zoom and on the
 * densest screenful anywhere, so a pan does not regroup markers. Groupings are cached by the
 * identity of `markers`, which must not be mutated.
 */
export const clusterMarkers = <Marker extends IdentifiedCoordinate>(
  markers: Marker[],
  { bounds, zoom }: Viewport,
): MarkerCluster<Marker>[] => {
  const southWest = projectCoordinate({ lat: bounds.south, lng: bounds.west });
  const northEast = projectCoordinate({ lat: bounds.north, lng: bounds.east });
  const margin = MARGIN_DP / getWorldSizeDp(zoom);
  const centerX = (southWest.x + northEast.x) / 2;
  const centerY = (southWest.y + northEast.y) / 2;
  const width = northEast.x - southWest.x + 2 * margin;
  const height = northEast.y - southWest.y + 2 * margin;
  const sizeKey = `${width.toPrecision(2)}:${height.toPrecision(2)}`;
  for (let step = Math.round(zoom / ZOOM_STEP); ; step--) {
    const grouping = getGrouping(markers, step * ZOOM_STEP);
    if (grouping.peak?.sizeKey !== sizeKey) {
      grouping.peak = {
        sizeKey,
        count: estimatePeakCount(grouping.groups, width, height),
      };
    }
    if (grouping.peak.count <= MAX_PEAK_COUNT) {
      // A group whose first marker is off screen can have others on screen.
      const reach = Math.max(
        0,
        RADIUS_DP / getWorldSizeDp(step * ZOOM_STEP) - margin,
      );
      const visibleGroups = grouping.groups.filter(
        ({ x, y }) =>
          Math.abs(y - centerY) <= height / 2 + reach &&
          Math.abs(x - centerX - Math.round(x - centerX)) <= width / 2 + reach,
      );
      if (visibleGroups.length <= MAX_CLUSTER_COUNT) {
        return visibleGroups.map(getCluster);
      }
    }
  }
};
