import { useEffect } from 'react';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { countOf } from '@/core/plural';

/** Tells the coach, on whatever screen, when the server refuses a change or takes a league away. */
export function useSyncToasts(): void {
  const client = useClient();
  const toast = useToast();
  useEffect(
    () =>
      client.notices.subscribe((notice) => {
        if (notice.type === 'refused') {
          const reason = notice.entries[0]!.problem.message;
          // Each toast replaces the last, so it counts the earlier answers' refusals too.
          const alike = client.notSaved().filter(({ problem }) => problem.message === reason);
          toast(`${countOf(alike.length, 'change')} not saved. ${reason}`, 'error');
        } else if (notice.type === 'leagueGone') {
          const { name, wasRemoved } = notice;
          toast(wasRemoved ? `You are no longer a coach in ${name}.` : `${name} has been deleted.`);
        }
      }),
    [client, toast],
  );
}
