import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { FunctionComponent } from 'react';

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
  Deleted: InLeague;
};

export type TabRoutes = {
  LeaguesTab: NavigatorScreenParams<LeaguesRoutes>;
  Score: undefined;
  Account: undefined;
};

/** The forms, which cover the tab bar. Without the id of what to edit, a form creates it. */
export type FormRoutes = {
  LeagueForm: Partial<InLeague> | undefined;
  Join: { code?: string } | undefined;
  AthleteForm: InLeague & { athleteId?: string };
  Import: InLeague;
  TryoutEditor: InLeague & { tryoutId?: string };
  Export: InTryout;
  NotSaved: undefined;
  CheckIn: InTryout;
  TryoutList: InTryout;
};

export type RootRoutes = FormRoutes & { Tabs: NavigatorScreenParams<TabRoutes> };

type Routes = AuthRoutes & LeaguesRoutes & TabRoutes & RootRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** Each route's address in a browser, and its screen. */
export type Screens<Group> = {
  [Name in keyof Group & keyof Routes]: [path: string, FunctionComponent<ScreenProps<Name>>];
};

declare global {
  namespace ReactNavigation {
    // An action bubbles up from any screen, so each may name its own routes and those above it.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
