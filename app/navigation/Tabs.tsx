import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { LeaguesScreen } from '../leagues/LeaguesScreen';
import { ScoreScreen } from '../scoring/ScoreScreen';
import { lazyScreen } from './lazyScreen';
import type { LeaguesRoutes, TabRoutes } from './routes';
import { navigatorProps } from './shared';

const LeagueScreen = lazyScreen(async () => (await import('../leagues/LeagueScreen')).LeagueScreen);
const AthletesScreen = lazyScreen(
  async () => (await import('../athletes/AthletesScreen')).AthletesScreen,
);
const CoachesScreen = lazyScreen(
  async () => (await import('../coaches/CoachesScreen')).CoachesScreen,
);
const TryoutScreen = lazyScreen(async () => (await import('../tryout/TryoutScreen')).TryoutScreen);
const AccountScreen = lazyScreen(
  async () => (await import('../account/AccountScreen')).AccountScreen,
);

const Lists = createNativeStackNavigator<LeaguesRoutes>();
const Bar = createBottomTabNavigator<TabRoutes>();
const ICONS = { LeaguesTab: 'shield', Score: 'target', Account: 'user' } as const;

function LeaguesTab(): ReactElement {
  return (
    <Lists.Navigator {...navigatorProps}>
      <Lists.Screen name="Leagues" component={LeaguesScreen} />
      <Lists.Screen name="League" component={LeagueScreen} />
      <Lists.Screen name="Athletes" component={AthletesScreen} />
      <Lists.Screen name="Coaches" component={CoachesScreen} />
      <Lists.Screen name="Tryout" component={TryoutScreen} />
    </Lists.Navigator>
  );
}

export function Tabs(): ReactElement {
  return (
    <Bar.Navigator
      {...navigatorProps}
      tabBar={(bar) => <FloatingTabBar {...bar} icons={ICONS} crowdedRoute="Score" />}
    >
      <Bar.Screen name="LeaguesTab" component={LeaguesTab} options={{ title: 'Leagues' }} />
      <Bar.Screen name="Score" component={ScoreScreen} />
      <Bar.Screen name="Account" component={AccountScreen} />
    </Bar.Navigator>
  );
}
