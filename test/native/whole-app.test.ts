import fs from 'node:fs';
import { emitNativeEvent } from './native-modules';
import { installNativePhone } from './native-phone';

jest.mock('../../native/map/GoogleMap', () => ({ GoogleMap: 'GoogleMap' }));

const phone = installNativePhone();

// Required rather than imported, because `installNativePhone` has reset the module registry.
const testingLibrary = require('@testing-library/react-native');
const { createElement } = require('react');
const { AppRegistry, Linking, Vibration } = require('react-native');
const { App } = require('../../App');
const harness = require('../support/app-harness');

const { enterText, findButton } = harness;
const { act, render, waitFor } = testingLibrary;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [componentName, getRoot] = registerComponent.mock.lastCall;
const { createNativeDependencies } = require('../../native');
const { createServiceLoader } = require('../../services');

let view;
let services;
let eventId;

const runInAct = action =>
  act(async () => {
    await action();
    await services.waitForIdle();
    await phone.waitForDatabase();
  });

const pressButton = async name => {
  await harness.pressButton(name);
  await act(phone.waitForDatabase);
};

const walkLine = (from, to) => runInAct(() => phone.walkLine(from, to));
const setAppState = status => runInAct(() => phone.setAppState(status));

const killApp = async () => {
  view.unmount();
  await setAppState('background');
  phone.killProcess();
};

const launchApp = async () => {
  const loadServices = createServiceLoader(createNativeDependencies());
  view = render(
    createElement(App, {
      loadServices,
      ProviderMap: null,
      DatePicker: () => null,
    }),
  );
  await runInAct(async () => {
    services = await loadServices();
  });
};

const openEventMap = async () => {
  await launchApp();
  await runInAct(async () => {
    eventId = await services.events.createEvent(
      await services.lands.createLand({
        name: 'North Field',
        note: '',
        center: null,
      }),
      { name: 'Morning pass', date: '2026-05-02', swathM: 1.5 },
    );
  });
  await pressButton(/^North Field/);
  await pressButton(/^Morning pass/);
};

const waitForRecording = () =>
  view.findByRole('button', { name: 'Pause', disabled: false });

const recordFirstLane = async () => {
  await openEventMap();
  await pressButton('Record');
  await waitForRecording();
  await walkLine([0, 0], [20, 0]);
};

afterEach(killApp);

it('registers a root that uses the provider map only with a key, and one set of services', async () => {
  const appProps = [];
  for (const hasMapsKey of [true, false]) {
    view?.unmount();
    view = render(createElement(getRoot(), { hasMapsKey }));
    await view.findByText('No lands yet');
    appProps.push(view.UNSAFE_getByType(App).props);
  }
  services = await appProps[0].loadServices();
  expect(componentName).toBe('Swathmap');
  expect(appProps.map(props => props.ProviderMap)).toEqual(['GoogleMap', null]);
  expect(appProps[1].loadServices).toBe(appProps[0].loadServices);
});

it('discloses before each prompt of a fresh install, then records a walk on a locked screen', async () => {
  const locationPermissions = [
    'ACCESS_FINE_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
  ];
  locationPermissions.forEach(name => phone.deniedPermissions.add(name));
  await openEventMap();
  await view.findByText(/even when the app is closed or not in use/);
  expect(phone.prompts).toEqual([]);
  await pressButton('Continue');
  await pressButton('Record');
  await pressButton('Continue');
  await waitForRecording();
  expect(phone.prompts).toEqual([...locationPermissions, 'POST_NOTIFICATIONS']);

  await walkLine([0, 0], [20, 0]);
  await setAppState('background');
  await walkLine([20, 0], [200, 0]);
  await setAppState('active');
  await pressButton('Stop');
  expect(await view.findByLabelText('Covered 302 m²')).toBeOnTheScreen();
  expect(view.queryByText(/not recorded/)).toBeNull();
  expect(phone.tracking.state.enabled).toBe(false);
});

it('after "Not now" keeps the screen on, reports a locked walk as missed, and does not ask again', async () => {
  phone.deniedPermissions.add('ACCESS_BACKGROUND_LOCATION');
  await openEventMap();
  await pressButton('Record');
  await pressButton('Not now');
  await waitForRecording();
  expect(phone.isScreenKeptOn).toBe(true);

  await walkLine([0, 0], [20, 0]);
  await setAppState('background');
  expect(phone.isObservingLocation).toBe(false);
  await walkLine([20, 0], [245, 0]);
  await setAppState('active');
  await walkLine([245, 0], [255, 0]);
  expect(view.getByText(/^3 min not recorded while/)).toBeOnTheScreen();
  expect(view.getByLabelText('Distance 30 m')).toBeOnTheScreen();

  await pressButton('Pause');
  await waitFor(() => expect(phone.isScreenKeptOn).toBe(false));
  await pressButton('Record');
  await waitForRecording();
  expect(phone.prompts).toEqual([]);
  await runInAct(() => services.recording.stopEvent(eventId));
});

