import { getCoordinateBounds } from '../../geometry/bounds';
import { parseOutline } from '../../geometry/rendering/outline';
import type { Bounds, Coordinate, Land } from '../../models';

/** Bounds of a footprint outline and of `points`; null if both are empty. */
export const getContentBounds = (
  outlineGeoJson: string | null,
  points: Coordinate[],
): Bounds | null =>
  getCoordinateBounds([
    ...(outlineGeoJson === null ? [] : parseOutline(outlineGeoJson)).flatMap(
      ({ outer }) => outer,
    ),
    ...points,
  ]);

export const getPointBounds = (point: Coordinate | null): Bounds | null =>
  point && getCoordinateBounds([point]);

export const getLandCenter = ({
  centerLat,
  centerLng,
}: Land): Coordinate | null =>
  centerLat === null || centerLng === null
    ? null
    : { lat: centerLat, lng: centerLng };
