import type { DraftPhoto, FindDraft, PhotoSource } from '../../models';
import { MAX_PHOTO_COUNT } from '../../models/find';
import type {
  Dependencies,
  PhotoPickResult,
  PickedPhoto,
  SqlStatement,
} from '../dependencies';
import type { ServiceContext } from '../service-context';
import {
  buildDraftDelete,
  buildDraftUpsert,
  readDraft,
} from '../storage/find-queries';
import type { AddPhotosResult, FindService } from './types';
import type { PhotoFiles } from './photo-files';

type FindDrafts = Pick<FindService, 'addPhotos' | 'storeDraft'> & {
  /**
   * Commits `statements` with the deletion of the stored draft, then deletes the files of the draft
   * and of `replacedPhotos` that are no longer referenced. The caller holds `PhotoFiles.mutex`.
   */
  closeDraft: (
    statements: SqlStatement[],
    replacedPhotos: DraftPhoto[],
  ) => Promise<void>;
};

export const createFindDrafts = (
  { database }: ServiceContext,
  { permissionClient, photoPicker }: Dependencies,
  photoFiles: PhotoFiles,
): FindDrafts => {
  /** Files of every version of the open draft, including photos that the user has removed. */
  const draftFileNames = new Set<string>();
  let closedDraftCount = 0;
  let isPickerOpen = false;

  const trackFiles = (photos: DraftPhoto[] = []): void =>
    photos.forEach(photo => draftFileNames.add(photo.localUri));

  const writeDraft = async (draft: FindDraft): Promise<void> => {
    trackFiles((await readDraft(database))?.photos);
    await database.executeBatch([buildDraftUpsert(draft)]);
  };

  const storeDraft = (draft: FindDraft): Promise<void> =>
    photoFiles.mutex.runExclusive(() => writeDraft(draft));

  const pickPhotos = async (
    source: PhotoSource,
    maxCount: number,
  ): Promise<PhotoPickResult> => {
    try {
      return (await permissionClient.requestPhotoSource(source))
        ? await photoPicker.pickPhotos(source, maxCount)
        : { status: 'denied' };
    } catch {
      return { status: 'unavailable' };
    }
  };

  const importPhotos = async (
    draft: FindDraft,
    pickedPhotos: PickedPhoto[],
    source: PhotoSource,
  ): Promise<DraftPhoto[]> => {
    const newPhotos: DraftPhoto[] = [];
    for (const pickedPhoto of pickedPhotos) {
      const photo = await photoFiles.importPhoto(pickedPhoto, source);
      if (photo) {
        newPhotos.push(photo);
      }
    }
    try {
      await writeDraft({ ...draft, photos: [...draft.photos, ...newPhotos] });
      return newPhotos;
    } catch (error) {
      await photoFiles.deleteIfUnreferenced(
        newPhotos.map(photo => photo.localUri),
      );
      throw error;
    }
  };

  const pickAndImportPhotos = async (
    draft: FindDraft,
    source: PhotoSource,
  ): Promise<AddPhotosResult> => {
    const { photos } = draft;
    const maxCount = MAX_PHOTO_COUNT - photos.length;
    if (maxCount <= 0) {
      return { photos, failure: 'limit-reached' };
    }
    const closedCountAtStart = closedDraftCount;
    await storeDraft(draft);
    const result = await pickPhotos(source, maxCount);
    if (result.status !== 'picked') {
      return {
        photos,
        failure: result.status === 'cancelled' ? null : result.status,
      };
    }
    return photoFiles.mutex.runExclusive(async () => {
      if (closedDraftCount !== closedCountAtStart) {
        return { photos, failure: null };
      }
      const acceptedPhotos = result.photos.slice(0, maxCount);
      const newPhotos = await importPhotos(draft, acceptedPhotos, source);
      const limitFailure =
        result.photos.length > maxCount ? 'limit-reached' : null;
      return {
        photos: [...photos, ...newPhotos],
        failure:
          newPhotos.length < acceptedPhotos.length
            ? 'copy-failed'
            : limitFailure,
      };
    });
  };

  return {
    storeDraft,
    addPhotos: async (draft, source) => {
      if (isPickerOpen) {
        return { photos: draft.photos, failure: null };
      }
      isPickerOpen = true;
      try {
        return await pickAndImportPhotos(draft, source);
      } catch {
        // The draft could not be stored, so a photo could not be kept either.
        return { photos: draft.photos, failure: 'copy-failed' };
      } finally {
        isPickerOpen = false;
      }
    },
    closeDraft: async (statements, replacedPhotos) => {
      const storedDraft = await readDraft(database);
      // Cancelling a form that stored no draft needs no write, so it works on a full disk.
      if (storedDraft || statements.length > 0) {
        await database.executeBatch([...statements, buildDraftDelete()]);
      }
      closedDraftCount += 1;
      // Android never answers for a picker whose task was removed.
      isPickerOpen = false;
      trackFiles(storedDraft?.photos);
      trackFiles(replacedPhotos);
      await photoFiles.deleteIfUnreferenced([...draftFileNames]);
      draftFileNames.clear();
    },
  };
};
