import { splitEvaluationKey } from '../league/keys';
import type { TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { ratingsOfTryout } from './ratings';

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
  for (const { coachId } of ratingsOfTryout(state, tryout)) tallyOf(coachId).ratings += 1;
  for (const { id, late } of state.under('evaluation', tryout.id)) {
    if (!late) continue;
    const tally = tallyOf(splitEvaluationKey(id)[2]);
    tally.takenLate += late.taken.length;
    tally.refusedLate += late.refused.length;
  }
  return tallies;
}
