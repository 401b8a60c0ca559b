import { isEqual } from 'es-toolkit/predicate';
import { createBlockGrid } from '../../geometry/boundary/block-grid';
import { createRegionTree } from '../../geometry/boundary/region-tree';
import type { RegionTree } from '../../geometry/boundary/region-tree';
import { createComputationRunner } from '../../geometry/computation';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import { logError } from '../errors';
import type { PassService } from '../events/types';
import type { ServiceContext } from '../service-context';
import { CorruptBoundaryResultError, readBlockRings } from './block-queries';
import type { BlockScope } from './block-queries';
import type { BoundaryUpdater } from './boundary-updater';
import { createLiveGround } from './live-ground';
import { readResultState } from './result-queries';
import type { BoundaryService } from './types';

const LIVE_UPDATE_INTERVAL_MS = 5000;

type WatchCollaborators = Pick<BoundaryUpdater, 'blockChanges'> & {
  passes: PassService;
  repairResult: (landId: string, error: unknown) => void;
};

export const createRegionWatcher =
  (
    { database, clock, tasks, yieldToEventLoop }: ServiceContext,
    { blockChanges, passes, repairResult }: WatchCollaborators,
  ): BoundaryService['watchRegions'] =>
  ({ landId, boundary, openPass }, onRegions) => {
    const grid = createBlockGrid(boundary);
    const liveGround = openPass && createLiveGround(grid, openPass.swathM);
    let tree: RegionTree | null = null;
    let isTreeOutdated = true;
    let hasChanges = true;
    let isActive = true;
    let lastUpdateAtMs = clock.getTimeMs();
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    /** Null while the stored blocks are incomplete, or belong to another boundary. */
    const loadTree = async (scope: BlockScope): Promise<RegionTree | null> => {
      const state = await readResultState(database, landId);
      if (
        !state?.isComplete ||
        !isEqual(JSON.parse(state.boundaryJson ?? 'null'), boundary)
      ) {
        return null;
      }
      const storedTree = createRegionTree(grid);
      await readBlockRings(scope, storedTree.setBlock);
      return storedTree;
    };

    const updateRegions = coalesceCalls(async () => {
      if (!isActive || !hasChanges) {
        return;
      }
      hasChanges = false;
      const runComputation = createComputationRunner(yieldToEventLoop);
      const scope = { database, landId, grid, runComputation };
      try {
        if (isTreeOutdated) {
          isTreeOutdated = false;
          liveGround?.invalidateBlocks();
          tree = await loadTree(scope);
        }
        if (tree) {
          await liveGround?.updateTree(scope, tree);
        }
        const regions = tree ? await runComputation(tree.getPolygons()) : [];
        if (isActive) {
          onRegions(regions);
        } else {
          hasChanges = true;
        }
      } catch (error) {
        isTreeOutdated = true;
        hasChanges = true;
        if (!(error instanceof CorruptBoundaryResultError)) {
          throw error;
        }
        repairResult(landId, error);
      }
    });

    const cancelTimeout = (): void => {
      clearTimeout(timeoutId);
      timeoutId = undefined;
    };

    const requestUpdate = (): void => {
      cancelTimeout();
      lastUpdateAtMs = clock.getTimeMs();
      tasks.trackTask(
        `update the uncovered regions of land ${landId}`,
        updateRegions(),
      );
    };

    const unsubscribeFromBlocks = blockChanges.subscribe(changedLandId => {
      if (changedLandId === landId) {
        isTreeOutdated = true;
        hasChanges = true;
        requestUpdate();
      }
    });
    const unsubscribeFromPoints =
      openPass &&
      passes.watchPoints(
        openPass,
        points => {
          liveGround?.appendPoints(points);
          hasChanges = true;
          if (
            Math.abs(clock.getTimeMs() - lastUpdateAtMs) >=
            LIVE_UPDATE_INTERVAL_MS
          ) {
            requestUpdate();
          } else if (isActive) {
            // No further point arrives while the user stands still.
            timeoutId ??= setTimeout(requestUpdate, LIVE_UPDATE_INTERVAL_MS);
          }
        },
        error => logError(`read the points of pass ${openPass.id}`, error),
      );
    requestUpdate();

    return {
      setIsActive: value => {
        isActive = value;
        requestUpdate();
      },
      unsubscribe: () => {
        isActive = false;
        cancelTimeout();
        unsubscribeFromBlocks();
        unsubscribeFromPoints?.();
      },
    };
  };
