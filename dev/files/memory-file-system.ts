import { Buffer } from 'buffer';
import uuid from 'react-native-uuid';
import type { FileSystem } from '../../services/files/file-dependencies';
import {
  getBaseName,
  getParentDirectory,
  toFilePath,
} from '../../services/files/paths';

const PHOTO_DIRECTORY = '/photos';

export type MemoryDisk = {
  /** The temporary files, each as the chunks that were appended to it. */
  chunksByPath: Map<string, Uint8Array[]>;
  readPhoto: (fileName: string) => Promise<Uint8Array | undefined>;
  getFreeBytes: () => Promise<number>;
  assertWritable: () => void;
};

export type MemoryFileSystem = FileSystem & {
  readFile: (path: string) => Promise<Uint8Array>;
};

/** Deletes the temporary file at `uri`, if there is one, and returns its content. */
export const takeTemporaryFile = (
  chunksByPath: MemoryDisk['chunksByPath'],
  uri: string,
): Buffer | undefined => {
  const chunks = chunksByPath.get(toFilePath(uri));
  chunksByPath.delete(toFilePath(uri));
  return chunks && Buffer.concat(chunks);
};

/** The file system of the preview and of tests. */
export const createMemoryFileSystem = ({
  chunksByPath,
  readPhoto,
  getFreeBytes,
  assertWritable,
}: MemoryDisk): MemoryFileSystem => {
  const temporaryDirectory = `/temporary/${uuid.v4()}`;

  const findFile = async (path: string): Promise<Uint8Array | undefined> => {
    if (getParentDirectory(path) === PHOTO_DIRECTORY) {
      return readPhoto(getBaseName(path));
    }
    const chunks = chunksByPath.get(path);
    if (chunks && chunks.length > 1) {
      chunks.splice(0, chunks.length, Buffer.concat(chunks));
    }
    return chunks?.[0];
  };

  const readFile = async (path: string): Promise<Uint8Array> => {
    const bytes = await findFile(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return bytes;
  };

  const appendBytes = async (
    path: string,
    bytes: Uint8Array,
  ): Promise<void> => {
    assertWritable();
    const chunks = chunksByPath.get(path) ?? [];
    chunks.push(bytes);
    chunksByPath.set(path, chunks);
  };

  const deleteFiles = async (
    isSelected: (path: string) => boolean,
  ): Promise<void> =>
    [...chunksByPath.keys()]
      .filter(isSelected)
      .forEach(path => chunksByPath.delete(path));

  return {
    temporaryDirectory,
    deleteStaleFiles: () =>
      deleteFiles(path => !path.startsWith(temporaryDirectory)),
    photoDirectory: PHOTO_DIRECTORY,
    getFreeBytes,
    getSizeBytes: async path => (await findFile(path))?.length ?? null,
    createDirectory: async () => assertWritable(),
    readFile,
    readBase64: async (path, offset, length) =>
      Buffer.from(
        (await readFile(path)).subarray(offset, offset + length),
      ).toString('base64'),
    appendBase64: (path, base64) =>
      appendBytes(path, Buffer.from(base64, 'base64')),
    copyFile: async (sourcePath, targetPath) =>
      appendBytes(targetPath, await readFile(sourcePath)),
    deletePath: deletedPath =>
      deleteFiles(path => `${path}/`.startsWith(`${deletedPath}/`)),
  };
};
