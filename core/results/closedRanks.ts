import { idsNamedBy, type Change, type NewChange } from '../changes/change';
import type { TryoutRow } from '../league/rows';
import { isLater } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { Refusal } from '../protocol/errors';
import { linkedRecords, survivorOf } from '../reading/children';
import { evaluationsOf } from '../reading/ratings';
import { setupOf, tryoutsOf } from '../reading/setup';
import { applyChange } from '../rules/applyChange';
import { rankedFrom, resultsOf } from './results';

/** The league as it would be after the owner's changes, leaving out any that would be refused. */
function stateAfter(state: LeagueState, changes: readonly NewChange[]): LeagueState {
  const userId = state.get('league', state.leagueId)!.ownerId;
  const trial = { state: state.layer(), userId, displayName: '', isInOtherLeague: () => false };
  changes.forEach((change, place) => {
    const now = Number.MAX_SAFE_INTEGER - changes.length + place;
    try {
      applyChange({ ...trial, changeId: '', stamp: [now, ''], now }, change as Change);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  });
  return trial.state;
}

/** Each rank and who holds it, by the record that stands for them in the end. */
function ranksIn(state: LeagueState, tryout: TryoutRow, end: LeagueState): string {
  return resultsOf(state, setupOf(state, tryout))
    .groups.flatMap(({ key, athletes }) =>
      athletes
        .filter(({ rank }) => rank)
        .map(({ athlete, rank }) => `${key} ${rank} ${survivorOf(end, athlete.id)?.id}`),
    )
    .sort()
    .join();
}

/**
 * The closed tryouts whose ranks these changes would move, and those where they might, because
 * their ratings are not all at hand.
 */
export function closedRanksMovedBy(
  state: LeagueState,
  changes: readonly NewChange[],
  isWhole: (tryoutId: string) => boolean,
): { moved: TryoutRow[]; unknown: TryoutRow[] } {
  const ids = changes.flatMap(idsNamedBy);
  const records = ids.flatMap((id) => linkedRecords(state, id));
  const setups = ids.map(
    (id) => (state.get('skill', id) ?? state.get('event', id))?.tryoutId ?? id,
  );
  const closed = tryoutsOf(state).filter(({ status }) => status === 'closed');
  const after = stateAfter(state, changes);

  const mayHold = (id: string): boolean => {
    const { closedAt = Infinity } = state.get('tryout', id) ?? {};
    return (
      setups.includes(id) || records.some(({ stamps }) => isLater([closedAt, ''], stamps.created))
    );
  };
  const holds = (id: string): boolean =>
    setups.includes(id) || evaluationsOf(state, id, records).length > 0;

  const [moved, unknown]: [TryoutRow[], TryoutRow[]] = [[], []];
  for (const tryout of closed) {
    const changed = after.get('tryout', tryout.id)!;
    const sources = [...rankedFrom(state, tryout), ...rankedFrom(after, changed)];
    if (changed.deleted) continue;
    if (!sources.every(isWhole)) {
      if (sources.some(mayHold)) unknown.push(tryout);
    } else if (sources.some(holds)) {
      if (ranksIn(state, tryout, after) !== ranksIn(after, changed, after)) moved.push(tryout);
    }
  }
  return { moved, unknown };
}
