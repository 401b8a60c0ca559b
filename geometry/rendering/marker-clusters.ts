import { sumBy } from 'es-toolkit/math';
import type { Coordinate } from '../../models';
import { getWorldSizeDp, projectCoordinate, unprojectPoint } from '../mercator';
import type { Computation, Viewport } from '../types';
import { groupMarkers } from './marker-groups';
import type { MarkerGroup } from './marker-groups';

/** The side of the square that each variant is drawn in. `stack` and `count` are merged markers. */
export const MARKER_SIZES_DP = {
  selected: 44,
  full: 30,
  dot: 12,
  stack: 15,
  count: 24,
};
export const MAX_CLUSTER_COUNT = 150;
export const MAX_COVERED_SHARE = 0.1;

/** Markers that need a count usually lie on a small part of the map, so they get less of it. */
const COUNTED_BUDGET_SHARE = 0.65;
/** The part of the budget that `markers` may use on a map that also has `dotMarkers`. */
const PRIMARY_BUDGET_SHARE = 0.6;
/** Dots merge within this distance, give or take 19% between two zoom steps. */
const MERGE_RADIUS_DP = 5;
const ZOOM_STEP = 0.5;
const MIN_COUNTED_MARKER_COUNT = 10;
/** With more markers in view than this, a crowded majority makes dots of all. */
const MAX_MIXED_MARKER_COUNT = 12;

export type MarkerVariant = keyof typeof MARKER_SIZES_DP;

export type MarkerCluster<Marker> = {
  /** The `id` of the first marker. */
  key: string;
  /** The mean position of the markers. */
  coordinate: Coordinate;
  markers: Marker[];
  variant: MarkerVariant;
};

type IdentifiedCoordinate = Coordinate & { id: string };

export type ClusterInput<Marker> = {
  markers: Marker[];
  /** Never get the `full` variant, and never crowd `markers`. */
  dotMarkers: Marker[];
  viewport: Viewport;
  mapAreaDp2: number;
  /** Reserves room for one `selected` marker. */
  hasSelection: boolean;
};

type Budget = { clusterCount: number; areaDp2: number };

const getSmallVariant = ({ markers }: MarkerGroup<unknown>): MarkerVariant =>
  markers.length === 1
    ? 'dot'
    : markers.length < MIN_COUNTED_MARKER_COUNT
      ? 'stack'
      : 'count';

const createCluster = <Marker extends IdentifiedCoordinate>(
  group: MarkerGroup<Marker>,
  variant = getSmallVariant(group),
): MarkerCluster<Marker> => {
  const { markers, sumX, sumY } = group;
  const { id, lat, lng } = markers[0];
  const coordinate =
    markers.length === 1
      ? { lat, lng }
      : unprojectPoint({ x: sumX / markers.length, y: sumY / markers.length });
  return { key: id, coordinate, markers, variant };
};

export const getCoveredAreaDp2 = (
  clusters: { variant: MarkerVariant }[],
): number => sumBy(clusters, ({ variant }) => MARKER_SIZES_DP[variant] ** 2);

/** A group whose first marker is within `radius` of the viewport can have others inside it. */
const cullGroups = <Marker>(
  groups: MarkerGroup<Marker>[],
  { bounds }: Viewport,
  radius: number,
): MarkerGroup<Marker>[] => {
  const min = projectCoordinate({ lat: bounds.north, lng: bounds.west });
  const max = projectCoordinate({ lat: bounds.south, lng: bounds.east });
  const [minX, minY, maxY] = [min.x - radius, min.y - radius, max.y + radius];
  const width = max.x + radius - minX;
  return groups.filter(
    ({ x, y }) =>
      y >= minY && y <= maxY && x - minX - Math.floor(x - minX) <= width,
  );
};

/** Gives the `full` variant to each single marker that would touch no other at that size. */
const enlargeIsolatedMarkers = <Marker extends IdentifiedCoordinate>(
  groups: MarkerGroup<Marker>[],
  zoom: number,
): MarkerCluster<Marker>[] => {
  const minSquaredDistance = (MARKER_SIZES_DP.full / getWorldSizeDp(zoom)) ** 2;
  const isIsolated = groups.map(
    group =>
      group.markers.length === 1 &&
      groups.every(
        other =>
          other === group ||
          (other.x - group.x) * (other.x - group.x) +
            (other.y - group.y) * (other.y - group.y) >=
            minSquaredDistance,
      ),
  );
  const isMostlyCrowded =
    groups.length > MAX_MIXED_MARKER_COUNT &&
    2 * sumBy(isIsolated, Number) < groups.length;
  return groups.map((group, index) =>
    createCluster(
      group,
      isIsolated[index] && !isMostlyCrowded ? 'full' : undefined,
    ),
  );
};

/** The most detailed clusters within `budget`: full markers, else dots, else ever larger groups. */
function* clusterWithinBudget<Marker extends IdentifiedCoordinate>(
  markers: Marker[],
  viewport: Viewport,
  budget: Budget,
  canEnlarge: boolean,
): Computation<MarkerCluster<Marker>[]> {
  const firstStep = Math.round(viewport.zoom / ZOOM_STEP);
  for (let step = firstStep; ;) {
    const radius = MERGE_RADIUS_DP / getWorldSizeDp(step * ZOOM_STEP);
    const groups = cullGroups(
      yield* groupMarkers(markers, radius),
      viewport,
      radius,
    );
    if (groups.length <= budget.clusterCount) {
      if (canEnlarge && step === firstStep) {
        const enlargedClusters = enlargeIsolatedMarkers(groups, viewport.zoom);
        if (getCoveredAreaDp2(enlargedClusters) <= budget.areaDp2) {
          return enlargedClusters;
        }
      }
      const clusters = groups.map(group => createCluster(group));
      const maxAreaDp2 =
        budget.areaDp2 *
        (clusters.some(({ variant }) => variant === 'count')
          ? COUNTED_BUDGET_SHARE
          : 1);
      if (clusters.length <= 1 || getCoveredAreaDp2(clusters) <= maxAreaDp2) {
        return clusters;
      }
    }
    // One step at best halves the number of groups.
    step -= Math.max(
      1,
      Math.floor(Math.log2(groups.length / budget.clusterCount)),
    );
    yield;
  }
}

/**
 * The clusters in `viewport`, from the bottom up. Together with any selected marker, they number
 * at most `MAX_CLUSTER_COUNT` and cover at most `MAX_COVERED_SHARE` of `mapAreaDp2`.
 */
export function* clusterMarkers<Marker extends IdentifiedCoordinate>({
  markers,
  dotMarkers,
  viewport,
  mapAreaDp2,
  hasSelection,
}: ClusterInput<Marker>): Computation<MarkerCluster<Marker>[]> {
  const clusterCount = MAX_CLUSTER_COUNT - 1;
  const areaDp2 =
    MAX_COVERED_SHARE * mapAreaDp2 -
    (hasSelection ? MARKER_SIZES_DP.selected ** 2 : 0);
  const share = dotMarkers.length > 0 ? PRIMARY_BUDGET_SHARE : 1;
  const clusters = yield* clusterWithinBudget(
    markers,
    viewport,
    { clusterCount: share * clusterCount, areaDp2: share * areaDp2 },
    true,
  );
  const dotClusters = yield* clusterWithinBudget(
    dotMarkers,
    viewport,
    {
      clusterCount: clusterCount - clusters.length,
      areaDp2: areaDp2 - getCoveredAreaDp2(clusters),
    },
    false,
  );
  return [...dotClusters, ...clusters];
}
