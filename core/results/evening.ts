import { isJudgement, type Given, type LiveRating } from '../reading/ratings';
import type { Scorecard } from '../reading/scorecard';
import { groupedBy } from '../utils/lists';
import { mean, sum } from '../utils/numbers';
import { remembered } from '../utils/remembered';

/** The athletes of each age group, with what each coach gave them. */
type AgeGroups = readonly { athletes: readonly { byCoach: readonly Given[] }[] }[];

/** By coach, how much too kind they are, as a share of the scale. */
type Kindness = ReadonlyMap<string, number>;

/** The fit settles sooner than this, unless coaches have hardly an athlete in common. */
const MOST_ROUNDS = 40;
const SETTLED = 1e-5;
const CHANCE_STANDARD_ERRORS = 4;

/** From 0 for a rating's worst step to 1 for its best. */
export function shareOf({ skill: { range }, value }: LiveRating): number {
  return (value - range!.worst) / (range!.best - range!.worst);
}

/** A skill of no weight moves no rank. */
const isEvened = (rating: LiveRating): boolean => isJudgement(rating) && rating.skill.weight > 0;

/** `flat` takes several times as long. */
function joined<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const all: Item[] = [];
  for (const list of lists) for (const item of list) all.push(item);
  return all;
}

const judgementsOf = remembered((byCoach: readonly Given[]) =>
  joined(byCoach.map(({ counted }) => counted)).filter(isEvened),
);

/** For each age group, the ratings to even of each athlete who has any. */
function judgementsIn(groups: AgeGroups): LiveRating[][][] {
  return groups.map(({ athletes }) =>
    athletes.map(({ byCoach }) => judgementsOf(byCoach)).filter(({ length }) => length > 0),
  );
}

/**
 * Fits every rating as a sum of three terms: the athlete's, the skill's in that age group, and the
 * coach's. Each in turn takes what the others leave, so only athletes in common set coaches apart.
 */
function kindnessInCommon(groups: readonly LiveRating[][][]): Kindness {
  const byGroup = groups.map(joined);
  const ratings = joined(byGroup);
  const rest = new Float64Array(ratings.map(shareOf));

  /**
   * Gives a step that refits one kind of term, and says whether any moved. `doubt` draws each
   * towards zero, as that many ratings with no such term would.
   */
  function fitBy(
    keys: readonly (string | number)[],
    doubt = 0,
    terms?: Float64Array,
  ): () => boolean {
    const places = new Map([...new Set(keys)].map((key, place) => [key, place]));
    const placeOf = keys.map((key) => places.get(key)!);
    const sizes = new Float64Array(places.size).fill(doubt);
    for (const place of placeOf) sizes[place]! += 1;
    const fitted = terms ?? new Float64Array(places.size);
    return () => {
      const steps = fitted.map((term) => -doubt * term);
      for (let at = 0; at < rest.length; at++) steps[placeOf[at]!]! += rest[at]!;
      sizes.forEach((size, place) => (fitted[place]! += steps[place]! /= size));
      for (let at = 0; at < rest.length; at++) rest[at]! -= steps[placeOf[at]!]!;
      return steps.some((step) => Math.abs(step) > SETTLED);
    };
  }

  const fitAthletes = fitBy(ratings.map(({ athleteId }) => athleteId));
  const fitSkills = fitBy(
    joined(byGroup.map((group, at) => group.map(({ skill }) => skill.index * groups.length + at))),
  );
  const ratingsPerEvaluation = ratings.length / new Set(ratings.map((one) => one.evaluation)).size;
  const raters = ratings.map(({ coachId }) => coachId);
  const coachIds = [...new Set(raters)];
  const kindness = new Float64Array(coachIds.length);
  const fitCoaches = fitBy(raters, ratingsPerEvaluation, kindness);
  fitSkills();
  // Coaches come after skills, so that one who is alone at a station is left as they are.
  for (let round = 0; round < MOST_ROUNDS; round++) {
    if (![fitAthletes(), fitSkills(), fitCoaches()].includes(true)) break;
  }
  return new Map(coachIds.map((id, place) => [id, kindness[place]!]));
}

