import type { ListedAthlete } from '@/core/reading/athletes';
import { missedAStation, requiredEvents } from '@/core/results/coverage';
import { isExpected, type SortOrder } from '@/core/scoring/lineup';
import { afterPaint } from '@/sync/view/queries';
import { sorted, type ScoringState } from '../scoring/store/store';

export type Filter = 'mine' | 'unscored' | 'everyone' | 'missed' | 'absent';
export type Tab = Filter | 'results';

/** Whether a list counts every coach's ratings, and not mine alone. */
export const isEveryones = (filter: Filter): boolean =>
  filter === 'everyone' || filter === 'missed';

/** The tabs that have something to show. A list that was read while ratings load would be read twice. */
export function tabsOf(now: ScoringState, isLoading: boolean): { value: Tab; title: string }[] {
  const { view, setup, isPrivate } = now;
  const { status } = setup.tryout;
  const seesAll = status !== 'draft' && !isPrivate;
  const hasOthers = seesAll && view.members().length > 1;
  const results = { value: 'results', title: 'Results' } as const;
  return [
    seesAll && status === 'closed' && results,
    { value: 'mine', title: hasOthers ? 'Mine' : 'All' } as const,
    status !== 'draft' && ({ value: 'unscored', title: 'Unscored' } as const),
    hasOthers && ({ value: 'everyone', title: 'Everyone' } as const),
    seesAll && status === 'open' && results,
    !isLoading && !now.roster.every(isExpected) && ({ value: 'absent', title: 'Absent' } as const),
    seesAll &&
      requiredEvents(setup).length > 1 &&
      ({ value: 'missed', title: 'Missed a station' } as const),
  ].filter((tab) => !!tab);
}

/** The tryout's list at one moment. The counts are of my age group, whatever the filter. */
export interface Listing {
  rows: readonly ListedAthlete[];
  scored: number;
  /** Those who are not marked absent. */
  expected: number;
}

export const listingOf = afterPaint(
  (now: ScoringState, sort: SortOrder, filter: Filter): Listing => {
    const { view, setup, station, card } = now;
    const all: ListedAthlete[] = sorted(now, sort);
    const expected = all.filter(isExpected);
    const isScored = isEveryones(filter)
      ? ({ id }: ListedAthlete) => card(id).isRatedByAnyone
      : view.scoredByMe(setup, station.skills);
    const unscored = expected.filter((athlete) => !isScored(athlete));
    const absent = all.filter((athlete) => !isExpected(athlete));
    const plain = { mine: all, everyone: all, unscored, absent };
    return {
      rows: filter === 'missed' ? all.filter(missedAStation(setup, card)) : plain[filter],
      scored: expected.length - unscored.length,
      expected: expected.length,
    };
  },
);

/** True of a director who leaves the rating to the coaches. */
export const isOnlyWatching = afterPaint((now: ScoringState, isLoading: boolean) => {
  if (isLoading || now.view.role() !== 'owner') return false;
  const { view, roster, card, setup } = now;
  return (
    roster.some(({ id }) => card(id).isRatedByAnyone) &&
    !roster.some(view.scoredByMe(setup, setup.skills))
  );
});
