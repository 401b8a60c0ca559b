/**
 * Turns a coverage grid into polygons with at most four vertices per cell. Each covered cell becomes
 * a rectangular node at its centroid, linked to a neighbor wherever covered ground crosses their
 * common side. Node sizes preserve each cell's covered area, so full cells merge into a solid, a
 * single track stays a line, and partly searched ground becomes a mesh with the same share of holes.
 */
import { clampValue } from '../bounds';
import { mapInSteps } from '../computation';
import type { CoverageCell, CoverageGrid } from './coverage-grid';
import { traceMask } from './mask-tracing';
import { createMeshNodes } from './mesh-nodes';
import type { MeshNode } from './mesh-nodes';
import { getRingArea } from '../rings';
import type { Ring } from '../rings';
import { simplifyRings } from '../simplification';
import { getXScale } from '../tile-grid';
import type { GridPoint, GridRect } from '../tile-grid';
import type { Computation } from '../types';

/** Lengths in units of y. */
type MeshOptions = {
  /** A single track is widened to this so that it stays visible. */
  minLineWidth: number;
  tolerance: number;
};

/** A corner of `node`: -1 is its west or south side. */
type MeshPoint = GridPoint & {
  node: MeshNode;
  sideX: -1 | 1;
  sideY: -1 | 1;
  tolerance: number;
};

/** A hole below this fraction of a cell is filled. */
const MIN_HOLE_AREA = 0.04;
const MAX_SMALL_HOLE_LENGTH = 60;

/** The nearest node along `ring`, in the direction of `step`, that differs from the one at `index`. */
const findAdjacentNode = (
  ring: MeshPoint[],
  index: number,
  step: -1 | 1,
): MeshNode => {
  const { node } = ring[index];
  for (let distance = 1; distance < ring.length; distance++) {
    const other =
      ring[(index + step * distance + ring.length) % ring.length].node;
    if (other !== node) {
      return other;
    }
  }
  return node;
};

/** A value on the border stays there, where the next chunk continues the line. */
const moveInside = (
  value: number,
  target: number,
  min: number,
  max: number,
): number =>
  value === min || value === max
    ? value
    : clampValue(Math.round(target), min, max);

/** Moves the vertices of thin parts to half of `lineWidth` from their node's center. */
const widenRing = (
  ring: MeshPoint[],
  rect: GridRect,
  lineWidth: number,
  cellSize: number,
): Computation<MeshPoint[]> => {
  const xScale = getXScale(ring[0].y);
  return mapInSteps(
    ring,
    () => 1,
    (point, index) => {
      const { node } = point;
      if (node.thickness * cellSize >= lineWidth) {
        return point;
      }
      const previous = findAdjacentNode(ring, index, -1);
      const next = findAdjacentNode(ring, index, 1);
      // At the end of a line the ring turns back, and the corners move diagonally.
      const isEnd = previous === next;
      const normalX = isEnd
        ? point.sideX
        : next.minY + next.maxY - previous.minY - previous.maxY;
      const normalY = isEnd
        ? point.sideY
        : (previous.minX + previous.maxX - next.minX - next.maxX) * xScale;
      const scale = lineWidth / (Math.hypot(normalX, normalY) || 1);
      return {
        ...point,
        x: moveInside(
          point.x,
          (node.minX + node.maxX + (normalX * scale) / xScale) / 2,
          rect.minX,
          rect.maxX,
        ),
        y: moveInside(
          point.y,
          (node.minY + node.maxY + normalY * scale) / 2,
          rect.minY,
          rect.maxY,
        ),
        tolerance: lineWidth / 4,
      };
    },
  );
};

export function* buildMesh(
  grid: CoverageGrid,
  options: MeshOptions,
): Computation<Ring[]> {
  const { rect, columnCount, rowCount, cells } = grid;
  const nodes = yield* createMeshNodes(grid);
  const cellArea =
    ((rect.maxX - rect.minX) * (rect.maxY - rect.minY)) / cells.length;
  const cellSize = Math.sqrt(cellArea * getXScale((rect.minY + rect.maxY) / 2));
  // In the mask a node has two odd indexes, a link has one, and the gap between four links has none.
  const width = 2 * columnCount + 1;
  const height = 2 * rowCount + 1;
  const pixels = new Uint8Array(width * height);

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
      node,
      sideX: x % 2 ? -1 : 1,
      sideY: y % 2 ? -1 : 1,
      tolerance: Math.min(options.tolerance, (node.thickness * cellSize) / 2),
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
      pixels[index] = getRingArea(gap) < MIN_HOLE_AREA * cellArea ? 1 : 0;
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
  const rings: MeshPoint[][] = [];
  for (const ring of yield* traceMask({ pixels, width, height }, getCorner)) {
    // Tracing starts an outer ring at a west corner and a hole at an east corner.
    const isOuter = ring[0].sideX === -1 || ring[0].x === rect.minX;
    // Widening the sides of small holes would overstate the coverage of a dense network.
    const isWidened =
      options.minLineWidth > 0 &&
      (isOuter || ring.length > MAX_SMALL_HOLE_LENGTH);
    rings.push(
      isWidened
        ? yield* widenRing(ring, rect, options.minLineWidth, cellSize)
        : ring,
    );
  }
  return yield* simplifyRings(rings, rect, point => point.tolerance);
}
