import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDependencies } from './native';
import { GoogleMap } from './native/map/GoogleMap';
import { NativeDatePicker } from './native/NativeDatePicker';
import { createServiceLoader } from './services';

// Outside React, because Android can recreate the root view during a recording.
const loadServices = createServiceLoader(createNativeDependencies());

/** `hasMapsKey` is an initial prop from MainActivity.kt or AppDelegate.swift. */
const Root = ({ hasMapsKey }) => (
  <App
    loadServices={loadServices}
    ProviderMap={hasMapsKey ? GoogleMap : null}
    DatePicker={NativeDatePicker}
  />
);

AppRegistry.registerComponent(appName, () => Root);
