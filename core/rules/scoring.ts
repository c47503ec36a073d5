import type { Change } from '../changes/change';
import { problem, Refusal, type Problem } from '../errors';
import { evaluationKey } from '../league/keys';
import { NOTE_SLOT, type Mark, type EvaluationRow, type TryoutRow } from '../league/rows';
import { isLater } from '../league/stamps';
import { enteredAt } from '../reading/ratings';
import { followScale, isOnScale } from '../scale';
import { find, type Edit } from './edit';

type Scoring = Extract<Change, { entity: 'rating' | 'note' }>;

/** Why nothing new may be entered in this tryout, if that is so. */
export function whyNotOpen({ status }: TryoutRow): Problem | undefined {
  if (status === 'open') return undefined;
  return problem(status === 'draft' ? 'tryout_draft' : 'tryout_closed');
}

function findSlot(edit: Edit, change: Scoring): number {
  if (change.entity === 'note') return NOTE_SLOT;
  const skill = find(edit, 'skill', change.payload.skillId);
  if (skill.tryoutId !== change.payload.tryoutId) {
    throw new Refusal('invalid', 'That skill belongs to another tryout.');
  }
  return skill.slot;
}

/** Counts a slot once per closing, however often it is sent. */
function withLate(
  evaluation: EvaluationRow,
  closedAt: number,
  outcome: 'taken' | 'refused',
  slot: number,
): EvaluationRow {
  const late =
    evaluation.late?.closedAt === closedAt ? evaluation.late : { closedAt, taken: [], refused: [] };
  if (late[outcome].includes(slot)) return evaluation;
  return { ...evaluation, late: { ...late, [outcome]: [...late[outcome], slot] } };
}

function toMark(tryout: TryoutRow, change: Scoring, slot: number, at: number): Mark | undefined {
  if (change.entity === 'note') return undefined;
  const current = tryout.scales.length - 1;
  if (change.op === 'delete') return [slot, null, at, current];

  const { value, scaleId } = change.payload;
  const madeOn = scaleId ? tryout.scales.findIndex(({ id }) => id === scaleId) : current;
  const scale = tryout.scales[madeOn];
  if (!scale) throw new Refusal('unknown_scale');
  if (!isOnScale(scale, value)) throw new Refusal('off_scale');
  return [slot, value, at, madeOn];
}

function withMark(evaluation: EvaluationRow, tryout: TryoutRow, mark: Mark): EvaluationRow {
  const [slot, value, , madeOn] = mark;
  if (value !== null && followScale(tryout.scales, madeOn, value) === null) {
    throw new Refusal('scale_changed');
  }
  return { ...evaluation, marks: [...evaluation.marks.filter((other) => other[0] !== slot), mark] };
}

/** Sets or clears the caller's own rating or note. */
export function applyScoring(edit: Edit, change: Scoring): void {
  const { state, stamp } = edit;
  const [at, tie] = stamp;
  const tryout = find(edit, 'tryout', change.payload.tryoutId);
  const athlete = find(edit, 'athlete', change.payload.athleteId);
  const slot = findSlot(edit, change);
  const id = evaluationKey(tryout.id, athlete.id, edit.userId);
  const before = state.get('evaluation', id) ?? { kind: 'evaluation', id, marks: [] };
  const replacedTie = before.origins?.[slot]?.[0] ?? '';
  if (replacedTie === tie) return;

  const { closedAt } = tryout;
  const notOpen = whyNotOpen(tryout);
  // What was stamped before the closing was entered while the tryout was Open.
  if (notOpen && (closedAt === undefined || at >= closedAt)) {
    if (closedAt !== undefined) state.put(withLate(before, closedAt, 'refused', slot));
    throw new Refusal(notOpen);
  }

  const mark = toMark(tryout, change, slot, at);
  const replacedAt = enteredAt(before, slot);
  if (replacedAt !== undefined && !isLater(stamp, [replacedAt, replacedTie])) return;

  const text = 'text' in change.payload ? change.payload.text : '';
  const evaluation: EvaluationRow = {
    ...(mark ? withMark(before, tryout, mark) : { ...before, note: { text, at } }),
    origins: { ...before.origins, [slot]: [tie, edit.commit, edit.deviceId] },
  };
  state.put(closedAt === undefined ? evaluation : withLate(evaluation, closedAt, 'taken', slot));
}
