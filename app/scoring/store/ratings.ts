import type { NewChange } from '@/core/changes/change';
import type { AthleteRow } from '@/core/league/rows';
import type { PlacedSkill } from '@/core/reading/setup';
import {
  afterPress,
  myRating,
  ratingWords,
  type CardEdit,
  type RatingValue,
} from '@/core/scoring/edits';
import { lastStep, reverse, type UndoStep } from '@/core/scoring/undoHistory';
import { note, rating } from '@/sync/newChanges';
import { show } from './place';
import type { ScoringState, ScoringStore } from './store';

/** Queues the changes and says whether it did. */
type Submit = (changes: readonly NewChange[]) => boolean;

const MOST_STEPS = 50;

function toChanges({ tryoutId }: ScoringStore, edits: readonly CardEdit[]): NewChange[] {
  return edits.map((edit) => {
    const address = { tryoutId, athleteId: edit.athleteId };
    return 'text' in edit
      ? note(address, edit.text)
      : rating(address, edit.skill.id, edit.value, edit.skill.skillKind);
  });
}

/** Makes edits that one Undo takes back. */
export function makeEdits(
  scoring: ScoringStore,
  submit: Submit,
  edits: readonly CardEdit[],
  step: Omit<UndoStep, 'made'>,
): boolean {
  const made = edits.map((edit) => ({ edit, before: scoring.now.card(edit.athleteId) }));
  if (!submit(toChanges(scoring, edits))) return false;
  remember(scoring, { ...step, made });
  return true;
}

function remember({ place }: ScoringStore, step: UndoStep): void {
  const { undoHistory } = place.getState();
  if (!step.group || step.group !== undoHistory.at(-1)?.group)
    place.setState({ undoHistory: [...undoHistory, step].slice(-MOST_STEPS) });
}

/** Adds a child who is not on the list, in a step that Undo takes back. */
export function addWalkUp(
  scoring: ScoringStore,
  submit: Submit,
  child: Pick<AthleteRow, 'id' | 'ageGroup'> & { bib: string },
): boolean {
  const { tryoutId, now } = scoring;
  const added = { id: child.id, afterId: now.athlete?.id };
  if (!submit([{ entity: 'walkUp', op: 'upsert', payload: { ...child, tryoutId } }])) return false;
  remember(scoring, { who: `#${child.bib}`, what: 'Taken off the list again', made: [], added });
  return true;
}

interface NewRating extends Pick<UndoStep, 'group'> {
  athlete: AthleteRow;
  skill: PlacedSkill;
  value: RatingValue;
}

/** Sets a rating. The step or choice that it has now, whatever the screen has yet drawn, clears it. */
export function rate(
  scoring: ScoringStore,
  submit: Submit,
  { athlete, skill, value, group }: NewRating,
): boolean {
  const before = myRating(scoring.now.card(athlete.id), skill);
  const after = typeof value === 'number' ? afterPress(before, value, skill.several) : value;
  const edit = { athleteId: athlete.id, skill, value: after };
  const what = `${skill.name} back to ${ratingWords(skill, before)}`;
  return makeEdits(scoring, submit, [edit], { who: scoring.now.naming.who(athlete), what, group });
}

export function undo(scoring: ScoringStore, submit: Submit): UndoStep | undefined {
  const { undoHistory } = scoring.place.getState();
  const step = lastStep(undoHistory, scoring.now);
  if (!step) return undefined;
  const { tryoutId, now } = scoring;
  const { added } = step;
  const changes: NewChange[] = added
    ? [{ entity: 'walkUp', op: 'delete', payload: { id: added.id, tryoutId } }]
    : toChanges(scoring, reverse(step, now));
  if (!submit(changes)) return undefined;
  scoring.place.setState({ undoHistory: undoHistory.slice(0, undoHistory.indexOf(step)) });
  if (added && now.find(added.id))
    return { ...step, what: 'Still on the list, since there is a rating, note or check-in' };
  if (added?.afterId && !now.athlete) show(scoring, added.afterId);
  return step;
}

/** What everyone else measured. */
export function othersResults(
  { roster, card }: ScoringState,
  skill: PlacedSkill,
  athleteId: string,
): number[] {
  return roster.flatMap(({ id }) => (id === athleteId ? [] : (card(id).means[skill.index] ?? [])));
}
