import { LIMITS } from '../fields/limits';
import type { Scorecard } from '../reading/scorecard';
import type { Setup } from '../reading/setup';
import { myRating, type CardEdit } from './edits';

export interface UndoStep {
  /** Whose rating Undo restores. */
  who: string;
  /** What Undo does to it. */
  what: string;
  made: readonly { edit: CardEdit; before: Scorecard }[];
  /** A walk-up whom the step added, and who was up before them. */
  added?: { id: string; afterId?: string };
  /** Edits in a row that have the same group, such as the keys of one number, are one step. */
  group?: string;
}

/** The tryout as it is now. */
interface Today {
  setup: Setup;
  /** Follows a merge. */
  find: (athleteId: string) => { id: string } | undefined;
  card: (athleteId: string) => Scorecard;
}

/** A value from another scale would mean something else today. */
function canUndo(edit: CardEdit, { setup, find }: Today): boolean {
  if (!find(edit.athleteId)) return false;
  return (
    'text' in edit || setup.skillsBySlot.get(edit.skill.slot)?.scale.id === edit.skill.scale.id
  );
}

export function lastStep(history: readonly UndoStep[], today: Today): UndoStep | undefined {
  return history.findLast(({ made, added }) =>
    added ? today.find(added.id) : made.some(({ edit }) => canUndo(edit, today)),
  );
}

/** The note as it was before an edit, followed by whatever has been written since. */
function noteWithout(edited: string, before: string, now: string): string {
  const since = now.startsWith(edited) ? now.slice(edited.length) : now;
  return [before, since.trim()].filter(Boolean).join('\n');
}

/** The edits that take a step back. Notes stay as they are if one would grow too long. */
export function reverse({ made }: UndoStep, today: Today): CardEdit[] {
  const edits = made
    .filter(({ edit }) => canUndo(edit, today))
    .map(({ edit, before }): CardEdit => {
      const athleteId = today.find(edit.athleteId)!.id;
      return 'text' in edit
        ? { athleteId, text: noteWithout(edit.text, before.myNote, today.card(athleteId).myNote) }
        : { ...edit, athleteId, value: myRating(before, edit.skill) };
    });
  const overflows = edits.some((edit) => 'text' in edit && edit.text.length > LIMITS.note);
  return overflows ? edits.filter((edit) => !('text' in edit)) : edits;
}
