import type { LeagueState } from '@/core/league/state';
import { rankedFrom, resultsOf, type Results } from '@/core/results/results';
import { useAnswer } from '@/hooks/useAnswer';
import { ratingsStatusOf, useRatings } from '@/hooks/useLeague';
import type { RatingsStatus } from '@/sync/copy/tryoutParts';
import type { LeagueView } from '@/sync/view/leagueView';
import { afterPaint } from '@/sync/view/queries';

/** Why this device has only some of the ratings, and so shows no rank and exports only its own. */
export type Lack = Exclude<RatingsStatus, 'whole'> | 'private';

function lackIn(state: LeagueState, view: LeagueView, ...tryoutIds: string[]): Lack | undefined {
  const isPrivate = tryoutIds.some((id) => state.get('tryout', id)?.ownRatingsOnly);
  if (isPrivate && view.role() !== 'owner') return 'private';
  const status = ratingsStatusOf(view, tryoutIds);
  return status === 'whole' ? undefined : status;
}

/** Loads or fetches the ratings of these tryouts, and says why any are missing. */
export function useLack(view: LeagueView, ...tryoutIds: string[]): Lack | undefined {
  useRatings(view, ...tryoutIds);
  return useAnswer(view, lackIn, view, ...tryoutIds);
}

export function sourcesOf(state: LeagueState, tryoutId: string): string[] {
  const tryout = state.get('tryout', tryoutId);
  return tryout ? rankedFrom(state, tryout) : [];
}

const resultsIn = afterPaint((state: LeagueState, view: LeagueView, tryoutId: string) => {
  const setup = view.setup(tryoutId);
  if (!setup) return 'absent';
  return (
    view.queries.ask(lackIn, view, ...sourcesOf(state, tryoutId)) ?? resultsOf(state, setup, view)
  );
});

/** They are worked out only while a screen in sight shows them, so rating never pays for them. */
export function useResults(view: LeagueView, tryoutId: string): Results | Lack {
  useRatings(view, ...useAnswer(view, sourcesOf, tryoutId));
  return useAnswer(view, resultsIn, view, tryoutId);
}

export const isLack = (results: Results | Lack): results is Lack => typeof results === 'string';
