import { partition } from 'es-toolkit/array';
import { inRange } from 'es-toolkit/math';
import { unionRegions } from '../footprint/ring-union';
import { stitchRings } from '../ring-stitching';
import type { Seam } from '../ring-stitching';
import { getRingArea, groupRings, toRenderPolygons } from '../rings';
import type { Ring } from '../rings';
import { getBoundingRect } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Computation, RenderPolygon } from '../types';
import { getBlockFrame } from './block-grid';
import type { BlockGrid, BlockIndex } from './block-grid';
import { clipRing, toSquareMeters } from './clipped-area';

const MAX_SLIVER_AREA_M2 = 1;
const MAX_SLIVER_VERTEX_COUNT = 12;

type NodeRegions = {
  /** The rings of the regions that reach the node's border, and may continue beyond it. */
  openRings: Ring[];
  /** The other regions, which no ancestor processes again. */
  polygons: RenderPolygon[];
};

/** A rectangle of whole blocks. Without `split`, it is one computed block, or it contains none. */
type RegionNode = {
  rect: GridRect;
  /** Clipped to `rect`. */
  boundary: Ring;
  /** The uncovered rings of a computed block. */
  blockRings?: Ring[];
  /** Cached until a block inside `rect` changes. */
  regions?: NodeRegions;
  split?: { seam: Seam; lower: RegionNode; upper: RegionNode };
};

/** Joins the blocks into whole regions. Ground without a block is uncovered, and costs one clip per rectangle. */
export type RegionTree = {
  setBlock: (index: BlockIndex, rings: Ring[]) => void;
  /** None before the first block. `setBlock` must not be called until this has finished. */
  getPolygons: () => Computation<RenderPolygon[]>;
};

const createNode = (boundary: Ring, rect: GridRect): RegionNode => ({
  rect,
  boundary: clipRing(boundary, rect),
});

const splitNode = (
  { blockWidth, blockHeight }: BlockGrid,
  { boundary, rect }: RegionNode,
): RegionNode['split'] => {
  const columnCount = (rect.maxX - rect.minX) / blockWidth;
  const rowCount = (rect.maxY - rect.minY) / blockHeight;
  if (columnCount * rowCount === 1) {
    return undefined;
  }
  const isVertical = columnCount >= rowCount;
  const position = isVertical
    ? rect.minX + Math.floor(columnCount / 2) * blockWidth
    : rect.minY + Math.floor(rowCount / 2) * blockHeight;
  return {
    seam: { axis: isVertical ? 'x' : 'y', position },
    lower: createNode(boundary, {
      ...rect,
      [isVertical ? 'maxX' : 'maxY']: position,
    }),
    upper: createNode(boundary, {
      ...rect,
      [isVertical ? 'minX' : 'minY']: position,
    }),
  };
};

/** Clipping a raster to the boundary leaves slivers along it, which would be drawn as dots. */
const isSliver = (ring: Ring, rect: GridRect): boolean =>
  ring.length <= MAX_SLIVER_VERTEX_COUNT &&
  inRange(toSquareMeters(getRingArea(ring), rect), MAX_SLIVER_AREA_M2);

const touchesBorder = (ring: Ring, rect: GridRect): boolean =>
  ring.some(
    ({ x, y }) =>
      x === rect.minX || x === rect.maxX || y === rect.minY || y === rect.maxY,
  );

function* getRegions(
  node: RegionNode,
  isRoot = false,
): Computation<NodeRegions> {
  const { split, boundary, rect, blockRings } = node;
  if (node.regions) {
    return node.regions;
  }
  const children = split
    ? [yield* getRegions(split.lower), yield* getRegions(split.upper)]
    : [];
  const rings = split
    ? yield* stitchRings(
        children.flatMap(child => child.openRings),
        split.seam,
      )
    : (blockRings ?? (yield* unionRegions([[boundary]], rect)));
  const isOpen = (ring: Ring): boolean => !isRoot && touchesBorder(ring, rect);
  const [open, closed] = rings.every(isOpen)
    ? [[rings], []]
    : partition(yield* groupRings(rings), polygon => isOpen(polygon[0]));
  const polygons = yield* toRenderPolygons(
    closed.filter(polygon => !isSliver(polygon[0], rect)),
  );
  node.regions = {
    openRings: open.flat(),
    polygons: polygons.concat(...children.map(child => child.polygons)),
  };
  return node.regions;
}

export const createRegionTree = (grid: BlockGrid): RegionTree => {
  const { blockWidth, blockHeight } = grid;
  const { minX, minY, maxX, maxY } = getBoundingRect(grid.boundary);
  const root = createNode(grid.boundary, {
    minX: Math.floor(minX / blockWidth) * blockWidth,
    minY: Math.floor(minY / blockHeight) * blockHeight,
    maxX: Math.ceil(maxX / blockWidth) * blockWidth,
    maxY: Math.ceil(maxY / blockHeight) * blockHeight,
  });
  let hasBlock = false;

  return {
    setBlock: (index, rings) => {
      const { rect } = getBlockFrame(grid, index);
      let node = root;
      while ((node.split ??= splitNode(grid, node))) {
        const { seam, lower, upper } = node.split;
        node.regions = undefined;
        node =
          rect[seam.axis === 'x' ? 'minX' : 'minY'] < seam.position
            ? lower
            : upper;
      }
      node.blockRings = rings;
      node.regions = undefined;
      hasBlock = true;
    },
    *getPolygons() {
      return hasBlock ? (yield* getRegions(root, true)).polygons : [];
    },
  };
};
