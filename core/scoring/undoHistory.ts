import type { Setup } from '../reading/setup';
import type { Edit } from './edits';

export interface UndoStep {
  /** Whose rating Undo restores. */
  who: string;
  /** What Undo does to it. */
  what: string;
  scaleId: string;
  restores: readonly Edit[];
}

type Exists = (athleteId: string) => boolean;

/** The edits of a step whose athlete and skill still exist. */
export function restorable({ restores }: UndoStep, setup: Setup, exists: Exists): Edit[] {
  return restores.filter(
    (edit) =>
      exists(edit.athleteId) &&
      ('text' in edit || setup.skills.some(({ id }) => id === edit.skillId)),
  );
}

/** What Undo would take back. Values from another scale would mean something else today. */
export function lastStep(
  history: readonly UndoStep[],
  setup: Setup,
  exists: Exists,
): UndoStep | undefined {
  return history.findLast(
    (step) => step.scaleId === setup.scale.id && restorable(step, setup, exists).length > 0,
  );
}
