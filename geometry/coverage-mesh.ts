/**
 * Turns a coverage grid into polygons with at most four vertices per cell. Each covered cell becomes
 * a rectangular node at its centroid, linked to a neighbor wherever covered ground crosses their
 * common side. Node sizes preserve each cell's covered area, so full cells merge into a solid, a
 * single track stays a line, and partly searched ground becomes a mesh with the same share of holes.
 */
import { clampValue } from './bounds';
import type { CoverageCell, CoverageGrid } from './coverage-grid';
import { traceMask } from './mask-tracing';
import { getRingArea } from './rings';
import type { Ring } from './rings';
import { simplifyRings } from './simplification';
import { getXScale } from './tile-grid';
import type { GridPoint, GridRect } from './tile-grid';
import type { Computation } from './types';

/** Lengths in units of y. */
type MeshOptions = {
  /** A single track is widened to this, up to the size of a cell, so that it stays visible. */
  minLineWidth: number;
  tolerance: number;
};

type MeshNode = GridRect & { tolerance: number };
type MeshPoint = GridPoint & { tolerance: number };

/** A hole below this fraction of a cell is filled. */
const MIN_HOLE_AREA = 0.04;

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

/** The node's width and height, as fractions of the cell, at which it and its links have `cell.area`. */
const solveNodeSize = (
  { cells, columnCount, rowCount }: CoverageGrid,
  cell: CoverageCell,
  column: number,
  row: number,
): { width: number; height: number; linkCount: number } => {
  const linkCountX = (cell.west > 0 ? 1 : 0) + (cell.east > 0 ? 1 : 0);
  const linkCountY = (cell.south > 0 ? 1 : 0) + (cell.north > 0 ? 1 : 0);
  const linkCount = linkCountX + linkCountY;
  if (cell.area > 0.999) {
    return { width: 1, height: 1, linkCount };
  }
  const index = row * columnCount + column;
  const west = column > 0 ? cells[index - 1] : null;
  const east = column < columnCount - 1 ? cells[index + 1] : null;
  const south = row > 0 ? cells[index - columnCount] : null;
  const north = row < rowCount - 1 ? cells[index + columnCount] : null;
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
  const aspectRatio =
    (Math.max(cell.south, cell.north) || cell.area) /
    (Math.max(cell.west, cell.east) || cell.area);
  const linearTerm = lengthX + lengthY * aspectRatio;
  const discriminant =
    linearTerm * linearTerm + 4 * overlap * aspectRatio * cell.area;
  const height =
    (2 * cell.area) / (linearTerm + Math.sqrt(Math.max(0, discriminant)));
  const width = height * aspectRatio;
  if (width < 1 && height < 1) {
    return { width, height, linkCount };
  }
  return width > height
    ? { width: 1, height: cell.area, linkCount }
    : { width: cell.area, height: 1, linkCount };
};

function* createNodes(
  grid: CoverageGrid,
  options: MeshOptions,
): Computation<(MeshNode | null)[]> {
  const { rect, columnCount, rowCount, cells } = grid;
  const cellWidth = (rect.maxX - rect.minX) / columnCount;
  const cellHeight = (rect.maxY - rect.minY) / rowCount;
  const { min, max, round } = Math;
  const nodes: (MeshNode | null)[] = [];
  const addRow = (row: number): void => {
    const groundWidth =
      cellWidth * getXScale(rect.minY + (row + 0.5) * cellHeight);
    for (let column = 0; column < columnCount; column++) {
      const cell = cells[row * columnCount + column];
      if (!cell) {
        nodes.push(null);
        continue;
      }
      const size = solveNodeSize(grid, cell, column, row);
      const minSize = size.linkCount <= 2 ? options.minLineWidth : 0;
      const width = min(1, max(size.width, minSize / groundWidth));
      const height = min(1, max(size.height, minSize / cellHeight));
      const left =
        column + clampValue(getCentroidX(cell) - width / 2, 0, 1 - width);
      const bottom =
        row + clampValue(getCentroidY(cell) - height / 2, 0, 1 - height);
      nodes.push({
        minX: round(rect.minX + left * cellWidth),
        minY: round(rect.minY + bottom * cellHeight),
        maxX: round(rect.minX + (left + width) * cellWidth),
        maxY: round(rect.minY + (bottom + height) * cellHeight),
        tolerance: min(
          options.tolerance,
          max(width * groundWidth, height * cellHeight) / 2,
        ),
      });
    }
  };
  for (let row = 0; row < rowCount; row++) {
    addRow(row);
    yield;
  }
  return nodes;
}

