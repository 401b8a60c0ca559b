import type { LocationFix } from '../../models';
import type {
  LocationErrorCode,
  LocationListener,
  LocationSource,
} from '../../services/dependencies';
import { waitForever } from './fake-process';
import type { FakeProcess } from './fake-process';

export const createFakeLocation = () => {
  const foregroundListeners = new Set<LocationListener>();
  const backgroundListeners = new Set<LocationListener>();
  /** The native tracking service, which survives a kill. */
  let isTrackingEnabled = false;
  let areServicesEnabled = true;

  const getListeners = () => [...foregroundListeners, ...backgroundListeners];

  const controls = {
    failsToStartTracking: false,
    failsToStopTracking: false,
    /** Calls to start or stop tracking never settle. */
    isTrackingHung: false,
    /** Fixes that the library still holds, and delivers when tracking stops. */
    undeliveredFixes: [] as LocationFix[],
    /** Delivers `fix` to every running watch, in any app state. */
    emitFix: (fix: LocationFix) => {
      if (areServicesEnabled) {
        getListeners().forEach(listener => listener.onFix(fix));
      }
    },
    emitError: (code: LocationErrorCode) =>
      getListeners().forEach(listener => listener.onError(code)),
    /** The device's location switch. */
    setServicesEnabled: (isEnabled: boolean) => {
      areServicesEnabled = isEnabled;
      if (!isEnabled) {
        controls.emitError('services-disabled');
      }
    },
    /** The system ends tracking without notifying the app. */
    endBackgroundTracking: () => {
      isTrackingEnabled = false;
      backgroundListeners.clear();
    },
    isWatchingForeground: () => foregroundListeners.size > 0,
    isTrackingInBackground: () => isTrackingEnabled,
  };

  const createSource = ({
    guardTimedCall,
    addListener,
  }: FakeProcess): LocationSource => {
    const startWatch = (
      listeners: Set<LocationListener>,
      listener: LocationListener,
    ) => {
      Promise.resolve().then(() => {
        if (!areServicesEnabled && listeners.has(listener)) {
          listener.onError('services-disabled');
        }
      });
      return addListener(listeners, listener);
    };
    return {
      watchForeground: listener => {
        if (controls.isWatchingForeground()) {
          throw new Error('watchForeground was called while a watch exists');
        }
        return startWatch(foregroundListeners, listener);
      },
      startBackgroundTracking: guardTimedCall(async listener => {
        if (controls.isTrackingHung) {
          await waitForever();
        }
        if (controls.failsToStartTracking) {
          throw new Error('The tracking service did not start');
        }
        backgroundListeners.clear();
        isTrackingEnabled = true;
        startWatch(backgroundListeners, listener);
      }),
      stopBackgroundTracking: guardTimedCall(async () => {
        if (controls.isTrackingHung) {
          await waitForever();
        }
        controls.undeliveredFixes.splice(0).forEach(controls.emitFix);
        if (controls.failsToStopTracking) {
          throw new Error('The tracking service did not stop');
        }
        controls.endBackgroundTracking();
      }),
      isBackgroundTrackingActive: async () => backgroundListeners.size > 0,
    };
  };

  return { controls, createSource };
};
