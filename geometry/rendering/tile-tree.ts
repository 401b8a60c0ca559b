import { getCellRect, ROOT_LEVEL } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { TileSummary } from '../types';
import { isRectVisible } from './viewport';

/** A quadtree cell with the totals of its tiles. Level 0 is a tile. */
export type TileNode = TileSummary & {
  level: number;
  children: TileNode[];
  tileCount: number;
  /** That of the most recently inserted tile. */
  revision: number;
};

const createNode = (x: number, y: number, level: number): TileNode => ({
  x,
  y,
  level,
  children: [],
  areaM2: 0,
  tileCount: 0,
  revision: 0,
});

export const createTileTree = (): TileNode => createNode(0, 0, ROOT_LEVEL);

/** Adds or replaces `tile`. */
export const insertTile = (
  root: TileNode,
  tile: TileSummary,
  revision: number,
): void => {
  const path = [root];
  let node = root;
  for (let level = ROOT_LEVEL - 1, size = 2 ** level; level >= 0; level--) {
    const x = Math.floor(tile.x / size);
    const y = Math.floor(tile.y / size);
    const { children } = node;
    let index = 0;
    while (
      index < children.length &&
      (children[index].x !== x || children[index].y !== y)
    ) {
      index++;
    }
    node = children[index] ??= createNode(x, y, level);
    path.push(node);
    size /= 2;
  }
  const addedAreaM2 = tile.areaM2 - node.areaM2;
  const addedTileCount = 1 - node.tileCount;
  path.forEach(ancestor => {
    ancestor.areaM2 += addedAreaM2;
    ancestor.tileCount += addedTileCount;
    ancestor.revision = revision;
  });
};

/** The nodes of `level` below `node`; with `rect`, only those that overlap it. */
export const findNodes = (
  node: TileNode,
  level: number,
  rect?: GridRect,
  found: TileNode[] = [],
): TileNode[] => {
  if (!rect || isRectVisible(getCellRect(node, node.level), rect)) {
    if (node.level <= level) {
      found.push(node);
    } else {
      node.children.forEach(child => findNodes(child, level, rect, found));
    }
  }
  return found;
};
