import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { NewChange } from '@/core/changes/change';
import type { DeletableRow } from '@/core/league/rows';
import { Refusal } from '@/core/protocol/errors';

/** Returns a function that makes edits in a league and says whether it did. A toast says why not. */
export function useSubmit(leagueId: string): (changes: readonly NewChange[]) => boolean {
  const client = useClient();
  const toast = useToast();
  return (changes) => {
    try {
      client.submit(leagueId, changes);
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      toast(error.message, 'error');
      return false;
    }
  };
}

type Entity = DeletableRow['kind'];

interface Deletion {
  entity: Entity;
  id: string;
  /** The count that the confirmation showed. The owner is told if more turn out to be hidden. */
  ratingsShown: number;
}

export function restoring(entity: Entity, id: string): NewChange {
  return { entity, op: 'upsert', payload: { id, restore: true } };
}

/** Returns a function that says what was just done, in a toast whose Undo makes these changes. */
export function useUndoToast(leagueId: string): (text: string, undo: readonly NewChange[]) => void {
  const submit = useSubmit(leagueId);
  const toast = useToast();
  return (text, undo) =>
    toast(text, 'info', {
      title: 'Undo',
      onPress: () => submit(undo) && toast('Undone', 'success'),
    });
}

/** Returns a function that deletes something, offers Undo in a toast, and says whether it did. */
export function useDelete(leagueId: string): (deletion: Deletion, text: string) => boolean {
  const submit = useSubmit(leagueId);
  const offerUndo = useUndoToast(leagueId);
  return ({ entity, ...payload }, text) => {
    const isDeleted = submit([{ entity, op: 'delete', payload }]);
    if (isDeleted) offerUndo(text, [restoring(entity, payload.id)]);
    return isDeleted;
  };
}
