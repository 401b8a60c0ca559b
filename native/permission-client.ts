import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';
import type {
  LocationPermissions,
  PermissionClient,
  PermissionStatus,
} from '../services/dependencies';

type PlatformClient = Omit<PermissionClient, 'openSettings'>;

const { LOCATION_WHEN_IN_USE, LOCATION_ALWAYS, CAMERA } = PERMISSIONS.IOS;
const {
  ACCESS_FINE_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_BACKGROUND_LOCATION,
} = PERMISSIONS.ANDROID;

/** The library's `denied` means that a request can still show the prompt. */
const PERMISSION_STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

const openAppSettings = (): Promise<void> => openSettings('application');

const checkIosLocation = async (): Promise<LocationPermissions> => {
  const foreground = PERMISSION_STATUSES[await check(LOCATION_WHEN_IN_USE)];
  // `checkLocationAccuracy` rejects unless location is granted.
  const isApproximate =
    foreground === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return {
    foreground: isApproximate ? 'approximate' : foreground,
    background: PERMISSION_STATUSES[await check(LOCATION_ALWAYS)],
  };
};

const iosClient: PlatformClient = {
  checkLocation: checkIosLocation,
  requestForegroundLocation: () =>
    request(LOCATION_WHEN_IN_USE).then(checkIosLocation),
  requestBackgroundLocation: () =>
    request(LOCATION_ALWAYS).then(checkIosLocation),
  // The status bar shows background location use without a permission.
  requestNotifications: async () => {},
  openLocationSettings: openAppSettings,
  // The system photo picker needs no permission. Without one, the camera opens as a black screen.
  requestPhotoSource: async source =>
    source === 'library' || (await request(CAMERA)) === RESULTS.GRANTED,
};

const checkAndroidLocation = async (): Promise<LocationPermissions> => {
  const {
    [ACCESS_FINE_LOCATION]: fine,
    [ACCESS_COARSE_LOCATION]: coarse,
    [ACCESS_BACKGROUND_LOCATION]: background,
  } = await checkMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
    ACCESS_BACKGROUND_LOCATION,
  ]);
  const isApproximate = fine !== RESULTS.GRANTED && coarse === RESULTS.GRANTED;
  return {
    foreground: isApproximate ? 'approximate' : PERMISSION_STATUSES[fine],
    // Below Android 10 the foreground permission includes the background.
    background:
      PERMISSION_STATUSES[
        background === RESULTS.UNAVAILABLE ? fine : background
      ],
  };
};

/** An Android check cannot tell a denial from a permission that was never requested. */
const checkAndroidResponse = async (
  requested: keyof LocationPermissions,
): Promise<LocationPermissions> => {
  const permissions = await checkAndroidLocation();
  return permissions[requested] === 'requestable'
    ? { ...permissions, [requested]: 'denied' }
    : permissions;
};

const androidClient: PlatformClient = {
  checkLocation: checkAndroidLocation,
  requestForegroundLocation: async () => {
    // From Android 12, a request for the fine permission alone is ignored.
    await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
    return checkAndroidResponse('foreground');
  },
  requestBackgroundLocation: async () => {
    await request(ACCESS_BACKGROUND_LOCATION);
    return checkAndroidResponse('background');
  },
  // A denial hides the tracking notification but does not prevent tracking.
  requestNotifications: async () => {
    await requestNotifications();
  },
  openLocationSettings: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  // Both sources are other apps, which need no permission while the manifest omits CAMERA.
  requestPhotoSource: async () => true,
};

export const permissionClient: PermissionClient = {
  ...(Platform.OS === 'ios' ? iosClient : androidClient),
  openSettings: openAppSettings,
};
