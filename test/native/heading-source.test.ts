import {
  emitNativeEvent,
  flushPromises,
  installNativeModules,
} from './native-modules';

const loadSource = () => {
  const nativeModule = { start: jest.fn(), stop: jest.fn() };
  installNativeModules('ios', { CompassHeading: nativeModule });
  return {
    ...nativeModule,
    ...require('../../native/heading-source').createHeadingSource(),
  };
};

const emitHeading = heading =>
  emitNativeEvent('HeadingUpdated', { heading, accuracy: 1 });

it('reports headings in [0, 360)', () => {
  const onHeading = jest.fn();
  loadSource().watchHeading(onHeading);
  [0, 359.5, 360, -80].forEach(emitHeading);
  expect(onHeading.mock.calls.flat()).toEqual([0, 359.5, 0, 280]);
});

it('runs the sensor from the first subscription to the last', () => {
  const { start, stop, watchHeading } = loadSource();
  const listeners = [jest.fn(), jest.fn()];
  expect(start).not.toHaveBeenCalled();

  const [unsubscribeFirst, unsubscribeSecond] = listeners.map(watchHeading);
  emitHeading(10);
  unsubscribeFirst();
  emitHeading(20);
  expect(stop).not.toHaveBeenCalled();

  unsubscribeSecond();
  unsubscribeSecond();
  emitHeading(30);
  expect(listeners.map(listener => listener.mock.calls.flat())).toEqual([
    [10],
    [10, 20],
  ]);
  expect(start).toHaveBeenCalledTimes(1);
  expect(stop).toHaveBeenCalledTimes(1);
});

it('starts again directly after a stop, even if the first start failed', async () => {
  const { start, watchHeading } = loadSource();
  const onHeading = jest.fn();
  start.mockRejectedValueOnce(new Error('failed_start'));
  watchHeading(jest.fn())();
  watchHeading(onHeading);
  await flushPromises();
  emitHeading(45);
  expect(onHeading.mock.calls).toEqual([[45]]);
});
