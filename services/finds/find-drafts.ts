import type { DraftPhoto, FindDraft } from '../../models';
import { logFailure } from '../concurrency/background-tasks';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import type { Database, SqlStatement } from '../dependencies';
import { logError } from '../errors';
import type { DiscardFlag } from '../files/file-dependencies';
import {
  buildDraftDelete,
  buildDraftUpsert,
  readDraft,
} from '../storage/find-queries';
import type { PhotoFiles } from './photo-files';
import type { FindService } from './types';

/** The state of one Find form, from its first write to Save or Discard. */
type OpenDraft = {
  /** The latest values, whose write may be pending. */
  values: FindDraft | null;
  /** Files of every version of `values`, including photos that the user has removed. */
  fileNames: Set<string>;
  isDiscardFlagCleared: boolean;
  isPickerOpen: boolean;
};

export type FindDrafts = Pick<
  FindService,
  'storeDraft' | 'getStoredDraft' | 'discardDraft'
> & {
  /** A different object after each Save or Discard. */
  getOpenDraft: () => OpenDraft;
  /** Stores `values` at once. The caller holds `PhotoFiles.mutex`. */
  writeDraft: (values: FindDraft) => Promise<void>;
  /**
   * Commits `statements` with the deletion of the stored draft, then deletes the files of the draft
   * and of `replacedPhotos` that are no longer referenced. The caller holds `PhotoFiles.mutex`.
   */
  commitDraft: (
    statements: SqlStatement[],
    replacedPhotos: DraftPhoto[],
  ) => Promise<void>;
};

const createOpenDraft = (): OpenDraft => ({
  values: null,
  fileNames: new Set(),
  isDiscardFlagCleared: false,
  isPickerOpen: false,
});

export const createFindDrafts = (
  database: Database,
  discardFlag: DiscardFlag,
  { mutex, deleteIfUnreferenced }: PhotoFiles,
): FindDrafts => {
  let openDraft = createOpenDraft();

  const trackFiles = (photos: DraftPhoto[] = []): void =>
    photos.forEach(photo => openDraft.fileNames.add(photo.localUri));

  /** Precedes each write of the draft's row. Resolves true if the row exists. */
  const trackStoredFiles = async (): Promise<boolean> => {
    const storedDraft = await readDraft(database);
    trackFiles(storedDraft?.photos);
    return storedDraft !== null;
  };

  const writeDraft = async (values: FindDraft): Promise<void> => {
    await trackStoredFiles();
    await database.executeBatch([buildDraftUpsert(values)]);
    if (!openDraft.isDiscardFlagCleared) {
      await discardFlag.writeValue(false);
      openDraft.isDiscardFlagCleared = true;
    }
  };

  const deleteDraft = async (): Promise<void> => {
    try {
      if (await trackStoredFiles()) {
        await database.executeBatch([buildDraftDelete()]);
      }
    } catch (error) {
      logError('delete the find draft', error);
      openDraft.isDiscardFlagCleared = false;
      await discardFlag.writeValue(true);
    }
  };

  const closeDraft = (): Promise<void> => {
    const { fileNames } = openDraft;
    openDraft = createOpenDraft();
    return deleteIfUnreferenced([...fileNames]);
  };

  const discardDraft = (): Promise<void> =>
    mutex.runExclusive(() => deleteDraft().finally(closeDraft));

  const writeLatestValues = coalesceCalls(
    () => (openDraft.values ? writeDraft(openDraft.values) : deleteDraft()),
    mutex,
  );

  return {
    getOpenDraft: () => openDraft,
    writeDraft,
    discardDraft,
    storeDraft: values => {
      openDraft.values = values;
      return writeLatestValues();
    },
    getStoredDraft: async () => {
      const storedDraft = await readDraft(database);
      if (storedDraft && (await discardFlag.readValue())) {
        await logFailure('discard the find draft', discardDraft());
        return null;
      }
      return storedDraft;
    },
    commitDraft: async (statements, replacedPhotos) => {
      await trackStoredFiles();
      await database.executeBatch([...statements, buildDraftDelete()]);
      trackFiles(replacedPhotos);
      await closeDraft();
    },
  };
};
