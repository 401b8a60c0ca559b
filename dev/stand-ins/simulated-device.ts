import type {
  AppStateSource,
  ConnectivitySource,
  HeadingSource,
  LocationPermissions,
  PermissionClient,
  Vibrator,
  WakeLock,
} from '../../services/dependencies';
import { controlStore, outputStore } from './controls';
import type { Controls } from './controls';

const HEADING_INTERVAL_MS = 100;
const LISTED_VIBRATION_COUNT = 3;

const checkLocation = async (): Promise<LocationPermissions> => {
  const { foreground, background } = controlStore.getState();
  return { foreground, background };
};

const requestLocation = (
  name: keyof LocationPermissions,
): Promise<LocationPermissions> => {
  if (controlStore.getState()[name] === 'requestable') {
    // eslint-disable-next-line no-alert -- Stands in for the system prompt.
    const isAllowed = window.confirm(
      `Allow Swathmap to use your location in the ${name}?`,
    );
    controlStore.setState({ [name]: isAllowed ? 'granted' : 'denied' });
  }
  return checkLocation();
};

const focusControl = (name: keyof Controls): void => {
  document.querySelector('#panel details')?.setAttribute('open', '');
  document.querySelector<HTMLElement>(`#panel [name=${name}]`)?.focus();
};

export const permissionClient: PermissionClient = {
  checkLocation,
  requestForegroundLocation: () => requestLocation('foreground'),
  requestBackgroundLocation: () => requestLocation('background'),
  requestPhotoSource: async source =>
    controlStore.getState()[
      source === 'camera' ? 'isCameraAllowed' : 'isLibraryAllowed'
    ],
  requestNotifications: async () => {},
  openSettings: async () => focusControl('foreground'),
  openLocationSettings: async () => focusControl('isLocationOn'),
};

export const wakeLock: WakeLock = {
  setHeld: isWakeLockHeld => outputStore.setState({ isWakeLockHeld }),
};

export const vibrator: Vibrator = {
  vibrate: length =>
    outputStore.setState(({ vibrations }) => ({
      vibrations: [...vibrations, length].slice(-LISTED_VIBRATION_COUNT),
    })),
};

export const appStateSource: AppStateSource = {
  isActive: () => !controlStore.getState().isLocked,
  watchAppState: listener =>
    controlStore.subscribe((controls, previous) => {
      const hasPermissionChange =
        controls.foreground !== previous.foreground ||
        controls.background !== previous.background;
      if (controls.isLocked !== previous.isLocked) {
        listener(!controls.isLocked);
      } else if (hasPermissionChange && !controls.isLocked) {
        // On a phone, changing a permission means leaving the app and returning.
        listener(false);
        listener(true);
      }
    }),
};

export const connectivitySource: ConnectivitySource = {
  watchConnectivity: listener => {
    const reportConnectivity = (): void =>
      listener(navigator.onLine && !controlStore.getState().isOffline);
    const abortController = new AbortController();
    window.addEventListener('online', reportConnectivity, abortController);
    window.addEventListener('offline', reportConnectivity, abortController);
    const unsubscribe = controlStore.subscribe(reportConnectivity);
    reportConnectivity();
    return () => {
      abortController.abort();
      unsubscribe();
    };
  },
};

export const headingSource: HeadingSource = {
  watchHeading: onHeading => {
    const intervalId = setInterval(() => {
      const { headingDeg } = controlStore.getState();
      if (headingDeg !== null) {
        onHeading(headingDeg);
      }
    }, HEADING_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
};
