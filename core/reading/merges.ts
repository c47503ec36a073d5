import type { AthleteRow, EvaluationRow, StoredRating } from '../league/rows';
import type { LeagueState } from '../league/state';

/** An athlete, the one that they were merged into, and so on. */
export function mergeChainOf(state: LeagueState, athlete: AthleteRow): AthleteRow[] {
  const chain = [athlete];
  for (const { mergedInto } of chain) {
    const into = mergedInto && state.get('athlete', mergedInto);
    if (into) chain.push(into);
  }
  return chain;
}

/** Whom this athlete's ratings count for: themselves, whom they were merged into, or nobody. */
export function survivorOf(state: LeagueState, athleteId: string): AthleteRow | undefined {
  let athlete = state.get('athlete', athleteId);
  while (athlete?.mergedInto && !athlete.deleted)
    athlete = state.get('athlete', athlete.mergedInto);
  return athlete?.deleted ? undefined : athlete;
}

/** An athlete, then all who were merged into them and have not been deleted. */
export function withMerged(state: LeagueState, athleteId: string): AthleteRow[] {
  const athlete = state.get('athlete', athleteId);
  const rows = athlete ? [athlete] : [];
  for (const { mergedIds = [] } of rows) {
    for (const id of mergedIds) {
      const merged = state.get('athlete', id);
      if (merged && !merged.deleted) rows.push(merged);
    }
  }
  return rows;
}

/**
 * One coach's evaluations of merged athletes, each cut down to what stands: the later rating of a
 * skill, and the later note. A clear hides nothing, since moving a rating from one to the other makes one.
 */
export function standing(evaluations: readonly EvaluationRow[]): readonly EvaluationRow[] {
  if (evaluations.length < 2) return evaluations;
  const inOrder = [...evaluations].sort((a, b) => (a.id < b.id ? -1 : 1));
  const latest = new Map<number, StoredRating>();
  let latestNote: EvaluationRow['note'];
  for (const { ratings, note } of inOrder) {
    for (const rating of ratings) {
      if (rating.value !== null && rating.at > (latest.get(rating.slot)?.at ?? -Infinity))
        latest.set(rating.slot, rating);
    }
    if (note?.text && note.at > (latestNote?.at ?? -Infinity)) latestNote = note;
  }
  return inOrder.map((evaluation) => ({
    ...evaluation,
    ratings: evaluation.ratings.filter((rating) => latest.get(rating.slot) === rating),
    note: evaluation.note === latestNote ? latestNote : undefined,
  }));
}
