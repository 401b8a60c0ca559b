/**
 * Resets the module registry and installs `nativeModules`, so that libraries required afterwards
 * run their own JavaScript over them.
 */
export const installNativeModules = (platform, nativeModules) => {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  for (const [name, methods] of Object.entries(nativeModules)) {
    NativeModules[name] = {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      ...methods,
    };
  }
};

export const emitNativeEvent = (eventName, payload) =>
  require('react-native').DeviceEventEmitter.emit(eventName, payload);

/** Jest resolves platform extensions as iOS. `modulePath` is relative to node_modules. */
export const selectAndroidFile = modulePath =>
  jest.doMock(`../../node_modules/${modulePath}`, () =>
    jest.requireActual(`../../node_modules/${modulePath}.android.js`),
  );

export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));
