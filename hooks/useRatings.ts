import { useEffect } from 'react';
import type { RatingsStatus } from '@/sync/copy/status';
import type { LeagueView } from '@/sync/view/leagueView';
import { useViewValue } from './useLeague';

const WORST_FIRST = ['absent', 'arriving', 'loading'] as const;

/** Loads or fetches the ratings of these tryouts, and says how the least complete one stands. */
export function useRatings(view: LeagueView, ...tryoutIds: string[]): RatingsStatus {
  const key = tryoutIds.join();
  useEffect(() => {
    for (const id of key ? key.split(',') : []) void view.copy.open(id);
  }, [view, key]);
  return useViewValue(
    view,
    ({ copy }) =>
      WORST_FIRST.find((status) => tryoutIds.some((id) => copy.ratingsOf(id) === status)) ??
      'whole',
  );
}
