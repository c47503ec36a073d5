import type { CoachRatings, GivenRating } from './coachRatings';

/** How far one coach put one athlete from everyone's ratings of the same skills and age group. */
export interface Deviation {
  coachId: string;
  /** As a share of the scale. Above zero is better. */
  size: number;
  isLeftOut: boolean;
}

/** Even the steadiest lean is halved for a coach who has rated only this many athletes. */
const LEAST_DOUBT = 2;

export const sum = (values: readonly number[]): number => values.reduce((all, one) => all + one, 0);
export const mean = (values: readonly number[]): number => sum(values) / values.length;

/** From 0 for the worst step to 1 for the best. A measure or a choice is not a judgement. */
function shareOf({ skill: { skillKind, range }, value }: GivenRating): number | undefined {
  if (skillKind !== 'rating' || !range) return undefined;
  return (value - range.worst) / (range.best - range.worst);
}

/** For each athlete of one age group, a deviation per coach who rated them. */
export function deviationsIn(athletes: readonly (readonly CoachRatings[])[]): Deviation[][] {
  const bySkill: number[][] = [];
  for (const { ratings, isLeftOut } of athletes.flat()) {
    for (const rating of isLeftOut ? [] : ratings) {
      const share = shareOf(rating);
      if (share !== undefined) (bySkill[rating.skill.index] ??= []).push(share);
    }
  }
  const usual = bySkill.map(mean);

  return athletes.map((byCoach) =>
    byCoach.flatMap(({ coach, ratings, isLeftOut }) => {
      const sizes = ratings
        .filter(({ skill }) => skill.index in usual)
        .map((rating) => shareOf(rating)! - usual[rating.skill.index]!);
      return sizes.length > 0 ? { coachId: coach.userId, size: mean(sizes), isLeftOut } : [];
    }),
  );
}

function sizesByCoach(deviations: readonly Deviation[]): Map<string, number[]> {
  const sizes = new Map<string, number[]>();
  for (const { coachId, size } of deviations) {
    if (!sizes.get(coachId)?.push(size)) sizes.set(coachId, [size]);
  }
  return sizes;
}

/**
 * How many athletes a coach must rate for half of their mean deviation to be believed: the variance
 * within coaches over the variance between them. It is endless when the coaches differ by no more
 * than their luck in athletes explains, so that evening does no harm where nobody leans.
 */
function doubtOf(coaches: readonly number[][]): number {
  const count = sum(coaches.map(({ length }) => length));
  const between = sum(coaches.map((sizes) => sizes.length * mean(sizes) ** 2));
  const all = sum(coaches.flat().map((size) => size ** 2));
  const within = (all - between) / (count - coaches.length);
  const ofLeans = (between - within * coaches.length) / count;
  return count > coaches.length && ofLeans > 0 ? Math.max(LEAST_DOUBT, within / ofLeans) : Infinity;
}

/** By coach, how much kinder they are than everyone, as a share of the scale. */
export function leansOf(athletes: readonly (readonly Deviation[])[]): Map<string, number> {
  const deviations = athletes.flat();
  const counted = sizesByCoach(deviations.filter(({ isLeftOut }) => !isLeftOut));
  const leftOut = sizesByCoach(deviations.filter(({ coachId }) => !counted.has(coachId)));
  const leans = (coaches: Map<string, number[]>, doubt: number): [string, number][] =>
    [...coaches].map(([coachId, sizes]) => [coachId, sum(sizes) / (sizes.length + doubt)]);
  // A coach who is wholly left out keeps a lean for the owner to see, and changes nobody else's.
  return new Map([
    ...leans(counted, doubtOf([...counted.values()])),
    ...leans(leftOut, doubtOf([...counted.values(), ...leftOut.values()])),
  ]);
}
