import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSyncToasts } from '../shell/useSyncToasts';
import { lazyScreen } from './lazyScreen';
import { signedInLinking } from './linking';
import type { RootRoutes } from './routes';
import { containerProps, navigatorProps } from './shared';
import { Tabs } from './Tabs';

const LeagueFormScreen = lazyScreen(
  async () => (await import('../leagues/LeagueFormScreen')).LeagueFormScreen,
);
const JoinScreen = lazyScreen(async () => (await import('../leagues/JoinScreen')).JoinScreen);
const AthleteFormScreen = lazyScreen(
  async () => (await import('../athletes/AthleteFormScreen')).AthleteFormScreen,
);
const ImportScreen = lazyScreen(async () => (await import('../import/ImportScreen')).ImportScreen);
const TryoutEditorScreen = lazyScreen(
  async () => (await import('../editor/TryoutEditorScreen')).TryoutEditorScreen,
);
const ExportScreen = lazyScreen(async () => (await import('../export/ExportScreen')).ExportScreen);
const NotSavedScreen = lazyScreen(
  async () => (await import('../notSaved/NotSavedScreen')).NotSavedScreen,
);

const Stack = createNativeStackNavigator<RootRoutes>();

export function SignedIn(): ReactElement {
  useSyncToasts();
  return (
    <NavigationContainer {...containerProps} linking={signedInLinking}>
      <Stack.Navigator {...navigatorProps}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="LeagueForm" component={LeagueFormScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="AthleteForm" component={AthleteFormScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="TryoutEditor" component={TryoutEditorScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="NotSaved" component={NotSavedScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
