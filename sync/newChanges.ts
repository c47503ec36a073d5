import type { NewChange } from '@/core/changes/change';
import { toSent, type SkillKind } from '@/core/skills/skill';

export interface EvaluationAddress {
  tryoutId: string;
  athleteId: string;
}

/** Sets my rating of a skill or, with no value, clears it. A list is attempts, or several choices. */
export function rating(
  { tryoutId, athleteId }: EvaluationAddress,
  skillId: string,
  value: number | readonly number[] | undefined,
  kind?: SkillKind,
): NewChange {
  const payload = { tryoutId, athleteId, skillId };
  if (typeof value === 'number')
    return { entity: 'rating', op: 'upsert', payload: { ...payload, value } };
  if (!value?.length) return { entity: 'rating', op: 'delete', payload };
  const list = kind === 'choice' ? { values: [...value] } : { attempts: value.map(toSent) };
  return { entity: 'rating', op: 'upsert', payload: { ...payload, ...list } };
}

export function note({ tryoutId, athleteId }: EvaluationAddress, text: string): NewChange {
  return { entity: 'note', op: 'upsert', payload: { tryoutId, athleteId, text } };
}
