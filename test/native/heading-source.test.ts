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
    ...require('../../native/heading-source').headingSource,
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

it('runs the sensor only during a watch', () => {
  const { start, stop, watchHeading } = loadSource();
  const onHeading = jest.fn();
  expect(start).not.toHaveBeenCalled();

  const unsubscribe = watchHeading(onHeading);
  emitHeading(10);
  unsubscribe();
  emitHeading(20);
  expect(onHeading.mock.calls).toEqual([[10]]);
  expect(start).toHaveBeenCalledTimes(1);
  expect(stop).toHaveBeenCalledTimes(1);
});

it('starts again directly after a stop, even if the first start failed', async () => {
  const { start, watchHeading } = loadSource();
  const onHeading = jest.fn();
  const error = new Error('failed_start');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  start.mockRejectedValueOnce(error);
  watchHeading(jest.fn())();
  watchHeading(onHeading);
  await flushPromises();
  emitHeading(45);
  expect(onHeading.mock.calls).toEqual([[45]]);
  expect(warn).toHaveBeenCalledWith('Failed to start the compass', error);
});
