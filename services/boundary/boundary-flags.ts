import type { TileIndex } from '../../geometry/types';
import type { SqlStatement } from '../dependencies';

/**
 * Commit together with a change of the land's tiles at `indexes`, within the land's refresh. A land
 * without a stored result needs no flag, because its next computation is a full one.
 */
export const buildBoundaryFlags = (
  landId: string,
  indexes: TileIndex[],
): SqlStatement[] => [
  {
    sql: `INSERT INTO dirty_boundary_tiles (landId, indexesJson)
          SELECT id, ? FROM boundary_results WHERE id = ?`,
    parameters: [JSON.stringify(indexes.map(({ x, y }) => [x, y])), landId],
  },
];
