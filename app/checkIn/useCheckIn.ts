import { useClient } from '@/context/session';
import { checkingIn, undoingCheckIn, type CheckInEdits } from '@/core/checkIn/desk';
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
  const client = useClient();
  const submit = useSubmit(view.id);
  const offerUndo = useUndoToast(view.id);
  return (athletes, edits) => {
    const checkInId = client.newId();
    const undo = athletes.map(({ id }) => undoingCheckIn(tryoutId, id, checkInId));
    if (!submit(athletes.map(({ id }) => checkingIn(tryoutId, id, { ...edits, checkInId }))))
      return;
    tick();
    guardTouches();
    offerUndo(outcomeOf(athletes, edits), undo);
  };
}
