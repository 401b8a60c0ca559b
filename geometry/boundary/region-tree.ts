import { partition } from 'es-toolkit/array';
import { inRange } from 'es-toolkit/math';
import { unionRegions } from '../footprint/ring-union';
import { stitchRings } from '../ring-stitching';
import type { Seam } from '../ring-stitching';
import { getRingArea, groupRings, toRenderPolygons } from '../rings';
import type { GridPolygon, Ring } from '../rings';
import { getBoundingRect } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Computation, RenderPolygon } from '../types';
import { getBlockFrame } from './block-grid';
import type { BlockGrid, BlockIndex } from './block-grid';
import { clipRing, toSquareMeters } from './clipped-area';

const MAX_SLIVER_AREA_M2 = 1;
const MAX_SLIVER_VERTEX_COUNT = 12;

/** A rectangle of whole blocks. Without `split`, it is one computed block, or it contains none. */
type RegionNode = {
  rect: GridRect;
  /** Clipped to `rect`. */
  boundary: Ring;
  /** Null until it is needed, and after a change. */
  rings: Ring[] | null;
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
  rings: null,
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

function* getRings(node: RegionNode): Computation<Ring[]> {
  const { split, boundary, rect } = node;
  if (!node.rings && split) {
    const lowerRings = yield* getRings(split.lower);
    const upperRings = yield* getRings(split.upper);
    node.rings = yield* stitchRings(lowerRings.concat(upperRings), split.seam);
  }
  node.rings ??= yield* unionRegions([[boundary]], rect);
  return node.rings;
}

/** Clipping a raster to the boundary leaves slivers along it, which would be drawn as dots. */
const isSliver = (ring: Ring, rect: GridRect): boolean =>
  ring.length <= MAX_SLIVER_VERTEX_COUNT &&
  inRange(toSquareMeters(getRingArea(ring), rect), MAX_SLIVER_AREA_M2);

export const createRegionTree = (grid: BlockGrid): RegionTree => {
  const { blockWidth, blockHeight } = grid;
  const { minX, minY, maxX, maxY } = getBoundingRect(grid.boundary);
  const root = createNode(grid.boundary, {
    minX: Math.floor(minX / blockWidth) * blockWidth,
    minY: Math.floor(minY / blockHeight) * blockHeight,
    maxX: Math.ceil(maxX / blockWidth) * blockWidth,
    maxY: Math.ceil(maxY / blockHeight) * blockHeight,
  });
  /** By outer ring. A region that has not changed keeps its identity, and is not drawn again. */
  const cache = new WeakMap<
    Ring,
    { source: GridPolygon; polygon: RenderPolygon }
  >();
  const getCached = (rings: GridPolygon): RenderPolygon[] => {
    const entry = cache.get(rings[0]);
    return entry?.source.length === rings.length &&
      entry.source.every((ring, index) => ring === rings[index])
      ? [entry.polygon]
      : [];
  };
  let hasBlock = false;

  return {
    setBlock: (index, rings) => {
      const { rect } = getBlockFrame(grid, index);
      let node = root;
      while ((node.split ??= splitNode(grid, node))) {
        const { seam, lower, upper } = node.split;
        node.rings = null;
        node =
          rect[seam.axis === 'x' ? 'minX' : 'minY'] < seam.position
            ? lower
            : upper;
      }
      node.rings = rings;
      hasBlock = true;
    },
    *getPolygons() {
      const allRings = hasBlock ? yield* getRings(root) : [];
      const [unchanged, changed] = partition(
        yield* groupRings(allRings.filter(ring => !isSliver(ring, root.rect))),
        rings => getCached(rings).length > 0,
      );
      const polygons = yield* toRenderPolygons(changed);
      changed.forEach((source, index) =>
        cache.set(source[0], { source, polygon: polygons[index] }),
      );
      return unchanged.flatMap(getCached).concat(polygons);
    },
  };
};
