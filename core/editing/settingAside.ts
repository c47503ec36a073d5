import type { NewChange } from '../changes/change';
import type { AthleteRow, CheckIn, EvaluationRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { stands } from '../reading/checkIns';
import { childrenOf, recordsOf } from '../reading/children';
import { givenIn, ratingsOfAthlete } from '../reading/ratings';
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

/** The children whom the coach added to these tryouts, and of whom nothing else would stand. */
function strayIds(state: LeagueState, { coachId, tryouts, withRatings }: Asked): string[] {
  const isAsked = (key = ''): boolean => tryouts.some(({ id }) => key.startsWith(id));
  const isStray = ({ id, addedBy, walkUp }: AthleteRow): boolean =>
    addedBy === coachId &&
    isAsked(walkUp?.tryoutId) &&
    state.under('checkIn', id).every(({ said }) => said.every((one) => one.coachId === coachId)) &&
    state
      .under('evaluation', id)
      .every(
        (one) => isAsked(one.id) && one.id.endsWith(coachId) && (withRatings || !one.ratings[0]),
      );
  return childrenOf(state).flatMap(({ id }) => (recordsOf(state, id).every(isStray) ? id : []));
}

/** How many of each kind of entry would go, by the word for one. */
export function countsToSetAside(state: LeagueState, asked: Asked): Record<string, number> {
  const { coachId, tryouts, withRatings } = asked;
  const counts = { 'check-in': 0, note: 0, rating: 0, 'late refusal': 0 };
  for (const tryout of tryouts) {
    const checkIns = checkInsBy(state, tryout, coachId);
    counts['check-in'] += checkIns.filter((said) => said.some((one) => stands(tryout, one))).length;
    const theirs = evaluationsBy(state, tryout, coachId);
    for (const { note, counted } of givenIn(state, setupOf(state, tryout), theirs)) {
      if (note) counts.note += 1;
      if (withRatings) counts.rating += counted.length;
    }
    counts['late refusal'] += coachTallies(state, tryout).get(coachId)?.refusedLate ?? 0;
  }
  return { 'walk-up': strayIds(state, asked).length, ...counts };
}

/** Puts the coach's entries in a tryout back or, with times, sets aside those up to then. */
export function withTimes(
  { id, setAside = [] }: TryoutRow,
  coachId: string,
  times?: { until: number; ratingsUntil?: number },
): NewChange {
  const others = setAside.filter((one) => one.coachId !== coachId);
  const all = times ? [...others, { ...times, coachId }] : others;
  return { entity: 'tryout', op: 'upsert', payload: { id, setAside: all } };
}

/** Sets aside a coach's entries, and deletes their walk-ups. */
export function settingAside(
  state: LeagueState,
  asked: Asked,
): Record<'changes' | 'undo', NewChange[]> {
  const { coachId, tryouts, withRatings } = asked;
  const [changes, undo]: [NewChange[], NewChange[]] = [[], []];
  for (const tryout of tryouts) {
    // Their latest, and not the time now: a wrong clock would take in what they have yet to enter.
    const until = [
      ...checkInsBy(state, tryout, coachId).flatMap((said) => said.map(({ stamp }) => stamp[0])),
      ...evaluationsBy(state, tryout, coachId).flatMap(({ ratings, note, late }) =>
        [ratings, note ?? [], late?.refused ?? []].flat().map(({ at }) => at),
      ),
    ].reduce((a, b) => Math.max(a, b), -Infinity);
    if (until === -Infinity) continue;
    const earlier = tryout.setAside?.find((one) => one.coachId === coachId);
    const ratingsUntil = withRatings ? until : earlier?.ratingsUntil;
    changes.push(withTimes(tryout, coachId, { until, ratingsUntil }));
    undo.push(withTimes(tryout, coachId, earlier));
  }
  for (const id of strayIds(state, asked)) {
    const ratingsShown = ratingsOfAthlete(state, id).length;
    changes.push({ entity: 'athlete', op: 'delete', payload: { id, ratingsShown } });
    undo.push({ entity: 'athlete', op: 'upsert', payload: { id, restore: true } });
  }
  return { changes, undo };
}
