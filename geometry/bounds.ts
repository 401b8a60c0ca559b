import { earthRadius } from '@turf/turf';
import type { Bounds, Coordinate } from '../models';

/** Along a meridian. */
export const METERS_PER_DEGREE = (earthRadius * Math.PI) / 180;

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

export const getPointBounds = (point: Coordinate | null): Bounds | null =>
  point && getCoordinateBounds([point]);

/** The multiple of 360° that brings `bounds` nearest to `reference`. */
const getLongitudeOffset = (bounds: Bounds, reference: Bounds): number =>
  Math.round(
    (reference.west + reference.east - bounds.west - bounds.east) / 720,
  ) * 360;

export const unionBounds = (first: Bounds, second: Bounds): Bounds => {
  const offset = getLongitudeOffset(second, first);
  const west = Math.min(first.west, second.west + offset);
  const wrapOffset = west < -180 ? 360 : 0;
  return {
    west: west + wrapOffset,
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east + offset) + wrapOffset,
    north: Math.max(first.north, second.north),
  };
};

/** An equirectangular approximation, for comparisons at the scale of a few kilometers. */
const getSpanM = (latSpan: number, lngSpan: number, lat: number): number =>
  Math.hypot(latSpan, lngSpan * Math.cos((lat * Math.PI) / 180)) *
  METERS_PER_DEGREE;

export const getDiagonalM = ({ west, south, east, north }: Bounds): number =>
  getSpanM(north - south, east - west, (south + north) / 2);

/** 0 if the bounds intersect. */
export const getBoundsGapM = (first: Bounds, second: Bounds): number => {
  const offset = getLongitudeOffset(second, first);
  return getSpanM(
    Math.max(0, first.south - second.north, second.south - first.north),
    Math.max(
      0,
      first.west - second.east - offset,
      second.west + offset - first.east,
    ),
    first.south,
  );
};

/** 0 inside `bounds`. */
export const getDistanceToBoundsM = (
  { lat, lng }: Coordinate,
  bounds: Bounds,
): number =>
  getBoundsGapM({ west: lng, south: lat, east: lng, north: lat }, bounds);
