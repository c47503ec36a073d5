import type { TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { athletesIn, type ListedAthlete } from '../reading/athletes';
import { averageOf, totalOf } from '../reading/average';
import { coachesOf, coachRatingsOf, type CoachRatings } from '../reading/coaches';
import { sideBySide } from '../reading/places';
import { scorecardFrom, type Scorecard } from '../reading/scorecard';
import { setupOf, type Setup } from '../reading/setup';
import { rangeOf } from '../reading/skills';
import { ageGroupsOf } from '../scoring/ageGroups';
import { byBib } from '../scoring/athleteOrder';
import { sum } from '../utils/numbers';
import { eveningOf } from './evening';
import { hasEnoughRatings, ranked, type Standing } from './ranks';

export interface AthleteResult extends Standing {
  athlete: ListedAthlete;
  card: Scorecard;
  byCoach: readonly CoachRatings[];
  /** Only while the tryout is evened. */
  evened?: { average: number | undefined; total: number | undefined };
  /** For each combined tryout in which they have a rank, their average on this tryout's scale. */
  combined?: readonly (number | undefined)[];
}

export interface GroupResults {
  /** Both are empty for the athletes who have no age group. */
  key: string;
  name: string;
  /** By rank, then by bib. */
  athletes: readonly AthleteResult[];
}

interface CombinedTryout {
  tryout: TryoutRow;
  weight: number;
}

export interface Results {
  setup: Setup;
  groups: readonly GroupResults[];
  combined: readonly CombinedTryout[];
}

/** The tryouts that this one ranks by, itself among them. None, unless another of them still exists. */
export function combinedIn(state: LeagueState, { combine = [] }: TryoutRow): CombinedTryout[] {
  const found = combine.flatMap(({ tryoutId, weight }) => {
    const tryout = state.get('tryout', tryoutId);
    return tryout && !tryout.deleted ? { tryout, weight } : [];
  });
  return found.length > 1 ? found : [];
}

/** The ids of the tryouts whose ratings this one's ranks need. */
export function rankedFrom(state: LeagueState, tryout: TryoutRow): string[] {
  return [...new Set([tryout.id, ...combinedIn(state, tryout).map((one) => one.tryout.id)])];
}

/** More points are better, whichever way the scale runs. */
export const isLowScoreBest = ({ scale, tryout }: Setup): boolean =>
  !!scale.lowIsBest && !tryout.total;

/** A tryout ranked by its own ratings, whatever it combines. */
function rankedAlone(state: LeagueState, setup: Setup): GroupResults[] {
  const { tryout, scale, skills } = setup;
  // Sums run in one order, so that every device gets the same numbers to the last digit.
  const members = coachesOf(state);
  const listed = athletesIn(state, tryout).sort(byBib);
  const ungrouped = { key: '', name: '', athletes: listed.filter(({ ageGroup }) => !ageGroup) };
  const groups = [...ageGroupsOf(listed), ungrouped]
    .filter(({ athletes }) => athletes.length > 0)
    .map(({ athletes, ...group }) => {
      const given = athletes.map(({ id }) => coachRatingsOf(state, setup, members, id));
      const cards = sideBySide(
        setup,
        given.map((byCoach) => scorecardFrom(setup, byCoach)),
      );
      const rated = athletes.map((athlete, at) => ({
        athlete,
        byCoach: given[at]!,
        card: cards[at]!,
      }));
      return { ...group, athletes: rated };
    });

  const even = tryout.rankBy === 'evened' ? eveningOf(groups) : undefined;
  return groups.map(({ athletes, ...group }) => {
    const scored = athletes.map((rated) => {
      const worths = even?.(rated);
      const evened = worths && {
        average: averageOf(scale, skills, worths),
        total: totalOf(skills, worths)?.points,
      };
      const { average, total } = evened ?? {
        average: rated.card.average,
        total: rated.card.total?.points,
      };
      return { ...rated, evened, score: tryout.total ? total : average };
    });
    const mayRank = hasEnoughRatings(skills, athletes);
    return { ...group, athletes: ranked(scored, isLowScoreBest(setup), mayRank) };
  });
}

/** By athlete, the average of each who has a rank, placed on another scale: worst to worst, best to best. */
function averagesOn(to: Setup, from: Setup, groups: readonly GroupResults[]): Map<string, number> {
  const [old, now] = [rangeOf(from.scale), rangeOf(to.scale)];
  const stretch = (now.best - now.worst) / (old.best - old.worst);
  const withRank = groups.flatMap(({ athletes }) => athletes.filter(({ rank }) => rank));
  return new Map(
    withRank.map(({ athlete, card, evened }) => [
      athlete.id,
      now.worst + ((evened ?? card).average! - old.worst) * stretch,
    ]),
  );
}

/** A tryout's athletes, ranked within each age group in the way that is stored with it. */
export function resultsOf(state: LeagueState, setup: Setup): Results {
  const alone = rankedAlone(state, setup);
  const combined = combinedIn(state, setup.tryout);
  if (combined.length === 0) return { setup, groups: alone, combined };

  const averages = combined.map(({ tryout }) => {
    if (tryout.id === setup.tryout.id) return averagesOn(setup, setup, alone);
    const other = setupOf(state, tryout);
    return averagesOn(setup, other, rankedAlone(state, other));
  });
  function withCombined(result: AthleteResult): AthleteResult {
    const own = averages.map((byAthlete) => byAthlete.get(result.athlete.id));
    const weights = combined.map(({ weight }, at) => (own[at] === undefined ? 0 : weight));
    const total = sum(weights.map((weight, at) => weight * (own[at] ?? 0)));
    return { ...result, combined: own, score: sum(weights) > 0 ? total / sum(weights) : undefined };
  }
  const groups = alone.map(({ athletes, ...group }) => {
    const scored = athletes.map(withCombined).sort((a, b) => byBib(a.athlete, b.athlete));
    return { ...group, athletes: ranked(scored, !!setup.scale.lowIsBest) };
  });
  return { setup, groups, combined };
}
