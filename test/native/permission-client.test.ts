import { installNativeModules, selectAndroidFile } from './native-modules';

const getShortName = permission => permission.split('.').pop();

/** `statuses` holds what a check returns and `responses` what a request returns, by short name. */
const loadClient = (
  platform,
  { statuses = {}, responses = {}, accuracy = 'full', apiLevel = 36 } = {},
) => {
  const currentStatuses = { ...statuses };
  const prompts = [];
  const checkPermission = permission =>
    currentStatuses[getShortName(permission)] ?? 'denied';
  const requestPermissions = permissions => {
    prompts.push(permissions.map(getShortName));
    return Object.fromEntries(
      permissions.map(permission => {
        const response = responses[getShortName(permission)] ?? 'blocked';
        // An Android check never returns `blocked`.
        currentStatuses[getShortName(permission)] =
          platform === 'android' && response === 'blocked'
            ? 'denied'
            : response;
        return [permission, response];
      }),
    );
  };
  const openSettings = jest.fn();
  installNativeModules(platform, {
    RNPermissions: {
      check: async permission => checkPermission(permission),
      checkMultiple: async permissions =>
        Object.fromEntries(
          permissions.map(name => [name, checkPermission(name)]),
        ),
      request: async permission => requestPermissions([permission])[permission],
      requestMultiple: async permissions => requestPermissions(permissions),
      requestNotifications: async () => ({ status: 'granted', settings: {} }),
      checkLocationAccuracy: async () => {
        if (currentStatuses.LOCATION_WHEN_IN_USE !== 'granted') {
          throw new Error('cannot_check_location_accuracy');
        }
        return accuracy;
      },
      openSettings,
    },
  });
  jest
    .spyOn(require('react-native').Platform, 'Version', 'get')
    .mockReturnValue(apiLevel);
  return {
    client: require('../../native/permission-client').permissionClient,
    prompts,
    openSettings,
  };
};

describe('iOS', () => {
  it.each([
    ['denied', 'denied', 'full', 'requestable', 'requestable'],
    ['blocked', 'blocked', 'full', 'denied', 'denied'],
    ['granted', 'denied', 'full', 'granted', 'requestable'],
    ['granted', 'blocked', 'full', 'granted', 'denied'],
    ['granted', 'granted', 'reduced', 'approximate', 'granted'],
  ])(
    'reads when-in-use %s, always %s and %s accuracy',
    async (whenInUse, always, accuracy, foreground, background) => {
      const { client, prompts } = loadClient('ios', {
        statuses: { LOCATION_WHEN_IN_USE: whenInUse, LOCATION_ALWAYS: always },
        accuracy,
      });
      expect(await client.checkLocation()).toEqual({ foreground, background });
      expect(prompts).toEqual([]);
    },
  );

  it('requests when-in-use and always separately', async () => {
    const { client, prompts } = loadClient('ios', {
      responses: { LOCATION_WHEN_IN_USE: 'granted' },
    });
    expect(await client.requestForegroundLocation()).toEqual({
      foreground: 'granted',
      background: 'requestable',
    });
    expect(await client.requestBackgroundLocation()).toEqual({
      foreground: 'granted',
      background: 'denied',
    });
    expect(prompts).toEqual([['LOCATION_WHEN_IN_USE'], ['LOCATION_ALWAYS']]);
  });

  it.each([
    ['granted', true],
    ['blocked', false],
  ])(
    'allows the library while the camera is %s',
    async (response, expected) => {
      const { client, prompts } = loadClient('ios', {
        responses: { CAMERA: response },
      });
      expect(await client.requestPhotoSource('camera')).toBe(expected);
      expect(await client.requestPhotoSource('library')).toBe(true);
      expect(prompts).toEqual([['CAMERA']]);
    },
  );

  it("opens the app's settings", async () => {
    const { client, openSettings } = loadClient('ios');
    await client.openSettings();
    expect(openSettings).toHaveBeenCalledWith('application');
  });
});

describe('Android', () => {
  const PRECISE = {
    ACCESS_FINE_LOCATION: 'granted',
    ACCESS_COARSE_LOCATION: 'granted',
  };

  beforeAll(() => {
    selectAndroidFile('react-native-permissions/dist/commonjs/methods');
    selectAndroidFile('react-native-permissions/dist/commonjs/permissions');
  });

  it('reports a fresh install as requestable', async () => {
    expect(await loadClient('android').client.checkLocation()).toEqual({
      foreground: 'requestable',
      background: 'requestable',
    });
  });

  it.each([
    [PRECISE, 'granted'],
    [{ ACCESS_COARSE_LOCATION: 'granted' }, 'approximate'],
    [
      { ACCESS_FINE_LOCATION: 'denied', ACCESS_COARSE_LOCATION: 'denied' },
      'denied',
    ],
    [{ ACCESS_FINE_LOCATION: 'blocked' }, 'denied'],
  ])(
    'requests fine and coarse together, and reads %j as %s',
    async (responses, foreground) => {
      const { client, prompts } = loadClient('android', { responses });
      expect(await client.requestForegroundLocation()).toEqual({
        foreground,
        background: 'requestable',
      });
      expect(prompts).toEqual([
        ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
      ]);
    },
  );

  it.each([
    ['granted', 'granted'],
    ['blocked', 'denied'],
  ])('reads the background response %s as %s', async (response, background) => {
    const { client, prompts } = loadClient('android', {
      statuses: PRECISE,
      responses: { ACCESS_BACKGROUND_LOCATION: response },
    });
    expect(await client.requestBackgroundLocation()).toEqual({
      foreground: 'granted',
      background,
    });
    expect(prompts).toEqual([['ACCESS_BACKGROUND_LOCATION']]);
  });

  it.each([
    [33, ['POST_NOTIFICATIONS']],
    [32, []],
  ])(
    'on API %i requests notifications with the prompts %j',
    async (apiLevel, expected) => {
      const { client, prompts } = loadClient('android', { apiLevel });
      await client.requestNotifications();
      expect(prompts.flat()).toEqual(expected);
    },
  );

  it("opens the device's location switch", async () => {
    const { client, openSettings } = loadClient('android');
    await client.openLocationSettings();
    expect(require('react-native').Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
    expect(openSettings).not.toHaveBeenCalled();
  });

  it('needs no background permission below Android 10', async () => {
    const { client } = loadClient('android', {
      apiLevel: 28,
      statuses: { ...PRECISE, ACCESS_BACKGROUND_LOCATION: 'unavailable' },
    });
    expect(await client.checkLocation()).toEqual({
      foreground: 'granted',
      background: 'granted',
    });
  });

  it.each(['camera', 'library'])(
    'allows the %s without a prompt',
    async source => {
      const { client, prompts } = loadClient('android');
      expect(await client.requestPhotoSource(source)).toBe(true);
      expect(prompts).toEqual([]);
    },
  );
});
