/** The native module of react-native-background-geolocation, with its state and a call log. */
export const createTrackingModule = ({ enabled = false } = {}) => {
  const state = { enabled, isReady: false };
  const callNames = [];
  const createMethod = (name, stateChange) =>
    jest.fn(async () => {
      callNames.push(name);
      return { ...Object.assign(state, stateChange) };
    });
  const nativeModule = {
    ready: createMethod('ready', { isReady: true }),
    start: createMethod('start', { enabled: true }),
    stop: createMethod('stop', { enabled: false }),
    changePace: createMethod('changePace', {}),
    getState: async () => ({ ...state }),
  };
  return { nativeModule, state, callNames };
};
