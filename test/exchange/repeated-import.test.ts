import fc from 'fast-check';
import { toTimestamp } from '../../models/timestamp';
import { createWalkFixes } from '../fakes/scripted-fixes';
import {
  createEmptyApp,
  readUserData,
  restoreBackup,
  saveBackup,
} from '../services/backup/support';
import { expectConsistentStorage } from '../services/storage-invariants';
import {
  createTestApp,
  getLineAreaM2,
  LAND_INPUT,
  matchApproximately,
} from '../services/test-app';
import type { TestApp } from '../services/test-app';
import {
  formatGpx,
  formatPoints,
  formatTrack,
  formatWalk,
  formatWaypoint,
  getLocalTimeMs,
  removeTimes,
  WALK_GPX,
} from './gpx-documents';
import {
  exportFile,
  importGpx,
  listFinishedEvents,
  readFinds,
} from './support';

const START_MS = getLocalTimeMs(7);
const WAYPOINT_GPX = formatGpx(
  formatWaypoint('<name>001</name>', START_MS + 5000),
);

const formatLine = (lengthM: number) =>
  formatTrack('', formatWalk([0, 0], [0, lengthM], START_MS));

const transferLand = async (source: TestApp, target: TestApp) =>
  importGpx(target, (await exportFile(source, 'gpx')).text);

const readTrack = (app: TestApp) =>
  app.device.storage.queryRows(
    'SELECT sequence, segment, lat, lng, timestamp FROM track_points ORDER BY sequence',
  );

test('an export that returns through another phone adds only that phone’s find, to the original event', async () => {
  const [app, otherApp] = [await createTestApp(), await createTestApp()];
  await app.recordLine([0, 0], [0, 50]);
  await app.finds.saveFind(app.createDraft());
  const [pass] = (await app.getEvent(app.eventId)).passes;
  await app.passes.trimPass(pass, {
    startedAt: toTimestamp(Date.parse(pass.startedAt) + 10_000),
    endedAt: pass.endedAt,
  });
  await transferLand(app, otherApp);
  const [{ id: eventId }] = await listFinishedEvents(otherApp);
  await otherApp.finds.saveFind(
    otherApp.createDraft({ eventId, position: { lat: 52, lng: 1 } }),
  );

  expect(await transferLand(otherApp, app)).toMatchObject({
    eventCount: 0,
    passCount: 0,
    extendedPassCount: 0,
    findCount: 1,
    duplicates: { count: 2 },
  });
  expect(await app.events.listEvents(app.landId)).toMatchObject([
    { passCount: 1, findCount: 2 },
  ]);
});

test.each([
  ['timed', WALK_GPX],
  ['untimed', removeTimes(WALK_GPX)],
])('a file is a duplicate of its export (%s)', async (_, text) => {
  const [app, otherApp] = [await createTestApp(), await createTestApp()];
  await importGpx(app, text);
  await transferLand(app, otherApp);
  expect(await importGpx(otherApp, text)).toMatchObject({
    eventDates: [],
    duplicates: { count: 2 },
  });
});

test('a timed track that a file repeats is imported once, at its longest', async () => {
  const app = await createTestApp();
  const text = formatGpx(...[50, 60, 60].map(formatLine));
  expect(await importGpx(app, text)).toMatchObject({
    duplicates: { count: 2 },
  });
  expect(await importGpx(app, text)).toMatchObject({ eventDates: [] });
  expect(await listFinishedEvents(app)).toMatchObject([
    { passCount: 1, distanceM: matchApproximately(60) },
  ]);
});

test.each([
  ['timed', formatLine],
  ['untimed', (lengthM: number) => removeTimes(formatLine(lengthM))],
])('a track that has grown extends its pass (%s)', async (_, formatText) => {
  const app = await createTestApp();
  const extendedPassCounts = [];
  for (const lengthM of [50, 60, 60, 25]) {
    const summary = await importGpx(app, formatGpx(formatText(lengthM)));
    extendedPassCounts.push(summary.extendedPassCount);
  }
  expect(extendedPassCounts).toEqual([0, 1, 0, 0]);
  expect(await listFinishedEvents(app)).toMatchObject([
    {
      passCount: 1,
      distanceM: matchApproximately(60),
      coveredAreaM2: matchApproximately(getLineAreaM2(60)),
    },
  ]);
});

test('an extended pass keeps its trimmed start and the trimmed points', async () => {
  const app = await createTestApp();
  await importGpx(app, formatGpx(formatLine(50)));
  const [pass] = (await listFinishedEvents(app))[0].passes;
  const startedAt = toTimestamp(START_MS + 8000);
  await app.passes.trimPass(pass, { startedAt, endedAt: pass.endedAt });
  await importGpx(app, formatGpx(formatLine(60)));
  expect(await listFinishedEvents(app)).toMatchObject([
    { distanceM: matchApproximately(50), passes: [{ trim: { startedAt } }] },
  ]);
  expect(await app.countRows('track_points')).toBe(49);
});

