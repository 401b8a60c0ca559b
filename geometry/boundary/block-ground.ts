import type { MultiPolygon } from 'geojson';
import type { Coordinate } from '../../models';
import { toRing } from '../multi-polygon';
import { getRingArea, translateRings } from '../rings';
import type { Ring } from '../rings';
import { getXScale, TILE_SIZE, UNITS_PER_METER } from '../tile-grid';
import type { FootprintTile, TileIndex } from '../types';
import { getBlockFrame, getTileRect, toUnwrappedPoint } from './block-grid';
import type { BlockGrid, BlockIndex } from './block-grid';
import { clipRing, getIntersectionArea, toSquareMeters } from './clipped-area';
import { copyMask, createMask, fillRings } from './raster';
import type { Mask } from './raster';

/** The footprint inside one block. */
export type BlockGround = {
  mask: Mask;
  /** The exact covered area inside the boundary of each of the block's tiles, row by row. */
  tileAreasM2: number[];
};

export const createBlockGround = (grid: BlockGrid): BlockGround => ({
  mask: createMask({ width: grid.columnCount, height: grid.rowCount }),
  tileAreasM2: Array<number>(
    (grid.blockWidth * grid.blockHeight) / TILE_SIZE ** 2,
  ).fill(0),
});

/** Overwrites the part of `ground` that belongs to one tile. A bare index clears it. */
export const replaceTile = (
  grid: BlockGrid,
  ground: BlockIndex & BlockGround,
  tile: FootprintTile | TileIndex,
): void => {
  const rect = getTileRect(grid, tile);
  const blockRect = getBlockFrame(grid, ground).rect;
  const widthTiles = grid.blockWidth / TILE_SIZE;
  const column = (rect.minX - blockRect.minX) / TILE_SIZE;
  const row = (rect.minY - blockRect.minY) / TILE_SIZE;
  const frame = {
    rect,
    width: grid.columnCount / widthTiles,
    height: (grid.rowCount * TILE_SIZE) / grid.blockHeight,
  };
  const mask = createMask(frame);
  let areaM2 = 0;
  if ('geoJson' in tile) {
    const rings = translateRings(
      (JSON.parse(tile.geoJson) as MultiPolygon).coordinates.flat().map(toRing),
      rect.minX - tile.x * TILE_SIZE,
      0,
    );
    fillRings(mask, frame, rings, { isThinKept: true });
    const clip = clipRing(grid.boundary, rect);
    areaM2 =
      getRingArea(clip) === TILE_SIZE ** 2
        ? tile.areaM2
        : toSquareMeters(Math.round(getIntersectionArea(rings, clip)), rect);
  }
  copyMask(ground.mask, mask, column * frame.width, row * frame.height);
  ground.tileAreasM2[row * widthTiles + column] = Math.max(0, areaM2);
};

/** The corners of half an octagon, as [forward, left] multiples of its radius. */
const CAP_CORNERS = [
  [0, -1],
  [Math.SQRT1_2, -Math.SQRT1_2],
  [1, 0],
  [Math.SQRT1_2, Math.SQRT1_2],
  [0, 1],
];

/** The ground of one step, to the precision of a cell and at a fraction of the cost of a buffer. */
export const createStepRing = (
  grid: BlockGrid,
  step: [start: Coordinate, end: Coordinate],
  swathM: number,
): Ring => {
  const [start, end] = step.map(coordinate =>
    toUnwrappedPoint(coordinate, grid.boundary[0].x),
  );
  const xScale = getXScale(start.y);
  const angle = Math.atan2(end.y - start.y, (end.x - start.x) * xScale);
  return [end, start].flatMap(({ x, y }, index) => {
    const radius = ((index === 0 ? swathM : -swathM) * UNITS_PER_METER) / 2;
    const forwardX = radius * Math.cos(angle);
    const forwardY = radius * Math.sin(angle);
    return CAP_CORNERS.map(corner => ({
      x: x + (corner[0] * forwardX - corner[1] * forwardY) / xScale,
      y: y + corner[0] * forwardY + corner[1] * forwardX,
    }));
  });
};
