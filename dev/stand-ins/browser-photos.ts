import { del, entries, keys, set } from 'idb-keyval';
import type {
  PhotoPicker,
  PhotoStorage,
  PickedPhoto,
} from '../../services/dependencies';
import { assertStorageWritable } from './controls';

const selectFiles = (isMultiple: boolean): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: isMultiple,
      hidden: true,
    });
    const resolveFiles = (): void => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    document.body.append(input);
    input.click();
  });

const readPhoto = async (file: File): Promise<PickedPhoto> => {
  const { width, height } = await createImageBitmap(file);
  return { temporaryUri: URL.createObjectURL(file), width, height };
};

/** A file input stands in for both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: async source => {
    const files = await selectFiles(source === 'library');
    return files.length === 0
      ? { status: 'cancelled' }
      : { status: 'picked', photos: await Promise.all(files.map(readPhoto)) };
  },
};

/** Stores each photo as a blob in IndexedDB. */
export const createBrowserPhotoStorage = async (): Promise<PhotoStorage> => {
  const uriByFileName = new Map(
    (await entries<string, Blob>()).map(([fileName, blob]) => [
      fileName,
      URL.createObjectURL(blob),
    ]),
  );
  return {
    importFile: async (temporaryUri, fileName) => {
      assertStorageWritable();
      await set(fileName, await (await fetch(temporaryUri)).blob());
      uriByFileName.set(fileName, temporaryUri);
    },
    deleteFile: fileName => del(fileName),
    listFileNames: () => keys<string>(),
    getFileUri: fileName => uriByFileName.get(fileName) ?? '',
  };
};
