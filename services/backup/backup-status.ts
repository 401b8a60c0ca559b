import { millisecondsInDay } from 'date-fns/constants';
import type { Timestamp } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import type { SqlValue } from '../dependencies';
import type { ServiceContext } from '../service-context';
import type { BackupService } from './types';

const REMINDER_OUTING_COUNT = 3;
const REMINDER_DELAY_MS = 30 * millisecondsInDay;

/** Null for the pass that is being recorded. */
const PASS_END = 'COALESCE(endedAt, pausedAt)';

const CHANGE_TIMES = [
  ['lands', 'createdAt'],
  ['lands', 'updatedAt'],
  ['events', 'createdAt'],
  ['passes', PASS_END],
  ['finds', 'updatedAt'],
]
  .map(
    ([table, time]) =>
      `SELECT MIN(${time}) FROM ${table}, backup_status WHERE ${time} > reminderResetAt`,
  )
  .join(' UNION ALL ');

/** An outing is a day on which an event was recorded. The parameter shifts UTC to local time. */
const STATUS_QUERY = `SELECT lastBackupAt,
  (SELECT COUNT(DISTINCT eventId || date(startedAt, ?)) FROM passes
   WHERE ${PASS_END} > reminderResetAt) AS outingCount,
  (SELECT MIN(changedAt) FROM (
     SELECT firstEditAt AS changedAt FROM backup_status UNION ALL ${CHANGE_TIMES})
   WHERE EXISTS (SELECT 1 FROM lands)) AS firstChangeAt
  FROM backup_status`;

type StatusRow = {
  lastBackupAt: Timestamp | null;
  outingCount: number;
  firstChangeAt: Timestamp | null;
};

type BackupStatusStore = Pick<
  BackupService,
  'getStatus' | 'dismissReminder'
> & {
  /** Stores the time of the first edit that leaves no timestamp in a record, such as a trim. */
  markEdited: () => Promise<void>;
  /** A backup holds everything on the phone as of `createdAt`. */
  markBackedUp: (createdAt: Timestamp) => Promise<void>;
};

export const createBackupStatusStore = ({
  database,
  clock,
  dataChanges,
}: ServiceContext): BackupStatusStore => {
  const getTimestamp = (): Timestamp => toTimestamp(clock.getTimeMs());
  const updateStatus = (
    assignments: string,
    parameters: SqlValue[],
  ): Promise<void> =>
    database.executeBatch([
      { sql: `UPDATE backup_status SET ${assignments}`, parameters },
    ]);
  let isEditStored = false;

  return {
    getStatus: async () => {
      const nowMs = clock.getTimeMs();
      const [{ lastBackupAt, outingCount, firstChangeAt }] =
        await database.queryRows<StatusRow>(STATUS_QUERY, [
          `${-new Date(nowMs).getTimezoneOffset()} minutes`,
        ]);
      return {
        lastBackupAt,
        isReminderDue:
          outingCount >= REMINDER_OUTING_COUNT ||
          (firstChangeAt !== null &&
            nowMs - Date.parse(firstChangeAt) >= REMINDER_DELAY_MS),
      };
    },
    dismissReminder: async () => {
      // The changes still have no backup, so the delay starts again.
      await updateStatus('reminderResetAt = ?, firstEditAt = ?', [
        getTimestamp(),
        getTimestamp(),
      ]);
      dataChanges.emit();
    },
    markEdited: async () => {
      if (!isEditStored) {
        await updateStatus('firstEditAt = COALESCE(firstEditAt, ?)', [
          getTimestamp(),
        ]);
        isEditStored = true;
      }
    },
    markBackedUp: async createdAt => {
      await updateStatus(
        'lastBackupAt = ?, reminderResetAt = ?, firstEditAt = NULL',
        [createdAt, createdAt],
      );
      isEditStored = false;
      dataChanges.emit();
    },
  };
};
