import type { Clock } from '../../services/dependencies';
import { controlStore, recorderStore } from './controls';

const OFFSET_STORAGE_KEY = 'swathmap-clock-offset-ms';

/** Runs at the playback speed while recording. Its lead over real time survives a reload. */
export const createSimulatedClock = (): Clock => {
  let offsetMs = Number(localStorage.getItem(OFFSET_STORAGE_KEY));
  let previousRealMs = Date.now();
  return {
    getTimeMs: () => {
      const realMs = Date.now();
      const { playbackSpeed } = controlStore.getState();
      if (
        recorderStore.getState().isRecording &&
        playbackSpeed > 1 &&
        realMs > previousRealMs
      ) {
        offsetMs += (realMs - previousRealMs) * (playbackSpeed - 1);
        localStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
      }
      previousRealMs = realMs;
      return realMs + offsetMs;
    },
  };
};
