import { bboxClip, polygon, rewind } from '@turf/turf';
import type { Feature, Polygon } from 'geojson';
import type { StreamedPolygon } from '../../formats/export-source';
import { unwrapLongitude } from '../../geometry/bounds';
import type { Coordinate } from '../../models';

/** One polygon for each side of longitude 180 on which `corners` enclose ground. */
export const toBoundaryPolygons = (corners: Coordinate[]): StreamedPolygon[] =>
  [-360, 0, 360]
    .map(offset =>
      [...corners, corners[0]].map(({ lat, lng }) => [
        unwrapLongitude(lng, corners[0].lng) + offset,
        lat,
      ]),
    )
    .filter(ring => ring.some(([lng]) => Math.abs(lng) < 180))
    .map(ring => {
      const part = rewind(bboxClip(polygon([ring]), [-180, -90, 180, 90]));
      return [() => (part as Feature<Polygon>).geometry.coordinates];
    });
