import { splitEvaluationKey } from '../league/keys';
import { NOTE_SLOT, type TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { survivorOf } from './children';
import { enteredAt, ratingsOfTryout } from './ratings';
import { isSetAside } from './setAside';
import { skillsOfTryout } from './setup';

export interface CoachTally {
  ratings: number;
  /** Ratings and notes that were taken while the tryout was closed, and those still refused. */
  takenLate: number;
  refusedLate: number;
}

/** What each coach has in, by user id. A coach with nothing in is absent. */
export function coachTallies(state: LeagueState, tryout: TryoutRow): Map<string, CoachTally> {
  const tallies = new Map<string, CoachTally>();
  const tallyOf = (coachId: string): CoachTally => {
    const tally = tallies.get(coachId) ?? { ratings: 0, takenLate: 0, refusedLate: 0 };
    tallies.set(coachId, tally);
    return tally;
  };
  for (const { coachId, stored } of ratingsOfTryout(state, tryout))
    if (!isSetAside(tryout, coachId, stored.at, true)) tallyOf(coachId).ratings += 1;
  const slots = new Set([NOTE_SLOT, ...skillsOfTryout(state, tryout.id).map(({ slot }) => slot)]);
  for (const row of state.under('evaluation', tryout.id)) {
    if (!row.late) continue;
    const [, athleteId, coachId] = splitEvaluationKey(row.id);
    // With no row, they are a walk-up who was refused as well.
    if (state.row(athleteId) && !survivorOf(state, athleteId)) continue;
    for (const slot of row.late.taken.filter((one) => slots.has(one)))
      if (!isSetAside(tryout, coachId, enteredAt(row, slot) ?? 0, slot !== NOTE_SLOT))
        tallyOf(coachId).takenLate += 1;
    for (const { slot, at } of row.late.refused)
      if (slots.has(slot) && !isSetAside(tryout, coachId, at)) tallyOf(coachId).refusedLate += 1;
  }
  return tallies;
}
