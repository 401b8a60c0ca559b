import { z } from 'zod';
import { boundarySchema } from '../../models/boundary';
import { toTimestamp } from '../../models/timestamp';
import { parseInput } from '../../models/validation';
import type { Collaborators } from '../collaborators';
import { logError } from '../errors';
import type { ServiceContext } from '../service-context';
import { buildDirtyLandFlag } from '../storage/dirty-flags';
import { readLand } from '../storage/land-queries';
import { buildDelete, buildUpdate, requireEntity } from '../storage/sql';
import { CorruptBoundaryResultError } from './block-queries';
import { createBoundaryDrafts } from './boundary-drafts';
import type { BoundaryUpdater } from './boundary-updater';
import { createRegionWatcher } from './region-watch';
import { readStoredCoverages } from './result-queries';
import type { StoredCoverage } from './result-queries';
import type { BoundaryService } from './types';

const inputSchema = z.object({ corners: boundarySchema.nullable() });

export const createBoundaryService = (
  context: ServiceContext,
  { derivedData, passes }: Collaborators,
  { blockChanges }: BoundaryUpdater,
): BoundaryService => {
  const { database, clock, tasks, dataChanges } = context;

  const repairResult = (landId: string, error: unknown): void => {
    logError(`read the boundary result of land ${landId}`, error);
    tasks.trackTask(
      `repair the boundary result of land ${landId}`,
      database
        .executeBatch([
          buildDelete('boundary_results', landId),
          buildDirtyLandFlag(landId),
        ])
        .then(() => derivedData.refreshLand(landId)),
    );
  };

  const readCoverages = async (landId?: string): Promise<StoredCoverage[]> => {
    derivedData.refreshOnRead(landId);
    const results = await readStoredCoverages(database, landId);
    for (const result of results) {
      if (!result.coverage && !result.isDirty) {
        repairResult(
          result.landId,
          new CorruptBoundaryResultError(
            'A land without a dirty flag must have valid boundary areas',
          ),
        );
      }
    }
    return results;
  };

  return {
    ...createBoundaryDrafts(context),
    setBoundary: async (landId, input) => {
      const { corners } = parseInput(inputSchema, { corners: input });
      requireEntity(await readLand(database, landId), 'landId', landId);
      await database.executeBatch([
        buildUpdate('lands', landId, {
          boundaryJson: corners && JSON.stringify(corners),
          updatedAt: toTimestamp(clock.getTimeMs()),
        }),
        buildDirtyLandFlag(landId),
      ]);
      derivedData.refreshLand(landId);
      dataChanges.emit();
    },
    getCoverage: async landId =>
      (await readCoverages(landId))[0]?.coverage ?? null,
    listCoverages: async () =>
      Object.fromEntries(
        (await readCoverages()).map(({ landId, coverage }) => [
          landId,
          coverage,
        ]),
      ),
    watchRegions: createRegionWatcher(context, {
      blockChanges,
      passes,
      repairResult,
    }),
  };
};
