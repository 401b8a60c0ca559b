import { chunk } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';
import { stitchTiles } from '../footprint/tile-stitching';
import { countVertices, groupRings, toRenderPolygons } from '../rings';
import { simplifyRings } from '../simplification';
import { getCellRect, getTileKey } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Computation, FootprintTile, TileReader } from '../types';
import { createChunk, FRAME_QUOTA, getRenderCost } from './shapes';
import type { DrawRequest, RenderChunk } from './shapes';
import { countBytes, createTileCache } from './tile-cache';
import type { TileCache } from './tile-cache';
import type { TileNode } from './tile-tree';
import { getCellLevel, isRectVisible } from './viewport';

const ACTIVE_CHUNK_SIZE_DP = 112;
/** Ground is active while it holds one of this many latest tile changes: about two minutes' walk. */
const ACTIVE_REVISION_COUNT = 64;
const MAX_CHUNK_TILE_COUNT = 1024;
/** Above this, only the visible cells stay cached. */
const MAX_CACHED_VERTEX_COUNT = 70_000;

/** A cell that is larger on screen, or has more tile data, is drawn in quadrants. */
export type CellLimits = { sizeDp: number; byteCount: number };

type DrawnCell = { chunks: RenderChunk[]; revision: number };

type ChunkLoader = {
  tiles: TileCache;
  /** The true shape of the visible part of the tree, within `tolerance` units of y. */
  loadChunks: (
    request: DrawRequest,
    tolerance: number,
  ) => Promise<RenderChunk[]>;
};

const listChunks = (cells: Map<string, DrawnCell>): RenderChunk[] =>
  Array.from(cells.values()).flatMap(({ chunks }) => chunks);

function* buildChunks(
  tiles: FootprintTile[],
  cell: GridRect,
  tolerance: number,
): Computation<RenderChunk[]> {
  const rings = yield* simplifyRings(
    yield* stitchTiles(tiles),
    cell,
    tolerance,
  );
  const polygons = yield* toRenderPolygons(yield* groupRings(rings));
  const partLength = clamp(
    Math.floor(
      (polygons.length * FRAME_QUOTA.vertexCount) / (countVertices(rings) + 1),
    ),
    1,
    FRAME_QUOTA.overlayCount,
  );
  return chunk(polygons, partLength).map(part => createChunk(part, { cell }));
}

export const createChunkLoader = (
  reader: TileReader,
  limits: CellLimits,
): ChunkLoader => {
  const tileCache = createTileCache(reader);
  const { root } = tileCache;
  let cachedCells = new Map<string, DrawnCell>();
  const oversizedNodes = new Set<TileNode>();

  const loadChunks: ChunkLoader['loadChunks'] = async (
    { view, run, onProgress },
    tolerance,
  ) => {
    const visibleCells = new Map<string, DrawnCell>();

    const shouldSplit = (node: TileNode): boolean => {
      const isActive =
        node.revision > Math.max(0, root.revision - ACTIVE_REVISION_COUNT);
      const sizeDp = isActive ? ACTIVE_CHUNK_SIZE_DP : limits.sizeDp;
      return (
        node.level > 0 &&
        (node.level > Math.round(getCellLevel(view, sizeDp)) ||
          node.tileCount > MAX_CHUNK_TILE_COUNT ||
          oversizedNodes.has(node))
      );
    };

    const stack = [root];
    for (let node = stack.pop(); node; node = stack.pop()) {
      const cell = getCellRect(node, node.level);
      if (!isRectVisible(cell, view.rect)) {
        continue;
      }
      if (shouldSplit(node)) {
        stack.push(...node.children);
        continue;
      }
      const key = `${getTileKey(node)}:${node.level}:${tolerance}`;
      const cached = cachedCells.get(key);
      if (cached?.revision === node.revision) {
        visibleCells.set(key, cached);
        continue;
      }
      const tiles = await tileCache.loadTiles(node);
      if (node.level > 0 && sumBy(tiles, countBytes) > limits.byteCount) {
        oversizedNodes.add(node);
        stack.push(node);
        continue;
      }
      const chunks = await run(buildChunks(tiles, cell, tolerance));
      const drawnCell = { chunks, revision: node.revision };
      cachedCells.set(key, drawnCell);
      onProgress(listChunks(visibleCells.set(key, drawnCell)));
    }
    if (
      getRenderCost(listChunks(cachedCells)).vertexCount >
      MAX_CACHED_VERTEX_COUNT
    ) {
      cachedCells = visibleCells;
    }
    return listChunks(visibleCells);
  };

  return { tiles: tileCache, loadChunks };
};
