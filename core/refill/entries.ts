import { splitEvaluationKey } from '../league/keys';
import type { AthleteRow, CheckInRow, EvaluationRow, SkillRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { historyOf } from '../skills/scaleHistory';
import { idIn, say, type Said } from './said';

/** A tryout's skills by slot, the deleted ones too. */
export function skillsBySlot(state: LeagueState, tryoutId: string): Map<number, SkillRow> {
  const skills = state.under('event', tryoutId).flatMap(({ id }) => state.under('skill', id));
  return new Map(skills.sort((a, b) => a.slot - b.slot).map((skill) => [skill.slot, skill]));
}

function evaluated(tryout: TryoutRow, skills: Map<number, SkillRow>, row: EvaluationRow): Said[] {
  const [tryoutId, athleteId] = splitEvaluationKey(row.id);
  const ratings = row.ratings.flatMap(({ slot, at, scale, value, attempts, values }) => {
    const skill = skills.get(slot);
    if (!skill) return [];
    const place = { tryoutId, athleteId, skillId: skill.id };
    if (value === null) return say([at, ''], 'rating', place, 'delete');
    const entered = attempts ? { attempts } : values ? { values } : { value };
    const scaleId = historyOf(tryout, skill)[scale]!.id;
    return say([at, ''], 'rating', { ...place, ...entered, scaleId });
  });
  if (!row.note) return ratings;
  return [...ratings, say([row.note.at, ''], 'note', { tryoutId, athleteId, text: row.note.text })];
}

function checkedIn({ id: key, said }: CheckInRow, userId: string, isOwner: boolean): Said[] {
  const [tryoutId, athleteId] = splitEvaluationKey(key);
  return said.flatMap(({ id, coachId, stamp, isListing, isUndone, ...what }) => {
    // Release 2.0 did not record who checked a child in.
    if (coachId ? coachId !== userId : !isOwner) return [];
    const checkInId = isUndone || id !== idIn(stamp[1]) ? idIn(id) : undefined;
    const entity = isListing || (isUndone && isOwner) ? 'listing' : 'checkIn';
    const payload = { tryoutId, athleteId, checkInId, ...what };
    return say(stamp, entity, payload, isUndone ? 'delete' : 'upsert');
  });
}

/** What a member entered at a tryout: ratings, notes and check-ins. */
export function entriesIn(
  state: LeagueState,
  tryout: TryoutRow,
  userId: string,
  isOwner: boolean,
): Said[] {
  const skills = skillsBySlot(state, tryout.id);
  const mine = state.under('evaluation', tryout.id).filter(({ id }) => id.endsWith(userId));
  return [
    ...mine.flatMap((row) => evaluated(tryout, skills, row)),
    ...state.under('checkIn', tryout.id).flatMap((row) => checkedIn(row, userId, isOwner)),
  ];
}

/** A walk-up as they were added. A name that the owner gave later comes with the owner's edits. */
export function walkedUp(state: LeagueState, row: AthleteRow): Said[] {
  const { id, walkUp, stamps, isTakenBack, addedBy } = row;
  const { tryoutId, turn = 0 } = walkUp!;
  const place = { id, tryoutId, addedBy, turn: state.get('tombstone', tryoutId) && turn };
  const [firstName, lastName] = (['firstName', 'lastName'] as const).map(
    (name) => (!stamps[name] && row[name]) || undefined,
  );
  const [at, tie] = stamps.created;
  const added = say([at, tie], 'walkUp', { ...walkUp, ...place, firstName, lastName });
  if (!isTakenBack) return [added];
  return [added, say([at + 1, tie], 'walkUp', place, 'delete')];
}
