import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { AboveTabBar } from '@/components/ui/Screen';
import { ScoreScreen } from '../scoring/ScoreScreen';
import { lazyScreen } from '../navigation/lazyScreen';
import type { TabRoutes } from '../navigation/routes';
import { listScreens } from './screens';
import { navigatorProps, stackOf } from './stacks';

// Off by default in a browser, where hidden tabs would then stay in reach of the keyboard.
if (!screensEnabled()) enableScreens();

const AccountScreen = lazyScreen(
  async () => (await import('../account/AccountScreen')).AccountScreen,
);

const LeaguesTab = stackOf(listScreens);
const Bar = createBottomTabNavigator<TabRoutes>();
const ICONS = { LeaguesTab: 'shield', Score: 'target', Account: 'user' } as const;

export function Tabs(): ReactElement {
  return (
    <AboveTabBar value>
      <Bar.Navigator
        {...navigatorProps}
        tabBar={(bar) => <FloatingTabBar {...bar} icons={ICONS} crowdedRoute="Score" />}
      >
        <Bar.Screen name="LeaguesTab" component={LeaguesTab} options={{ title: 'Leagues' }} />
        <Bar.Screen name="Score" component={ScoreScreen} />
        <Bar.Screen name="Account" component={AccountScreen} />
      </Bar.Navigator>
    </AboveTabBar>
  );
}
