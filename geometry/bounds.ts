import { distance } from '@turf/turf';
import type { Bounds, Coordinate } from '../models';

export const clampValue = (value: number, min: number, max: number): number =>
  value < min ? min : value > max ? max : value;

/** The equivalent of `lng` that is within 180° of `referenceLng`. */
export const unwrapLongitude = (lng: number, referenceLng: number): number =>
  lng + Math.round((referenceLng - lng) / 360) * 360;

export const normalizeLongitude = (lng: number): number =>
  lng >= -180 && lng <= 180 ? lng : unwrapLongitude(lng, 0);

/** The narrowest bounds of coordinates that span less than 180° of longitude. */
export const getCoordinateBounds = (
  coordinates: Coordinate[],
): Bounds | null => {
  if (coordinates.length === 0) {
    return null;
  }
  let westmost = coordinates[0];
  let eastmost = westmost;
  let minLng = Infinity;
  let maxLng = -Infinity;
  let south = Infinity;
  let north = -Infinity;
  coordinates.forEach(coordinate => {
    const lng = unwrapLongitude(coordinate.lng, coordinates[0].lng);
    if (lng < minLng) {
      minLng = lng;
      westmost = coordinate;
    }
    if (lng > maxLng) {
      maxLng = lng;
      eastmost = coordinate;
    }
    south = Math.min(south, coordinate.lat);
    north = Math.max(north, coordinate.lat);
  });
  const west = normalizeLongitude(westmost.lng);
  const east = unwrapLongitude(eastmost.lng, west + maxLng - minLng);
  return { west, south, east, north };
};

export const getBoundsCenter = (bounds: Bounds): Coordinate => ({
  lat: (bounds.south + bounds.north) / 2,
  lng: normalizeLongitude((bounds.west + bounds.east) / 2),
});

const unwrapToBounds = (lng: number, bounds: Bounds): number =>
  unwrapLongitude(lng, (bounds.west + bounds.east) / 2);

export const containsCoordinate = (
  bounds: Bounds,
  coordinate: Coordinate,
): boolean => {
  const lng = unwrapToBounds(coordinate.lng, bounds);
  return (
    coordinate.lat >= bounds.south &&
    coordinate.lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
};

/** 0 inside `bounds`. */
export const getDistanceToBoundsM = (
  coordinate: Coordinate,
  bounds: Bounds,
): number => {
  const lng = unwrapToBounds(coordinate.lng, bounds);
  return distance(
    [lng, coordinate.lat],
    [
      clampValue(lng, bounds.west, bounds.east),
      clampValue(coordinate.lat, bounds.south, bounds.north),
    ],
    { units: 'meters' },
  );
};
