import { useState } from 'react';
import { sameItems } from '@/core/sameItems';
import type { Client } from '@/sync/client';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { useClientValue } from './useClientValue';

/** Gives the very same list until an entry comes or goes. */
function steadyReader(): (client: Client) => readonly RefusedChange[] {
  let last: readonly RefusedChange[] = [];
  return (client) => {
    const now = client.notSaved();
    if (!sameItems(now, last)) last = now;
    return last;
  };
}

/** My refused changes, oldest first. It walks them at every change, so keep it off Score. */
export function useNotSaved(): readonly RefusedChange[] {
  const [read] = useState(steadyReader);
  return useClientValue(read);
}
