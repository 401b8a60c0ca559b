import { clampValue } from '../bounds';
import { mapInSteps } from '../computation';
import type { CoverageCell, CoverageGrid } from './coverage-grid';
import { getXScale } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Computation } from '../types';

/** The rectangle that represents a cell. */
export type MeshNode = GridRect & {
  /** Local width of the footprint, as a fraction of a cell. */
  thickness: number;
};

type Neighbors = Record<
  'west' | 'east' | 'south' | 'north',
  CoverageCell | null
>;

/** The most boundary that one track has in a cell: two sides, each crossing it diagonally. */
const SINGLE_TRACK_BOUNDARY = 4;

/** Half the distance between two centroids, or the whole distance to the border of the grid. */
const getLinkLength = (
  distanceToSide: number,
  neighborDistance: number | null,
): number =>
  neighborDistance === null
    ? distanceToSide
    : (distanceToSide + neighborDistance) / 2;

const getCentroidX = (cell: CoverageCell): number => cell.momentX / cell.area;
const getCentroidY = (cell: CoverageCell): number => cell.momentY / cell.area;

/** Width over height. Where many tracks cross a cell, the links in their direction are the wider. */
const getAspectRatio = (cell: CoverageCell, cellAspectRatio: number): number =>
  cell.boundaryX + cell.boundaryY > SINGLE_TRACK_BOUNDARY &&
  cell.west &&
  cell.east &&
  cell.south &&
  cell.north
    ? ((cell.boundaryY + 0.1) / (cell.boundaryX * cellAspectRatio + 0.1)) ** 2
    : (Math.max(cell.south, cell.north) || cell.area) /
      (Math.max(cell.west, cell.east) || cell.area);

/** The node's width and height, as fractions of the cell, at which it and its links have `cell.area`. */
const solveNodeSize = (
  cell: CoverageCell,
  { west, east, south, north }: Neighbors,
  cellAspectRatio: number,
): { width: number; height: number } => {
  const linkCountX = (cell.west > 0 ? 1 : 0) + (cell.east > 0 ? 1 : 0);
  const linkCountY = (cell.south > 0 ? 1 : 0) + (cell.north > 0 ? 1 : 0);
  const linkCount = linkCountX + linkCountY;
  if (cell.area > 0.999) {
    return { width: 1, height: 1 };
  }
  const x = getCentroidX(cell);
  const y = getCentroidY(cell);
  const lengthX =
    (cell.west > 0 ? getLinkLength(x, west && 1 - getCentroidX(west)) : 0) +
    (cell.east > 0 ? getLinkLength(1 - x, east && getCentroidX(east)) : 0);
  const lengthY =
    (cell.south > 0 ? getLinkLength(y, south && 1 - getCentroidY(south)) : 0) +
    (cell.north > 0 ? getLinkLength(1 - y, north && getCentroidY(north)) : 0);
  // area = overlap × width × height + lengthX × height + lengthY × width
  const overlap = 1 - linkCount / 2;
  const aspectRatio = getAspectRatio(cell, cellAspectRatio);
  const linearTerm = lengthX + lengthY * aspectRatio;
  const discriminant =
    linearTerm * linearTerm + 4 * overlap * aspectRatio * cell.area;
  const height =
    (2 * cell.area) / (linearTerm + Math.sqrt(Math.max(0, discriminant)));
  const width = height * aspectRatio;
  if (width < 1 && height < 1) {
    return { width, height };
  }
  return width > height
    ? { width: 1, height: cell.area }
    : { width: cell.area, height: 1 };
};

const createNode = (
  grid: CoverageGrid,
  cell: CoverageCell,
  index: number,
): MeshNode => {
  const { rect, columnCount, rowCount, cells } = grid;
  const cellWidth = (rect.maxX - rect.minX) / columnCount;
  const cellHeight = (rect.maxY - rect.minY) / rowCount;
  const column = index % columnCount;
  const row = (index - column) / columnCount;
  const west = cell.west && column > 0 ? cells[index - 1] : null;
  const east = cell.east && column < columnCount - 1 ? cells[index + 1] : null;
  const south = cell.south && row > 0 ? cells[index - columnCount] : null;
  const north =
    cell.north && row < rowCount - 1 ? cells[index + columnCount] : null;
  const { width, height } = solveNodeSize(
    cell,
    { west, east, south, north },
    (cellWidth * getXScale(rect.minY)) / cellHeight,
  );
  const left =
    column + clampValue(getCentroidX(cell) - width / 2, 0, 1 - width);
  const bottom =
    row + clampValue(getCentroidY(cell) - height / 2, 0, 1 - height);
  return {
    minX: Math.round(rect.minX + left * cellWidth),
    minY: Math.round(rect.minY + bottom * cellHeight),
    maxX: Math.round(rect.minX + (left + width) * cellWidth),
    maxY: Math.round(rect.minY + (bottom + height) * cellHeight),
    thickness: Math.max(
      cell.area,
      west?.area ?? 0,
      east?.area ?? 0,
      south?.area ?? 0,
      north?.area ?? 0,
    ),
  };
};

/** One node per covered cell, at its centroid. */
export const createMeshNodes = (
  grid: CoverageGrid,
): Computation<(MeshNode | null)[]> =>
  mapInSteps(
    grid.cells,
    cell => (cell ? 2 : 0.1),
    (cell, index) => cell && createNode(grid, cell, index),
  );
