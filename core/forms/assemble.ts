import { isSame } from '../editing/isSame';
import { isTimed } from '../scoring/measures';
import { isOnScale, scaleErrors, type Scale } from '../skills/scale';
import type { RubricBand } from '../skills/skill';
import type { Form, FormEvent, FormSkill } from './form';
import { asGrades, wordScale } from './grades';
import { inOrder, type ScaleKey } from './scaleKey';
import type { Traits } from './traits';

/** A range with more steps than chips can hold is typed, as a measure. */
function scoringOn(scale: Scale): Partial<FormSkill> {
  const { min, max, lowIsBest } = scale;
  if (max <= min) return {};
  if (Object.keys(scaleErrors(scale)).length === 0) return { scale };
  const [worst, best] = lowIsBest ? [max, min] : [min, max];
  return { kind: 'measure', measure: { worst, best, ...(lowIsBest && { lowIsBest }) } };
}

export function scoringOf(traits: Traits): Partial<FormSkill> {
  const { words, unit, attempts, take, points, min = 0, lowIsBest } = traits;
  if (words) {
    const grades = asGrades(words);
    if (grades) return wordScale(grades);
    return { kind: 'choice', choices: words.map((label, index) => ({ value: index + 1, label })) };
  }
  const scale = traits.scale ?? (points ? { min, max: points, step: 1 } : undefined);
  if (scale) return scoringOn({ ...scale, ...(lowIsBest && { lowIsBest }) });
  if (unit === undefined) return {};
  const measure = {
    ...(unit && { unit }),
    ...((lowIsBest ?? isTimed({ unit })) && { lowIsBest: true }),
    ...(isTimed({ unit }) && { byPlace: true }),
    ...(attempts && { attempts }),
    ...(take && { take }),
  };
  return { kind: 'measure', measure };
}

/** The texts that a scale has room for: on its steps, and one to a step. */
export function rubricOn(scale: Scale | undefined, bands: RubricBand[]): Partial<FormSkill> {
  const rubric: RubricBand[] = [];
  for (const { from, to, text } of inOrder(bands)) {
    // Of "0–4" and "4–6", the first keeps the 4.
    const free = Math.max(from, (rubric.at(-1)?.to ?? -Infinity) + (scale?.step ?? 1));
    const fits = !scale || (isOnScale(scale, from) && isOnScale(scale, to));
    if (text && fits && free <= to) rubric.push({ from: free, to, text });
  }
  return rubric[0] ? { rubric } : {};
}

/** Scales the weights of an event's counted skills so that they add up to its share. */
export function withShare(skills: readonly FormSkill[], share: number | undefined): FormSkill[] {
  const counted = skills.filter(
    ({ kind, measure }) => !kind || measure?.byPlace || measure?.best !== undefined,
  );
  const sum = counted.reduce((total, { weight }) => total + weight, 0);
  return skills.map((skill) =>
    share !== undefined && sum > 0 && counted.includes(skill)
      ? { ...skill, weight: Math.round((100 * share * skill.weight) / sum) / 100 }
      : skill,
  );
}

const keyIn = ({ scale, stepLabels, wordsOnChips }: ScaleKey): ScaleKey => ({
  ...(scale && { scale }),
  ...(scale && stepLabels && { stepLabels }),
  ...(scale && wordsOnChips && { wordsOnChips }),
});

/** Gives the form the scale that its key states or that all its skills share. */
export function assemble(events: readonly FormEvent[], stated: ScaleKey, total: boolean): Form {
  const skills = events.flatMap((event) => event.skills);
  const rated = skills.filter(({ kind, scale }) => !kind && scale?.max !== 1);
  // Points stay with their skill, even where every skill has as many.
  const isPoints = ({ scale }: ScaleKey): boolean => total && scale?.min === 0;
  const first = keyIn(rated[0] ?? {});
  const isShared = rated.every((skill) => !isPoints(skill) && isSame(keyIn(skill), first));
  const key = stated.scale || !isShared ? stated : first;
  const { scale, ...asMeasure } = key.scale ? scoringOn(key.scale) : {};

  function onFormScale(skill: FormSkill): FormSkill {
    // A time that the paper gives no points must not change what the sheet is out of.
    if (total && skill.measure?.byPlace)
      return { ...skill, measure: { ...skill.measure, byPlace: undefined } };
    const { scale: own, stepLabels, wordsOnChips: _, ...rest } = skill;
    const isAlike = isSame(own, key.scale) && (!stepLabels || isSame(stepLabels, key.stepLabels));
    if (skill.kind || (own && (isPoints(skill) || !isAlike))) return skill;
    const { rubric = key.rubric ?? [], ...bare } = rest;
    return { ...bare, ...(asMeasure.kind ? asMeasure : rubricOn(scale, rubric)) };
  }

  return {
    ...keyIn({ ...key, scale }),
    ...(total && !scale?.lowIsBest && { total }),
    events: events.map((event) => ({ ...event, skills: event.skills.map(onFormScale) })),
  };
}
