import { sumBy } from 'es-toolkit/math';
import { completeComputation } from '../../geometry/computation';
import {
  bufferLines,
  mergeBuffer,
} from '../../geometry/footprint/footprint-tiles';
import { getTileKey, indexTiles } from '../../geometry/tile-grid';
import type {
  Computation,
  FootprintTile,
  TileChange,
  TileIndex,
  TileSource,
} from '../../geometry/types';
import type { Coordinate } from '../../models';

/** A footprint whose tiles are kept in memory, in place of the database. */
export type MemoryFootprint = {
  tileSource: TileSource;
  addLines: (lines: Coordinate[][], swathM: number) => Computation<void>;
  replaceTiles: (tiles: FootprintTile[]) => void;
  getTiles: () => FootprintTile[];
  getAreaM2: () => number;
};

/** Batches of `batchSize` new points, each preceded by the last point of the previous batch. */
export const splitIntoBatches = <Point>(
  lines: Point[][],
  batchSize: number,
): Point[][] =>
  lines.flatMap(line =>
    Array.from(
      { length: Math.ceil((line.length - 1) / batchSize) },
      (_, index) => line.slice(index * batchSize, (index + 1) * batchSize + 1),
    ),
  );

export const createMemoryFootprint = (
  initialTiles: FootprintTile[] = [],
): MemoryFootprint => {
  const tilesByKey = indexTiles(initialTiles);
  const listeners = new Set<(change: TileChange) => void>();
  const getTiles = (): FootprintTile[] => Array.from(tilesByKey.values());
  const findTiles = (indexes: TileIndex[]): FootprintTile[] =>
    indexes.flatMap(index => tilesByKey.get(getTileKey(index)) ?? []);
  const storeTiles = (tiles: FootprintTile[], change: TileChange): void => {
    tiles.forEach(tile => tilesByKey.set(getTileKey(tile), tile));
    listeners.forEach(listener => listener(change));
  };
  return {
    tileSource: {
      listTiles: async () => getTiles(),
      readTiles: async indexes => findTiles(indexes),
      subscribe: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    *addLines(lines, swathM) {
      const buffer = bufferLines(lines, swathM);
      const tiles = yield* mergeBuffer(buffer, findTiles(buffer.tileIndexes));
      storeTiles(tiles, { type: 'update', tiles });
    },
    replaceTiles: tiles => {
      tilesByKey.clear();
      storeTiles(tiles, { type: 'reset' });
    },
    getTiles,
    getAreaM2: () => sumBy(getTiles(), tile => tile.areaM2),
  };
};

export const buildFootprint = (
  lines: Coordinate[][],
  swathM: number,
  batchSize: number = 500,
): MemoryFootprint => {
  const footprint = createMemoryFootprint();
  splitIntoBatches(lines, batchSize).forEach(batch =>
    completeComputation(footprint.addLines([batch], swathM)),
  );
  return footprint;
};
