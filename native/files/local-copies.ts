import { keepLocalCopy } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { deletePath } from './delete-path';
import { getParentDirectory, toFilePath } from '../../services/files/paths';

/** `keepLocalCopy` writes to a new cache directory with a random name. This name identifies it. */
const LOCAL_COPY_NAME = 'swathmap-picked-file';

/** Includes the partial copy that a failure or a kill leaves. */
export const deleteLocalCopies = async (): Promise<void> => {
  for (const { path } of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
    if (await RNFS.exists(`${path}/${LOCAL_COPY_NAME}`)) {
      await deletePath(path);
    }
  }
};

export const copyPickedFile = async (
  uri: string,
  targetPath: string,
): Promise<void> => {
  try {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const copyPath = toFilePath(copy.localUri);
    await RNFS.moveFile(copyPath, targetPath);
    await deletePath(getParentDirectory(copyPath));
  } finally {
    await deleteLocalCopies();
  }
};
