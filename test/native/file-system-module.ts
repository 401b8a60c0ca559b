import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const containerDirectories = [];

afterAll(() => {
  containerDirectories
    .splice(0)
    .forEach(directory => fs.rmSync(directory, { recursive: true }));
});

/** The native module of react-native-fs over a real directory, whose path needs URI encoding. */
export const createFileSystemModule = (platform = 'ios') => {
  const containerDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'swathmap é '),
  );
  containerDirectories.push(containerDirectory);
  const documentDirectory = path.join(containerDirectory, 'Documents');
  const temporaryDirectory = path.join(containerDirectory, 'tmp');
  const cacheDirectory = path.join(containerDirectory, 'Caches');
  fs.mkdirSync(temporaryDirectory);
  fs.mkdirSync(cacheDirectory);
  // Android opens a stream through `Uri.parse("file://" + path)`.
  const resolveStreamPath = filePath =>
    platform === 'android' ? fileURLToPath(`file://${filePath}`) : filePath;

  return {
    documentDirectory,
    cacheDirectory,
    listTemporaryFiles: () => fs.readdirSync(temporaryDirectory).sort(),
    createTemporaryFile: (fileName, content = '') => {
      const filePath = path.join(temporaryDirectory, fileName);
      fs.writeFileSync(filePath, content);
      return `file://${encodeURI(filePath)}`;
    },
    RNFSManager: {
      RNFSDocumentDirectoryPath: documentDirectory,
      RNFSTemporaryDirectoryPath: temporaryDirectory,
      RNFSCachesDirectoryPath: cacheDirectory,
      getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 5e9 }),
      stat: filePath => fs.promises.stat(filePath),
      read: async (filePath, length, position) =>
        fs
          .readFileSync(resolveStreamPath(filePath))
          .toString('base64', position, position + length),
      writeFile: (filePath, base64) =>
        fs.promises.writeFile(resolveStreamPath(filePath), base64, 'base64'),
      appendFile: (filePath, base64) =>
        fs.promises.appendFile(resolveStreamPath(filePath), base64, 'base64'),
      copyFile: (sourcePath, targetPath) =>
        fs.promises.copyFile(
          resolveStreamPath(sourcePath),
          resolveStreamPath(targetPath),
        ),
      mkdir: jest.fn(directory =>
        fs.promises.mkdir(directory, { recursive: true }),
      ),
      moveFile: (sourcePath, targetPath) =>
        fs.promises.rename(sourcePath, targetPath),
      exists: async filePath => fs.existsSync(filePath),
      unlink: jest.fn(filePath =>
        fs.promises.rm(filePath, { recursive: true }),
      ),
      readDir: async directory =>
        fs
          .readdirSync(directory)
          .map(name => ({ name, path: path.join(directory, name) })),
    },
  };
};
