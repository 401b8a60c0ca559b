import fc from 'fast-check';
import { FIND_TYPES, MAP_STYLES, UNIT_SYSTEMS } from '../../../models';
import { toTimestamp } from '../../../models/timestamp';
import { toCoordinate } from '../../fakes/scripted-fixes';
import { createTestApp, matchApproximately } from '../test-app';
import type { TestApp } from '../test-app';
import {
  createEmptyApp,
  readUserData,
  restoreBackup,
  saveBackup,
  ZERO_COUNTS,
} from './support';

const text = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.constantFrom('"\\n\n\r\u2028', "'; --", '{{x}} é🌾'),
  )
  .map(value => `a${value}z`);
const offsetM = fc.tuple(fc.nat(15), fc.nat(15));

const passPlan = fc.record({
  from: offsetM,
  to: offsetM,
  isResumed: fc.boolean(),
  isTrimmed: fc.boolean(),
});
const findPlan = fc.record({
  type: fc.constantFrom(...FIND_TYPES),
  customLabel: text,
  notes: fc.option(text, { nil: '' }),
  position: offsetM.map(offset => toCoordinate(offset)),
  photoContents: fc.array(fc.uint8Array({ maxLength: 200 }), { maxLength: 3 }),
  isDeleted: fc.constantFrom(false, false, true),
});
const eventPlan = fc.record({
  name: text,
  swathM: fc.double({ min: 0.3, max: 10, noNaN: true }),
  passes: fc.array(passPlan, { maxLength: 2 }),
  finds: fc.array(findPlan, { maxLength: 3 }),
  ending: fc.constantFrom('stopped', 'paused', 'finished'),
});
const landPlan = fc.record({
  name: text,
  note: fc.option(text, { nil: '' }),
  hasBoundary: fc.boolean(),
  coveredSince: fc.constantFrom(null, '2026-09-01', '2027-01-01'),
  events: fc.array(eventPlan, { maxLength: 2 }),
});
const appPlan = fc.record({
  lands: fc.array(landPlan, { minLength: 1, maxLength: 2 }),
  settings: fc.record({
    units: fc.constantFrom(...UNIT_SYSTEMS),
    defaultSwathM: fc.double({ min: 0.3, max: 10, noNaN: true }),
    defaultMapStyle: fc.constantFrom(...MAP_STYLES),
    followDefault: fc.boolean(),
    keepScreenOn: fc.boolean(),
  }),
});

const recordPass = async (
  app: TestApp,
  eventId: string,
  { from, to, isResumed, isTrimmed },
) => {
  await app.recording.recordEvent(eventId);
  await app.device.walkLine(from, to);
  if (isResumed) {
    await app.recording.pauseEvent(eventId);
    app.device.clock.advanceTime(90_000);
    await app.recording.recordEvent(eventId);
    await app.device.walkLine(to, [20, 20]);
  }
  await app.recording.stopEvent(eventId);
  app.device.clock.advanceTime(90_000);
  const pass = (await app.getEvent(eventId)).passes.at(-1);
  if (pass && isTrimmed) {
    await app.passes.trimPass(pass, {
      startedAt: toTimestamp(Date.parse(pass.startedAt) + 1000),
      endedAt: toTimestamp(Date.parse(pass.startedAt) + 5000),
    });
  }
};

const createEvent = async (
  app: TestApp,
  landId: string,
  { passes, finds, ending, ...input },
) => {
  const eventId = await app.events.createEvent(landId, {
    ...input,
    date: '2026-09-05',
  });
  for (const pass of passes) {
    await recordPass(app, eventId, pass);
  }
  for (const { photoContents, isDeleted, ...fields } of finds) {
    const { findId, photos } = await app.saveFindWithPhotos(
      photoContents.length,
      { ...fields, eventId },
    );
    photos.forEach(({ localUri }, index) =>
      app.device.storage.photoFiles.set(
        localUri,
        Buffer.from(photoContents[index]).toString('latin1'),
      ),
    );
    if (isDeleted) {
      await app.finds.deleteFind(findId);
    }
  }
  if (ending === 'finished') {
    await app.recording.finishEvent(eventId);
  } else if (ending === 'paused') {
    await app.recording.recordEvent(eventId);
    await app.device.walkLine([0, 0], [5, 0]);
    await app.recording.pauseEvent(eventId);
  }
};

