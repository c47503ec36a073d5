import { LIMITS } from '../fields/limits';
import { countOf } from '../text/phrases';
import { roundTo } from '../reading/scorecard';
import { parseDecimal } from './decimal';
import { countedOn, skillsIn, type Draft, type EventDraft, type SkillDraft } from './draft';
import { remembered } from '../utils/remembered';
import { scaleOf, type ScaleDraft } from './scaleDraft';
import { measureOf } from './measureDraft';
import { canCount } from './scoringDraft';

const NOT_COUNTED = 'Not counted';

/** The weight as typed, which may be `NaN` or too great. An empty field means the default. */
export function typedWeight({ weight }: SkillDraft): number {
  return weight.trim() ? parseDecimal(weight) : 1;
}

/** Its weight in the average. One that needs correcting takes no share meanwhile. */
export const skillWeight = remembered((skill: SkillDraft): number => {
  const weight = typedWeight(skill);
  return weight <= LIMITS.weight && canCount(skill.scoring) ? weight : 0;
});

function weightOf(skills: readonly SkillDraft[]): number {
  return skills.reduce((sum, skill) => sum + skillWeight(skill), 0);
}

export const eventWeight = remembered((event: EventDraft): number => weightOf(skillsIn(event)));

export function totalWeight(events: readonly EventDraft[]): number {
  return events.reduce((sum, event) => sum + eventWeight(event), 0);
}

/** A share of the average. Rounding never makes a part look like nothing, or like the whole. */
export function shareText(weight: number, total: number): string {
  if (weight === 0) return NOT_COUNTED;
  const percent = Math.round((100 * weight) / total);
  if (percent === 0) return '<1%';
  return percent === 100 && weight < total ? '>99%' : `${percent}%`;
}

/** The most that these skills can earn on a points sheet: "30 points". */
function pointsText(skills: readonly SkillDraft[], tryoutScale: ScaleDraft): string {
  const points = skills.reduce((sum, skill) => {
    const scale = countedOn(skill, tryoutScale);
    const most = scale ? scaleOf(scale).max : measureOf(skill.scoring.measure).best;
    return sum + skillWeight(skill) * (most || 0);
  }, 0);
  return points === 0 ? NOT_COUNTED : countOf(roundTo(points, 2), 'point');
}

/** What skills are held against: a points sheet's scale, or else the weight of the whole tryout. */
export type Whole = ScaleDraft | number;

export function wholeOf({ total, scale, events }: Draft): Whole {
  return total ? scale : totalWeight(events);
}

/** What these skills are worth: their points, or their share of the average. */
export function worthText(skills: readonly SkillDraft[], whole: Whole): string {
  return typeof whole === 'number' ? shareText(weightOf(skills), whole) : pointsText(skills, whole);
}
