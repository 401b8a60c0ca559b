import { matchSegments } from './match-segments';
import { createTestApp } from './test-app';
import type { TestApp } from './test-app';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

let app: TestApp;

const expectSegments = async (...lengthsM: number[]) => {
  await app.recording.stopEvent(app.eventId);
  expect(await app.readStoredMetrics()).toMatchObject(
    matchSegments(...lengthsM),
  );
};

beforeEach(async () => {
  app = await createTestApp();
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 0], [20, 0]);
});

describe('no line bridges', () => {
  test('a signal gap of 90 s', async () => {
    app.device.clock.advanceTime(90_000);
    await app.device.walkLine([60, 0], [80, 0]);
    await expectSegments(20, 20);
  });

  test('a gap that ends with a fix at 0°, 0°', async () => {
    app.device.clock.advanceTime(90_000);
    await app.device.emitPosition([0, 0], { lat: 0, lng: 0 });
    app.device.clock.advanceTime(1000);
    await app.device.walkLine([60, 0], [80, 0]);
    await expectSegments(20, 20);
  });

  test('a drive of 100 m', async () => {
    await app.device.walkLine([20, 0], [120, 0], { stepM: 10 });
    await app.device.walkLine([120, 0], [170, 0]);
    await expectSegments(20, 50);
  });

  test('a corner that was walked with a weak signal', async () => {
    const options = { fix: { accuracyM: 40 } };
    await app.device.walkLine([20, 0], [50, 0], options);
    await app.device.walkLine([50, 0], [50, 30], options);
    await app.device.walkLine([50, 30], [50, 50]);
    await expectSegments(20, 20);
  });

  test('50 s of a locked screen without background permission', async () => {
    app.device.permissions.location.background = 'denied';
    for (const lockDurationMs of [0, 50_000]) {
      app.device.setAppActive(false);
      app.device.clock.sleepDevice(lockDurationMs);
      app.device.setAppActive(true);
      await app.waitForIdle();
    }
    await app.device.walkLine([50, 30], [50, 50]);
    await expectSegments(20, 20);
  });

  test('a pause of 45 minutes, which stays in the pass', async () => {
    await app.recording.pauseEvent(app.eventId);
    app.device.clock.advanceTime(45 * MINUTE_MS);
    await app.recordLine([30, 0], [50, 0]);
    expect(await app.readStoredMetrics()).toMatchObject({
      ...matchSegments(20, 20),
      passCount: 1,
      durationS: 2732,
      activeDurationS: 32,
    });
  });

  test('a pause of 7 days, which ends the pass, across a relaunch', async () => {
    await app.recording.pauseEvent(app.eventId);
    app.device.clock.advanceTime(7 * DAY_MS);
    await app.relaunchApp();
    await app.recordLine([30, 0], [50, 0]);
    expect(await app.readStoredMetrics()).toMatchObject({
      ...matchSegments(20, 20),
      passCount: 2,
      durationS: 32,
    });
  });
});
