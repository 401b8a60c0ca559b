import type { MeasuredPass, Timestamp } from '../../models';
import { getPausedDurationS } from '../../models/pass-duration';
import type { Database, SqlStatement } from '../dependencies';
import { buildUpdate, buildUpsert } from './sql';

type PassRow = Omit<MeasuredPass, 'pauses' | 'trim'> & {
  pausesJson: string;
  trimStartedAt: Timestamp | null;
  trimEndedAt: Timestamp | null;
};

export const readPasses = async (
  database: Database,
  eventId: string,
): Promise<MeasuredPass[]> => {
  const rows = await database.queryRows<PassRow>(
    `SELECT id, eventId, "index", startedAt, endedAt, pausedAt, resumedAt, pausesJson,
       trimStartedAt, trimEndedAt, driveStartedAt, firstSequence, pointCount, distanceM,
       mergedPointCount, addedAreaM2
     FROM passes WHERE eventId = ? ORDER BY "index"`,
    [eventId],
  );
  return rows.map(({ pausesJson, trimStartedAt, trimEndedAt, ...columns }) => ({
    ...columns,
    pauses: JSON.parse(pausesJson),
    trim:
      trimStartedAt && trimEndedAt
        ? { startedAt: trimStartedAt, endedAt: trimEndedAt }
        : null,
  }));
};

/** Omits the merge results, which commit together with the tiles. */
export const buildPassUpsert = (pass: MeasuredPass): SqlStatement[] =>
  buildUpsert('passes', pass.id, {
    eventId: pass.eventId,
    index: pass.index,
    startedAt: pass.startedAt,
    endedAt: pass.endedAt,
    pausedAt: pass.pausedAt,
    resumedAt: pass.resumedAt,
    driveStartedAt: pass.driveStartedAt,
    firstSequence: pass.firstSequence,
    pointCount: pass.pointCount,
    distanceM: pass.distanceM,
    pausesJson: JSON.stringify(pass.pauses),
    pausedDurationS: getPausedDurationS(pass),
    trimStartedAt: pass.trim?.startedAt ?? null,
    trimEndedAt: pass.trim?.endedAt ?? null,
  });

export const buildPassAreaUpdate = (pass: MeasuredPass): SqlStatement =>
  buildUpdate('passes', pass.id, {
    mergedPointCount: pass.mergedPointCount,
    addedAreaM2: pass.addedAreaM2,
  });
