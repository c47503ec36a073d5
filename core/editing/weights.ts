import { LIMITS } from '../limits';
import { parseDecimal } from './decimal';
import { skillsIn, type EventDraft, type SkillDraft } from './draft';
import { remembered } from './remembered';

/** The weight as typed, which may be `NaN` or too great. An empty field means the default. */
export function typedWeight({ weight }: SkillDraft): number {
  return weight.trim() ? parseDecimal(weight) : 1;
}

/** A weight that needs correcting takes no share meanwhile. */
export const skillWeight = remembered((skill: SkillDraft): number => {
  const weight = typedWeight(skill);
  return weight <= LIMITS.weight ? weight : 0;
});

export const eventWeight = remembered((event: EventDraft): number =>
  skillsIn(event).reduce((sum, skill) => sum + skillWeight(skill), 0),
);

export function totalWeight(events: readonly EventDraft[]): number {
  return events.reduce((sum, event) => sum + eventWeight(event), 0);
}

/** A share of the average. Rounding never makes a part look like nothing, or like the whole. */
export function shareText(weight: number, total: number): string {
  if (weight === 0) return 'Not counted';
  const percent = Math.round((100 * weight) / total);
  if (percent === 0) return '<1%';
  return percent === 100 && weight < total ? '>99%' : `${percent}%`;
}
