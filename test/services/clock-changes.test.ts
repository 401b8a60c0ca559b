import { createFakeDevice } from '../fakes/fake-device';
import { createWalkFixes } from '../fakes/scripted-fixes';
import { createTestApp } from './test-app';

const MINUTE_MS = 60_000;
const START_TIME_MS = Date.parse('2026-09-05T09:00:00.000Z');

type Phone = { hasUptime: boolean; hasSatelliteTimestamps: boolean };

const startRecording = async ({ hasUptime, hasSatelliteTimestamps }: Phone) => {
  const device = createFakeDevice();
  const { launchApp } = device;
  device.launchApp = () => {
    const dependencies = launchApp();
    const { getTimeMs } = dependencies.clock;
    return hasUptime ? dependencies : { ...dependencies, clock: { getTimeMs } };
  };
  const app = await createTestApp(device);
  let timestampOffsetMs = 0;
  let eastM = 0;
  await app.recording.recordEvent(app.eventId);
  return {
    app,
    shiftClock: (changeMinutes: number) => {
      device.clock.shiftDeviceClock(changeMinutes * MINUTE_MS);
      timestampOffsetMs += hasSatelliteTimestamps
        ? 0
        : changeMinutes * MINUTE_MS;
    },
    /** Walks for 20 s. */
    walkLane: async () => {
      const startTimeMs = device.clock.getTimeMs() + 1000;
      for (const fix of createWalkFixes(
        [eastM + 1.25, 0],
        [(eastM += 25), 0],
        startTimeMs,
      )) {
        device.clock.setTimeMs(fix.timestampMs);
        device.location.emitFix({
          ...fix,
          timestampMs: fix.timestampMs + timestampOffsetMs,
        });
        await app.waitForIdle();
      }
    },
    sleepFor: async (durationMs: number) => {
      device.setAppActive(false);
      device.clock.sleepDevice(durationMs);
      device.setAppActive(true);
      await app.waitForIdle();
    },
    /** Stops, and checks that the points' times are in order and span the pass. */
    expectDurations: async (durationS: number, activeDurationS: number) => {
      await app.recording.stopEvent(app.eventId);
      expect(await app.readStoredMetrics()).toMatchObject({
        passCount: 1,
        pointCount: 40,
        durationS,
        activeDurationS,
      });
      const rows = await device.storage.queryRows(
        'SELECT timestamp FROM track_points ORDER BY sequence',
      );
      const timesS = rows.map(
        row => (Date.parse(row.timestamp) - START_TIME_MS) / 1000,
      );
      expect(timesS).toEqual(
        [...timesS].sort((first, second) => first - second),
      );
      expect([timesS[0], timesS.at(-1)]).toEqual([1, durationS]);
    },
  };
};

describe.each([-60, 60])(
  'a device clock changed by %d minutes',
  changeMinutes => {
    test.each([
      { hasUptime: true, hasSatelliteTimestamps: true, isAppActive: true },
      { hasUptime: true, hasSatelliteTimestamps: true, isAppActive: false },
      { hasUptime: true, hasSatelliteTimestamps: false, isAppActive: true },
      // On this phone a change forward cannot be told from sleep.
      ...(changeMinutes < 0
        ? [
            {
              hasUptime: true,
              hasSatelliteTimestamps: false,
              isAppActive: false,
            },
          ]
        : []),
      { hasUptime: false, hasSatelliteTimestamps: true, isAppActive: true },
    ])('during a recording changes no duration, with %j', async phone => {
      const { app, walkLane, shiftClock, expectDurations } =
        await startRecording(phone);
      app.device.setAppActive(phone.isAppActive);
      await walkLane();
      shiftClock(changeMinutes);
      await walkLane();
      expect(app.clock.getTimeMs()).toBe(START_TIME_MS + 40_000);
      expect(app.getRecordingState().missedTime).toBeNull();
      await expectDurations(40, 40);
      expect(app.clock.getTimeMs()).toBe(
        START_TIME_MS + 40_000 + changeMinutes * MINUTE_MS,
      );
    });

    test.each([
      { hasUptime: true, isRelaunched: false },
      { hasUptime: true, isRelaunched: true },
      { hasUptime: false, isRelaunched: false },
    ])(
      'during a pause in deep sleep changes no duration, with %j',
      async ({ hasUptime, isRelaunched }) => {
        const { app, walkLane, shiftClock, sleepFor, expectDurations } =
          await startRecording({ hasUptime, hasSatelliteTimestamps: true });
        await walkLane();
        await app.recording.pauseEvent(app.eventId);
        app.device.setAppActive(false);
        shiftClock(changeMinutes);
        await sleepFor(45 * MINUTE_MS);
        if (isRelaunched) {
          await app.relaunchApp();
        }
        await app.recording.recordEvent(app.eventId);
        await walkLane();
        await expectDurations(2740, 40);
      },
    );

    test('during a pause on screen changes no duration, when fixes follow the clock', async () => {
      const { app, walkLane, shiftClock, expectDurations } =
        await startRecording({
          hasUptime: true,
          hasSatelliteTimestamps: false,
        });
      await walkLane();
      await app.recording.pauseEvent(app.eventId);
      shiftClock(changeMinutes);
      app.device.clock.advanceTime(MINUTE_MS);
      await app.recording.recordEvent(app.eventId);
      await walkLane();
      await expectDurations(100, 40);
    });

    test('before a pause stays corrected after a relaunch', async () => {
      const { app, walkLane, shiftClock, sleepFor, expectDurations } =
        await startRecording({
          hasUptime: true,
          hasSatelliteTimestamps: false,
        });
      shiftClock(changeMinutes);
      await walkLane();
      await app.recording.pauseEvent(app.eventId);
      await sleepFor(MINUTE_MS);
      await app.relaunchApp();
      await app.recording.recordEvent(app.eventId);
      await walkLane();
      await expectDurations(100, 40);
    });
  },
);

test.each([true, false])(
  'deep sleep during a recording is not taken for a clock change, with isAppActive %p after it',
  async isAppActive => {
    const { app, walkLane, expectDurations } = await startRecording({
      hasUptime: true,
      hasSatelliteTimestamps: false,
    });
    await walkLane();
    app.device.setAppActive(false);
    app.device.clock.sleepDevice(60 * MINUTE_MS);
    app.device.setAppActive(isAppActive);
    await walkLane();
    expect(app.getRecordingState().missedTime?.durationS).toBe(3601);
    await expectDurations(3640, 3640);
  },
);
