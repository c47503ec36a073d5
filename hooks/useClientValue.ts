import { useSyncExternalStore } from 'react';
import { useClient } from '@/context/session';
import type { Client } from '@/sync/client';

/**
 * Reads from the client, and redraws when the value changes. `read` runs on every tap, so it must be
 * quick, and return a primitive or the very same object while nothing has changed.
 */
export function useClientValue<Value>(read: (client: Client) => Value): Value {
  const client = useClient();
  return useSyncExternalStore(client.changed.subscribe, () => read(client));
}
