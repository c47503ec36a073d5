import type { LeagueState } from '../league/state';
import { childrenOf, recordsOf } from './children';

/** The ids of the children whom only this coach added: those with no rating or note, and those with only theirs. */
export function strayWalkUps(
  state: LeagueState,
  coachId: string,
): Record<'unrated' | 'rated', string[]> {
  const strays = { unrated: [] as string[], rated: [] as string[] };
  for (const { id, addedBy } of childrenOf(state)) {
    const records = addedBy === coachId ? recordsOf(state, id) : [];
    if (records.length === 0 || records.some((record) => record.addedBy !== coachId)) continue;
    const evaluations = records.flatMap((record) => state.under('evaluation', record.id));
    if (evaluations.every((one) => one.id.endsWith(coachId)))
      strays[evaluations.length > 0 ? 'rated' : 'unrated'].push(id);
  }
  return strays;
}
