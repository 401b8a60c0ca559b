import NetInfo from '@react-native-community/netinfo';
import type { ConnectivitySource } from '../services/dependencies';
import { skipRepeatedValues } from './skip-repeated-values';

export const createConnectivitySource = (): ConnectivitySource => {
  // On iOS the library otherwise polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchConnectivity: listener => {
      const publishChange = skipRepeatedValues(listener);
      // `isConnected` is null while unknown, which must not show the offline note.
      return NetInfo.addEventListener(({ isConnected }) =>
        publishChange(isConnected !== false),
      );
    },
  };
};
