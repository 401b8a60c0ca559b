import { toTimestamp } from '../../models/timestamp';
import { expectConsistentStorage } from './storage-invariants';
import {
  createTestApp,
  EVENT_INPUT,
  LAND_INPUT,
  matchApproximately,
  matchLineArea,
} from './test-app';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

const getPass = async (index = 0, eventId = app.eventId) =>
  (await app.getEvent(eventId)).passes[index];

/** Offsets are seconds from the start of the pass. The walker covers 1.25 m in each. */
const trimPass = (pass, startS, endS) =>
  app.passes.trimPass(pass, {
    startedAt: toTimestamp(Date.parse(pass.startedAt) + startS * 1000),
    endedAt: toTimestamp(Date.parse(pass.startedAt) + endS * 1000),
  });

const countPoints = async (pass, extent) => {
  let pointCount = 0;
  await app.passes.readPoints(pass, extent, points => {
    pointCount += points.length;
  });
  return pointCount;
};

describe('a trim', () => {
  test('removes ground from every metric, keeps points and finds, and is undone after a relaunch', async () => {
    await app.recordLine([0, 0], [100, 0]);
    await app.finds.saveFind(app.createDraft());
    const original = await app.readStoredMetrics();
    const pass = await getPass();
    await trimPass(pass, 8, 48);
    await expectConsistentStorage(app);
    expect(await app.getEvent()).toMatchObject({
      distanceM: matchApproximately(50),
      coveredAreaM2: matchLineArea(50),
      durationS: 40,
      findCount: 1,
    });
    expect((await app.getLand()).coveredAreaM2).toEqual(matchLineArea(50));
    expect([
      await countPoints(pass, 'counted'),
      await countPoints(pass, 'all'),
    ]).toEqual([41, 81]);

    await app.relaunchApp();
    await app.passes.trimPass(pass, null);
    expect(await app.readStoredMetrics()).toEqual({
      ...original,
      distanceM: expect.closeTo(original.distanceM, 6),
      coveredAreaM2: matchLineArea(100),
    });
  });

  test('subtracts only the pauses that it keeps', async () => {
    for (const [index, pauseS] of [100, 1000, 0].entries()) {
      await app.recording.recordEvent(app.eventId);
      await app.device.walkLine([index * 10, 0], [index * 10 + 10, 0]);
      await app.recording.pauseEvent(app.eventId);
      app.device.clock.advanceTime(pauseS * 1000);
    }
    await trimPass(await getPass(), 0, 116);
    expect(await app.readStoredMetrics()).toMatchObject({
      durationS: 116,
      activeDurationS: 16,
    });
  });

  test('is limited to the pass, and may keep no point', async () => {
    await app.recordLine([0, 0], [10, 0]);
    await trimPass(await getPass(), -100, 100);
    expect((await getPass()).trim).toBeNull();
    await trimPass(await getPass(), 1.2, 1.8);
    await expectConsistentStorage(app);
    expect(await app.getEvent()).toMatchObject({
      coveredAreaM2: 0,
      distanceM: 0,
      footprintGeoJson: null,
    });
    await expect(trimPass(await getPass(), 5, 2)).rejects.toThrow(
      'endedAt must not precede',
    );
  });
});

test('deleting a pass renumbers the later ones and credits them with its ground', async () => {
  await app.recordLine([0, 0], [50, 0]);
  await app.recordLine([25, 0], [75, 0]);
  await app.passes.deletePass(await getPass());
  await expectConsistentStorage(app);
  expect((await app.getEvent()).passes).toMatchObject([
    { index: 1, addedAreaM2: matchLineArea(50) },
  ]);
  await app.passes.deletePass(await getPass());
  await app.relaunchApp();
  await expectConsistentStorage(app);
  expect(await app.getEvent()).toMatchObject({
    status: 'planned',
    distanceM: 0,
    durationS: 0,
  });
  expect(await app.countRows('track_points')).toBe(0);
});

test('a center that was taken from a deleted pass follows the next walk', async () => {
  await app.recordLine([0, 28_000], [10, 28_000]);
  await app.passes.deletePass(await getPass());
  await app.recordLine([0, 0], [10, 0]);
  expect((await app.getLand()).centerLat).toBeCloseTo(52.2, 4);
});

test('a center stays through edits that keep its pass', async () => {
  await app.recordLine([0, 0], [10, 0]);
  await app.recordLine([0, 5], [10, 5]);
  const { centerLng } = await app.getLand();
  await app.passes.deletePass(await getPass(1));
  await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 3 });
  await app.finds.saveFind(app.createDraft());
  expect((await app.getLand()).centerLng).toBe(centerLng);
});

test('an earlier pass can be deleted during a recording, and the recorded one cannot', async () => {
  await app.recordLine([0, 10], [50, 10]);
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([0, 0], [10, 0]);
  await expect(app.passes.deletePass(await getPass(1))).rejects.toThrow(
    'being recorded',
  );
  await app.passes.deletePass(await getPass(0));
  await app.device.walkLine([10, 0], [20, 0]);
  await app.recording.stopEvent(app.eventId);
  await expectConsistentStorage(app);
  expect(await app.readStoredMetrics()).toMatchObject({
    passCount: 1,
    segmentCount: 1,
    coveredAreaM2: matchLineArea(20),
  });
});

describe('with an event on a second land', () => {
  let landId;
  let eventId;

  beforeEach(async () => {
    landId = await app.lands.createLand(LAND_INPUT);
    eventId = await app.events.createEvent(landId, {
      ...EVENT_INPUT,
      swathM: 3,
    });
  });

  test('a moved pass takes a find dug in its final pause, the swath of its new event and an index by time', async () => {
    await app.recording.recordEvent(app.eventId);
    await app.device.walkLine([0, 0], [50, 0]);
    await app.recording.pauseEvent(app.eventId);
    app.device.clock.advanceTime(300_000);
    const findId = await app.finds.saveFind(app.createDraft());
    await app.recording.stopEvent(app.eventId);
    await app.recordLine([0, 20], [10, 20], eventId);
    app.device.clock.advanceTime(7 * 3_600_000);
    await app.finds.saveFind(app.createDraft());
    const pass = await getPass();
    expect(await app.passes.countPassFinds(pass)).toBe(1);
    await app.passes.movePass(pass, eventId);
    await expectConsistentStorage(app);
    expect(await app.finds.getFind(findId)).toMatchObject({ eventId, landId });
    expect(await app.getLand()).toMatchObject({
      coveredAreaM2: 0,
      findCount: 1,
    });
    expect(await getPass(0, eventId)).toMatchObject({
      id: pass.id,
      addedAreaM2: matchLineArea(50, 3),
    });
  });

  test('an event that is moved while it records takes its finds and all of its ground', async () => {
    await app.recordLine([0, 0], [25, 0]);
    await app.finds.saveFind(app.createDraft());
    await app.recording.recordEvent(app.eventId);
    await app.device.walkLine([25, 0], [40, 0]);
    await app.events.moveEvent(app.eventId, landId);
    expect(app.getRecordingState().activeRecording.landId).toBe(landId);
    await app.device.walkLine([40, 0], [50, 0]);
    await app.recording.stopEvent(app.eventId);
    await expectConsistentStorage(app);
    expect(await app.getLand()).toMatchObject({
      coveredAreaM2: 0,
      findCount: 0,
    });
    expect(await app.lands.getLand(landId)).toMatchObject({
      coveredAreaM2: matchLineArea(50),
      findCount: 1,
      centerLat: expect.closeTo(52.2),
    });
  });
});
