import { emitNativeEvent, installNativeModules } from './native-modules';

jest.unmock('react-native/Libraries/AppState/AppState');

const watchAppState = initialAppState => {
  installNativeModules('ios', {
    AppState: {
      getConstants: () => ({ initialAppState }),
      getCurrentAppState: jest.fn(),
    },
  });
  const { appStateSource } = require('../../native/app-state-source');
  const values = [];
  const unsubscribe = appStateSource.watchAppState(isActive =>
    values.push(isActive),
  );
  return { isActive: appStateSource.isActive, values, unsubscribe };
};

const emitState = status =>
  emitNativeEvent('appStateDidChange', { app_state: status });

it.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
])('reads the initial state %s as active: %p', (status, expected) => {
  expect(watchAppState(status).isActive()).toBe(expected);
});

it('reports nothing for a permission prompt or the app switcher on iOS', () => {
  const { values } = watchAppState('active');
  ['inactive', 'active'].forEach(emitState);
  expect(values).toEqual([]);
});

it('reports leaving and returning once each, until unsubscribed', () => {
  const { isActive, values, unsubscribe } = watchAppState('active');
  ['inactive', 'background', 'inactive', 'active'].forEach(emitState);
  unsubscribe();
  emitState('background');
  expect(values).toEqual([false, true]);
  expect(isActive()).toBe(false);
});
