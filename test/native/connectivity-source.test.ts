import {
  emitNativeEvent,
  flushPromises,
  installNativeModules,
} from './native-modules';

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const OFFLINE = { type: 'none', isConnected: false };

const watchConnectivity = async initialState => {
  installNativeModules('ios', {
    RNCNetInfo: {
      configure: jest.fn(),
      getCurrentState: async () => initialState,
    },
  });
  const values = [];
  const unsubscribe = require('../../native/connectivity-source')
    .createConnectivitySource()
    .watchConnectivity(isOnline => values.push(isOnline));
  await flushPromises();
  return { values, unsubscribe };
};

const emitState = state =>
  emitNativeEvent('netInfo.networkStatusDidChange', state);

beforeEach(() => {
  global.fetch = jest.fn(() => new Promise(() => {}));
});

it('reports the current value, then changes until unsubscribed', async () => {
  const { values, unsubscribe } = await watchConnectivity(OFFLINE);
  [WIFI, CELLULAR, OFFLINE].forEach(emitState);
  unsubscribe();
  emitState(WIFI);
  expect(values).toEqual([false, true, false]);
});

it('treats an unknown state as online', async () => {
  const { values } = await watchConnectivity({
    type: 'unknown',
    isConnected: null,
  });
  expect(values).toEqual([true]);
});

it('makes no reachability request', async () => {
  await watchConnectivity(WIFI);
  emitState(CELLULAR);
  expect(global.fetch).not.toHaveBeenCalled();
});
