import type { Coordinate } from '../../models';
import { mapInSteps } from '../computation';
import { simplifyPath } from '../simplification';
import { getBoundingRect, toCoordinate, toGridPath } from '../tile-grid';
import type { GridRect } from '../tile-grid';
import type { Computation } from '../types';
import { createShapeKey } from './shapes';
import type { RenderLine } from './shapes';
import { isRectVisible, MAX_TOLERANCE_DP, roundTolerance } from './viewport';
import type { GridView } from './viewport';

export const CHUNK_EDGE_COUNT = 512;

/** Consecutive points of one line. Neighboring chunks share a point. */
type LineChunk = {
  coordinates: Coordinate[];
  rect?: GridRect;
  drawn?: { tolerance: number; line: RenderLine };
};

const chunksByLine = new WeakMap<Coordinate[], LineChunk[]>();
/** Lets a line that was trimmed or extended at either end keep its other chunks. */
const fullChunksByStart = new WeakMap<Coordinate, LineChunk>();

const findChunkAt = (
  line: Coordinate[],
  startIndex: number,
): LineChunk | undefined => {
  const chunk = fullChunksByStart.get(line[startIndex]);
  return chunk?.coordinates.every(
    (point, index) => point === line[startIndex + index],
  )
    ? chunk
    : undefined;
};

const createChunkAt = (line: Coordinate[], startIndex: number): LineChunk => {
  const maxIndex = Math.min(startIndex + CHUNK_EDGE_COUNT, line.length - 1);
  let endIndex = startIndex + 1;
  while (endIndex < maxIndex && !findChunkAt(line, endIndex)) {
    endIndex++;
  }
  const chunk = { coordinates: line.slice(startIndex, endIndex + 1) };
  if (endIndex - startIndex === CHUNK_EDGE_COUNT) {
    fullChunksByStart.set(line[startIndex], chunk);
  }
  return chunk;
};

const splitLine = (line: Coordinate[]): LineChunk[] => {
  let chunks = chunksByLine.get(line);
  if (!chunks) {
    chunks = [];
    for (let index = 0; index < line.length - 1;) {
      const chunk = findChunkAt(line, index) ?? createChunkAt(line, index);
      chunks.push(chunk);
      index += chunk.coordinates.length - 1;
    }
    chunksByLine.set(line, chunks);
  }
  return chunks;
};

/** Every visible part of `lines`, simplified. Results are cached by the identity of the input. */
export function* drawLines(
  lines: Coordinate[][],
  view: GridView,
): Computation<RenderLine[]> {
  const tolerance = roundTolerance(MAX_TOLERANCE_DP * view.unitsPerDp);
  const chunks = yield* mapInSteps(lines, line => line.length / 16, splitLine);
  const drawnLines: RenderLine[] = [];
  yield* mapInSteps(
    chunks.flat(),
    chunk =>
      chunk.drawn?.tolerance === tolerance ? 1 : chunk.coordinates.length,
    chunk => {
      chunk.rect ??= getBoundingRect(toGridPath(chunk.coordinates));
      if (!isRectVisible(chunk.rect, view.rect)) {
        return;
      }
      if (chunk.drawn?.tolerance !== tolerance) {
        const coordinates = simplifyPath(
          toGridPath(chunk.coordinates),
          null,
          tolerance,
        ).map(toCoordinate);
        chunk.drawn = {
          tolerance,
          line: { key: createShapeKey(), coordinates },
        };
      }
      drawnLines.push(chunk.drawn.line);
    },
  );
  return drawnLines;
}
