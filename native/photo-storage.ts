import RNFS from 'react-native-fs';
import type { PhotoStorage } from '../services/dependencies';

const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/photos`;

const getFilePath = (fileName: string): string => {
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
    await RNFS.moveFile(
      decodeURIComponent(temporaryUri),
      getFilePath(fileName),
    );
  },
  deleteFile: async fileName => {
    const filePath = getFilePath(fileName);
    if (await RNFS.exists(filePath)) {
      await RNFS.unlink(filePath);
    }
  },
  listFileNames: async () => {
    await createPhotoDirectory();
    return RNFS.readdir(PHOTO_DIRECTORY);
  },
  getFileUri: fileName => `file://${encodeURI(getFilePath(fileName))}`,
};
