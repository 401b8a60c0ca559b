import type {
  FileDependencies,
  SharedContent,
} from '../files/file-dependencies';
import { createTemporaryDirectory } from '../files/temporary-directory';
import type { TemporaryDirectory } from '../files/temporary-directory';
import type { ShareOptions } from './types';

/** The returned function shares what `writeFiles` creates. The files stay until the next share, for the recipient to read. */
export const createFileSharer = ({
  fileSystem,
  dialogs,
}: FileDependencies): ((
  options: ShareOptions,
  writeFiles: (directory: string) => Promise<SharedContent>,
) => Promise<void>) => {
  let sharedDirectory: TemporaryDirectory | null = null;
  return async ({ onProgress, onPrepared }, writeFiles) => {
    onProgress?.(0);
    await sharedDirectory?.deleteDirectory();
    const directory = await createTemporaryDirectory(fileSystem);
    try {
      const content = await writeFiles(directory.path);
      sharedDirectory = directory;
      await onPrepared?.();
      await dialogs.shareContent(content);
    } catch (error) {
      await directory.deleteDirectory();
      throw error;
    }
  };
};
