import { chunk } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { attempt } from 'es-toolkit/util';
import { getBlockFrame } from '../../geometry/boundary/block-grid';
import type { BlockGrid, BlockIndex } from '../../geometry/boundary/block-grid';
import { createBlockGround } from '../../geometry/boundary/block-ground';
import type { BlockGround } from '../../geometry/boundary/block-ground';
import type { BlockRegions } from '../../geometry/boundary/block-regions';
import { decodeRuns, encodeRuns } from '../../geometry/boundary/raster';
import { mapInSteps } from '../../geometry/computation';
import type { ComputationRunner } from '../../geometry/computation';
import type { Ring } from '../../geometry/rings';
import { getTileKey } from '../../geometry/tile-grid';
import type { TileIndex } from '../../geometry/types';
import type { Database, SqlStatement, SqlValue } from '../dependencies';
import {
  buildBulkStatements,
  formatPlaceholders,
  queryInPages,
} from '../storage/sql';

const BLOCK_PAGE_SIZE = 100;
/** Characters of JSON that take as long to decode as one cost unit of `mapInSteps`. */
const CHARACTERS_PER_COST_UNIT = 10;

/** What reading or computing the blocks of one land requires. */
export type BlockScope = {
  database: Database;
  landId: string;
  grid: BlockGrid;
  runComputation: ComputationRunner;
};

export class CorruptBoundaryResultError extends Error {}

/** Every JSON column of the boundary's tables holds arrays of numbers. */
const parseNumberArrays = (
  json: string,
  isValid: (arrays: number[][]) => boolean,
): number[][] => {
  const [cause, arrays] = attempt((): number[][] | null => {
    const parsed: number[][] = JSON.parse(json);
    return parsed.every(array => array.every(Number.isFinite)) &&
      isValid(parsed)
      ? parsed
      : null;
  });
  if (!arrays) {
    throw new CorruptBoundaryResultError(
      `json must be a stored boundary result: ${cause ?? 'unexpected array contents'}`,
    );
  }
  return arrays;
};

/** May repeat an index. */
export const readDirtyTileIndexes = async (
  database: Database,
  landId: string,
): Promise<TileIndex[]> => {
  const rows = await queryInPages<{ indexesJson: string }>(database, {
    table: 'dirty_boundary_tiles',
    columns: 'indexesJson',
    filter: { column: 'landId', value: landId },
  });
  return rows.flatMap(({ indexesJson }) =>
    parseNumberArrays(indexesJson, pairs =>
      pairs.every(pair => pair.length === 2),
    ).map(pair => ({ x: pair[0], y: pair[1] })),
  );
};

/** By block key. Omits the blocks that are not stored. */
export const readBlockGrounds = async (
  { database, landId, grid, runComputation }: BlockScope,
  indexes: BlockIndex[],
): Promise<Map<string, BlockGround>> => {
  const empty = createBlockGround(grid);
  const grounds = new Map<string, BlockGround>();
  for (const keys of chunk(indexes.map(getTileKey), BLOCK_PAGE_SIZE)) {
    const rows = await database.queryRows<{
      blockKey: string;
      groundJson: string;
    }>(
      `SELECT blockKey, groundJson FROM boundary_blocks
       WHERE landId = ? AND blockKey IN (${formatPlaceholders(keys.length)})`,
      [landId, ...keys],
    );
    await runComputation(
      mapInSteps(
        rows,
        row => row.groundJson.length / CHARACTERS_PER_COST_UNIT,
        ({ blockKey, groundJson }) => {
          const [runs, tileAreasM2] = parseNumberArrays(
            groundJson,
            arrays =>
              sum(arrays[0]) === empty.mask.pixels.length &&
              arrays[1].length === empty.tileAreasM2.length,
          );
          grounds.set(blockKey, {
            mask: decodeRuns(runs, empty.mask),
            tileAreasM2,
          });
        },
      ),
    );
  }
  return grounds;
};

/** Passes the uncovered rings of each stored block to `onBlock`. */
export const readBlockRings = async (
  { database, landId, grid, runComputation }: BlockScope,
  onBlock: (index: BlockIndex, rings: Ring[]) => void,
): Promise<void> => {
  const rows = await queryInPages<{ blockKey: string; regionsJson: string }>(
    database,
    {
      table: 'boundary_blocks',
      columns: 'blockKey, regionsJson',
      filter: { column: 'landId', value: landId },
    },
  );
  await runComputation(
    mapInSteps(
      rows,
      row => 20 + row.regionsJson.length / CHARACTERS_PER_COST_UNIT,
      ({ blockKey, regionsJson }) => {
        const [x, y] = blockKey.split(':').map(Number);
        const { minX, minY } = getBlockFrame(grid, { x, y }).rect;
        const rings = parseNumberArrays(regionsJson, arrays =>
          arrays.every(({ length }) => length >= 6 && length % 2 === 0),
        ).map(offsets =>
          chunk(offsets, 2).map(pair => ({
            x: minX + pair[0],
            y: minY + pair[1],
          })),
        );
        onBlock({ x, y }, rings);
      },
    ),
  );
};

/** The columns that `buildBlockUpserts` stores. */
export const encodeBlock = (
  grid: BlockGrid,
  index: BlockIndex,
  { mask, tileAreasM2 }: BlockGround,
  { searchedAreaM2, rings }: BlockRegions,
): SqlValue[] => {
  const { minX, minY } = getBlockFrame(grid, index).rect;
  return [
    getTileKey(index),
    sum(tileAreasM2),
    searchedAreaM2,
    JSON.stringify(
      rings.map(ring => ring.flatMap(({ x, y }) => [x - minX, y - minY])),
    ),
    JSON.stringify([encodeRuns(mask), tileAreasM2]),
  ];
};

/** The statements have no effect if the land's result has been deleted. */
export const buildBlockUpserts = (
  landId: string,
  rows: SqlValue[][],
): SqlStatement[] =>
  buildBulkStatements(
    rows,
    values => `INSERT OR REPLACE INTO boundary_blocks
      (landId, blockKey, coveredAreaM2, searchedAreaM2, regionsJson, groundJson)
      SELECT id, blocks.* FROM (${values}) AS blocks, boundary_results WHERE id = ?`,
    [landId],
  );

export const buildBlockDeletes = (
  landId: string,
  indexes: BlockIndex[],
): SqlStatement[] =>
  buildBulkStatements(
    indexes.map(index => [getTileKey(index)]),
    values =>
      `DELETE FROM boundary_blocks WHERE blockKey IN (${values}) AND landId = ?`,
    [landId],
  );
