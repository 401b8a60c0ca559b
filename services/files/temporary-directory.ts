import uuid from 'react-native-uuid';
import { logFailure } from '../concurrency/background-tasks';
import type { FileSystem } from './file-dependencies';

export type TemporaryDirectory = {
  path: string;
  /** Never rejects: the next launch deletes a directory that remains. */
  deleteDirectory: () => Promise<void>;
};

export const createTemporaryDirectory = async (
  fileSystem: FileSystem,
): Promise<TemporaryDirectory> => {
  const path = `${fileSystem.temporaryDirectory}/${uuid.v4()}`;
  await fileSystem.createDirectory(path);
  return {
    path,
    deleteDirectory: async () => {
      await logFailure(`delete ${path}`, fileSystem.deletePath(path));
    },
  };
};
