import { Semaphore } from 'async-mutex';
import { memoize } from 'es-toolkit/function';
import { parseOutline } from '../../geometry/rendering/outline';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import { createEmitter } from '../concurrency/emitter';
import type { Emitter } from '../concurrency/emitter';
import { logError } from '../errors';
import type { ServiceContext } from '../service-context';
import {
  buildDirtyEventFlag,
  buildDirtyLandFlag,
  buildInvalidTileFlags,
  readDirtyLandIds,
} from '../storage/dirty-flags';
import { buildUpdate, queryFirstRow } from '../storage/sql';
import { CorruptTileError } from '../storage/tile-queries';
import { createLandRefresh } from './land-refresh';
import type { RefreshCollaborators, UnionChange } from './land-refresh';
import type { OutlineOwner } from './types';

/** A refresh makes screens read again. During a recording, those reads must not start another one. */
const READ_COOLDOWN_MS = 1000;
/** Limits a backlog, as after a restore. A land that is opened or edited does not wait for it. */
const MAX_CONCURRENT_LAND_COUNT = 2;

/** Schedules the recomputation of flagged data, each land independently, and repairs corrupt data. */
export type DerivedData = {
  /** Resolves when the land's derived data is current, or the failure has been logged. */
  refreshLand: (landId: string) => Promise<void>;
  refreshAllLands: () => void;
  unionChanges: Emitter<UnionChange>;
  /** Updates what a recording or a failed refresh has left outdated, in one land or in all. */
  refreshOnRead: (landId?: string) => void;
  /** Resolves when the corrupt tiles have been recomputed. */
  repairTiles: (error: CorruptTileError) => Promise<void>;
  readOutline: (owner: OutlineOwner) => Promise<string | null>;
};

export const createDerivedData = (
  context: ServiceContext,
  collaborators: RefreshCollaborators,
): DerivedData => {
  const { database, clock, tasks, writeQueue } = context;
  const { eventStore, editor, merger } = collaborators;
  const backlogSemaphore = new Semaphore(MAX_CONCURRENT_LAND_COUNT);
  const backlogLandIds = new Set<string>();
  let lastChangeAtMs = -Infinity;

  const unionChanges = createEmitter<UnionChange>();
  const runRefresh = createLandRefresh(context, collaborators, {
    onChange: () => {
      lastChangeAtMs = clock.getTimeMs();
      context.dataChanges.emit();
    },
    onUnionChange: unionChanges.emit,
  });

  const invalidateTiles = (error: CorruptTileError): Promise<void> => {
    logError('parse a stored tile', error);
    const { type, id } = error.owner;
    return type === 'land'
      ? database.executeBatch([
          ...buildInvalidTileFlags(id, error.indexes),
          buildDirtyLandFlag(id),
        ])
      : merger.resetFootprint(id);
  };

  const refreshAndRepair = async (
    landId: string,
    repairedErrors: string[] = [],
  ): Promise<void> => {
    try {
      await runRefresh(landId);
    } catch (error) {
      if (
        !(error instanceof CorruptTileError) ||
        repairedErrors.includes(error.message)
      ) {
        throw error;
      }
      await invalidateTiles(error);
      await refreshAndRepair(landId, [...repairedErrors, error.message]);
    }
  };

  const getLandRunner = memoize((landId: string) =>
    coalesceCalls(() => refreshAndRepair(landId)),
  );

  const refreshLand = (landId: string): Promise<void> =>
    tasks.trackTask(`refresh land ${landId}`, getLandRunner(landId)());

  const refreshBacklog = async (): Promise<void> => {
    await merger.storeCheckpoints();
    const landIds = (await readDirtyLandIds(database)).filter(
      id => !backlogLandIds.has(id),
    );
    await Promise.all(
      landIds.map(async landId => {
        backlogLandIds.add(landId);
        await backlogSemaphore.runExclusive(() => refreshLand(landId));
        backlogLandIds.delete(landId);
      }),
    );
  };

  const refreshAllLands = (): void => {
    tasks.trackTask('refresh the flagged lands', refreshBacklog());
  };

  const refreshOwner = async ({
    type,
    id,
  }: CorruptTileError['owner']): Promise<void> => {
    const landId =
      type === 'land' ? id : (await eventStore.loadEvent(id))?.landId;
    if (landId) {
      await refreshLand(landId);
    }
  };

  const readOutline = async (owner: OutlineOwner): Promise<string | null> => {
    const table = `${owner.type}s`;
    const row = await queryFirstRow<{ footprintGeoJson: string | null }>(
      database,
      `SELECT footprintGeoJson FROM ${table} WHERE id = ?`,
      [owner.id],
    );
    const outline = row?.footprintGeoJson ?? null;
    try {
      if (outline !== null) {
        parseOutline(outline);
      }
      return outline;
    } catch (error) {
      logError(`parse the outline of ${owner.type} ${owner.id}`, error);
      const buildFlag =
        owner.type === 'land' ? buildDirtyLandFlag : buildDirtyEventFlag;
      const invalidation = database.executeBatch([
        buildUpdate(table, owner.id, { footprintGeoJson: null }),
        buildFlag(owner.id),
      ]);
      tasks.trackTask(
        'repair an outline',
        invalidation.then(() => refreshOwner(owner)),
      );
      return null;
    }
  };

  editor.landChanges.subscribe(refreshLand);
  writeQueue.store.subscribe(({ writeError }) => {
    if (!writeError) {
      refreshAllLands();
      context.dataChanges.emit();
    }
  });

  return {
    refreshLand,
    refreshAllLands,
    unionChanges,
    refreshOnRead: landId => {
      if (
        eventStore.isRecording() &&
        Math.abs(clock.getTimeMs() - lastChangeAtMs) < READ_COOLDOWN_MS
      ) {
        return;
      }
      if (landId) {
        refreshLand(landId);
      } else {
        refreshAllLands();
      }
    },
    repairTiles: async error => {
      await invalidateTiles(error);
      await refreshOwner(error.owner);
    },
    readOutline,
  };
};
