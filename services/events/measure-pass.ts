import { sumBy } from 'es-toolkit/math';
import type { Pass, TrackPoint } from '../../models';
import { createDistanceCounter } from '../../models/track-distance';
import type { DistanceCounter } from '../../models/track-distance';
import type { Database } from '../dependencies';
import {
  readPointRange,
  readPoints,
  splitIntoPages,
} from '../storage/point-queries';
import type { PointRange, PointTable } from '../storage/point-queries';

/** What a further point of a pass continues from. */
export type TrackEnd = {
  countDistance: DistanceCounter;
  lastPoint: TrackPoint | null;
};

/** Reads the stored points inside the pass's trim. */
export const measurePass = async (
  database: Database,
  table: PointTable,
  pass: Pass,
): Promise<{
  measurements: PointRange & { distanceM: number };
  trackEnd: TrackEnd;
}> => {
  const range = await readPointRange(database, table, pass.id, pass.trim);
  const countDistance = createDistanceCounter();
  let distanceM = 0;
  let lastPoint: TrackPoint | null = null;
  for (const page of splitIntoPages(range)) {
    const points = await readPoints(database, table, pass.id, page);
    distanceM += sumBy(points, countDistance);
    lastPoint = points.at(-1) ?? lastPoint;
  }
  return {
    measurements: { ...range, distanceM },
    trackEnd: { countDistance, lastPoint },
  };
};
