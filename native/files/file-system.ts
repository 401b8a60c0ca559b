import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';
import type { FileSystem } from '../../services/files/file-dependencies';
import { getPhotoPath } from '../photo-storage';
import { deletePath } from './delete-path';
import { toFileUri } from './file-uri';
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
    getPhotoPath,
    getFileUri: toFileUri,
    getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
    getSizeBytes: async path =>
      (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null,
    createDirectory: path => RNFS.mkdir(path),
    // `read` depends on patches/react-native-fs on both platforms.
    readBytes: async (path, offset, length) =>
      Buffer.from(
        await RNFS.read(toStreamPath(path), length, offset, 'base64'),
        'base64',
      ),
    appendBytes: (path, bytes) =>
      RNFS.appendFile(
        toStreamPath(path),
        Buffer.from(bytes).toString('base64'),
        'base64',
      ),
    copyFile: (sourcePath, targetPath) =>
      RNFS.copyFile(toStreamPath(sourcePath), toStreamPath(targetPath)),
    deletePath,
  };
};
