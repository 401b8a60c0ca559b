import { getWorldSizeDp } from '../mercator';
import {
  getWrapOffset,
  getXScale,
  TILE_SIZE,
  toGridPoint,
  WORLD_SIZE,
} from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Viewport } from '../types';

const CULL_MARGIN_DP = 32;
/** Stays below 0.5 dp while the camera is up to a quarter of a zoom level ahead of the viewport. */
export const MAX_TOLERANCE_DP = 0.42;

/** A viewport in grid units. */
export type GridView = {
  /** Includes a margin, and may extend beyond the antimeridian on either side. */
  rect: GridRect;
  /** Units of y per dp. */
  unitsPerDp: number;
};

export const toGridView = ({ bounds, zoom }: Viewport): GridView => {
  const southWest = toGridPoint(bounds.west, bounds.south);
  const northEast = toGridPoint(bounds.east, bounds.north);
  const xUnitsPerDp = WORLD_SIZE / getWorldSizeDp(zoom);
  const unitsPerDp = xUnitsPerDp * getXScale((southWest.y + northEast.y) / 2);
  return {
    rect: {
      minX: southWest.x - CULL_MARGIN_DP * xUnitsPerDp,
      minY: southWest.y - CULL_MARGIN_DP * unitsPerDp,
      maxX: northEast.x + CULL_MARGIN_DP * xUnitsPerDp,
      maxY: northEast.y + CULL_MARGIN_DP * unitsPerDp,
    },
    unitsPerDp,
  };
};

/** The fractional level at which the geometric mean of a cell's width and height is `sizeDp`. */
export const getCellLevel = (
  { rect, unitsPerDp }: GridView,
  sizeDp: number,
): number =>
  Math.log2(
    (sizeDp * unitsPerDp) /
      (TILE_SIZE * Math.sqrt(getXScale((rect.minY + rect.maxY) / 2))),
  );

/** Rounds down to one of `stepCount` values per zoom level, so that nearby zooms share shapes. */
export const roundTolerance = (
  tolerance: number,
  stepCount: number = 1,
): number => 2 ** (Math.floor(Math.log2(tolerance) * stepCount) / stepCount);

/** Whether `rect` overlaps the interior of `visibleRect`, on a world that wraps in x. */
export const isRectVisible = (
  rect: GridRect,
  visibleRect: GridRect,
): boolean => {
  const offsetX = getWrapOffset(
    (rect.minX + rect.maxX) / 2,
    (visibleRect.minX + visibleRect.maxX) / 2,
  );
  return (
    rect.minY < visibleRect.maxY &&
    rect.maxY > visibleRect.minY &&
    rect.minX + offsetX < visibleRect.maxX &&
    rect.maxX + offsetX > visibleRect.minX
  );
};