/** By coach, their lane: the coaches who are linked to them by athletes in common share its name. */
function lanesOf(athletes: readonly LiveRating[][]): Map<string, string> {
  const lanes = new Map<string, string>();
  for (const ratings of athletes) {
    const lane = lanes.get(ratings[0]!.coachId) ?? ratings[0]!.coachId;
    for (const { coachId } of ratings) {
      const theirs = lanes.get(coachId);
      if (theirs === undefined) lanes.set(coachId, lane);
      else if (theirs !== lane)
        for (const [other, at] of lanes) if (at === theirs) lanes.set(other, lane);
    }
  }
  return lanes;
}

interface Lanes {
  /** Whether some age group was split between coaches who have no athlete in common. */
  areApart: boolean;
  /** By coach, how far their lane lies above the others. Empty if chance explains it. */
  gaps: Kindness;
}

function lanesIn(groups: readonly LiveRating[][][], kindness?: Kindness): Lanes {
  const lanes = lanesOf(groups.flat());
  const laneOf = ([first]: readonly LiveRating[]): string => lanes.get(first!.coachId)!;
  const levelOf = (ratings: readonly LiveRating[]): number =>
    mean(ratings.map((rating) => shareOf(rating) - (kindness?.get(rating.coachId) ?? 0)));
  const athletes = groups
    .filter((group) => new Set(group.map(laneOf)).size > 1)
    .flatMap((group) => {
      const usual = mean(group.map(levelOf));
      return group.map((ratings) => ({ lane: laneOf(ratings), level: levelOf(ratings) - usual }));
    });
  const sets = [...groupedBy(athletes, ({ lane }) => lane)].map(([lane, theirs]) => {
    return { lane, size: theirs.length, gap: mean(theirs.map(({ level }) => level)) };
  });

  // An analysis of variance. Two fewer athletes are counted, which allows for a small sample.
  const [freedom, spare] = [sets.length - 1, athletes.length - sets.length - 2];
  const squares = sum(sets.map(({ size, gap }) => size * gap ** 2));
  const between = squares / freedom;
  const within = (sum(athletes.map(({ level }) => level ** 2)) - squares) / spare;
  const byChance = within * (1 + CHANCE_STANDARD_ERRORS * Math.sqrt(2 / freedom)) + 1e-9;
  const areApart = freedom > 0;
  if (!areApart || spare < 1 || between <= byChance) return { areApart, gaps: new Map() };

  // A small lane is likelier to differ by chance, so less of its gap is put down to its coaches.
  const doubt = ((athletes.length / sets.length) * within) / (between - within);
  const gaps = new Map(sets.map(({ lane, size, gap }) => [lane, (gap * size) / (size + doubt)]));
  return { areApart, gaps: new Map(Array.from(lanes, ([id, lane]) => [id, gaps.get(lane) ?? 0])) };
}

/** Whether some athletes of one age group share no coach, and whether they differ beyond chance. */
export function separateGroupsIn(groups: AgeGroups): { exist: boolean; differ: boolean } {
  const { areApart, gaps } = lanesIn(judgementsIn(groups));
  return { exist: areApart, differ: gaps.size > 0 };
}

/** Gives a function that takes each coach's kindness off what an athlete's skills count as. */
export function eveningOf(
  groups: AgeGroups,
  wereGroupsAlike: boolean,
): (athlete: { card: Scorecard; byCoach: readonly Given[] }) => Scorecard['worths'] {
  const judgements = judgementsIn(groups);
  const inCommon = kindnessInCommon(judgements);
  const gaps = wereGroupsAlike ? lanesIn(judgements, inCommon).gaps : undefined;
  return ({ card, byCoach }) => {
    const worths = [...card.worths];
    for (const { coachId, counted } of byCoach) {
      const kindness = (inCommon.get(coachId) ?? 0) + (gaps?.get(coachId) ?? 0);
      for (const { skill } of counted.filter(isEvened)) {
        const { worst, best } = skill.range!;
        worths[skill.index]! -= (kindness * (best - worst)) / card.coachCounts[skill.index]!;
      }
    }
    return worths;
  };
}
