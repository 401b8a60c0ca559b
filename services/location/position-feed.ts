import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { createOutlierDetector } from '../../models/gps-quality';
import type { ReceivedFix } from '../../models/gps-quality';
import { hasValidCoordinates } from '../../models/track-filter';
import type {
  LocationListener,
  LocationSource,
  Unsubscribe,
} from '../dependencies';
import { logError } from '../errors';
import type { ActiveRecording } from '../recording/types';
import type { ServiceContext } from '../service-context';
import type { AccessMonitor } from './access-monitor';

const START_TIMEOUT_MS = 10_000;
const CALL_TIMEOUT_MS = 3000;

export type TrackingMode = ActiveRecording['trackingMode'];
export type StartResult = 'started' | 'failed' | 'canceled';

export type TrackingListener = {
  onFix: (fix: ReceivedFix) => void;
  /** Foreground tracking has been suspended, because the app has left the foreground. */
  onUpdatesStopped: () => void;
};

type Tracking = TrackingListener & { mode: TrackingMode };

/** Runs at most one of the two location libraries, for the maps and the recorder. */
export type PositionFeed = {
  watchPosition: () => Unsubscribe;
  /** Replaces the current tracking, or keeps it if `mode` does not start before `signal` aborts. */
  startTracking: (
    mode: TrackingMode,
    listener: TrackingListener,
    signal?: AbortSignal,
  ) => Promise<StartResult>;
  /** The listener receives fixes until this resolves. */
  stopTracking: () => Promise<void>;
  hasTrackingEnded: () => Promise<boolean>;
};

export const createPositionFeed = (
  { clock, tasks, deviceStore }: ServiceContext,
  locationSource: LocationSource,
  accessMonitor: AccessMonitor,
): PositionFeed => {
  const { store } = accessMonitor;
  const positionWatches = new Set<object>();
  const detectOutlier = createOutlierDetector();
  let tracking: Tracking | null = null;
  let stoppingTracking: Tracking | null = null;
  let stopForegroundWatch: Unsubscribe | null = null;

  const createListener = (mode: TrackingMode): LocationListener => ({
    onFix: fix => {
      const receiver = tracking ?? stoppingTracking;
      if (mode === 'background' && receiver?.mode !== mode) {
        // Retries a stop that failed.
        stopBackgroundTracking();
        return;
      }
      accessMonitor.setServicesDisabled(false);
      if (hasValidCoordinates(fix) && Number.isFinite(fix.timestampMs)) {
        const latestFix = {
          ...fix,
          ...clock.timeFix(fix.timestampMs),
          isOutlier: detectOutlier(fix),
        };
        if (receiver?.mode === mode) {
          receiver.onFix(latestFix);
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
      stopForegroundWatch = noop;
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
      withTimeout(
        () => locationSource.stopBackgroundTracking(),
        CALL_TIMEOUT_MS,
      ),
    );

  const startBackgroundTracking = async (
    signal?: AbortSignal,
  ): Promise<StartResult> => {
    const start = new Promise<StartResult>((resolve, reject) => {
      signal?.addEventListener('abort', () => resolve('canceled'));
      locationSource
        .startBackgroundTracking(createListener('background'))
        .then(() => resolve('started'), reject);
    });
    try {
      return await withTimeout(() => start, START_TIMEOUT_MS);
    } catch (error) {
      logError('start background tracking', error);
      return 'failed';
    }
  };

  store.subscribe(updateForegroundWatch);
  deviceStore.subscribe((state, previousState) => {
    if (state.isAppActive && !previousState.isAppActive) {
      // If location is still off, the next watch reports it again.
      accessMonitor.setServicesDisabled(false);
      accessMonitor.refreshAccess();
    } else if (!state.isAppActive && tracking?.mode === 'foreground') {
      tracking.onUpdatesStopped();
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
    startTracking: async (mode, listener, signal) => {
      if (signal?.aborted) {
        return 'canceled';
      }
      const previousTracking = tracking;
      setTracking({ ...listener, mode });
      if (mode === 'foreground') {
        await stopBackgroundTracking();
        return 'started';
      }
      const result = await startBackgroundTracking(signal);
      if (result !== 'started') {
        previousTracking?.onUpdatesStopped();
        setTracking(previousTracking);
        stopBackgroundTracking();
      }
      return result;
    },
    stopTracking: async () => {
      stoppingTracking = tracking;
      setTracking(null);
      await stopBackgroundTracking();
      stoppingTracking = null;
    },
    hasTrackingEnded: async () =>
      tracking?.mode === 'background' &&
      !(await withTimeout(
        () => locationSource.isBackgroundTrackingActive(),
        CALL_TIMEOUT_MS,
      )),
  };
};
