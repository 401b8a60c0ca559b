import { createFix, createWalkFixes } from '../fakes/scripted-fixes';
import { matchSegments } from './match-segments';
import { createTestApp, getLineAreaM2, matchApproximately } from './test-app';
import type { TestApp } from './test-app';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await app.recording.recordEvent(app.eventId);
});

const getTimeMs = () => app.device.clock.getTimeMs();

const stopAndReadMetrics = async () => {
  await app.recording.stopEvent(app.eventId);
  return app.readStoredMetrics();
};

describe('a walk', () => {
  test('of 50 m in a straight line covers 77 m²', async () => {
    await app.device.walkLine([0, 0], [50, 0]);
    expect(await stopAndReadMetrics()).toEqual({
      ...matchSegments(50),
      status: 'paused',
      passCount: 1,
      pointCount: 41,
      durationS: 40,
      activeDurationS: 40,
    });
  });

  test('back along the same line doubles the distance only', async () => {
    await app.device.walkLine([0, 0], [50, 0]);
    await app.device.walkLine([50, 0], [0, 0]);
    expect(await stopAndReadMetrics()).toMatchObject({
      ...matchSegments(50),
      distanceM: matchApproximately(100),
    });
  });

  test.each([
    ['longitude 0', { lat: 51.5, lng: -0.0003 }],
    ['longitude 180', { lat: -16.8, lng: 179.9998 }],
    ['latitude 85', { lat: 85, lng: 20 }],
    ['the equator', { lat: -0.0001, lng: -78 }],
  ])('across %s has the same metrics', async (_, origin) => {
    await app.device.walkLine([0, 0], [40, 30], { origin });
    expect(await stopAndReadMetrics()).toMatchObject(matchSegments(50));
  });

  test('with a reported speed of 0 throughout counts in full', async () => {
    await app.device.walkLine([0, 0], [50, 0], { fix: { speedMps: 0 } });
    expect(await stopAndReadMetrics()).toMatchObject(matchSegments(50));
  });

  test.each([0.3, 0])(
    'at 0.3 m/s counts in full at a reported speed of %d',
    async speedMps => {
      const options = { stepM: 0.3, fix: { speedMps } };
      await app.device.walkLine([0, 0], [12, 0], options);
      await app.device.walkLine([12, 0], [12, 2.4], options);
      await app.device.walkLine([12, 2.4], [0, 2.4], options);
      expect(await stopAndReadMetrics()).toMatchObject({
        ...matchSegments(26.4),
        pointCount: 23,
      });
    },
  );

  test.each([0.05, 0])(
    'with a dig of 5 minutes at a reported speed of %d gains no distance',
    async speedMps => {
      await app.device.walkLine([0, 0], [25, 0]);
      await app.device.playFixes(
        Array.from({ length: 300 }, (_, index) => {
          const angle = ((index + 1) / 100) * 2 * Math.PI;
          return createFix(
            [25 + 2 * Math.sin(angle), 2 - 2 * Math.cos(angle)],
            getTimeMs() + (index + 1) * 1000,
            { speedMps },
          );
        }),
      );
      await app.device.walkLine([25, 0], [50, 0]);
      const metrics = await stopAndReadMetrics();
      expect(metrics).toMatchObject({
        segmentCount: 1,
        distanceM: matchApproximately(50),
        activeDurationS: 340,
      });
      expect(metrics.pointCount).toBeGreaterThan(41 + 30);
    },
  );

  test('delivered in one batch after 2 minutes is one segment', async () => {
    const fixes = createWalkFixes([0, 0], [150, 0], getTimeMs());
    app.device.clock.advanceTime(2 * MINUTE_MS);
    fixes.forEach(app.device.location.emitFix);
    expect(await stopAndReadMetrics()).toMatchObject({
      ...matchSegments(150),
      pointCount: 121,
    });
  });

  test('that alternates with a cached position counts in full', async () => {
    await app.device.playFixes(
      createWalkFixes([0, 0], [50, 0], getTimeMs() + 1000).flatMap(fix => [
        createFix([0, 300], fix.timestampMs - 500, { accuracyM: 20 }),
        fix,
      ]),
    );
    expect(await stopAndReadMetrics()).toMatchObject(matchSegments(50));
  });

  test.each(['pauseEvent', 'stopEvent', 'finishEvent'] as const)(
    'keeps the fixes from before %s that arrive while tracking stops',
    async command => {
      await app.device.walkLine([0, 0], [25, 0]);
      app.device.location.undeliveredFixes = createWalkFixes(
        [25, 0],
        [55, 0],
        getTimeMs(),
      );
      app.device.clock.advanceTime(20_000);
      const { emitFix } = app.device.location;
      app.device.location.emitFix = fix => {
        app.device.clock.setTimeMs(Math.max(getTimeMs(), fix.timestampMs));
        emitFix(fix);
      };
      await app.recording[command](app.eventId);
      expect(await app.readStoredMetrics()).toMatchObject({
        ...matchSegments(50),
        durationS: 40,
      });
    },
  );

  test('of one point has no distance, area, outline or land center', async () => {
    await app.device.emitPosition([0, 0]);
    expect(await stopAndReadMetrics()).toMatchObject({
      ...matchSegments(),
      pointCount: 1,
    });
    expect((await app.getEvent()).footprintGeoJson).toBeNull();
    expect((await app.getLand()).centerLat).toBeNull();
  });
});

