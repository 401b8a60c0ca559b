import { countBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { RecordValue } from '../../formats/backup/version-1';
import type { Photo } from '../../models';
import { MAX_PHOTO_COUNT } from '../../models/find';
import { logFailure } from '../concurrency/background-tasks';
import { toFileUri } from '../files/paths';
import {
  buildFindInserts,
  readPhotos,
  readSavedFileNames,
} from '../storage/find-queries';
import { buildInserts } from '../storage/sql';
import { readStoredIds } from './backup-queries';
import type { RestoreContext } from './restore-context';

type FindRecord = RecordValue<'find'>;

/** Returns the rows and the files that the phone lacks. A stored photo can lack only its file. */
const planPhotos = async (
  { database, dependencies, backup, result }: RestoreContext,
  finds: FindRecord[],
): Promise<{ rows: Photo[]; fileNames: string[] }> => {
  const { fileSystem } = dependencies.files;
  const photos = finds.flatMap(find =>
    find.photos.map(({ fileName, ...fields }): Photo => ({
      ...fields,
      findId: find.id,
      localUri: fileName,
    })),
  );
  const rows: Photo[] = [];
  const fileNames: string[] = [];
  if (photos.length === 0) {
    return { rows, fileNames };
  }
  const storedIds = await readStoredIds(
    database,
    'photos',
    photos.map(({ id }) => id),
  );
  const savedFileNames = new Set(
    await readSavedFileNames(
      database,
      photos.map(({ localUri }) => localUri),
    ),
  );
  const countByFindId = countBy(
    await readPhotos(
      database,
      finds.map(({ id }) => id),
    ),
    photo => photo.findId,
  );

  for (const photo of photos) {
    const { id, findId, localUri } = photo;
    const hasRow = storedIds.has(id) || savedFileNames.has(localUri);
    const lacksFile =
      !hasRow ||
      (savedFileNames.has(localUri) &&
        (await fileSystem.getSizeBytes(
          `${fileSystem.photoDirectory}/${localUri}`,
        )) === null);
    const photoCount = countByFindId[findId] ?? 0;
    if (!lacksFile) {
      continue;
    }
    if (!backup.fileNames.has(localUri)) {
      result.missingPhotoCount += 1;
    } else if (hasRow) {
      fileNames.push(localUri);
    } else if (photoCount >= MAX_PHOTO_COUNT) {
      result.excessPhotoCount += 1;
    } else {
      countByFindId[findId] = photoCount + 1;
      fileNames.push(localUri);
      rows.push(photo);
    }
  }
  return { rows, fileNames };
};

/** Adds what the phone lacks of one batch of finds, in one transaction. `eventId` is stored. */
export const restoreFinds = (
  context: RestoreContext,
  eventId: string,
  finds: FindRecord[],
): Promise<void> =>
  context.photoFiles.mutex.runExclusive(async () => {
    const { database, dependencies, eventStore, backup, result } = context;
    const { photoStorage } = dependencies;
    const storedIds = await readStoredIds(
      database,
      'finds',
      finds.map(({ id }) => id),
    );
    const newFinds = finds.filter(({ id }) => !storedIds.has(id));
    const { rows, fileNames } = await planPhotos(context, finds);
    try {
      for (const fileName of fileNames) {
        // A killed restore can leave a file without a row, and iOS does not overwrite one.
        await photoStorage.deleteFile(fileName);
        await photoStorage.importFile(
          toFileUri(`${backup.directory}/${fileName}`),
          fileName,
        );
      }
      // The event may have moved to another land since the backup.
      const { landId } = await eventStore.requireEvent(eventId);
      const statements = [
        ...buildFindInserts(
          newFinds.map(find => ({
            ...omit(find, ['photos']),
            eventId,
            landId,
          })),
        ),
        ...buildInserts('photos', rows),
      ];
      if (statements.length > 0) {
        await database.executeBatch(statements);
      }
    } catch (error) {
      for (const fileName of fileNames) {
        await logFailure(
          `delete photo file ${fileName}`,
          photoStorage.deleteFile(fileName),
        );
      }
      throw error;
    }
    result.addedCounts.finds += newFinds.length;
    result.addedCounts.photos += fileNames.length;
  });
