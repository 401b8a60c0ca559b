import { sumBy } from 'es-toolkit/math';
import type { ComputationRunner } from '../../geometry/computation';
import {
  bufferLines,
  mergeBuffer,
} from '../../geometry/footprint/footprint-tiles';
import { getTileKey } from '../../geometry/tile-grid';
import type { FootprintTile, TileReader } from '../../geometry/types';
import type { MeasuredPass, TrackPoint } from '../../models';
import { getDistanceM } from '../../models/track-distance';
import { splitIntoLines } from '../../models/track-point';
import type { EventStore } from '../events/event-store';

const MAX_BATCH_POINT_COUNT = 100;
/** Bounds the tiles of one batch where points are far apart, as in an imported track. */
const MAX_BATCH_LENGTH_M = 400;

type MergedBatch = {
  changedTiles: FootprintTile[];
  addedAreaM2: number;
  mergedPointCount: number;
};

const limitLength = (points: TrackPoint[]): TrackPoint[] => {
  let lengthM = 0;
  let count = Math.min(2, points.length);
  for (; count < points.length && lengthM < MAX_BATCH_LENGTH_M; count++) {
    lengthM += getDistanceM(points[count - 1], points[count]);
  }
  return points.slice(0, count);
};

/** Computes what the next unmerged points of `pass` add to the tiles of `reader`. */
export const mergeNextBatch = async (
  { readPoints }: Pick<EventStore, 'readPoints'>,
  pass: Pick<
    MeasuredPass,
    'id' | 'firstSequence' | 'pointCount' | 'mergedPointCount'
  >,
  swathM: number,
  reader: TileReader,
  runComputation: ComputationRunner,
): Promise<MergedBatch> => {
  // A batch starts at the last merged point.
  const offset = Math.max(0, pass.mergedPointCount - 1);
  const range = {
    firstSequence: pass.firstSequence + offset,
    pointCount: Math.min(MAX_BATCH_POINT_COUNT + 1, pass.pointCount - offset),
  };
  const page = await readPoints(pass.id, range);
  if (page.length < range.pointCount) {
    throw new Error(
      `Pass ${pass.id} must have ${pass.pointCount} points, found ${offset + page.length}`,
    );
  }
  const points = limitLength(page);
  const buffer = bufferLines(splitIntoLines(points), swathM);
  const existingTiles = await reader.readTiles(buffer.tileIndexes);
  const changedTiles = await runComputation(mergeBuffer(buffer, existingTiles));
  const existingAreasM2 = new Map(
    existingTiles.map(tile => [getTileKey(tile), tile.areaM2]),
  );
  return {
    changedTiles,
    addedAreaM2: sumBy(
      changedTiles,
      tile => tile.areaM2 - (existingAreasM2.get(getTileKey(tile)) ?? 0),
    ),
    mergedPointCount: offset + points.length,
  };
};
