import type { NewChange } from '@/core/changes/change';
import type { LeagueState } from '@/core/league/state';
import { fullName } from '@/core/reading/names';
import type { PlacedSkill } from '@/core/reading/setup';
import { labelledSteps } from '@/core/scoring/chips';
import { measureWords } from '@/core/scoring/measures';
import { fromSent } from '@/core/skills/skill';
import type { LeagueView } from '../view/leagueView';
import type { Label } from './queuedChange';

function valueWords(skill: PlacedSkill, values: readonly number[]): string | undefined {
  const { skillKind, measure, choices, scale, labels } = skill;
  if (skillKind === 'measure') return values.map((one) => measureWords(measure, one)).join(', ');
  if (skillKind === 'rating' && !labels.wordsOnChips) return undefined;
  const words = skillKind === 'choice' ? choices : labelledSteps(scale, labels);
  const chosen = words.filter(({ value }) => values.includes(value));
  return chosen.map(({ label }) => label).join(' / ') || undefined;
}

/** Names what a change is about, or returns `undefined` if the state does not hold it. */
export function labelOf(
  view: LeagueView,
  state: LeagueState,
  change: NewChange,
): Label | undefined {
  if (change.entity === 'leaveOut') {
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
  const value =
    placed && change.op === 'upsert'
      ? valueWords(
          placed,
          change.payload.attempts?.map(fromSent) ??
            change.payload.values ?? [change.payload.value!],
        )
      : undefined;
  return { bib: athlete.bib, name: athlete.name, skill: skill?.name, value };
}
