import { splitSheetKey } from '../league/keys';
import {
  NOTE_SLOT,
  type Mark,
  type Origin,
  type SheetRow,
  type SkillRow,
  type TryoutRow,
} from '../league/rows';
import type { LeagueState } from '../league/state';
import { followScale } from '../scale';
import { skillsOfTryout } from './setup';

/** A rating that counts: not cleared, on today's scale, of a skill and athlete that still exist. */
export interface LiveRating {
  athleteId: string;
  coachId: string;
  skillId: string;
  value: number;
  at: number;
  origin?: Origin;
}

/** A mark's value on today's scale, or `null` if the coach or a change of scale cleared it. */
export function valueOf(tryout: TryoutRow, mark: Mark): number | null {
  return mark[1] === null ? null : followScale(tryout.scales, mark[3], mark[1]);
}

/** When a slot was last set or cleared. */
export function enteredAt(sheet: SheetRow, slot: number): number | undefined {
  return slot === NOTE_SLOT ? sheet.note?.at : sheet.marks.find((mark) => mark[0] === slot)?.[2];
}

export function sheetsOfTryout(state: LeagueState, tryoutId: string): SheetRow[] {
  return state.under('sheet', tryoutId);
}

export function ratingsIn(
  state: LeagueState,
  sheets: readonly SheetRow[],
  tryout: TryoutRow,
  skills: readonly SkillRow[],
): LiveRating[] {
  const skillIds = new Map(skills.map((skill) => [skill.slot, skill.id]));
  const ratings: LiveRating[] = [];
  for (const sheet of sheets) {
    const [, athleteId, coachId] = splitSheetKey(sheet.id);
    if (state.get('deleted', athleteId)) continue;
    for (const mark of sheet.marks) {
      const skillId = skillIds.get(mark[0]);
      const value = skillId ? valueOf(tryout, mark) : null;
      if (!skillId || value === null) continue;
      const origin = sheet.origins?.[mark[0]];
      ratings.push({ athleteId, coachId, skillId, value, at: mark[2], origin });
    }
  }
  return ratings;
}

/** A tryout's ratings, of the given skills or of all. */
export function ratingsOfTryout(
  state: LeagueState,
  tryout: TryoutRow,
  skills: readonly SkillRow[] = skillsOfTryout(state, tryout.id),
): LiveRating[] {
  return ratingsIn(state, sheetsOfTryout(state, tryout.id), tryout, skills);
}

/** An athlete's ratings in every tryout. */
export function ratingsOfAthlete(state: LeagueState, athleteId: string): LiveRating[] {
  const byTryout = new Map<string, SheetRow[]>();
  for (const sheet of state.under('sheet', athleteId)) {
    const [tryoutId] = splitSheetKey(sheet.id);
    if (!byTryout.get(tryoutId)?.push(sheet)) byTryout.set(tryoutId, [sheet]);
  }
  return [...byTryout].flatMap(([tryoutId, sheets]) => {
    const tryout = state.get('tryout', tryoutId);
    return tryout ? ratingsIn(state, sheets, tryout, skillsOfTryout(state, tryoutId)) : [];
  });
}
