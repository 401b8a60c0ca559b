import { clampValue } from '../bounds';
import { CHUNK_SIZE_DP } from './chunk-content';
import { getCellRect, getXScale, ROOT_LEVEL, TILE_SIZE } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { TileIndex, Viewport } from '../types';
import {
  getUnitsPerDp,
  getViewportRect,
  isRectVisible,
  snapRect,
} from './viewport';

/** A quadtree cell that contains at least one tile. Level 0 is a tile. */
export type ChunkNode = TileIndex & { level: number; children: ChunkNode[] };

/** The cells of one level that cover a viewport. */
export type ChunkSelection = GridRect & { level: number };

const MARGIN_DP = 40;
/** Cells of 11°, across which the ground length of a unit of x is still nearly constant. */
const MAX_LEVEL = 17;
const MAX_CHUNK_COUNT = 52;

export const createRootNode = (): ChunkNode => ({
  x: 0,
  y: 0,
  level: ROOT_LEVEL,
  children: [],
});

/** Returns the nodes that contain the tile, from the root's child down to its own. */
export const insertTile = (
  root: ChunkNode,
  tileIndex: TileIndex,
): ChunkNode[] => {
  const path: ChunkNode[] = [];
  let { children } = root;
  for (
    let level = ROOT_LEVEL - 1, size = 2 ** level;
    level >= 0;
    level--, size /= 2
  ) {
    const x = Math.floor(tileIndex.x / size);
    const y = Math.floor(tileIndex.y / size);
    let index = 0;
    while (
      index < children.length &&
      (children[index].x !== x || children[index].y !== y)
    ) {
      index++;
    }
    children[index] ??= { x, y, level, children: [] };
    path.push(children[index]);
    children = children[index].children;
  }
  return path;
};

export const selectChunks = (viewport: Viewport): ChunkSelection => {
  const rect = getViewportRect(viewport, MARGIN_DP);
  const xScale = getXScale((rect.minY + rect.maxY) / 2);
  const idealSize =
    CHUNK_SIZE_DP * getUnitsPerDp(viewport.zoom) * Math.sqrt(xScale);
  const estimateChunkCount = (size: number): number =>
    ((rect.maxX - rect.minX) / size + 1) * ((rect.maxY - rect.minY) / size + 1);
  let level = clampValue(
    Math.round(Math.log2(idealSize / TILE_SIZE)),
    0,
    MAX_LEVEL,
  );
  while (
    level < MAX_LEVEL &&
    estimateChunkCount(TILE_SIZE * 2 ** level) > MAX_CHUNK_COUNT
  ) {
    level++;
  }
  return { ...snapRect(rect, TILE_SIZE * 2 ** level), level };
};

export const findSelectedNodes = (
  node: ChunkNode,
  selection: ChunkSelection,
): ChunkNode[] => {
  if (!isRectVisible(getCellRect(node, node.level), selection)) {
    return [];
  }
  return node.level === selection.level
    ? [node]
    : node.children.flatMap(child => findSelectedNodes(child, selection));
};
