import { useEffect, useState } from 'react';
import { useClient } from '@/context/session';
import { NoConnection } from '@/sync/api/api';
import { failureMessage } from '@/sync/api/failure';
import { useIsOffline } from './useStatus';

/** What to show about a call that failed. "No connection" goes when the signal returns. */
export function useFailureMessage(error: Error | null): string | null {
  const client = useClient();
  // The sync loop then notices the loss too, and watches for the signal's return.
  useEffect(() => {
    if (error instanceof NoConnection) void client.syncNow();
  }, [client, error]);
  const isOffline = useIsOffline();
  const [seenOffline, setSeenOffline] = useState<Error | null>(null);
  if (isOffline && error !== seenOffline) setSeenOffline(error);
  const isOver = error instanceof NoConnection && error === seenOffline && !isOffline;
  return error && !isOver ? failureMessage(error) : null;
}
