import type { Dependencies } from '../../services/dependencies';
import { openBrowserDatabase } from './browser-database';
import {
  browserPhotoPicker,
  createBrowserPhotoStorage,
} from './browser-photos';
import { controlStore } from './controls';
import { createBrowserFiles } from './files';
import { createDeviceClock, createSimulatedClock } from './simulated-clock';
import {
  appStateSource,
  connectivitySource,
  headingSource,
  permissionClient,
  vibrator,
  wakeLock,
} from './simulated-device';
import { createSimulatedLocationSource } from './simulated-location';

export const createBrowserDependencies = async (): Promise<Dependencies> => {
  if (
    new URLSearchParams(window.location.search).get('location') === 'browser'
  ) {
    controlStore.setState({ locationSource: 'browser' });
  }
  const clock = createSimulatedClock();
  return {
    openDatabase: openBrowserDatabase,
    locationSource: createSimulatedLocationSource(clock),
    headingSource,
    permissionClient,
    photoPicker: browserPhotoPicker,
    photoStorage: await createBrowserPhotoStorage(),
    files: createBrowserFiles(),
    connectivitySource,
    appStateSource,
    clock: createDeviceClock(clock),
    wakeLock,
    vibrator,
  };
};
