import type { Clock, DeviceClock } from '../../services/dependencies';
import { controlStore, isWalkerMoving, recorderStore } from './controls';

const OFFSET_STORAGE_KEY = 'swathmap-clock-offset-ms';
const HOUR_MS = 3_600_000;

/**
 * True time, which runs at the playback speed while the app records or the walker moves. Its lead
 * over real time survives a reload.
 */
export const createSimulatedClock = (): Clock => {
  let offsetMs = Number(localStorage.getItem(OFFSET_STORAGE_KEY));
  let realMs = Date.now();
  let speed = 1;
  let isFrozen = false;

  const advanceTime = (): void => {
    const elapsedMs = Date.now() - realMs;
    realMs += elapsedMs;
    if (speed > 1 && elapsedMs > 0) {
      offsetMs += elapsedMs * (speed - 1);
      localStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
    }
    const isPlaying = recorderStore.getState().isRecording || isWalkerMoving();
    speed = isPlaying ? controlStore.getState().playbackSpeed : 1;
  };
  controlStore.subscribe(advanceTime);
  recorderStore.subscribe(advanceTime);

  return {
    getTimeMs: () => {
      // One task reads one time, so that fast playback does not stretch a batch of fixes.
      if (!isFrozen) {
        advanceTime();
        isFrozen = true;
        queueMicrotask(() => (isFrozen = false));
      }
      return realMs + offsetMs;
    },
  };
};

/** The phone's clock, which the control panel can set back or forward. */
export const createDeviceClock = (clock: Clock): DeviceClock => ({
  getTimeMs: () =>
    clock.getTimeMs() + controlStore.getState().clockOffsetHours * HOUR_MS,
  getUptimeMs: clock.getTimeMs,
});