it('shows a hung start as busy, cancels it with Stop, and records at the next attempt', async () => {
  const { start } = phone.tracking.nativeModule;
  start.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await openEventMap();
  await pressButton('Record');
  await waitFor(() => expect(start).toHaveBeenCalled());
  await view.findByText('Starting the GPS…');
  expect(await findButton('Record')).toBeBusy();
  await pressButton('Stop');
  await view.findByText('Record starts pass 1');
  await pressButton('Record');
  await waitForRecording();
  await walkLine([0, 0], [20, 0]);
  expect(view.getByLabelText('Distance 20 m')).toBeOnTheScreen();
});

it.each([
  [
    'permission is lost',
    { enabled: true, status: 2 },
    /^Location access was/,
    0,
  ],
  [
    'location is switched off',
    { enabled: false, status: 3 },
    /^Location was switched off/,
    1,
  ],
])(
  'pauses, vibrates and says why when %s',
  async (_, provider, expectedText, expectedIntentCount) => {
    await recordFirstLane();
    if (provider.enabled) {
      phone.deniedPermissions.add('ACCESS_FINE_LOCATION');
    }
    await runInAct(() => emitNativeEvent('providerchange', provider));
    expect(view.getByText(expectedText)).toBeOnTheScreen();
    expect(await findButton('Record')).toBeDisabled();
    expect(Vibration.vibrate).toHaveBeenLastCalledWith(
      expect.arrayContaining([600]),
    );
    expect(phone.tracking.state.enabled).toBe(false);
    await pressButton('Open settings');
    expect(Linking.sendIntent).toHaveBeenCalledTimes(expectedIntentCount);
  },
);

it('stops tracking when the recording land is deleted', async () => {
  await recordFirstLane();
  await pressButton('Back');
  await pressButton('Land options');
  await pressButton('Edit land');
  await pressButton('Delete land');
  expect(await view.findByText(/is recording now/)).toBeOnTheScreen();
  await pressButton('Delete');
  expect(await view.findByText('No lands yet')).toBeOnTheScreen();
  expect(phone.tracking.state.enabled).toBe(false);
});

it('restores the find and the walk after a kill with the camera open', async () => {
  await recordFirstLane();
  await pressButton('Add find');
  await enterText(/^Notes/, 'Hammered penny');
  fs.mkdirSync(phone.files.RNFSManager.RNFSTemporaryDirectoryPath, {
    recursive: true,
  });
  const uri = phone.files.createTemporaryFile('camera.jpg', 'JPEG');
  phone.cameraResponse = { assets: [{ uri, width: 2048, height: 1536 }] };
  await pressButton('Camera');
  await findButton('Remove photo 1');
  phone.cameraResponse = null;
  await pressButton('Camera');
  await killApp();

  await launchApp();
  expect(await view.findByDisplayValue('Hammered penny')).toBeOnTheScreen();
  expect(await findButton('Remove photo 1')).toBeOnTheScreen();
  expect(phone.tracking.state.enabled).toBe(false);
  await pressButton('Save');
  expect(await view.findByText(/closed while recording/)).toBeOnTheScreen();
  await runInAct(async () =>
    expect(await services.events.getEvent(eventId)).toMatchObject({
      status: 'paused',
      distanceM: expect.closeTo(20, 0),
      photoCount: 1,
    }),
  );
});

it('keeps a walk through a full disk, and stores it once there is room', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await recordFirstLane();
  phone.isDiskFull = true;
  await walkLine([20, 0], [40, 0]);
  expect(view.getByText(/storage is full/)).toBeOnTheScreen();
  expect(String(warn.mock.calls)).toContain('SQLITE_FULL');
  phone.isDiskFull = false;
  await walkLine([40, 0], [50, 0]);
  expect(view.queryByText(/storage is full/)).toBeNull();
  warn.mockRestore();

  await killApp();
  await launchApp();
  await pressButton('Open event');
  expect(await view.findByLabelText('Covered 77 m²')).toBeOnTheScreen();
});
