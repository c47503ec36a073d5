import { useSyncExternalStore } from 'react';
import type { LeagueRow } from '@/core/league/rows';
import type { LeagueView } from '@/sync/view/leagueView';
import { useClientValue } from './useClientValue';

export interface OpenLeague {
  view: LeagueView;
  league: LeagueRow;
  isOwner: boolean;
}

/** A league that I belong to, or `undefined` if it has not arrived or is gone. */
export function useLeague(leagueId: string): OpenLeague | undefined {
  const view = useClientValue((client) => client.league(leagueId));
  const league = useClientValue(() => view?.league());
  const role = useClientValue(() => view?.role());
  return view && league && role && { view, league, isOwner: role === 'owner' };
}

/** Reads from a league, as in `useViewValue(view, (v) => v.athletes())`, and redraws with it. */
export function useViewValue<Value>(view: LeagueView, read: (view: LeagueView) => Value): Value {
  return useSyncExternalStore(view.changed.subscribe, () => read(view));
}
