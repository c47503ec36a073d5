import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import type { LeagueState } from '@/core/league/state';
import { useRatings } from '@/hooks/useRatings';
import type { LeagueView } from '@/sync/view/leagueView';

const RECOUNT_MS = 2000;

/** The state changes in place, so an empty layer over it gives React a new value to see. */
function snapshotOf(view: LeagueView): { view: LeagueView; revision: number; state: LeagueState } {
  return { view, revision: view.revision, state: view.state.layer() };
}

/**
 * For counts that read a whole league. It follows the owner's edits at once and arriving ratings
 * after a pause, and holds still while the screen is out of sight, so that scoring pays nothing.
 */
export function useSnapshot(view: LeagueView): LeagueState {
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState(() => snapshotOf(view));

  useLayoutEffect(() => {
    if (!isFocused) return;
    function take(): void {
      setSnapshot((last) =>
        last.view === view && last.revision === view.revision ? last : snapshotOf(view),
      );
    }
    take();
    const timer = setInterval(take, RECOUNT_MS);
    const stop = view.changed.subscribe(() => !view.changedEvaluations && take());
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [view, isFocused]);
  return snapshot.state;
}

/** Loads the ratings that this device has of these tryouts, and says whether that is all of them. */
export function useStoredRatings(view: LeagueView, tryoutIds: readonly string[]): boolean {
  const stored = tryoutIds.filter((id) => view.copy.ratingsOf(id) !== 'absent');
  return useRatings(view, ...stored) === 'whole' && stored.length === tryoutIds.length;
}
