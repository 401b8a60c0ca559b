import { area } from '@turf/turf';
import type { Position } from 'geojson';
import type { Coordinate } from '../../models';
import { createComputationRunner } from '../computation';
import { bufferChunk, findTouchedTiles, splitLine } from './path-chunks';
import {
  EXACT_DECIMAL_COUNT,
  parseRings,
  toMultiPolygon,
} from '../multi-polygon';
import { coversRect, overlayRings, unionRegions } from './ring-union';
import { getRingArea, sumRingAreas, translateRings } from '../rings';
import type { Ring } from '../rings';
import {
  getCellRect,
  getTileKey,
  getWrapOffset,
  indexTiles,
} from '../tile-grid';
import type {
  Computation,
  FootprintTile,
  TileIndex,
  TileReader,
} from '../types';

/** A part of a line that is short enough to buffer in one step. */
type PathChunk = { positions: Position[]; tileKeys: string[] };

/** The ground that some lines cover. `mergeBuffer` computes its polygons, in suspendable steps. */
export type SwathBuffer = {
  /** Every tile that the buffer touches, and possibly some that it only approaches. */
  tileIndexes: TileIndex[];
  chunks: PathChunk[];
  swathM: number;
};

/** Leaves room for the other columns of a 64 kB row. */
const MAX_TILE_BYTE_COUNT = 63_000;
/** In square grid units, about 0.014 m². Rounding leaves smaller slivers along a shared edge. */
const MIN_DIFFERENCE_AREA = 10_000;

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
  const chunks = lines.flatMap(splitLine).map(positions => {
    const touchedTiles = findTouchedTiles(positions, swathM);
    touchedTiles.forEach((tileIndex, key) => tileIndexes.set(key, tileIndex));
    return { positions, tileKeys: Array.from(touchedTiles.keys()) };
  });
  return { tileIndexes: Array.from(tileIndexes.values()), chunks, swathM };
};

/** A tile above `MAX_TILE_BYTE_COUNT` has hundreds of holes, and loses the smallest of them. */
function* createTile(
  { x, y }: TileIndex,
  rings: Ring[],
): Computation<FootprintTile> {
  const multiPolygon = yield* toMultiPolygon(rings, EXACT_DECIMAL_COUNT);
  const geoJson = JSON.stringify(multiPolygon);
  yield;
  if (geoJson.length > MAX_TILE_BYTE_COUNT && rings.length > 1) {
    // An island is smaller than its hole, so it never outlasts it.
    const largerRings = rings
      .map(ring => ({ ring, size: Math.abs(getRingArea(ring)) }))
      .sort((first, second) => first.size - second.size)
      .slice(
        Math.ceil(
          (rings.length * (1 - MAX_TILE_BYTE_COUNT / geoJson.length)) / 2,
        ),
      )
      .map(({ ring }) => ring);
    return yield* createTile({ x, y }, largerRings);
  }
  return { x, y, geoJson, areaM2: area(multiPolygon) };
}

/** Returns null when `regions` add no area to the tile. */
function* mergeIntoTile(
  tileIndex: TileIndex,
  regions: Ring[][],
  existingTile: FootprintTile | undefined,
): Computation<FootprintTile | null> {
  const tileRect = getCellRect(tileIndex);
  const existingRings = existingTile
    ? yield* parseRings(existingTile.geoJson)
    : [];
  if (coversRect(existingRings, tileRect)) {
    return null;
  }
  const addedRegions = regions.map(rings =>
    translateRings(rings, getWrapOffset(rings[0][0].x, tileRect.minX), 0),
  );
  const addedRings =
    addedRegions.length === 1
      ? addedRegions[0]
      : yield* unionRegions(addedRegions, tileRect);
  const union = yield* overlayRings(existingRings, addedRings, tileRect);
  return sumRingAreas(union) > sumRingAreas(existingRings)
    ? yield* createTile(tileIndex, union)
    : null;
}

/** Returns the changed tiles. `existingTiles` must include every stored tile of `buffer.tileIndexes`. */
export function* mergeBuffer(
  buffer: SwathBuffer,
  existingTiles: FootprintTile[],
): Computation<FootprintTile[]> {
  const regionsByTile = new Map<string, Ring[][]>(
    buffer.tileIndexes.map(tileIndex => [getTileKey(tileIndex), []]),
  );
  for (const chunk of buffer.chunks) {
    const rings = bufferChunk(chunk.positions, buffer.swathM);
    chunk.tileKeys.forEach(key => regionsByTile.get(key)?.push(rings));
    yield;
  }
  const tilesByKey = indexTiles(existingTiles);
  const changedTiles: FootprintTile[] = [];
  for (const tileIndex of buffer.tileIndexes) {
    const key = getTileKey(tileIndex);
    const tile = yield* mergeIntoTile(
      tileIndex,
      regionsByTile.get(key) ?? [],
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
  if (tiles.length === 1) {
    return tiles[0];
  }
  const regions: Ring[][] = [];
  for (const tile of tiles) {
    const rings = yield* parseRings(tile.geoJson);
    if (coversRect(rings, getCellRect(tile))) {
      return tile;
    }
    regions.push(rings);
  }
  const rect = getCellRect(tiles[0]);
  const [largest, ...others] = regions.sort(
    (first, second) => second.length - first.length,
  );
  const addedRings =
    others.length === 1 ? others[0] : yield* unionRegions(others, rect);
  return yield* createTile(
    tiles[0],
    yield* overlayRings(largest, addedRings, rect),
  );
}

/** The part of `tile` that `subtractedTile`, of the same cell, does not cover. */
function* subtractTile(
  tile: FootprintTile,
  subtractedTile: FootprintTile,
): Computation<FootprintTile> {
  if (tile.geoJson === subtractedTile.geoJson) {
    return yield* createTile(tile, []);
  }
  const rings = yield* parseRings(tile.geoJson);
  const subtractedRings = yield* parseRings(subtractedTile.geoJson);
  const difference = yield* overlayRings(
    rings,
    subtractedRings.map(ring => ring.reverse()),
    getCellRect(tile),
  );
  return yield* createTile(
    tile,
    difference.filter(
      ring => Math.abs(getRingArea(ring)) >= MIN_DIFFERENCE_AREA,
    ),
  );
}

/** The ground of `reader` that `subtracted` does not cover. A listed `areaM2` is a lower bound, and a tile can be empty. */
export const createDifferenceReader = (
  reader: TileReader,
  subtracted: TileReader,
  yieldToEventLoop: () => Promise<void>,
): TileReader => ({
  listTiles: async () => {
    const subtractedByKey = indexTiles(await subtracted.listTiles());
    return (await reader.listTiles()).map(tile => {
      const subtractedAreaM2 = subtractedByKey.get(getTileKey(tile))?.areaM2;
      return subtractedAreaM2
        ? {
            x: tile.x,
            y: tile.y,
            areaM2: Math.max(0, tile.areaM2 - subtractedAreaM2),
          }
        : tile;
    });
  },
  readTiles: async indexes => {
    const tiles = await reader.readTiles(indexes);
    const subtractedByKey = indexTiles(await subtracted.readTiles(tiles));
    const run = createComputationRunner(yieldToEventLoop);
    const differences: FootprintTile[] = [];
    for (const tile of tiles) {
      const subtractedTile = subtractedByKey.get(getTileKey(tile));
      differences.push(
        subtractedTile ? await run(subtractTile(tile, subtractedTile)) : tile,
      );
    }
    return differences;
  },
});
