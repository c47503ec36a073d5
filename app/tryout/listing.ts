import type { TryoutStatus } from '@/core/league/rows';
import type { ListedAthlete } from '@/core/reading/athletes';
import { missedAStation } from '@/core/results/coverage';
import type { SortOrder } from '@/core/scoring/lineup';
import { isScored } from '@/core/scoring/station';
import { afterPaint } from '@/sync/view/queries';
import { sorted, type ScoringState } from '../scoring/store/store';

export type Filter = 'all' | 'unscored' | 'missed';
export type Tab = Filter | 'results';

/** Whose ratings the list counts. */
export type RatedBy = 'mine' | 'everyone';

const ALL = { value: 'all', title: 'All' } as const;
const UNSCORED = { value: 'unscored', title: 'Unscored' } as const;
const MISSED = { value: 'missed', title: 'Missed a station' } as const;
const RESULTS = { value: 'results', title: 'Results' } as const;

/** A tryout opens on the first. */
export const TABS: Record<TryoutStatus, readonly { value: Tab; title: string }[]> = {
  draft: [ALL, UNSCORED],
  open: [ALL, UNSCORED, MISSED, RESULTS],
  closed: [RESULTS, ALL, UNSCORED, MISSED],
};

/** The tryout's list at one moment. The counts are of my age group, whatever the filter. */
export interface Listing {
  rows: readonly ListedAthlete[];
  scored: number;
  /** Those who are not marked absent. */
  expected: number;
  absent: number;
}

export const listingOf = afterPaint(
  (now: ScoringState, sort: SortOrder, filter: Filter, whose: RatedBy): Listing => {
    const { setup, station, card } = now;
    const all: ListedAthlete[] = sorted(now, sort);
    const expected = all.filter(({ attendance }) => attendance !== 'absent');
    const unscored = expected.filter(({ id }) =>
      whose === 'mine' ? !isScored(card(id), station.skills) : !card(id).isRatedByAnyone,
    );
    const shown =
      filter === 'missed' ? all.filter(missedAStation(setup, card)) : { all, unscored }[filter];
    return {
      rows: shown,
      scored: expected.length - unscored.length,
      expected: expected.length,
      absent: all.length - expected.length,
    };
  },
);

/** True of a director who leaves the rating to the coaches. */
export const isOnlyWatching = afterPaint(
  ({ roster, card, setup }: ScoringState) =>
    roster.some(({ id }) => card(id).isRatedByAnyone) &&
    !roster.some(({ id }) => isScored(card(id), setup.skills)),
);
