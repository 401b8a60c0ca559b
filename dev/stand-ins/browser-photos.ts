import { del, entries, get, keys, set } from 'idb-keyval';
import type {
  PhotoPicker,
  PhotoStorage,
  PickedPhoto,
} from '../../services/dependencies';
import { takeTemporaryFile } from '../files/memory-file-system';
import { assertStorageWritable } from './controls';
import { selectFiles } from './files/file-input';
import { temporaryFiles } from './files/temporary-files';

const readPhoto = async (file: File): Promise<PickedPhoto> => {
  const { width, height } = await createImageBitmap(file);
  return { temporaryUri: URL.createObjectURL(file), width, height };
};

/** A file input stands in for both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: async source => {
    const files = await selectFiles({
      accept: 'image/*',
      multiple: source === 'library',
    });
    return files.length === 0
      ? { status: 'canceled' }
      : { status: 'picked', photos: await Promise.all(files.map(readPhoto)) };
  },
};

export const readPhotoBytes = async (
  fileName: string,
): Promise<Uint8Array | undefined> => {
  const blob = await get<Blob>(fileName);
  return blob && new Uint8Array(await blob.arrayBuffer());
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
      const bytes = takeTemporaryFile(temporaryFiles, temporaryUri);
      const blob = bytes
        ? new Blob([bytes as BlobPart])
        : await (await fetch(temporaryUri)).blob();
      await set(fileName, blob);
      uriByFileName.set(fileName, URL.createObjectURL(blob));
    },
    deleteFile: fileName => del(fileName),
    listFileNames: () => keys<string>(),
    getFileUri: fileName => uriByFileName.get(fileName) ?? '',
  };
};
