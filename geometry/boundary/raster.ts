import type { Ring } from '../rings';
import type { GridRect } from '../tile-grid';

/** Row by row from the south-west; 1 is filled. */
export type Mask = { pixels: Uint8Array; width: number; height: number };

type Size = Pick<Mask, 'width' | 'height'>;

/** Cells of equal size that divide `rect`. */
export type RasterFrame = Size & { rect: GridRect };

/** A symmetric, convex structuring element: the half-width of each row, of which the first is the narrowest. */
export type Kernel = number[];

export const POINT_KERNEL: Kernel = [0];

export const createMask = ({ width, height }: Size): Mask => ({
  pixels: new Uint8Array(width * height),
  width,
  height,
});

export const cloneMask = (mask: Mask): Mask => ({
  ...mask,
  pixels: mask.pixels.slice(),
});

/** For each center line of a row (or a column) of `frame`, where `rings` cross it, in cells. */
const findCrossings = (
  rings: Ring[],
  { rect, width, height }: RasterFrame,
  isByColumn: boolean,
): Map<number, number[]> => {
  const scaleX = width / (rect.maxX - rect.minX);
  const scaleY = height / (rect.maxY - rect.minY);
  const lineCount = isByColumn ? width : height;
  const { minX, minY } = rect;
  const { round } = Math;
  const crossings = new Map<number, number[]>();
  for (const ring of rings) {
    let previousAlong = 0;
    let previousAcross = 0;
    let previousLine = 0;
    for (let index = -1; index < ring.length; index++) {
      const point = ring[index < 0 ? ring.length - 1 : index];
      const x = (point.x - minX) * scaleX;
      const y = (point.y - minY) * scaleY;
      const along = isByColumn ? y : x;
      const across = isByColumn ? x : y;
      const nextLine =
        across < 0 ? 0 : across > lineCount ? lineCount : round(across);
      if (index >= 0 && nextLine !== previousLine) {
        const slope = (along - previousAlong) / (across - previousAcross);
        const isAscending = nextLine > previousLine;
        const endLine = isAscending ? nextLine : previousLine;
        let line = isAscending ? previousLine : nextLine;
        for (; line < endLine; line++) {
          const position = along + (line + 0.5 - across) * slope;
          if (!crossings.get(line)?.push(position)) {
            crossings.set(line, [position]);
          }
        }
      }
      previousAlong = along;
      previousAcross = across;
      previousLine = nextLine;
    }
  }
  return crossings;
};

const compareNumbers = (first: number, second: number): number =>
  first - second;

/** A span that misses every cell center still fills a cell if it is this many cells long. */
const MIN_SPAN_LENGTH = 0.25;

/**
 * Fills the cells whose center is inside `rings`, by the even-odd rule. With `isThinKept`, a strip
 * that passes between the centers, as a 0.3 m swath can, fills the cells that it passes through.
 */
export const fillRings = (
  { pixels, width, height }: Mask,
  frame: RasterFrame,
  rings: Ring[],
  { isThinKept }: { isThinKept: boolean },
): void => {
  const fillSpans = (isByColumn: boolean): void =>
    findCrossings(rings, frame, isByColumn).forEach((positions, line) => {
      const cellCount = isByColumn ? height : width;
      positions.sort(compareNumbers);
      for (let index = 0; index < positions.length; index += 2) {
        const start = Math.max(positions[index], 0);
        const end = Math.min(positions[index + 1], cellCount);
        const startCell = Math.round(start);
        const endCell = Math.round(end);
        if (startCell < endCell) {
          if (!isByColumn) {
            pixels.fill(1, line * width + startCell, line * width + endCell);
          }
        } else if (isThinKept && end - start >= MIN_SPAN_LENGTH) {
          const cell = Math.floor((start + end) / 2);
          pixels[isByColumn ? cell * width + line : line * width + cell] = 1;
        }
      }
    });
  fillSpans(false);
  if (isThinKept) {
    fillSpans(true);
  }
};

