import type { BackupRecord, RecordValue } from '../../formats/backup/version-1';
import type { Collaborators } from '../collaborators';
import { throwIfAborted } from '../concurrency/cancellation';
import type { TaskOptions } from '../files/file-dependencies';
import type { ServiceContext } from '../service-context';
import { buildDirtyLandFlag } from '../storage/dirty-flags';
import { buildLandInsert, readLand } from '../storage/land-queries';
import { buildUpdate } from '../storage/sql';
import {
  buildFindNumberReservation,
  countDuplicateFindNumbers,
  FINDS_PER_BATCH,
} from './backup-queries';
import { createEventRestorer } from './event-restorer';
import type { EventRestorer } from './event-restorer';
import type { OpenBackup } from './open-archive';
import { readRecords } from './read-records';
import type { RestoreContext } from './restore-context';
import { restoreFinds } from './restore-finds';
import type { RestoredRecords } from './types';

const restoreLand = async (
  { database, result }: RestoreContext,
  land: RecordValue<'land'>,
): Promise<void> => {
  const storedLand = await readLand(database, land.id);
  if (!storedLand) {
    await database.executeBatch([
      buildLandInsert(land),
      buildDirtyLandFlag(land.id),
    ]);
    result.addedCounts.lands += 1;
  } else if (!storedLand.boundary && land.boundary) {
    await database.executeBatch([
      buildUpdate('lands', land.id, {
        boundaryJson: JSON.stringify(land.boundary),
      }),
      buildDirtyLandFlag(land.id),
    ]);
    result.addedCounts.boundaries += 1;
  }
};

const importRecords = async (
  context: RestoreContext,
  options: TaskOptions,
): Promise<void> => {
  const { dependencies, backup } = context;
  const pendingFinds: RecordValue<'find'>[] = [];
  let pendingEvent: EventRestorer | null = null;
  let landId = '';
  let eventId = '';

  const commitPendingRecords = async (): Promise<void> => {
    await pendingEvent?.commitEvent();
    pendingEvent = null;
    if (pendingFinds.length > 0) {
      await restoreFinds(context, eventId, pendingFinds.splice(0));
    }
  };

  const importRecord = async ({ type, value }: BackupRecord): Promise<void> => {
    throwIfAborted(options.signal);
    switch (type) {
      case 'land':
        await commitPendingRecords();
        landId = value.id;
        return restoreLand(context, value);
      case 'event':
        await commitPendingRecords();
        eventId = value.id;
        pendingEvent = await createEventRestorer(context, { ...value, landId });
        return;
      case 'pass':
        return pendingEvent?.addPass(value);
      case 'points':
        return pendingEvent?.addPoints(value);
      case 'find':
        if (pendingFinds.push(value) === FINDS_PER_BATCH) {
          await commitPendingRecords();
        }
    }
  };

  await readRecords(
    dependencies.files.fileSystem,
    backup.directory,
    importRecord,
    { ...options, isValidated: true },
  );
  await commitPendingRecords();
};

/** Adds the records that the phone lacks, in transactions that each leave a valid database. */
export const restoreRecords = async (
  { database, writeQueue }: ServiceContext,
  collaborators: Collaborators,
  backup: OpenBackup,
  options: TaskOptions,
): Promise<RestoredRecords> => {
  const result = {
    addedCounts: {
      lands: 0,
      boundaries: 0,
      events: 0,
      passes: 0,
      finds: 0,
      photos: 0,
    },
    divergedPassCount: 0,
    missingPhotoCount: 0,
    excessPhotoCount: 0,
  };
  // The backup is compared with the database, which must not lag behind the recorder.
  await writeQueue.commitWrites();
  // First, so that a find logged after an interrupted restore takes no number of the backup.
  await database.executeBatch([
    buildFindNumberReservation(backup.manifest.lastFindNumber),
  ]);
  const previousDuplicateCount = await countDuplicateFindNumbers(database);
  await collaborators.importer.runImport(session =>
    importRecords(
      { ...collaborators, database, session, backup, result },
      options,
    ),
  );
  return {
    ...result,
    duplicateNumberCount:
      (await countDuplicateFindNumbers(database)) - previousDuplicateCount,
  };
};
