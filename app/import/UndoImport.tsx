import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { LIMITS } from '@/core/fields/limits';
import { countOf } from '@/core/text/phrases';
import { undoImport } from '@/core/roster/importChanges';
import { closedRanksWarning, loadStoredRatings } from '@/hooks/useClosedRanks';
import { usePreference } from '@/hooks/usePreference';
import { useSubmit } from '@/hooks/useSubmit';
import { lastImportPreference, type LastImport } from '@/sync/lastImport';
import type { LeagueView } from '@/sync/view/leagueView';
import { shortened } from './fields';

const OFFERED_MS = LIMITS.deletedDays * 24 * 60 * 60 * 1000;

/** Offers to undo this device's last import, until it is dismissed or grows old. */
export function UndoImport({ view }: { view: LeagueView }): ReactElement | null {
  const client = useClient();
  const submit = useSubmit(view.id);
  const confirm = useConfirm();
  const toast = useToast();
  const [last, setLast] = usePreference<LastImport>(lastImportPreference(view.id));
  if (!last || client.now() - last.at > OFFERED_MS) return null;

  async function undo(record: LastImport): Promise<void> {
    await loadStoredRatings(view);
    const { athletes, ratings, changes: planned } = view.read(undoImport, record);
    const effects = [
      athletes > 0 &&
        `${countOf(athletes, 'athlete')}, with ${countOf(ratings, 'rating')}, will go to Recently deleted.`,
      record.changed.length > 0 && 'What the file changed goes back, unless it was edited since.',
      closedRanksWarning(view, planned),
    ];
    const message = effects.filter(Boolean).join(' ');
    if (!(await confirm({ title: 'Undo the import?', message, confirmLabel: 'Undo import' })))
      return;

    // Worked out again, since a pull may have come while the question was open.
    const { changes, redo } = view.read(undoImport, record);
    if (!submit(changes)) return;
    setLast(undefined);
    toast('Import undone', 'info', {
      title: 'Redo',
      onPress: () => submit(redo) && setLast(record),
    });
  }

  async function dismiss(): Promise<void> {
    const message = 'The athletes stay as they are, and this import can no longer be undone.';
    if (await confirm({ title: 'Keep the import?', message, confirmLabel: 'Keep it' }))
      setLast(undefined);
  }

  return (
    <Banner
      tone="info"
      icon="upload"
      text={`Imported ${shortened(last.fileName)}`}
      action={{ title: 'Undo import', onPress: () => void undo(last) }}
      onDismiss={() => void dismiss()}
    />
  );
}
