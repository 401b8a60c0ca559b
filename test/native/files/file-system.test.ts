import fs from 'node:fs';
import {
  readTextSlices,
  writeTextFile,
} from '../../../services/files/text-files';
import { loadFileAdapters } from './file-modules';

describe.each(['android', 'ios'] as const)('on %s', platform => {
  it.each([0, 1, 2, 3])(
    'writes, copies and reads text whose characters span slices at offset %d',
    async offset => {
      const { fileSystem } = await loadFileAdapters(platform);
      const path = `${fileSystem.temporaryDirectory}/Find #1? 100% é.txt`;
      const text = 'a'.repeat(offset) + '🌾'.repeat(5000);
      await writeTextFile(fileSystem, path, writeText => writeText(text));
      await fileSystem.copyFile(path, `${path}.copy`);
      const slices: string[] = [];
      await readTextSlices(fileSystem, `${path}.copy`, slice => {
        slices.push(slice);
      });

      expect(fs.readFileSync(path, 'utf8')).toBe(text);
      expect(slices).toHaveLength(3);
      expect(slices.join('')).toBe(text);
    },
  );
});

it('reports the free space, and no size for a missing file', async () => {
  const { fileSystem } = await loadFileAdapters('ios');
  expect(await fileSystem.getFreeBytes()).toBe(5e9);
  expect(
    await fileSystem.getSizeBytes(`${fileSystem.photoDirectory}/a.jpg`),
  ).toBeNull();
});

it('deletes the files of an earlier process, and no other cache content', async () => {
  const { disk, createNativeFiles, writeLocalCopy, listCachePaths } =
    await loadFileAdapters('android');
  writeLocalCopy('swathmap-picked-file', 'partial copy');
  fs.mkdirSync(`${disk.cacheDirectory}/image_cache`);
  const { fileSystem } = createNativeFiles();
  await fileSystem.createDirectory(fileSystem.temporaryDirectory);

  await fileSystem.deleteStaleFiles();
  expect(listCachePaths()).toEqual([
    `${disk.cacheDirectory}/image_cache`,
    fileSystem.temporaryDirectory,
  ]);
});

it('sets the discard flag without creating a file', async () => {
  const { discardFlag, RNFSManager } = await loadFileAdapters('android');
  expect(await discardFlag.readValue()).toBe(false);
  for (const isSet of [false, true, false]) {
    RNFSManager.mkdir.mockClear();
    await discardFlag.writeValue(isSet);
    expect(await discardFlag.readValue()).toBe(isSet);
    expect(RNFSManager.mkdir).toHaveBeenCalledTimes(isSet ? 0 : 1);
  }
});
