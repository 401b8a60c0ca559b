import { appendBytes } from '../../../services/files/binary-files';
import type { FileDependencies } from '../../../services/files/file-dependencies';
import { getBaseName } from '../../../services/files/paths';
import { createMemoryFileSystem } from '../../files/memory-file-system';
import { createZipArchiver } from '../../files/zip-archiver';
import { readPhotoBytes } from '../browser-photos';
import { assertStorageWritable } from '../controls';
import { selectFiles } from './file-input';
import { temporaryFiles } from './temporary-files';

const SHARED_TEXT_FILE_NAME = 'shared-text.txt';
const DISCARD_FLAG_KEY = 'swathmap-draft-discarded';

const downloadFile = (
  fileName: string,
  content: Uint8Array | string,
  mimeType?: string,
): void => {
  const href = URL.createObjectURL(
    new Blob([content as BlobPart], { type: mimeType }),
  );
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  URL.revokeObjectURL(href);
};

/** Temporary files are in memory. Saving and sharing are downloads. */
export const createBrowserFiles = (): FileDependencies => {
  const fileSystem = createMemoryFileSystem({
    chunksByPath: temporaryFiles,
    readPhoto: readPhotoBytes,
    getFreeBytes: async () => {
      const { quota = Infinity, usage = 0 } =
        await navigator.storage.estimate();
      return quota - usage;
    },
    assertWritable: assertStorageWritable,
  });

  const saveFile = async (
    path: string,
    mimeType?: string,
  ): Promise<boolean> => {
    downloadFile(getBaseName(path), await fileSystem.readFile(path), mimeType);
    return true;
  };

  return {
    fileSystem,
    archiver: createZipArchiver(fileSystem),
    discardFlag: {
      readValue: async () => localStorage.getItem(DISCARD_FLAG_KEY) === 'true',
      writeValue: async isSet =>
        localStorage.setItem(DISCARD_FLAG_KEY, String(isSet)),
    },
    dialogs: {
      pickFile: async (targetPath, onPicked) => {
        const [file] = await selectFiles();
        if (!file) {
          return null;
        }
        const pickedFile = { name: file.name, sizeBytes: file.size };
        await onPicked?.(pickedFile);
        await appendBytes(
          fileSystem,
          targetPath,
          new Uint8Array(await file.arrayBuffer()),
        );
        return pickedFile;
      },
      saveFile,
      shareContent: async ({ filePaths, mimeType, text }) => {
        if (text !== undefined) {
          downloadFile(SHARED_TEXT_FILE_NAME, text, 'text/plain');
        }
        for (const path of filePaths) {
          await saveFile(path, mimeType);
        }
      },
    },
  };
};
