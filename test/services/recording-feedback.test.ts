import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { getCurrentFix, getGpsQuality } from '../../models/gps-quality';
import { createFix, createWalkFixes } from '../fakes/scripted-fixes';
import { createTestApp, takeWarnings } from './test-app';
import type { TestApp } from './test-app';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

const recordEvent = () => app.recording.recordEvent(app.eventId);

describe('missed time', () => {
  const getMissedTime = () => app.getRecordingState().missedTime;

  const lockScreenFor = async (durationMs: number) => {
    app.device.setAppActive(false);
    app.device.clock.sleepDevice(durationMs);
    app.device.setAppActive(true);
    await app.waitForIdle();
    app.recording.refreshMissedTime();
  };

  test.each([
    ['granted', 'no-fixes'],
    ['denied', 'off-screen'],
  ] as const)(
    'with background permission %s adds up as %s until it is dismissed',
    async (permission, cause) => {
      app.device.permissions.location.background = permission;
      await recordEvent();
      for (const durationMs of [600_000, 90_000, 300_000]) {
        await app.device.walkLine([0, 0], [10, 0]);
        await lockScreenFor(durationMs);
      }
      expect(getMissedTime()).toMatchObject({ cause, durationS: 900 });
      app.recording.dismissMissedTime();
      await app.device.walkLine([0, 0], [10, 0]);
      expect(getMissedTime()).toBeNull();
    },
  );

  test('names a weak signal', async () => {
    await recordEvent();
    await app.device.walkLine([0, 0], [200, 0], { fix: { accuracyM: 40 } });
    expect(getMissedTime()).toMatchObject({
      cause: 'weak-signal',
      durationS: 160,
    });
  });

  test('is withdrawn when the fixes arrive in a late batch', async () => {
    await recordEvent();
    const fixes = createWalkFixes(
      [0, 0],
      [200, 0],
      app.device.clock.getTimeMs() - 500,
    );
    await lockScreenFor(160_000);
    expect(getMissedTime()).not.toBeNull();
    fixes.forEach(app.device.location.emitFix);
    await app.waitForIdle();
    expect(getMissedTime()).toBeNull();
  });

  test('excludes standing still', async () => {
    await recordEvent();
    await app.device.walkLine([0, 0], [0.5, 0], { stepM: 0.002 });
    expect(getMissedTime()).toBeNull();
  });
});

test.each([
  ['granted', false, false],
  ['granted', true, true],
  ['denied', false, true],
] as const)(
  'with background permission %s and keepScreenOn %p, the wake lock is %p while recording',
  async (permission, keepScreenOn, expected) => {
    app.device.permissions.location.background = permission;
    await recordEvent();
    await app.settings.updateSettings({ keepScreenOn });
    expect(app.device.outputs.isWakeLockHeld).toBe(expected);
    await app.recording.pauseEvent(app.eventId);
    expect(app.device.outputs.isWakeLockHeld).toBe(false);
  },
);

test('Record, Pause and Stop vibrate once each, and not when they change nothing', async () => {
  for (const command of ['recordEvent', 'pauseEvent', 'stopEvent'] as const) {
    await app.recording[command](app.eventId);
    await app.recording[command](app.eventId);
    expect(app.device.outputs.vibrations.splice(0)).toEqual(['short']);
  }
});

test('notifications are requested once, also if background access came from the settings', async () => {
  await app.location.requestBackgroundAccess();
  await app.waitForIdle();
  await app.relaunchApp();
  await app.location.requestBackgroundAccess();
  expect(app.device.permissions.notificationRequestCount).toBe(1);
});

describe('tracking that never responds', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  test('keeps Record busy until a timeout, after which Record works again', async () => {
    app.device.location.isTrackingHung = true;
    const result = recordEvent();
    await jest.advanceTimersByTimeAsync(9000);
    expect(app.getRecordingState().startingEventId).toBe(app.eventId);
    app.device.location.isTrackingHung = false;
    await jest.advanceTimersByTimeAsync(1000);
    expect(await result).toBe('tracking-failed');
    expect(takeWarnings()).toEqual([expect.stringContaining('timed out')]);
    expect(await app.countRows('passes')).toBe(0);
    expect(await recordEvent()).toBe('recording');
  });

  test('lets Stop cancel Record at once', async () => {
    app.device.location.isTrackingHung = true;
    const result = recordEvent();
    await waitForNextTask();
    await app.recording.stopEvent(app.eventId);
    expect(await result).toBe('canceled');
    expect(app.getRecordingState().startingEventId).toBeNull();
    expect((await app.getEvent()).status).toBe('planned');
  });

  test('does not prevent Stop', async () => {
    await recordEvent();
    app.device.location.isTrackingHung = true;
    const stop = app.recording.stopEvent(app.eventId);
    await jest.advanceTimersByTimeAsync(3000);
    await stop;
    expect(takeWarnings()).toEqual([expect.stringContaining('timed out')]);
    expect(app.getRecordingState().activeRecording).toBeNull();
  });
});

describe('the fix that may position a find', () => {
  const readFixState = () => {
    const { latestFix } = app.location.store.getState();
    const nowMs = app.clock.getTimeMs();
    return [
      getCurrentFix(latestFix, nowMs) !== null,
      getGpsQuality(latestFix, nowMs),
    ];
  };

  test.each([
    [{ accuracyM: 25, ageMs: 4999 }, true, 'good'],
    [{ jumpM: 3.5 }, true, 'good'],
    [{ jumpM: 14, speedMps: 14 }, true, 'good'],
    [{ jumpM: 80, speedMps: 14 }, false, 'good'],
    [{ jumpM: 80 }, false, 'good'],
    [{ delayMs: 30_000 }, false, 'good'],
    [{ ageMs: 5000 }, false, 'good'],
    [{ ageMs: 15_000 }, false, 'waiting'],
    [{ accuracyM: 25.1 }, false, 'weak'],
    [{ accuracyM: -1 }, false, 'weak'],
    [{ clockOffsetMs: 3_600_000 }, true, 'good'],
    [{ clockOffsetMs: -3_600_000, delayMs: 30_000 }, false, 'good'],
  ])(
    'with %j is available: %p, and the signal is %s',
    async (options: Record<string, number | undefined>, ...expected) => {
      const {
        accuracyM = 4,
        jumpM = 0,
        speedMps = 0,
        delayMs = 0,
        ageMs = 0,
        clockOffsetMs = 0,
      } = options;
      const { clock, location } = app.device;
      clock.shiftDeviceClock(clockOffsetMs);
      app.location.watchPosition();
      await app.device.walkLine([0, 0], [5, 0]);
      const fix = createFix([5, jumpM], clock.getTimeMs() + 1000, {
        accuracyM,
        speedMps,
      });
      clock.advanceTime(1000 + delayMs);
      location.emitFix(fix);
      clock.advanceTime(ageMs);
      expect(readFixState()).toEqual(expected);
    },
  );
});
