import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useClient } from '@/context/session';
import type { PlacedSkill } from '@/core/reading/setup';
import { isScored } from '@/core/scoring/station';
import { tick } from '@/device/haptics';
import { usePreference } from '@/hooks/usePreference';
import { useSubmit } from '@/hooks/useSubmit';
import type { Preferences } from '@/sync/preferences';
import type { LeagueView } from '@/sync/view/leagueView';
import { scoredWords } from '../words';
import { toggle } from './ratings';
import { createScoringStore, type Figures, type ScoringStore } from './store';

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

/**
 * For whatever is worked out across athletes, such as counts and ranks. The figures change after a
 * rating has been painted, and hold still while the screen is out of sight.
 */
export function useFigures(scoring: ScoringStore): Figures {
  const isFocused = useIsFocused();
  const held = useMemo(
    () => (isFocused ? undefined : scoring.getState().figures),
    [scoring, isFocused],
  );
  return useStore(scoring, ({ figures }) => held ?? figures);
}

/** How many of the lineup I have rated: on one skill, or on any of my station. */
export function useScoredWords(scoring: ScoringStore, skill?: PlacedSkill): string {
  const { athletes } = useStore(scoring, (now) => now.lineup);
  const { card, station } = useFigures(scoring);
  const skills = skill ? [skill] : station.skills;
  const scored = athletes.filter(({ id }) => isScored(card(id), skills));
  return scoredWords(scored.length, athletes.length);
}

export interface TryoutAddress {
  leagueId: string;
  tryoutId: string;
}

/** The tryout that the Score tab opens. */
export function useLastTryout(): ReturnType<typeof usePreference<TryoutAddress>> {
  return usePreference<TryoutAddress>('scoring/last');
}

/** What a skill's chips do, for one athlete or else for whoever is up at the moment of the press. */
export function useChoose(
  scoring: ScoringStore,
  skillId: string,
  athleteId?: string,
): (value: number) => void {
  const submit = useSubmit(scoring.view.id);
  return (value) => {
    const athlete = athleteId ? scoring.view.athlete(athleteId) : scoring.getState().athlete;
    if (athlete && toggle(scoring, submit, athlete, skillId, value)) tick();
  };
}
