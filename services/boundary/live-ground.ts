import { uniqBy } from 'es-toolkit/array';
import {
  getBlockFrame,
  listBlocks,
  listNeighborhood,
} from '../../geometry/boundary/block-grid';
import type { BlockGrid, BlockIndex } from '../../geometry/boundary/block-grid';
import {
  createBlockGround,
  createStepRing,
} from '../../geometry/boundary/block-ground';
import type { BlockGround } from '../../geometry/boundary/block-ground';
import { computeBlockRegions } from '../../geometry/boundary/block-regions';
import {
  createMask,
  fillRings,
  paintDilation,
  POINT_KERNEL,
} from '../../geometry/boundary/raster';
import type { Mask } from '../../geometry/boundary/raster';
import type { RegionTree } from '../../geometry/boundary/region-tree';
import { mapInSteps } from '../../geometry/computation';
import { getBoundingRect, getTileKey } from '../../geometry/tile-grid';
import type { TrackPoint } from '../../models';
import { readBlockGrounds } from './block-queries';
import type { BlockScope } from './block-queries';

/** In the units of `mapInSteps`. */
const POINT_COST = 20;

/**
 * Adds an open pass to the stored blocks, in memory only. It works from the points, because the
 * event's tiles can include passes from before the land's `coveredSince`.
 */
export type LiveGround = {
  appendPoints: (points: TrackPoint[]) => void;
  /** Call after a change of the stored blocks. */
  invalidateBlocks: () => void;
  /** Recomputes the blocks around the ground that has been added or invalidated since the last call. */
  updateTree: (scope: BlockScope, tree: RegionTree) => Promise<void>;
};

export const createLiveGround = (
  grid: BlockGrid,
  swathM: number,
): LiveGround => {
  /** The cells of the pass alone, by block key. */
  const passMasks = new Map<string, Mask>();
  /** The stored ground together with the pass. */
  const grounds = new Map<string, BlockGround>();
  const affectedBlocks = new Map<string, BlockIndex>();
  let dirtyBlocks = new Map<string, BlockIndex>();
  const pendingPoints: TrackPoint[] = [];
  let previousPoint: TrackPoint | undefined;

  const rasterizePoint = (point: TrackPoint): void => {
    if (previousPoint?.segment === point.segment) {
      const ring = createStepRing(grid, [previousPoint, point], swathM);
      const rect = getBoundingRect(ring);
      for (const index of listBlocks(grid, rect)) {
        const frame = getBlockFrame(grid, index);
        const mask = passMasks.get(getTileKey(index)) ?? createMask(frame);
        passMasks.set(getTileKey(index), mask);
        fillRings(mask, frame, [ring], { isThinKept: true });
      }
      for (const index of listBlocks(grid, rect, grid.marginCellCount)) {
        affectedBlocks.set(getTileKey(index), index);
        dirtyBlocks.set(getTileKey(index), index);
      }
    }
    previousPoint = point;
  };

  return {
    appendPoints: points => pendingPoints.push(...points),
    invalidateBlocks: () => {
      grounds.clear();
      dirtyBlocks = new Map(affectedBlocks);
    },
    updateTree: async (scope, tree) => {
      const { runComputation } = scope;
      await runComputation(
        mapInSteps(pendingPoints.splice(0), () => POINT_COST, rasterizePoint),
      );
      const blocks = [...dirtyBlocks.values()];
      const neighbors = uniqBy(blocks.flatMap(listNeighborhood), getTileKey);
      const storedGrounds = await readBlockGrounds(
        scope,
        neighbors.filter(index => !grounds.has(getTileKey(index))),
      );
      await runComputation(
        mapInSteps(
          neighbors.map(getTileKey),
          () => Infinity,
          key => {
            const ground =
              grounds.get(key) ??
              storedGrounds.get(key) ??
              createBlockGround(grid);
            const passMask = passMasks.get(key);
            grounds.set(key, ground);
            if (passMask) {
              paintDilation([ground.mask, 1], [passMask, 1], POINT_KERNEL);
            }
          },
        ),
      );
      for (const index of blocks) {
        const regions = await runComputation(
          computeBlockRegions(grid, index, neighbor =>
            grounds.get(getTileKey(neighbor)),
          ),
        );
        if (regions) {
          tree.setBlock(index, regions.rings);
        }
      }
      dirtyBlocks.clear();
    },
  };
};
