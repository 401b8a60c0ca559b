import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type {
  FileDependencies,
  FileSystem,
} from '../../services/files/file-dependencies';
import { createMemoryDiscardFlag } from './memory-discard-flag';
import { createZipArchiver } from './zip-archiver';

export type NodeFileOptions = {
  /** Holds `temporary/` and `photos/`. The caller creates and deletes it. */
  rootDirectory: string;
  /** The file that the user picks. Without one, the pick is canceled. */
  getPickedPath?: () => string;
  /** Where a saved or shared file is copied. Without one, the dialog is canceled. */
  getOutputPath?: (fileName: string) => string;
};

const createNodeFileSystem = (rootDirectory: string): FileSystem => {
  const temporaryRoot = path.join(rootDirectory, 'temporary');
  const processId = randomUUID();
  const createDirectory = async (directory: string): Promise<void> => {
    await fs.mkdir(directory, { recursive: true });
  };
  const deletePath = (deletedPath: string): Promise<void> =>
    fs.rm(deletedPath, { recursive: true, force: true });
  const getSizeBytes = async (filePath: string): Promise<number | null> =>
    statSync(filePath, { throwIfNoEntry: false })?.size ?? null;

  return {
    temporaryDirectory: path.join(temporaryRoot, processId),
    deleteStaleFiles: async () => {
      const names =
        (await getSizeBytes(temporaryRoot)) === null
          ? []
          : await fs.readdir(temporaryRoot);
      for (const name of names.filter(candidate => candidate !== processId)) {
        await deletePath(path.join(temporaryRoot, name));
      }
    },
    photoDirectory: path.join(rootDirectory, 'photos'),
    getFreeBytes: async () => {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    getSizeBytes,
    createDirectory,
    readBase64: async (filePath, offset, length) => {
      const file = await fs.open(filePath);
      try {
        return (
          await file.read(Buffer.alloc(length), 0, length, offset)
        ).buffer.toString('base64');
      } finally {
        await file.close();
      }
    },
    appendBase64: (filePath, base64) =>
      fs.appendFile(filePath, base64, 'base64'),
    copyFile: (sourcePath, targetPath) => fs.copyFile(sourcePath, targetPath),
    deletePath,
  };
};

/** Real files, with the user's responses to the dialogs given as options. */
export const createNodeFiles = ({
  rootDirectory,
  getPickedPath,
  getOutputPath,
}: NodeFileOptions): FileDependencies => {
  const fileSystem = createNodeFileSystem(rootDirectory);
  const saveFile = async (filePath: string): Promise<boolean> => {
    if (getOutputPath) {
      await fs.copyFile(filePath, getOutputPath(path.basename(filePath)));
    }
    return getOutputPath !== undefined;
  };

  return {
    fileSystem,
    archiver: createZipArchiver(fileSystem),
    discardFlag: createMemoryDiscardFlag(),
    dialogs: {
      pickFile: async (targetPath, onPicked) => {
        const pickedPath = getPickedPath?.();
        if (pickedPath === undefined) {
          return null;
        }
        const file = {
          name: path.basename(pickedPath),
          sizeBytes: (await fs.stat(pickedPath)).size,
        };
        await onPicked?.(file);
        await fs.copyFile(pickedPath, targetPath);
        return file;
      },
      saveFile,
      shareContent: async ({ filePaths }) => {
        await Promise.all(filePaths.map(saveFile));
      },
    },
  };
};
