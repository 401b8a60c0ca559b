import { createTestApp } from './test-app';
import type { TestApp } from './test-app';

test('a launch after a kill stops the tracking service and reports the paused event', async () => {
  const app = await createTestApp();
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 0], [10, 0]);
  app.device.clock.advanceTime(3_600_000);
  await app.relaunchApp();
  expect(app.device.location.isTrackingInBackground()).toBe(false);
  expect(app.getRecordingState().interruption).toEqual({
    cause: 'process-killed',
    eventId: app.eventId,
    eventName: 'Morning pass',
    landId: app.landId,
    lastPointAt: '2026-09-05T09:00:08.000Z',
    isRestored: true,
  });
});

test('a pass with no point after the latest Record ends at that Record', async () => {
  const app = await createTestApp();
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 0], [10, 0]);
  await app.recording.pauseEvent(app.eventId);
  app.device.clock.advanceTime(60_000);
  await app.recording.recordEvent(app.eventId);
  app.device.clock.advanceTime(60_000);
  await app.relaunchApp();
  expect(await app.readStoredMetrics()).toMatchObject({
    durationS: 68,
    activeDurationS: 8,
  });
});

test.each<[string, (app: TestApp) => unknown]>([
  ['dismissed', app => app.recording.dismissInterruption()],
  ['recorded', app => app.recording.recordEvent(app.eventId)],
  ['finished', app => app.recording.finishEvent(app.eventId)],
  ['deleted', app => app.lands.deleteLand(app.landId)],
])(
  'the interruption survives relaunches until it is %s',
  async (_, runAction) => {
    const app = await createTestApp();
    await app.recording.recordEvent(app.eventId);
    await app.relaunchApp();
    await app.relaunchApp();
    expect(app.getRecordingState().interruption).not.toBeNull();
    await runAction(app);
    expect(app.getRecordingState().interruption).toBeNull();
    await app.recording.pauseEvent(app.eventId);
    await app.relaunchApp();
    expect(app.getRecordingState().interruption).toBeNull();
  },
);

describe('after a walk of 8 s and a dig of 50 s', () => {
  const LAST_POINT_AT = '2026-09-05T09:00:08.000Z';
  let app: TestApp;

  beforeEach(async () => {
    app = await createTestApp();
    await app.recording.recordEvent(app.eventId);
    await app.device.walkLine([0, 0], [10, 0]);
    await app.waitForIdle();
    app.device.clock.advanceTime(50_000);
  });

  test('location switched off keeps its cause and the time of the last point over a relaunch', async () => {
    const expected = { cause: 'services-disabled', lastPointAt: LAST_POINT_AT };
    app.device.location.setServicesEnabled(false);
    await app.waitForIdle();
    expect(app.getRecordingState().interruption).toMatchObject(expected);
    expect(app.device.outputs.vibrations).toEqual(['short', 'long']);
    await app.relaunchApp();
    expect(app.getRecordingState().interruption).toMatchObject(expected);
  });

  test.each(['foreground', 'background'] as const)(
    'a kill by revoking the %s permission is reported as a lost permission',
    async permission => {
      app.device.permissions.location[permission] = 'requestable';
      await app.relaunchApp();
      expect(app.getRecordingState().interruption?.cause).toBe(
        'permission-lost',
      );
    },
  );

  test('a kill on a full disk reports the last point that was stored', async () => {
    app.device.storage.isDiskFull = true;
    await app.device.walkLine([10, 0], [40, 0]);
    await app.relaunchApp();
    expect(app.getRecordingState()).toMatchObject({
      writeError: 'storage-full',
      interruption: { lastPointAt: LAST_POINT_AT, isRestored: true },
    });
  });
});
