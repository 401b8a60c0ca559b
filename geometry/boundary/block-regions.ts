import { unionRegions } from '../footprint/ring-union';
import { traceMask } from '../rendering/mask-tracing';
import { getRingArea } from '../rings';
import type { Ring } from '../rings';
import { simplifyRings } from '../simplification';
import { UNITS_PER_METER } from '../tile-grid';
import type { GridPoint, GridRect } from '../tile-grid';
import type { Computation } from '../types';
import {
  getBlockFrame,
  listNeighborhood,
  OVERHANG_CELL_COUNT,
} from './block-grid';
import type { BlockGrid, BlockIndex } from './block-grid';
import type { BlockGround } from './block-ground';
import { clipRing, toSquareMeters } from './clipped-area';
import {
  cloneMask,
  copyMask,
  countFilledCells,
  createMask,
  fillRings,
  paintDilation,
  POINT_KERNEL,
} from './raster';
import type { Mask, RasterFrame } from './raster';

export type BlockRegions = {
  /** The block's area inside the boundary that belongs to no uncovered region. */
  searchedAreaM2: number;
  /** The uncovered regions, clipped to the block. */
  rings: Ring[];
};

const OUTLINE_TOLERANCE = 0.22 * UNITS_PER_METER;
const OVERHANG_KERNEL = Array<number>(2 * OVERHANG_CELL_COUNT + 1).fill(
  OVERHANG_CELL_COUNT,
);

/**
 * The opening of `inside` minus `covered` by the disk, and every cell over 5 m from `covered`. The
 * latter adds only sharp corners and necks of the boundary, which no GPS error explains, and makes
 * a block with no ground nearby uncovered without any computation.
 */
function* findUncoveredCells(
  { disk }: BlockGrid,
  inside: Mask,
  covered: Mask,
): Computation<Mask> {
  const blockedCenters = createMask(inside);
  paintDilation([blockedCenters, 1], [covered, 1], disk);
  yield;
  const uncovered = cloneMask(inside);
  paintDilation([uncovered, 0], [blockedCenters, 1], disk);
  paintDilation([blockedCenters, 1], [inside, 0], disk);
  paintDilation([uncovered, 1], [blockedCenters, 0], disk);
  yield;
  return uncovered;
}

/** Rounds off the steps of a traced ring. On the border of `rect`, only its turns remain. */
const smoothRing = (ring: Ring, rect: GridRect): Ring =>
  ring.flatMap((point, index): GridPoint | GridPoint[] => {
    const previous = ring[(index || ring.length) - 1];
    const next = ring[(index + 1) % ring.length];
    const { x, y } = point;
    if (
      x === rect.minX ||
      x === rect.maxX ||
      y === rect.minY ||
      y === rect.maxY
    ) {
      return previous.x === next.x || previous.y === next.y ? [] : point;
    }
    return {
      x: Math.round((previous.x + x + next.x) / 3),
      y: Math.round((previous.y + y + next.y) / 3),
    };
  });

function* traceRegions(mask: Mask, { rect }: RasterFrame): Computation<Ring[]> {
  const cellWidth = (rect.maxX - rect.minX) / mask.width;
  const cellHeight = (rect.maxY - rect.minY) / mask.height;
  const rings = yield* traceMask(mask, (column, row) => ({
    x: rect.minX + Math.round(column * cellWidth),
    y: rect.minY + Math.round(row * cellHeight),
  }));
  return yield* simplifyRings(
    rings.map(ring => smoothRing(ring, rect)),
    rect,
    OUTLINE_TOLERANCE,
  );
}

/** A clockwise ring around `rect` lowers the winding number, so that only the overlap stays positive. */
const intersectRings = (
  rings: Ring[],
  clip: Ring,
  rect: GridRect,
): Computation<Ring[]> =>
  unionRegions(
    [
      [
        ...rings,
        clip,
        [
          { x: rect.minX - 1, y: rect.minY - 1 },
          { x: rect.minX - 1, y: rect.maxY + 1 },
          { x: rect.maxX + 1, y: rect.maxY + 1 },
          { x: rect.maxX + 1, y: rect.minY - 1 },
        ],
      ],
    ],
    rect,
  );

/**
 * Returns null if no covered ground inside the boundary is near the block, which is then uncovered
 * as far as the boundary extends.
 */
export function* computeBlockRegions(
  grid: BlockGrid,
  index: BlockIndex,
  getGround: (index: BlockIndex) => BlockGround | undefined,
): Computation<BlockRegions | null> {
  const margin = grid.marginCellCount;
  const frame = getBlockFrame(grid, index);
  const paddedFrame = getBlockFrame(grid, index, margin);
  const removePadding = (paddedMask: Mask): Mask => {
    const mask = createMask(frame);
    copyMask(mask, paddedMask, -margin, -margin);
    return mask;
  };

  const boundary = clipRing(grid.boundary, paddedFrame.rect);
  const boundaryArea = getRingArea(clipRing(boundary, frame.rect));
  if (boundaryArea <= 0) {
    return null;
  }
  const inside = createMask(paddedFrame);
  fillRings(inside, paddedFrame, [boundary], { isThinKept: false });
  const covered = createMask(paddedFrame);
  for (const neighbor of listNeighborhood(index)) {
    const mask = getGround(neighbor)?.mask;
    if (mask) {
      copyMask(
        covered,
        mask,
        margin + (neighbor.x - index.x) * frame.width,
        margin + (neighbor.y - index.y) * frame.height,
      );
    }
  }
  paintDilation([covered, 0], [inside, 0], POINT_KERNEL);
  yield;
  const hasCoveredArea = getGround(index)?.tileAreasM2.some(
    areaM2 => areaM2 > 0,
  );
  if (!hasCoveredArea && !covered.pixels.includes(1)) {
    return null;
  }

  const uncovered = yield* findUncoveredCells(grid, inside, covered);
  const boundaryAreaM2 = toSquareMeters(boundaryArea, frame.rect);
  const uncoveredCount = countFilledCells(removePadding(uncovered));
  // A share of the exact area, so that a block with no cell or every cell uncovered has no raster error.
  const searchedAreaM2 =
    boundaryAreaM2 *
    (1 -
      (uncoveredCount &&
        uncoveredCount / countFilledCells(removePadding(inside))));
  if (!uncovered.pixels.includes(1)) {
    return { searchedAreaM2, rings: [] };
  }
  if (!inside.pixels.includes(0)) {
    const rings = yield* traceRegions(removePadding(uncovered), frame);
    return { searchedAreaM2, rings };
  }
  const extended = createMask(paddedFrame);
  paintDilation([extended, 1], [uncovered, 1], OVERHANG_KERNEL);
  paintDilation([extended, 0], [inside, 1], POINT_KERNEL);
  paintDilation([extended, 1], [uncovered, 1], POINT_KERNEL);
  const rings = yield* traceRegions(removePadding(extended), frame);
  return {
    searchedAreaM2,
    rings: yield* intersectRings(rings, boundary, frame.rect),
  };
}
