import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Timing } from '@/components/measure/Stopwatch';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { PlacedSkill } from '@/core/reading/setup';
import { whyNotOpen } from '@/core/rules/closing';
import { isExpected } from '@/core/scoring/lineup';
import { isScored } from '@/core/scoring/station';
import { usePreference } from '@/hooks/usePreference';
import type { Preferences } from '@/sync/preferences';
import type { LeagueView } from '@/sync/view/leagueView';
import { scoredWords } from '../words';
import { pressedFor } from './place';
import { createScoringStore, type Figures, type ScoringStore, type Whose } from './store';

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
  const athletes = useStore(scoring, (now) => now.lineup).athletes.filter(isExpected);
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

/** Returns a check for what leads up to a rating without making one. A toast says why it failed. */
export function useRequireOpen(scoring: ScoringStore): () => boolean {
  const toast = useToast();
  return () => {
    const notOpen = whyNotOpen(scoring.getState().setup.tryout);
    if (notOpen) toast(notOpen.message, 'error');
    return !notOpen;
  };
}

/** An athlete's stopwatch for a skill, which the device remembers. Several can run at once. */
export function useTiming(scoring: ScoringStore, skillId: string, whose: Whose): Timing {
  const [running, setRunning] = usePreference<{ id: string; at: number }[]>(
    `stopwatches/${scoring.tryoutId}/${skillId}`,
  );
  const requireOpen = useRequireOpen(scoring);
  const theirs = useStore(scoring, (now) =>
    running?.find(({ id }) => now.find(id)?.id === whose(now)?.id),
  );
  return {
    startedAt: theirs?.at,
    setStartedAt(at) {
      const others = running?.filter((watch) => watch !== theirs) ?? [];
      const athlete = pressedFor(scoring, whose);
      if (at === undefined) setRunning(others.length > 0 ? others : undefined);
      else if (athlete && requireOpen()) setRunning([...others, { id: athlete.id, at }]);
    },
  };
}
