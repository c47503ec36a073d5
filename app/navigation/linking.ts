import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { AuthRoutes, RootRoutes } from './routes';

// Addresses are for the browser's reload and Back. All begin with /app, clear of the API's paths.
const shared = { enabled: Platform.OS === 'web', prefixes: [] };

export const signedOutLinking: LinkingOptions<AuthRoutes> = {
  ...shared,
  config: {
    path: 'app',
    initialRouteName: 'SignIn',
    screens: {
      SignIn: 'sign-in',
      CreateAccount: 'create-account',
      ResetPassword: 'reset-password',
    },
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
            screens: {
              Leagues: 'leagues',
              League: 'leagues/:leagueId',
              Athletes: 'leagues/:leagueId/athletes',
              Coaches: 'leagues/:leagueId/coaches',
              Tryout: 'leagues/:leagueId/tryouts/:tryoutId',
            },
          },
          Score: 'score',
          Account: 'account',
        },
      },
      LeagueForm: 'league-form',
      Join: 'join',
      AthleteForm: 'leagues/:leagueId/athlete-form',
      Import: 'leagues/:leagueId/import',
      TryoutEditor: 'leagues/:leagueId/tryout-editor',
      Export: 'leagues/:leagueId/tryouts/:tryoutId/export',
      NotSaved: 'not-saved',
    },
  },
};
