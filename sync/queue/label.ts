import { isScoring, type Intent } from '@/core/changes/change';
import type { LeagueState } from '@/core/league/state';
import { fullName } from '@/core/reading/names';
import type { Label } from './entry';

/** Names what a change is about, or returns `undefined` if the state does not hold it. */
export function labelOf(state: LeagueState, intent: Intent): Label | undefined {
  const row = state.row(isScoring(intent) ? intent.payload.athleteId : intent.payload.id);
  if (row?.kind !== 'athlete') return row && 'name' in row ? { name: row.name } : undefined;
  const skill = intent.entity === 'rating' ? state.get('skill', intent.payload.skillId) : undefined;
  return { bib: row.bib, name: fullName(row), skill: skill?.name };
}
