import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppNavigator } from './components';
import { AppContext } from './components/app/app-context';
import type { PlatformComponents } from './components/app/app-context';
import { DialogProvider } from './components/generic/DialogProvider';
import { DoubleTapBoundary } from './components/generic/DoubleTapBoundary';
import { QueryProvider } from './components/app/QueryProvider';
import { FailureScreen } from './components/startup/FailureScreen';
import { getInitialNavigationState } from './components/startup/initial-navigation-state';
import type { InitialNavigationState } from './components/startup/initial-navigation-state';
import { LaunchScreen } from './components/startup/LaunchScreen';
import type { Services } from './services/types';
import { i18n } from './translation';

type Props = PlatformComponents & { loadServices: () => Promise<Services> };

const AppContent = ({
  loadServices,
  ProviderMap,
  DatePicker,
}: Props): ReactElement => {
  const { showBoundary } = useErrorBoundary();
  const [startup, setStartup] = useState<{
    services: Services;
    initialState: InitialNavigationState;
  } | null>(null);

  useEffect(() => {
    loadServices()
      .then(async services =>
        setStartup({
          services,
          initialState: await getInitialNavigationState(services),
        }),
      )
      .catch(showBoundary);
  }, [loadServices, showBoundary]);

  const context = useMemo(
    () => startup && { services: startup.services, ProviderMap, DatePicker },
    [DatePicker, ProviderMap, startup],
  );

  return startup ? (
    <AppContext value={context}>
      <QueryProvider>
        <DialogProvider>
          <AppNavigator initialState={startup.initialState} />
        </DialogProvider>
      </QueryProvider>
    </AppContext>
  ) : (
    <LaunchScreen />
  );
};

/** The services live outside React, so Retry after a render error leaves a recording running. */
export const App = (props: Props): ReactElement => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <StatusBar barStyle="light-content" />
        <DoubleTapBoundary>
          <ErrorBoundary FallbackComponent={FailureScreen}>
            <AppContent {...props} />
          </ErrorBoundary>
        </DoubleTapBoundary>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
