import { toTrackPoint } from '../../formats/backup/version-1';
import type { PointRow, RecordValue } from '../../formats/backup/version-1';
import type { MeasuredPass, SearchEvent } from '../../models';
import { EMPTY_PASS_MEASUREMENTS } from '../../models/pass';
import { closePausedPass } from '../../models/pass-order';
import { readPointRange } from '../storage/point-queries';
import { readPassEventId } from './backup-queries';
import type { RestoreContext } from './restore-context';

type StagedPass = {
  pass: MeasuredPass;
  /** The phone's last point of the pass, until the backup's points have included it. */
  unmatchedPointId: string | null;
};

/** Receives the passes and points of one event, and adds those that the phone lacks. */
export type EventRestorer = {
  addPass: (record: RecordValue<'pass'>) => Promise<void>;
  addPoints: (rows: PointRow[]) => Promise<void>;
  /** One transaction, or none if the phone lacks nothing. */
  commitEvent: () => Promise<void>;
};

export const createEventRestorer = async (
  { database, eventStore, session, backup, result }: RestoreContext,
  event: SearchEvent,
): Promise<EventRestorer> => {
  const storedEvent = await eventStore.loadEvent(event.id);
  const stagedPasses: StagedPass[] = [];
  let currentPass: StagedPass | null = null;

  /**
   * A backup that was made during a pass holds only its start. A later backup completes the pass,
   * in whichever event it is now, unless this phone has recorded another continuation.
   */
  const planCompletion = async (
    pass: MeasuredPass,
    eventId: string,
  ): Promise<StagedPass | null> => {
    const { status, passes } = await eventStore.requireEvent(eventId);
    const storedPass = passes.find(({ id }) => id === pass.id);
    const [lastBackupId, lastBackupSequence] =
      backup.lastRowByPassId.get(pass.id) ?? [];
    if (!storedPass || lastBackupSequence === undefined) {
      return null;
    }
    const { firstSequence, pointCount } = await readPointRange(
      database,
      'track_points',
      pass.id,
      null,
    );
    const lastSequence = firstSequence + pointCount - 1;
    const [storedPoint] = await eventStore.readPoints(pass.id, {
      firstSequence: Math.min(lastSequence, lastBackupSequence),
      pointCount: 1,
    });
    if (
      lastBackupSequence <= lastSequence ||
      (status === 'recording' && storedPass.endedAt === null)
    ) {
      result.divergedPassCount += Number(storedPoint?.id !== lastBackupId);
      return null;
    }
    return {
      pass: {
        ...(storedPass.endedAt === null ? pass : closePausedPass(pass)),
        eventId,
        trim: storedPass.trim ?? pass.trim,
      },
      unmatchedPointId: storedPoint?.id ?? null,
    };
  };

  const planAddition = (pass: MeasuredPass): StagedPass => ({
    pass:
      (storedEvent ?? event).status === 'finished'
        ? closePausedPass(pass)
        : pass,
    unmatchedPointId: null,
  });

  return {
    addPass: async record => {
      // The importer measures and numbers the passes.
      const pass = {
        ...record,
        ...EMPTY_PASS_MEASUREMENTS,
        eventId: event.id,
        index: stagedPasses.length + 1,
      };
      const storedEventId = await readPassEventId(database, pass.id);
      currentPass =
        storedEventId === undefined
          ? planAddition(pass)
          : await planCompletion(pass, storedEventId);
      if (currentPass) {
        stagedPasses.push(currentPass);
      }
    },
    addPoints: async rows => {
      if (!currentPass) {
        return;
      }
      const { pass, unmatchedPointId } = currentPass;
      const points = rows.map(row => toTrackPoint(row, pass.id));
      if (points.some(({ id }) => id === unmatchedPointId)) {
        currentPass.unmatchedPointId = null;
      }
      await session.stagePoints(points);
    },
    commitEvent: async () => {
      const events = storedEvent ? [] : [event];
      const passes = stagedPasses
        .filter(({ unmatchedPointId }) => unmatchedPointId === null)
        .map(({ pass }) => pass);
      result.divergedPassCount += stagedPasses.length - passes.length;
      if (events.length + passes.length > 0) {
        await session.addEntities({ events, passes });
        result.addedCounts.events += events.length;
        result.addedCounts.passes += passes.length;
      }
    },
  };
};
