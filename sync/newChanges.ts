import type { NewChange } from '@/core/changes/change';

export interface EvaluationAddress {
  tryoutId: string;
  athleteId: string;
}

/** Sets my rating of a skill or, without a value, clears it. */
export function rating(
  { tryoutId, athleteId }: EvaluationAddress,
  skillId: string,
  value: number | undefined,
): NewChange {
  const payload = { tryoutId, athleteId, skillId };
  return value === undefined
    ? { entity: 'rating', op: 'delete', payload }
    : { entity: 'rating', op: 'upsert', payload: { ...payload, value } };
}

export function note({ tryoutId, athleteId }: EvaluationAddress, text: string): NewChange {
  return { entity: 'note', op: 'upsert', payload: { tryoutId, athleteId, text } };
}
