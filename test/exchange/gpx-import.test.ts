import { pickBy } from 'es-toolkit/object';
import { getActiveDurationS } from '../../models/pass-duration';
import {
  createFix,
  createWalkFixes,
  toCoordinate,
} from '../fakes/scripted-fixes';
import { expectConsistentStorage } from '../services/storage-invariants';
import {
  createTestApp,
  getLineAreaM2,
  LAND_INPUT,
  matchApproximately,
} from '../services/test-app';
import {
  formatGpx,
  formatPoints,
  formatTrack,
  formatWalk,
  formatWaypoint,
  getLocalTimeMs,
  removeTimes,
  ROUTE,
  WALK_GPX,
} from './gpx-documents';
import { importGpx, listFinishedEvents, pickGpx, readFinds } from './support';

const START_MS = getLocalTimeMs(7);

const rewriteTimes = (formatTime: (timeMs: number) => string) =>
  WALK_GPX.replace(/(?<=<time>)[^<]+/g, time => formatTime(Date.parse(time)));
const toZonelessTime = (timeMs: number) =>
  new Date(timeMs).toISOString().slice(0, 19);

test.each([
  ['no variation', WALK_GPX],
  ['a byte order mark', `\ufeff${WALK_GPX}`],
  ['blank lines before the declaration', `\ufeff\r\n \n${WALK_GPX}`],
  ['trailing NULs', WALK_GPX + '\0'.repeat(20_000)],
  ['a valid U+FFFD', WALK_GPX.replace('</wpt>', '<cmt>\ufffd</cmt></wpt>')],
  ['CRLF line ends', WALK_GPX.replaceAll('\n', '\r\n')],
  ['CR line ends', WALK_GPX.replaceAll('\n', '\r')],
  ['version 1.0', WALK_GPX.replace('"1.1"', '"1.0"').replace('1/1', '1/0')],
  [
    'a namespace prefix',
    WALK_GPX.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g'),
  ],
  ['CDATA', WALK_GPX.replace(/(?<=<name>)[^<]+/g, '<![CDATA[$&]]>')],
  ['character references', WALK_GPX.replaceAll('é', '&#233;')],
  ['padded values', WALK_GPX.replace(/(?<=<time>|<name>|lat=")/g, '\n  ')],
  [
    'a time zone offset',
    rewriteTimes(ms => `${toZonelessTime(ms - 12_600_000)}-03:30`),
  ],
  [
    'an offset without a colon',
    rewriteTimes(ms => `${toZonelessTime(ms + 3_600_000)}+0100`),
  ],
  ['times without a zone', rewriteTimes(toZonelessTime)],
  [
    'seven decimals of a second',
    rewriteTimes(ms => `${toZonelessTime(ms)}.0000000Z`),
  ],
])('imports a file with %s', async (_, text) => {
  const app = await createTestApp();
  await importGpx(app, text, { swathM: 2 });
  expect(await listFinishedEvents(app)).toMatchObject([
    {
      name: 'Pré haut',
      date: '2026-03-07',
      distanceM: matchApproximately(50),
      coveredAreaM2: matchApproximately(getLineAreaM2(50, 2)),
      durationS: 40,
      passes: [{ startedAt: new Date(START_MS).toISOString() }],
    },
  ]);
  expect(await readFinds(app)).toMatchObject([
    {
      ...toCoordinate([0, 10]),
      findNumber: 1,
      type: 'custom',
      customLabel: 'Denier à l’écu',
    },
  ]);
});

test('the preview stores nothing, and its release deletes the temporary file', async () => {
  const app = await createTestApp();
  const { summary, releaseFile } = await pickGpx(app, WALK_GPX);
  await releaseFile();
  expect(summary).toMatchObject({
    eventDates: ['2026-03-07'],
    passCount: 1,
    findCount: 1,
    routeCount: 1,
    needsSwath: true,
    defaultDate: null,
  });
  expect(await app.countRows('passes')).toBe(0);
  expect(app.device.storage.files.listTemporaryPaths()).toEqual([]);
});

test.each([500, 601])(
  'stores each of %d points exactly, across the pages of the spool',
  async pointCount => {
    const app = await createTestApp();
    const fixes = createWalkFixes([0, 0], [0, 750], START_MS).slice(
      0,
      pointCount,
    );
    await importGpx(app, formatGpx(formatTrack('', formatPoints(fixes))));
    expect(
      await app.device.storage.queryRows(
        'SELECT lat, lng, speedMps, timestamp FROM track_points ORDER BY sequence',
      ),
    ).toEqual(
      fixes.map(({ lat, lng, timestampMs }) => ({
        lat,
        lng,
        speedMps: null,
        timestamp: new Date(timestampMs).toISOString(),
      })),
    );
    expect(app.device.storage.files.listTemporaryPaths()).toEqual([]);
  },
);

test('each day is an event, and a walk through midnight stays in one', async () => {
  const app = await createTestApp();
  await importGpx(
    app,
    formatGpx(
      formatWaypoint(
        '<name>After midnight</name>',
        getLocalTimeMs(15, 0) + 5000,
      ),
      formatWaypoint('<name>Without a track</name>', getLocalTimeMs(3)),
      formatTrack(
        'Two days',
        formatWalk([0, 0], [0, 50], START_MS),
        formatWalk([5, 50], [5, 0], getLocalTimeMs(7, 11)),
        formatWalk([10, 0], [10, 100], getLocalTimeMs(14, 23, 59)),
      ),
      formatTrack('', formatWalk([20, 0], [20, 25], getLocalTimeMs(7, 15))),
    ),
  );
  const events = await listFinishedEvents(app);
  expect(events).toMatchObject([
    { date: '2026-03-03', name: 'Old walks', passCount: 0, findCount: 1 },
    {
      date: '2026-03-07',
      passCount: 2,
      distanceM: matchApproximately(125),
      durationS: 3660,
    },
    {
      date: '2026-03-14',
      passCount: 1,
      distanceM: matchApproximately(100),
      findCount: 1,
    },
  ]);
  expect(getActiveDurationS(events[1].passes, 0)).toBe(100);
  expect((await readFinds(app))[0].customLabel).toBe('Without a track');
  await expectConsistentStorage(app);
});

test('the result counts the points that the filter omits, by reason', async () => {
  const app = await createTestApp();
  const fixes = createWalkFixes([0, 0], [0, 50], START_MS);
  fixes[10] = createFix([90, 0], fixes[10].timestampMs);
  fixes[15].lat = NaN;
  fixes.splice(20, 0, fixes[20]);
  fixes.push(
    createFix([0, 50.2], START_MS + 41_000),
    createFix([0, 90], START_MS + 500_000),
  );
  const points = formatPoints(fixes).replace(
    /(:30.000Z<\/time>)/,
    '$1<extensions><hAcc>60</hAcc></extensions>',
  );
  const { omittedPointCounts } = await importGpx(
    app,
    formatGpx(formatTrack('', points)),
  );
  expect(pickBy(omittedPointCounts, Boolean)).toEqual({
    tooFast: 1,
    invalid: 1,
    repeatedTimestamp: 1,
    inaccurate: 1,
    tooClose: 1,
    isolated: 1,
  });
  expect(await app.countRows('track_points')).toBe(fixes.length - 6);
  expect((await app.getLand()).coveredAreaM2).toEqual(
    matchApproximately(getLineAreaM2(50)),
  );
});

test('untimed points are kept, with a new segment after a step above 180 m', async () => {
  const app = await createTestApp();
  const points = formatPoints(
    [0, 0.5, 179, 360, 400].map(northM => toCoordinate([0, northM])),
  );
  const summary = await importGpx(
    app,
    formatGpx(
      `<metadata><time>${new Date(START_MS).toISOString()}</time></metadata>`,
      formatWaypoint(''),
      formatTrack('', points),
    ),
  );
  expect(summary.defaultDate).toBe('2026-03-07');
  expect(await listFinishedEvents(app)).toMatchObject([
    {
      date: '2026-03-07',
      distanceM: matchApproximately(179 + 40),
      durationS: 0,
      findCount: 1,
      passes: [{ pointCount: 5 }],
    },
  ]);
});

test('an untimed track takes the day of a timed waypoint before that of the file', async () => {
  const app = await createTestApp();
  await importGpx(
    app,
    formatGpx(
      `<metadata><time>${new Date(getLocalTimeMs(20)).toISOString()}</time></metadata>`,
      formatWaypoint('', START_MS),
      formatTrack('', removeTimes(formatWalk([0, 0], [0, 50], START_MS))),
    ),
  );
  expect(await listFinishedEvents(app)).toMatchObject([
    { date: '2026-03-07', passCount: 1, findCount: 1 },
  ]);
});

test.each([
  [
    '<name>Groat</name><type>Coin</type>',
    { type: 'coin', customLabel: null, notes: 'Groat', markerIcon: 'coins' },
  ],
  [
    '<name>001</name><cmt>Deep</cmt><desc>Deep</desc><type>user</type>',
    { type: 'custom', customLabel: '001', notes: 'Deep' },
  ],
  ['', { customLabel: 'Old walks', notes: null }],
  [
    `<name>${'🪙'.repeat(61)}</name>`,
    { customLabel: `${'🪙'.repeat(59)}…`, notes: '🪙'.repeat(61) },
  ],
  [
    `<name>A</name><desc>${'x'.repeat(1001)}</desc>`,
    { notes: `${'x'.repeat(999)}…` },
  ],
])('converts a waypoint to a find (%#)', async (content, expected) => {
  const app = await createTestApp();
  await importGpx(app, formatGpx(formatWaypoint(content)));
  expect(await readFinds(app)).toMatchObject([expected]);
});

test('a file of routes adds nothing', async () => {
  const app = await createTestApp();
  expect(await importGpx(app, formatGpx(ROUTE, ROUTE))).toMatchObject({
    eventDates: [],
    routeCount: 2,
    duplicates: null,
  });
  expect(await app.countRows('events')).toBe(1);
});

test('a file is imported once, in any land and spelling, until its event is deleted', async () => {
  const app = await createTestApp();
  await importGpx(app, WALK_GPX);
  const landId = await app.lands.createLand({ ...LAND_INPUT, name: 'Other' });
  expect(await importGpx(app, `\ufeff${WALK_GPX}`, { landId })).toMatchObject({
    eventDates: [],
    duplicates: { count: 2, landName: 'North Field' },
  });
  await app.events.deleteEvent((await listFinishedEvents(app))[0].id);
  expect(await importGpx(app, WALK_GPX, { landId })).toMatchObject({
    passCount: 1,
    findCount: 1,
  });
});

test('a later copy of a device log adds only its new tracks and waypoints', async () => {
  const app = await createTestApp();
  const waypoint = formatWaypoint('<name>Same hole</name>');
  const firstWalk = formatWalk([0, 0], [0, 20], START_MS);
  const secondWalk = formatWalk([5, 0], [5, 20], getLocalTimeMs(14));
  await importGpx(app, formatGpx(waypoint, formatTrack('', firstWalk)));
  expect(
    await importGpx(
      app,
      formatGpx(waypoint, waypoint, formatTrack('', firstWalk, secondWalk)),
    ),
  ).toMatchObject({ passCount: 1, findCount: 1, duplicates: { count: 2 } });
  expect(await app.getLand()).toMatchObject({ passCount: 2, findCount: 2 });
});