/** The starts and ends of the runs of `value`, alternating. Runs up to `maxGap` apart are joined. */
const findRuns = (
  cells: Uint8Array,
  value: number,
  maxGap: number,
): number[] => {
  const runs: number[] = [];
  let nextStart = cells.indexOf(value);
  while (nextStart >= 0) {
    const start = nextStart;
    let end: number;
    do {
      end = cells.indexOf(1 - value, nextStart);
      end = end < 0 ? cells.length : end;
      nextStart = cells.indexOf(value, end);
    } while (nextStart >= 0 && nextStart - end <= maxGap);
    runs.push(start, end);
  }
  return runs;
};

const containsRun = (runs: number[], start: number, end: number): boolean => {
  let index = 0;
  while (index < runs.length && runs[index + 1] < end) {
    index += 2;
  }
  return runs[index] <= start;
};

/** Dilates the cells of `source` that equal `sourceValue` by `kernel`, and sets them to `value` in `target`. */
export const paintDilation = (
  [{ pixels: target }, value]: [Mask, 0 | 1],
  [{ pixels: source, width, height }, sourceValue]: [Mask, 0 | 1],
  kernel: Kernel,
): void => {
  const radius = (kernel.length - 1) / 2;
  // Runs whose dilations overlap in every row are painted as one.
  const findRowRuns = (row: number): number[] =>
    findRuns(
      source.subarray(row * width, (row + 1) * width),
      sourceValue,
      2 * kernel[0],
    );
  let runs: number[] = [];
  let nextRuns = findRowRuns(0);
  for (let row = 0; row < height; row++) {
    const previousRuns = runs;
    runs = nextRuns;
    nextRuns = findRowRuns(row + 1);
    for (let index = 0; index < runs.length; index += 2) {
      const start = runs[index];
      const end = runs[index + 1];
      // An adjacent run that contains this one paints more on its side.
      const firstRow = containsRun(previousRuns, start, end)
        ? row
        : Math.max(0, row - radius);
      const lastRow = containsRun(nextRuns, start, end)
        ? row
        : Math.min(height - 1, row + radius);
      for (let targetRow = firstRow; targetRow <= lastRow; targetRow++) {
        const halfWidth = kernel[targetRow - row + radius];
        const offset = targetRow * width;
        target.fill(
          value,
          offset + (start > halfWidth ? start - halfWidth : 0),
          offset + (end + halfWidth < width ? end + halfWidth : width),
        );
      }
    }
  }
};

/** Overwrites the cells of `target` under `source`, whose south-west cell lies at the offset. */
export const copyMask = (
  target: Mask,
  source: Mask,
  offsetX: number,
  offsetY: number,
): void => {
  const startX = Math.max(0, -offsetX);
  const endX = Math.min(source.width, target.width - offsetX);
  const endY = Math.min(source.height, target.height - offsetY);
  for (let y = Math.max(0, -offsetY); y < endY; y++) {
    target.pixels.set(
      source.pixels.subarray(
        y * source.width + startX,
        y * source.width + endX,
      ),
      (y + offsetY) * target.width + startX + offsetX,
    );
  }
};

/** The lengths of alternating empty and filled runs, starting with an empty one. */
export const encodeRuns = ({ pixels }: Mask): number[] => {
  const runs: number[] = [];
  for (let start = 0; start < pixels.length;) {
    const end = pixels.indexOf(1 - (runs.length % 2), start);
    runs.push((end < 0 ? pixels.length : end) - start);
    start += runs[runs.length - 1];
  }
  return runs;
};

export const decodeRuns = (runs: number[], size: Size): Mask => {
  const mask = createMask(size);
  for (let index = 1, start = 0; index < runs.length; index += 2) {
    start += runs[index - 1];
    mask.pixels.fill(1, start, start + runs[index]);
    start += runs[index];
  }
  return mask;
};

export const countFilledCells = (mask: Mask): number =>
  encodeRuns(mask).reduce((count, run, index) => count + run * (index % 2), 0);
