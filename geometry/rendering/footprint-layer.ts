import { shallow } from 'zustand/vanilla/shallow';
import { createChunkCache } from './chunk-cache';
import { drawChunks } from './chunk-drawing';
import type { RenderBudget } from './chunk-drawing';
import {
  createRootNode,
  findSelectedNodes,
  insertTile,
  selectChunks,
} from './chunk-tree';
import type { ChunkNode, ChunkSelection } from './chunk-tree';
import {
  createComputationRunner,
  mapInSteps,
  yieldWithTimer,
} from '../computation';
import type { ComputationRunner } from '../computation';
import { parseOutline } from './outline';
import { createOverlayKey, createOverlayStore } from './overlay-store';
import { getTileKey } from '../tile-grid';
import type {
  FootprintTile,
  RenderChunk,
  TileChange,
  TileIndex,
  TileSource,
  Viewport,
} from '../types';
import { isRectVisible } from './viewport';

type FootprintLayerOptions = {
  tileSource: TileSource;
  /** Drawn until the first chunks are ready. */
  outlineGeoJson: string | null;
  /** The narrowest swath in `tileSource`. */
  swathM: number;
  /** The chunks stay as they were. The next change of selection or tiles retries. */
  onError: (error: unknown) => void;
  yieldToEventLoop?: () => Promise<void>;
  /** This layer's fraction of `MAP_BUDGET`; the shares of one map's layers add up to 1. */
  budgetShare?: number;
};

export type FootprintLayer = {
  /** Null suspends all work and reads until the next viewport. */
  setViewport: (viewport: Viewport | null) => void;
  /** The array and each chunk keep their identity until their content changes. */
  getChunks: () => RenderChunk[];
  subscribe: (listener: () => void) => () => void;
  /** Releases the cache and the subscription to `tileSource`. A later viewport starts again. */
  dispose: () => void;
};

export const MAP_BUDGET: RenderBudget = {
  polygonCount: 250,
  vertexCount: 20_000,
};
/** In the units of `mapInSteps`. */
const INSERT_COST = 5;

/** Unwinds a refresh whose result is no longer needed. */
class RefreshCancelledError extends Error {}

export const createFootprintLayer = ({
  tileSource,
  outlineGeoJson,
  swathM,
  onError,
  yieldToEventLoop = yieldWithTimer,
  budgetShare = 1,
}: FootprintLayerOptions): FootprintLayer => {
  const budget = {
    polygonCount: MAP_BUDGET.polygonCount * budgetShare,
    vertexCount: MAP_BUDGET.vertexCount * budgetShare,
  };
  const store = createOverlayStore<RenderChunk>(
    outlineGeoJson
      ? [
          {
            key: createOverlayKey('outline'),
            polygons: parseOutline(outlineGeoJson),
          },
        ]
      : [],
  );
  /** Changes wait here for the next refresh, so that the tree is constant during one. */
  const changedIndexes = new Map<string, TileIndex>();
  let cache = createChunkCache(swathM);
  let root: ChunkNode | null = null;
  let resetCount = 0;
  let selection: ChunkSelection | null = null;
  let unsubscribe: (() => void) | null = null;
  let isStale = false;
  let isRefreshing = false;

  const resetTree = (): void => {
    resetCount++;
    root = null;
    cache = createChunkCache(swathM);
    changedIndexes.clear();
  };

  const updateTree = async (
    run: ComputationRunner,
    assertCurrent: () => void,
  ): Promise<ChunkNode> => {
    const tree = root ?? createRootNode();
    if (!root) {
      const tileIndexes = await tileSource.listTiles();
      assertCurrent();
      await run(
        mapInSteps(
          tileIndexes,
          () => INSERT_COST,
          tileIndex => insertTile(tree, tileIndex).length,
        ),
      );
      assertCurrent();
      root = tree;
    }
    await run(
      mapInSteps(
        Array.from(changedIndexes),
        () => INSERT_COST,
        ([key, tileIndex]) => {
          changedIndexes.delete(key);
          insertTile(tree, tileIndex).forEach(cache.invalidateNode);
        },
      ),
    );
    assertCurrent();
    return tree;
  };

  const refreshChunks = async (target: ChunkSelection): Promise<void> => {
    const initialResetCount = resetCount;
    // A refresh survives a pan, because a continuous gesture would otherwise never publish.
    const assertCurrent = (): void => {
      if (
        resetCount !== initialResetCount ||
        selection?.level !== target.level ||
        !isRectVisible(target, selection)
      ) {
        throw new RefreshCancelledError();
      }
    };
    const run = createComputationRunner(async () => {
      await yieldToEventLoop();
      assertCurrent();
    });
    const readTiles = async (
      indexes: TileIndex[],
    ): Promise<FootprintTile[]> => {
      assertCurrent();
      const tiles =
        indexes.length > 0 ? await tileSource.readTiles(indexes) : [];
      assertCurrent();
      return tiles;
    };
    const nodes = findSelectedNodes(
      await updateTree(run, assertCurrent),
      target,
    );
    const drawables = await cache.loadChunks(nodes, { readTiles, run });
    const chunks = await run(drawChunks(drawables, budget, swathM));
    assertCurrent();
    store.publishOverlays(chunks);
  };

  const requestRefresh = async (): Promise<void> => {
    isStale = true;
    while (isStale && selection && !isRefreshing) {
      isRefreshing = true;
      try {
        await yieldToEventLoop();
        if (selection) {
          isStale = false;
          await refreshChunks(selection);
        }
      } catch (error) {
        if (!(error instanceof RefreshCancelledError)) {
          onError(error);
        }
      } finally {
        isRefreshing = false;
      }
    }
  };

  const handleChange = (change: TileChange): void => {
    if (change.type === 'reset') {
      resetTree();
    } else {
      change.tiles.forEach(({ x, y }) =>
        changedIndexes.set(getTileKey({ x, y }), { x, y }),
      );
    }
    requestRefresh();
  };

  return {
    setViewport: viewport => {
      const nextSelection = viewport && selectChunks(viewport);
      if (!shallow(selection, nextSelection)) {
        selection = nextSelection;
        unsubscribe ??= tileSource.subscribe(handleChange);
        requestRefresh();
      }
    },
    getChunks: store.getOverlays,
    subscribe: store.subscribe,
    dispose: () => {
      selection = null;
      unsubscribe?.();
      unsubscribe = null;
      resetTree();
    },
  };
};
