import { createTileContent, mergeContents } from './chunk-content';
import type { ChunkContent } from './chunk-content';
import type { DrawableChunk } from './chunk-drawing';
import type { ChunkNode } from './chunk-tree';
import type { ComputationRunner } from '../computation';
import { countVertices } from '../rings';
import { getCellRect } from '../tile-grid';
import type { FootprintTile, TileIndex, TileSource } from '../types';

type LoadContext = {
  readTiles: TileSource['readTiles'];
  run: ComputationRunner;
};

type ChunkCache = {
  /**
   * Builds what is missing below `nodes`, and retains them until the next call. A call must not
   * overlap another, or `invalidateNode`.
   */
  loadChunks: (
    nodes: ChunkNode[],
    context: LoadContext,
  ) => Promise<DrawableChunk[]>;
  invalidateNode: (node: ChunkNode) => void;
};

const PAGE_TILE_COUNT = 64;
/** In vertices, of about 60 bytes each. */
const MAX_CACHE_SIZE = 120_000;

const getCacheSize = (content: ChunkContent): number =>
  content.type === 'rings'
    ? 10 + countVertices(content.rings) + 2 * content.rings.length
    : content.grid.cells.length / 8 +
      2.5 * content.grid.cells.filter(Boolean).length;

/** Chunk contents by node, of which the least recently used are evicted. */
export const createChunkCache = (swathM: number): ChunkCache => {
  const entries = new Map<
    ChunkNode,
    { drawable: DrawableChunk; size: number }
  >();
  let totalSize = 0;
  let selectedNodes = new Set<ChunkNode>();

  const invalidateNode = (node: ChunkNode): void => {
    totalSize -= entries.get(node)?.size ?? 0;
    entries.delete(node);
  };

  const storeChunk = (
    node: ChunkNode,
    drawable: DrawableChunk,
  ): DrawableChunk => {
    const size = entries.get(node)?.size ?? getCacheSize(drawable.content);
    invalidateNode(node);
    entries.set(node, { drawable, size });
    totalSize += size;
    return drawable;
  };

  const storeContent = (
    node: ChunkNode,
    content: ChunkContent,
  ): DrawableChunk => storeChunk(node, { content, costs: [], rendered: null });

  const evictChunks = (): void => {
    for (const node of entries.keys()) {
      if (totalSize <= MAX_CACHE_SIZE) {
        break;
      }
      if (!selectedNodes.has(node)) {
        invalidateNode(node);
      }
    }
  };

  /** Stops once it has found more than a page. */
  const findMissingTiles = (
    node: ChunkNode,
    missing: TileIndex[],
  ): TileIndex[] => {
    if (missing.length <= PAGE_TILE_COUNT && !entries.has(node)) {
      if (node.level === 0) {
        missing.push({ x: node.x, y: node.y });
      }
      node.children.forEach(child => findMissingTiles(child, missing));
    }
    return missing;
  };

  const loadChunk = async (
    node: ChunkNode,
    context: LoadContext,
    parentPage: FootprintTile[] | null,
  ): Promise<DrawableChunk> => {
    const cached = entries.get(node);
    if (cached) {
      return storeChunk(node, cached.drawable);
    }
    let page = parentPage;
    if (!page) {
      // A page omits the tiles of cached descendants, so nothing is evicted while one is in use.
      evictChunks();
      const missing = findMissingTiles(node, []);
      if (missing.length <= PAGE_TILE_COUNT) {
        page = await context.readTiles(missing);
      }
    }
    const tile =
      node.level === 0 &&
      page?.find(({ x, y }) => x === node.x && y === node.y);
    if (tile) {
      return storeContent(node, await context.run(createTileContent(tile)));
    }
    const children: DrawableChunk[] = [];
    for (const child of node.children) {
      children.push(await loadChunk(child, context, page));
    }
    // An update below one child needs its siblings again, so they outlive their descendants.
    children.forEach((child, index) => storeChunk(node.children[index], child));
    const contents = children.map(({ content }) => content);
    return storeContent(
      node,
      await context.run(
        mergeContents(contents, getCellRect(node, node.level), swathM),
      ),
    );
  };

  const loadChunks: ChunkCache['loadChunks'] = async (nodes, context) => {
    selectedNodes = new Set(nodes);
    const drawables: DrawableChunk[] = [];
    for (const node of nodes) {
      drawables.push(await loadChunk(node, context, null));
    }
    return drawables;
  };

  return { loadChunks, invalidateNode };
};
