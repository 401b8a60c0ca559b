import { memoize } from 'es-toolkit/function';
import type { StoreApi } from 'zustand/vanilla';
import type { ReceivedFix } from '../../models/gps-quality';
import { getDeclinationDeg, smoothHeading } from '../../models/heading';
import type { HeadingSource, Unsubscribe } from '../dependencies';
import type { DeviceState } from '../service-context';
import type { LocationService, LocationState } from './types';

export const createHeadingFeed = (
  headingSource: HeadingSource,
  locationStore: StoreApi<LocationState>,
  deviceStore: StoreApi<DeviceState>,
): Pick<LocationService, 'watchHeading'> => {
  const watches = new Set<{ onHeading: (headingDeg: number) => void }>();
  let stopCompass: Unsubscribe | null = null;
  let hasMagnetometer = false;
  let smoothedDeg: number | null = null;

  // Cached for cells of about 10 km, because the sensor reports many times a second.
  const getLocalDeclinationDeg = memoize(
    (fix: ReceivedFix) => getDeclinationDeg(fix, fix.receivedAtMs),
    { getCacheKey: ({ lat, lng }) => `${lat.toFixed(1)},${lng.toFixed(1)}` },
  );

  const publishHeading = (measuredDeg: number): void => {
    const headingDeg = smoothHeading(smoothedDeg, measuredDeg);
    smoothedDeg = headingDeg;
    watches.forEach(watch => watch.onHeading(headingDeg));
  };

  const publishMagneticHeading = (magneticDeg: number): void => {
    const { latestFix } = locationStore.getState();
    const declinationDeg = latestFix ? getLocalDeclinationDeg(latestFix) : 0;
    hasMagnetometer = true;
    publishHeading((magneticDeg + declinationDeg + 360) % 360);
  };

  const updateCompass = (): void => {
    const { access } = locationStore.getState();
    // On iOS, starting the compass without location permission shows the system prompt.
    const needsCompass =
      watches.size > 0 &&
      deviceStore.getState().isAppActive &&
      access !== 'undetermined' &&
      access !== 'denied';
    if (needsCompass) {
      stopCompass ??= headingSource.watchHeading(publishMagneticHeading);
    } else {
      stopCompass?.();
      stopCompass = null;
      smoothedDeg = null;
    }
  };

  deviceStore.subscribe(updateCompass);
  locationStore.subscribe(({ latestFix }, previousState) => {
    updateCompass();
    const courseDeg = latestFix?.headingDeg ?? null;
    if (
      !hasMagnetometer &&
      courseDeg !== null &&
      latestFix !== previousState.latestFix
    ) {
      publishHeading(courseDeg);
    }
  });

  return {
    watchHeading: onHeading => {
      const watch = { onHeading };
      watches.add(watch);
      updateCompass();
      return () => {
        watches.delete(watch);
        updateCompass();
      };
    },
  };
};
