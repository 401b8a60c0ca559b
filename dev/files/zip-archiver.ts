import { Reader, ZipReader, ZipWriter } from '@zip.js/zip.js';
import type { Entry } from '@zip.js/zip.js';
import { appendBytes, readBytes } from '../../services/files/binary-files';
import { throwIfAborted } from '../../services/concurrency/cancellation';
import type {
  Archiver,
  FileSystem,
} from '../../services/files/file-dependencies';
import { getBaseName, getParentDirectory } from '../../services/files/paths';

const ZIP_OPTIONS = {
  useWebWorkers: false,
  checkSignature: true,
  // The native library also lists unsafe paths, and rejects them only on extraction.
  filenameValidation: 'tolerant',
} as const;

class PathReader extends Reader<string> {
  private readonly fileSystem: FileSystem;
  private readonly path: string;

  constructor(fileSystem: FileSystem, path: string, sizeBytes: number) {
    super(path);
    this.fileSystem = fileSystem;
    this.path = path;
    this.size = sizeBytes;
  }

  override async readUint8Array(
    offset: number,
    maxLength: number,
  ): Promise<Uint8Array> {
    const length = Math.min(maxLength, this.size - offset);
    return length > 0
      ? new Uint8Array(
          await readBytes(this.fileSystem, this.path, offset, length),
        )
      : new Uint8Array();
  }
}

/** Reads and writes real zip files on any `FileSystem`. */
export const createZipArchiver = (fileSystem: FileSystem): Archiver => {
  const openReader = async (path: string): Promise<PathReader> => {
    const sizeBytes = await fileSystem.getSizeBytes(path);
    if (sizeBytes === null) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return new PathReader(fileSystem, path, sizeBytes);
  };

  const openWriter = (path: string): WritableStream<Uint8Array> =>
    new WritableStream({
      start: () => appendBytes(fileSystem, path, new Uint8Array()),
      write: bytes => appendBytes(fileSystem, path, bytes),
    });

  const readEntries = async (archivePath: string): Promise<Entry[]> =>
    new ZipReader(await openReader(archivePath), ZIP_OPTIONS).getEntries();

  return {
    createArchive: async (filePaths, archivePath, { signal, onProgress }) => {
      const writer = new ZipWriter(openWriter(archivePath), ZIP_OPTIONS);
      for (const [index, path] of filePaths.entries()) {
        throwIfAborted(signal);
        await writer.add(getBaseName(path), await openReader(path));
        onProgress?.((index + 1) / filePaths.length);
      }
      await writer.close();
    },
    listEntries: async archivePath =>
      (await readEntries(archivePath)).map(entry => ({
        path: entry.filename,
        sizeBytes: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      })),
    extractArchive: async (
      archivePath,
      targetDirectory,
      { signal, onProgress, entryPaths },
    ) => {
      const entries = (await readEntries(archivePath)).filter(
        ({ filename }) => entryPaths?.includes(filename) ?? true,
      );
      for (const [index, entry] of entries.entries()) {
        throwIfAborted(signal);
        if (entry.filename.split('/').includes('..')) {
          throw new Error(`Entry ${entry.filename} is outside targetDirectory`);
        }
        if (!entry.directory) {
          const path = `${targetDirectory}/${entry.filename}`;
          await fileSystem.createDirectory(getParentDirectory(path));
          await entry.getData(openWriter(path));
        }
        onProgress?.((index + 1) / entries.length);
      }
    },
  };
};
