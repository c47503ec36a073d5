import { splitEvaluationKey } from './keys';
import type { DeletedRow, EvaluationRow } from './rows';
import type { LeagueState } from './state';

function withoutSlots(evaluation: EvaluationRow, slots: ReadonlySet<number>): EvaluationRow {
  const origins = Object.entries(evaluation.origins ?? {}).filter(
    ([slot]) => !slots.has(Number(slot)),
  );
  return {
    ...evaluation,
    marks: evaluation.marks.filter(([slot]) => !slots.has(slot)),
    origins: evaluation.origins && Object.fromEntries(origins),
  };
}

/**
 * Readers already ignore the ratings of what is deleted; this erases them. It strips deleted skills
 * from the evaluations, and returns the ids of deleted athletes' and tryouts' evaluations, to be dropped.
 */
export function sweep(state: LeagueState, deleted: readonly DeletedRow[]): string[] {
  if (deleted.length === 0) return [];
  const deletedIds = new Set(deleted.map((row) => row.id));
  const deletedSlots = new Map<string, Set<number>>();
  for (const { marks } of deleted) {
    if (!marks) continue;
    const slots = deletedSlots.get(marks.tryoutId) ?? new Set();
    deletedSlots.set(marks.tryoutId, slots.add(marks.slot));
  }

  const orphans: string[] = [];
  for (const evaluation of state.all('evaluation')) {
    const [tryoutId, athleteId] = splitEvaluationKey(evaluation.id);
    const slots = deletedSlots.get(tryoutId);
    if (deletedIds.has(tryoutId) || deletedIds.has(athleteId)) {
      orphans.push(evaluation.id);
      state.forget(evaluation.id);
    } else if (slots && evaluation.marks.some(([slot]) => slots.has(slot))) {
      state.put(withoutSlots(evaluation, slots));
    }
  }
  return orphans;
}
