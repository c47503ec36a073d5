import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { PlacedSkill } from '@/core/reading/setup';
import { whyNotOpen } from '@/core/rules/closing';
import { isDue } from '@/core/scoring/lineup';
import { isScored } from '@/core/scoring/station';
import { usePreference } from '@/hooks/usePreference';
import type { Preferences } from '@/sync/preferences';
import type { LeagueView } from '@/sync/view/leagueView';
import { afterPaint } from '@/sync/view/queries';
import { scoredWords } from '../words';
import { createScoringStore, type ScoringState, type ScoringStore } from './store';

// Keyed on the view, so that a store goes when its league or its user does.
const stores = new WeakMap<LeagueView, Map<string, ScoringStore>>();

function storeFor(view: LeagueView, tryoutId: string, preferences: Preferences): ScoringStore {
  const ofLeague = stores.get(view) ?? new Map<string, ScoringStore>();
  const store = ofLeague.get(tryoutId) ?? createScoringStore(view, tryoutId, preferences);
  stores.set(view, ofLeague.set(tryoutId, store));
  return store;
}

/** The one store that a tryout's screens share. The tryout must exist. */
export function useScoringStore(view: LeagueView, tryoutId: string): ScoringStore {
  return storeFor(view, tryoutId, useClient().preferences);
}

/** The set-up to show beside figures across athletes, since it holds still when they do. */
export const heldSetup = afterPaint(({ setup }: ScoringState) => setup);

/** How many of the lineup I have rated: on one skill, or on any of my station. */
export const scoredSoFar = afterPaint((now: ScoringState, skill?: PlacedSkill) => {
  const athletes = now.lineup.athletes.filter((athlete) => isDue(now.lineup, athlete));
  const skills = skill ? [skill] : now.station.skills;
  const scored = athletes.filter(({ id }) => isScored(now.card(id), skills));
  return scoredWords(scored.length, athletes.length);
});

export interface TryoutAddress {
  leagueId: string;
  tryoutId: string;
}

/** The tryout that the Score tab opens. */
export function useLastTryout(): ReturnType<typeof usePreference<TryoutAddress>> {
  return usePreference<TryoutAddress>('scoring/last');
}

/** Returns a check for what leads up to a rating without making one. A toast says why it failed. */
export function useRequireOpen(scoring: ScoringStore): () => boolean {
  const toast = useToast();
  return () => {
    const notOpen = whyNotOpen(scoring.now.setup.tryout);
    if (notOpen) toast(notOpen.message, 'error');
    return !notOpen;
  };
}
