import type { Intent } from '@/core/changes/change';

export interface SheetAddress {
  tryoutId: string;
  athleteId: string;
}

/** Sets my rating of a skill or, without a value, clears it. */
export function rating(
  { tryoutId, athleteId }: SheetAddress,
  skillId: string,
  value: number | undefined,
): Intent {
  const payload = { tryoutId, athleteId, skillId };
  return value === undefined
    ? { entity: 'rating', op: 'delete', payload }
    : { entity: 'rating', op: 'upsert', payload: { ...payload, value } };
}

export function note({ tryoutId, athleteId }: SheetAddress, text: string): Intent {
  return { entity: 'note', op: 'upsert', payload: { tryoutId, athleteId, text } };
}
