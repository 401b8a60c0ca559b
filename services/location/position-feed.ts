import type { StoreApi } from 'zustand/vanilla';
import { createOutlierDetector } from '../../models/gps-quality';
import { hasValidCoordinates } from '../../models/track-filter';
import type {
  LocationListener,
  LocationSource,
  Unsubscribe,
} from '../dependencies';
import type { ServiceContext } from '../service-context';
import type { ActiveRecording } from '../recording/types';
import type { DeviceState } from '../service-context';
import type { ReceivedFix } from './types';
import type { AccessMonitor } from './access-monitor';

export type TrackingMode = ActiveRecording['trackingMode'];

type Tracking = { mode: TrackingMode; onFix: (fix: ReceivedFix) => void };

/** Runs at most one of the two location libraries, for the maps and the recorder. */
export type PositionFeed = {
  watchPosition: () => Unsubscribe;
  /** Replaces the current tracking. Resolves false, and keeps it, if `mode` does not start. */
  startTracking: (tracking: Tracking) => Promise<boolean>;
  stopTracking: () => Promise<void>;
  hasTrackingEnded: () => Promise<boolean>;
};

export const createPositionFeed = (
  { clock, tasks }: ServiceContext,
  locationSource: LocationSource,
  accessMonitor: AccessMonitor,
  deviceStore: StoreApi<DeviceState>,
): PositionFeed => {
  const { store } = accessMonitor;
  const positionWatches = new Set<object>();
  const detectOutlier = createOutlierDetector();
  let tracking: Tracking | null = null;
  let stopForegroundWatch: Unsubscribe | null = null;

  const createListener = (mode: TrackingMode): LocationListener => ({
    onFix: fix => {
      if (mode === 'background' && tracking?.mode !== mode) {
        // Retries a stop that failed.
        stopBackgroundTracking();
        return;
      }
      accessMonitor.setServicesDisabled(false);
      if (hasValidCoordinates(fix)) {
        const receivedAtMs = clock.getTimeMs();
        const latestFix = {
          ...fix,
          receivedAtMs,
          delayMs: Math.max(0, receivedAtMs - fix.timestampMs),
          isOutlier: detectOutlier(fix),
        };
        if (tracking?.mode === mode) {
          tracking.onFix(latestFix);
        }
        store.setState({ latestFix });
      }
    },
    onError: code => {
      if (code === 'services-disabled') {
        accessMonitor.setServicesDisabled(true);
      } else if (code === 'permission-denied') {
        accessMonitor.refreshAccess();
      }
    },
  });

  const needsForegroundWatch = (): boolean => {
    if (
      !deviceStore.getState().isAppActive ||
      tracking?.mode === 'background'
    ) {
      return false;
    }
    const { access } = store.getState();
    // Only a fix shows that location has been switched on again.
    return (
      access === 'services-disabled' ||
      (access === 'granted' && (tracking !== null || positionWatches.size > 0))
    );
  };

  const updateForegroundWatch = (): void => {
    if (!needsForegroundWatch()) {
      stopForegroundWatch?.();
      stopForegroundWatch = null;
    } else if (stopForegroundWatch === null) {
      // Assigned first: a listener that is called synchronously re-enters this function.
      stopForegroundWatch = () => {};
      stopForegroundWatch = locationSource.watchForeground(
        createListener('foreground'),
      );
    }
  };

  const setTracking = (newTracking: Tracking | null): void => {
    tracking = newTracking;
    updateForegroundWatch();
  };

  const stopBackgroundTracking = (): Promise<void> =>
    tasks.trackTask(
      'stop background tracking',
      locationSource.stopBackgroundTracking(),
    );

  store.subscribe(updateForegroundWatch);
  deviceStore.subscribe((state, previousState) => {
    if (state.isAppActive && !previousState.isAppActive) {
      // If location is still off, the next watch reports it again.
      accessMonitor.setServicesDisabled(false);
      accessMonitor.refreshAccess();
    }
    updateForegroundWatch();
  });

  return {
    watchPosition: () => {
      const watch = {};
      positionWatches.add(watch);
      updateForegroundWatch();
      return () => {
        positionWatches.delete(watch);
        updateForegroundWatch();
      };
    },
    startTracking: async newTracking => {
      const previousTracking = tracking;
      setTracking(newTracking);
      if (newTracking.mode === 'foreground') {
        await stopBackgroundTracking();
        return true;
      }
      try {
        await locationSource.startBackgroundTracking(
          createListener('background'),
        );
        return true;
      } catch {
        setTracking(previousTracking);
        await stopBackgroundTracking();
        return false;
      }
    },
    stopTracking: () => {
      setTracking(null);
      return stopBackgroundTracking();
    },
    hasTrackingEnded: async () =>
      tracking?.mode === 'background' &&
      !(await locationSource.isBackgroundTrackingActive()),
  };
};
