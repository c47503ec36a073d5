import { Refusal } from '../protocol/errors';
import { evaluationKey } from '../league/keys';
import type { EvaluationRow } from '../league/rows';
import { isLater } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { recordsOf } from '../reading/children';
import { enteredAt } from '../reading/ratings';
import { isTooLate, refusalByClosing } from './closing';
import { find, type Edit } from './edit';

// What ratings and notes share: each fills one slot of its coach's evaluation.

interface Place {
  tryoutId: string;
  athleteId: string;
}

const NONE_LATE: NonNullable<EvaluationRow['late']> = { taken: [], refused: [] };

/** Stops counting a slot as refused, unless what was refused is later than `at`. */
export function withoutRefusal(evaluation: EvaluationRow, slot: number, at: number): EvaluationRow {
  const { late } = evaluation;
  if (!late) return evaluation;
  const refused = late.refused.filter((one) => one.slot !== slot || one.at > at);
  return refused.length === late.refused.length
    ? evaluation
    : { ...evaluation, late: { ...late, refused } };
}

function withRefusal(evaluation: EvaluationRow, slot: number, at: number): EvaluationRow {
  const { taken, refused } = evaluation.late ?? NONE_LATE;
  if (refused.some((one) => one.slot === slot && one.at >= at)) return evaluation;
  const others = refused.filter((one) => one.slot !== slot);
  return { ...evaluation, late: { taken, refused: [...others, { slot, at }] } };
}

function withTaken(evaluation: EvaluationRow, slot: number): EvaluationRow {
  const { taken, refused } = evaluation.late ?? NONE_LATE;
  return { ...evaluation, late: { taken: [...new Set([...taken, slot])], refused } };
}

/** Fills a slot of the caller's evaluation, unless something later is there. `fill` may refuse. */
export function enter(
  edit: Edit,
  { tryoutId, athleteId }: Place,
  slot: number,
  fill: (before: EvaluationRow) => Partial<EvaluationRow>,
): void {
  const { state, stamp } = edit;
  const [at, tie] = stamp;
  const tryout = find(edit, 'tryout', tryoutId);
  const isLate = isTooLate(edit, tryout);
  // A walk-up who was added after the closing has no row, and their ratings are refused as late too.
  if (!isLate || state.row(athleteId) || edit.isInOtherLeague(athleteId))
    find(edit, 'athlete', athleteId);
  const id = evaluationKey(tryoutId, athleteId, edit.userId);
  const before = state.get('evaluation', id) ?? { kind: 'evaluation', id, ratings: [] };
  const heldTie = before.ties?.[slot] ?? '';
  if (heldTie === tie) return;
  const heldAt = enteredAt(before, slot);
  const wins = heldAt === undefined || isLater(stamp, [heldAt, heldTie]);

  if (tryout.status === 'draft') throw new Refusal('tryout_draft');
  // One that loses anyway may have been accepted before, and must not end in Not saved.
  if (isLate && wins) {
    state.put(withRefusal(before, slot, at));
    throw refusalByClosing(tryout);
  }
  const filled = fill(before);
  if (!wins) return;
  const after = {
    ...withoutRefusal(before, slot, at),
    ...filled,
    ties: { ...before.ties, [slot]: tie },
  };
  state.put(tryout.status === 'closed' ? withTaken(after, slot) : after);
}

function mineOf(state: LeagueState, place: Place, userId: string): EvaluationRow | undefined {
  return state.get('evaluation', evaluationKey(place.tryoutId, place.athleteId, userId));
}

export function lastEnteredAt(
  state: LeagueState,
  place: Place,
  userId: string,
  slot?: number,
): number {
  const evaluation = mineOf(state, place, userId);
  return (evaluation && slot !== undefined && enteredAt(evaluation, slot)) || 0;
}

/** The child's other records in which the coach has something that would show through an edit. */
export function othersHolding(
  state: LeagueState,
  { tryoutId, athleteId }: Place,
  userId: string,
  holds: (evaluation: EvaluationRow) => boolean,
): Place[] {
  return recordsOf(state, athleteId)
    .map(({ id }) => ({ tryoutId, athleteId: id }))
    .filter((place) => {
      const evaluation = place.athleteId !== athleteId && mineOf(state, place, userId);
      return evaluation && holds(evaluation);
    });
}
