import type { Computation } from '../types';

/** Row by row from the south-west; 1 is filled. */
type Mask = { pixels: Uint8Array; width: number; height: number };

/** By direction: east, north, west, south. */
const STEP_X = [1, 0, -1, 0];
const STEP_Y = [0, 1, 0, -1];
/** By direction, the offset from a corner to the pixel on the left of the edge that leaves it. */
const LEFT_X = [0, -1, -1, 0];
const LEFT_Y = [0, 0, -1, -1];
const EAST = 0;
const STEP_EDGE_COUNT = 1000;

/**
 * The boundaries of the filled pixels, with the filled side on the left. `getPoint` receives the
 * corner at which each edge starts, and the indexes of the pixels on the edge's two sides.
 */
export function* traceMask<Point>(
  { pixels, width, height }: Mask,
  getPoint: (
    x: number,
    y: number,
    filledIndex: number,
    emptyIndex: number,
  ) => Point,
): Computation<Point[][]> {
  const pixelCount = pixels.length;
  const rings: Point[][] = [];
  const tracedSouthEdges = new Uint8Array(pixelCount);
  let ring: Point[] = [];
  let startIndex = 0;
  let x = 0;
  let y = 0;
  let direction = EAST;

  const isLeftFilled = (edgeDirection: number): boolean => {
    const column = x + LEFT_X[edgeDirection];
    const row = y + LEFT_Y[edgeDirection];
    return (
      column >= 0 &&
      column < width &&
      row >= 0 &&
      row < height &&
      pixels[row * width + column] === 1
    );
  };

  const traceEdge = (): void => {
    const rightTurn = (direction + 3) % 4;
    const filledIndex = (y + LEFT_Y[direction]) * width + x + LEFT_X[direction];
    const emptyIndex = (y + LEFT_Y[rightTurn]) * width + x + LEFT_X[rightTurn];
    ring.push(getPoint(x, y, filledIndex, emptyIndex));
    if (direction === EAST) {
      tracedSouthEdges[y * width + x] = 1;
    }
    x += STEP_X[direction];
    y += STEP_Y[direction];
    if (!isLeftFilled(direction)) {
      direction = (direction + 1) % 4;
    } else if (isLeftFilled(rightTurn)) {
      direction = rightTurn;
    }
    if (direction === EAST && y * width + x === startIndex) {
      rings.push(ring);
      ring = [];
    }
  };

  const runStep = (): void => {
    for (let cost = 0; cost < STEP_EDGE_COUNT && startIndex < pixelCount;) {
      if (ring.length > 0) {
        traceEdge();
        cost++;
      } else if (
        pixels[startIndex] &&
        (startIndex < width || !pixels[startIndex - width]) &&
        !tracedSouthEdges[startIndex]
      ) {
        x = startIndex % width;
        y = (startIndex - x) / width;
        traceEdge();
      } else {
        const nextIndex = pixels[startIndex + 1]
          ? startIndex + 1
          : pixels.indexOf(1, startIndex + 1);
        startIndex = nextIndex < 0 ? pixelCount : nextIndex;
        cost += 0.1;
      }
    }
  };

  while (startIndex < pixelCount) {
    runStep();
    yield;
  }
  return rings;
}
