import type { Replica } from '../copy/replica';
import type { Environment } from '../environment';
import { syncedAtPreference, type Store } from '../store';
import { isReplaceable, keysOf } from '../storage/keys';

/** Wipes a league that is no longer mine. My refused ratings stay, without the athletes' names. */
export async function forgetLeague(store: Store, replica: Replica): Promise<void> {
  const { queue } = store;
  // Nameless ones are rewritten too: a kill may have left an older page that still names them.
  const refused = queue.in('refused', replica.id);
  queue.update(
    refused.map((entry) => ({ ...entry, label: { ...entry.label, name: undefined } })),
    refused.filter(({ change }) => change.entity === 'athlete'),
  );
  replica.clear();
  store.preferences.set(syncedAtPreference(replica.id), undefined);

  // The accepted changes go last: a copy that outlived them would show without them, and while one
  // is on disk the next start comes here again.
  await replica.stored.wipe();
  await store.chores.run(() => store.replayLog.wipe(replica.id));
  queue.update([], queue.in('accepted', replica.id));
  replica.redraw();
  replica.isForgotten = true;
}

/** Signing out: wipes all but the waiting changes and "Not saved". The store must be closed. */
export async function wipeCopies(store: Store): Promise<void> {
  const { env, keys, queue } = store;
  const all = await env.storage.keys(keys.all);
  await env.storage.remove(all.filter((key) => isReplaceable(key) || key === keys.preferences));
  queue.update([], queue.in('accepted'));
  await queue.flush();
}

/** Deleting the account: wipes everything of this user's. */
export async function wipeUser({ storage }: Environment, userId: string): Promise<void> {
  await storage.remove(await storage.keys(keysOf(userId).all));
}
