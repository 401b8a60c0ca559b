import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { expectConsistentStorage } from './storage-invariants';
import {
  createTestApp,
  EVENT_INPUT,
  getLineAreaM2,
  LAND_INPUT,
  matchApproximately,
  takeWarnings,
} from './test-app';
import type { TestApp } from './test-app';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 0], [10, 0]);
});

test('10 minutes on a full disk stay live, and every point is stored once there is space', async () => {
  const { device, eventId } = app;
  device.storage.isDiskFull = true;
  await device.walkLine([10, 0], [760, 0]);
  const coveredAreaM2 = matchApproximately(getLineAreaM2(760));
  expect(app.getRecordingState()).toMatchObject({
    writeError: 'storage-full',
    activeRecording: {
      passes: [
        { distanceM: matchApproximately(760), addedAreaM2: coveredAreaM2 },
      ],
    },
  });
  expect(await app.readScopeAreaM2({ type: 'event', eventId })).toEqual(
    coveredAreaM2,
  );
  expect(await app.countPoints()).toBe(9);

  device.storage.isDiskFull = false;
  await device.walkLine([760, 0], [770, 0]);
  expect(app.getRecordingState().writeError).toBeNull();
  await app.relaunchApp();
  expect(await app.readStoredMetrics()).toMatchObject({
    pointCount: 617,
    segmentCount: 1,
  });
  await expectConsistentStorage(app);
});

test('Finish on a full disk takes effect at once, and a timer retries its write', async () => {
  jest.useFakeTimers();
  app.device.storage.isDiskFull = true;
  await app.recording.finishEvent(app.eventId);
  const expected = {
    status: 'finished',
    durationS: 8,
    coveredAreaM2: matchApproximately(getLineAreaM2(10)),
  };
  expect(app.device.location.isTrackingInBackground()).toBe(false);
  expect(await app.getEvent()).toMatchObject(expected);
  expect(await app.events.listEvents(app.landId)).toMatchObject([expected]);

  app.device.storage.isDiskFull = false;
  await jest.runAllTimersAsync();
  expect(app.getRecordingState().writeError).toBeNull();
  expect(
    await app.device.storage.queryRows('SELECT * FROM events'),
  ).toMatchObject([expected]);
});

test('a write that does not return cannot keep Pause from stopping the GPS', async () => {
  app.device.storage.onDatabaseCall = () => new Promise(() => {});
  await app.device.walkLine([10, 0], [20, 0]);
  app.recording.pauseEvent(app.eventId);
  await waitForNextTask();
  expect(app.device.location.isTrackingInBackground()).toBe(false);
  expect(app.getRecordingState().activeRecording).toBeNull();
});

test('deleting an event drops its pending writes', async () => {
  app.device.storage.isDiskFull = true;
  await app.device.walkLine([10, 0], [20, 0]);
  app.device.storage.isDiskFull = false;
  app.device.storage.onDatabaseCall = (type, statements) => {
    if (
      type === 'write' &&
      statements.some(({ sql }) => sql.includes('INTO point_log'))
    ) {
      throw new Error('database or disk is full');
    }
  };
  await app.events.deleteEvent(app.eventId);
  expect(app.getRecordingState().writeError).toBeNull();
  await expectConsistentStorage(app);
});

test('a launch on a full disk recovers in memory and shows the data', async () => {
  app.device.storage.isDiskFull = true;
  await app.relaunchApp();
  expect(app.getRecordingState()).toMatchObject({
    writeError: 'storage-full',
    interruption: { cause: 'process-killed' },
  });
  expect(await app.lands.listLands()).toHaveLength(1);
  expect(await app.getEvent()).toMatchObject({
    status: 'paused',
    coveredAreaM2: matchApproximately(getLineAreaM2(10)),
  });

  app.device.storage.isDiskFull = false;
  await app.recordLine([10, 0], [20, 0]);
  expect(await app.readStoredMetrics()).toMatchObject({
    passCount: 2,
    pointCount: 18,
  });
  await expectConsistentStorage(app);
});

test.each<[string, () => Promise<unknown>]>([
  ['createLand', () => app.lands.createLand(LAND_INPUT)],
  [
    'updateLand',
    () => app.lands.updateLand(app.landId, { ...LAND_INPUT, name: 'Beach' }),
  ],
  ['deleteLand', () => app.lands.deleteLand(app.landId)],
  ['createEvent', () => app.events.createEvent(app.landId, EVENT_INPUT)],
  [
    'updateEvent',
    () => app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 3 }),
  ],
  ['deleteEvent', () => app.events.deleteEvent(app.eventId)],
  ['saveFind', () => app.finds.saveFind(app.createDraft())],
  ['updateSettings', () => app.settings.updateSettings({ units: 'imperial' })],
])('%s rejects on a full disk and changes nothing', async (_, runCommand) => {
  await app.recording.stopEvent(app.eventId);
  await app.waitForIdle();
  const readState = async () => [
    await app.lands.listLands(),
    await app.getEvent(),
    app.settings.store.getState(),
  ];
  const expected = await readState();
  app.device.storage.isDiskFull = true;
  await expect(runCommand()).rejects.toThrow('disk is full');
  expect(await readState()).toEqual(expected);
});

test('an outline whose write failed is stored when a list is next read', async () => {
  app.device.storage.onDatabaseCall = (type, [{ sql }]) => {
    if (type === 'write' && sql.includes('footprintGeoJson')) {
      throw new Error('disk I/O error');
    }
  };
  await app.recording.stopEvent(app.eventId);
  await app.waitForIdle();
  expect(takeWarnings()).toEqual([expect.stringContaining('disk I/O error')]);
  app.device.storage.onDatabaseCall = () => {};
  await app.lands.listLands();
  await expectConsistentStorage(app);
});
