import type { MemberRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { athletesIn, type ListedAthlete } from '../reading/athletes';
import { averageOf, totalOf } from '../reading/average';
import { coachesOf, coachRatingsOf, type CoachRatings } from '../reading/coaches';
import { sideBySide } from '../reading/places';
import { scorecardFrom, type Scorecard } from '../reading/scorecard';
import { setupOf, tryoutsOf, type Setup } from '../reading/setup';
import { rangeOf } from '../reading/skills';
import { ageGroupsOf, type AgeGroup } from '../scoring/ageGroups';
import { byBib } from '../scoring/athleteOrder';
import { sum } from '../utils/numbers';
import { remembered } from '../utils/remembered';
import { eveningOf } from './evening';
import { hasEnoughRatings, ranked, type Standing } from './ranks';

export interface AthleteResult extends Standing {
  athlete: ListedAthlete;
  card: Scorecard;
  byCoach: readonly CoachRatings[];
  /** Only while the tryout is evened. */
  evened?: Pick<Scorecard, 'average' | 'total'>;
  /** For each combined tryout, their average on this one's scale: `null` if rated but not ranked. */
  combined?: readonly (number | null | undefined)[];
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

/** The league's other tryouts that may have ratings, the latest first. */
export function otherTryouts(state: LeagueState, tryoutId: string): TryoutRow[] {
  return tryoutsOf(state)
    .filter(({ id, status }) => id !== tryoutId && status !== 'draft')
    .sort((a, b) => b.date.localeCompare(a.date));
}

/** The ids of the tryouts whose ratings this one's ranks need. */
export function rankedFrom(state: LeagueState, tryout: TryoutRow): string[] {
  return [...new Set([tryout.id, ...combinedIn(state, tryout).map((one) => one.tryout.id)])];
}

/** More points are better, whichever way the scale runs. */
export const isLowScoreBest = ({ scale, tryout }: Setup): boolean =>
  !!scale.lowIsBest && !tryout.total;

/** How results get at their parts. A league's view remembers each, so one rating redoes few. */
interface Reader {
  queries: {
    ask<Keys extends unknown[], Answer>(
      query: (state: LeagueState, ...keys: Keys) => Answer,
      ...keys: Keys
    ): Answer;
  };
  athletesIn(tryoutId: string): readonly ListedAthlete[];
}

function readingOnce(state: LeagueState): Reader {
  return {
    queries: { ask: (query, ...keys) => query(state, ...keys) },
    athletesIn: (tryoutId) => athletesIn(state, state.get('tryout', tryoutId)!),
  };
}

const groupsOf = remembered((athletes: readonly ListedAthlete[]): AgeGroup[] => {
  const listed = [...athletes].sort(byBib);
  const ungrouped = { key: '', name: '', athletes: listed.filter(({ ageGroup }) => !ageGroup) };
  return [...ageGroupsOf(listed), ungrouped].filter((group) => group.athletes.length > 0);
});

type Rated = Pick<AthleteResult, 'card' | 'byCoach'>;

function ratedAlone(state: LeagueState, setup: Setup, coaches: MemberRow[], id: string): Rated {
  const byCoach = coachRatingsOf(state, setup, coaches, id);
  return { byCoach, card: scorecardFrom(setup, byCoach) };
}

/** A tryout ranked by its own ratings, whatever it combines. */
function rankedAlone(reader: Reader, setup: Setup): GroupResults[] {
  const { tryout, scale, skills } = setup;
  const { queries } = reader;
  // Sums run in one order, so that every device gets the same numbers to the last digit.
  const coaches = queries.ask(coachesOf);
  const groups = groupsOf(reader.athletesIn(tryout.id)).map(({ athletes, ...group }) => {
    const alone = athletes.map(({ id }) => queries.ask(ratedAlone, setup, coaches, id));
    const rated = sideBySide(
      setup,
      alone.map(({ card }) => card),
    ).map((card, at) => ({
      athlete: athletes[at]!,
      byCoach: alone[at]!.byCoach,
      card,
    }));
    return { ...group, athletes: rated };
  });

  const even = tryout.rankBy === 'evened' ? eveningOf(groups, !tryout.inCommonOnly) : undefined;
  return groups.map(({ athletes, ...group }) => {
    const scored = athletes.map((rated) => {
      const worths = even?.(rated);
      const evened = worths && {
        average: averageOf(scale, skills, worths),
        total: totalOf(skills, worths),
      };
      const { average, total } = evened ?? rated.card;
      const { athlete, byCoach, card } = rated;
      return { athlete, byCoach, card, evened, score: tryout.total ? total?.points : average };
    });
    const mayRank = hasEnoughRatings(skills, athletes);
    return { ...group, athletes: ranked(scored, isLowScoreBest(setup), mayRank) };
  });
}

/** By rated athlete, the average that has a rank, placed on another scale: worst to worst, best to best. */
function averagesOn(
  to: Setup,
  from: Setup,
  groups: readonly GroupResults[],
): Map<string, number | null> {
  const [old, now] = [rangeOf(from.scale), rangeOf(to.scale)];
  const stretch = (now.best - now.worst) / (old.best - old.worst);
  const rated = groups.flatMap(({ athletes }) =>
    athletes.filter((one) => one.card.isRatedByAnyone),
  );
  return new Map(
    rated.map(({ athlete, card, evened, rank }) => [
      athlete.id,
      rank ? now.worst + ((evened ?? card).average! - old.worst) * stretch : null,
    ]),
  );
}

/** A tryout's athletes, ranked within each age group in the way that is stored with it. */
export function resultsOf(state: LeagueState, setup: Setup, reader = readingOnce(state)): Results {
  const alone = rankedAlone(reader, setup);
  const combined = combinedIn(state, setup.tryout);
  if (combined.length === 0) return { setup, groups: alone, combined };

  const averages = combined.map(({ tryout }) => {
    const from = reader.queries.ask(setupOf, tryout);
    return averagesOn(
      setup,
      from,
      tryout.id === setup.tryout.id ? alone : rankedAlone(reader, from),
    );
  });
  function withCombined(result: AthleteResult): AthleteResult {
    const own = averages.map((byAthlete) => byAthlete.get(result.athlete.id));
    const weights = combined.map(({ weight }, at) => (typeof own[at] === 'number' ? weight : 0));
    const total = sum(weights.map((weight, at) => weight * (own[at] ?? 0)));
    return { ...result, combined: own, score: sum(weights) > 0 ? total / sum(weights) : undefined };
  }
  const groups = alone.map(({ athletes, ...group }) => {
    const scored = athletes.map(withCombined).sort((a, b) => byBib(a.athlete, b.athlete));
    return { ...group, athletes: ranked(scored, !!setup.scale.lowIsBest) };
  });
  return { setup, groups, combined };
}
