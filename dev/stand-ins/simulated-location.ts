import type {
  Clock,
  LocationListener,
  LocationSource,
  Unsubscribe,
} from '../../services/dependencies';
import { watchBrowserPosition } from './browser-geolocation';
import { controlStore, recorderStore } from './controls';
import type { FixGenerator } from './fix-generator';
import { generateLogFixes } from './fix-log-player';
import { createWalker } from './walker';

const TICK_INTERVAL_MS = 40;
const FIX_INTERVAL_MS = 1000;

const watchGeneratedFixes = (
  generateFixes: FixGenerator,
  listener: LocationListener,
  clock: Clock,
): Unsubscribe => {
  let nextFixMs = clock.getTimeMs();
  const intervalId = setInterval(() => {
    const nowMs = clock.getTimeMs();
    for (; nextFixMs <= nowMs; nextFixMs += FIX_INTERVAL_MS) {
      if (controlStore.getState().isLocationOn) {
        generateFixes(nextFixMs, recorderStore.getState().isRecording).forEach(
          fix => listener.onFix(fix),
        );
      } else {
        listener.onError('services-disabled');
      }
    }
  }, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
};

/** Stands in for both location libraries, with the source that the control panel selects. */
export const createSimulatedLocationSource = (clock: Clock): LocationSource => {
  const generators = {
    walker: createWalker(clock),
    'fix log': generateLogFixes,
  };
  let stopTracking: Unsubscribe | null = null;

  const watchSelectedSource = (listener: LocationListener): Unsubscribe => {
    const startWatch = (): Unsubscribe => {
      const { locationSource } = controlStore.getState();
      return locationSource === 'browser'
        ? watchBrowserPosition(listener, clock)
        : watchGeneratedFixes(generators[locationSource], listener, clock);
    };
    let stopWatch = startWatch();
    const unsubscribe = controlStore.subscribe((controls, previous) => {
      if (controls.locationSource !== previous.locationSource) {
        stopWatch();
        stopWatch = startWatch();
      }
    });
    return () => {
      unsubscribe();
      stopWatch();
    };
  };

  return {
    watchForeground: watchSelectedSource,
    startBackgroundTracking: async listener => {
      if (controlStore.getState().isTrackingHung) {
        await new Promise(() => {});
      }
      stopTracking?.();
      stopTracking = watchSelectedSource(listener);
    },
    stopBackgroundTracking: async () => {
      stopTracking?.();
      stopTracking = null;
    },
    isBackgroundTrackingActive: async () => stopTracking !== null,
  };
};
