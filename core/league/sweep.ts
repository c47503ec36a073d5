import { listKey } from './keys';
import type { EvaluationRow, ListRow, TombstoneRow } from './rows';
import type { LeagueState } from './state';

function withoutSlots(evaluation: EvaluationRow, slots: ReadonlySet<number>): EvaluationRow {
  const ties = Object.entries(evaluation.ties ?? {}).filter(([slot]) => !slots.has(Number(slot)));
  return {
    ...evaluation,
    ratings: evaluation.ratings.filter(({ slot }) => !slots.has(slot)),
    ties: evaluation.ties && Object.fromEntries(ties),
  };
}

/**
 * Takes away what belonged to the erased. It strips skills from evaluations and athletes from lists,
 * and returns the ids of the athletes' and tryouts' other rows, to be dropped.
 */
export function sweep(state: LeagueState, tombstones: readonly TombstoneRow[]): string[] {
  const droppedIds = new Set<string>();
  const slotsByTryout = new Map<string, Set<number>>();
  const lists = new Map<string, ListRow>();
  for (const { id, skill } of tombstones) {
    if (skill) {
      const slots = slotsByTryout.get(skill.tryoutId) ?? new Set();
      slotsByTryout.set(skill.tryoutId, slots.add(skill.slot));
    } else {
      for (const row of [...state.under('evaluation', id), ...state.under('checkIn', id)])
        droppedIds.add(row.id);
      for (const list of state.under('list', id)) lists.set(list.id, list);
    }
  }
  const erasedIds = new Set(tombstones.flatMap(({ id }) => [id, listKey(id)]));
  for (const list of lists.values()) {
    if (erasedIds.has(list.id)) droppedIds.add(list.id);
    else state.put({ ...list, athletes: list.athletes.filter(({ id }) => !erasedIds.has(id)) });
  }
  for (const [tryoutId, slots] of slotsByTryout) {
    for (const evaluation of state.under('evaluation', tryoutId)) {
      if (evaluation.ratings.some(({ slot }) => slots.has(slot)))
        state.put(withoutSlots(evaluation, slots));
    }
  }
  for (const id of droppedIds) state.forget(id);
  return [...droppedIds];
}
