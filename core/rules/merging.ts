import { Refusal } from '../protocol/errors';
import type { AthleteRow } from '../league/rows';
import { winsUnsetField, withStamp } from '../league/stamps';
import { LIMITS } from '../fields/limits';
import { mergeChainOf, withMerged } from '../reading/merges';
import { find, requireRoom, type Edit } from './edit';

function requireMergeable({ state }: Edit, id: string, into: AthleteRow): void {
  const chain = mergeChainOf(state, into);
  if (chain.some((athlete) => athlete.id === id)) {
    throw new Refusal('invalid', 'Those two are already one athlete.');
  }
  const count = Math.max(chain.length, withMerged(state, chain.at(-1)!.id).length);
  requireRoom(
    count + withMerged(state, id).length - 1,
    LIMITS.mergedAthletes,
    'A merge',
    'athletes',
  );
}

/** Says that one athlete is another or, with `null`, takes that back. No rating moves: readers follow. */
export function merge(edit: Edit, id: string, intoId: string | null): void {
  const { state, stamp } = edit;
  const athlete = find(edit, 'athlete', id);
  if (intoId) requireMergeable(edit, id, find(edit, 'athlete', intoId));
  if (!winsUnsetField(athlete, 'mergedInto', stamp)) return;

  const left = athlete.mergedInto && state.get('athlete', athlete.mergedInto);
  if (left) state.put({ ...left, mergedIds: left.mergedIds?.filter((other) => other !== id) });
  const into = intoId && state.get('athlete', intoId);
  if (into) state.put({ ...into, mergedIds: [...(into.mergedIds ?? []), id] });
  state.put({ ...withStamp(athlete, 'mergedInto', stamp), mergedInto: intoId ?? undefined });
}
