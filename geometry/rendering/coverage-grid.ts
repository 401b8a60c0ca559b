import { mapRings } from '../rings';
import type { Ring } from '../rings';
import type { GridRect } from '../tile-grid';
import type { Computation } from '../types';

/** The covered part of a cell, in coordinates that run from 0 to 1 across the cell. */
export type CoverageCell = {
  area: number;
  /** First moments: the centroid is (momentX / area, momentY / area). */
  momentX: number;
  momentY: number;
  /** Covered length of each side. */
  west: number;
  east: number;
  south: number;
  north: number;
  /** Length of the footprint's boundary along each axis, which gives the direction of its tracks. */
  boundaryX: number;
  boundaryY: number;
};

export type GridLayout = {
  rect: GridRect;
  columnCount: number;
  rowCount: number;
};

/** A summary of a footprint whose size does not depend on its vertex count. */
export type CoverageGrid = GridLayout & {
  /** Row by row from the south-west; null where nothing is covered. */
  cells: (CoverageCell | null)[];
};

/** A cell with the sums over its edges that also apply to the cells west or south of it. */
type EdgeSums = CoverageCell & {
  deltaX: number;
  deltaY: number;
  deltaMomentY: number;
};

const ROUNDING_ERROR = 1e-11;

const createArray = <Item>(length: number, item: Item): Item[] =>
  new Array<Item>(length).fill(item);

const createCoverageGrid = (layout: GridLayout): CoverageGrid => ({
  ...layout,
  cells: createArray(layout.columnCount * layout.rowCount, null),
});

const createEmptyCell = (): EdgeSums => ({
  area: 0,
  momentX: 0,
  momentY: 0,
  west: 0,
  east: 0,
  south: 0,
  north: 0,
  boundaryX: 0,
  boundaryY: 0,
  deltaX: 0,
  deltaY: 0,
  deltaMomentY: 0,
});

/** Splits each edge at the grid lines, and integrates the parts by Green's theorem. */
function* sumEdges(
  rings: Ring[],
  { rect, columnCount, rowCount }: GridLayout,
): Computation<(EdgeSums | null)[]> {
  const cells = createArray<EdgeSums | null>(columnCount * rowCount, null);
  const { abs, floor, min } = Math;
  const addPart = (
    startX: number,
    startY: number,
    endX: number,
    endY: number,
  ): void => {
    const column = min(floor((startX + endX) / 2), columnCount - 1);
    const row = min(floor((startY + endY) / 2), rowCount - 1);
    const sums = (cells[row * columnCount + column] ??= createEmptyCell());
    const x0 = startX - column;
    const y0 = startY - row;
    const x1 = endX - column;
    const y1 = endY - row;
    const deltaX = x1 - x0;
    const deltaY = y1 - y0;
    sums.area += (deltaY * (x0 + x1)) / 2;
    sums.momentX += (deltaY * (x0 * x0 + x0 * x1 + x1 * x1)) / 6;
    sums.momentY += (deltaY * (x0 * (2 * y0 + y1) + x1 * (y0 + 2 * y1))) / 6;
    sums.deltaX += deltaX;
    sums.deltaY += deltaY;
    sums.deltaMomentY += (deltaY * (y0 + y1)) / 2;
    // An axis-parallel edge is a cut through covered ground, at the border of a tile or of `rect`.
    if (deltaX === 0) {
      sums.west -= startX === 0 ? deltaY : 0;
      sums.east += startX === columnCount ? deltaY : 0;
    } else if (deltaY === 0) {
      sums.south += startY === 0 ? deltaX : 0;
      sums.north -= startY === rowCount ? deltaX : 0;
    } else {
      sums.boundaryX += abs(deltaX);
      sums.boundaryY += abs(deltaY);
    }
  };
  const addEdge = (
    startX: number,
    startY: number,
    endX: number,
    endY: number,
  ): void => {
    const lineX = floor(startX < endX ? startX : endX) + 1;
    const lineY = floor(startY < endY ? startY : endY) + 1;
    if (lineX < startX || lineX < endX) {
      const y = startY + (endY - startY) * ((lineX - startX) / (endX - startX));
      addEdge(startX, startY, lineX, y);
      addEdge(lineX, y, endX, endY);
    } else if (lineY < startY || lineY < endY) {
      const x = startX + (endX - startX) * ((lineY - startY) / (endY - startY));
      addEdge(startX, startY, x, lineY);
      addEdge(x, lineY, endX, endY);
    } else {
      addPart(startX, startY, endX, endY);
    }
  };
  const width = rect.maxX - rect.minX;
  const height = rect.maxY - rect.minY;
  yield* mapRings(rings, ring => {
    let previousX = 0;
    let previousY = 0;
    for (let index = 0; index <= ring.length; index++) {
      const point = ring[index < ring.length ? index : 0];
      const x = ((point.x - rect.minX) / width) * columnCount;
      const y = ((point.y - rect.minY) / height) * rowCount;
      if (index > 0) {
        addEdge(previousX, previousY, x, y);
      }
      previousX = x;
      previousY = y;
    }
  });
  return cells;
}

