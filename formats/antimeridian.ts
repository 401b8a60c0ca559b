import type { Position } from 'geojson';
import type { Coordinate } from '../models';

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
    (exitLng - from.lng) / (to.lng + 2 * exitLng - from.lng) || 0;
  const lat = from.lat + (to.lat - from.lat) * fraction;
  return { exit: [exitLng, lat], entry: [-exitLng, lat] };
};
