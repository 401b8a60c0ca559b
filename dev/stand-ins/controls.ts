import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { LocationPermissions } from '../../services/dependencies';

/** The simulated phone. The control panel writes it, and the stand-ins read it. */
export type Controls = LocationPermissions & {
  locationSource: 'walker' | 'fix log' | 'browser';
  /** Simulated seconds per second while recording. */
  playbackSpeed: number;
  walkerMode: 'while recording' | 'always' | 'never';
  walkerSpeedMps: number;
  gpsError: 'none' | '2 m';
  signal: 'good' | 'weak' | 'none';
  clockOffsetHours: number;
  isTrackingHung: boolean;
  /** Null is a phone without a magnetometer. */
  headingDeg: number | null;
  isLocationOn: boolean;
  isCameraAllowed: boolean;
  isLibraryAllowed: boolean;
  isLocked: boolean;
  isOffline: boolean;
  areWritesFailing: boolean;
  mapProvider: 'ready' | 'never ready' | 'no key';
};

export const controlStore = createStore<Controls>()(
  persist(
    (): Controls => ({
      foreground: 'granted',
      background: 'granted',
      locationSource: 'walker',
      playbackSpeed: 1,
      walkerMode: 'while recording',
      walkerSpeedMps: 1.25,
      gpsError: 'none',
      signal: 'good',
      clockOffsetHours: 0,
      isTrackingHung: false,
      headingDeg: null,
      isLocationOn: true,
      isCameraAllowed: true,
      isLibraryAllowed: true,
      isLocked: false,
      isOffline: false,
      areWritesFailing: false,
      mapProvider: 'ready',
    }),
    { name: 'swathmap-controls' },
  ),
);

/** What the preview observes of the app. */
export const recorderStore = createStore(() => ({
  isRecording: false,
  hasLaunchTasks: true,
}));

export const isWalkerMoving = (): boolean => {
  const { walkerMode } = controlStore.getState();
  return walkerMode === 'while recording'
    ? recorderStore.getState().isRecording
    : walkerMode === 'always';
};

/** What the app has asked of the simulated phone. The control panel shows it. */
export const outputStore = createStore(() => ({
  isWakeLockHeld: false,
  vibrations: [] as string[],
}));

export const assertStorageWritable = (): void => {
  if (controlStore.getState().areWritesFailing) {
    throw new Error('database or disk is full');
  }
};
