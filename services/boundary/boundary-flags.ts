import type { TileIndex } from '../../geometry/types';
import type { SqlStatement } from '../dependencies';

/** Commit together with a change of the land's tiles at `indexes`. */
export const buildBoundaryFlags = (
  _landId: string,
  _indexes: TileIndex[],
): SqlStatement[] => [];
