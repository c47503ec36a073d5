import { checkingIn, type CheckInEdits } from '@/core/checkIn/desk';
import type { ListedAthlete } from '@/core/reading/athletes';
import { fullName } from '@/core/reading/names';
import { tick } from '@/device/haptics';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';
import { guardTouches } from '@/hooks/useTouchGuard';
import type { LeagueView } from '@/sync/view/leagueView';

export type CheckIn = (athletes: readonly ListedAthlete[], edits: CheckInEdits) => void;

function outcomeOf(athletes: readonly ListedAthlete[], { attendance, bib }: CheckInEdits): string {
  const who =
    athletes.length === 1 ? `${fullName(athletes[0]!)} is` : `${athletes.length} athletes are`;
  return `${who} ${attendance ?? 'not here yet'}${bib ? `: bib ${bib}` : ''}`;
}

/** Returns a function that marks athletes here or absent, and offers Undo. */
export function useCheckIn(view: LeagueView, tryoutId: string): CheckIn {
  const submit = useSubmit(view.id);
  const offerUndo = useUndoToast(view.id);
  return (athletes, edits) => {
    const undo = athletes.map(({ id, attendance = null, bib = null }) => {
      const ownBib = bib === view.athlete(id)?.bib ? null : bib;
      return checkingIn(
        tryoutId,
        id,
        'bib' in edits ? { attendance, bib: ownBib } : { attendance },
      );
    });
    if (!submit(athletes.map(({ id }) => checkingIn(tryoutId, id, edits)))) return;
    tick();
    guardTouches();
    offerUndo(outcomeOf(athletes, edits), undo);
  };
}
