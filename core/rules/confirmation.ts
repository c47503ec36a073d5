import { problem, Refusal } from '../errors';
import type { LiveRating } from '../reading/ratings';
import type { Edit } from './edit';

/** Refuses to destroy ratings that another device committed after the owner saw the count. */
export function requireSeen(edit: Edit, findDoomed: () => LiveRating[]): void {
  const { confirmedUpTo, deviceId } = edit;
  if (confirmedUpTo === undefined) return;
  const doomed = findDoomed();
  const hasUnseen = doomed.some(({ origin }) => {
    if (!origin) return false;
    const [, commit, fromDevice] = origin;
    return commit > confirmedUpTo && (fromDevice !== deviceId || !deviceId);
  });
  if (hasUnseen) throw new Refusal({ ...problem('confirm_again'), ratings: doomed.length });
}
