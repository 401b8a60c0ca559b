import { delay } from 'es-toolkit/promise';
import BackgroundGeolocation, {
  AccuracyAuthorization,
  AuthorizationStatus,
  LocationError,
} from 'react-native-background-geolocation';
import type {
  ProviderChangeEvent,
  Subscription,
} from 'react-native-background-geolocation';
import type {
  LocationListener,
  LocationSource,
} from '../../services/dependencies';
import { logError } from '../../services/errors';
import { toLocationFix } from './location-fix';
import { createTrackingConfig } from './tracking-config';

const ENABLED_POLL_INTERVAL_MS = 100;

const hasPreciseAuthorization = ({
  status,
  accuracyAuthorization,
}: ProviderChangeEvent): boolean =>
  (status === AuthorizationStatus.Always ||
    status === AuthorizationStatus.WhenInUse) &&
  accuracyAuthorization !== AccuracyAuthorization.Reduced;

/**
 * The library starts in its stationary state, with the GPS off. Nothing awaits the change, because
 * it includes a position request, which must not delay Record or a following Pause.
 */
const enterMovingState = (): void => {
  // A failure also arrives as a `motionchange` event or a `location` error, which retries.
  BackgroundGeolocation.changePace(true).catch(error =>
    logError('enter the moving state', error),
  );
};

const subscribeToEvents = (
  listener: LocationListener,
  onStationary: () => void,
): Subscription[] => [
  BackgroundGeolocation.onLocation(
    location => {
      // Samples are the discarded attempts of a position request, and may be cached positions.
      if (!location.sample) {
        listener.onFix(toLocationFix(location));
      }
    },
    error => {
      if (error === LocationError.Timeout) {
        onStationary();
      }
      listener.onError(
        error === LocationError.PermissionDenied
          ? 'permission-denied'
          : 'position-unavailable',
      );
    },
  ),
  BackgroundGeolocation.onMotionChange(({ isMoving }) => {
    if (!isMoving) {
      onStationary();
    }
  }),
  BackgroundGeolocation.onProviderChange(provider => {
    if (!hasPreciseAuthorization(provider)) {
      listener.onError('permission-denied');
    } else if (!provider.enabled) {
      listener.onError('services-disabled');
    }
  }),
];

const isTrackingEnabled = async (): Promise<boolean> =>
  (await BackgroundGeolocation.getState()).enabled;

/** No call waits for an earlier one, since the library may never respond to it. */
export const createBackgroundTracker = (): Omit<
  LocationSource,
  'watchForeground'
> => {
  /** Those of the latest start, until a stop is called. */
  let activeSubscriptions: Subscription[] | null = null;

  const removeSubscriptions = (subscriptions: Subscription[] | null): void =>
    subscriptions?.forEach(subscription => subscription.remove());

  const stopTracking = async (): Promise<void> => {
    const subscriptions = activeSubscriptions;
    activeSubscriptions = null;
    if (subscriptions) {
      // Fixes that the library has queued still reach the listener.
      await BackgroundGeolocation.stop().finally(() =>
        removeSubscriptions(subscriptions),
      );
    } else if (await isTrackingEnabled()) {
      // `enabled` survives a killed process, and the library takes commands only after `ready`.
      await BackgroundGeolocation.ready(createTrackingConfig());
      if (!activeSubscriptions) {
        await BackgroundGeolocation.stop();
      }
    }
  };

  const enableTracking = async (isCurrent: () => boolean): Promise<void> => {
    // Android drops the native listeners with the Activity, which JavaScript can outlive, and only
    // `ready` registers them again. The bridge treats any other repeated call as `setConfig`.
    await BackgroundGeolocation.ready(createTrackingConfig());
    let isEnabled =
      isCurrent() && (await BackgroundGeolocation.start()).enabled;
    // On iOS, `start` never rejects, and resolves without waiting for the SDK's state to change.
    while (isCurrent() && !isEnabled) {
      await delay(ENABLED_POLL_INTERVAL_MS);
      isEnabled = await isTrackingEnabled();
    }
    if (!isCurrent()) {
      throw new Error(
        'Tracking was stopped or restarted before it was enabled',
      );
    }
  };

  const startTracking = async (listener: LocationListener): Promise<void> => {
    removeSubscriptions(activeSubscriptions);
    const isCurrent = (): boolean => activeSubscriptions === subscriptions;
    const subscriptions = subscribeToEvents(listener, () => {
      if (isCurrent()) {
        enterMovingState();
      }
    });
    activeSubscriptions = subscriptions;
    try {
      await enableTracking(isCurrent);
    } catch (error) {
      // A stop can overtake a start, which then leaves tracking enabled.
      if (isCurrent() || !activeSubscriptions) {
        await stopTracking();
      }
      throw error;
    }
    enterMovingState();
  };

  return {
    startBackgroundTracking: startTracking,
    stopBackgroundTracking: stopTracking,
    isBackgroundTrackingActive: async () =>
      activeSubscriptions !== null && isTrackingEnabled(),
  };
};
