import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';
import type { FileSystem } from '../../services/files/file-dependencies';
import { PHOTO_DIRECTORY } from '../photo-storage';
import { deletePath } from './delete-path';
import { toFileUri } from '../../services/files/paths';
import { deleteLocalCopies } from './local-copies';

const TEMPORARY_PREFIX = 'swathmap-temporary-';

/** Android opens a stream by parsing the path as a URI, in which `#`, `?` and `%` are syntax. */
const toStreamPath = (path: string): string =>
  Platform.OS === 'android' ? toFileUri(path) : path;

export const createFileSystem = (): FileSystem => {
  const temporaryName = TEMPORARY_PREFIX + uuid.v4();
  return {
    // The FileProvider of react-native-share serves no other private directory.
    temporaryDirectory: `${RNFS.CachesDirectoryPath}/${temporaryName}`,
    deleteStaleFiles: async () => {
      await deleteLocalCopies();
      for (const { name, path } of await RNFS.readDir(
        RNFS.CachesDirectoryPath,
      )) {
        if (name.startsWith(TEMPORARY_PREFIX) && name !== temporaryName) {
          await deletePath(path);
        }
      }
    },
    photoDirectory: PHOTO_DIRECTORY,
    getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
    getSizeBytes: async path =>
      (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null,
    createDirectory: path => RNFS.mkdir(path),
    // `read` depends on patches/react-native-fs on both platforms.
    readBase64: (path, offset, length) =>
      RNFS.read(toStreamPath(path), length, offset, 'base64'),
    appendBase64: (path, base64) =>
      RNFS.appendFile(toStreamPath(path), base64, 'base64'),
    copyFile: (sourcePath, targetPath) =>
      RNFS.copyFile(toStreamPath(sourcePath), toStreamPath(targetPath)),
    deletePath,
  };
};
