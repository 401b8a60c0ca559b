import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import fc from 'fast-check';
import { limitTrim } from '../../models/pass-duration';
import { toTimestamp } from '../../models/timestamp';
import { createFix } from '../fakes/scripted-fixes';
import { expectConsistentStorage } from './storage-invariants';
import {
  createTestApp,
  EVENT_INPUT,
  LAND_INPUT,
  takeWarnings,
} from './test-app';

const EVENT_COUNT = 3;
const HOUR_MS = 3_600_000;

type EventModel = {
  id: string;
  status: string;
  passCount: number;
  hasOpenPass: boolean;
  /** Time of the latest Record or Pause of the open pass. */
  changedAtMs: number;
  /** Every fix has its own accuracy, which identifies its point. */
  accuraciesM: number[];
};

const createEventModel = (id: string): EventModel => ({
  id,
  status: 'planned',
  passCount: 0,
  hasOpenPass: false,
  changedAtMs: 0,
  accuraciesM: [],
});

const applyCommand = (
  events: EventModel[],
  event: EventModel,
  command: string,
  nowMs: number,
) => {
  const changedAtMs = Math.max(nowMs, event.changedAtMs);
  if (
    command === 'record' &&
    events.every(({ status }) => status !== 'recording')
  ) {
    const resumes =
      event.hasOpenPass && nowMs - event.changedAtMs <= 6 * HOUR_MS;
    Object.assign(event, {
      status: 'recording',
      hasOpenPass: true,
      passCount: event.passCount + Number(!resumes),
      changedAtMs: resumes ? changedAtMs : nowMs,
    });
  } else if (command === 'pause' && event.status === 'recording') {
    Object.assign(event, { status: 'paused', changedAtMs });
  } else if (command === 'stop' && event.hasOpenPass) {
    Object.assign(event, { status: 'paused', hasOpenPass: false });
  } else if (command === 'finish') {
    Object.assign(event, { status: 'finished', hasOpenPass: false });
  } else if (command === 'reopen' && event.status === 'finished') {
    event.status = 'paused';
  }
};

const eventIndex = fc.nat(EVENT_COUNT - 1);
const command = fc.constantFrom(
  'record',
  'record',
  'record',
  'record',
  'pause',
  'pause',
  'stop',
  'finish',
  'reopen',
);
const createAction = (
  weight: number,
  name: string,
  ...args: fc.Arbitrary<unknown>[]
) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...args),
});
const action = fc.oneof(
  createAction(
    8,
    'runCommands',
    fc.array(fc.tuple(eventIndex, command), { minLength: 1, maxLength: 3 }),
  ),
  createAction(
    8,
    'emitFixes',
    fc.integer({ min: 1, max: 12 }),
    fc.nat(359),
    fc.boolean(),
  ),
  createAction(
    2,
    'advanceTime',
    fc.constantFrom(90_000, 7 * HOUR_MS, -HOUR_MS),
  ),
  createAction(3, 'setDiskFull', fc.constantFrom(false, false, true)),
  createAction(2, 'editSwath', eventIndex, fc.constantFrom(0.3, 1.5, 4)),
  createAction(
    5,
    'repairPass',
    eventIndex,
    fc.nat(3),
    fc.constantFrom('trim', 'trim', 'undoTrim', 'delete', 'move', 'move'),
    eventIndex,
  ),
  createAction(1, 'moveEvent', eventIndex, fc.nat(1)),
  createAction(1, 'setCoveredSince', fc.constantFrom(null, '2026-09-06')),
  createAction(1, 'replaceEvent', eventIndex),
  createAction(2, 'relaunchApp', fc.boolean()),
);

