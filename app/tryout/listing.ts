import type { AthleteRow } from '@/core/league/rows';
import type { Scorecard } from '@/core/reading/scorecard';
import type { PlacedSkill } from '@/core/reading/setup';
import { isScored } from '@/core/scoring/station';
import type { ScorePad } from '../scoring/pad/scorePad';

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

export function listingOf(pad: ScorePad, filter: Filter): Listing {
  const { skills } = pad.station();
  const everyone = pad.sorted().map((athlete) => ({ athlete, card: pad.card(athlete.id) }));
  const unscored = everyone.filter(({ card }) => !isScored(card, skills));
  const rows = {
    all: everyone,
    unscored,
    unseen: unscored.filter(({ card }) => !card.isRatedByAnyone),
  }[filter];
  return { rows, skills, scored: everyone.length - unscored.length, total: everyone.length };
}
