import type { Said } from './book';
import { byStamp, isAside, lastOn, type Entry, type Facts } from './said';

// Rules 4 and 5: who came.

/** What stands of the check-ins and corrections of some records at one tryout, the earliest first. */
export function wordsAbout(facts: Facts, tryoutId: string, records: Entry[]): Said[] {
  const words = records.flatMap(({ id, made, said, isTakenBack }) => {
    const all = facts.desk.get(tryoutId + id) ?? [];
    const isUndone = (word: Said) =>
      all.some(({ userId, payload }) => userId === word.userId && payload.checkInId === word.id);
    const standing = all.filter(
      (word) => word.op === 'upsert' && !isUndone(word) && !isAside(facts.asides, word),
    );
    if (made.payload.tryoutId !== tryoutId) return standing;

    // Whoever adds a walk-up, or says who they are, says that they came.
    const match = lastOn('mergedInto', said);
    const attendance = isTakenBack ? undefined : 'here';
    standing.push({ ...made, payload: { attendance, bib: made.payload.bib } });
    if (records.some(({ id }) => id === match?.payload.mergedInto))
      standing.push({ ...match!, payload: { attendance: 'here' } });
    return standing;
  });
  return words.sort((a, b) => byStamp(a.stamp, b.stamp));
}

export function attendanceFrom(words: Said[], isRated: boolean) {
  if (isRated) return 'here';
  const ofThisChild = words.filter(({ payload }) => !payload.isRest);
  return (lastOn('attendance', ofThisChild) ?? lastOn('attendance', words))?.payload.attendance;
}
