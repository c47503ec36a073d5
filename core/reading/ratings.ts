import { evaluationKey, splitEvaluationKey } from '../league/keys';
import {
  NOTE_SLOT,
  type AthleteRow,
  type EvaluationRow,
  type StoredRating,
  type TryoutRow,
} from '../league/rows';
import type { LeagueState } from '../league/state';
import { followScale } from '../skills/scaleHistory';
import { resultOf } from '../skills/skill';
import { standing, survivorOf, withMerged } from './merges';
import { setupOf, type PlacedSkill } from './setup';

/** A rating that stands: not cleared, on today's scale, of a skill and athlete that are not deleted. */
export interface LiveRating {
  athleteId: string;
  coachId: string;
  skillId: string;
  value: number;
  stored: StoredRating;
  /** Where it is kept, which may be with an athlete who was merged into this one. */
  evaluation: EvaluationRow;
}

/** A step on today's scale, a measure's result or a choice's value. `null` if it does not count. */
export function valueOf(skill: PlacedSkill, rating: StoredRating): number | null {
  const value = followScale(skill.history, rating.scale, rating.value);
  if (value === null || skill.skillKind === 'rating') return value;
  if (skill.skillKind === 'measure') return resultOf(skill.measure, attemptsOf(rating));
  return skill.choices.some((choice) => choice.value === value) ? value : null;
}

export function attemptsOf({ attempts, value }: StoredRating): readonly number[] {
  return attempts ?? (value === null ? [] : [value]);
}

/** When a slot was last set or cleared. */
export function enteredAt({ ratings, note }: EvaluationRow, slot: number): number | undefined {
  return slot === NOTE_SLOT ? note?.at : ratings.find((rating) => rating.slot === slot)?.at;
}

/** What stands of a coach's evaluations of one child, given as `withMerged` returns them. */
export function evaluationsBy(
  state: LeagueState,
  tryoutId: string,
  rows: readonly AthleteRow[],
  coachId: string,
): readonly EvaluationRow[] {
  const found: EvaluationRow[] = [];
  for (const { id } of rows) {
    const evaluation = state.get('evaluation', evaluationKey(tryoutId, id, coachId));
    if (evaluation) found.push(evaluation);
  }
  return standing(found);
}

/** Whether the owner has left out a coach's ratings of one child, given as `withMerged` returns them. */
export function isLeftOut(
  { leftOut = [] }: TryoutRow,
  rows: readonly AthleteRow[],
  coachId: string,
): boolean {
  return leftOut.some(
    (one) =>
      one.coachId === coachId && (!one.athleteId || rows.some(({ id }) => id === one.athleteId)),
  );
}

/** The ratings of these skills in one tryout's evaluations. Merged athletes' must come together. */
export function ratingsIn(
  state: LeagueState,
  evaluations: readonly EvaluationRow[],
  skills: readonly PlacedSkill[],
): LiveRating[] {
  const groups = new Map<string, { athleteId: string; coachId: string; rows: EvaluationRow[] }>();
  for (const evaluation of evaluations) {
    const [, enteredFor, coachId] = splitEvaluationKey(evaluation.id);
    const athleteId = survivorOf(state, enteredFor)?.id;
    if (!athleteId || groups.get(athleteId + coachId)?.rows.push(evaluation)) continue;
    groups.set(athleteId + coachId, { athleteId, coachId, rows: [evaluation] });
  }

  const bySlot = new Map(skills.map((skill) => [skill.slot, skill]));
  const ratings: LiveRating[] = [];
  for (const { athleteId, coachId, rows } of groups.values()) {
    for (const evaluation of standing(rows)) {
      for (const stored of evaluation.ratings) {
        const skill = bySlot.get(stored.slot);
        const value = skill ? valueOf(skill, stored) : null;
        if (skill && value !== null)
          ratings.push({ athleteId, coachId, skillId: skill.id, value, stored, evaluation });
      }
    }
  }
  return ratings;
}

/** A tryout's ratings, of the given skills or of all, those that are left out among them. */
export function ratingsOfTryout(
  state: LeagueState,
  tryout: TryoutRow,
  skills: readonly PlacedSkill[] = setupOf(state, tryout).skills,
): LiveRating[] {
  return ratingsIn(state, state.under('evaluation', tryout.id), skills);
}

/** An athlete's ratings in every tryout. */
export function ratingsOfAthlete(state: LeagueState, athleteId: string): LiveRating[] {
  const evaluations = withMerged(state, athleteId).flatMap(({ id }) =>
    state.under('evaluation', id),
  );
  return [...new Set(evaluations.map(({ id }) => splitEvaluationKey(id)[0]))].flatMap(
    (tryoutId) => {
      const tryout = state.get('tryout', tryoutId);
      if (!tryout || tryout.deleted) return [];
      return ratingsIn(
        state,
        evaluations.filter(({ id }) => id.startsWith(tryoutId)),
        setupOf(state, tryout).skills,
      );
    },
  );
}
