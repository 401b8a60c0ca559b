import type { DraftPhoto, FindDraft, PhotoSource } from '../../models';
import { MAX_PHOTO_COUNT } from '../../models/find';
import type {
  Dependencies,
  PhotoPickResult,
  PickedPhoto,
} from '../dependencies';
import { isStorageFullError, logError } from '../errors';
import type { FindDrafts } from './find-drafts';
import type { PhotoFiles } from './photo-files';
import type { AddPhotosResult, FindService } from './types';

const reportCopyFailure = (error: unknown): AddPhotosResult['failure'] => {
  logError('add a photo to the draft', error);
  return isStorageFullError(error) ? 'storage-full' : 'copy-failed';
};

export const createPhotoAdder = (
  { permissionClient, photoPicker }: Dependencies,
  photoFiles: PhotoFiles,
  drafts: FindDrafts,
): FindService['addPhotos'] => {
  const pickPhotos = async (
    source: PhotoSource,
    maxCount: number,
  ): Promise<PhotoPickResult> => {
    try {
      return (await permissionClient.requestPhotoSource(source))
        ? await photoPicker.pickPhotos(source, maxCount)
        : { status: 'denied' };
    } catch (error) {
      logError(`open the photo source ${source}`, error);
      return { status: 'unavailable' };
    }
  };

  const importPhotos = async (
    initialValues: FindDraft,
    pickedPhotos: PickedPhoto[],
    source: PhotoSource,
  ): Promise<AddPhotosResult> => {
    const newPhotos: DraftPhoto[] = [];
    let failure: AddPhotosResult['failure'] = null;
    for (const pickedPhoto of pickedPhotos) {
      try {
        newPhotos.push(await photoFiles.importPhoto(pickedPhoto, source));
      } catch (error) {
        failure = reportCopyFailure(error);
      }
    }
    // The form stays editable while the picker prepares its results.
    const values = drafts.getOpenDraft().values ?? initialValues;
    const photos = [...values.photos, ...newPhotos];
    try {
      await drafts.writeDraft({ ...values, photos });
    } catch (error) {
      await photoFiles.deleteIfUnreferenced(
        newPhotos.map(photo => photo.localUri),
      );
      throw error;
    }
    return { photos, failure };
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
    const openDraft = drafts.getOpenDraft();
    await drafts.storeDraft(draft);
    const pickResult = await pickPhotos(source, maxCount);
    if (pickResult.status !== 'picked') {
      return {
        photos,
        failure: pickResult.status === 'canceled' ? null : pickResult.status,
      };
    }
    return photoFiles.mutex.runExclusive(async () => {
      if (drafts.getOpenDraft() !== openDraft) {
        return { photos, failure: null };
      }
      const result = await importPhotos(
        draft,
        pickResult.photos.slice(0, maxCount),
        source,
      );
      return pickResult.photos.length > maxCount && result.failure === null
        ? { ...result, failure: 'limit-reached' }
        : result;
    });
  };

  return async (draft, source) => {
    // Tracked per draft, because Android never responds for a picker whose task was removed.
    const openDraft = drafts.getOpenDraft();
    if (openDraft.isPickerOpen) {
      return { photos: draft.photos, failure: null };
    }
    openDraft.isPickerOpen = true;
    try {
      return await pickAndImportPhotos(draft, source);
    } catch (error) {
      return { photos: draft.photos, failure: reportCopyFailure(error) };
    } finally {
      openDraft.isPickerOpen = false;
    }
  };
};
