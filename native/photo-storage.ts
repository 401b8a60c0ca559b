import RNFS from 'react-native-fs';
import type { PhotoStorage } from '../services/dependencies';
import { deletePath } from './files/delete-path';
import { toFilePath, toFileUri } from '../services/files/paths';

export const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/photos`;

const getPhotoPath = (fileName: string): string => {
  // `unlink` is recursive, so a name that resolves to a directory would delete every photo.
  if (['', '.', '..'].includes(fileName) || fileName.includes('/')) {
    throw new Error(
      `fileName must name a file in the photo directory, received "${fileName}"`,
    );
  }
  return `${PHOTO_DIRECTORY}/${fileName}`;
};

/** Succeeds if the directory exists. */
const createPhotoDirectory = (): Promise<void> =>
  RNFS.mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });

export const photoStorage: PhotoStorage = {
  importFile: async (temporaryUri, fileName) => {
    await createPhotoDirectory();
    // The library strips `file://` but does not decode the rest.
    await RNFS.moveFile(toFilePath(temporaryUri), getPhotoPath(fileName));
  },
  deleteFile: async fileName => deletePath(getPhotoPath(fileName)),
  listFileNames: async () => {
    await createPhotoDirectory();
    return RNFS.readdir(PHOTO_DIRECTORY);
  },
  getFileUri: fileName => toFileUri(getPhotoPath(fileName)),
};
