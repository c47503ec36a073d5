import type { Scale } from '../skills/scale';
import { bandOf, UNFINISHED } from '../skills/skill';
import { heldWithin, rangeOf, type PlacedSkill } from './skills';

/** A number for each skill that has one, by the skill's `index`. */
export type BySkill = readonly (number | undefined)[];

/** "83 of 100". */
export interface Total {
  points: number;
  outOf: number;
}

/** What a mean counts as, along its skill's range. `share` is that of its age group that it beats. */
export function worthOf(
  { range, measure, skillKind }: Pick<PlacedSkill, 'range' | 'measure' | 'skillKind'>,
  mean: number | undefined,
  share?: number,
): number | undefined {
  if (mean === undefined || !range) return undefined;
  if (skillKind !== 'measure') return mean;
  const { worst, best } = range;
  if (mean === UNFINISHED) return worst;
  if (measure.byPlace) return share === undefined ? undefined : worst + share * (best - worst);
  return heldWithin(range, measure.bands ? (bandOf(measure, mean)?.value ?? worst) : mean);
}

/** A skill's worth on the tryout's scale: worst to worst, best to best, and held within the ends. */
function placeOn(scale: Scale, { range, isOnTryoutsScale }: PlacedSkill, worth: number): number {
  if (isOnTryoutsScale || !range) return worth;
  const share = Math.min(1, Math.max(0, (worth - range.worst) / (range.best - range.worst)));
  const { worst, best } = rangeOf(scale);
  return worst + share * (best - worst);
}

/** Σ(w·m)/Σw over those of these skills that count and are rated, or `undefined` if none has weight. */
export function averageOf(
  scale: Scale,
  skills: readonly PlacedSkill[],
  worths: BySkill,
): number | undefined {
  let sum = 0;
  let weights = 0;
  for (const skill of skills) {
    const worth = worths[skill.index];
    if (worth === undefined || !skill.range) continue;
    sum += skill.weight * placeOn(scale, skill, worth);
    weights += skill.weight;
  }
  return weights > 0 ? sum / weights : undefined;
}

/** Σ(w·m) in each skill's own points. An optional skill adds to what is possible only once rated. */
export function totalOf(skills: readonly PlacedSkill[], worths: BySkill): Total | undefined {
  let points: number | undefined;
  let outOf = 0;
  for (const { index, range, weight, isOptional } of skills) {
    const worth = worths[index];
    if (!range || weight === 0) continue;
    if (worth !== undefined) points = (points ?? 0) + weight * heldWithin(range, worth);
    if (worth !== undefined || !isOptional) outOf += weight * Math.max(range.worst, range.best);
  }
  return points === undefined ? undefined : { points, outOf };
}
