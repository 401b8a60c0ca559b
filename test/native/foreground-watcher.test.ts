import { emitNativeEvent, installNativeModules } from './native-modules';

const NOW_MS = Date.parse('2026-05-02T09:00:00Z');

const createListener = () => ({ onFix: jest.fn(), onError: jest.fn() });

const startWatch = platform => {
  const nativeModule = { startObserving: jest.fn(), stopObserving: jest.fn() };
  installNativeModules(platform, { RNFusedLocation: nativeModule });
  const { watchForeground } =
    require('../../native/location/foreground-watcher').createForegroundWatcher();
  const listener = createListener();
  return {
    ...nativeModule,
    ...listener,
    watchForeground,
    unsubscribe: watchForeground(listener),
  };
};

const emitPosition = (coords = {}, timestamp = Date.now()) =>
  emitNativeEvent('geolocationDidChange', {
    coords: {
      latitude: 52.1,
      longitude: -1.2,
      accuracy: 4,
      heading: 90,
      speed: 0.8,
      ...coords,
    },
    timestamp,
  });

const emitError = (code, message = '') =>
  emitNativeEvent('geolocationError', { code, message });

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('fixes', () => {
  it('requests every GPS fix, without the system dialog', () => {
    expect(startWatch('android').startObserving).toHaveBeenCalledWith({
      accuracy: { android: 'high', ios: 'best' },
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 500,
      forceRequestLocation: true,
      showLocationDialog: false,
    });
  });

  it('converts a position, with the fractional timestamp of iOS', () => {
    const { onFix } = startWatch('ios');
    emitPosition({}, NOW_MS + 0.37);
    expect(onFix.mock.calls).toEqual([
      [
        {
          lat: 52.1,
          lng: -1.2,
          accuracyM: 4,
          headingDeg: 90,
          speedMps: 0.8,
          timestampMs: NOW_MS,
        },
      ],
    ]);
  });

  it.each([
    ['ios', { heading: -1, speed: -1 }, { headingDeg: null, speedMps: null }],
    ['android', { heading: 0, speed: 0 }, { headingDeg: null, speedMps: 0 }],
  ])('recognizes the unknown values of %s', (platform, coords, expected) => {
    const { onFix } = startWatch(platform);
    emitPosition(coords);
    expect(onFix.mock.calls[0][0]).toMatchObject(expected);
  });

  it('drops a cached first position, but no later fix that disagrees with the clock', () => {
    const { onFix } = startWatch('ios');
    emitPosition({ latitude: 51 }, NOW_MS - 600_000);
    emitPosition({ latitude: 53 }, NOW_MS - 599_000);
    expect(onFix.mock.calls).toMatchObject([[{ lat: 53 }]]);
  });
});

describe('errors', () => {
  it.each([
    ['ios', 1, 'Location permission denied', 'permission-denied'],
    ['ios', 2, 'Location service is turned off', 'services-disabled'],
    [
      'ios',
      2,
      'Unable to retrieve location due to a network failure',
      'position-unavailable',
    ],
    ['android', 1, 'Location permission not granted.', 'permission-denied'],
    ['android', 2, 'No location provider available.', 'services-disabled'],
    ['android', 5, 'Location settings are not satisfied.', 'services-disabled'],
    ['android', -1, 'Internal error occurred', 'position-unavailable'],
  ])('reports %s error %i "%s" as %s', (platform, code, message, expected) => {
    const { onError } = startWatch(platform);
    emitError(code, message);
    expect(onError.mock.calls).toEqual([[expected]]);
  });

  it('restarts a failed watch until a fix arrives', () => {
    const { startObserving, stopObserving, onFix } = startWatch('android');
    emitError(2);
    emitError(2);
    jest.advanceTimersByTime(5000);
    expect(stopObserving).toHaveBeenCalledTimes(1);
    expect(startObserving).toHaveBeenCalledTimes(2);

    emitError(2);
    emitPosition();
    jest.advanceTimersByTime(60_000);
    expect(startObserving).toHaveBeenCalledTimes(2);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('does not interrupt iOS while it searches for a signal', () => {
    const { stopObserving } = startWatch('ios');
    emitError(2);
    jest.advanceTimersByTime(60_000);
    expect(stopObserving).not.toHaveBeenCalled();
  });

  it('does not retry if onError unsubscribes', () => {
    const { startObserving, stopObserving, onError, unsubscribe } =
      startWatch('android');
    onError.mockImplementation(unsubscribe);
    emitError(1);
    jest.advanceTimersByTime(60_000);
    expect(startObserving).toHaveBeenCalledTimes(1);
    expect(stopObserving).toHaveBeenCalledTimes(1);
  });
});

describe('unsubscribing', () => {
  it('stops at once on iOS, where the watch would continue in the background', () => {
    const { stopObserving, unsubscribe } = startWatch('ios');
    unsubscribe();
    expect(stopObserving).toHaveBeenCalledTimes(1);
  });

  it('stops a started Android watch at once', () => {
    const { stopObserving, unsubscribe } = startWatch('android');
    emitPosition();
    unsubscribe();
    expect(stopObserving).toHaveBeenCalledTimes(1);
  });

  it('stops a starting Android watch at its first fix, which is not delivered', () => {
    const { stopObserving, onFix, unsubscribe } = startWatch('android');
    unsubscribe();
    expect(stopObserving).not.toHaveBeenCalled();
    emitPosition();
    expect(stopObserving).toHaveBeenCalledTimes(1);
    expect(onFix).not.toHaveBeenCalled();
  });

  it('reuses a starting watch for the next listener, and ignores a repeated call', () => {
    const { startObserving, stopObserving, watchForeground, unsubscribe } =
      startWatch('android');
    const nextListener = createListener();
    unsubscribe();
    watchForeground(nextListener);
    unsubscribe();
    emitPosition();
    expect(nextListener.onFix).toHaveBeenCalledTimes(1);
    expect(startObserving).toHaveBeenCalledTimes(1);
    expect(stopObserving).not.toHaveBeenCalled();
  });
});
