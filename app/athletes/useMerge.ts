import type { LeagueState } from '@/core/league/state';
import { athletesIn, athletesOf } from '@/core/reading/athletes';
import { fullName, isNamed } from '@/core/reading/names';
import { likelyDoubles, merging, type Double } from '@/core/roster/doubles';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';
import { afterPaint } from '@/sync/view/queries';

type Pair = Pick<Double, 'extra' | 'kept'>;

function outcomeOf(pairs: readonly Pair[]): string {
  if (pairs.length > 1) return `${pairs.length} doubles merged`;
  const { extra, kept } = pairs[0]!;
  return extra.walkUp && !isNamed(extra)
    ? `#${extra.walkUp.bib} is ${fullName(kept)}`
    : `Merged into ${fullName(kept)}`;
}

/** Returns a function that merges athletes, offers Undo in a toast, and says whether it did. */
export function useMerge(leagueId: string): (pairs: readonly Pair[]) => boolean {
  const submit = useSubmit(leagueId);
  const offerUndo = useUndoToast(leagueId);
  return (pairs) => {
    const isMerged = submit(pairs.map(({ extra, kept }) => merging(extra.id, kept.id)));
    if (isMerged)
      offerUndo(
        outcomeOf(pairs),
        pairs.map(({ extra }) => merging(extra.id, null)),
      );
    return isMerged;
  };
}

export const doublesIn = afterPaint((state: LeagueState) =>
  likelyDoubles(athletesOf(state), (tryoutId) => {
    const tryout = state.get('tryout', tryoutId);
    return tryout ? athletesIn(state, tryout) : [];
  }),
);
