import { changesScale, type NewChange } from '../changes/change';
import type { SkillRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { isOnScale } from '../scale';
import { ratingsOfAthlete, ratingsOfTryout } from './ratings';
import { currentScale, skillsOf } from './setup';

function countForSkills(state: LeagueState, tryoutId: string, skills?: SkillRow[]): number {
  const tryout = state.get('tryout', tryoutId);
  return tryout ? ratingsOfTryout(state, tryout, skills).length : 0;
}

function countForDelete(state: LeagueState, id: string): number {
  const row = state.row(id);
  switch (row?.kind) {
    case 'athlete':
      return ratingsOfAthlete(state, id).length;
    case 'tryout':
      return countForSkills(state, id);
    case 'event':
      return countForSkills(state, row.tryoutId, skillsOf(state, id));
    case 'skill':
      return countForSkills(state, row.tryoutId, [row]);
    default:
      return 0;
  }
}

/** How many ratings a delete, or a change of scale that clears what does not fit, would destroy. */
export function ratingsAtStake(state: LeagueState, change: NewChange): number {
  if (change.op === 'delete' && 'id' in change.payload) {
    return countForDelete(state, change.payload.id);
  }
  if (change.entity !== 'tryout' || change.op !== 'upsert' || !changesScale(change)) return 0;
  const tryout = state.get('tryout', change.payload.id);
  if (!tryout) return 0;
  const now = currentScale(tryout);
  const {
    scaleMin: min = now.min,
    scaleMax: max = now.max,
    scaleStep: step = now.step,
  } = change.payload;
  return ratingsOfTryout(state, tryout).filter(({ value }) => !isOnScale({ min, max, step }, value))
    .length;
}
