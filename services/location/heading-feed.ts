import type { StoreApi } from 'zustand/vanilla';
import { smoothHeading } from '../../models/heading';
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

  const publishHeading = (measuredDeg: number): void => {
    const headingDeg = smoothHeading(smoothedDeg, measuredDeg);
    smoothedDeg = headingDeg;
    watches.forEach(watch => watch.onHeading(headingDeg));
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
      stopCompass ??= headingSource.watchHeading(headingDeg => {
        hasMagnetometer = true;
        publishHeading(headingDeg);
      });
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
