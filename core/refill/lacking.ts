import { memberKey, splitEvaluationKey } from '../league/keys';
import type { LeagueState } from '../league/state';
import { groupedBy } from '../utils/lists';
import { skillsBySlot } from './entries';

interface Entry {
  /** The athlete, and the skill, the note or the check-in. */
  subject: string;
  coachId: string;
  at: number;
}

function entriesAt(state: LeagueState, tryoutId: string, erasedIn: LeagueState): Entry[] {
  const skills = skillsBySlot(state, tryoutId);
  const rows = [...state.under('evaluation', tryoutId), ...state.under('checkIn', tryoutId)];
  return rows.flatMap((row) => {
    const [, athleteId, whose] = splitEvaluationKey(row.id);
    const entry = (id: string | undefined, at: number, coachId = whose): Entry | [] =>
      id && !erasedIn.get('tombstone', id) ? { subject: athleteId + id, coachId, at } : [];
    if (row.kind === 'checkIn')
      return row.said.flatMap(({ id, stamp, coachId }) => entry(id, stamp[0], coachId));
    const ratings = row.ratings.flatMap(({ slot, at }) => entry(skills.get(slot)?.id, at));
    return ratings.concat(row.note ? entry('note', row.note.at) : []);
  });
}

export interface Lacking {
  /** Ratings, notes and check-ins. */
  count: number;
  coaches: string[];
}

/** What a tryout held before a restore, and does not hold now. */
export function lackingIn(before: LeagueState, now: LeagueState, tryoutId: string): Lacking {
  const held = entriesAt(now, tryoutId, now);
  const latest = new Map(held.map(({ subject, coachId, at }) => [subject + coachId, at]));
  // A coach whose account was lost gives theirs back under a new one. Two may share a time.
  const isNew = ({ coachId }: Entry): boolean =>
    !before.get('member', memberKey(before.leagueId, coachId));
  const underNewIds = groupedBy(held.filter(isNew), ({ subject, at }) => subject + at);
  const lacking = entriesAt(before, tryoutId, now).filter(
    ({ subject, coachId, at }) =>
      (latest.get(subject + coachId) ?? 0) < at && !underNewIds.get(subject + at)?.pop(),
  );
  const coaches = [...new Set(lacking.map(({ coachId }) => coachId))].flatMap(
    (coachId) => before.get('member', memberKey(before.leagueId, coachId))?.displayName ?? [],
  );
  return { count: lacking.length, coaches };
}
