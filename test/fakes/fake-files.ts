import { mapValues } from 'es-toolkit/object';
import { createMemoryDiscardFlag } from '../../dev/files/memory-discard-flag';
import {
  createMemoryFileSystem,
  takeTemporaryFile,
} from '../../dev/files/memory-file-system';
import type {
  Archiver,
  FileDependencies,
  FileDialogs,
  FileSystem,
} from '../../services/files/file-dependencies';
import { getBaseName } from '../../services/files/paths';
import type { FakeProcess } from './fake-process';

export type FakeFile = { name: string; bytes: Buffer; mimeType?: string };

type StorageControls = { isDiskFull: boolean; photoFiles: Map<string, string> };

/** Loads the zip library at the first call, because most tests make none. */
const createLazyArchiver = (fileSystem: FileSystem): Archiver => {
  const loadArchiver = (): Archiver =>
    require('../../dev/files/zip-archiver').createZipArchiver(fileSystem);
  return {
    createArchive: (...args) => loadArchiver().createArchive(...args),
    listEntries: (...args) => loadArchiver().listEntries(...args),
    extractArchive: (...args) => loadArchiver().extractArchive(...args),
  };
};

/** Temporary files, which outlive a process, and the user's responses to the file dialogs. */
export const createFakeFiles = (storage: StorageControls) => {
  const chunksByPath = new Map<string, Uint8Array[]>();
  const discardFlag = createMemoryDiscardFlag();
  const controls = {
    /** The files of the next picks. With none, the user cancels. */
    queuedPicks: [] as FakeFile[],
    cancelsSave: false,
    savedFiles: [] as FakeFile[],
    shares: [] as { files: FakeFile[]; text?: string }[],
    freeBytes: 10e9,
    /** Called before each write of a temporary file, which it can fail by throwing. */
    onFileWrite: () => {},
    listTemporaryPaths: () => [...chunksByPath.keys()],
  };

  const createDependencies = ({ guardCall }: FakeProcess): FileDependencies => {
    const guardMethods = <Methods extends object>(methods: Methods) =>
      mapValues(methods, method => guardCall(method as any)) as Methods;

    const { temporaryDirectory, photoDirectory, readFile, ...asyncMethods } =
      createMemoryFileSystem({
        chunksByPath,
        readPhoto: async fileName => {
          const content = storage.photoFiles.get(fileName);
          return content === undefined
            ? undefined
            : Buffer.from(content, 'latin1');
        },
        getFreeBytes: async () => controls.freeBytes,
        assertWritable: () => {
          controls.onFileWrite();
          if (storage.isDiskFull) {
            throw new Error('ENOSPC: no space left on device');
          }
        },
      });
    const fileSystem: FileSystem = {
      temporaryDirectory,
      photoDirectory,
      ...guardMethods(asyncMethods),
    };

    const readFakeFile = async (
      path: string,
      mimeType?: string,
    ): Promise<FakeFile> => {
      if (!path.startsWith(temporaryDirectory)) {
        throw new Error(`path must be in temporaryDirectory, received ${path}`);
      }
      return {
        name: getBaseName(path),
        bytes: Buffer.from(await readFile(path)),
        mimeType,
      };
    };

    const dialogs: FileDialogs = {
      pickFile: async (targetPath, onPicked) => {
        const file = controls.queuedPicks.shift();
        if (!file) {
          return null;
        }
        const pickedFile = { name: file.name, sizeBytes: file.bytes.length };
        await onPicked?.(pickedFile);
        await fileSystem.appendBase64(
          targetPath,
          file.bytes.toString('base64'),
        );
        return pickedFile;
      },
      saveFile: async (path, mimeType) => {
        if (!controls.cancelsSave) {
          controls.savedFiles.push(await readFakeFile(path, mimeType));
        }
        return !controls.cancelsSave;
      },
      shareContent: async ({ filePaths, mimeType, text }) => {
        const files = await Promise.all(
          filePaths.map(path => readFakeFile(path, mimeType)),
        );
        controls.shares.push({ files, text });
      },
    };

    return {
      fileSystem,
      archiver: createLazyArchiver(fileSystem),
      dialogs: guardMethods(dialogs),
      discardFlag: guardMethods(discardFlag),
    };
  };

  return {
    controls,
    createDependencies,
    takeTemporaryFile: (uri: string) =>
      takeTemporaryFile(chunksByPath, uri)?.toString('latin1'),
  };
};
