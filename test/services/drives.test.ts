import { createFix } from '../fakes/scripted-fixes';
import { matchSegments } from './match-segments';
import { createTestApp, matchApproximately } from './test-app';
import type { TestApp } from './test-app';

const FIRST_WALK = {
  startedAt: '2026-09-05T09:00:00.000Z',
  endedAt: '2026-09-05T09:00:40.000Z',
};

let app: TestApp;
let eastM: number;
let fixOverrides: { speedMps?: number | null };

const travelEast = (distanceM: number, speedMps = 1.25) =>
  app.device.walkLine([eastM, 0], [(eastM += distanceM), 0], {
    stepM: speedMps,
    fix: fixOverrides,
  });

const getMotionState = () =>
  app.getRecordingState().activeRecording?.motionState;

const stopAndReadMetrics = async () => {
  await app.recording.stopEvent(app.eventId);
  return app.readStoredMetrics();
};

beforeEach(async () => {
  app = await createTestApp();
  eastM = 0;
  fixOverrides = {};
  await app.recording.recordEvent(app.eventId);
});

test.each([{}, { speedMps: null }, { speedMps: 0 }])(
  'junctions and queues are not painted, with the fix overrides %j',
  async overrides => {
    fixOverrides = overrides;
    await travelEast(50);
    for (const queueLengthM of [10, 60, 200, 200]) {
      await travelEast(1400, 14);
      await travelEast(queueLengthM, 2);
    }
    expect(await stopAndReadMetrics()).toMatchObject(matchSegments(50));
  },
);

test('ten minutes in a parked car are not a walk', async () => {
  await travelEast(50);
  await travelEast(500, 10);
  await travelEast(12, 0.02);
  expect(await stopAndReadMetrics()).toMatchObject(matchSegments(50));
});

test('the next field is stored from its first step after 3 minutes, despite an outlier', async () => {
  await travelEast(50);
  await travelEast(500, 10);
  expect(getMotionState()).toBe('driving');
  await travelEast(200);
  app.device.location.emitFix(
    createFix([eastM, 400], app.device.clock.getTimeMs() + 500, {
      speedMps: 30,
    }),
  );
  await travelEast(20);
  expect(getMotionState()).toBe('after-drive');
  await travelEast(10);
  expect(getMotionState()).toBe('walking');
  expect(await stopAndReadMetrics()).toMatchObject(matchSegments(50, 230));
});

test('lanes in a garden of 10 m are stored after a drive', async () => {
  await travelEast(500, 10);
  for (let northM = 0; northM < 10; northM += 1) {
    const [fromM, toM] = northM % 2 ? [510, 500] : [500, 510];
    await app.device.walkLine([fromM, northM], [toM, northM + 1], {
      stepM: 0.5,
    });
  }
  expect((await stopAndReadMetrics()).distanceM).toBeGreaterThan(90);
});

test('Pause and Record end the wait', async () => {
  await travelEast(500, 10);
  await app.recording.pauseEvent(app.eventId);
  await app.recording.recordEvent(app.eventId);
  await travelEast(20);
  expect(await stopAndReadMetrics()).toMatchObject(matchSegments(20));
  expect(await app.recording.listDriveOffers(app.eventId)).toEqual([]);
});

test('a run at 3.4 m/s reads as too fast throughout, and is no drive', async () => {
  await travelEast(17, 3.4);
  const motionStates = new Set([getMotionState()]);
  const unsubscribe = app.recording.store.subscribe(() =>
    motionStates.add(getMotionState()),
  );
  await travelEast(340, 3.4);
  unsubscribe();
  expect([...motionStates]).toEqual(['too-fast']);
  await travelEast(20);
  expect(await stopAndReadMetrics()).toMatchObject(matchSegments(20));
});

test('the offer ends the pass at the last step before the drive, survives a kill, and is made once', async () => {
  await travelEast(50);
  await travelEast(1000, 10);
  await travelEast(250);
  expect(await app.recording.listDriveOffers(app.eventId)).toEqual([]);
  await app.relaunchApp();
  const offers = await app.recording.listDriveOffers(app.eventId);
  expect(offers).toMatchObject([
    { trim: FIRST_WALK, laterDistanceM: matchApproximately(250) },
  ]);
  await app.passes.clearDriveStart(offers[0].pass);
  expect(await app.recording.listDriveOffers(app.eventId)).toEqual([]);
});

test('after two fields and the drive home, the offer keeps both fields', async () => {
  await travelEast(50);
  await travelEast(500, 10);
  await travelEast(250);
  await travelEast(500, 10);
  await app.recording.finishEvent(app.eventId);
  expect(await app.recording.listDriveOffers(app.eventId)).toMatchObject([
    {
      trim: { endedAt: '2026-09-05T09:04:50.000Z' },
      laterDistanceM: expect.closeTo(0),
    },
  ]);
});
