import {
  getWrapOffset,
  getXScale,
  toGridPoint,
  WORLD_SIZE,
} from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Viewport } from '../types';

/** Units of x per dp. A dp spans `getXScale` times as many units of y. */
export const getUnitsPerDp = (zoom: number): number =>
  WORLD_SIZE / (256 * 2 ** zoom);

/** May extend beyond the antimeridian on either side. */
export const getViewportRect = (
  { bounds, zoom }: Viewport,
  marginDp: number,
): GridRect => {
  const southWest = toGridPoint(bounds.west, bounds.south);
  const northEast = toGridPoint(bounds.east, bounds.north);
  const marginX = marginDp * getUnitsPerDp(zoom);
  const marginY = marginX * getXScale((southWest.y + northEast.y) / 2);
  return {
    minX: southWest.x - marginX,
    minY: southWest.y - marginY,
    maxX: northEast.x + marginX,
    maxY: northEast.y + marginY,
  };
};

/** Expands `rect` to multiples of `size`, so that a small pan leaves it unchanged. */
export const snapRect = (rect: GridRect, size: number): GridRect => ({
  minX: Math.floor(rect.minX / size) * size,
  minY: Math.floor(rect.minY / size) * size,
  maxX: Math.ceil(rect.maxX / size) * size,
  maxY: Math.ceil(rect.maxY / size) * size,
});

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
