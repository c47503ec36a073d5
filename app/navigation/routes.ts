import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

interface InLeague {
  leagueId: string;
}

interface InTryout extends InLeague {
  tryoutId: string;
}

export type AuthRoutes = {
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: undefined;
};

/** The lists, which keep the tab bar. */
export type LeaguesRoutes = {
  Leagues: undefined;
  League: InLeague;
  Athletes: InLeague;
  Coaches: InLeague;
  Tryout: InTryout;
};

export type TabRoutes = {
  LeaguesTab: NavigatorScreenParams<LeaguesRoutes>;
  Score: undefined;
  Account: undefined;
};

/** The forms, which cover the tab bar. Without the id of what to edit, a form creates it. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  LeagueForm: Partial<InLeague> | undefined;
  Join: undefined;
  AthleteForm: InLeague & { athleteId?: string };
  Import: InLeague;
  TryoutEditor: InLeague & { tryoutId?: string };
  Export: InTryout;
  NotSaved: undefined;
};

type Routes = AuthRoutes & LeaguesRoutes & TabRoutes & RootRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

declare global {
  namespace ReactNavigation {
    // An action bubbles up from any screen, so each may name its own routes and those above it.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
