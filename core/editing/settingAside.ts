import type { NewChange } from '../changes/change';
import { walkUpsBy } from '../league/keys';
import type { CheckIn, EvaluationRow, SetAside, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { athletesIn } from '../reading/athletes';
import { stands } from '../reading/checkIns';
import { givenIn } from '../reading/ratings';
import { setupOf } from '../reading/setup';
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

/** How many of each kind of entry would go, by the word for one. */
export function countsToSetAside(state: LeagueState, asked: Asked): Record<string, number> {
  const { coachId, tryouts, withRatings } = asked;
  const counts = { 'walk-up': 0, 'check-in': 0, note: 0, rating: 0, 'late refusal': 0 };
  for (const tryout of tryouts) {
    const [after, then] = [allSoFar(state, tryout, asked), state.layer()];
    if (!after) continue;
    const tryoutThen = { ...tryout, setAside: [after, ...(tryout.setAside ?? [])] };
    then.put(tryoutThen);
    const staying = new Set(athletesIn(then, tryoutThen).map(({ id }) => id));
    counts['walk-up'] += athletesIn(state, tryout).filter(
      ({ id, addedBy }) => addedBy === coachId && !staying.has(id),
    ).length;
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

export function puttingBack({ id: tryoutId }: TryoutRow, coachId: string): NewChange {
  return { entity: 'setAside', op: 'delete', payload: { tryoutId, coachId } };
}

/** Sets aside what a coach has entered so far. */
export function settingAside(
  state: LeagueState,
  asked: Asked,
): Record<'changes' | 'undo', NewChange[]> {
  const [changes, undo]: [NewChange[], NewChange[]] = [[], []];
  for (const tryout of asked.tryouts) {
    const setting = (times?: SetAside): NewChange =>
      times
        ? { entity: 'setAside', op: 'upsert', payload: { tryoutId: tryout.id, ...times } }
        : puttingBack(tryout, asked.coachId);
    const after = allSoFar(state, tryout, asked);
    if (!after) continue;
    changes.push(setting(after));
    undo.push(setting(setAsideIn(tryout, asked.coachId)));
  }
  return { changes, undo };
}
