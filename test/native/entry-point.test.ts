import { toCoordinate } from '../fakes/scripted-fixes';
import { createFileSystemModule } from './file-system-module';
import { emitNativeEvent, installNativeModules } from './native-modules';
import { createSqliteModule } from './sqlite-module';
import { createTrackingModule } from './tracking-module';

jest.mock('../../native/map/GoogleMap', () => ({ GoogleMap: 'GoogleMap' }));

const tracking = createTrackingModule();
installNativeModules('ios', {
  SQLite: createSqliteModule(),
  RNBackgroundGeolocation: tracking.nativeModule,
  RNFSManager: createFileSystemModule().RNFSManager,
  RNFusedLocation: {},
  CompassHeading: {},
  RNShare: { getConstants: () => ({}) },
  RNDocumentPicker: {},
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNCNetInfo: {
    configure: jest.fn(),
    getCurrentState: async () => ({ isConnected: true }),
  },
  RNPermissions: {
    check: async () => 'granted',
    checkLocationAccuracy: async () => 'full',
  },
});

// Required rather than imported, because `installNativeModules` has reset the module registry.
const { render } = require('@testing-library/react-native');
const { createElement } = require('react');
const { AppRegistry } = require('react-native');
const { App } = require('../../App');

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [componentName, getRoot] = registerComponent.mock.lastCall;

/** Mounts the root until the first screen shows, as a new Activity does, and returns App's props. */
const mountRoot = async initialProps => {
  const view = render(createElement(getRoot(), initialProps));
  await view.findByText(/No lands yet|North Field/, {}, { timeout: 30_000 });
  const appProps = view.UNSAFE_getByType(App).props;
  view.unmount();
  return appProps;
};

it('registers the component that the phone projects start', () => {
  expect(componentName).toBe('Swathmap');
});

it.each([
  [true, 'GoogleMap'],
  [false, null],
])(
  'with hasMapsKey %p gives App the provider map %p',
  async (hasMapsKey, expected) => {
    expect((await mountRoot({ hasMapsKey })).ProviderMap).toBe(expected);
  },
);

it('records a 50 m walk from native location events into SQLite', async () => {
  const { loadServices } = await mountRoot({ hasMapsKey: false });
  const { lands, events, recording, waitForIdle } = await loadServices();
  const landId = await lands.createLand({
    name: 'North Field',
    note: '',
    center: null,
  });
  const eventId = await events.createEvent(landId, {
    name: 'Morning pass',
    date: '2026-05-02',
    swathM: 1.5,
  });

  expect(await recording.recordEvent(eventId)).toBe('recording');
  expect(tracking.state.enabled).toBe(true);
  const startTimeMs = Date.now();
  for (let index = 0; index <= 40; index += 1) {
    const { lat, lng } = toCoordinate([1.25 * index, 0]);
    emitNativeEvent('location', {
      coords: {
        latitude: lat,
        longitude: lng,
        accuracy: 4,
        heading: 90,
        speed: 1.25,
      },
      timestamp: new Date(startTimeMs + 1000 * index).toISOString(),
    });
  }
  await recording.stopEvent(eventId);
  await waitForIdle();

  const event = await events.getEvent(eventId);
  expect(tracking.state.enabled).toBe(false);
  expect(event.distanceM).toBeCloseTo(50, 0);
  expect(event.coveredAreaM2).toBeCloseTo(50 * 1.5 + Math.PI * 0.75 ** 2, 0);
});
