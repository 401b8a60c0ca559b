import type { LocationPermissions } from '../../services/dependencies';
import { createFakeDevice } from '../fakes/fake-device';
import { createTestApp, takeWarnings } from './test-app';

const createAppWith = async (
  permissions: Partial<LocationPermissions> = {},
) => {
  const device = createFakeDevice();
  Object.assign(device.permissions.location, permissions);
  const app = await createTestApp(device);
  return {
    app,
    device,
    getLocationState: () => app.location.store.getState(),
    /** Leaves the app, changes the device settings, and returns. */
    changePermissions: async (changes: Partial<LocationPermissions>) => {
      device.setAppActive(false);
      Object.assign(device.permissions.location, changes);
      device.setAppActive(true);
      await app.waitForIdle();
    },
  };
};

describe('permissions', () => {
  test.each([
    ['requestable', 'undetermined'],
    ['denied', 'denied'],
    ['approximate', 'approximate'],
  ] as const)(
    'with %s location, Record neither prompts nor records',
    async (foreground, access) => {
      const { app, device, getLocationState } = await createAppWith({
        foreground,
      });
      expect(await app.recording.recordEvent(app.eventId)).toBe(
        'location-unavailable',
      );
      expect(getLocationState().access).toBe(access);
      expect(device.permissions.requestCounts.foreground).toBe(0);
      expect(await app.getEvent()).toMatchObject({
        status: 'planned',
        passCount: 0,
      });
    },
  );

  test.each([
    ['foreground', 'requestForegroundAccess', 'access'],
    ['background', 'requestBackgroundAccess', 'backgroundAccess'],
  ] as const)(
    'a %s denial is remembered across launches',
    async (permission, method, key) => {
      const { app, device, getLocationState } = await createAppWith({
        [permission]: 'requestable',
      });
      device.permissions.responses[permission] = 'denied';
      await Promise.all([app.location[method](), app.location[method]()]);
      await app.relaunchApp();
      await app.location[method]();
      expect(getLocationState()[key]).toBe('denied');
      expect(device.permissions.requestCounts[permission]).toBe(1);
    },
  );

  test('an expired one-time grant is requested again, despite an earlier denial', async () => {
    const { app, device, getLocationState, changePermissions } =
      await createAppWith({ foreground: 'requestable' });
    device.permissions.responses.foreground = 'denied';
    await app.location.requestForegroundAccess();
    await changePermissions({ foreground: 'granted' });
    device.permissions.location.foreground = 'requestable';
    await app.relaunchApp();
    device.permissions.responses.foreground = 'granted';
    await app.location.requestForegroundAccess();
    expect(getLocationState().access).toBe('granted');
  });

  test.each(['denied', 'approximate'] as const)(
    'a change to %s in mid-walk pauses the event',
    async foreground => {
      const { app, device } = await createAppWith();
      await app.recording.recordEvent(app.eventId);
      device.setAppActive(false);
      await device.walkLine([0, 0], [10, 0]);
      device.permissions.location.foreground = foreground;
      device.location.emitError('permission-denied');
      expect(await app.readStoredMetrics()).toMatchObject({
        status: 'paused',
        pointCount: 9,
        durationS: 8,
      });
      expect(app.getRecordingState().interruption?.cause).toBe(
        'permission-lost',
      );
      expect(device.location.isTrackingInBackground()).toBe(false);
    },
  );

  test('a recording follows the background permission, with a new segment after leaving the app without it', async () => {
    const { app, device, changePermissions } = await createAppWith();
    const getMode = () => app.getRecordingState().activeRecording?.trackingMode;
    await app.recording.recordEvent(app.eventId);
    await device.walkLine([0, 0], [10, 0]);
    await changePermissions({ background: 'denied' });
    expect([getMode(), device.location.isTrackingInBackground()]).toEqual([
      'foreground',
      false,
    ]);
    await device.walkLine([10, 0], [20, 0]);
    await changePermissions({ background: 'granted' });
    expect([getMode(), device.location.isWatchingForeground()]).toEqual([
      'background',
      false,
    ]);
    await device.walkLine([20, 0], [30, 0]);
    expect(await app.readStoredMetrics()).toMatchObject({
      segmentCount: 2,
      pointCount: 26,
    });
  });
});

