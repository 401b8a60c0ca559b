import type { TrackPoint } from '../../models';
import type { ServiceContext } from '../service-context';
import {
  buildPointLogInserts,
  buildPointLogMove,
  readPoints,
} from '../storage/point-queries';
import type { PointRange } from '../storage/point-queries';

/** Committed points that stay in memory, so that a live merge needs no query. */
const RETAINED_POINT_COUNT = 100;
const MAX_LOGGED_POINT_COUNT = 250;

/** Inserts new points as they arrive, and serves them from memory until they have committed. */
export type PointBuffer = {
  /** `points` are the next ones of one pass. */
  addPoints: (eventId: string, points: TrackPoint[]) => void;
  readPoints: (passId: string, range: PointRange) => Promise<TrackPoint[]>;
  evictPass: (passId: string) => void;
};

export const createPointBuffer = ({
  database,
  writeQueue,
}: ServiceContext): PointBuffer => {
  const tailsByPassId = new Map<string, TrackPoint[]>();
  return {
    addPoints: (eventId, points) => {
      const { passId, sequence } = points[0];
      const tail = tailsByPassId.get(passId) ?? [];
      tailsByPassId.set(passId, tail);
      tail.push(...points);
      writeQueue.enqueueWrite({
        eventId,
        statements: [
          ...buildPointLogInserts(points),
          ...(points.some(
            point => point.sequence % MAX_LOGGED_POINT_COUNT === 0,
          )
            ? buildPointLogMove()
            : []),
        ],
        onCommit: () =>
          tail.splice(0, sequence - tail[0].sequence - RETAINED_POINT_COUNT),
      });
      writeQueue.flushWrites();
    },
    readPoints: async (passId, { firstSequence, pointCount }) => {
      const tail = tailsByPassId.get(passId) ?? [];
      const offset = firstSequence - (tail[0]?.sequence ?? Infinity);
      const tailPoints = tail.slice(
        Math.max(0, offset),
        Math.max(0, offset + pointCount),
      );
      if (offset >= 0) {
        return tailPoints;
      }
      const storedPoints = await readPoints(database, 'track_points', passId, {
        firstSequence,
        pointCount: pointCount - tailPoints.length,
      });
      return storedPoints.concat(tailPoints);
    },
    evictPass: passId => tailsByPassId.delete(passId),
  };
};
