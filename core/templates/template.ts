import type { Form, FormEvent, FormSkill } from '../forms/form';
import { SECONDS } from '../skills/skill';

/** Events and skills that a new tryout can start from. */
export interface Template extends Form {
  sport: string;
}

/** Give weight 0 to what only specialists try, so that it stays out of the average. */
export function skill(name: string, guidance: string, weight = 1): FormSkill {
  return { name, guidance, weight };
}

export function outOf(max: number, name: string, guidance: string): FormSkill {
  return { ...skill(name, guidance), scale: { min: 0, max, step: 1 } };
}

/** What is fast or far depends on the age, so a measure counts by place in the age group. */
export function measured(unit: string, name: string, guidance: string): FormSkill {
  const measure = { unit, attempts: 2, byPlace: true, lowIsBest: unit === SECONDS || undefined };
  return { ...skill(name, guidance), kind: 'measure', measure };
}

export function timed(name: string, guidance: string): FormSkill {
  return measured(SECONDS, name, guidance);
}

export function choice(name: string, ...labels: string[]): FormSkill {
  const choices = labels.map((label, index) => ({ value: index + 1, label }));
  return { name, weight: 1, kind: 'choice', choices };
}

export function positions(...labels: string[]): FormSkill {
  return { ...choice('Position', ...labels), several: true };
}

/** Facts for the draft, which nobody has to fill in. */
export function profile(...skills: FormSkill[]): FormEvent {
  return { name: 'Profile', optional: true, skills };
}
