import { useEffect } from 'react';
import { useClient } from '@/context/session';
import type { LeagueRow } from '@/core/league/rows';
import type { Client } from '@/sync/client';
import type { RatingsStatus } from '@/sync/copy/tryoutParts';
import type { LeagueView } from '@/sync/view/leagueView';
import { useAnswer } from './useAnswer';

export interface OpenLeague {
  view: LeagueView;
  league: LeagueRow;
  isOwner: boolean;
}

function openLeague(client: Client, leagueId: string): OpenLeague | undefined {
  const view = client.league(leagueId);
  const [league, role] = [view?.league(), view?.role()];
  return view && league && role && { view, league, isOwner: role === 'owner' };
}

/** A league that I belong to, or `undefined` if it has not arrived or is gone. */
export function useLeague(leagueId: string): OpenLeague | undefined {
  return useAnswer(useClient(), openLeague, leagueId);
}

const WORST_FIRST = ['absent', 'arriving', 'loading'] as const;

/** How the least complete of these tryouts stands. */
export function ratingsStatusOf(view: LeagueView, tryoutIds: readonly string[]): RatingsStatus {
  const statuses = tryoutIds.map((id) => view.copy.ratingsOf(id));
  return WORST_FIRST.find((status) => statuses.includes(status)) ?? 'whole';
}

/** Loads or fetches the ratings of these tryouts, and says how they stand. */
export function useRatings(view: LeagueView, ...tryoutIds: string[]): RatingsStatus {
  const key = tryoutIds.join();
  useEffect(() => {
    for (const id of key ? key.split(',') : []) void view.copy.open(id);
  }, [view, key]);
  return useAnswer(view, () => ratingsStatusOf(view, tryoutIds));
}

/** Loads the ratings that this device has of these tryouts, and says whether that is all of them. */
export function useStoredRatings(view: LeagueView, tryoutIds: readonly string[]): boolean {
  const stored = useAnswer(view, () =>
    tryoutIds.filter((id) => view.copy.ratingsOf(id) !== 'absent'),
  );
  return useRatings(view, ...stored) === 'whole' && stored.length === tryoutIds.length;
}
