import type { DraftPhoto, FindDraft } from '../../models';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import type { SqlStatement } from '../dependencies';
import type { ServiceContext } from '../service-context';
import {
  buildDraftDelete,
  buildDraftUpsert,
  readDraft,
} from '../storage/find-queries';
import type { PendingWrite } from '../storage/write-queue';
import type { PhotoFiles } from './photo-files';
import type { FindService } from './types';

/** The state of one Find form, from its first write to Save or Discard. */
export type OpenDraft = {
  /** The latest values, whose write may be pending. */
  values: FindDraft | null;
  /** Files of every version of `values`, including photos that the user has removed. */
  fileNames: Set<string>;
  isPickerOpen: boolean;
};

export type FindDrafts = Pick<FindService, 'storeDraft' | 'discardDraft'> & {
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
  isPickerOpen: false,
});

export const createFindDrafts = (
  { database, tasks, writeQueue }: ServiceContext,
  { mutex, deleteIfUnreferenced }: PhotoFiles,
): FindDrafts => {
  let openDraft = createOpenDraft();
  let pendingDeletion: PendingWrite | null = null;

  const trackFiles = (photos: DraftPhoto[] = []): void =>
    photos.forEach(photo => openDraft.fileNames.add(photo.localUri));

  /** Precedes each write of the draft's row. Resolves true if the row exists. */
  const prepareWrite = async (): Promise<boolean> => {
    writeQueue.dropWrites(write => write === pendingDeletion);
    const storedDraft = await readDraft(database);
    trackFiles(storedDraft?.photos);
    return storedDraft !== null;
  };

  const writeDraft = async (values: FindDraft | null): Promise<void> => {
    const isStored = await prepareWrite();
    if (values || isStored) {
      await database.executeBatch([
        values ? buildDraftUpsert(values) : buildDraftDelete(),
      ]);
    }
    trackFiles(values?.photos);
  };

  /** Returns the files that the draft has used. */
  const closeDraft = (): string[] => {
    const { fileNames } = openDraft;
    openDraft = createOpenDraft();
    return [...fileNames];
  };

  const writeLatestValues = coalesceCalls(
    () => writeDraft(openDraft.values),
    mutex,
  );

  return {
    getOpenDraft: () => openDraft,
    writeDraft,
    storeDraft: values => {
      openDraft.values = values;
      return writeLatestValues();
    },
    commitDraft: async (statements, replacedPhotos) => {
      await prepareWrite();
      await database.executeBatch([...statements, buildDraftDelete()]);
      trackFiles(replacedPhotos);
      await deleteIfUnreferenced(closeDraft());
    },
    discardDraft: async () => {
      let fileDeletion: Promise<void> | undefined;
      await mutex.runExclusive(async () => {
        const isStored = await prepareWrite();
        const fileNames = closeDraft();
        const deleteFiles = (): void => {
          fileDeletion = tasks.trackTask(
            'delete the files of a discarded draft',
            mutex.runExclusive(() => deleteIfUnreferenced(fileNames)),
          );
        };
        if (isStored) {
          // Queued, so that a deletion that fails on a full disk is retried.
          pendingDeletion = {
            eventId: null,
            statements: [buildDraftDelete()],
            onCommit: deleteFiles,
          };
          writeQueue.enqueueWrite(pendingDeletion);
        } else {
          deleteFiles();
        }
      });
      await writeQueue.flushWrites();
      await fileDeletion;
    },
  };
};
