import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { AuthRoutes, RootRoutes } from '../navigation/routes';
import { authScreens, formScreens, listScreens } from './screens';
import type { AnyScreens } from './stacks';

// Addresses are for the browser's reload and Back. All begin with /app, clear of the API's paths.
const shared = { enabled: Platform.OS === 'web', prefixes: [] };

function pathsOf(screens: AnyScreens): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, [path]]) => [name, path]));
}

export const signedOutLinking: LinkingOptions<AuthRoutes> = {
  ...shared,
  config: {
    path: 'app',
    initialRouteName: 'SignIn',
    screens: pathsOf(authScreens),
  },
};

export const signedInLinking: LinkingOptions<RootRoutes> = {
  ...shared,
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
