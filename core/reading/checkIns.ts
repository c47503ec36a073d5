import { checkInKey } from '../league/keys';
import type { AthleteRow, Attendance, CheckIn, TryoutRow } from '../league/rows';
import { isLater } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { plainBib } from '../text/bib';
import { isSetAside, isWalkUpSetAside } from './setAside';

/** Whether the adding of a walk-up was undone or set aside. */
export function isUnadded(state: LeagueState, record: AthleteRow): boolean {
  const { walkUp, isTakenBack } = record;
  return (
    !!walkUp && (isTakenBack ?? isWalkUpSetAside(state.get('tryout', walkUp.tryoutId), record))
  );
}

/** The same, if the owner has not edited that record. */
export const isTakenBack = (state: LeagueState, record: AthleteRow): boolean =>
  isUnadded(state, record) &&
  Object.keys(record.stamps).every((name) => name === 'created' || name === 'deleted');

export const stands = (tryout: TryoutRow | undefined, one: CheckIn): boolean =>
  !one.isUndone && !isSetAside(tryout, one.coachId, one.stamp[0]);

/** What stands of all that was said of these records at one tryout, in no order. Without `tryout`, nothing is set aside. */
export function checkInsOf(
  state: LeagueState,
  tryoutId: string,
  records: readonly AthleteRow[],
  tryout?: TryoutRow,
): CheckIn[] {
  // "61" and "#061" are one bib, shown as it was first typed.
  const spellings = new Map<string, string>();
  return records.flatMap((record): CheckIn[] => {
    const { id, walkUp, mergedInto, stamps } = record;
    const said = state.get('checkIn', checkInKey(tryoutId, id))?.said ?? [];
    const standing = said.filter((one) => stands(tryout, one));
    if (walkUp?.tryoutId !== tryoutId) return standing;
    // Adding a walk-up checks them in, and so does matching them to someone who was marked absent.
    const here = {
      id,
      coachId: '',
      attendance: isTakenBack(state, record) ? undefined : 'here',
    } as const;
    const isMatched = mergedInto && records.some((other) => other.id === mergedInto);
    const matched = isMatched ? [{ ...here, stamp: stamps.mergedInto! }] : [];
    const bib = spellings.get(plainBib(walkUp.bib)) ?? walkUp.bib;
    spellings.set(plainBib(bib), bib);
    return [{ ...here, bib, stamp: stamps.created }, ...matched, ...standing];
  });
}

/** The latest that sets or empties a field. */
export function latestWith(
  field: keyof CheckIn,
  checkIns: readonly CheckIn[],
): CheckIn | undefined {
  let latest: CheckIn | undefined;
  for (const one of checkIns) {
    if (one[field] !== undefined && (!latest || isLater(one.stamp, latest.stamp))) latest = one;
  }
  return latest;
}

/** "Mark the rest absent" is no word about this child, so it never overrides a check-in. */
export function attendanceBy(checkIns: readonly CheckIn[]): Attendance | undefined {
  const ofThem = checkIns.filter(({ isRest }) => !isRest);
  if (latestWith('attendance', ofThem)?.attendance === 'here') return 'here';
  return latestWith('attendance', checkIns)?.attendance ?? undefined;
}
