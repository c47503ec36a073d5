import type { NewChange } from '@/core/changes/change';

export interface EvaluationAddress {
  tryoutId: string;
  athleteId: string;
}

/** Sets my rating of a skill or, with no value and no attempts, clears it. */
export function rating(
  { tryoutId, athleteId }: EvaluationAddress,
  skillId: string,
  value: number | readonly number[] | undefined,
): NewChange {
  const payload = { tryoutId, athleteId, skillId };
  if (typeof value === 'number')
    return { entity: 'rating', op: 'upsert', payload: { ...payload, value } };
  return value?.length
    ? { entity: 'rating', op: 'upsert', payload: { ...payload, attempts: [...value] } }
    : { entity: 'rating', op: 'delete', payload };
}

export function note({ tryoutId, athleteId }: EvaluationAddress, text: string): NewChange {
  return { entity: 'note', op: 'upsert', payload: { tryoutId, athleteId, text } };
}
