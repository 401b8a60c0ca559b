import { clamp } from 'es-toolkit/math';
import type { Coordinate } from '../models';

const MAX_LATITUDE = 85.05;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type Point = { x: number; y: number };

export const getWorldSizeDp = (zoom: number): number => 256 * 2 ** zoom;

export const getMetersPerDp = (lat: number, zoom: number): number =>
  (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) /
  getWorldSizeDp(zoom);

/** Web Mercator, with the world as the unit square and y pointing south. */
export const projectCoordinate = ({ lat, lng }: Coordinate): Point => ({
  x: lng / 360 + 0.5,
  y:
    0.5 -
    Math.asinh(
      Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE),
    ) /
      (2 * Math.PI),
});

export const unprojectPoint = ({ x, y }: Point): Coordinate => ({
  lat:
    Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) /
    RADIANS_PER_DEGREE,
  lng: (x - Math.floor(x) - 0.5) * 360,
});

/** The shortest offset from the projected point `origin`, also across the antimeridian. */
export const getWorldOffset = (
  origin: Point,
  coordinate: Coordinate,
): Point => {
  const { x, y } = projectCoordinate(coordinate);
  return { x: x - origin.x - Math.round(x - origin.x), y: y - origin.y };
};
