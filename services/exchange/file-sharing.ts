import type {
  FileDependencies,
  SharedContent,
  TaskOptions,
} from '../files/file-dependencies';
import { createTemporaryDirectory } from '../files/temporary-directory';
import type { TemporaryDirectory } from '../files/temporary-directory';

/** The returned function shares what `writeFiles` creates. The files stay until the next share, for the recipient to read. */
export const createFileSharer = ({
  fileSystem,
  dialogs,
}: FileDependencies): ((
  options: TaskOptions,
  writeFiles: (directory: string) => Promise<SharedContent>,
) => Promise<void>) => {
  let sharedDirectory: TemporaryDirectory | null = null;
  return async ({ onProgress }, writeFiles) => {
    onProgress?.(0);
    await sharedDirectory?.deleteDirectory();
    const directory = await createTemporaryDirectory(fileSystem);
    try {
      await dialogs.shareContent(await writeFiles(directory.path));
      sharedDirectory = directory;
    } catch (error) {
      await directory.deleteDirectory();
      throw error;
    }
  };
};
