import { setImmediate as waitForNextTask } from 'node:timers/promises';
import type { TrackPoint } from '../../models';
import { createWalkFixes } from '../fakes/scripted-fixes';
import { expectConsistentStorage } from './storage-invariants';
import {
  createTestApp,
  EVENT_INPUT,
  expireTimeSlices,
  matchApproximately,
  matchLineArea,
} from './test-app';
import type { TestApp } from './test-app';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await app.recordLine([0, 0], [50, 0]);
});

test('each pass is credited with its new ground, also after a swath edit', async () => {
  const readAddedAreasM2 = async () =>
    (await app.getEvent()).passes.map(pass => pass.addedAreaM2);
  await app.recordLine([25, 0], [75, 0]);
  await app.recordLine([60, 0], [10, 0]);
  expect(await readAddedAreasM2()).toEqual([
    matchLineArea(50),
    matchApproximately(37.5),
    expect.closeTo(0, 0),
  ]);
  await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 4 });
  await expectConsistentStorage(app);
  expect(await readAddedAreasM2()).toEqual([
    matchLineArea(50, 4),
    matchApproximately(100),
    expect.closeTo(0, 0),
  ]);
});

test('a rebuild resets the tile source and publishes its progress', async () => {
  await app.recordLine([50, 0], [100, 0]);
  const fractions: unknown[] = [];
  const changeTypes: string[] = [];
  app.footprints.store.subscribe(state =>
    fractions.push(state.rebuildProgress[app.eventId]),
  );
  app.footprints
    .getTileSource({ type: 'event', eventId: app.eventId })
    .subscribe(change => changeTypes.push(change.type));
  await app.events.updateEvent(app.eventId, {
    ...EVENT_INPUT,
    name: 'Renamed',
  });
  expect(changeTypes).toEqual([]);
  await app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM: 0.3 });
  await app.waitForIdle();
  expect(fractions).toEqual([0, 0.5, 1, undefined]);
  expect(changeTypes).toEqual(['reset', 'update', 'update']);
});

test('the last of several overlapping swath edits wins while fixes arrive', async () => {
  app.device.storage.onDatabaseCall = () => waitForNextTask();
  await app.recording.recordEvent(app.eventId);
  await Promise.all([
    app.device.walkLine([50, 0], [100, 0]),
    ...[10, 0.3, 2].map(swathM =>
      app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM }),
    ),
  ]);
  await app.recording.stopEvent(app.eventId);
  await expectConsistentStorage(app);
  expect((await app.getLand()).coveredAreaM2).toEqual(matchLineArea(100, 2));
});

test.each([1, 2, 3])(
  'a swath edit during database call %d of a rebuild discards the old width',
  async callNumber => {
    const editSwath = (swathM: number) =>
      app.events.updateEvent(app.eventId, { ...EVENT_INPUT, swathM });
    const dateSpy = expireTimeSlices();
    await editSwath(10);
    await new Promise(resolve => {
      let callCount = 0;
      app.device.storage.onDatabaseCall = () => {
        callCount += 1;
        if (callCount === callNumber) {
          resolve(editSwath(0.3));
        }
        return waitForNextTask();
      };
    });
    dateSpy.mockRestore();
    expect((await app.readStoredMetrics()).coveredAreaM2).toEqual(
      matchLineArea(50, 0.3),
    );
  },
);

