import { bboxClip, polygon, rewind } from '@turf/turf';
import type { Feature, Polygon, Position } from 'geojson';
import type { Coordinate } from '../models';

/** `lng` shifted by a multiple of 360° to within 180° of `referenceLng`. */
const unwrapLongitude = (lng: number, referenceLng: number): number =>
  lng + 360 * Math.round((referenceLng - lng) / 360);

/** Where the shorter way from `from` to `to` meets longitude 180, as seen from each side; null if it does not. */
export const getAntimeridianCrossing = (
  from: Coordinate,
  to: Coordinate,
): { exit: Position; entry: Position } | null => {
  if (Math.abs(to.lng - from.lng) <= 180) {
    return null;
  }
  const exitLng = Math.sign(from.lng) * 180;
  const fraction =
    (exitLng - from.lng) / (unwrapLongitude(to.lng, from.lng) - from.lng) || 0;
  const lat = from.lat + (to.lat - from.lat) * fraction;
  return { exit: [exitLng, lat], entry: [-exitLng, lat] };
};

/** One closed, counterclockwise ring for each side of longitude 180 on which `corners` enclose ground. */
export const toBoundaryRings = (corners: Coordinate[]): Position[][] => {
  const ring = [...corners, corners[0]].map(({ lat, lng }) => [
    unwrapLongitude(lng, corners[0].lng),
    lat,
  ]);
  return [-360, 0, 360]
    .map(offset => ring.map(([lng, lat]) => [lng + offset, lat]))
    .filter(shiftedRing => shiftedRing.some(([lng]) => Math.abs(lng) < 180))
    .flatMap(shiftedRing => {
      const part = bboxClip(polygon([shiftedRing]), [-180, -90, 180, 90]);
      return (rewind(part) as Feature<Polygon>).geometry.coordinates;
    });
};
