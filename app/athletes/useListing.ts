import { useClient } from '@/context/session';
import type { NewChange } from '@/core/changes/change';
import type { KeptDetails } from '@/core/fields/athlete';
import type { FieldEdits } from '@/core/league/stamps';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';

type Line = FieldEdits<KeptDetails> & { athleteId: string };

/** Returns a function that adds athletes to a tryout's own list or corrects them there, with Undo. */
export function useListing(
  leagueId: string,
): (tryoutId: string, lines: readonly Line[], outcome: string) => boolean {
  const client = useClient();
  const submit = useSubmit(leagueId);
  const offerUndo = useUndoToast(leagueId);
  return (tryoutId, lines, outcome) => {
    const checkInId = client.newId();
    const change = (op: NewChange['op'], line: Line): NewChange =>
      ({ entity: 'listing', op, payload: { ...line, tryoutId, checkInId } }) as NewChange;
    if (!submit(lines.map((line) => change('upsert', line)))) return false;
    const undo = lines.map(({ athleteId }) => change('delete', { athleteId }));
    offerUndo(outcome, undo);
    return true;
  };
}
