import { LeaguesScreen } from '../leagues/LeaguesScreen';
import { lazyScreen } from '../navigation/lazyScreen';
import type { FormRoutes, LeaguesRoutes, Screens } from '../navigation/routes';

// To add a screen, give its params in routes.ts, and its address and code here.

export const listScreens: Screens<LeaguesRoutes> = {
  Leagues: ['leagues', LeaguesScreen],
  League: [
    'leagues/:leagueId',
    lazyScreen(async () => (await import('../leagues/LeagueScreen')).LeagueScreen),
  ],
  Athletes: [
    'leagues/:leagueId/athletes',
    lazyScreen(async () => (await import('../athletes/AthletesScreen')).AthletesScreen),
  ],
  Coaches: [
    'leagues/:leagueId/coaches',
    lazyScreen(async () => (await import('../coaches/CoachesScreen')).CoachesScreen),
  ],
  Tryout: [
    'leagues/:leagueId/tryouts/:tryoutId',
    lazyScreen(async () => (await import('../tryout/TryoutScreen')).TryoutScreen),
  ],
  Deleted: [
    'leagues/:leagueId/deleted',
    lazyScreen(async () => (await import('../deleted/DeletedScreen')).DeletedScreen),
  ],
};

export const formScreens: Screens<FormRoutes> = {
  LeagueForm: [
    'league-form',
    lazyScreen(async () => (await import('../leagues/LeagueFormScreen')).LeagueFormScreen),
  ],
  Join: ['join', lazyScreen(async () => (await import('../leagues/JoinScreen')).JoinScreen)],
  AthleteForm: [
    'leagues/:leagueId/athlete-form',
    lazyScreen(async () => (await import('../athletes/AthleteFormScreen')).AthleteFormScreen),
  ],
  Import: [
    'leagues/:leagueId/import',
    lazyScreen(async () => (await import('../import/ImportScreen')).ImportScreen),
  ],
  TryoutEditor: [
    'leagues/:leagueId/tryout-editor',
    lazyScreen(async () => (await import('../editor/TryoutEditorScreen')).TryoutEditorScreen),
  ],
  Export: [
    'leagues/:leagueId/tryouts/:tryoutId/export',
    lazyScreen(async () => (await import('../export/ExportScreen')).ExportScreen),
  ],
  NotSaved: [
    'not-saved',
    lazyScreen(async () => (await import('../notSaved/NotSavedScreen')).NotSavedScreen),
  ],
  CheckIn: [
    'leagues/:leagueId/tryouts/:tryoutId/check-in',
    lazyScreen(async () => (await import('../checkIn/CheckInScreen')).CheckInScreen),
  ],
  TryoutList: [
    'leagues/:leagueId/tryouts/:tryoutId/list',
    lazyScreen(async () => (await import('../checkIn/TryoutListScreen')).TryoutListScreen),
  ],
};
