import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { dayOf } from '@/core/dates';
import { countOf } from '@/core/plural';
import { shareFile } from '@/device/files';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { SHARE_FAILED } from '../export/shareFailed';
import { notSavedCsv } from './notSavedCsv';

export type NotSavedActions = Record<
  'sendAgain' | 'share' | 'discard',
  (entries: readonly RefusedChange[]) => void
>;

function idsOf(entries: readonly RefusedChange[]): string[] {
  return entries.map(({ change }) => change.id);
}

export function useNotSavedActions(): NotSavedActions {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();

  return {
    sendAgain(entries) {
      const ids = idsOf(entries);
      toast(`Sending ${countOf(client.withDependents(ids).length, 'change')} again`);
      client.sendAgain(ids);
    },

    share(entries) {
      const name = `Not saved-${dayOf(client.now())}.csv`;
      const text = notSavedCsv(client, client.withDependents(idsOf(entries)));
      shareFile(name, text).catch(() => toast(SHARE_FAILED, 'error'));
    },

    async discard(entries) {
      const doomed = client.withDependents(idsOf(entries));
      const others = doomed.length - entries.length;
      const dependents = `${countOf(others, 'other change depends', 'other changes depend')} on it and will go too. `;
      const isSure = await confirm({
        title: `Discard ${countOf(entries.length, 'change')}?`,
        message: `${others > 0 ? dependents : ''}This cannot be undone. Export first to keep a record.`,
        confirmLabel: 'Discard',
        danger: true,
      });
      if (isSure) client.discard(idsOf(doomed));
    },
  };
}
