import type {
  LocationPermissions,
  PermissionClient,
} from '../../services/dependencies';
import type { FakeProcess } from './fake-process';

const createGrants = (): LocationPermissions => ({
  foreground: 'granted',
  background: 'granted',
});

export const createFakePermissions = () => {
  const controls = {
    /** What a check reports. */
    location: createGrants(),
    /** What the user chooses when a `requestable` permission is requested. */
    responses: createGrants(),
    photoSources: { camera: true, library: true },
    requestCounts: { foreground: 0, background: 0 },
    notificationRequestCount: 0,
    openSettingsCount: 0,
    openLocationSettingsCount: 0,
  };

  const requestLocation = (permission: keyof LocationPermissions) => {
    const { location, responses } = controls;
    controls.requestCounts[permission] += 1;
    const response =
      location[permission] === 'requestable'
        ? responses[permission]
        : location[permission];
    // As on Android, a check after a denial reports `requestable` again.
    if (response !== 'denied') {
      Object.assign(location, { [permission]: response });
    }
    return { ...location, [permission]: response };
  };

  const createClient = ({ guardCall }: FakeProcess): PermissionClient => ({
    checkLocation: async () => ({ ...controls.location }),
    requestForegroundLocation: guardCall(() => requestLocation('foreground')),
    requestBackgroundLocation: guardCall(() => requestLocation('background')),
    requestPhotoSource: guardCall(source => controls.photoSources[source]),
    requestNotifications: guardCall(() => {
      controls.notificationRequestCount += 1;
    }),
    openLocationSettings: guardCall(() => {
      controls.openLocationSettingsCount += 1;
    }),
    openSettings: guardCall(() => {
      controls.openSettingsCount += 1;
    }),
  });

  return { controls, createClient };
};
