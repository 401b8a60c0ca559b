import type { Coordinate } from '../../models';
import { CHUNK_EDGE_COUNT, drawLines } from './line-chunks';
import { NO_SHAPES } from './shapes';
import type { LayerSource } from './shapes';

type PathPoint = Coordinate & { segment: number };

/** Delivers a pass in order, in pages of about 1,000 points at most. Returns the unsubscriber. */
type PointWatcher = (onPoints: (points: PathPoint[]) => void) => () => void;

const TAIL_EDGE_COUNT = 32;

/** A pass as sealed lines and a short tail, so that a fix replaces only the tail. */
export const createPathLayer = (watchPoints: PointWatcher): LayerSource => {
  const sealedLines: Coordinate[][] = [];
  let tail: Coordinate[] = [];
  let tailSegment: number | null = null;

  const sealTail = (): void => {
    const previous = sealedLines[sealedLines.length - 1] ?? [];
    if (tail.length < 2) {
      return;
    }
    if (
      previous[previous.length - 1] === tail[0] &&
      previous.length <= CHUNK_EDGE_COUNT
    ) {
      sealedLines[sealedLines.length - 1] = previous.concat(tail.slice(1));
    } else {
      sealedLines.push(tail);
    }
  };

  const appendPoints = (points: PathPoint[]): void => {
    tail = tail.slice();
    points.forEach(({ lat, lng, segment }) => {
      if (segment !== tailSegment || tail.length > TAIL_EDGE_COUNT) {
        sealTail();
        tail = segment === tailSegment ? tail.slice(-1) : [];
        tailSegment = segment;
      }
      tail.push({ lat, lng });
    });
  };

  return {
    initialShapes: NO_SHAPES,
    drawShapes: async ({ view, run }) => ({
      chunks: [],
      lines: await run(drawLines(sealedLines.concat([tail]), view)),
    }),
    subscribe: onChange =>
      watchPoints(points => {
        appendPoints(points);
        onChange();
      }),
  };
};
