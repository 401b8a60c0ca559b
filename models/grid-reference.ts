import { booleanPointInPolygon, polygon } from '@turf/turf';
import { LatLon as NationalGridPoint } from 'geodesy/osgridref.js';
import { LatLon as UtmPoint } from 'geodesy/utm.js';
import type { Coordinate } from '.';

/**
 * Great Britain, its islands and the Isle of Man; every edge is at sea. The grid's own rectangle
 * also contains parts of Ireland and France, where it is not used.
 */
const NATIONAL_GRID_AREA = polygon([
  [
    [-6.7, 49.83],
    [-6, 49.85],
    [-2, 50.05],
    [0.8, 50.5],
    [1.45, 51],
    [2, 51.4],
    [2.1, 53],
    [0, 61.1],
    [-2, 61.1],
    [-6.5, 59.3],
    [-8.7, 57.95],
    [-8.7, 57.75],
    [-7.9, 56.5],
    [-6.8, 55.55],
    [-6, 55.35],
    [-5.9, 55.2],
    [-5.4, 54.8],
    [-5.1, 54.3],
    [-5.4, 53],
    [-5.9, 51.9],
    [-6.7, 50.2],
    [-6.7, 49.83],
  ],
]);

const MIN_UTM_LATITUDE = -80;
const MAX_UTM_LATITUDE = 84;
const UTM_BAND_HEIGHT_DEG = 8;
/** Northward from `MIN_UTM_LATITUDE`. Band X spans 12°. */
const UTM_BANDS = 'CDEFGHJKLMNPQRSTUVWXX';

/**
 * The 1 m square that contains `coordinate`: "TL 99262 64555" in Great Britain, by the Ordnance
 * Survey's Helmert transformation, and otherwise "UTM 31U 448251 5411932". Null in the polar regions.
 */
export const getGridReference = ({ lat, lng }: Coordinate): string | null => {
  if (booleanPointInPolygon([lng, lat], NATIONAL_GRID_AREA)) {
    return new NationalGridPoint(lat, lng).toOsGrid().toString();
  }
  if (lat < MIN_UTM_LATITUDE || lat > MAX_UTM_LATITUDE) {
    return null;
  }
  // geodesy assigns longitude 180 to zone 61, which it then rejects.
  const { zone, easting, northing } = new UtmPoint(
    lat,
    lng === 180 ? -180 : lng,
  ).toUtm();
  const band =
    UTM_BANDS[Math.floor((lat - MIN_UTM_LATITUDE) / UTM_BAND_HEIGHT_DEG)];
  return `UTM ${zone}${band} ${Math.floor(easting)} ${Math.floor(northing)}`;
};
