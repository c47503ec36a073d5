import { createStore, getMany, promisifyRequest } from 'idb-keyval';
import type { Storage } from '@/sync/storage/storage';

const NAME = 'youth-sports-tryout';
const withStore = createStore(NAME, 'values');
const otherTabs = new BroadcastChannel(NAME);
let askedToPersist = false;

// The database opens while the rest of the app's code runs. The first read reports a failure.
withStore('readonly', () => undefined).catch(() => undefined);

async function change(
  keys: readonly string[],
  apply: (store: IDBObjectStore, key: string) => void,
): Promise<void> {
  await withStore('readwrite', (store) => {
    for (const key of keys) apply(store, key);
    // Left alone, the commit waits for a later turn of this page, which a closing tab never gets.
    store.transaction.commit();
    return new Promise((resolve, reject) => {
      store.transaction.oncomplete = resolve;
      // Only on abort does the transaction hold its error, such as a full quota.
      store.transaction.onabort = () => reject(store.transaction.error);
    });
  });
  otherTabs.postMessage(keys);
}

export const storage: Storage = {
  async read(keys) {
    const values = await getMany<string | undefined>([...keys], withStore);
    return values.map((value) => value ?? null);
  },
  write(key, value) {
    if (!askedToPersist) {
      askedToPersist = true;
      // Keeps the browser from evicting waiting changes. Plain http has no `navigator.storage`.
      navigator.storage?.persist().catch(() => undefined);
    }
    return change([key], (store) => store.put(value, key));
  },
  remove: (keys) => change(keys, (store, key) => store.delete(key)),
  keys: (prefix) =>
    withStore('readonly', (store) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return promisifyRequest(store.getAllKeys(range)) as Promise<string[]>;
    }),
  isFull: (error) => error instanceof DOMException && error.name === 'QuotaExceededError',
  watch(onForeignWrite) {
    const listener = ({ data }: MessageEvent<string[]>): void => {
      for (const key of data) onForeignWrite(key);
    };
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
