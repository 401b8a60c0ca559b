import type { Dependencies } from '../services/dependencies';
import { appStateSource } from './app-state-source';
import { createConnectivitySource } from './connectivity-source';
import { openDatabase } from './database';
import { createNativeFiles } from './files';
import { headingSource } from './heading-source';
import { createBackgroundTracker } from './location/background-tracker';
import { createForegroundWatcher } from './location/foreground-watcher';
import { permissionClient } from './permission-client';
import { createPhotoPicker } from './photo-picker';
import { photoStorage } from './photo-storage';
import { vibrator } from './vibrator';
import { wakeLock } from './wake-lock';

/** Call once per process: the native modules behind the adapters are singletons. */
export const createNativeDependencies = (): Dependencies => ({
  openDatabase,
  locationSource: {
    ...createForegroundWatcher(),
    ...createBackgroundTracker(),
  },
  headingSource,
  permissionClient,
  photoPicker: createPhotoPicker(),
  photoStorage,
  files: createNativeFiles(),
  connectivitySource: createConnectivitySource(),
  appStateSource,
  // `performance.now` is CLOCK_MONOTONIC on Android and `mach_absolute_time` on iOS.
  clock: { getTimeMs: () => Date.now(), getUptimeMs: () => performance.now() },
  wakeLock,
  vibrator,
});
