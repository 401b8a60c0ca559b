import { Buffer } from 'buffer';
import uuid from 'react-native-uuid';
import type { FileSystem } from '../../services/files/file-dependencies';
import { getBaseName, getParentDirectory } from '../../services/files/paths';

const PHOTO_DIRECTORY = '/photos';

export type MemoryDisk = {
  /** The temporary files, each as the chunks that were appended to it. */
  chunksByPath: Map<string, Uint8Array[]>;
  readPhoto: (fileName: string) => Promise<Uint8Array | undefined>;
  getFileUri: (path: string) => string;
  getFreeBytes: () => Promise<number>;
  assertWritable: () => void;
};

export type MemoryFileSystem = FileSystem & {
  readFile: (path: string) => Promise<Uint8Array>;
};

/** The file system of the preview and of tests. */
export const createMemoryFileSystem = ({
  chunksByPath,
  readPhoto,
  getFileUri,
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
    chunks.push(new Uint8Array(bytes));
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
    getPhotoPath: fileName => `${PHOTO_DIRECTORY}/${fileName}`,
    getFileUri,
    getFreeBytes,
    getSizeBytes: async path => (await findFile(path))?.length ?? null,
    createDirectory: async () => assertWritable(),
    readFile,
    readBytes: async (path, offset, length) =>
      (await readFile(path)).subarray(offset, offset + length),
    appendBytes,
    copyFile: async (sourcePath, targetPath) =>
      appendBytes(targetPath, await readFile(sourcePath)),
    deletePath: deletedPath =>
      deleteFiles(path => `${path}/`.startsWith(`${deletedPath}/`)),
  };
};
