import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../stylesheets/theme';
import { EventMapScreen } from './event-map/EventMapScreen';
import { EventFormScreen } from './events/EventFormScreen';
import { FindFormScreen } from './finds/FindFormScreen';
import { LandDetailScreen } from './lands/LandDetailScreen';
import { LandFormScreen } from './lands/LandFormScreen';
import { LandsScreen } from './lands/LandsScreen';
import { FindsScreen } from './finds/FindsScreen';
import { TrimPassScreen } from './passes/trim/TrimPassScreen';
import { FindPositionScreen } from './finds/FindPositionScreen';
import { GpxImportScreen } from './exchange/GpxImportScreen';
import { LandMapScreen } from './land-map/LandMapScreen';
import { BoundaryEditorScreen } from './boundary/BoundaryEditorScreen';
import type { RouteParams } from './navigation';
import { SettingsScreen } from './settings/SettingsScreen';
import type { InitialNavigationState } from './startup/initial-navigation-state';
import { EventSummaryScreen } from './summary/EventSummaryScreen';

const Stack = createNativeStackNavigator<RouteParams>();

export const AppNavigator = ({
  initialState,
}: {
  initialState: InitialNavigationState;
}): ReactElement => {
  const { t } = useTranslation();
  const { background } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer initialState={initialState} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          title: t('appName'),
          headerShown: false,
          // On iOS a drag across a map would otherwise go back.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Lands" component={LandsScreen} />
        <Stack.Screen name="LandDetail" component={LandDetailScreen} />
        <Stack.Screen name="LandForm" component={LandFormScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Screen name="EventMap" component={EventMapScreen} />
        <Stack.Screen name="EventSummary" component={EventSummaryScreen} />
        <Stack.Screen name="FindForm" component={FindFormScreen} />
        <Stack.Screen name="Finds" component={FindsScreen} />
        <Stack.Screen
          name="TrimPass"
          component={TrimPassScreen}
          // The slider starts inside the edge-swipe zone of iOS.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="FindPosition" component={FindPositionScreen} />
        <Stack.Screen name="GpxImport" component={GpxImportScreen} />
        <Stack.Screen name="LandMap" component={LandMapScreen} />
        <Stack.Screen name="BoundaryEditor" component={BoundaryEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
