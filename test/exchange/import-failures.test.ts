import { createPointLimitCheck } from '../../formats/gpx/gpx-limits';
import { CancellationError } from '../../services/concurrency/cancellation';
import { expectConsistentStorage } from '../services/storage-invariants';
import { createTestApp } from '../services/test-app';
import type { TestApp } from '../services/test-app';
import {
  formatGpx,
  formatTrack,
  formatWalk,
  formatWaypoint,
  getLocalTimeMs,
  WALK_GPX,
} from './gpx-documents';
import { importGpx, pickGpx } from './support';

const TWO_DAY_GPX = formatGpx(
  formatWaypoint('', getLocalTimeMs(7)),
  formatTrack('', formatWalk([0, 0], [0, 20], getLocalTimeMs(7))),
  formatTrack('', formatWalk([1, 0], [1, 20], getLocalTimeMs(8))),
);
const INITIAL_COUNTS = [1, 0, 0, 0, 0];
const IMPORTED_COUNTS = [3, 2, 34, 1, 0];

const countEntities = async (app: TestApp) => {
  await app.waitForIdle();
  return Promise.all(
    ['events', 'passes', 'track_points', 'finds', 'staged_points'].map(
      app.countRows,
    ),
  );
};

test.each([
  ['an empty file', '', { code: 'empty' }],
  ['KML', '<kml><Document/></kml>', { code: 'not-gpx' }],
  ['a zip file', Buffer.from('504b0304ff80', 'hex'), { code: 'not-gpx' }],
  ['Latin-1', Buffer.from(WALK_GPX, 'latin1'), { code: 'not-utf-8' }],
  [
    'UTF-16',
    Buffer.from(`\ufeff${WALK_GPX}`, 'utf16le'),
    { code: 'not-utf-8' },
  ],
  [
    'UTF-16 without a byte order mark',
    Buffer.from(formatGpx(), 'utf16le'),
    { code: 'not-utf-8' },
  ],
  [
    'a mismatched tag',
    WALK_GPX.replace('</wpt>', '</trk>'),
    { code: 'malformed', line: 3, cause: 'unexpected close tag' },
  ],
  [
    'a mismatched tag after leading blank lines',
    `\n\r\n${WALK_GPX.replace('</wpt>', '</trk>')}`,
    { code: 'malformed', line: 5, cause: 'unexpected close tag' },
  ],
  [
    'NULs inside the root element',
    WALK_GPX.replace('</wpt>', '</wpt>\0\0'),
    { code: 'malformed', line: 3, cause: 'disallowed character' },
  ],
  [
    'a truncated file',
    WALK_GPX.split('\n').slice(0, 20).join('\n'),
    { code: 'malformed', line: 20, cause: 'unclosed tag: trkseg' },
  ],
  [
    'a bare ampersand',
    WALK_GPX.replace('Pré haut', 'Hedge & ditch'),
    { code: 'malformed', line: 5, cause: 'unescaped &' },
  ],
  [
    'deep nesting',
    `<gpx>${'<a>'.repeat(100_000)}`,
    { code: 'depth-limit', limit: 32 },
  ],
  [
    'an endless comment',
    `<gpx><!--${'x'.repeat(2_100_000)}`,
    { code: 'element-limit', limit: 2_000_000 },
  ],
  [
    'too many waypoints',
    formatGpx('<wpt lat="1" lon="1"/>'.repeat(20_001)),
    { code: 'waypoint-limit', limit: 20_000 },
  ],
  [
    'too many tracks',
    formatGpx(formatTrack('', '<trkpt lat="1" lon="1"/>').repeat(2001)),
    { code: 'track-limit', limit: 2000 },
  ],
])('rejects %s, and leaves no temporary file', async (_, content, failure) => {
  const app = await createTestApp();
  await expect(pickGpx(app, content)).rejects.toHaveProperty(
    'failure',
    failure,
  );
  expect(app.device.storage.files.listTemporaryPaths()).toEqual([]);
});

test('rejects a file above the size limit before copying it', async () => {
  const app = await createTestApp();
  const { files } = app.device.storage;
  files.queuedPicks.push({
    name: 'large.gpx',
    bytes: { length: 301e6 } as Buffer,
  });
  await expect(app.exchange.pickGpxFile(app.landId)).rejects.toHaveProperty(
    'failure',
    {
      code: 'size-limit',
      limit: 300,
    },
  );
  expect(files.listTemporaryPaths()).toEqual([]);
});

test('the point limit is checked without parsing', () => {
  const checkText = createPointLimitCheck();
  const point = '<trkpt lat="1" lon="1"></trkpt>';
  const text = point.repeat(1000);
  Array.from({ length: 2000 }, () => checkText(text));
  expect(() => checkText(point)).toThrow('point-limit');
});

test('a cancellation or a full disk adds nothing, and the import can be repeated', async () => {
  const app = await createTestApp();
  const { storage } = app.device;
  const { commitImport } = await pickGpx(app, TWO_DAY_GPX);

  const controller = new AbortController();
  storage.onWrite = () => controller.abort();
  await expect(
    commitImport(1.5, { signal: controller.signal }),
  ).rejects.toThrow(CancellationError);
  expect(await countEntities(app)).toEqual(INITIAL_COUNTS);

  storage.onWrite = () => {
    storage.isDiskFull = true;
  };
  await expect(commitImport(1.5)).rejects.toThrow('full');
  await app.waitForIdle();
  storage.onWrite = () => {};
  storage.isDiskFull = false;
  expect(await app.countRows('events')).toBe(1);

  await Promise.all([commitImport(1.5), commitImport(1.5)]);
  expect(await countEntities(app)).toEqual(IMPORTED_COUNTS);
});

test('a kill after any write leaves all of the import or none, and importing again completes it', async () => {
  let writeNumber = 0;
  let wasKilled;
  do {
    writeNumber += 1;
    const app = await createTestApp();
    const { storage } = app.device;
    let remainingWriteCount = writeNumber;
    wasKilled = await new Promise((resolve, reject) => {
      storage.onWrite = () => {
        if (--remainingWriteCount === 0) {
          app.device.killApp();
          resolve(true);
        }
      };
      importGpx({ ...app }, TWO_DAY_GPX).then(() => resolve(false), reject);
    });
    storage.onWrite = () => {};
    await app.relaunchApp();
    expect([INITIAL_COUNTS, IMPORTED_COUNTS]).toContainEqual(
      await countEntities(app),
    );
    await importGpx(app, TWO_DAY_GPX);
    expect(await countEntities(app)).toEqual(IMPORTED_COUNTS);
    expect(storage.files.listTemporaryPaths()).toEqual([]);
    await expectConsistentStorage(app);
  } while (wasKilled);
  expect(writeNumber).toBeGreaterThan(5);
});
