import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { NewChange } from '@/core/changes/change';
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
