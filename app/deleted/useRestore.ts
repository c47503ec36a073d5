import { useConfirm, type Question } from '@/context/dialogs';
import type { DeletableRow } from '@/core/league/rows';
import { useSubmitWithWarning } from '@/hooks/useClosedRanks';
import { restoring } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';
import { namesakeOf } from './namesakes';

/** Returns a function that restores something, after any question, and says whether it did. */
export function useRestore(
  view: LeagueView,
): (row: DeletableRow, question: Question) => Promise<boolean> {
  const confirm = useConfirm();
  const submit = useSubmitWithWarning(view.id);
  return async (row, question) => {
    const namesake = view.read(namesakeOf, row);
    if (namesake && !(await confirm({ ...question, message: namesake.message }))) return false;
    return submit([restoring(row.kind, row.id), ...(namesake?.changes ?? [])], question);
  };
}