describe('with a second, half-overlapping event', () => {
  let secondId: string;

  beforeEach(async () => {
    secondId = await app.events.createEvent(app.landId, EVENT_INPUT);
    await app.recordLine([25, 0], [85, 0], secondId);
  });

  test('each scope has its own area, and other events exclude this one', async () => {
    const { landId, eventId } = app;
    expect((await app.getLand()).coveredAreaM2).toEqual(matchLineArea(85));
    expect(await app.readScopeAreaM2({ type: 'land', landId })).toEqual(
      matchLineArea(85),
    );
    expect(await app.readScopeAreaM2({ type: 'event', eventId })).toEqual(
      matchLineArea(50),
    );
    expect(
      await app.readScopeAreaM2({ type: 'other-events', landId, eventId }),
    ).toEqual(matchApproximately(35 * 1.5));
  });

  test('deleting it shrinks the land and resets both union sources', async () => {
    const { landId, eventId } = app;
    const [onLandChange, onOtherEventsChange] = [jest.fn(), jest.fn()];
    app.footprints
      .getTileSource({ type: 'land', landId })
      .subscribe(onLandChange);
    app.footprints
      .getTileSource({ type: 'other-events', landId, eventId })
      .subscribe(onOtherEventsChange);
    await app.events.deleteEvent(secondId);
    await expectConsistentStorage(app);
    expect(
      await app.readScopeAreaM2({ type: 'other-events', landId, eventId }),
    ).toBe(0);
    expect(await app.readScopeAreaM2({ type: 'land', landId })).toEqual(
      matchLineArea(50),
    );
    expect(onLandChange).toHaveBeenLastCalledWith({ type: 'reset' });
    expect(onOtherEventsChange.mock.calls).toEqual([[{ type: 'reset' }]]);
  });

  test('recording it does not redraw the other events', async () => {
    const onChange = jest.fn();
    app.footprints
      .getTileSource({
        type: 'other-events',
        landId: app.landId,
        eventId: secondId,
      })
      .subscribe(onChange);
    await app.recordLine([0, 0], [0, 20], secondId);
    expect(onChange).not.toHaveBeenCalled();
  });
});

test('the union covers more events than one page of rows', async () => {
  for (let index = 1; index <= 20; index += 1) {
    const eventId = await app.events.createEvent(app.landId, {
      ...EVENT_INPUT,
      swathM: 0.3,
    });
    await app.recordLine([1, 1 + index * 0.3], [3.5, 1 + index * 0.3], eventId);
  }
  await expectConsistentStorage(app);
  expect(await app.events.listEvents(app.landId)).toHaveLength(21);
});

test('a list that is read in mid-recording becomes current without a refresh loop', async () => {
  await app.recording.recordEvent(app.eventId);
  await app.device.walkLine([50, 0], [102.5, 0]);
  const onChange = jest.fn(() => app.lands.listLands());
  app.subscribeToChanges(onChange);
  await app.lands.listLands();
  await app.waitForIdle();
  expect(onChange).toHaveBeenCalledTimes(2);
  expect(await onChange.mock.results[1].value).toMatchObject([
    { coveredAreaM2: matchLineArea(100) },
  ]);
});

describe('watchPoints', () => {
  test('delivers stored, pending and new points once, in order', async () => {
    const { device } = app;
    await app.recording.recordEvent(app.eventId);
    const fixes = createWalkFixes([0, 0], [400, 0], device.clock.getTimeMs());
    await device.playFixes(fixes.slice(0, 280));
    device.storage.isDiskFull = true;
    await device.playFixes(fixes.slice(280, 290));
    const pass = (await app.getEvent()).passes[1];
    device.storage.isDiskFull = false;
    device.storage.onDatabaseCall = () => waitForNextTask();
    const points: TrackPoint[] = [];
    const unsubscribe = app.passes.watchPoints(
      pass,
      page => points.push(...page),
      jest.fn(),
    );
    await device.playFixes(fixes.slice(290, 310));
    await app.waitForIdle();
    unsubscribe();
    await device.playFixes(fixes.slice(310));
    expect(points).toMatchObject(
      fixes.slice(0, 310).map(({ lat, lng }) => ({ lat, lng, segment: 0 })),
    );
  });

  test('reports a failed read', async () => {
    const pass = (await app.getEvent()).passes[0];
    await app.relaunchApp();
    await app.waitForIdle();
    const onError = jest.fn();
    app.device.storage.onDatabaseCall = () =>
      Promise.reject(new Error('disk I/O error'));
    app.passes.watchPoints(pass, jest.fn(), onError);
    await app.waitForIdle();
    expect(onError.mock.calls).toEqual([[new Error('disk I/O error')]]);
  });
});
