import { minBy, uniq } from 'es-toolkit/array';
import type { Point } from '../../../geometry/mercator';
import { MARKER_SIZES_DP } from '../../../geometry/rendering/marker-clusters';
import type { Coordinate } from '../../../models';
import { SIZES } from '../../../stylesheets/theme';
import { getScreenDistanceDp, toScreenPoint } from '../camera';
import type { MapCamera, MapLayout } from '../camera';
import type { FindCluster } from '../map-surface';
import { LIFT_DP } from './ClusterSymbol';

/** Reaches the corners of a square touch target. */
const HIT_RADIUS_DP = Math.ceil(SIZES.touchTarget / Math.SQRT2);

/**
 * The cluster nearest to a press, however small its symbol, with the ids of its finds and of the
 * finds that its symbol hides. Null if no cluster is within a touch target of the press.
 */
export const findPressedCluster = (
  clusters: FindCluster[],
  coordinate: Coordinate,
  camera: MapCamera,
  layout: MapLayout,
): { cluster: FindCluster; findIds: string[] } | null => {
  const pressPoint = toScreenPoint(coordinate, camera, layout);
  const candidates = clusters.map(cluster => {
    const anchor = toScreenPoint(cluster.coordinate, camera, layout);
    const center: Point = cluster.isLifted
      ? { x: anchor.x, y: anchor.y - LIFT_DP }
      : anchor;
    const distanceDp = Math.min(
      getScreenDistanceDp(pressPoint, anchor),
      getScreenDistanceDp(pressPoint, center),
    );
    return { cluster, anchor, distanceDp };
  });
  const nearest = minBy(candidates, ({ distanceDp }) => distanceDp);
  if (!nearest || nearest.distanceDp > HIT_RADIUS_DP) {
    return null;
  }
  const getRadiusDp = ({ variant }: FindCluster): number =>
    MARKER_SIZES_DP[variant] / 2;
  const overlapping = candidates.filter(
    ({ cluster, anchor }) =>
      getScreenDistanceDp(anchor, nearest.anchor) <
      Math.max(getRadiusDp(cluster), getRadiusDp(nearest.cluster)) -
        MARKER_SIZES_DP.dot / 4,
  );
  return {
    cluster: nearest.cluster,
    findIds: uniq(
      overlapping.flatMap(({ cluster }) => cluster.markers.map(({ id }) => id)),
    ),
  };
};
