import { useEffect, useState } from 'react';
import { useClient } from '@/context/session';
import { NoConnection } from '@/sync/api/api';
import { failureMessage } from '@/sync/api/failure';
import { useIsOffline } from './useStatus';

const NO_ANSWER = 'The server did not answer. If this has not worked, try again.';

/** What to show about a call that failed. "No connection" goes when the signal returns. */
export function useFailureMessage(error: Error | null): string | null {
  const client = useClient();
  const [synced, setSynced] = useState<Error>();
  // The sync loop then notices the loss too, and watches for the signal's return.
  useEffect(() => {
    if (error instanceof NoConnection) void client.syncNow().then(() => setSynced(error));
  }, [client, error]);
  const isOffline = useIsOffline();
  const [seenOffline, setSeenOffline] = useState<Error | null>(null);
  if (isOffline && error !== seenOffline) setSeenOffline(error);
  if (!error) return null;
  if (isOffline || !(error instanceof NoConnection)) return failureMessage(error);
  if (error === seenOffline) return null;
  // Syncing gets through, so only this call's answers went missing.
  return error === synced ? NO_ANSWER : error.message;
}
