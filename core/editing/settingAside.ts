import type { NewChange } from '../changes/change';
import { walkUpsBy } from '../league/keys';
import type { CheckIn, EvaluationRow, SetAside, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { knownChildren } from '../reading/athletes';
import { stands } from '../reading/checkIns';
import { givenIn } from '../reading/ratings';
import { setupOf, tryoutsOf } from '../reading/setup';
import { coachTallies } from '../reading/tallies';

interface Asked {
  coachId: string;
  tryouts: readonly TryoutRow[];
  withRatings: boolean;
}

const checkInsBy = (state: LeagueState, { id }: TryoutRow, coachId: string): CheckIn[][] =>
  state.under('checkIn', id).map(({ said }) => said.filter((one) => one.coachId === coachId));

const evaluationsBy = (state: LeagueState, { id }: TryoutRow, coachId: string): EvaluationRow[] =>
  state.under('evaluation', id).filter((one) => one.id.endsWith(coachId));

const setAsideIn = ({ setAside }: TryoutRow, coachId: string): SetAside | undefined =>
  setAside?.find((one) => one.coachId === coachId);

/** Up to their latest entry, and not to now: a wrong clock would take in what they have yet to enter. */
function allSoFar(state: LeagueState, tryout: TryoutRow, asked: Asked): SetAside | undefined {
  const { coachId, withRatings } = asked;
  const until = [
    ...state
      .under('athlete', walkUpsBy(coachId))
      .flatMap(({ walkUp, stamps }) => (walkUp!.tryoutId === tryout.id ? stamps.created[0] : [])),
    ...checkInsBy(state, tryout, coachId).flatMap((said) => said.map(({ stamp }) => stamp[0])),
    ...evaluationsBy(state, tryout, coachId).flatMap(({ ratings, note, late }) =>
      [ratings, note ?? [], late?.refused ?? []].flat().map(({ at }) => at),
    ),
  ].reduce((a, b) => Math.max(a, b), -Infinity);
  const ratingsUntil = withRatings ? until : setAsideIn(tryout, coachId)?.ratingsUntil;
  return until === -Infinity ? undefined : { coachId, until, ratingsUntil };
}

/** The same for each tryout, keeping the walk-ups who would be on some list all the same. */
function planOf(
  state: LeagueState,
  asked: Asked,
): { plan: Map<TryoutRow, SetAside>; gone: number } {
  const plan = new Map<TryoutRow, SetAside>();
  const then = state.layer();
  for (const tryout of tryoutsOf(state)) {
    // One who was kept in another tryout may have been so for what is set aside now.
    const earlier = setAsideIn(tryout, asked.coachId);
    const times = asked.tryouts.some(({ id }) => id === tryout.id)
      ? allSoFar(state, tryout, asked)
      : earlier?.keeps && { ...earlier, keeps: undefined };
    if (!times) continue;
    plan.set(tryout, times);
    const others = tryout.setAside?.filter(({ coachId }) => coachId !== asked.coachId) ?? [];
    then.put({ ...tryout, setAside: [...others, times] });
  }
  const known = knownChildren(then);
  for (const { id, mergedIds = [], walkUp } of known.filter(({ isTakenBack }) => isTakenBack)) {
    const theirs = [id, ...mergedIds].filter(
      (one) => state.get('athlete', one)!.addedBy === asked.coachId,
    );
    const times = plan.get(state.get('tryout', walkUp!.tryoutId)!);
    if (times && theirs.length > 0) (times.keeps ??= []).push(...theirs);
  }
  return { plan, gone: knownChildren(state).length - known.length };
}

/** How many of each kind of entry would go, by the word for one. */
export function countsToSetAside(state: LeagueState, asked: Asked): Record<string, number> {
  const { coachId, withRatings } = asked;
  const { gone } = planOf(state, asked);
  const counts = { 'walk-up': gone, 'check-in': 0, note: 0, rating: 0, 'late refusal': 0 };
  for (const tryout of asked.tryouts) {
    const checkIns = checkInsBy(state, tryout, coachId);
    counts['check-in'] += checkIns.filter((said) => said.some((one) => stands(tryout, one))).length;
    const theirs = evaluationsBy(state, tryout, coachId);
    for (const { note, ratings } of givenIn(state, setupOf(state, tryout), theirs)) {
      if (note) counts.note += 1;
      if (withRatings) counts.rating += ratings.length;
    }
    counts['late refusal'] += coachTallies(state, tryout).get(coachId)?.refusedLate ?? 0;
  }
  return counts;
}

/** The change that sets aside what `times` covers or, without it, puts the coach's entries back. */
function setting({ id: tryoutId }: TryoutRow, coachId: string, times?: SetAside): NewChange {
  return times
    ? { entity: 'setAside', op: 'upsert', payload: { tryoutId, ...times } }
    : { entity: 'setAside', op: 'delete', payload: { tryoutId, coachId } };
}

export type Step = Record<'changes' | 'undo', NewChange[]>;

function stepOf(coachId: string, plan: [TryoutRow, SetAside?][]): Step {
  return {
    changes: plan.map(([tryout, times]) => setting(tryout, coachId, times)),
    undo: plan.map(([tryout]) => setting(tryout, coachId, setAsideIn(tryout, coachId))),
  };
}

/** Sets aside what a coach has entered so far. */
export const settingAside = (state: LeagueState, asked: Asked): Step =>
  stepOf(asked.coachId, [...planOf(state, asked).plan]);

export const puttingBack = (tryout: TryoutRow, coachId: string): Step =>
  stepOf(coachId, [[tryout]]);
