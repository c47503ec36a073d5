import type { User } from '@/core/accounts/account';
import { Preferences } from '../preferences';
import { oldestFirst, type QueuedChange } from '../queue/queuedChange';
import { ANY_USER, keysOf, userOf } from '../storage/keys';
import { Store } from '../store';
import { dropAsItWas, keepAsItWas } from './asItWas';
import { wipeUser } from './forget';
import { forRefill, givenBackBy, queuedAs } from './refill';

// An account made after a backup is gone once that is restored. Its owner signs up again and gets
// a new id, so their changes are found by the email.

const RECORD = 'account';

interface Account {
  email: string;
  /** The other accounts on this device that had this email. */
  earlierIds: string[];
}

async function idsWithEmail({ env: { storage }, me }: Store, email: string): Promise<string[]> {
  const found: string[] = [];
  for (const userId of new Set((await storage.keys(ANY_USER)).map(userOf))) {
    const records = new Preferences(storage, keysOf(userId).records, () => {});
    await records.load();
    if (userId !== me.userId && records.get<Account>(RECORD)?.email === email) found.push(userId);
  }
  return found;
}

/** Reads into `store.offered` the changes that an earlier account with my email left here. */
export async function findOffered(store: Store, user: User): Promise<void> {
  const { email } = user;
  const { env, records, ids } = store;
  const account = records.get<Account>(RECORD) ?? {
    email,
    earlierIds: await idsWithEmail(store, email),
  };
  records.set(RECORD, account);
  if (account.earlierIds.length === 0) return;

  const byId = new Map<string, QueuedChange>();
  for (const id of account.earlierIds) {
    const earlier = new Store(env, { ...user, id });
    await earlier.load();
    for (const copy of earlier.copies.values()) {
      await copy.loadAll();
      for (const one of givenBackBy(earlier, copy)) byId.set(one.change.id, one);
      for (const one of earlier.queue.in('refused', copy.id)) {
        if (!byId.has(one.change.id)) byId.set(one.change.id, one);
      }
      if (copy.view.role() === 'owner') await keepAsItWas(store, copy);
    }
  }
  // Some may have been taken already, before a kill or a failing disk cut the wipe short.
  store.offered = [...byId.values()]
    .filter((one) => !store.queue.get(one.change.id) && queuedAs(store, one).length === 0)
    .sort(oldestFirst);
  for (const id of byId.keys()) ids.stayAbove(id);
}

/** Takes the offered changes as my own, or discards them. */
export async function answerOffer(store: Store, isTaken: boolean): Promise<void> {
  const { records, queue, offered } = store;
  store.offered = [];
  store.changed.emit();
  if (isTaken) {
    // A league that knows the earlier account still counts the ratings that it accepted from it.
    const { earlierIds } = records.get<Account>(RECORD)!;
    const isCounted = ({ state, change }: QueuedChange): boolean =>
      state === 'accepted' &&
      store
        .copy(change.leagueId)
        .view.members()
        .some(({ userId }) => earlierIds.includes(userId));
    queue.update(offered.filter((one) => !isCounted(one)).map(forRefill));
    store.showQueue();
  } else await dropAsItWas(store, ({ leagueId }) => !store.copies.has(leagueId));
  return wipeEarlierAccounts(store);
}

/** Wipes them once the offer has been answered, and whatever was taken is on disk. */
export async function wipeEarlierAccounts({ env, records, queue, offered }: Store): Promise<void> {
  const account = records.get<Account>(RECORD);
  if (!account?.earlierIds.length || offered.length > 0 || !(await queue.flush())) return;
  for (const userId of account.earlierIds) await wipeUser(env, userId);
  records.set(RECORD, { ...account, earlierIds: [] });
}
