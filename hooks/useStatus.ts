import { useClient } from '@/context/session';
import { memberKey } from '@/core/league/keys';
import type { Client, SyncStatus } from '@/sync/client';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { useAnswer } from './useAnswer';

const statusOf = (client: Client, name: keyof SyncStatus): unknown => client.status()[name];

export function useStatus<Name extends keyof SyncStatus>(name: Name): SyncStatus[Name] {
  return useAnswer(useClient(), statusOf, name) as SyncStatus[Name];
}

/** Whether the last try to reach the server failed. */
export function useIsOffline(): boolean {
  return useAnswer(useClient(), (client) => client.status().connection === 'offline');
}

/** My refused changes, oldest first. */
export function useNotSaved(): readonly RefusedChange[] {
  return useAnswer(useClient(), (client) => client.notSaved());
}

/** From a league where there is one, since a correction on another device reaches that at once. */
export function useMyName(): string {
  return useAnswer(useClient(), (client) => {
    const [view] = client.leagues();
    const me = view?.read((state) => state.get('member', memberKey(view.id, client.user.id)));
    return me?.displayName ?? client.myName();
  });
}
