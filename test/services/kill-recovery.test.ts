import { toTimestamp } from '../../models/timestamp';
import { createServices } from '../../services';
import { expectConsistentStorage } from './storage-invariants';
import {
  createTestApp,
  EVENT_INPUT,
  getLineAreaM2,
  LAND_INPUT,
  matchApproximately,
} from './test-app';
import type { TestApp } from './test-app';

const DAY_MS = 86_400_000;

const runFullScenario = async (app: TestApp) => {
  const { recording, events, passes, lands, finds, device, eventId, landId } =
    app;
  await recording.recordEvent(eventId);
  await device.walkLine([0, 0], [10, 0]);
  await recording.pauseEvent(eventId);
  const { findId, photos } = await app.saveFindWithPhotos(3);
  await finds.saveFind(app.createDraft({ findId, photos: photos.slice(1) }));
  await recording.recordEvent(eventId);
  await device.walkLine([10, 1], [6, 1]);
  await events.updateEvent(eventId, { ...EVENT_INPUT, swathM: 3 });
  await recording.finishEvent(eventId);
  const secondEventId = await events.createEvent(landId, EVENT_INPUT);
  await app.recordLine([0, 0], [0, 5], secondEventId);
  await app.saveFindWithPhotos(1, { eventId: secondEventId });
  await events.updateEvent(secondEventId, { ...EVENT_INPUT, swathM: 0.5 });
  const [pass] = (await app.getEvent()).passes;
  await recording.recordEvent(secondEventId);
  await device.walkLine([0, 5], [4, 5]);
  await passes.trimPass(pass, {
    startedAt: pass.startedAt,
    endedAt: toTimestamp(Date.parse(pass.startedAt) + 4000),
  });
  await app.waitForIdle();
  await passes.trimPass(pass, null);
  await passes.movePass(pass, secondEventId);
  await recording.stopEvent(secondEventId);
  device.clock.advanceTime(10 * DAY_MS);
  await lands.setCoveredSince(landId, '2026-09-10');
  await app.recordLine([0, 0], [4, 0], secondEventId);
  await passes.deletePass({ id: pass.id, eventId: secondEventId });
  await events.moveEvent(secondEventId, await lands.createLand(LAND_INPUT));
  await app.waitForIdle();
  await events.deleteEvent(secondEventId);
  await app.waitForIdle();
  await lands.deleteLand(landId);
};

const readUserData = ({ device }: TestApp) =>
  Promise.all(
    [
      'SELECT id, name, coveredSince FROM lands',
      'SELECT id, landId, name, swathM, finishedAt FROM events',
      'SELECT id, eventId, startedAt, trimStartedAt, trimEndedAt FROM passes',
      'SELECT * FROM track_points UNION ALL SELECT * FROM point_log ORDER BY id',
      'SELECT * FROM finds',
      'SELECT * FROM photos',
      'SELECT * FROM find_draft',
    ].map(sql => device.storage.queryRows(sql)),
  );

/** Resolves false if the scenario ends before its write number `writeNumber`. */
const killAfterWrite = (app: TestApp, writeNumber: number) =>
  new Promise<boolean>((resolve, reject) => {
    let writeCount = 0;
    app.device.storage.onWrite = () => {
      writeCount += 1;
      if (writeCount === writeNumber) {
        app.device.killApp();
        resolve(true);
      }
    };
    runFullScenario(app).then(() => resolve(false), reject);
  });

test('a kill after any write of a full scenario loses and orphans nothing', async () => {
  let writeNumber = 0;
  let wasKilled;
  do {
    writeNumber += 1;
    const app = await createTestApp();
    wasKilled = await killAfterWrite(app, writeNumber);
    const committedData = await readUserData(app);
    // The scenario keeps the killed services, so it cannot continue on the new ones.
    const relaunchedApp = {
      ...app,
      ...(await createServices(app.device.launchApp())),
    };
    app.device.storage.onWrite = () => {};
    await expectConsistentStorage(relaunchedApp);
    expect(await readUserData(app)).toEqual(committedData);
  } while (wasKilled);
  expect(writeNumber).toBeGreaterThan(80);
}, 300_000);

test('a rebuild that is killed continues from its last checkpoint, with progress', async () => {
  const app = await createTestApp();
  await app.recordLine([0, 0], [2000, 0]);
  await new Promise<void>(resolve => {
    app.footprints.store.subscribe(({ rebuildProgress }) => {
      if (rebuildProgress[app.eventId] > 0.8) {
        app.device.killApp();
        resolve();
      }
    });
    app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 3 });
  });
  await app.relaunchApp();
  const fractions = [
    app.footprints.store.getState().rebuildProgress[app.eventId],
  ];
  app.footprints.store.subscribe(state =>
    fractions.push(state.rebuildProgress[app.eventId]),
  );
  await expectConsistentStorage(app);
  expect(fractions.find(fraction => fraction !== undefined)).toBeCloseTo(
    0.625,
    1,
  );
  expect((await app.getEvent()).coveredAreaM2).toEqual(
    matchApproximately(getLineAreaM2(2000, 3)),
  );
});
