import { setImmediate as waitForNextTask } from 'node:timers/promises';
import type { LocationFix, PhotoSource } from '../../models';
import type {
  Dependencies,
  PhotoPickResult,
} from '../../services/dependencies';
import { createFakeLocation } from './fake-location';
import { createFakePermissions } from './fake-permissions';
import { createFakeProcess } from './fake-process';
import { createFakeStorage } from './fake-storage';
import { createFix, createWalkFixes } from './scripted-fixes';
import type { Offset, WalkOptions } from './scripted-fixes';

const START_TIME_MS = Date.parse('2026-09-05T09:00:00.000Z');

const createFakePicker = () => {
  let photoCount = 0;
  const picker = {
    /** Results of the next picks. A promise keeps the picker open; the default is one photo. */
    queuedResults: [] as (PhotoPickResult | Promise<PhotoPickResult>)[],
    calls: [] as { source: PhotoSource; maxCount: number }[],
    createPickedResult: (count: number): PhotoPickResult => ({
      status: 'picked',
      photos: Array.from({ length: count }, () => {
        photoCount += 1;
        return {
          temporaryUri: `file:///cache/photo-${photoCount}.jpg`,
          width: 2048,
          height: 1536,
        };
      }),
    }),
  };
  return picker;
};

/** A phone: its database, files, permissions and clock outlive each launch of the app. */
export const createFakeDevice = () => {
  const storage = createFakeStorage();
  const location = createFakeLocation();
  const permissions = createFakePermissions();
  const picker = createFakePicker();
  const appStateListeners = new Set<(isActive: boolean) => void>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const headingListeners = new Set<(headingDeg: number) => void>();
  const state = {
    timeMs: START_TIME_MS,
    deviceClockOffsetMs: 0,
    sleepDurationMs: 0,
    isAppActive: true,
    isOnline: true,
  };
  const outputs = {
    isWakeLockHeld: false,
    vibrations: [] as ('short' | 'long')[],
  };
  let appProcess = createFakeProcess();

  const clock = {
    getTimeMs: () => state.timeMs,
    setTimeMs: (timeMs: number) => {
      state.timeMs = timeMs;
    },
    advanceTime: (durationMs: number) => {
      state.timeMs += durationMs;
    },
    /** Advances the time, but not the uptime. */
    sleepDevice: (durationMs: number) => {
      state.timeMs += durationMs;
      state.sleepDurationMs += durationMs;
    },
    /** Changes the time that the app reads. `getTimeMs` and scripted fixes keep the true time. */
    shiftDeviceClock: (changeMs: number) => {
      state.deviceClockOffsetMs += changeMs;
    },
  };

  /** Delivers each fix at its own timestamp, in a task of its own. */
  const playFixes = async (fixes: LocationFix[]) => {
    for (const fix of fixes) {
      clock.setTimeMs(fix.timestampMs);
      location.controls.emitFix(fix);
      await waitForNextTask();
    }
  };

  /** Kills the running process, if any, and returns the dependencies of a new one. */
  const launchApp = (): Dependencies => {
    appProcess.killProcess();
    appProcess = createFakeProcess();
    state.isAppActive = true;
    outputs.isWakeLockHeld = false;
    const { addListener, guardCall } = appProcess;
    return {
      ...storage.createDependencies(appProcess),
      locationSource: location.createSource(appProcess),
      permissionClient: permissions.createClient(appProcess),
      photoPicker: {
        pickPhotos: guardCall((source, maxCount) => {
          picker.calls.push({ source, maxCount });
          return picker.queuedResults.shift() ?? picker.createPickedResult(1);
        }),
      },
      headingSource: {
        watchHeading: listener => addListener(headingListeners, listener),
      },
      connectivitySource: {
        watchConnectivity: listener => {
          listener(state.isOnline);
          return addListener(connectivityListeners, listener);
        },
      },
      appStateSource: {
        isActive: () => state.isAppActive,
        watchAppState: listener => addListener(appStateListeners, listener),
      },
      clock: {
        getTimeMs: () => state.timeMs + state.deviceClockOffsetMs,
        getUptimeMs: () => state.timeMs - START_TIME_MS - state.sleepDurationMs,
      },
      wakeLock: {
        setHeld: isHeld => {
          outputs.isWakeLockHeld = isHeld;
        },
      },
      vibrator: { vibrate: length => outputs.vibrations.push(length) },
    };
  };

  return {
    launchApp,
    killApp: () => appProcess.killProcess(),
    clock,
    storage: storage.controls,
    location: location.controls,
    permissions: permissions.controls,
    picker,
    outputs,
    playFixes,
    /** Delivers one fix, timed now. */
    emitPosition: (offset: Offset, overrides?: Partial<LocationFix>) =>
      playFixes([createFix(offset, state.timeMs, overrides)]),
    /** Delivers a fix at `from` now, then one per second up to `to`, advancing the clock. */
    walkLine: (from: Offset, to: Offset, options?: WalkOptions) =>
      playFixes(createWalkFixes(from, to, state.timeMs, options)),
    setAppActive: (isAppActive: boolean) => {
      if (state.isAppActive !== isAppActive) {
        state.isAppActive = isAppActive;
        appStateListeners.forEach(listener => listener(isAppActive));
      }
    },
    setOnline: (isOnline: boolean) => {
      state.isOnline = isOnline;
      connectivityListeners.forEach(listener => listener(isOnline));
    },
    emitHeading: (headingDeg: number) =>
      headingListeners.forEach(listener => listener(headingDeg)),
    countListeners: () => ({
      appState: appStateListeners.size,
      connectivity: connectivityListeners.size,
      heading: headingListeners.size,
    }),
  };
};

export type FakeDevice = ReturnType<typeof createFakeDevice>;
