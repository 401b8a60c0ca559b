import { earthRadius } from '@turf/turf';
import type { Coordinate } from '../models';
import { normalizeLongitude, unwrapLongitude } from './bounds';
import type { TileIndex } from './types';

/** Integer grid units east of 180° W and north of the South Pole. A unit is about 1.2 mm. */
export type GridPoint = { x: number; y: number };

export type GridRect = {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
};

/** A cell of level `n` is 2^n tiles wide; the root cell spans every longitude. */
export const ROOT_LEVEL = 22;
/** 9.5 m north to south. At twice that, a patch crisscrossed with a 0.3 m swath exceeds 64 kB. */
export const TILE_SIZE = 2 ** 13;
/** A power of two, so that the antimeridian is a cell border at every level. */
export const WORLD_SIZE = TILE_SIZE * 2 ** ROOT_LEVEL;
export const UNITS_PER_DEGREE = WORLD_SIZE / 360;
/** Along a meridian. */
export const UNITS_PER_METER = WORLD_SIZE / (2 * Math.PI * earthRadius);

export const getTileKey = ({ x, y }: TileIndex): string => `${x}:${y}`;

export const indexTiles = <Tile extends TileIndex>(
  tiles: Tile[],
): Map<string, Tile> => new Map(tiles.map(tile => [getTileKey(tile), tile]));

export const toGridPoint = (lng: number, lat: number): GridPoint => ({
  x: Math.round((lng + 180) * UNITS_PER_DEGREE),
  y: Math.round((lat + 90) * UNITS_PER_DEGREE),
});

export const toCoordinate = ({ x, y }: GridPoint): Coordinate => ({
  lat: y / UNITS_PER_DEGREE - 90,
  lng: normalizeLongitude(x / UNITS_PER_DEGREE - 180),
});

/** The x of consecutive points is continuous across the antimeridian. */
export const toGridPath = (coordinates: Coordinate[]): GridPoint[] =>
  coordinates.map(({ lat, lng }) =>
    toGridPoint(unwrapLongitude(lng, coordinates[0].lng), lat),
  );

/** The multiple of `WORLD_SIZE` that brings `x` nearest to `referenceX`. */
export const getWrapOffset = (x: number, referenceX: number): number =>
  Math.round((referenceX - x) / WORLD_SIZE) * WORLD_SIZE;

/** Ground length of a unit of x relative to a unit of y, limited near the poles. */
export const getXScale = (y: number): number =>
  Math.max(0.01, Math.sin((2 * Math.PI * y) / WORLD_SIZE));

export const getCellRect = (
  { x, y }: TileIndex,
  level: number = 0,
): GridRect => {
  const size = TILE_SIZE * 2 ** level;
  return {
    minX: x * size,
    minY: y * size,
    maxX: (x + 1) * size,
    maxY: (y + 1) * size,
  };
};

export const getBoundingRect = (points: GridPoint[]): GridRect => {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
  }
  return { minX, minY, maxX, maxY };
};

export const intersectsRect = (first: GridRect, second: GridRect): boolean =>
  first.minX <= second.maxX &&
  first.maxX >= second.minX &&
  first.minY <= second.maxY &&
  first.maxY >= second.minY;
