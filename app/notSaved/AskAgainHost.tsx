import { lazy, Suspense, useEffect, useState, type ReactElement } from 'react';
import { useClient } from '@/context/session';
import { needsConfirming } from '@/sync/steps/notSaved';

const AskAgain = lazy(async () => ({ default: (await import('./AskAgain')).AskAgain }));

/** Asks again, on whatever screen, when the server finds a confirmation out of date. Mount it once. */
export function AskAgainHost(): ReactElement | null {
  const client = useClient();
  const [changeIds, setChangeIds] = useState<readonly string[]>([]);
  useEffect(
    () =>
      client.notices.subscribe(async (notice) => {
        if (notice.type !== 'refused') return;
        const ids = notice.entries.filter(needsConfirming).map(({ change }) => change.id);
        if (ids.length === 0) return;
        // The unseen ratings come with the pull that follows the refusal.
        await client.syncNow();
        setChangeIds((earlier) => [...earlier, ...ids]);
      }),
    [client],
  );

  if (changeIds.length === 0) return null;
  return (
    <Suspense>
      <AskAgain changeIds={changeIds} onLeft={setChangeIds} />
    </Suspense>
  );
}
