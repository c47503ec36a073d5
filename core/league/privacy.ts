import { splitEvaluationKey } from './keys';
import type { HeadRow, Row } from './rows';

// With a tryout's `ownRatingsOnly`, a coach is given nobody else's evaluations. The owner sees all.

/** The private tryouts once these rows are written. The head lists them, so that every read knows. */
export function privateIdsAfter(before: readonly string[] = [], written: readonly Row[]): string[] {
  const ids = new Set(before);
  for (const row of written) {
    if (row.kind === 'tryout' && row.ownRatingsOnly) ids.add(row.id);
    else ids.delete(row.id);
  }
  return [...ids];
}

export type Privacy = Pick<HeadRow, 'privateIds'> & { ownerId?: string };

export function isPrivateFrom(userId: string, tryoutId: string, privacy: Privacy): boolean {
  return userId !== privacy.ownerId && privacy.privateIds?.includes(tryoutId) === true;
}

export function maySee(userId: string, { kind, id }: Row, privacy: Privacy): boolean {
  if (kind !== 'evaluation' || !privacy.privateIds?.length) return true;
  const [tryoutId, , coachId] = splitEvaluationKey(id);
  return coachId === userId || !isPrivateFrom(userId, tryoutId, privacy);
}
