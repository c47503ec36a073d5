import type { TryoutRow } from '../league/rows';

/** Whether the owner has set aside what a coach entered then. `whose` may be their evaluation's id. */
export function isSetAside(
  tryout: TryoutRow | undefined,
  whose: string,
  at: number,
  isRating = false,
): boolean {
  const theirs = tryout?.setAside?.find(({ coachId }) => whose.endsWith(coachId));
  return at <= ((isRating ? theirs?.ratingsUntil : theirs?.until) ?? -Infinity);
}
