import { useState } from 'react';
import { sameItems } from '@/core/utils/lists';
import type { Client } from '@/sync/client';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { useClientValue } from './useClientValue';

type Reader<Item> = (client: Client) => readonly Item[];

function steady<Item>(read: Reader<Item>): Reader<Item> {
  let last: readonly Item[] = [];
  return (client) => {
    const now = read(client);
    if (!sameItems(now, last)) last = now;
    return last;
  };
}

/** The very same list until an item comes or goes. It is read at every change, so keep it off Score. */
export function useClientList<Item>(read: Reader<Item>): readonly Item[] {
  const [readSteadily] = useState(() => steady(read));
  return useClientValue(readSteadily);
}

/** My refused changes, oldest first. */
export function useNotSaved(): readonly RefusedChange[] {
  return useClientList((client) => client.notSaved());
}
