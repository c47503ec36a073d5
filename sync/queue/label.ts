import type { NewChange } from '@/core/changes/change';
import type { LeagueState } from '@/core/league/state';
import { fullName } from '@/core/reading/names';
import type { Label } from './queuedChange';

/** Names what a change is about, or returns `undefined` if the state does not hold it. */
export function labelOf(state: LeagueState, change: NewChange): Label | undefined {
  const { payload } = change;
  const row = state.row('id' in payload ? payload.id : (payload.athleteId ?? payload.tryoutId));
  if (row?.kind !== 'athlete') return row && 'name' in row ? { name: row.name } : undefined;
  const skill = change.entity === 'rating' ? state.get('skill', change.payload.skillId) : undefined;
  return { bib: row.bib, name: fullName(row), skill: skill?.name };
}
