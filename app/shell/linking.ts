import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '../navigation/routes';
import { formScreens, listScreens } from './screens';
import { addresses, pathsOf } from './stacks';

export const signedInLinking: LinkingOptions<RootRoutes> = {
  ...addresses,
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          LeaguesTab: {
            initialRouteName: 'Leagues' as never,
            screens: pathsOf(listScreens),
          },
          Score: 'score',
          Account: 'account',
        },
      },
      ...pathsOf(formScreens),
    },
  },
};
