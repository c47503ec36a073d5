import type { AthleteRow } from '@/core/league/rows';
import type { Scorecard } from '@/core/reading/scorecard';
import type { PlacedSkill } from '@/core/reading/setup';
import type { SortOrder } from '@/core/scoring/lineup';
import { isScored } from '@/core/scoring/station';
import { sorted, type Figures } from '../scoring/store/store';

export const FILTERS = [
  { value: 'all', title: 'All' },
  { value: 'unscored', title: 'Unscored' },
  { value: 'unseen', title: 'Rated by nobody' },
] as const;

export type Filter = (typeof FILTERS)[number]['value'];

export interface Listed {
  athlete: AthleteRow;
  card: Scorecard;
}

/** The tryout's list at one moment. */
export interface Listing {
  rows: readonly Listed[];
  skills: readonly PlacedSkill[];
  /** Of my age group, whatever the filter. */
  scored: number;
  total: number;
}

export function listingOf(figures: Figures, sort: SortOrder, filter: Filter): Listing {
  const { skills } = figures.station;
  const everyone = sorted(figures, sort).map((athlete) => ({
    athlete,
    card: figures.card(athlete.id),
  }));
  const unscored = everyone.filter(({ card }) => !isScored(card, skills));
  const rows = {
    all: everyone,
    unscored,
    unseen: unscored.filter(({ card }) => !card.isRatedByAnyone),
  }[filter];
  return { rows, skills, scored: everyone.length - unscored.length, total: everyone.length };
}