export function* buildMesh(
  grid: CoverageGrid,
  options: MeshOptions,
): Computation<Ring[]> {
  const { rect, columnCount, rowCount, cells } = grid;
  const nodes = yield* createNodes(grid, options);
  // In the mask a node has two odd indexes, a link has one, and the gap between four links has none.
  const width = 2 * columnCount + 1;
  const height = 2 * rowCount + 1;
  const pixels = new Uint8Array(width * height);
  const minHoleArea =
    (MIN_HOLE_AREA * (rect.maxX - rect.minX) * (rect.maxY - rect.minY)) /
    cells.length;

  const getCorner = (x: number, y: number): MeshPoint => {
    const column = clampValue(Math.floor((x - 1) / 2), 0, columnCount - 1);
    const row = clampValue(Math.floor((y - 1) / 2), 0, rowCount - 1);
    const node = nodes[row * columnCount + column] as MeshNode;
    return {
      x:
        x === 0
          ? rect.minX
          : x === width
            ? rect.maxX
            : x % 2
              ? node.minX
              : node.maxX,
      y:
        y === 0
          ? rect.minY
          : y === height
            ? rect.maxY
            : y % 2
              ? node.minY
              : node.maxY,
      tolerance: node.tolerance,
    };
  };

  const fillSmallGap = (x: number, y: number): void => {
    const index = y * width + x;
    if (
      (x === 0 || pixels[index - 1]) &&
      (x === width - 1 || pixels[index + 1]) &&
      (y === 0 || pixels[index - width]) &&
      (y === height - 1 || pixels[index + width])
    ) {
      const gap = [
        getCorner(x, y),
        getCorner(x + 1, y),
        getCorner(x + 1, y + 1),
        getCorner(x, y + 1),
      ];
      pixels[index] = getRingArea(gap) < minHoleArea ? 1 : 0;
    }
  };

  const fillCell = (cell: CoverageCell, column: number, row: number): void => {
    const cellIndex = row * columnCount + column;
    const x = 2 * column + 1;
    const y = 2 * row + 1;
    const index = y * width + x;
    pixels[index] = 1;
    pixels[index - 1] =
      cell.west && (column === 0 || cells[cellIndex - 1]) ? 1 : 0;
    pixels[index - width] =
      cell.south && (row === 0 || cells[cellIndex - columnCount]) ? 1 : 0;
    fillSmallGap(x - 1, y - 1);
    if (column === columnCount - 1) {
      pixels[index + 1] = cell.east ? 1 : 0;
      fillSmallGap(x + 1, y - 1);
    }
    if (row === rowCount - 1) {
      pixels[index + width] = cell.north ? 1 : 0;
      fillSmallGap(x - 1, y + 1);
      fillSmallGap(x + 1, y + 1);
    }
  };

  const fillRow = (row: number): void =>
    cells
      .slice(row * columnCount, (row + 1) * columnCount)
      .forEach((cell, column) => cell && fillCell(cell, column, row));

  for (let row = 0; row < rowCount; row++) {
    fillRow(row);
    yield;
  }
  const rings = yield* traceMask({ pixels, width, height }, getCorner);
  return yield* simplifyRings(rings, rect, point => point.tolerance);
}