describe('one faulty fix', () => {
  test.each([
    ['accuracy above 25 m', 500, { accuracyM: 25.1 }],
    ['negative accuracy', 500, { accuracyM: -1 }],
    ['a latitude that is not a number', 500, { lat: NaN }],
    ['a longitude out of range', 500, { lng: 181 }],
    ['coordinates of 0', 500, { lat: 0, lng: 0 }],
    ['an earlier timestamp', -10_000, {}],
    ['a repeated timestamp', 0, {}],
    ['a timestamp that is not a number', NaN, {}],
  ])('with %s is discarded', async (_, delayMs, overrides) => {
    await app.device.walkLine([0, 0], [25, 0]);
    app.device.location.emitFix(
      createFix([25, 1.2], getTimeMs() + delayMs, overrides),
    );
    await app.device.walkLine([25, 0], [50, 0]);
    expect(await stopAndReadMetrics()).toMatchObject({
      ...matchSegments(50),
      pointCount: 41,
    });
  });

  test.each([
    ['cached 10 minutes ago, 500 m away', -10 * MINUTE_MS, 500],
    ['100 m off', 0, 100],
  ])('at the start, %s, adds no line', async (_, delayMs, northM) => {
    app.device.location.emitFix(createFix([0, northM], getTimeMs() + delayMs));
    app.device.clock.advanceTime(1000);
    await app.device.walkLine([0, 0], [50, 0]);
    expect(await stopAndReadMetrics()).toMatchObject(matchSegments(50));
  });

  test('dated years ahead blocks no later fix and is stored at its delivery time', async () => {
    await app.device.walkLine([0, 0], [25, 0]);
    app.device.location.emitFix(
      createFix([25, 0], getTimeMs() + 7000 * DAY_MS),
    );
    await app.device.walkLine([25, 0], [50, 0]);
    expect(await stopAndReadMetrics()).toMatchObject({
      ...matchSegments(50),
      segmentCount: 2,
      durationS: 40,
    });
    expect(
      await app.device.storage.queryRows(
        'SELECT MAX(timestamp) AS latest FROM track_points',
      ),
    ).toEqual([{ latest: '2026-09-05T09:00:40.000Z' }]);
  });
});

describe('a pass', () => {
  test('that is finished 3 hours into a pause ends at the pause', async () => {
    await app.device.walkLine([0, 0], [50, 0]);
    await app.recording.pauseEvent(app.eventId);
    app.device.clock.advanceTime(3 * HOUR_MS);
    await app.recording.finishEvent(app.eventId);
    expect(await app.readStoredMetrics()).toMatchObject({
      status: 'finished',
      passCount: 1,
      durationS: 40,
    });
  });

  test('after Finish and Reopen is the second one, and adds no overlapping area', async () => {
    await app.device.walkLine([0, 0], [50, 0]);
    await app.recording.finishEvent(app.eventId);
    app.device.clock.advanceTime(MINUTE_MS);
    await app.recording.reopenEvent(app.eventId);
    await app.recordLine([50, 0], [0, 0]);
    expect(await app.readStoredMetrics()).toMatchObject({
      passCount: 2,
      durationS: 80,
      distanceM: matchApproximately(100),
      coveredAreaM2: matchApproximately(getLineAreaM2(50)),
    });
  });

  test('that is killed ends at its last point, with every point merged', async () => {
    await app.device.walkLine([0, 0], [53.75, 0]);
    app.device.clock.advanceTime(3 * HOUR_MS);
    await app.relaunchApp();
    expect(await app.readStoredMetrics()).toMatchObject({
      ...matchSegments(53.75),
      status: 'paused',
      pointCount: 44,
      durationS: 43,
    });
  });

  test('that is killed keeps its duration when a GPS week rollover dates fixes 20 years back', async () => {
    for (const fix of createWalkFixes([0, 0], [50, 0], getTimeMs())) {
      app.device.clock.setTimeMs(fix.timestampMs);
      app.device.location.emitFix({
        ...fix,
        timestampMs: fix.timestampMs - 1024 * 7 * DAY_MS,
      });
    }
    await app.waitForIdle();
    app.device.clock.advanceTime(10 * MINUTE_MS);
    await app.relaunchApp();
    expect(await app.readStoredMetrics()).toMatchObject({
      ...matchSegments(50),
      durationS: 40,
    });
  });
});
