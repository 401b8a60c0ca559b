import { asyncNoop, noop } from 'es-toolkit/function';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { LocationFix } from '../../models';
import type {
  Clock,
  Database,
  Dependencies,
  LocationListener,
  LocationPermissions,
} from '../../services/dependencies';
import type { FileDependencies } from '../../services/files/file-dependencies';
import { createNodeFiles } from '../files/node-files';

const grantLocation = async (): Promise<LocationPermissions> => ({
  foreground: 'granted',
  background: 'granted',
});

const watchNothing = (): (() => void) => noop;

/** The dependencies of one process on a phone with every location permission and no camera. */
export const createReplayDependencies = (
  database: Database,
  clock: Clock,
  files: FileDependencies = createNodeFiles({
    rootDirectory: path.join(tmpdir(), `swathmap-${process.pid}`),
  }),
): { dependencies: Dependencies; emitFix: (fix: LocationFix) => void } => {
  let trackingListener: LocationListener | null = null;
  return {
    emitFix: fix => trackingListener?.onFix(fix),
    dependencies: {
      openDatabase: async () => database,
      clock,
      locationSource: {
        watchForeground: watchNothing,
        startBackgroundTracking: async listener => {
          trackingListener = listener;
        },
        stopBackgroundTracking: async () => {
          trackingListener = null;
        },
        isBackgroundTrackingActive: async () => trackingListener !== null,
      },
      permissionClient: {
        checkLocation: grantLocation,
        requestForegroundLocation: grantLocation,
        requestBackgroundLocation: grantLocation,
        requestPhotoSource: async () => false,
        requestNotifications: asyncNoop,
        openSettings: asyncNoop,
        openLocationSettings: asyncNoop,
      },
      photoPicker: { pickPhotos: async () => ({ status: 'unavailable' }) },
      photoStorage: {
        importFile: async temporaryUri => {
          throw new Error(
            `A replay has no photo directory for ${temporaryUri}`,
          );
        },
        deleteFile: asyncNoop,
        listFileNames: async () => [],
        getFileUri: fileName => fileName,
      },
      files,
      wakeLock: { setHeld: noop },
      vibrator: { vibrate: noop },
      headingSource: { watchHeading: watchNothing },
      connectivitySource: { watchConnectivity: watchNothing },
      appStateSource: { isActive: () => true, watchAppState: watchNothing },
    },
  };
};
