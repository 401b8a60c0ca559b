import { range } from 'es-toolkit/math';
import type { Coordinate } from '../../models';
import { MIN_REGION_WIDTH_M } from '../../models/boundary-coverage';
import { getRingArea } from '../rings';
import type { Ring } from '../rings';
import {
  getBoundingRect,
  getCellRect,
  getWrapOffset,
  getXScale,
  TILE_SIZE,
  toGridPoint,
  UNITS_PER_METER,
} from '../tile-grid';
import type { GridPoint, GridRect } from '../tile-grid';
import type { TileIndex } from '../types';
import type { Kernel, RasterFrame } from './raster';

/** A cell is 0.48 m high, and as near to square as a whole number of columns per tile allows. */
const TILE_ROW_COUNT = 20;
/** A block is 38 m square. */
const BLOCK_HEIGHT_TILES = 4;
const CELL_HEIGHT_M = TILE_SIZE / TILE_ROW_COUNT / UNITS_PER_METER;
/** In cell heights. The addend compensates for the outermost cell centers, which lie inside the circle. */
const DISK_RADIUS = MIN_REGION_WIDTH_M / 2 / CELL_HEIGHT_M + 0.16;
/** Cells by which a region is traced beyond the boundary, before it is clipped to it. */
export const OVERHANG_CELL_COUNT = 2;

export type BlockIndex = { x: number; y: number };

/** Divides the ground around one boundary into blocks of whole tiles, and those into cells. */
export type BlockGrid = {
  /** Counterclockwise. Its x, like that of blocks, continues across the antimeridian. */
  boundary: Ring;
  /** In grid units. */
  blockWidth: number;
  blockHeight: number;
  /** Per block. */
  columnCount: number;
  rowCount: number;
  /** The circle, 5 m across, that fits into an uncovered region. */
  disk: Kernel;
  /** Ground that is more cells than this away from a block does not affect it. */
  marginCellCount: number;
};

/** The equivalent of `coordinate` that is within 180° of `referenceX`. */
export const toUnwrappedPoint = (
  { lat, lng }: Coordinate,
  referenceX: number,
): GridPoint => {
  const { x, y } = toGridPoint(lng, lat);
  return { x: x + getWrapOffset(x, referenceX), y };
};

export const createBlockGrid = (corners: Coordinate[]): BlockGrid => {
  // The choice of reference makes the blocks independent of the order of `corners`.
  const referenceX = toGridPoint(
    Math.max(...corners.map(({ lng }) => lng)),
    0,
  ).x;
  const ring = corners.map(corner => toUnwrappedPoint(corner, referenceX));
  const { minY, maxY } = getBoundingRect(ring);
  const xScale = getXScale((minY + maxY) / 2);
  const blockWidthTiles = Math.round(BLOCK_HEIGHT_TILES / xScale);
  const tileColumnCount = Math.max(1, Math.round(TILE_ROW_COUNT * xScale));
  const cellAspectRatio = (TILE_ROW_COUNT * xScale) / tileColumnCount;
  const halfHeight = Math.floor(DISK_RADIUS);
  const disk = range(-halfHeight, halfHeight + 1).map(row =>
    Math.floor(Math.sqrt(DISK_RADIUS ** 2 - row ** 2) / cellAspectRatio),
  );
  return {
    disk,
    marginCellCount: 2 * Math.max(halfHeight, ...disk) + OVERHANG_CELL_COUNT,
    boundary: getRingArea(ring) < 0 ? ring.reverse() : ring,
    blockWidth: blockWidthTiles * TILE_SIZE,
    blockHeight: BLOCK_HEIGHT_TILES * TILE_SIZE,
    columnCount: blockWidthTiles * tileColumnCount,
    rowCount: BLOCK_HEIGHT_TILES * TILE_ROW_COUNT,
  };
};

const expandRect = (
  grid: BlockGrid,
  rect: GridRect,
  cellCount: number,
): GridRect => {
  const marginX = (cellCount * grid.blockWidth) / grid.columnCount;
  const marginY = (cellCount * grid.blockHeight) / grid.rowCount;
  return {
    minX: rect.minX - marginX,
    minY: rect.minY - marginY,
    maxX: rect.maxX + marginX,
    maxY: rect.maxY + marginY,
  };
};

/** The block's cells, and `marginCellCount` more on each side. */
export const getBlockFrame = (
  grid: BlockGrid,
  { x, y }: BlockIndex,
  marginCellCount = 0,
): RasterFrame => ({
  rect: expandRect(
    grid,
    {
      minX: x * grid.blockWidth,
      minY: y * grid.blockHeight,
      maxX: (x + 1) * grid.blockWidth,
      maxY: (y + 1) * grid.blockHeight,
    },
    marginCellCount,
  ),
  width: grid.columnCount + 2 * marginCellCount,
  height: grid.rowCount + 2 * marginCellCount,
});

export const getTileRect = (grid: BlockGrid, { x, y }: TileIndex): GridRect =>
  getCellRect({
    x: x + getWrapOffset(x * TILE_SIZE, grid.boundary[0].x) / TILE_SIZE,
    y,
  });

/** The blocks that come within `marginCellCount` cells of the interior of `rect`. */
export const listBlocks = (
  grid: BlockGrid,
  rect: GridRect,
  marginCellCount = 0,
): BlockIndex[] => {
  const { minX, minY, maxX, maxY } = expandRect(grid, rect, marginCellCount);
  const { blockWidth, blockHeight } = grid;
  const indexes: BlockIndex[] = [];
  for (let y = Math.floor(minY / blockHeight); y * blockHeight < maxY; y++) {
    for (let x = Math.floor(minX / blockWidth); x * blockWidth < maxX; x++) {
      indexes.push({ x, y });
    }
  }
  return indexes;
};

/** The block and the eight around it. */
export const listNeighborhood = ({ x, y }: BlockIndex): BlockIndex[] =>
  [-1, 0, 1].flatMap(offsetY =>
    [-1, 0, 1].map(offsetX => ({ x: x + offsetX, y: y + offsetY })),
  );
