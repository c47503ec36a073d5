import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { csvCells, csvFile, LINE_END, timeWriter } from '@/core/export/csv';
import { dayOf } from '@/core/text/dates';
import { countOf } from '@/core/text/phrases';
import { shareFile } from '@/device/files';
import { guardTouches } from '@/hooks/useTouchGuard';
import { SHARE_FAILED } from '@/sync/api/failure';
import type { Client } from '@/sync/client';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { enteredText, placeOf, skillText } from './describe';

export type NotSavedActions = Record<
  'sendAgain' | 'share' | 'discard',
  (changes: readonly RefusedChange[]) => void
>;

function idsOf(changes: readonly RefusedChange[]): string[] {
  return changes.map(({ change }) => change.id);
}

export function useNotSavedActions(): NotSavedActions {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();

  return {
    sendAgain(changes) {
      toast(`Sending ${countOf(changes.length, 'change')} again`);
      client.sendAgain(idsOf(changes));
    },

    share(changes) {
      guardTouches();
      const name = `Not saved-${dayOf(client.now())}.csv`;
      const text = notSavedCsv(client, changes);
      shareFile(name, text).catch(() => toast(SHARE_FAILED, 'error'));
    },

    async discard(changes) {
      const isSure = await confirm({
        title: `Discard ${countOf(changes.length, 'change')}?`,
        message: 'This cannot be undone. Export first to keep a record.',
        confirmLabel: 'Discard',
        danger: true,
      });
      if (isSure) client.discard(idsOf(changes));
    },
  };
}

const HEADINGS = ['League', 'Tryout', 'Bib', 'Name', 'Skill', 'Entered', 'Time', 'Reason'];

function notSavedCsv(client: Client, changes: readonly RefusedChange[]): string {
  const timeOf = timeWriter();
  const lines = changes.map((refused) => {
    const { change, label, problem } = refused;
    const [league, tryout] = placeOf(client, change);
    const what = [label.bib, label.name, skillText(refused), enteredText(refused)];
    const time = timeOf(Date.parse(change.payload.updatedAt));
    return csvCells([league, tryout, ...what, time, problem.message]) + LINE_END;
  });
  return csvFile(HEADINGS, lines);
}
