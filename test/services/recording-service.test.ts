import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createWalkFixes } from '../fakes/scripted-fixes';
import { expectConsistentStorage } from './storage-invariants';
import {
  createTestApp,
  EVENT_INPUT,
  expireTimeSlices,
  getLineAreaM2,
  matchApproximately,
} from './test-app';
import type { TestApp } from './test-app';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

test('each point is stored as it arrives, and the area follows every 5 s', async () => {
  const onTileChange = jest.fn();
  app.footprints
    .getTileSource({ type: 'event', eventId: app.eventId })
    .subscribe(onTileChange);
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 0], [15, 0]);
  await app.waitForIdle();
  expect(await app.countPoints()).toBe(13);
  expect(onTileChange).toHaveBeenCalledTimes(2);
  expect(app.getRecordingState().activeRecording).toMatchObject({
    trackingMode: 'background',
    passes: [
      {
        distanceM: matchApproximately(15),
        addedAreaM2: matchApproximately(getLineAreaM2(12.5)),
      },
    ],
  });
  await app.recording.pauseEvent(app.eventId);
  expect((await app.getEvent()).coveredAreaM2).toEqual(
    matchApproximately(getLineAreaM2(15)),
  );
});

test('commands notify of a change before they resolve, and fixes do not', async () => {
  const onChange = jest.fn();
  app.subscribeToChanges(onChange);
  await app.recording.recordEvent(app.eventId);
  expect(onChange).toHaveBeenCalledTimes(1);
  await app.device.walkLine([0, 0], [15, 0]);
  await app.waitForIdle();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('the live timer continues from the active duration after a pause', async () => {
  await app.recording.recordEvent(app.eventId);
  app.device.clock.advanceTime(30_000);
  await app.recording.pauseEvent(app.eventId);
  app.device.clock.advanceTime(600_000);
  await app.recording.recordEvent(app.eventId);
  expect(app.getRecordingState().activeRecording).toMatchObject({
    activeDurationAtResumeS: 30,
    resumedAtMs: app.device.clock.getTimeMs(),
  });
});

test('a double tap on Record starts one pass', async () => {
  const { recordEvent } = app.recording;
  expect(
    await Promise.all([recordEvent(app.eventId), recordEvent(app.eventId)]),
  ).toEqual(['recording', 'recording']);
  expect(await app.countRows('passes')).toBe(1);
});

test('a second event records only after the first is paused', async () => {
  const secondId = await app.events.createEvent(app.landId, EVENT_INPUT);
  await app.recording.recordEvent(app.eventId);
  expect(await app.recording.recordEvent(secondId)).toBe(
    'other-event-recording',
  );
  await expect(
    app.device.storage.queryRows("UPDATE events SET status = 'recording'"),
  ).rejects.toThrow('UNIQUE');
  await app.recording.pauseEvent(app.eventId);
  expect(await app.recording.recordEvent(secondId)).toBe('recording');
});

test('a fix that arrives while paused moves the position and is not stored', async () => {
  app.location.watchPosition();
  await app.recording.recordEvent(app.eventId);
  await app.recording.pauseEvent(app.eventId);
  await app.device.walkLine([0, 0], [5, 0]);
  expect(app.location.store.getState().latestFix?.receivedAtMs).toBe(
    app.device.clock.getTimeMs(),
  );
  expect(await app.countPoints()).toBe(0);
});

test('renaming the recording event renames the active recording', async () => {
  await app.recording.recordEvent(app.eventId);
  await app.events.updateEvent(app.eventId, {
    ...EVENT_INPUT,
    name: 'Low tide',
  });
  expect(app.getRecordingState().activeRecording?.eventName).toBe('Low tide');
});

test.each<[string, () => Promise<void>]>([
  ['event', () => app.events.deleteEvent(app.eventId)],
  ['land', () => app.lands.deleteLand(app.landId)],
])(
  'deleting the recording %s stops tracking and leaves no row or file',
  async (_, deleteEntity) => {
    await app.recording.recordEvent(app.eventId);
    await app.device.walkLine([0, 0], [15, 0]);
    await app.saveFindWithPhotos(2);
    await app.finds.addPhotos(app.createDraft(), 'camera');
    await deleteEntity();
    expect(app.device.location.isTrackingInBackground()).toBe(false);
    expect(app.getRecordingState().activeRecording).toBeNull();
    expect(app.device.storage.photoFiles.size).toBe(0);
    await expectConsistentStorage(app);
    for (const table of [
      'events',
      'passes',
      'track_points',
      'event_tiles',
      'land_tiles',
      'finds',
      'photos',
      'find_draft',
    ]) {
      expect(await app.countRows(table)).toBe(0);
    }
  },
);

test('with timers suspended, points, merges, a rebuild, retries and Pause all complete', async () => {
  jest.useFakeTimers();
  const dateSpy = expireTimeSlices();
  const { device, recording, eventId } = app;
  await recording.recordEvent(eventId);
  await device.walkLine([0, 0], [10, 0]);
  await recording.stopEvent(eventId);
  await recording.recordEvent(eventId);
  await app.events.updateEvent(eventId, { ...EVENT_INPUT, swathM: 3 });
  device.setAppActive(false);
  await waitForNextTask();
  device.storage.isDiskFull = true;
  await device.walkLine([10, 0], [20, 0]);
  device.storage.isDiskFull = false;
  const fixes = createWalkFixes([20, 0], [120, 0], device.clock.getTimeMs());
  device.clock.advanceTime(80_000);
  fixes.forEach(device.location.emitFix);
  await recording.pauseEvent(eventId);
  dateSpy.mockRestore();
  expect(
    await device.storage.queryRows('SELECT status, coveredAreaM2 FROM events'),
  ).toEqual([
    {
      status: 'paused',
      coveredAreaM2: matchApproximately(getLineAreaM2(120, 3)),
    },
  ]);
});

test('the database work per fix does not grow with the track', async () => {
  let statementCount = 0;
  app.device.storage.onDatabaseCall = (_, statements) => {
    statementCount += statements.length;
  };
  await app.recording.recordEvent(app.eventId);
  const counts = [];
  for (let eastM = 0; eastM < 500; eastM += 100) {
    statementCount = 0;
    await app.device.walkLine([eastM, 0], [eastM + 100, 0]);
    counts.push(statementCount);
  }
  expect(Math.max(...counts) / counts[0]).toBeLessThan(1.1);
});
