import { area, buffer as bufferGeometry, lineString } from '@turf/turf';
import type { Position } from 'geojson';
import type { Coordinate } from '../models';
import { unwrapLongitude } from './bounds';
import {
  EXACT_DECIMAL_COUNT,
  parseRings,
  toMultiPolygon,
  toRing,
} from './multi-polygon';
import { unionRings } from './ring-union';
import {
  countClosedVertices,
  fillSmallestHoles,
  getRingArea,
  mapRings,
  translateRings,
} from './rings';
import type { Ring } from './rings';
import {
  getBoundingRect,
  getCellRect,
  getTileKey,
  getWrapOffset,
  getXScale,
  intersectsRect,
  ROOT_LEVEL,
  TILE_SIZE,
  toGridPoint,
  UNITS_PER_METER,
} from './tile-grid';
import type { Computation, FootprintTile, TileIndex } from './types';

/** A part of a line that is short enough to buffer in one step. */
type LinePiece = { positions: Position[]; tileKeys: string[] };

/** The ground that some lines cover. `mergeBuffer` computes its polygons, in suspendable steps. */
export type SwathBuffer = {
  /** Every tile that the buffer touches, and possibly some that it only approaches. */
  tileIndexes: TileIndex[];
  pieces: LinePiece[];
  swathM: number;
};

const PIECE_EDGE_COUNT = 9;
const TILE_COLUMN_COUNT = 2 ** ROOT_LEVEL;
/** Leaves room for the other columns of a 64 kB row. */
const MAX_TILE_BYTE_COUNT = 63_000;

const findTouchedTiles = (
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

/** A line with fewer than two points adds nothing. */
export const bufferLines = (
  lines: Coordinate[][],
  swathM: number,
): SwathBuffer => {
  if (!(swathM > 0 && Number.isFinite(swathM))) {
    throw new RangeError(
      `swathM must be a positive number, received ${swathM}`,
    );
  }
  const tileIndexes = new Map<string, TileIndex>();
  const pieces: LinePiece[] = [];
  lines.forEach(line => {
    for (let start = 0; start < line.length - 1; start += PIECE_EDGE_COUNT) {
      const positions = line
        .slice(start, start + PIECE_EDGE_COUNT + 1)
        .map(({ lat, lng }) => [unwrapLongitude(lng, line[start].lng), lat]);
      const touchedTiles = findTouchedTiles(positions, swathM);
      touchedTiles.forEach((tileIndex, key) => tileIndexes.set(key, tileIndex));
      pieces.push({ positions, tileKeys: Array.from(touchedTiles.keys()) });
    }
  });
  return { tileIndexes: Array.from(tileIndexes.values()), pieces, swathM };
};

const bufferPiece = ({ positions }: LinePiece, swathM: number): Ring[] => {
  const geometry = bufferGeometry(lineString(positions), swathM / 2, {
    units: 'meters',
    steps: swathM > 2 ? 8 : 4,
  })?.geometry;
  if (!geometry) {
    return [];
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

/** A tile above `MAX_TILE_BYTE_COUNT` has hundreds of holes, and loses the smallest of them. */
function* createTile(
  { x, y }: TileIndex,
  rings: Ring[],
): Computation<FootprintTile> {
  const multiPolygon = yield* toMultiPolygon(rings, EXACT_DECIMAL_COUNT);
  const geoJson = JSON.stringify(multiPolygon);
  yield;
  if (geoJson.length > MAX_TILE_BYTE_COUNT) {
    const reducedRings = yield* fillSmallestHoles(rings, {
      targetVertexCount:
        (countClosedVertices(rings) * MAX_TILE_BYTE_COUNT) / geoJson.length -
        10,
      maxAreaGrowth: Infinity,
    });
    if (reducedRings.length < rings.length) {
      return yield* createTile({ x, y }, reducedRings);
    }
  }
  return { x, y, geoJson, areaM2: area(multiPolygon) };
}

const sumRingAreas = (rings: Ring[]): number =>
  rings.reduce((sum, ring) => sum + getRingArea(ring), 0);

/** Returns null when `bufferRings` add no area to the tile. */
function* mergeIntoTile(
  tileIndex: TileIndex,
  bufferRings: Ring[],
  existingTile: FootprintTile | undefined,
): Computation<FootprintTile | null> {
  const tileRect = getCellRect(tileIndex);
  const addedRings = bufferRings.flatMap(ring =>
    translateRings([ring], getWrapOffset(ring[0].x, tileRect.minX), 0),
  );
  const addedRects = addedRings.map(getBoundingRect);
  const affectedRings: Ring[] = [];
  const unaffectedRings: Ring[] = [];
  if (existingTile) {
    yield* mapRings(yield* parseRings(existingTile.geoJson), ring => {
      const rect = getBoundingRect(ring);
      const isAffected = addedRects.some(added => intersectsRect(added, rect));
      (isAffected ? affectedRings : unaffectedRings).push(ring);
    });
  }
  const union = yield* unionRings(affectedRings.concat(addedRings), tileRect);
  return sumRingAreas(union) > sumRingAreas(affectedRings)
    ? yield* createTile(tileIndex, unaffectedRings.concat(union))
    : null;
}

/** Returns the changed tiles. `existingTiles` must include every stored tile of `buffer.tileIndexes`. */
export function* mergeBuffer(
  buffer: SwathBuffer,
  existingTiles: FootprintTile[],
): Computation<FootprintTile[]> {
  const ringsByTile = new Map<string, Ring[]>(
    buffer.tileIndexes.map(tileIndex => [getTileKey(tileIndex), []]),
  );
  for (const piece of buffer.pieces) {
    const rings = bufferPiece(piece, buffer.swathM);
    piece.tileKeys.forEach(key => ringsByTile.get(key)?.push(...rings));
    yield;
  }
  const tilesByKey = new Map(
    existingTiles.map(tile => [getTileKey(tile), tile]),
  );
  const changedTiles: FootprintTile[] = [];
  for (const tileIndex of buffer.tileIndexes) {
    const key = getTileKey(tileIndex);
    const tile = yield* mergeIntoTile(
      tileIndex,
      ringsByTile.get(key) ?? [],
      tilesByKey.get(key),
    );
    if (tile) {
      changedTiles.push(tile);
    }
  }
  return changedTiles;
}

/** The union of one or more tiles of the same cell. */
export function* unionTiles(
  tiles: FootprintTile[],
): Computation<FootprintTile> {
  const cellCount = new Set(tiles.map(getTileKey)).size;
  if (cellCount !== 1) {
    throw new RangeError(`tiles must belong to 1 cell, received ${cellCount}`);
  }
  const [largestTile, ...otherTiles] = [...tiles].sort(
    (first, second) => second.areaM2 - first.areaM2,
  );
  if (otherTiles.length === 0) {
    return largestTile;
  }
  let union = yield* parseRings(largestTile.geoJson);
  for (const tile of otherTiles) {
    if (sumRingAreas(union) === TILE_SIZE ** 2) {
      break;
    }
    union = yield* unionRings(
      union.concat(yield* parseRings(tile.geoJson)),
      getCellRect(tile),
    );
  }
  return yield* createTile(largestTile, union);
}
