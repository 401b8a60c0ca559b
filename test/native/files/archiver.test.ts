import { emitNativeEvent, flushPromises } from '../native-modules';
import { loadFileAdapters } from './file-modules';

const emitProgress = (fractions: number[]) =>
  fractions.forEach(progress =>
    emitNativeEvent('zipArchiveProgressEvent', { progress }),
  );

it('derives zip progress from the number of events, whose values Android reports as 1', async () => {
  const { archiver, RNZipArchive } = await loadFileAdapters('android');
  RNZipArchive.zipFiles.mockImplementation(async () =>
    emitProgress([0, 1, 1, 1]),
  );
  const onProgress = jest.fn();
  await archiver.createArchive(['/a', '/b'], '/c.zip', { onProgress });
  emitProgress([0.3]);

  expect(RNZipArchive.zipFiles).toHaveBeenCalledWith(['/a', '/b'], '/c.zip', 1);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1, 1]);
});

it('after an abort, rejects only when the native worker has stopped', async () => {
  const { archiver, RNZipArchive } = await loadFileAdapters('ios');
  let rejectUnzip;
  RNZipArchive.unzip.mockReturnValue(
    new Promise((_resolve, reject) => (rejectUnzip = reject)),
  );
  const controller = new AbortController();
  const onRejected = jest.fn();
  archiver
    .extractArchive('/c.zip', '/output', { signal: controller.signal })
    .catch(onRejected);
  await flushPromises();
  controller.abort();
  await flushPromises();
  expect(RNZipArchive.cancel).toHaveBeenCalledWith();
  expect(onRejected).not.toHaveBeenCalled();

  rejectUnzip(new Error('Operation cancelled'));
  await flushPromises();
  expect(onRejected.mock.lastCall[0].name).toBe('CancellationError');
});

it('lists uncompressed sizes, and passes on a failed extraction', async () => {
  const { archiver, RNZipArchive } = await loadFileAdapters('ios');
  RNZipArchive.listContents.mockResolvedValue([
    {
      path: 'a',
      size: 9,
      compressedSize: 4,
      isDirectory: false,
      isEncrypted: true,
    },
  ]);
  RNZipArchive.unzip.mockRejectedValue(new Error('failed to read zip entry'));
  expect(await archiver.listEntries('/c.zip')).toEqual([
    { path: 'a', sizeBytes: 9, isEncrypted: true },
  ]);
  await expect(
    archiver.extractArchive('/c.zip', '/output', {}),
  ).rejects.toThrow('failed to read');
});

it('passes the selected entries to the native module, or null for all', async () => {
  const { archiver, RNZipArchive } = await loadFileAdapters('android');
  RNZipArchive.unzip.mockResolvedValue('/output');
  await archiver.extractArchive('/c.zip', '/output', {});
  await archiver.extractArchive('/c.zip', '/output', { entryPaths: ['a'] });
  expect(RNZipArchive.unzip.mock.calls).toEqual([
    ['/c.zip', '/output', 'UTF-8', null],
    ['/c.zip', '/output', 'UTF-8', ['a']],
  ]);
});
