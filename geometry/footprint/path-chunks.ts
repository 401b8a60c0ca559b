import { buffer, center, lineString } from '@turf/turf';
import type { Position } from 'geojson';
import type { Coordinate } from '../../models';
import { unwrapLongitude } from '../bounds';
import { toRing } from '../multi-polygon';
import { getRingArea } from '../rings';
import type { Ring } from '../rings';
import {
  getTileKey,
  getXScale,
  ROOT_LEVEL,
  TILE_SIZE,
  toGridPoint,
  UNITS_PER_METER,
} from '../tile-grid';
import type { TileIndex } from '../types';

/** Odd, so that a straight chunk has no point at its center. */
const MAX_CHUNK_EDGE_COUNT = 23;
/** The time of `turf.buffer` grows with self-intersections: ten points of GPS drift take 50 ms. */
const MAX_CHUNK_TURN_RAD = 3.5;
const CENTER_SNAP_DEG = 1e-6;
const TILE_COLUMN_COUNT = 2 ** ROOT_LEVEL;

/**
 * The projection in `turf.buffer` moves a point within about 7 cm of a line's center onto the
 * center. Separating the last edge moves the center away.
 */
const avoidCenterPoint = (chunk: Position[]): Position[][] => {
  const [lng, lat] = center(lineString(chunk)).geometry.coordinates;
  const hasCenterPoint = chunk.some(
    position =>
      Math.abs(position[0] - lng) < CENTER_SNAP_DEG &&
      Math.abs(position[1] - lat) < CENTER_SNAP_DEG,
  );
  return hasCenterPoint && chunk.length > 2
    ? [...avoidCenterPoint(chunk.slice(0, -1)), chunk.slice(-2)]
    : [chunk];
};

/** Chunks that `bufferChunk` handles in one step. Each has continuous longitudes. */
export const splitLine = (line: Coordinate[]): Position[][] => {
  const chunks: Position[][] = [];
  let chunk: Position[] = [];
  let turnRad = Infinity;
  let previousHeadingRad = 0;
  line.slice(1).forEach((end, index) => {
    const start = line[index];
    const headingRad = Math.atan2(
      unwrapLongitude(end.lng - start.lng, 0) *
        Math.cos((start.lat * Math.PI) / 180),
      end.lat - start.lat,
    );
    turnRad += Math.acos(Math.cos(headingRad - previousHeadingRad));
    previousHeadingRad = headingRad;
    if (turnRad > MAX_CHUNK_TURN_RAD || chunk.length > MAX_CHUNK_EDGE_COUNT) {
      chunk = [[start.lng, start.lat]];
      chunks.push(chunk);
      turnRad = 0;
    }
    chunk.push([unwrapLongitude(end.lng, chunk[0][0]), end.lat]);
  });
  return chunks.flatMap(avoidCenterPoint);
};

export const findTouchedTiles = (
  positions: Position[],
  swathM: number,
): Map<string, TileIndex> => {
  const tileIndexes = new Map<string, TileIndex>();
  const points = positions.map(position =>
    toGridPoint(position[0], position[1]),
  );
  // The added 5 cm cover rounding and the curvature of a long edge.
  const radiusY = (swathM / 2 + 0.05) * UNITS_PER_METER;
  const radiusX = radiusY / getXScale(points[0].y);
  const addTiles = (
    centerX: number,
    centerY: number,
    rangeX: number,
    rangeY: number,
  ): void => {
    for (
      let x = Math.floor((centerX - rangeX) / TILE_SIZE);
      x * TILE_SIZE <= centerX + rangeX;
      x++
    ) {
      for (
        let y = Math.floor((centerY - rangeY) / TILE_SIZE);
        y * TILE_SIZE <= centerY + rangeY;
        y++
      ) {
        const tileIndex = { x: (x + TILE_COLUMN_COUNT) % TILE_COLUMN_COUNT, y };
        tileIndexes.set(getTileKey(tileIndex), tileIndex);
      }
    }
  };
  points.slice(1).forEach((end, index) => {
    const start = points[index];
    // The bounding box of a long diagonal edge consists mostly of tiles that the edge misses.
    const partCount =
      1 +
      Math.floor(
        Math.hypot(end.x - start.x, end.y - start.y) / (TILE_SIZE / 4),
      );
    const stepX = (end.x - start.x) / partCount;
    const stepY = (end.y - start.y) / partCount;
    for (let part = 0.5; part < partCount; part++) {
      addTiles(
        start.x + stepX * part,
        start.y + stepY * part,
        Math.abs(stepX) / 2 + radiusX,
        Math.abs(stepY) / 2 + radiusY,
      );
    }
  });
  return tileIndexes;
};

export const bufferChunk = (positions: Position[], swathM: number): Ring[] => {
  const geometry = buffer(lineString(positions), swathM / 2, {
    units: 'meters',
    steps: swathM > 2 ? 8 : 4,
  })?.geometry;
  if (!geometry) {
    throw new Error(
      `turf.buffer returned nothing for ${positions.length} positions and swathM ${swathM}`,
    );
  }
  const polygons =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.flatMap(polygon =>
    polygon.map((ringPositions, index) => {
      const ring = toRing(
        ringPositions.map(position => [
          unwrapLongitude(position[0], positions[0][0]),
          position[1],
        ]),
      );
      const isOuter = index === 0;
      return getRingArea(ring) > 0 === isOuter ? ring : ring.reverse();
    }),
  );
};
