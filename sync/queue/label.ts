import type { NewChange } from '@/core/changes/change';
import type { LeagueState } from '@/core/league/state';
import { fullName } from '@/core/reading/names';
import { ratingWords } from '@/core/scoring/edits';
import { fromSent } from '@/core/skills/skill';
import type { LeagueView } from '../view/leagueView';
import type { Label } from './queuedChange';

/** Names what a change is about, or returns `undefined` if the state does not hold it. */
export function labelOf(
  view: LeagueView,
  state: LeagueState,
  change: NewChange,
): Label | undefined {
  if (change.entity === 'leaveOut' || change.entity === 'setAside') {
    const { coachId } = change.payload;
    return { name: view.members().find(({ userId }) => userId === coachId)?.displayName };
  }
  const { payload } = change;
  const row = state.row('id' in payload ? payload.id : payload.athleteId);
  if (row?.kind !== 'athlete') return row && 'name' in row ? { name: row.name } : undefined;

  const listed = 'athleteId' in payload ? view.athleteIn(payload.tryoutId, row.id) : undefined;
  const athlete = { bib: (listed ?? row).bib ?? row.walkUp?.bib, name: fullName(row) };
  if (change.entity !== 'rating') return athlete;
  const skill = state.get('skill', change.payload.skillId);
  const placed = skill && view.setup(skill.tryoutId)?.skillsBySlot.get(skill.slot);
  const isPlain = placed?.skillKind === 'rating' && !placed.labels.wordsOnChips;
  const sent = change.op === 'upsert' && change.payload;
  const entered = sent && (sent.attempts?.map(fromSent) ?? sent.values ?? sent.value);
  const value = !placed || isPlain || entered === false ? undefined : ratingWords(placed, entered);
  return { bib: athlete.bib, name: athlete.name, skill: skill?.name, value };
}
