import { createStore, get, set } from 'idb-keyval';
import type { Session } from '@/core/accounts/account';
import { decodeSession, encodeSession, SESSION_KEY } from './storedSession';

/** Names the Background Sync, the lock and the channel that pages and the service worker share. */
export const SENDING = 'send-waiting-changes';

// A service worker cannot read `localStorage`, so it gets a copy of the session while changes wait.
const store = createStore('youth-sports-tryout-worker', 'values');

export function setWorkerSession(session: Session | null): Promise<void> {
  return set(SESSION_KEY, session && encodeSession(session), store);
}

export async function workerSession(): Promise<Session | null> {
  return decodeSession((await get<string | null>(SESSION_KEY, store)) ?? null);
}
