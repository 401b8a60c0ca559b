import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createFileSystemModule } from './file-system-module';
import { installNativeModules } from './native-modules';

const loadStorage = () => {
  const fileSystem = createFileSystemModule();
  installNativeModules('ios', { RNFSManager: fileSystem.RNFSManager });
  return {
    ...fileSystem,
    storage: require('../../native/photo-storage').photoStorage,
  };
};

const loadStorageWithPhoto = async () => {
  const context = loadStorage();
  await context.storage.importFile(
    context.createTemporaryFile('100% coin.jpg', 'pixels'),
    'a.jpg',
  );
  return context;
};

const readUri = uri => fs.readFileSync(fileURLToPath(uri), 'utf8');

it('lists no files on a fresh install', async () => {
  expect(await loadStorage().storage.listFileNames()).toEqual([]);
});

it('imports a percent-encoded URI and removes the temporary file', async () => {
  const { storage, listTemporaryFiles } = await loadStorageWithPhoto();
  expect(await storage.listFileNames()).toEqual(['a.jpg']);
  expect(readUri(storage.getFileUri('a.jpg'))).toBe('pixels');
  expect(listTemporaryFiles()).toEqual([]);
});

it('excludes the photo directory from iOS backups', async () => {
  const { RNFSManager, documentDirectory } = await loadStorageWithPhoto();
  expect(RNFSManager.mkdir).toHaveBeenCalledWith(
    `${documentDirectory}/photos`,
    { NSURLIsExcludedFromBackupKey: true },
  );
});

it('rejects if the temporary file is missing', async () => {
  const { storage, documentDirectory } = loadStorage();
  await expect(
    storage.importFile(`file://${documentDirectory}/missing.jpg`, 'a.jpg'),
  ).rejects.toThrow('ENOENT');
  expect(await storage.listFileNames()).toEqual([]);
});

it('finds a photo after an update has moved the app container', async () => {
  const previousInstall = await loadStorageWithPhoto();
  const { storage, documentDirectory } = loadStorage();
  fs.renameSync(previousInstall.documentDirectory, documentDirectory);
  expect(readUri(storage.getFileUri('a.jpg'))).toBe('pixels');
});

it('deletes a file, and resolves if it is already deleted', async () => {
  const { storage } = await loadStorageWithPhoto();
  await storage.deleteFile('a.jpg');
  await storage.deleteFile('a.jpg');
  expect(await storage.listFileNames()).toEqual([]);
});

it.each(['', '.', '..', '../photos', '/'])(
  'rejects the deletion of %p',
  async fileName => {
    const { storage } = await loadStorageWithPhoto();
    await expect(storage.deleteFile(fileName)).rejects.toThrow(
      'fileName must name a file',
    );
    expect(await storage.listFileNames()).toEqual(['a.jpg']);
  },
);
