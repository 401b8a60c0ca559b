import { Mutex } from 'async-mutex';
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
import { toLocationFix } from './location-fix';
import { createTrackingConfig } from './tracking-config';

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
  // The outcome also arrives as a `motionchange` event or a `location` error.
  BackgroundGeolocation.changePace(true).catch(() => {});
};

const subscribeToEvents = (listener: LocationListener): Subscription[] => [
  BackgroundGeolocation.onLocation(
    location => {
      // Samples are the discarded attempts of a position request, and may be cached positions.
      if (!location.sample) {
        listener.onFix(toLocationFix(location));
      }
    },
    error => {
      if (error === LocationError.Timeout) {
        enterMovingState();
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
      enterMovingState();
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

export const createBackgroundTracker = (): Omit<
  LocationSource,
  'watchForeground'
> => {
  const mutex = new Mutex();
  let subscriptions: Subscription[] = [];

  const removeSubscriptions = (): void => {
    subscriptions.forEach(subscription => subscription.remove());
    subscriptions = [];
  };

  const stopTracking = async (): Promise<void> => {
    if (subscriptions.length > 0) {
      removeSubscriptions();
      await BackgroundGeolocation.stop();
    } else if (await isTrackingEnabled()) {
      // `enabled` survives a killed process, and the library takes commands only after `ready`.
      await BackgroundGeolocation.ready(createTrackingConfig());
      await BackgroundGeolocation.stop();
    }
  };

  const startTracking = async (listener: LocationListener): Promise<void> => {
    removeSubscriptions();
    subscriptions = subscribeToEvents(listener);
    try {
      // Android drops the native listeners with the Activity, which JavaScript can outlive, and only
      // `ready` registers them again. The bridge treats any other repeated call as `setConfig`.
      await BackgroundGeolocation.ready(createTrackingConfig());
      const { enabled } = await BackgroundGeolocation.start();
      // On iOS, `start` never rejects.
      if (!enabled) {
        throw new Error(
          'BackgroundGeolocation.start resolved with enabled: false',
        );
      }
    } catch (error) {
      await stopTracking();
      throw error;
    }
    enterMovingState();
  };

  return {
    startBackgroundTracking: listener =>
      mutex.runExclusive(() => startTracking(listener)),
    stopBackgroundTracking: () => mutex.runExclusive(stopTracking),
    isBackgroundTrackingActive: () =>
      mutex.runExclusive(
        async () => subscriptions.length > 0 && isTrackingEnabled(),
      ),
  };
};
