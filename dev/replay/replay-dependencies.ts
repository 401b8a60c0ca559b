import type { LocationFix } from '../../models';
import type {
  Clock,
  Database,
  Dependencies,
  LocationListener,
  LocationPermissions,
} from '../../services/dependencies';

const grantLocation = async (): Promise<LocationPermissions> => ({
  foreground: 'granted',
  background: 'granted',
});

const watchNothing = () => (): void => {};

/** The dependencies of one process on a phone with every location permission and no camera. */
export const createReplayDependencies = (
  database: Database,
  clock: Clock,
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
        openSettings: async () => {},
      },
      photoPicker: { pickPhotos: async () => ({ status: 'unavailable' }) },
      photoStorage: {
        importFile: async temporaryUri => {
          throw new Error(
            `A replay has no photo directory for ${temporaryUri}`,
          );
        },
        deleteFile: async () => {},
        listFileNames: async () => [],
        getFileUri: fileName => fileName,
      },
      files: {},
      headingSource: { watchHeading: watchNothing },
      connectivitySource: { watchConnectivity: watchNothing },
      appStateSource: { isActive: () => true, watchAppState: watchNothing },
    },
  };
};
