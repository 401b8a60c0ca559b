import { createBlockGrid } from '../../geometry/boundary/block-grid';
import { createComputationRunner } from '../../geometry/computation';
import type { TileReader } from '../../geometry/types';
import type { Coordinate } from '../../models';
import { getBoundaryAreaM2 } from '../../models/boundary';
import { createEmitter } from '../concurrency/emitter';
import type { Emitter } from '../concurrency/emitter';
import { logError } from '../errors';
import type { ServiceContext } from '../service-context';
import { buildDelete } from '../storage/sql';
import {
  CorruptBoundaryResultError,
  readDirtyTileIndexes,
} from './block-queries';
import { updateBlocks } from './block-update';
import { buildResultUpdate, readResultState } from './result-queries';

/** The only writer of a boundary's blocks. Deleting a land's result makes it compute them all again. */
export type BoundaryUpdater = {
  /** Runs within the land's refresh, so `tiles` and their flags do not change meanwhile. */
  refreshBoundary: (landId: string, tiles: TileReader) => Promise<void>;
  /** Emits the id of a land whose stored blocks have changed. */
  blockChanges: Emitter<string>;
};

export const createBoundaryUpdater = ({
  database,
  yieldToEventLoop,
}: ServiceContext): BoundaryUpdater => {
  const blockChanges = createEmitter<string>();

  const updateResult = async (
    landId: string,
    tiles: TileReader,
  ): Promise<void> => {
    const state = await readResultState(database, landId);
    if (state?.hasResult && !state.isComplete) {
      await database.executeBatch([buildDelete('boundary_results', landId)]);
    }
    if (!state?.boundaryJson) {
      return;
    }
    const { boundaryJson, coveredSince, isComplete } = state;
    if (!isComplete) {
      await database.executeBatch([
        {
          sql: 'INSERT INTO boundary_results (id, boundaryJson) SELECT id, ? FROM lands WHERE id = ?',
          parameters: [boundaryJson, landId],
        },
      ]);
    }
    const corners: Coordinate[] = JSON.parse(boundaryJson);
    const changedTiles = isComplete
      ? await readDirtyTileIndexes(database, landId)
      : await tiles.listTiles();
    await updateBlocks(
      {
        database,
        landId,
        grid: createBlockGrid(corners),
        runComputation: createComputationRunner(yieldToEventLoop),
      },
      tiles,
      changedTiles,
    );
    await database.executeBatch([
      buildResultUpdate(landId, getBoundaryAreaM2(corners), coveredSince),
      buildDelete('dirty_boundary_tiles', landId, 'landId'),
    ]);
    if (!isComplete || changedTiles.length > 0) {
      blockChanges.emit(landId);
    }
  };

  return {
    blockChanges,
    refreshBoundary: (landId, tiles) =>
      updateResult(landId, tiles).catch(async error => {
        if (!(error instanceof CorruptBoundaryResultError)) {
          throw error;
        }
        logError(`read the boundary result of land ${landId}`, error);
        await database.executeBatch([buildDelete('boundary_results', landId)]);
        await updateResult(landId, tiles);
      }),
  };
};
