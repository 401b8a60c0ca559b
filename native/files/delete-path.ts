import RNFS from 'react-native-fs';

/** `unlink` is recursive, and rejects if `path` does not exist. */
export const deletePath = async (path: string): Promise<void> => {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
};
