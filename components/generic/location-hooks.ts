import { useEffect, useEffectEvent } from 'react';
import type { Coordinate } from '../../models';
import { getCurrentFix, getGpsQuality } from '../../models/gps-quality';
import type { LocationAccess, ReceivedFix } from '../../services/types';
import { useServices } from './app-context';
import { useClockSelector, useIsVisible, useVisibleStore } from './live-state';

/** True when only the device's settings can restore location. */
export const isAccessBlocked = (
  access: LocationAccess,
): access is 'denied' | 'approximate' | 'services-disabled' =>
  access !== 'granted' && access !== 'undetermined';

/** Keeps foreground fixes running while `isEnabled` and the screen is visible. */
export const usePositionWatch = (isEnabled = true): void => {
  const { location } = useServices();
  const isActive = useIsVisible() && isEnabled;
  useEffect(
    () => (isActive ? location.watchPosition() : undefined),
    [isActive, location],
  );
};

export const useGpsStatus = (): {
  fix: ReceivedFix | null;
  quality: ReturnType<typeof getGpsQuality>;
} => {
  const fix = useVisibleStore(
    useServices().location.store,
    state => state.latestFix,
  );
  const quality = useClockSelector(nowMs => getGpsQuality(fix, nowMs));
  return { fix, quality };
};

/** Each time that `isWaiting` becomes true, calls `onPosition` once with a recent, accurate position. */
export const useNextPosition = (
  isWaiting: boolean,
  onPosition: (position: Coordinate) => void,
): void => {
  const { location, clock } = useServices();
  const emitPosition = useEffectEvent(onPosition);
  usePositionWatch(isWaiting);
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const checkFix = (): void => {
      const fix = getCurrentFix(
        location.store.getState().latestFix,
        clock.getTimeMs(),
      );
      if (fix) {
        unsubscribe();
        emitPosition({ lat: fix.lat, lng: fix.lng });
      }
    };
    const unsubscribe = location.store.subscribe(checkFix);
    checkFix();
    return unsubscribe;
  }, [clock, isWaiting, location]);
};
