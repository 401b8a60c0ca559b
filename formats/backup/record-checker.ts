import { findKey } from 'es-toolkit/object';
import { BackupError } from './backup-error';
import { createZeroCounts, RECORDS_FILE_NAME } from './version-1';
import type {
  BackupRecord,
  PointRow,
  RecordCounts,
  RecordType,
} from './version-1';

/** The types that may directly precede each type. A land may follow any. */
const PREDECESSORS: Partial<Record<RecordType, (RecordType | null)[]>> = {
  event: ['land', 'event', 'pass', 'points', 'find'],
  pass: ['event', 'pass', 'points'],
  points: ['pass', 'points'],
  find: ['event', 'pass', 'points', 'find'],
};

type RecordChecker = {
  /** Throws a `BackupError` that names the first invalid field. */
  checkRecord: (record: BackupRecord, lineNumber: number) => void;
  counts: RecordCounts;
  /** Omits a pass without points. */
  lastRowByPassId: Map<string, PointRow>;
};

/** Checks the rules that span fields and records, which the schema of one field cannot. */
export const createRecordChecker = (): RecordChecker => {
  const counts = createZeroCounts();
  const lastRowByPassId = new Map<string, PointRow>();
  const usedKeys = new Set<string>();
  let previousType: RecordType | null = null;
  let passId = '';

  const addUniqueKey = (namespace: string, key: string): boolean =>
    usedKeys.size < usedKeys.add(`${namespace} ${key}`).size;

  const addNextRow = (row: PointRow): boolean => {
    const [, sequence] = row;
    const [, lastSequence = sequence - 1] = lastRowByPassId.get(passId) ?? [];
    lastRowByPassId.set(passId, row);
    return sequence === lastSequence + 1;
  };

  /** Returns the validity of each field that has a rule. */
  const addRecord = ({
    type,
    value,
  }: BackupRecord): Record<string, boolean> => {
    switch (type) {
      case 'land':
        counts.lands += 1;
        return {
          id: addUniqueKey(type, value.id),
          centerLng: (value.centerLat === null) === (value.centerLng === null),
        };
      case 'event':
        counts.events += 1;
        return {
          id: addUniqueKey(type, value.id),
          finishedAt:
            (value.status === 'finished') === (value.finishedAt !== null),
        };
      case 'pass':
        counts.passes += 1;
        passId = value.id;
        return {
          id: addUniqueKey(type, value.id),
          endedAt: (value.endedAt ?? value.pausedAt ?? '') >= value.startedAt,
          trim: value.trim === null || value.endedAt !== null,
        };
      case 'points':
        counts.points += value.length;
        return { sequence: value.every(addNextRow) };
      case 'find':
        counts.finds += 1;
        counts.photos += value.photos.length;
        return {
          id: addUniqueKey(type, value.id),
          customLabel: value.type !== 'custom' || value.customLabel !== null,
          photos: value.photos.every(
            ({ id, fileName }) =>
              addUniqueKey('photo', id) && addUniqueKey('file', fileName),
          ),
        };
    }
  };

  return {
    counts,
    lastRowByPassId,
    checkRecord: (record, lineNumber) => {
      const validity = {
        parent: PREDECESSORS[record.type]?.includes(previousType) ?? true,
        ...addRecord(record),
      };
      const field = findKey(validity, isValid => !isValid);
      if (field !== undefined) {
        throw new BackupError({
          code: 'invalid-record',
          fileName: RECORDS_FILE_NAME,
          lineNumber,
          field: `${record.type}.${field}`,
        });
      }
      previousType = record.type;
    },
  };
};
