import { useEffect, useEffectEvent } from 'react';
import type { Coordinate } from '../../models';
import { getCurrentFix, getGpsQuality } from '../../models/gps-quality';
import type { GpsQuality, ReceivedFix } from '../../models/gps-quality';
import type { LocationAccess } from '../../services/location/types';
import { useServices } from '../app/app-context';
import {
  useClockSelector,
  useIsVisible,
  useVisibleStore,
} from '../app/live-state';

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
  quality: GpsQuality;
} => {
  const fix = useVisibleStore(
    useServices().location.store,
    state => state.latestFix,
  );
  const quality = useClockSelector(nowMs => getGpsQuality(fix, nowMs));
  return { fix, quality };
};

/**
 * Each time that `isWaiting` becomes true, calls `onPosition` once, with the first fix that may
 * position a find. `isWeakFixAccepted` makes any recent fix suffice.
 */
export const useNextPosition = (
  isWaiting: boolean,
  onPosition: (position: Coordinate, accuracyM: number) => void,
  { isWeakFixAccepted = false } = {},
): void => {
  const { location, clock } = useServices();
  const emitPosition = useEffectEvent(onPosition);
  usePositionWatch(isWaiting);
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const checkFix = (): void => {
      const fix = location.store.getState().latestFix;
      const nowMs = clock.getTimeMs();
      const isAccepted = isWeakFixAccepted
        ? getGpsQuality(fix, nowMs) !== 'waiting'
        : getCurrentFix(fix, nowMs) !== null;
      if (fix && isAccepted) {
        unsubscribe();
        emitPosition({ lat: fix.lat, lng: fix.lng }, fix.accuracyM);
      }
    };
    const unsubscribe = location.store.subscribe(checkFix);
    checkFix();
    return unsubscribe;
  }, [clock, isWaiting, isWeakFixAccepted, location]);
};
