import { chunk, sortBy, uniqBy } from 'es-toolkit/array';
import {
  getTileRect,
  listBlocks,
  listNeighborhood,
} from '../../geometry/boundary/block-grid';
import type { BlockGrid, BlockIndex } from '../../geometry/boundary/block-grid';
import {
  createBlockGround,
  replaceTile,
} from '../../geometry/boundary/block-ground';
import type { BlockGround } from '../../geometry/boundary/block-ground';
import { computeBlockRegions } from '../../geometry/boundary/block-regions';
import { clipRing } from '../../geometry/boundary/clipped-area';
import { mapInSteps } from '../../geometry/computation';
import { getRingArea } from '../../geometry/rings';
import { getTileKey } from '../../geometry/tile-grid';
import type { Computation, TileIndex, TileReader } from '../../geometry/types';
import type { SqlValue } from '../dependencies';
import { TILE_PAGE_SIZE } from '../storage/tile-queries';
import {
  buildBlockDeletes,
  buildBlockUpserts,
  encodeBlock,
  readBlockGrounds,
} from './block-queries';
import type { BlockScope } from './block-queries';

/** Blocks per transaction, about 9 ha. */
const COMMIT_BLOCK_COUNT = 64;

type UpdatePlan = {
  /** The changed tiles that overlap the boundary, by block key. */
  tilesByBlock: Map<string, TileIndex[]>;
  /** The blocks whose regions depend on those tiles, from south to north. */
  affectedBlocks: BlockIndex[];
};

function* planUpdate(
  grid: BlockGrid,
  changedTiles: TileIndex[],
): Computation<UpdatePlan> {
  const tilesByBlock = new Map<string, TileIndex[]>();
  const affectedBlocks = new Map<string, BlockIndex>();
  yield* mapInSteps(
    changedTiles,
    () => 10 + grid.boundary.length / 5,
    tile => {
      const rect = getTileRect(grid, tile);
      if (getRingArea(clipRing(grid.boundary, rect)) > 0) {
        const key = getTileKey(listBlocks(grid, rect)[0]);
        const others = tilesByBlock
          .get(key)
          ?.filter(({ x, y }) => x !== tile.x || y !== tile.y);
        tilesByBlock.set(key, [...(others ?? []), tile]);
        listBlocks(grid, rect, grid.marginCellCount).forEach(block =>
          affectedBlocks.set(getTileKey(block), block),
        );
      }
    },
  );
  return {
    tilesByBlock,
    affectedBlocks: sortBy([...affectedBlocks.values()], ['y', 'x']),
  };
}

/**
 * Recomputes and stores the blocks around `changedTiles`. Repeating an interrupted call is
 * harmless. Memory use follows the width of the changed ground, not its area.
 */
export const updateBlocks = async (
  scope: BlockScope,
  reader: TileReader,
  changedTiles: TileIndex[],
): Promise<void> => {
  const { database, landId, grid, runComputation } = scope;
  const { tilesByBlock, affectedBlocks } = await runComputation(
    planUpdate(grid, changedTiles),
  );
  const loadedBlocks = new Map<string, BlockIndex & BlockGround>();

  const loadBlocks = async (indexes: BlockIndex[]): Promise<void> => {
    const storedGrounds = await readBlockGrounds(scope, indexes);
    const replacements = indexes.flatMap(index => {
      const key = getTileKey(index);
      const block = {
        ...index,
        ...(storedGrounds.get(key) ?? createBlockGround(grid)),
      };
      loadedBlocks.set(key, block);
      return (tilesByBlock.get(key) ?? []).map(({ x, y }) => ({
        block,
        index: { x, y },
      }));
    });
    for (const page of chunk(replacements, TILE_PAGE_SIZE)) {
      const tiles = await reader.readTiles(page.map(({ index }) => index));
      const tilesByKey = new Map(tiles.map(tile => [getTileKey(tile), tile]));
      await runComputation(
        mapInSteps(
          page,
          () => Infinity,
          ({ block, index }) =>
            replaceTile(
              grid,
              block,
              tilesByKey.get(getTileKey(index)) ?? index,
            ),
        ),
      );
    }
  };

  for (const page of chunk(affectedBlocks, COMMIT_BLOCK_COUNT)) {
    loadedBlocks.forEach(
      (block, key) => block.y < page[0].y - 1 && loadedBlocks.delete(key),
    );
    await loadBlocks(
      uniqBy(page.flatMap(listNeighborhood), getTileKey).filter(
        index => !loadedBlocks.has(getTileKey(index)),
      ),
    );
    const rows: SqlValue[][] = [];
    const emptyBlocks: BlockIndex[] = [];
    for (const index of page) {
      const ground = loadedBlocks.get(getTileKey(index));
      const regions = await runComputation(
        computeBlockRegions(grid, index, neighbor =>
          loadedBlocks.get(getTileKey(neighbor)),
        ),
      );
      if (ground && regions) {
        rows.push(encodeBlock(grid, index, ground, regions));
      } else {
        emptyBlocks.push(index);
      }
    }
    await database.executeBatch([
      ...buildBlockUpserts(landId, rows),
      ...buildBlockDeletes(landId, emptyBlocks),
    ]);
  }
};
