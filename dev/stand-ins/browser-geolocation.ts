import type { LocationFix } from '../../models';
import type {
  Clock,
  LocationListener,
  Unsubscribe,
} from '../../services/dependencies';

/** A phone keeps reporting while it is still; a browser reports only changes. */
const REPEAT_INTERVAL_MS = 10_000;

export const watchBrowserPosition = (
  listener: LocationListener,
  clock: Clock,
): Unsubscribe => {
  let repeatTimeoutId: number | undefined;
  const emitFix = (fix: Omit<LocationFix, 'timestampMs'>): void => {
    window.clearTimeout(repeatTimeoutId);
    repeatTimeoutId = window.setTimeout(() => emitFix(fix), REPEAT_INTERVAL_MS);
    listener.onFix({ ...fix, timestampMs: clock.getTimeMs() });
  };
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) =>
      emitFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        headingDeg: coords.heading,
        speedMps: coords.speed,
      }),
    error =>
      listener.onError(
        error.code === error.PERMISSION_DENIED
          ? 'permission-denied'
          : 'position-unavailable',
      ),
    { enableHighAccuracy: true, maximumAge: REPEAT_INTERVAL_MS },
  );
  return () => {
    window.clearTimeout(repeatTimeoutId);
    navigator.geolocation.clearWatch(watchId);
  };
};
