import { splitEvaluationKey } from '../league/keys';
import {
  NOTE_SLOT,
  type Mark,
  type Origin,
  type EvaluationRow,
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
export function enteredAt(evaluation: EvaluationRow, slot: number): number | undefined {
  return slot === NOTE_SLOT
    ? evaluation.note?.at
    : evaluation.marks.find((mark) => mark[0] === slot)?.[2];
}

export function evaluationsOfTryout(state: LeagueState, tryoutId: string): EvaluationRow[] {
  return state.under('evaluation', tryoutId);
}

export function ratingsIn(
  state: LeagueState,
  evaluations: readonly EvaluationRow[],
  tryout: TryoutRow,
  skills: readonly SkillRow[],
): LiveRating[] {
  const skillIds = new Map(skills.map((skill) => [skill.slot, skill.id]));
  const ratings: LiveRating[] = [];
  for (const evaluation of evaluations) {
    const [, athleteId, coachId] = splitEvaluationKey(evaluation.id);
    if (state.get('deleted', athleteId)) continue;
    for (const mark of evaluation.marks) {
      const skillId = skillIds.get(mark[0]);
      const value = skillId ? valueOf(tryout, mark) : null;
      if (!skillId || value === null) continue;
      const origin = evaluation.origins?.[mark[0]];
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
  return ratingsIn(state, evaluationsOfTryout(state, tryout.id), tryout, skills);
}

/** An athlete's ratings in every tryout. */
export function ratingsOfAthlete(state: LeagueState, athleteId: string): LiveRating[] {
  const byTryout = new Map<string, EvaluationRow[]>();
  for (const evaluation of state.under('evaluation', athleteId)) {
    const [tryoutId] = splitEvaluationKey(evaluation.id);
    if (!byTryout.get(tryoutId)?.push(evaluation)) byTryout.set(tryoutId, [evaluation]);
  }
  return [...byTryout].flatMap(([tryoutId, evaluations]) => {
    const tryout = state.get('tryout', tryoutId);
    return tryout ? ratingsIn(state, evaluations, tryout, skillsOfTryout(state, tryoutId)) : [];
  });
}
