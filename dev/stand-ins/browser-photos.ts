import { del, entries, set } from 'idb-keyval';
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
export const createBrowserPhotoStorage = (): PhotoStorage => {
  const uriByFileName = new Map<string, string>();
  return {
    importFile: async (temporaryUri, fileName) => {
      assertStorageWritable();
      await set(fileName, await (await fetch(temporaryUri)).blob());
      uriByFileName.set(fileName, temporaryUri);
    },
    deleteFile: fileName => del(fileName),
    listFileNames: async () => {
      const files = await entries<string, Blob>();
      for (const [fileName, blob] of files) {
        if (!uriByFileName.has(fileName)) {
          uriByFileName.set(fileName, URL.createObjectURL(blob));
        }
      }
      return files.map(([fileName]) => fileName);
    },
    getFileUri: fileName => uriByFileName.get(fileName) ?? '',
  };
};