const limitFraction = (value: number): number =>
  value < ROUNDING_ERROR ? 0 : value > 1 ? 1 : value;

/** `rings` must lie inside `layout.rect`. Overlapping polygons add up, to at most a full cell. */
export function* rasterizeRings(
  rings: Ring[],
  layout: GridLayout,
): Computation<CoverageGrid> {
  const { columnCount, rowCount } = layout;
  const edgeSums = yield* sumEdges(rings, layout);
  const grid = createCoverageGrid(layout);
  const emptySums = createEmptyCell();
  const northLengths = createArray(columnCount, 0);
  const integrateRow = (row: number): void => {
    let eastLength = 0;
    let eastMomentY = 0;
    for (let column = columnCount - 1; column >= 0; column--) {
      const sums = edgeSums[row * columnCount + column] ?? emptySums;
      const area = sums.area + eastLength;
      const northLength = northLengths[column];
      if (area > ROUNDING_ERROR) {
        const scale = area > 1 ? 1 / area : 1;
        grid.cells[row * columnCount + column] = {
          area: area * scale,
          momentX: (sums.momentX + eastLength / 2) * scale,
          momentY: (sums.momentY + eastMomentY) * scale,
          west: limitFraction(sums.west + eastLength + sums.deltaY),
          east: limitFraction(sums.east + eastLength),
          south: limitFraction(sums.south + northLength - sums.deltaX),
          north: limitFraction(sums.north + northLength),
          boundaryX: sums.boundaryX,
          boundaryY: sums.boundaryY,
        };
      }
      eastLength += sums.deltaY;
      eastMomentY += sums.deltaMomentY;
      northLengths[column] = northLength - sums.deltaX;
    }
  };
  for (let row = rowCount - 1; row >= 0; row--) {
    integrateRow(row);
    yield;
  }
  return grid;
}

/** Each source must cover whole cells of `layout`, with the same integer ratio on both axes. */
export function* downsampleGrids(
  sources: CoverageGrid[],
  layout: GridLayout,
): Computation<CoverageGrid> {
  const target = createCoverageGrid(layout);
  const cellWidth = (layout.rect.maxX - layout.rect.minX) / layout.columnCount;
  const cellHeight = (layout.rect.maxY - layout.rect.minY) / layout.rowCount;
  const addRow = (
    { rect, columnCount, cells }: CoverageGrid,
    row: number,
  ): void => {
    const ratio = Math.round(
      (cellWidth * columnCount) / (rect.maxX - rect.minX),
    );
    const offsetY = row % ratio;
    const targetRow =
      Math.round((rect.minY - layout.rect.minY) / cellHeight) +
      (row - offsetY) / ratio;
    const firstIndex =
      targetRow * layout.columnCount +
      Math.round((rect.minX - layout.rect.minX) / cellWidth);
    const areaRatio = ratio * ratio;
    for (let column = 0; column < columnCount; column++) {
      const cell = cells[row * columnCount + column];
      if (cell) {
        const offsetX = column % ratio;
        const sum = (target.cells[firstIndex + (column - offsetX) / ratio] ??=
          createEmptyCell());
        sum.area += cell.area / areaRatio;
        sum.momentX += (cell.momentX + cell.area * offsetX) / areaRatio / ratio;
        sum.momentY += (cell.momentY + cell.area * offsetY) / areaRatio / ratio;
        sum.west += offsetX === 0 ? cell.west / ratio : 0;
        sum.east += offsetX === ratio - 1 ? cell.east / ratio : 0;
        sum.south += offsetY === 0 ? cell.south / ratio : 0;
        sum.north += offsetY === ratio - 1 ? cell.north / ratio : 0;
        sum.boundaryX += cell.boundaryX / ratio;
        sum.boundaryY += cell.boundaryY / ratio;
      }
    }
  };
  for (const source of sources) {
    for (let row = 0; row < source.rowCount; row++) {
      addRow(source, row);
      yield;
    }
  }
  return target;
}

/** Merges blocks of `ratio` × `ratio` cells. `ratio` must divide both dimensions. */
export function* coarsenGrid(
  grid: CoverageGrid,
  ratio: number,
): Computation<CoverageGrid> {
  return ratio === 1
    ? grid
    : yield* downsampleGrids([grid], {
        rect: grid.rect,
        columnCount: grid.columnCount / ratio,
        rowCount: grid.rowCount / ratio,
      });
}
