import { chunk } from 'es-toolkit/array';
import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import type { DraftPhoto, PhotoSource } from '../../models';
import { toTimestamp } from '../../models/timestamp';
import type { PhotoStorage, PickedPhoto } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { readDraft, readSavedFileNames } from '../storage/find-queries';
import { SMALL_ROW_PAGE_SIZE } from '../storage/sql';

/** A file exists before its row is inserted, and is deleted only once no row refers to it. */
export type PhotoFiles = {
  /** Held from a copy to the commit of its row, and during every deletion. */
  mutex: Mutex;
  /** Rejects, leaving no file, if the copy fails. */
  importPhoto: (photo: PickedPhoto, source: PhotoSource) => Promise<DraftPhoto>;
  /** Never rejects: the next launch deletes a file that remains. The caller holds `mutex`. */
  deleteIfUnreferenced: (fileNames: string[]) => Promise<void>;
  /** Applies `deleteIfUnreferenced` to the whole photo directory. */
  deleteOrphanedFiles: () => Promise<void>;
};

export const createPhotoFiles = (
  { database, clock, tasks }: ServiceContext,
  photoStorage: PhotoStorage,
): PhotoFiles => {
  const mutex = new Mutex();

  const deleteFile = (fileName: string): Promise<void> =>
    tasks.trackTask(
      `delete photo file ${fileName}`,
      photoStorage.deleteFile(fileName),
    );

  const deleteUnreferencedFiles = async (
    fileNames: string[],
  ): Promise<void> => {
    const draft = await readDraft(database);
    const draftFileNames = draft?.photos.map(photo => photo.localUri) ?? [];
    for (const page of chunk(fileNames, SMALL_ROW_PAGE_SIZE)) {
      const savedFileNames = await readSavedFileNames(database, page);
      const referencedNames = new Set([...draftFileNames, ...savedFileNames]);
      for (const fileName of page.filter(name => !referencedNames.has(name))) {
        await deleteFile(fileName);
      }
    }
  };

  return {
    mutex,
    importPhoto: async ({ temporaryUri, width, height }, source) => {
      const id = uuid.v4();
      const extension = /\.\w{3,4}$/.exec(temporaryUri)?.[0] ?? '.jpg';
      const localUri = id + extension.toLowerCase();
      try {
        await photoStorage.importFile(temporaryUri, localUri);
      } catch (error) {
        await deleteFile(localUri);
        throw error;
      }
      const addedAt = toTimestamp(clock.getTimeMs());
      return { id, localUri, width, height, source, addedAt };
    },
    deleteIfUnreferenced: fileNames =>
      tasks.trackTask(
        'delete unreferenced photo files',
        deleteUnreferencedFiles(fileNames),
      ),
    deleteOrphanedFiles: () =>
      tasks.trackTask(
        'delete orphaned photo files',
        mutex.runExclusive(async () =>
          deleteUnreferencedFiles(await photoStorage.listFileNames()),
        ),
      ),
  };
};
