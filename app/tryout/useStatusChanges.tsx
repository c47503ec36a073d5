import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import type { TryoutStatus } from '@/core/league/rows';
import { useSubmit } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';
import { CoachTallies } from './CoachTallies';

export type StatusChanges = Record<'open' | 'askToClose' | 'showCoaches', () => void>;

/**
 * Opening and closing a tryout. The screen draws `overlays` apart from the buttons, which move when
 * the phone is turned.
 */
export function useStatusChanges(
  view: LeagueView,
  tryoutId: string,
): { changes: StatusChanges; overlays: ReactElement } {
  const submit = useSubmit(view.id);
  const [shown, show] = useState<'closing' | 'coaches'>();
  const hide = (): void => show(undefined);

  function setStatus(status: TryoutStatus): void {
    hide();
    submit([{ entity: 'tryout', op: 'upsert', payload: { id: tryoutId, status } }]);
  }

  const tallies = <CoachTallies view={view} tryoutId={tryoutId} />;
  return {
    changes: {
      open: () => setStatus('open'),
      askToClose: () => show('closing'),
      showCoaches: () => show('coaches'),
    },
    overlays: (
      <>
        <Dialog
          visible={shown === 'closing'}
          title="Close this tryout?"
          message="Nobody can rate after this. Ratings made before now still count when they arrive, and you can reopen it."
          confirmLabel="Close tryout"
          onConfirm={() => setStatus('closed')}
          onCancel={hide}
        >
          {tallies}
        </Dialog>
        <Sheet title="Coaches" visible={shown === 'coaches'} onClose={hide}>
          {tallies}
        </Sheet>
      </>
    ),
  };
}
