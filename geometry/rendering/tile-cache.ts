import { sumBy } from 'es-toolkit/math';
import { mapInSteps } from '../computation';
import type { ComputationRunner } from '../computation';
import { getCellRect, getTileKey } from '../tile-grid';
import type { FootprintTile, TileIndex, TileReader } from '../types';
import { createTileTree, findNodes, insertTile } from './tile-tree';
import type { TileNode } from './tile-tree';

const MAX_CACHED_BYTE_COUNT = 3_000_000;
/** In the units of `mapInSteps`. */
const INSERT_COST = 5;

/** The summary of every tile of one footprint, and the content of recently used tiles. */
export type TileCache = {
  /** Changes only during `updateTree`, so that it is constant while chunks are built. */
  root: TileNode;
  replaceTiles: (tiles: FootprintTile[]) => void;
  /** Those of `indexes` that are in the tree will be read again. */
  invalidateTiles: (indexes: TileIndex[]) => void;
  updateTree: (run: ComputationRunner) => Promise<void>;
  loadTiles: (node: TileNode) => Promise<FootprintTile[]>;
};

export const countBytes = (tile: FootprintTile): number => tile.geoJson.length;

export const createTileCache = (reader: TileReader): TileCache => {
  const root = createTileTree();
  const contents = new Map<string, FootprintTile>();
  const pendingChanges = new Map<string, FootprintTile | TileIndex>();
  let isListed = false;
  let readByteCount = 0;

  const readTiles = async (indexes: TileIndex[]): Promise<FootprintTile[]> => {
    if (indexes.length === 0) {
      return [];
    }
    if (readByteCount > MAX_CACHED_BYTE_COUNT) {
      contents.clear();
      readByteCount = 0;
    }
    const tiles = await reader.readTiles(indexes);
    readByteCount += sumBy(tiles, countBytes);
    return tiles;
  };

  const updateTree = async (run: ComputationRunner): Promise<void> => {
    const runForEach = <Item>(
      items: Item[],
      action: (item: Item) => void,
    ): Promise<unknown> => run(mapInSteps(items, () => INSERT_COST, action));
    if (!isListed) {
      await runForEach(await reader.listTiles(), summary =>
        insertTile(root, summary, 0),
      );
      isListed = true;
    }
    const changes = Array.from(pendingChanges.values());
    const changedTiles: FootprintTile[] = [];
    const staleIndexes: TileIndex[] = [];
    await runForEach(changes, change => {
      if ('geoJson' in change) {
        changedTiles.push(change);
      } else if (findNodes(root, 0, getCellRect(change)).length > 0) {
        staleIndexes.push(change);
      }
    });
    await runForEach(
      changedTiles.concat(await readTiles(staleIndexes)),
      tile => {
        insertTile(root, tile, root.revision + 1);
        contents.set(getTileKey(tile), tile);
      },
    );
    // A change stays pending if the update has failed, or if it has been superseded meanwhile.
    changes
      .filter(change => pendingChanges.get(getTileKey(change)) === change)
      .forEach(change => pendingChanges.delete(getTileKey(change)));
  };

  const loadTiles = async (node: TileNode): Promise<FootprintTile[]> => {
    const cachedTiles: FootprintTile[] = [];
    const missingIndexes: TileIndex[] = [];
    findNodes(node, 0).forEach(({ x, y }) => {
      const tile = contents.get(getTileKey({ x, y }));
      if (tile) {
        cachedTiles.push(tile);
      } else {
        missingIndexes.push({ x, y });
      }
    });
    const tiles = cachedTiles.concat(await readTiles(missingIndexes));
    tiles.forEach(tile => contents.set(getTileKey(tile), tile));
    return tiles;
  };

  return {
    root,
    replaceTiles: tiles =>
      tiles.forEach(tile => pendingChanges.set(getTileKey(tile), tile)),
    invalidateTiles: indexes =>
      indexes.forEach(({ x, y }) =>
        pendingChanges.set(getTileKey({ x, y }), { x, y }),
      ),
    updateTree,
    loadTiles,
  };
};
