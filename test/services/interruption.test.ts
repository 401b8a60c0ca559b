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
    pausedAt: '2026-09-05T09:00:08.000Z',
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
])('the interruption is cleared when it is %s', async (_, runAction) => {
  const app = await createTestApp();
  await app.recording.recordEvent(app.eventId);
  await app.relaunchApp();
  expect(app.getRecordingState().interruption).not.toBeNull();
  await runAction(app);
  expect(app.getRecordingState().interruption).toBeNull();
});
