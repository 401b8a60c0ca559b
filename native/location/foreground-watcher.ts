import { Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import type {
  GeoError,
  GeoPosition,
  GeoWatchOptions,
} from 'react-native-geolocation-service';
import type {
  LocationErrorCode,
  LocationListener,
  LocationSource,
} from '../../services/dependencies';
import { FIX_INTERVAL_MS, toLocationFix } from './location-fix';

type NativeWatch = { id: number; startedAtMs: number; hasReported: boolean };

const RETRY_DELAY_MS = 5000;
const MAX_CACHED_FIX_AGE_MS = 5000;
const IOS_SERVICES_DISABLED_MESSAGE = 'Location service is turned off';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  // A limit equal to the interval drops every fix that arrives slightly early.
  fastestInterval: FIX_INTERVAL_MS / 2,
  // GPS alone suffices, so do not require or ask for Google's network location.
  forceRequestLocation: true,
  showLocationDialog: false,
};

const toErrorCode = ({ code, message }: GeoError): LocationErrorCode => {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permission-denied';
  }
  // iOS has one code for a lost signal and for location switched off. Android reports no lost signal.
  const areServicesDisabled =
    Platform.OS === 'ios'
      ? message === IOS_SERVICES_DISABLED_MESSAGE
      : code === PositionError.POSITION_UNAVAILABLE ||
        code === PositionError.SETTINGS_NOT_SATISFIED;
  return areServicesDisabled ? 'services-disabled' : 'position-unavailable';
};

export const createForegroundWatcher = (): Pick<
  LocationSource,
  'watchForeground'
> => {
  let subscription: { listener: LocationListener } | null = null;
  let watch: NativeWatch | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const clearWatch = (): void => {
    clearTimeout(retryTimer);
    if (watch) {
      Geolocation.clearWatch(watch.id);
      watch = null;
    }
  };

  // Android starts a watch asynchronously, and one that is cleared before it has started keeps the
  // GPS on for the life of the process. Only its first fix or error shows that it is safe to clear.
  const clearUnusedWatch = (): void => {
    if (!subscription && (Platform.OS === 'ios' || watch?.hasReported)) {
      clearWatch();
    }
  };

  const acknowledgeReport = (reportingWatch: NativeWatch): void => {
    reportingWatch.hasReported = true;
    clearTimeout(retryTimer);
    clearUnusedWatch();
  };

  const handlePosition = (
    reportingWatch: NativeWatch,
    position: GeoPosition,
  ): void => {
    // The system may begin with its last known position, which can be from another site.
    const isCached =
      !reportingWatch.hasReported &&
      reportingWatch.startedAtMs - position.timestamp > MAX_CACHED_FIX_AGE_MS;
    acknowledgeReport(reportingWatch);
    if (!isCached) {
      subscription?.listener.onFix(toLocationFix(position));
    }
  };

  const handleError = (reportingWatch: NativeWatch, error: GeoError): void => {
    acknowledgeReport(reportingWatch);
    const errorCode = toErrorCode(error);
    // The library never retries a failed start. iOS keeps searching for a lost signal by itself.
    const isStillSearching =
      Platform.OS === 'ios' && errorCode === 'position-unavailable';
    if (subscription && !isStillSearching) {
      retryTimer = setTimeout(startWatch, RETRY_DELAY_MS);
    }
    subscription?.listener.onError(errorCode);
  };

  const startWatch = (): void => {
    clearWatch();
    const newWatch: NativeWatch = {
      startedAtMs: Date.now(),
      hasReported: false,
      id: Geolocation.watchPosition(
        position => handlePosition(newWatch, position),
        error => handleError(newWatch, error),
        WATCH_OPTIONS,
      ),
    };
    watch = newWatch;
  };

  return {
    watchForeground: listener => {
      const newSubscription = { listener };
      subscription = newSubscription;
      if (!watch) {
        startWatch();
      }
      return () => {
        if (subscription === newSubscription) {
          subscription = null;
          clearUnusedWatch();
        }
      };
    },
  };
};
