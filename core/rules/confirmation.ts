import { problem, Refusal } from '../errors';
import { LIMITS } from '../limits';
import type { LiveRating } from '../reading/ratings';
import type { Edit } from './edit';

/** What opening an evaluation costs, and following a mark through one change of scale, in marks. */
const EVALUATION_EFFORT = 10;
const RESCALE_EFFORT = 0.1;

/**
 * Finds ratings among the evaluations of a tryout or an athlete. Each search reads them all, so a
 * request that asks thousands of times is cut off before it holds up every other coach.
 */
export function search(edit: Edit, parentId: string, find: () => LiveRating[]): LiveRating[] {
  const { effort, state } = edit;
  if (!effort) return find();
  if (effort.spent > LIMITS.ratingsCheckedPerRequest) {
    throw new Refusal('limit_reached', 'Too much was deleted or rescaled at once. Send it again.');
  }
  const rescales = (state.get('tryout', parentId)?.scales.length ?? 1) - 1;
  for (const { marks } of state.under('evaluation', parentId)) {
    effort.spent += EVALUATION_EFFORT + marks.length * (1 + rescales * RESCALE_EFFORT);
  }
  return find();
}

/** Refuses to destroy ratings that another device committed after the owner saw the count. */
export function requireSeen(edit: Edit, parentId: string, findDoomed: () => LiveRating[]): void {
  const { confirmedUpTo, deviceId } = edit;
  if (confirmedUpTo === undefined) return;
  const doomed = search(edit, parentId, findDoomed);
  const hasUnseen = doomed.some(({ origin }) => {
    if (!origin) return false;
    const [, commit, fromDevice] = origin;
    return commit > confirmedUpTo && (fromDevice !== deviceId || !deviceId);
  });
  if (hasUnseen) throw new Refusal({ ...problem('confirm_again'), ratings: doomed.length });
}