test('overlapping parts of a track, in any order, give the pass of their union', () => {
  const segments = [
    createWalkFixes([0, 0], [0, 10], START_MS),
    createWalkFixes([5, 10], [5, 20], START_MS + 100_000),
    createWalkFixes([10, 20], [10, 30], START_MS + 200_000),
  ];
  const formatPart = (startS: number, endS: number) =>
    formatGpx(
      formatTrack(
        '',
        ...segments.map(fixes =>
          formatPoints(
            fixes.filter(
              ({ timestampMs }) =>
                timestampMs >= START_MS + startS * 1000 &&
                timestampMs <= START_MS + endS * 1000,
            ),
          ),
        ),
      ),
    );
  const partArbitrary = fc.tuple(
    fc.constantFrom(0, 4, 100, 102),
    fc.constantFrom(105, 108, 204, 208),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(partArbitrary, { minLength: 2, maxLength: 4 }),
      async parts => {
        const [app, referenceApp] = [
          await createTestApp(),
          await createTestApp(),
        ];
        for (const [startS, endS] of parts) {
          await importGpx(app, formatPart(startS, endS));
        }
        await importGpx(
          referenceApp,
          formatPart(Math.min(...parts.flat()), Math.max(...parts.flat())),
        );
        expect(await readTrack(app)).toEqual(await readTrack(referenceApp));
        const [{ distanceM, durationS, finishedAt, passes }] =
          await listFinishedEvents(referenceApp);
        expect(await listFinishedEvents(app)).toMatchObject([
          {
            distanceM,
            durationS,
            finishedAt,
            passes: [{ pauses: passes[0].pauses }],
          },
        ]);
        await expectConsistentStorage(app);

        const restoredApp = await createEmptyApp();
        await restoreBackup(restoredApp, await saveBackup(app));
        expect(await readUserData(restoredApp)).toEqual(
          await readUserData(app),
        );
      },
    ),
    { seed: 14, numRuns: 12 },
  );
});

test('another searcher’s simultaneous track is a pass of its own', async () => {
  const app = await createTestApp();
  await importGpx(app, formatGpx(formatLine(50)), { swathM: 2 });
  const text = formatGpx(
    formatTrack('', formatWalk([5, 0], [5, 60], START_MS)),
  );
  expect(await importGpx(app, text)).toMatchObject({ needsSwath: false });
  expect(await listFinishedEvents(app)).toMatchObject([
    { swathM: 2, passCount: 2, distanceM: matchApproximately(110) },
  ]);
});

test('a later export of an event completes the event of the earlier one', async () => {
  const [app, otherApp] = [await createTestApp(), await createTestApp()];
  await app.recording.recordEvent(app.eventId);
  await transferLand(app, otherApp);
  await app.device.walkLine([0, 0], [0, 20]);
  await app.recording.pauseEvent(app.eventId);
  await transferLand(app, otherApp);
  app.device.clock.advanceTime(5000);
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 20], [0, 120]);
  await app.finds.saveFind(app.createDraft());
  await app.recording.finishEvent(app.eventId);
  await transferLand(app, otherApp);

  const { durationS, passes } = await app.getEvent(app.eventId);
  expect(await listFinishedEvents(otherApp)).toMatchObject([
    {
      distanceM: matchApproximately(120),
      durationS,
      findCount: 1,
      passes: [{ pauses: passes[0].pauses }],
    },
  ]);
  await expectConsistentStorage(otherApp);
});

test.each([
  ['track', [formatGpx(formatLine(50)), WAYPOINT_GPX]],
  ['waypoint', [WAYPOINT_GPX, formatGpx(formatLine(50))]],
])(
  'two files of one day give one event, with the %s file first',
  async (_, texts) => {
    const app = await createTestApp();
    for (const text of texts) {
      await importGpx(app, text, { swathM: text === WAYPOINT_GPX ? 1 : 2 });
    }
    expect(await listFinishedEvents(app)).toMatchObject([
      {
        swathM: 2,
        passCount: 1,
        findCount: 1,
        finishedAt: toTimestamp(START_MS + 40_000),
      },
    ]);
    await expectConsistentStorage(app);
  },
);

test('an event that has moved to another land is not reused', async () => {
  const app = await createTestApp();
  await importGpx(app, formatGpx(formatLine(50)));
  const landId = await app.lands.createLand(LAND_INPUT);
  await app.events.moveEvent((await listFinishedEvents(app))[0].id, landId);
  await importGpx(app, WAYPOINT_GPX);
  expect(await listFinishedEvents(app)).toMatchObject([
    { passCount: 0, findCount: 1 },
  ]);
  expect(await listFinishedEvents(app, landId)).toMatchObject([
    { passCount: 1, findCount: 0 },
  ]);
});

test('an imported find does not take the number of a deleted one', async () => {
  const [app, otherApp] = [await createTestApp(), await createTestApp()];
  await app.finds.saveFind(app.createDraft());
  await otherApp.finds.deleteFind(
    await otherApp.finds.saveFind(otherApp.createDraft()),
  );
  await transferLand(app, otherApp);
  expect(await readFinds(otherApp)).toMatchObject([{ findNumber: 2 }]);
});
