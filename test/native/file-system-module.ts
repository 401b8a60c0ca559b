import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const containerDirectories = [];

afterEach(() => {
  containerDirectories
    .splice(0)
    .forEach(directory => fs.rmSync(directory, { recursive: true }));
});

/** The native module of react-native-fs over a real directory, whose path needs URI encoding. */
export const createFileSystemModule = () => {
  const containerDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'swathmap é '),
  );
  containerDirectories.push(containerDirectory);
  const documentDirectory = path.join(containerDirectory, 'Documents');
  const temporaryDirectory = path.join(containerDirectory, 'tmp');
  fs.mkdirSync(temporaryDirectory);

  return {
    documentDirectory,
    listTemporaryFiles: () => fs.readdirSync(temporaryDirectory).sort(),
    createTemporaryFile: (fileName, content = '') => {
      const filePath = path.join(temporaryDirectory, fileName);
      fs.writeFileSync(filePath, content);
      return `file://${encodeURI(filePath)}`;
    },
    RNFSManager: {
      RNFSDocumentDirectoryPath: documentDirectory,
      RNFSTemporaryDirectoryPath: temporaryDirectory,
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
