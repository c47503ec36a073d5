import { isJudgement, type Given } from '../reading/ratings';
import { rangeOf } from '../reading/skills';
import { groupedBy } from '../utils/lists';
import { mean, sum } from '../utils/numbers';
import { remembered } from '../utils/remembered';
import { shareOf } from './evening';
import type { Results } from './results';

export interface CoachResult {
  athletes: number;
  /** In points of the tryout's scale. Above zero, they give higher numbers than the others. */
  lean: number | undefined;
  isOpposite: boolean;
  isLeftOut: boolean;
}

/** One coach's mean and the other coaches', over the skills of one athlete that both rated. */
interface Comparison {
  coachId: string;
  own: number;
  others: number;
  skills: number;
}

const FEWEST_ATHLETES = 5;
/** A correlation counts as opposite from here down, if it is also this many errors below zero. */
const OPPOSITE = -0.3;
const STANDARD_ERRORS = 2.5;

/** A coach who is left out is still compared with the others, and they are not with that coach. */
const compare = remembered((byCoach: readonly Given[]): Comparison[] => {
  const [sums, counts]: [number[], number[]] = [[], []];
  for (const { counted } of byCoach) {
    for (const rating of counted.filter(isJudgement)) {
      const { index } = rating.skill;
      sums[index] = (sums[index] ?? 0) + shareOf(rating);
      counts[index] = (counts[index] ?? 0) + 1;
    }
  }
  return byCoach.flatMap(({ coachId, ratings, counted, isLeftOut }) => {
    const ownPart = isLeftOut ? 0 : 1;
    let [own, others, skills] = [0, 0, 0];
    for (const rating of (isLeftOut ? ratings : counted).filter(isJudgement)) {
      const { index } = rating.skill;
      const otherCoaches = (counts[index] ?? 0) - ownPart;
      if (otherCoaches === 0) continue;
      own += shareOf(rating);
      others += (sums[index]! - ownPart * shareOf(rating)) / otherCoaches;
      skills += 1;
    }
    return skills > 0 ? { coachId, own: own / skills, others: others / skills, skills } : [];
  });
});

/** By coach, for those who have enough athletes in common with the others. */
function comparisonsIn(athletes: readonly (readonly Given[])[]): Map<string, Comparison[]> {
  const byCoach = groupedBy(athletes.flatMap(compare), ({ coachId }) => coachId);
  return new Map([...byCoach].filter(([, { length }]) => length >= FEWEST_ATHLETES));
}

function correlation(pairs: readonly Comparison[]): number {
  const ownMean = mean(pairs.map(({ own }) => own));
  const othersMean = mean(pairs.map(({ others }) => others));
  const centred = pairs.map(({ own, others }) => [own - ownMean, others - othersMean] as const);
  const spread = sum(centred.map(([x]) => x * x)) * sum(centred.map(([, y]) => y * y));
  return spread < 1e-12 ? 0 : sum(centred.map(([x, y]) => x * y)) / Math.sqrt(spread);
}

/** The coaches who put the same athletes in the opposite order to the other coaches. */
function oppositeCoaches(
  athletes: readonly (readonly Given[])[],
  comparisons = comparisonsIn(athletes),
): string[] {
  const suspects = [...comparisons].flatMap(([coachId, pairs]) => {
    const r = correlation(pairs);
    const isSure = r * r * (pairs.length - 2) >= STANDARD_ERRORS ** 2 * (1 - r * r);
    return r <= OPPOSITE && isSure ? { coachId, r } : [];
  });
  if (suspects.length === 0) return [];
  // One upside-down coach makes their neighbours look opposite too, so the worst goes first.
  // Two who have only each other to go by are equally bad, and both are named.
  const worst = Math.min(...suspects.map(({ r }) => r));
  const flagged = suspects.filter(({ r }) => r - worst < 1e-9).map(({ coachId }) => coachId);
  const rest = athletes.map((all) => all.filter(({ coachId }) => !flagged.includes(coachId)));
  return [...flagged, ...oppositeCoaches(rest)];
}

/** By user id, how each coach who has rated anyone compares with the others. */
export function coachResultsOf({ setup, groups }: Results): Map<string, CoachResult> {
  const athletes = groups.flatMap((group) => group.athletes.map(({ byCoach }) => byCoach));
  const comparisons = comparisonsIn(athletes);
  const opposite = oppositeCoaches(athletes, comparisons);
  const { worst, best } = rangeOf(setup.scale);
  const leanOf = (pairs: readonly Comparison[]): number =>
    ((best - worst) * sum(pairs.map(({ own, others, skills }) => (own - others) * skills))) /
    sum(pairs.map(({ skills }) => skills));

  const given = athletes.flat().filter(({ ratings }) => ratings.length > 0);
  const results = new Map<string, CoachResult>();
  for (const [coachId, theirs] of groupedBy(given, (one) => one.coachId)) {
    const pairs = comparisons.get(coachId);
    results.set(coachId, {
      athletes: theirs.length,
      lean: pairs && leanOf(pairs),
      isOpposite: opposite.includes(coachId),
      isLeftOut: theirs.every(({ isLeftOut }) => isLeftOut),
    });
  }
  return results;
}
