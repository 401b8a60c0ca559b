import { useMemo } from 'react';
import { getCoordinateBounds, getPointBounds } from '../../geometry/bounds';
import { extendFrame, getFrameBounds } from '../../geometry/framing';
import { parseOutline } from '../../geometry/rendering/outline';
import type { TileSummary } from '../../geometry/types';
import type { Bounds, Coordinate, Land } from '../../models';
import type { LandDetail } from '../../models/read-models';

/** The frame of a footprint outline, `points` and `tiles`; null if all are empty. */
export const getContentBounds = (
  outlineGeoJson: string | null,
  points?: Coordinate[],
  tiles?: TileSummary[],
): Bounds | null =>
  getFrameBounds({
    polygons: outlineGeoJson === null ? [] : parseOutline(outlineGeoJson),
    points,
    tiles,
  });

export const getLandCenter = ({
  centerLat,
  centerLng,
}: Pick<Land, 'centerLat' | 'centerLng'>): Coordinate | null =>
  centerLat === null || centerLng === null
    ? null
    : { lat: centerLat, lng: centerLng };

/** The frame of a land: its boundary with nearby content, else its content, else its center. */
export const useLandBounds = (
  { boundary, footprintGeoJson, centerLat, centerLng }: LandDetail,
  markers?: Coordinate[],
): Bounds | null =>
  useMemo(() => {
    const boundaryBounds = getCoordinateBounds(boundary ?? []);
    const contentBounds = getContentBounds(footprintGeoJson, markers);
    return boundaryBounds
      ? extendFrame(boundaryBounds, contentBounds)
      : (contentBounds ??
          getPointBounds(getLandCenter({ centerLat, centerLng })));
  }, [boundary, centerLat, centerLng, footprintGeoJson, markers]);
