import type { StoreApi } from 'zustand/vanilla';
import type { Settings } from '../../models';
import type { WakeLock } from '../dependencies';
import type { DeviceState } from '../service-context';
import type { RecordingState } from './types';

/** Keeps the screen on during a recording that a lock would suspend, or any with `keepScreenOn`. */
export const bindWakeLock = (
  wakeLock: WakeLock,
  recordingStore: StoreApi<RecordingState>,
  settingsStore: StoreApi<Settings>,
  deviceStore: StoreApi<DeviceState>,
): void => {
  let isHeld = false;
  const updateWakeLock = (): void => {
    const { activeRecording } = recordingStore.getState();
    // Each activation takes the lock again, since Android keeps it on a window that it can recreate.
    const isNeeded =
      activeRecording !== null &&
      deviceStore.getState().isAppActive &&
      (activeRecording.trackingMode === 'foreground' ||
        settingsStore.getState().keepScreenOn);
    if (isNeeded !== isHeld) {
      isHeld = isNeeded;
      wakeLock.setHeld(isHeld);
    }
  };
  recordingStore.subscribe(updateWakeLock);
  settingsStore.subscribe(updateWakeLock);
  deviceStore.subscribe(updateWakeLock);
};
