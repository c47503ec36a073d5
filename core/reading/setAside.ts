import type { AthleteRow, TryoutRow } from '../league/rows';
import { remembered } from '../utils/remembered';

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

const keptIn = remembered(
  ({ setAside = [] }: TryoutRow) => new Set(setAside.flatMap(({ keeps = [] }) => keeps)),
);

export function isWalkUpSetAside(tryout: TryoutRow | undefined, record: AthleteRow): boolean {
  const { id, addedBy = '', stamps } = record;
  return isSetAside(tryout, addedBy, stamps.created[0]) && !keptIn(tryout!).has(id);
}
