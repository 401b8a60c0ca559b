import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileDependencies } from '../../../services/files/file-dependencies';
import { createFileSystemModule } from '../file-system-module';
import { installNativeModules } from '../native-modules';

/** The adapters and their libraries' JavaScript, over mocked native modules. */
export const loadFileAdapters = async (platform: 'android' | 'ios') => {
  const disk = createFileSystemModule(platform);
  const modules = {
    RNFSManager: disk.RNFSManager,
    RNZipArchive: {
      zipFiles: jest.fn(),
      unzip: jest.fn(),
      listContents: jest.fn(),
      cancel: jest.fn(),
    },
    RNDocumentPicker: {
      pick: jest.fn(),
      keepLocalCopy: jest.fn(),
      saveDocument: jest.fn(async () => ({ uri: 'content://downloads/1' })),
      writeDocuments: jest.fn(async () => [{ uri: 'saved', error: null }]),
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn(async () => ({ success: false, dismissedAction: true })),
    },
  };
  installNativeModules(platform, modules);
  const createNativeFiles: () => FileDependencies =
    require('../../../native/files').createNativeFiles;
  const files = createNativeFiles();
  await files.fileSystem.createDirectory(files.fileSystem.temporaryDirectory);

  /** What `keepLocalCopy` does on both platforms. Returns the copy's URI. */
  const writeLocalCopy = (fileName: string, content: string): string => {
    const directory = path.join(disk.cacheDirectory, randomUUID());
    fs.mkdirSync(directory);
    fs.writeFileSync(path.join(directory, fileName), content);
    return pathToFileURL(path.join(directory, fileName)).href;
  };
  const listCachePaths = (): string[] =>
    fs
      .readdirSync(disk.cacheDirectory)
      .map(name => path.join(disk.cacheDirectory, name));

  return {
    ...files,
    ...modules,
    disk,
    createNativeFiles,
    writeLocalCopy,
    listCachePaths,
  };
};
