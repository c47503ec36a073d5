import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { dayOf } from '@/core/text/dates';
import { countOf } from '@/core/text/phrases';
import { shareFile } from '@/device/files';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { SHARE_FAILED } from '@/sync/api/failure';
import { notSavedCsv } from './notSavedCsv';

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
