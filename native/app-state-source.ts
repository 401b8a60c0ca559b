import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { AppStateSource } from '../services/dependencies';
import { skipRepeatedValues } from './skip-repeated-values';

// iOS is `inactive` under a permission prompt, Control Center or the app switcher. The app is
// still on screen then, and a foreground-only recording must continue.
const isInForeground = (status: AppStateStatus): boolean =>
  status !== 'background';

const isActive = (): boolean => isInForeground(AppState.currentState);

export const appStateSource: AppStateSource = {
  isActive,
  watchAppState: listener => {
    const publishChange = skipRepeatedValues(listener, isActive());
    const subscription = AppState.addEventListener('change', status =>
      publishChange(isInForeground(status)),
    );
    return () => subscription.remove();
  },
};
