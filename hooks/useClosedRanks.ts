import { useConfirm, type Question } from '@/context/dialogs';
import { useClient } from '@/context/session';
import type { NewChange } from '@/core/changes/change';
import type { TryoutRow } from '@/core/league/rows';
import { closedRanksMovedBy } from '@/core/results/closedRanks';
import { countOf } from '@/core/text/phrases';
import type { LeagueView } from '@/sync/view/leagueView';
import { useSubmit } from './useSubmit';

/** Reads from disk the ratings that this device has of any tryout. It fetches no old ones. */
export async function loadStoredRatings(view: LeagueView): Promise<void> {
  const stored = view.tryouts().filter(({ id }) => view.copy.ratingsOf(id) !== 'absent');
  await Promise.all(stored.map(({ id }) => view.copy.open(id)));
}

const named = ([first, ...others]: readonly TryoutRow[]): string =>
  others.length === 0
    ? `${first!.name}, which is closed`
    : `${first!.name} and ${countOf(others.length, 'other closed tryout')}`;

/** What these changes would do to closed tryouts' ranks. Empty if nothing. */
export function closedRanksWarning(view: LeagueView, changes: readonly NewChange[]): string {
  const isWhole = (id: string): boolean => view.copy.ratingsOf(id) === 'whole';
  const { moved, unknown } = view.read(closedRanksMovedBy, changes, isWhole);
  return [
    moved.length > 0 ? `This changes the ranks in ${named(moved)}.` : [],
    unknown.length > 0 ? `This may change the ranks in ${named(unknown)}.` : [],
  ]
    .flat()
    .join(' ');
}

/** Like `useSubmit`, but asks first if the changes would move a closed tryout's ranks. */
export function useSubmitWithWarning(
  leagueId: string,
): (changes: readonly NewChange[], question: Question) => Promise<boolean> {
  const client = useClient();
  const submit = useSubmit(leagueId);
  const confirm = useConfirm();
  return async (changes, question) => {
    const view = client.league(leagueId)!;
    await loadStoredRatings(view);
    const message = closedRanksWarning(view, changes);
    return (!message || (await confirm({ ...question, message }))) && submit(changes);
  };
}