/** Runs each action on both the services and the model. */
const createSimulation = async (latencies: number[]) => {
  const app = await createTestApp();
  const { clock, storage, location } = app.device;
  const createEvent = async () =>
    createEventModel(await app.events.createEvent(app.landId, EVENT_INPUT));
  const events = [
    createEventModel(app.eventId),
    await createEvent(),
    await createEvent(),
  ];
  const landIds = [app.landId, await app.lands.createLand(LAND_INPUT)];
  let [eastM, northM, fixCount, callCount] = [0, 0, 0, 0];

  storage.onDatabaseCall = async () => {
    callCount += 1;
    for (
      let turn = 0;
      turn < latencies[callCount % latencies.length];
      turn += 1
    ) {
      await waitForNextTask();
    }
  };

  const readStoredAccuracies = async ({ id }: EventModel) => {
    const rows = await storage.queryRows(
      'SELECT accuracyM FROM passes JOIN (SELECT * FROM track_points UNION ALL SELECT * FROM point_log) ON passId = passes.id WHERE eventId = ? ORDER BY accuracyM',
      [id],
    );
    return rows.map(row => row.accuracyM);
  };

  /** A kill loses the pending writes, so the model continues from the committed state. */
  const adoptCommittedState = async (event: EventModel) => {
    const accuraciesM = await readStoredAccuracies(event);
    expect(accuraciesM).toEqual(event.accuraciesM.slice(0, accuraciesM.length));
    const [{ status }] = await storage.queryRows(
      'SELECT status FROM events WHERE id = ?',
      [event.id],
    );
    const passes = await storage.queryRows(
      'SELECT * FROM passes WHERE eventId = ?',
      [event.id],
    );
    const openPass = passes.find(pass => pass.endedAt === null);
    Object.assign(event, {
      status,
      accuraciesM,
      passCount: passes.length,
      hasOpenPass: openPass !== undefined,
      changedAtMs: openPass?.pausedAt ? Date.parse(openPass.pausedAt) : 0,
    });
  };

  /** Resolves with whether `edit` has committed, which it must unless the disk is full. */
  const expectEditResult = async (edit: Promise<void>) => {
    const [{ status }] = await Promise.allSettled([edit]);
    expect(status).toBe(storage.isDiskFull ? 'rejected' : 'fulfilled');
    return status === 'fulfilled';
  };

  const repairPass = async (
    index: number,
    passIndex: number,
    repair: string,
    targetIndex: number,
  ) => {
    const [event, target] = [events[index], events[targetIndex]];
    const { passes } = await app.getEvent(event.id);
    const pass = passes[passIndex % passes.length];
    if (!pass?.endedAt || (repair === 'move' && target === event)) {
      return;
    }
    if (repair === 'trim' || repair === 'undoTrim') {
      const startMs = Date.parse(pass.startedAt);
      const trim =
        repair === 'trim'
          ? limitTrim(pass, {
              startedAt: toTimestamp(startMs + 2000),
              endedAt: toTimestamp(startMs + 7000),
            })
          : null;
      if (!isEqual(trim, pass.trim)) {
        await expectEditResult(app.passes.trimPass(pass, trim));
      }
      return;
    }
    const accuraciesM: number[] = [];
    await app.passes.readPoints(pass, 'all', points => {
      accuraciesM.push(...points.map(point => point.accuracyM));
    });
    if (
      await expectEditResult(
        repair === 'move'
          ? app.passes.movePass(pass, target.id)
          : app.passes.deletePass(pass),
      )
    ) {
      event.accuraciesM = difference(event.accuraciesM, accuraciesM);
      event.passCount -= 1;
      if (event.passCount === 0 && event.status === 'paused') {
        event.status = 'planned';
      }
      if (repair === 'move') {
        target.accuraciesM = [...target.accuraciesM, ...accuraciesM].sort();
        target.passCount += 1;
        target.status = target.status === 'planned' ? 'paused' : target.status;
      }
    }
  };

  const actions: Record<string, (...args: any[]) => unknown> = {
    runCommands: (commands: [number, 'record'][]) =>
      Promise.all(
        commands.map(([index, name]) => {
          applyCommand(events, events[index], name, clock.getTimeMs());
          return app.recording[`${name}Event`](events[index].id);
        }),
      ),
    emitFixes: async (count: number, bearingDeg: number, isBurst: boolean) => {
      for (let index = 0; index < count; index += 1) {
        eastM += 1.3 * Math.sin((bearingDeg * Math.PI) / 180);
        northM += 1.3 * Math.cos((bearingDeg * Math.PI) / 180);
        fixCount += 1;
        const accuracyM = 3 + fixCount / 1024;
        clock.advanceTime(1000);
        location.emitFix(
          createFix([eastM, northM], clock.getTimeMs(), { accuracyM }),
        );
        events
          .find(({ status }) => status === 'recording')
          ?.accuraciesM.push(accuracyM);
        if (!isBurst) {
          await waitForNextTask();
        }
      }
    },
    advanceTime: (durationMs: number) => {
      // Fixes carry the same clock, and the model does not reproduce the filter's rejections.
      if (
        durationMs > 0 ||
        events.every(({ status }) => status !== 'recording')
      ) {
        clock.advanceTime(durationMs);
      }
    },
    setDiskFull: (isDiskFull: boolean) => {
      storage.isDiskFull = isDiskFull;
      app.device.setAppActive(false);
      app.device.setAppActive(true);
    },
    editSwath: (index: number, swathM: number) =>
      expectEditResult(
        app.events.updateEvent(events[index].id, { ...EVENT_INPUT, swathM }),
      ),
    repairPass,
    moveEvent: (index: number, landIndex: number) =>
      expectEditResult(
        app.events.moveEvent(events[index].id, landIds[landIndex]),
      ),
    setCoveredSince: (date: string | null) =>
      expectEditResult(app.lands.setCoveredSince(app.landId, date)),
    replaceEvent: async (index: number) => {
      storage.isDiskFull = false;
      await app.events.deleteEvent(events[index].id);
      events[index] = await createEvent();
    },
    relaunchApp: async (waitsForWrites: boolean) => {
      if (waitsForWrites) {
        await app.waitForIdle();
      }
      app.device.killApp();
      for (const event of events) {
        if (storage.isDiskFull || !waitsForWrites) {
          await adoptCommittedState(event);
        }
        if (event.status === 'recording') {
          applyCommand(events, event, 'stop', clock.getTimeMs());
        }
      }
      await app.relaunchApp();
    },
  };

  const expectModelState = async () => {
    for (const { id, status, passCount, hasOpenPass } of events) {
      const event = await app.getEvent(id);
      expect(event).toMatchObject({ status, passCount });
      expect(event.passes.filter(pass => pass.endedAt === null)).toHaveLength(
        Number(hasOpenPass),
      );
      expect(event.durationS).toBeGreaterThanOrEqual(0);
    }
    const recordingEvent = events.find(({ status }) => status === 'recording');
    expect(app.getRecordingState().activeRecording?.eventId).toBe(
      recordingEvent?.id,
    );
    expect(location.isTrackingInBackground()).toBe(
      recordingEvent !== undefined,
    );
  };

  return { app, events, actions, expectModelState, readStoredAccuracies };
};

test(
  'random commands, fixes, kills and failing writes leave every event consistent',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(action, { minLength: 30, maxLength: 60 }),
        fc.array(fc.nat(2), { minLength: 1 }),
        async (steps, latencies) => {
          const {
            app,
            events,
            actions,
            expectModelState,
            readStoredAccuracies,
          } = await createSimulation(latencies);
          for (const [name, ...args] of steps) {
            await actions[name](...args);
            await expectModelState();
          }
          await actions.setDiskFull(false);
          await actions.runCommands(events.map((_, index) => [index, 'pause']));
          await expectConsistentStorage(app);
          for (const event of events) {
            expect(await readStoredAccuracies(event)).toEqual(
              event.accuraciesM,
            );
          }
          expect(app.getRecordingState().writeError).toBeNull();
          expect(
            takeWarnings().filter(warning => !warning.includes('disk is full')),
          ).toEqual([]);
        },
      ),
      {
        seed: 20260905,
        numRuns: 25,
        endOnFailure: true,
      },
    ),
  600000,
);
