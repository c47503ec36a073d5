import { promisifyRequest } from 'idb-keyval';
import { Signal } from '@/sync/signal';
import type { Storage } from '@/sync/storage/storage';
import { askToPersist } from './install.web';
import { withFallback } from './storageFallback';

const NAME = 'youth-sports-tryout';
const VALUES = 'values';
/** Holds a number drawn when the database is made. Another number means that it was erased. */
const IDENTITY = 'identity';
/** A connection that has died may never answer, and would hold up every later rating. */
const WRITE_TIMEOUT_MS = 5000;

const otherTabs = new BroadcastChannel(NAME);
const lost = new Signal();
let connection: Promise<IDBDatabase> | undefined;
let identity: number | undefined;
let askedToPersist = false;

async function open(): Promise<IDBDatabase> {
  const request = indexedDB.open(NAME);
  request.onupgradeneeded = () =>
    request.result.createObjectStore(VALUES).put(Math.random(), IDENTITY);
  const database = await promisifyRequest(request);
  database.onclose = database.onversionchange = () => {
    database.close();
    connection = undefined;
    void connect();
  };
  const store = database.transaction(VALUES).objectStore(VALUES);
  const checked = promisifyRequest<number | undefined>(store.get(IDENTITY)).then((found = 0) => {
    const wasErased = identity !== undefined && identity !== found;
    identity = found;
    if (wasErased) lost.emit();
  });
  // Nothing may be read from an erased database before the loss is reported.
  if (identity === undefined) checked.catch(() => undefined);
  else await checked;
  return database;
}

function connect(): Promise<IDBDatabase> {
  if (!connection) {
    connection = open();
    connection.catch(() => (connection = undefined));
  }
  return connection;
}

async function begin(mode: IDBTransactionMode): Promise<IDBObjectStore> {
  const used = connect();
  const database = await used;
  try {
    return database.transaction(VALUES, mode).objectStore(VALUES);
  } catch {
    // The connection was closed with no event.
    if (connection === used) connection = undefined;
    return (await connect()).transaction(VALUES, mode).objectStore(VALUES);
  }
}

async function commit(apply: (store: IDBObjectStore) => void): Promise<void> {
  const store = await begin('readwrite');
  apply(store);
  // Left alone, the commit waits for a later turn of this page, which a closing tab never gets.
  store.transaction.commit();
  await new Promise((resolve, reject) => {
    store.transaction.oncomplete = resolve;
    // Only on abort does the transaction hold its error, such as a full quota.
    store.transaction.onabort = () => reject(store.transaction.error);
  });
}

function change(keys: readonly string[], apply: (store: IDBObjectStore) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('IndexedDB is silent')), WRITE_TIMEOUT_MS);
    commit(apply)
      .then(() => otherTabs.postMessage(keys))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

const database: Required<Storage> = {
  async read(keys) {
    const store = await begin('readonly');
    const values = keys.map((key) => promisifyRequest<string | undefined>(store.get(key)));
    return (await Promise.all(values)).map((value) => value ?? null);
  },
  write(key, value) {
    if (!askedToPersist) askToPersist();
    askedToPersist = true;
    return change([key], (store) => store.put(value, key));
  },
  remove: (keys) => change(keys, (store) => keys.forEach((key) => store.delete(key))),
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return (await promisifyRequest((await begin('readonly')).getAllKeys(range))) as string[];
  },
  isFull: (error) => error instanceof DOMException && error.name === 'QuotaExceededError',
  watch(onForeignWrite) {
    const listener = ({ data }: MessageEvent<string[]>): void => {
      for (const key of data) onForeignWrite(key);
    };
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
  watchLoss: lost.subscribe,
};

// The database opens while the rest of the app's code runs. The first read reports a failure.
void connect();

/** The service worker has no `localStorage`, and where site data is blocked, reading it throws. */
export const storage: Storage =
  'localStorage' in globalThis ? withFallback(database, () => localStorage) : database;