const createLand = async (
  app: TestApp,
  { events, hasBoundary, coveredSince, ...input },
) => {
  const landId = await app.lands.createLand({ ...input, center: null });
  await app.lands.setCoveredSince(landId, coveredSince);
  if (hasBoundary) {
    await app.boundaries.setBoundary(landId, [
      toCoordinate([0, 0]),
      toCoordinate([20, 0]),
      toCoordinate([0, 20]),
    ]);
  }
  for (const event of events) {
    await createEvent(app, landId, event);
  }
};

const readMetrics = async (app: TestApp) => {
  await app.lands.listLands();
  await app.waitForIdle();
  return app.device.storage.queryRows(
    `SELECT id, coveredAreaM2 AS areaM2, distanceM, durationS FROM events
     UNION ALL SELECT id, addedAreaM2, distanceM, pausedDurationS FROM passes
     UNION ALL SELECT id, coveredAreaM2, 0, 0 FROM lands ORDER BY id`,
  );
};

test('random data is restored into an empty app with equal records, metrics and photo bytes, and a second restore adds nothing', async () => {
  const restoredTables = new Set<string>();
  await fc.assert(
    fc.asyncProperty(appPlan, async ({ lands, settings }) => {
      const source = await createTestApp();
      await source.settings.updateSettings(settings);
      for (const land of lands) {
        await createLand(source, land);
      }
      const expectedMetrics = (await readMetrics(source)).map(row => ({
        ...row,
        areaM2: matchApproximately(row.areaM2),
        distanceM: expect.closeTo(row.distanceM, 6),
      }));
      const expectedData = await readUserData(source);
      const archive = await saveBackup(source);

      const target = await createEmptyApp();
      await restoreBackup(target, archive);
      expect(await readUserData(target)).toEqual(expectedData);
      expect(await readMetrics(target)).toEqual(expectedMetrics);
      expect((await restoreBackup(target, archive))?.addedCounts).toEqual(
        ZERO_COUNTS,
      );
      expect(await readUserData(target)).toEqual(expectedData);
      for (const app of [source, target]) {
        expect(app.device.storage.files.listTemporaryPaths()).toEqual([]);
      }
      Object.entries(expectedData).forEach(
        ([table, rows]) => rows.length > 0 && restoredTables.add(table),
      );
    }),
    { seed: 14, numRuns: 15 },
  );
  expect([...restoredTables]).toEqual(
    expect.arrayContaining(['passes', 'points', 'finds', 'photos']),
  );
});

test('a pass and finds that span many pages are restored whole', async () => {
  const source = await createTestApp();
  await source.recordLine([0, 0], [900, 0]);
  for (let index = 0; index < 60; index++) {
    await source.finds.saveFind(
      source.createDraft({ notes: 'é🌾'.repeat(400 + index) }),
    );
  }
  const target = await createEmptyApp();
  await restoreBackup(target, await saveBackup(source));
  expect(await target.countRows('track_points')).toBeGreaterThan(500);
  expect(await readUserData(target)).toEqual(await readUserData(source));
});

test('a land with imported timed and untimed GPX tracks is restored whole', async () => {
  const source = await createTestApp();
  const formatTrack = (isTimed: boolean) =>
    `<trk><trkseg>${[1, 2, 3].map(index => `<trkpt lat="52.2000${2 * index}" lon="0.9">${isTimed ? `<time>2020-05-01T09:00:0${2 * index}Z</time>` : ''}</trkpt>`).join('')}</trkseg></trk>`;
  source.device.storage.files.queuedPicks.push({
    name: 'walks.gpx',
    bytes: Buffer.from(
      `<gpx version="1.1"><wpt lat="52.2" lon="0.9"/>${formatTrack(true)}${formatTrack(false)}</gpx>`,
    ),
  });
  await (await source.exchange.pickGpxFile(source.landId))?.commitImport(1.5);
  const target = await createEmptyApp();
  await source.waitForIdle();

  expect(await restoreBackup(target, await saveBackup(source))).toMatchObject({
    addedCounts: { passes: 2, finds: 1 },
  });
  expect(await readUserData(target)).toEqual(await readUserData(source));
});
