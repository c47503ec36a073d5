import { useEffect } from 'react';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { countOf } from '@/core/plural';

/** Tells the coach, on whatever screen, when the server refuses a change or takes a league away. */
export function useSyncToasts(): void {
  const { notices } = useClient();
  const toast = useToast();
  useEffect(
    () =>
      notices.subscribe((notice) => {
        if (notice.type === 'refused') {
          const reason = notice.entries[0]!.problem.message;
          toast(`${countOf(notice.entries.length, 'change')} not saved. ${reason}`, 'error');
        } else if (notice.type === 'leagueGone') {
          const { name, wasRemoved } = notice;
          toast(wasRemoved ? `You are no longer a coach in ${name}.` : `${name} has been deleted.`);
        }
      }),
    [notices, toast],
  );
}