describe('tracking', () => {
  test('without background permission stops while the app is in the background', async () => {
    const { app, device } = await createAppWith({ background: 'denied' });
    await app.recording.recordEvent(app.eventId);
    await device.walkLine([0, 0], [10, 0]);
    device.setAppActive(false);
    expect(device.location.isWatchingForeground()).toBe(false);
    await device.walkLine([10, 0], [110, 0]);
    device.setAppActive(true);
    await device.walkLine([110, 0], [120, 0]);
    expect(await app.readStoredMetrics()).toMatchObject({
      status: 'recording',
      segmentCount: 2,
      pointCount: 18,
    });
  });

  test('that fails to start leaves the event planned and the map live', async () => {
    const { app, device } = await createAppWith();
    app.location.watchPosition();
    device.location.failsToStartTracking = true;
    expect(await app.recording.recordEvent(app.eventId)).toBe(
      'tracking-failed',
    );
    expect(await app.getEvent()).toMatchObject({
      status: 'planned',
      passCount: 0,
    });
    expect(device.location.isWatchingForeground()).toBe(true);
    expect(takeWarnings()).toEqual([expect.stringContaining('did not start')]);
    device.location.failsToStartTracking = false;
    expect(await app.recording.recordEvent(app.eventId)).toBe('recording');
  });

  test('that fails to stop fails neither Pause nor a launch, and records nothing more', async () => {
    const { app, device } = await createAppWith();
    await app.recording.recordEvent(app.eventId);
    device.location.failsToStopTracking = true;
    await app.recording.pauseEvent(app.eventId);
    await device.walkLine([0, 0], [10, 0]);
    await app.relaunchApp();
    expect(await app.readStoredMetrics()).toMatchObject({
      status: 'paused',
      pointCount: 0,
    });
    expect(takeWarnings()).toContainEqual(
      expect.stringContaining('did not stop'),
    );
  });

  test('that failed to stop is stopped at its next fix', async () => {
    const { app, device } = await createAppWith();
    await app.recording.recordEvent(app.eventId);
    device.location.failsToStopTracking = true;
    await app.recording.pauseEvent(app.eventId);
    expect(takeWarnings()).toHaveLength(1);
    device.location.failsToStopTracking = false;
    await device.emitPosition([0, 0]);
    expect(device.location.isTrackingInBackground()).toBe(false);
  });

  test.each([
    ['tracking-ended', {}],
    ['permission-lost', { foreground: 'denied', background: 'denied' }],
  ] as const)(
    'that ended unnoticed (%s) closes the pass at its last point',
    async (cause, changes) => {
      const { app, device, changePermissions } = await createAppWith();
      await app.recording.recordEvent(app.eventId);
      await device.walkLine([0, 0], [10, 0]);
      device.location.endBackgroundTracking();
      device.clock.advanceTime(3_600_000);
      await changePermissions(changes);
      expect(app.getRecordingState().interruption?.cause).toBe(cause);
      expect(await app.readStoredMetrics()).toMatchObject({
        status: 'paused',
        durationS: 8,
      });
    },
  );

  test('pauses when location is switched off, and access returns with the next fix', async () => {
    const { app, device, getLocationState, changePermissions } =
      await createAppWith();
    const unsubscribe = app.location.watchPosition();
    await app.recording.recordEvent(app.eventId);
    device.location.setServicesEnabled(false);
    await app.waitForIdle();
    expect(app.getRecordingState().interruption?.cause).toBe(
      'services-disabled',
    );
    await changePermissions({});
    expect(getLocationState().access).toBe('services-disabled');
    expect(await app.recording.recordEvent(app.eventId)).toBe(
      'location-unavailable',
    );
    unsubscribe();
    device.location.setServicesEnabled(true);
    await device.emitPosition([0, 0]);
    expect(getLocationState().access).toBe('granted');
    expect(device.location.isWatchingForeground()).toBe(false);
  });

  test('for maps runs while one is visible, the app is active and access is granted', async () => {
    const { app, device } = await createAppWith({ foreground: 'requestable' });
    const { isWatchingForeground } = device.location;
    const unsubscribeFirst = app.location.watchPosition();
    const unsubscribeSecond = app.location.watchPosition();
    expect(isWatchingForeground()).toBe(false);
    await app.location.requestForegroundAccess();
    unsubscribeFirst();
    unsubscribeFirst();
    expect(isWatchingForeground()).toBe(true);
    device.setAppActive(false);
    expect(isWatchingForeground()).toBe(false);
    device.setAppActive(true);
    expect(isWatchingForeground()).toBe(true);
    unsubscribeSecond();
    expect(isWatchingForeground()).toBe(false);
  });
});

describe('the heading', () => {
  test('is the GPS course until the magnetometer reports', async () => {
    const { app, device } = await createAppWith();
    const onHeading = jest.fn();
    app.location.watchPosition();
    app.location.watchHeading(onHeading);
    await device.emitPosition([0, 0], { headingDeg: 359 });
    device.emitHeading(359.5);
    await device.emitPosition([0, 0], { headingDeg: 180 });
    expect(onHeading.mock.calls).toEqual([[359], [expect.closeTo(359.6, 1)]]);
  });

  test('uses the compass only with permission, while the app is active', async () => {
    const { app, device } = await createAppWith({ foreground: 'requestable' });
    const unsubscribe = app.location.watchHeading(() => {});
    expect(device.countListeners().heading).toBe(0);
    await app.location.requestForegroundAccess();
    expect(device.countListeners().heading).toBe(1);
    device.setAppActive(false);
    expect(device.countListeners().heading).toBe(0);
    device.setAppActive(true);
    unsubscribe();
    expect(device.countListeners().heading).toBe(0);
  });
});
