import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { dayOf } from '@/core/dates';
import { countOf } from '@/core/plural';
import { shareFile } from '@/device/files';
import type { RefusedEntry } from '@/sync/queue/entry';
import { needsConfirming } from '@/sync/steps/notSaved';
import { SHARE_FAILED } from '../export/shareFailed';
import { notSavedCsv } from './notSavedCsv';

export type NotSavedActions = Record<
  'sendAgain' | 'share' | 'discard',
  (entries: readonly RefusedEntry[]) => void
>;

function idsOf(entries: readonly RefusedEntry[]): string[] {
  return entries.map(({ change }) => change.id);
}

/** `askAgain` is given the changes that may go again only after a fresh confirmation. */
export function useNotSavedActions(askAgain: (changeIds: string[]) => void): NotSavedActions {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();

  return {
    sendAgain(entries) {
      const asked = idsOf(entries.filter(needsConfirming));
      // Whatever depends on those goes with them, once they are confirmed.
      const held = new Set(idsOf(client.withDependents(asked)));
      const free = idsOf(entries).filter((id) => !held.has(id));
      if (free.length > 0) {
        toast(`Sending ${countOf(client.withDependents(free).length, 'change')} again`);
        client.sendAgain(free);
      }
      askAgain(asked);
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
