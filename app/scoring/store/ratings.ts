import type { NewChange } from '@/core/changes/change';
import type { AthleteRow } from '@/core/league/rows';
import type { PlacedSkill } from '@/core/reading/setup';
import { bibAndName } from '@/core/scoring/bibs';
import {
  afterPress,
  myRating,
  ratingWords,
  type CardEdit,
  type RatingValue,
} from '@/core/scoring/edits';
import { lastStep, reverse, type UndoStep } from '@/core/scoring/undoHistory';
import { note, rating } from '@/sync/newChanges';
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
  const { undoHistory } = scoring.place.getState();
  const made = edits.map((edit) => ({ edit, before: scoring.now.card(edit.athleteId) }));
  if (!submit(toChanges(scoring, edits))) return false;
  if (!step.group || step.group !== undoHistory.at(-1)?.group) {
    scoring.place.setState({ undoHistory: [...undoHistory, { ...step, made }].slice(-MOST_STEPS) });
  }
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
  return makeEdits(scoring, submit, [edit], { who: bibAndName(athlete), what, group });
}

export function undo(scoring: ScoringStore, submit: Submit): UndoStep | undefined {
  const { undoHistory } = scoring.place.getState();
  const step = lastStep(undoHistory, scoring.now);
  if (!step || !submit(toChanges(scoring, reverse(step, scoring.now)))) return undefined;
  scoring.place.setState({ undoHistory: undoHistory.slice(0, undoHistory.indexOf(step)) });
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
