import { mapKeys, omit } from 'es-toolkit/object';
import {
  MANIFEST_FILE_NAME,
  RECORDS_FILE_NAME,
} from '../../../formats/backup/version-1';
import { createTestApp } from '../test-app';
import type { TestApp } from '../test-app';
import {
  createEmptyApp,
  readUserData,
  restoreBackup,
  saveBackup,
  unzipFiles,
  zipFiles,
} from './support';
import type { ArchiveFiles } from './support';

let source: TestApp;
let target: TestApp;
let archive: Buffer;
/** The records are a land, an event, a pass, its points and a find, on lines 1 to 5. */
let files: ArchiveFiles;

beforeEach(async () => {
  source = await createTestApp();
  await source.recordLine([0, 0], [4, 0]);
  await source.saveFindWithPhotos(1);
  archive = await saveBackup(source);
  files = await unzipFiles(archive);
  target = await createEmptyApp();
});

const replaceText = (
  fileName: string,
  pattern: string | RegExp,
  replacement: string,
) =>
  zipFiles({
    ...files,
    [fileName]: files[fileName].replace(pattern, replacement),
  });

const expectFailure = async (bytes: Buffer, failure: object) => {
  const onWrite = jest.fn();
  const confirmRestore = jest.fn();
  target.device.storage.onWrite = onWrite;
  await expect(
    restoreBackup(target, bytes, { confirmRestore }),
  ).rejects.toMatchObject({ failure });
  expect(confirmRestore).not.toHaveBeenCalled();
  expect(onWrite).not.toHaveBeenCalled();
  expect(target.device.storage.files.listTemporaryPaths()).toEqual([]);
};

test.each([
  ['an empty file', 'truncated', () => Buffer.alloc(0)],
  [
    'half of a backup',
    'truncated',
    () => archive.subarray(0, archive.length / 2),
  ],
  [
    'a backup without its last record',
    'truncated',
    () => replaceText(RECORDS_FILE_NAME, /.*\n$/, ''),
  ],
  [
    'a backup without its records file',
    'truncated',
    () => zipFiles(omit(files, [RECORDS_FILE_NAME])),
  ],
  ['a GPX file', 'foreign', () => Buffer.from('<gpx></gpx>')],
  [
    'a zip file without a manifest',
    'foreign',
    () => zipFiles({ 'doc.kml': '<kml/>' }),
  ],
  [
    'a manifest of another format',
    'foreign',
    () => replaceText(MANIFEST_FILE_NAME, 'swathmap-backup', 'other'),
  ],
  [
    'version 2',
    'newer',
    () =>
      zipFiles({
        [MANIFEST_FILE_NAME]: '{"format":"swathmap-backup","version":2}',
      }),
  ],
  [
    'a backup with a password',
    'encrypted',
    () => zipFiles(files, { password: 'secret' }),
  ],
  [
    'a backup with one changed byte',
    'damaged',
    async () => {
      const bytes = await zipFiles(files, { level: 0 });
      bytes.write('S', bytes.indexOf('North Field'));
      return bytes;
    },
  ],
])('%s is rejected as %s', async (_name, code, createFile) => {
  await expectFailure(await createFile(), { code });
});

test.each([
  '../photo.jpg',
  'a/../../photo.jpg',
  '/photo.jpg',
  '..\\photo.jpg',
  'C:\\photo.jpg',
])('the entry %s is rejected as unsafe', async path => {
  await expectFailure(await zipFiles({ ...files, [path]: 'x' }), {
    code: 'unsafe-path',
    path,
  });
});

test.each([
  ['JSON', 2, '"Morning pass"', '"Morning'],
  ['record.type', 2, '"type":"event"', '"type":"outing"'],
  ['record.length', 1, 'North Field', 'x'.repeat(1_100_000)],
  ['land.boundary', 1, '"boundary":null', '"boundary":[]'],
  ['land.id', 2, /^.*\n/, '$&$&'],
  ['event.parent', 1, /^.*\n/, ''],
  ['event.swathM', 2, '"swathM":1.5', '"swathM":15'],
  ['event.status', 2, '"paused"', '"recording"'],
  ['event.finishedAt', 2, '"paused"', '"finished"'],
  ['pass.endedAt', 3, '"endedAt":"2026', '"endedAt":"2025'],
  ['points.sequence', 4, '",2,0,', '",7,0,'],
  ['points.0.4', 4, 'Z",52.', 'Z",152.'],
  ['find.customLabel', 5, '"type":"coin"', '"type":"custom"'],
  ['find.photos.0.fileName', 5, '"fileName":"', '"fileName":"../'],
])(
  'an invalid %s is reported on line %d',
  async (field, lineNumber, pattern, replacement) => {
    await expectFailure(
      await replaceText(RECORDS_FILE_NAME, pattern, replacement),
      { code: 'invalid-record', field, lineNumber },
    );
  },
);

test.each(['', 'My backup/'])(
  'corrupt photos are reported as missing, and the rest is restored (directory "%s")',
  async prefix => {
    const { photos } = await source.saveFindWithPhotos(5);
    const entries = await unzipFiles(await saveBackup(source));
    const corruptNames = [photos[0].localUri, photos[3].localUri];
    corruptNames.forEach(name => (entries[name] = 'PHOTO BYTES'));
    const bytes = await zipFiles(
      mapKeys(entries, (_content, name) => prefix + name),
      { level: 0 },
    );
    corruptNames.forEach(() => bytes.write('X', bytes.indexOf('PHOTO BYTES')));

    expect(await restoreBackup(target, bytes)).toMatchObject({
      missingPhotoCount: 2,
      addedCounts: { passes: 1, finds: 2, photos: 4 },
    });
    expect(Object.fromEntries(target.device.storage.photoFiles)).toEqual(
      omit(Object.fromEntries(source.device.storage.photoFiles), corruptNames),
    );
    expect(target.device.storage.files.listTemporaryPaths()).toEqual([]);
  },
);

test('contents above the free space are rejected before extraction', async () => {
  const onFileWrite = jest.fn();
  Object.assign(target.device.storage.files, { freeBytes: 21e6, onFileWrite });
  await expectFailure(
    await zipFiles({ ...files, 'large.jpg': 'x'.repeat(3e6) }),
    { code: 'insufficient-space', missingBytes: expect.closeTo(2e6, -5) },
  );
  // The directory, and the copy of the picked file.
  expect(onFileWrite).toHaveBeenCalledTimes(2);
});

test('a backup that a file manager has unpacked and zipped again is restored', async () => {
  files[RECORDS_FILE_NAME] =
    `\xef\xbb\xbf${files[RECORDS_FILE_NAME].trim().replaceAll('\n', '\r\n')}`;
  await restoreBackup(
    target,
    await zipFiles({
      'My backup/': '',
      'My backup/.DS_Store': 'x',
      [`__MACOSX/My backup/._${MANIFEST_FILE_NAME}`]: 'x',
      ...mapKeys(files, (_content, name) => `My backup/${name}`),
    }),
  );
  expect(await readUserData(target)).toEqual(await readUserData(source));
});
