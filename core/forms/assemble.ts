import { isSameScale, type Scale } from '../skills/scale';
import type { Form, FormEvent, FormSkill } from './form';
import { scoringOn } from './label';
import { areWords, inOrder, scaleOfBands, type ScaleKey } from './scaleKey';
import type { Traits } from './traits';

/** For skills that stand under no heading. */
export const DEFAULT_EVENT = 'Skills';

/** Scales the weights of an event's counted skills so that they add up to its share. */
export function withShare(skills: readonly FormSkill[], share: number | undefined): FormSkill[] {
  const counted = skills.filter(({ kind, measure }) => !kind || measure?.best !== undefined);
  const sum = counted.reduce((total, { weight }) => total + weight, 0);
  return skills.map((skill) =>
    share !== undefined && sum > 0 && counted.includes(skill)
      ? { ...skill, weight: Math.round((100 * share * skill.weight) / sum) / 100 }
      : skill,
  );
}

export function isPointsSheet(skills: readonly Traits[], hasTotalLine: boolean): boolean {
  const rated = skills.filter(({ words, unit }) => !words && unit === undefined);
  return rated.length > 0 && (hasTotalLine || rated.every(({ points }) => points));
}

const isAlike = (a: Scale | undefined, b: Scale | undefined): boolean =>
  !!a && !!b && isSameScale(a, b) && a.lowIsBest === b.lowIsBest;

/** Gives the form the scale that its key states or that all its skills share. */
export function assemble(events: readonly FormEvent[], key: ScaleKey, total: boolean): Form {
  const bands = inOrder(key.bands ?? []);
  const scales = events
    .flatMap(({ skills }) => skills)
    .filter(({ kind, stepLabels }) => !kind && !stepLabels)
    .map(({ scale }) => scale);
  // Points stay with their skill, even where every skill has as many.
  const isPoints = (own: Scale | undefined): boolean => total && own?.min === 0;
  const shared =
    !isPoints(scales[0]) && scales.every((own) => isAlike(own, scales[0])) ? scales[0] : undefined;
  const stated = key.scale ?? (bands.length > 1 ? scaleOfBands(bands) : shared);
  const { scale, ...asMeasure } = stated
    ? scoringOn({
        ...(bands.length > 1 && scaleOfBands(bands)),
        ...stated,
        ...(key.lowIsBest && { lowIsBest: true }),
      })
    : {};
  const texts = bands.filter(({ text }) => text);
  const words = areWords(texts)
    ? texts.map(({ from, text }) => ({ value: from, label: text }))
    : [];
  const stepLabels = key.stepLabels ?? words;

  function onFormScale(skill: FormSkill): FormSkill {
    const { scale: own, ...rest } = skill;
    if (skill.kind || skill.stepLabels || (own && (isPoints(own) || !isAlike(own, stated))))
      return skill;
    return { ...(scale && !areWords(texts) && { rubric: texts }), ...rest, ...asMeasure };
  }

  return {
    ...(scale && { scale }),
    ...(scale && stepLabels.length > 0 && { stepLabels }),
    ...(key.wordsOnChips && { wordsOnChips: true }),
    ...(total && !scale?.lowIsBest && { total }),
    events: events.map((event) => ({ ...event, skills: event.skills.map(onFormScale) })),
  };
}
