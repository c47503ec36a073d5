import type { Scale } from '../skills/scale';
import { rangeOf, type PlacedSkill } from './skills';

/** Each skill's mean in its own units, by the skill's `index`. */
type Means = readonly (number | undefined)[];

/** "83 of 100". */
export interface Total {
  points: number;
  outOf: number;
}

/** A skill's mean on the tryout's scale: worst to worst, best to best, and held within the ends. */
function placeOn(scale: Scale, { range, isOnTryoutsScale }: PlacedSkill, mean: number): number {
  if (isOnTryoutsScale || !range) return mean;
  const share = Math.min(1, Math.max(0, (mean - range.worst) / (range.best - range.worst)));
  const { worst, best } = rangeOf(scale);
  return worst + share * (best - worst);
}

/** Σ(w·m)/Σw over those of these skills that count and are rated, or `undefined` if none has weight. */
export function averageOf(
  scale: Scale,
  skills: readonly PlacedSkill[],
  means: Means,
): number | undefined {
  let sum = 0;
  let weights = 0;
  for (const skill of skills) {
    const mean = means[skill.index];
    if (mean === undefined || !skill.range) continue;
    sum += skill.weight * placeOn(scale, skill, mean);
    weights += skill.weight;
  }
  return weights > 0 ? sum / weights : undefined;
}

/** Σ(w·m) in each skill's own points. An optional skill adds to what is possible only once rated. */
export function totalOf(skills: readonly PlacedSkill[], means: Means): Total | undefined {
  let points: number | undefined;
  let outOf = 0;
  for (const { index, range, weight, isOptional } of skills) {
    const mean = means[index];
    if (!range || weight === 0) continue;
    const [least, most] = [Math.min(range.worst, range.best), Math.max(range.worst, range.best)];
    if (mean !== undefined) points = (points ?? 0) + weight * Math.min(most, Math.max(least, mean));
    if (mean !== undefined || !isOptional) outOf += weight * most;
  }
  return points === undefined ? undefined : { points, outOf };
}
