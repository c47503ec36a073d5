import type { NewChange } from '@/core/changes/change';
import type { AthleteRow } from '@/core/league/rows';
import { bibAndName } from '@/core/scoring/bibs';
import type { Edit } from '@/core/scoring/edits';
import { lastStep, restorable, type UndoStep } from '@/core/scoring/undoHistory';
import { note, rating } from '@/sync/newChanges';
import type { ScoringState, ScoringStore } from './store';

/** Queues the changes and says whether it did. */
type Submit = (changes: readonly NewChange[]) => boolean;

const MOST_STEPS = 50;

function toChanges({ tryoutId }: ScoringStore, edits: readonly Edit[]): NewChange[] {
  return edits.map((edit) => {
    const address = { tryoutId, athleteId: edit.athleteId };
    return 'text' in edit ? note(address, edit.text) : rating(address, edit.skillId, edit.value);
  });
}

function asItStands({ card, setup }: ScoringState, edit: Edit): Edit {
  const { mine, myNote } = card(edit.athleteId);
  if ('text' in edit) return { ...edit, text: myNote };
  return { ...edit, value: mine[setup.skills.findIndex(({ id }) => id === edit.skillId)] };
}

/** Makes edits that one Undo takes back. `what` says what that Undo would do. */
export function edit(
  scoring: ScoringStore,
  submit: Submit,
  whose: AthleteRow,
  edits: readonly Edit[],
  what: string,
): boolean {
  const state = scoring.getState();
  const restores = edits.map((each) => asItStands(state, each));
  if (!submit(toChanges(scoring, edits))) return false;
  const step = { who: bibAndName(whose), what, scaleId: state.setup.scale.id, restores };
  scoring.setState({ undoHistory: [...state.undoHistory, step].slice(-MOST_STEPS) });
  return true;
}

/** Sets a rating, or clears it if it has that value now, whatever the screen has yet drawn. */
export function toggle(
  scoring: ScoringStore,
  submit: Submit,
  athlete: AthleteRow,
  skillId: string,
  value: number,
): boolean {
  const { setup, card } = scoring.getState();
  const skill = setup.skills.find(({ id }) => id === skillId);
  if (!skill) return false;
  const before = card(athlete.id).mine[skill.index];
  const edits = [{ athleteId: athlete.id, skillId, value: before === value ? undefined : value }];
  return edit(scoring, submit, athlete, edits, `${skill.name} back to ${before ?? 'unrated'}`);
}

export function undo(scoring: ScoringStore, submit: Submit): UndoStep | undefined {
  const { undoHistory, setup } = scoring.getState();
  const exists = (athleteId: string): boolean => scoring.view.athlete(athleteId) !== undefined;
  const step = lastStep(undoHistory, setup, exists);
  if (!step || !submit(toChanges(scoring, restorable(step, setup, exists)))) return undefined;
  scoring.setState({ undoHistory: undoHistory.slice(0, undoHistory.indexOf(step)) });
  return step;
}
