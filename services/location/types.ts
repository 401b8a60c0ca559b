import type { StoreApi } from 'zustand/vanilla';
import type { ReceivedFix } from '../../models/gps-quality';
import type { Unsubscribe } from '../dependencies';

/** `undetermined` means that a request would show the system prompt and the user has not denied it. */
export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'services-disabled';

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
  /** Smoothed compass heading from true north, or the GPS course without a magnetometer. */
  watchHeading: (onHeading: (headingDeg: number) => void) => Unsubscribe;
  /** Each request prompts only while its access is `undetermined`. */
  requestForegroundAccess: () => Promise<void>;
  /** With background access, also requests the tracking notification's permission, once. */
  requestBackgroundAccess: () => Promise<void>;
  /** Counts as a denial, without a prompt. */
  declineBackgroundAccess: () => void;
  /** Opens the app's page in the device's settings. */
  openDeviceSettings: () => Promise<void>;
  /** Like `openDeviceSettings`, but opens the device's location switch while that is off. */
  openLocationSettings: () => Promise<void>;
};
