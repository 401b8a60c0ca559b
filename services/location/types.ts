import type { StoreApi } from 'zustand/vanilla';
import type { LocationFix } from '../../models';
import type { Unsubscribe } from '../dependencies';

/** `undetermined` means that a request would show the system prompt and the user has not refused. */
export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'services-disabled';

export type ReceivedFix = LocationFix & { receivedAtMs: number };

export type LocationState = {
  access: LocationAccess;
  backgroundAccess: 'undetermined' | 'granted' | 'denied';
  /** The latest fix with valid coordinates, from either library, of any accuracy or age. */
  latestFix: ReceivedFix | null;
};

export type LocationService = {
  store: StoreApi<LocationState>;
  /** Keeps `latestFix` current while the app is active and permitted. Reference-counted. */
  watchPosition: () => Unsubscribe;
  /** Smoothed compass heading, or the GPS course without a magnetometer. */
  watchHeading: (onHeading: (headingDeg: number) => void) => Unsubscribe;
  /** Each request prompts only while its access is `undetermined`. */
  requestForegroundAccess: () => Promise<void>;
  requestBackgroundAccess: () => Promise<void>;
  openDeviceSettings: () => Promise<void>;
};
