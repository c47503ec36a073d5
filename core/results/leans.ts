import type { CoachRatings } from '../reading/coaches';
import type { LiveRating } from '../reading/ratings';

/** How far one coach put one athlete from everyone's ratings of the same skills and age group. */
export interface Deviation {
  coachId: string;
  /** As a share of the scale. Above zero is better. */
  size: number;
  isLeftOut: boolean;
}

/** For each athlete of one age group, a deviation per coach who rated them. */
type GroupDeviations = Deviation[][];

/** Even the steadiest lean is halved for a coach who has rated only this many athletes. */
const LEAST_DOUBT = 2;

export const sum = (values: readonly number[]): number => values.reduce((all, one) => all + one, 0);
export const mean = (values: readonly number[]): number => sum(values) / values.length;

/** From 0 for the worst step to 1 for the best. A measure or a choice is not a judgement. */
function shareOf({ skill: { skillKind, range }, value }: LiveRating): number | undefined {
  if (skillKind !== 'rating' || !range) return undefined;
  return (value - range.worst) / (range.best - range.worst);
}

export function deviationsIn(athletes: readonly (readonly CoachRatings[])[]): GroupDeviations {
  const bySkill: number[][] = [];
  for (const { counted } of athletes.flat()) {
    for (const rating of counted) {
      const share = shareOf(rating);
      if (share !== undefined) (bySkill[rating.skill.index] ??= []).push(share);
    }
  }
  const usual = bySkill.map(mean);

  return athletes.map((byCoach) =>
    byCoach.flatMap(({ coach, ratings, counted, isLeftOut }) => {
      const sizes = (isLeftOut ? ratings : counted)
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

/** The variance of values about the mean of their own set. `NaN` if no set has two. */
function varianceWithin(sets: readonly (readonly number[])[]): number {
  const squares = sets.map((set) => sum(set.map((one) => one ** 2)) - set.length * mean(set) ** 2);
  return sum(squares) / (sum(sets.map(({ length }) => length - 1)) || NaN);
}

/** How much one deviation varies by chance: from noise, and from which athletes a coach got. */
function chanceOf(groups: readonly GroupDeviations[], byCoach: Map<string, number[]>): number {
  const means = new Map([...byCoach].map(([coachId, sizes]) => [coachId, mean(sizes)]));
  const withinCoaches = varianceWithin([...byCoach.values()]);
  const noise = varianceWithin(
    groups.flat().map((athlete) => athlete.map(({ coachId, size }) => size - means.get(coachId)!)),
  );
  if (Number.isNaN(noise)) return withinCoaches;
  // Which athletes they got is no matter for coaches who saw nearly all of an age group.
  const seen = groups.flatMap((athletes) =>
    [...sizesByCoach(athletes.flat()).values()].flatMap((sizes) =>
      sizes.map(() => sizes.length / athletes.length),
    ),
  );
  return noise + Math.max(0, withinCoaches - noise) * (1 - mean(seen) ** 2);
}

/**
 * Each coach's mean deviation, shrunk as if they had also rated some athletes with none: as many as
 * the variance by chance over the variance between coaches. Coaches who differ by no more than
 * chance explains therefore have no lean, and evening does no harm.
 */
function shrunkLeans(
  all: readonly GroupDeviations[],
  counts: (one: Deviation) => boolean,
): Map<string, number> {
  const groups = all.map((athletes) =>
    athletes.map((athlete) => athlete.filter(counts)).filter(({ length }) => length > 0),
  );
  const byCoach = sizesByCoach(groups.flat(2));
  const coaches = [...byCoach.values()];
  const chance = chanceOf(groups, byCoach);
  const between =
    sum(coaches.map((sizes) => sizes.length * mean(sizes) ** 2 - chance)) /
    sum(coaches.map(({ length }) => length));
  const doubt = between > 0 ? Math.max(LEAST_DOUBT, chance / between) : Infinity;
  return new Map(
    [...byCoach].map(([coachId, sizes]) => [coachId, sum(sizes) / (sizes.length + doubt)]),
  );
}

/** By coach, how much kinder they are than everyone, as a share of the scale. */
export function leansOf(groups: readonly GroupDeviations[]): Map<string, number> {
  const leans = shrunkLeans(groups, ({ isLeftOut }) => !isLeftOut);
  const isWhollyOut = ({ coachId }: Deviation): boolean => !leans.has(coachId);
  // A coach who is wholly left out keeps a lean for the owner to see, and changes nobody else's.
  return groups.flat(2).some(isWhollyOut)
    ? new Map([...shrunkLeans(groups, () => true), ...leans])
    : leans;
}
