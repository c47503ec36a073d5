import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { ScoreScreen } from '../scoring/ScoreScreen';
import { lazyScreen } from '../navigation/lazyScreen';
import type { TabRoutes } from '../navigation/routes';
import { listScreens } from './screens';
import { navigatorProps, stackOf } from './stacks';

const AccountScreen = lazyScreen(
  async () => (await import('../account/AccountScreen')).AccountScreen,
);

const LeaguesTab = stackOf(listScreens);
const Bar = createBottomTabNavigator<TabRoutes>();
const ICONS = { LeaguesTab: 'shield', Score: 'target', Account: 'user' } as const;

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
