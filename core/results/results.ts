import type { LeagueState } from '../league/state';
import { athletesIn, type ListedAthlete } from '../reading/athletes';
import { averageOf, totalOf } from '../reading/average';
import { sideBySide } from '../reading/places';
import { roundTo, scorecardFrom, type Scorecard } from '../reading/scorecard';
import type { Setup } from '../reading/setup';
import { rangeOf } from '../reading/skills';
import { ageGroupsOf } from '../scoring/ageGroups';
import { byBib } from '../scoring/athleteOrder';
import { coachesOf, coachRatingsOf, type CoachRatings } from '../reading/coaches';
import { deviationsIn, leansOf } from './leans';
import { oppositeCoaches } from './opposite';

/** With the ratings as they were given, or after taking each coach's lean off them. */
export type Basis = 'plain' | 'evened';

export interface Standing {
  average: number | undefined;
  /** What ranks: the average or, on a points sheet, the total. */
  score: number | undefined;
  /** Within the age group. */
  rank?: number;
}

export interface AthleteResult extends Record<Basis, Standing> {
  athlete: ListedAthlete;
  card: Scorecard;
  byCoach: readonly CoachRatings[];
}

export interface GroupResults {
  /** Both are empty for the athletes who have no age group. */
  key: string;
  name: string;
  /** By plain rank, then by bib. */
  athletes: readonly AthleteResult[];
}

export interface CoachResult {
  athletes: number;
  /** In points of the tryout's scale. Above zero, they give higher numbers than everyone. */
  lean: number | undefined;
  isOpposite: boolean;
}

export interface Results {
  groups: readonly GroupResults[];
  /** By user id, those who have rated anyone. */
  coaches: ReadonlyMap<string, CoachResult>;
  leansMoveRanking: boolean;
  hasLeftOut: boolean;
  /** Whether an opposite coach's ratings still count. */
  hasOpposite: boolean;
}

/** Results are ranked and exported to this many decimals, so equal numbers in a file rank equal. */
export const DECIMALS = 2;

/** Leans matter from this share of the scale, once they move someone this share of their group. */
const LARGE_LEAN = 0.04;
const LARGE_MOVE = 0.05;

/** Best first, with those who have no value last. Equals keep their order. */
export function bestFirst<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number | undefined,
  lowIsBest: boolean,
): Item[] {
  const keyed = items.map((item) => {
    const value = valueOf(item);
    return { item, key: value === undefined ? Number.MAX_VALUE : lowIsBest ? value : -value };
  });
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

export function byRank(athletes: readonly AthleteResult[], basis: Basis): AthleteResult[] {
  return bestFirst(athletes, (result) => result[basis].rank, true);
}

/** Equal scores share a rank, and the next is passed over: 1, 2, 2, 4. */
function giveRanks(standings: readonly Standing[], { scale, tryout }: Setup): void {
  const rounded = ({ score }: Standing): number => roundTo(score!, DECIMALS);
  const scored = standings.filter(({ score }) => score !== undefined);
  bestFirst(scored, rounded, !!scale.lowIsBest && !tryout.total).forEach((standing, index, all) => {
    const above = all[index - 1];
    standing.rank = above && rounded(above) === rounded(standing) ? above.rank : index + 1;
  });
}

function standingOf({ scale, skills, tryout }: Setup, means: Scorecard['means']): Standing {
  const average = averageOf(scale, skills, means);
  return { average, score: tryout.total ? totalOf(skills, means)?.points : average };
}

function evenedMeans(
  card: Scorecard,
  byCoach: readonly CoachRatings[],
  leans: ReadonlyMap<string, number>,
): Scorecard['means'] {
  const means = [...card.worths];
  for (const { coach, counted } of byCoach) {
    const lean = leans.get(coach.userId) ?? 0;
    for (const { skill } of counted) {
      const { skillKind, range, index } = skill;
      if (skillKind !== 'rating' || !range) continue;
      means[index]! -= (lean * (range.best - range.worst)) / card.coachCounts[index]!;
    }
  }
  return means;
}

function hasLargeMove({ athletes }: GroupResults): boolean {
  const ranked = athletes.filter(({ plain }) => plain.rank);
  return ranked.some(
    ({ plain, evened }) => Math.abs(plain.rank! - evened.rank!) >= LARGE_MOVE * ranked.length,
  );
}

/** A tryout's athletes, ranked within each age group, and how its coaches rated. */
export function resultsOf(state: LeagueState, setup: Setup): Results {
  // Sums run in one order, so that every device gets the same numbers to the last digit.
  const members = coachesOf(state);
  const listed = athletesIn(state, setup.tryout).sort(byBib);
  const ungrouped = { key: '', name: '', athletes: listed.filter(({ ageGroup }) => !ageGroup) };
  const rated = [...ageGroupsOf(listed), ungrouped]
    .filter(({ athletes }) => athletes.length > 0)
    .map((group) => ({
      ...group,
      ratings: group.athletes.map(({ id }) => coachRatingsOf(state, setup, members, id)),
    }));
  const deviations = rated.map(({ ratings }) => deviationsIn(ratings));
  const leans = leansOf(deviations);

  const groups = rated.map(({ key, name, athletes, ratings }) => {
    const cards = sideBySide(
      setup,
      ratings.map((byCoach) => scorecardFrom(setup, byCoach)),
    );
    const results = athletes.map((athlete, index) => {
      const byCoach = ratings[index]!;
      const card = cards[index]!;
      const evened = standingOf(setup, evenedMeans(card, byCoach, leans));
      return { athlete, card, byCoach, plain: standingOf(setup, card.worths), evened };
    });
    for (const basis of ['plain', 'evened'] as const) {
      giveRanks(
        results.map((result) => result[basis]),
        setup,
      );
    }
    return { key, name, athletes: byRank(results, 'plain') };
  });

  const opposite = oppositeCoaches(deviations.flat(), leans);
  const { worst, best } = rangeOf(setup.scale);
  const coaches = new Map<string, CoachResult>();
  const given = rated
    .flatMap((group) => group.ratings.flat())
    .filter(({ ratings }) => ratings.length > 0);
  for (const { coach } of given) {
    const lean = leans.get(coach.userId);
    coaches.set(coach.userId, {
      athletes: (coaches.get(coach.userId)?.athletes ?? 0) + 1,
      lean: lean && lean * (best - worst),
      isOpposite: opposite.has(coach.userId),
    });
  }
  const hasLargeLean = [...leans.values()].some((lean) => Math.abs(lean) >= LARGE_LEAN);
  return {
    groups,
    coaches,
    leansMoveRanking: hasLargeLean && groups.some(hasLargeMove),
    hasLeftOut: given.some(({ ratings, counted }) => ratings !== counted),
    hasOpposite: given.some(({ coach, isLeftOut }) => !isLeftOut && opposite.has(coach.userId)),
  };
}
