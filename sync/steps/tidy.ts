import type { Copy } from '../copy/copy';
import type { Store } from '../store';
import { wipeEarlierAccounts } from './earlierAccount';

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 2000;

/** Takes accepted changes out of the queue, once the copy on disk includes them. */
async function shortenQueue(store: Store, copy: Copy): Promise<void> {
  if (store.isClosed) return;
  if (copy.isComplete && copy.isSaved && store.restored.delete(copy.id)) {
    const accepted = store.queue.in('accepted', copy.id);
    store.queue.update(accepted.map((one) => ({ ...one, isAfterRestore: undefined })));
  }
  const landed = copy.landedOnDisk();
  // The league's own change goes first, or a kill could leave it to make the league without the rest.
  const first = landed.filter(({ change }) => change.entity === 'league');
  store.queue.update([], first);
  if (first.length === 0 || (await store.queue.flush())) store.queue.update([], landed);
}

/** Writes a league's copy in the background. */
export function saveCopy(store: Store, copy: Copy): void {
  const wasSaved = copy.isSaved;
  // The copy from before a restore stays on disk until all that was read out of it is in the queue.
  const mayWrite = store.restored.has(copy.id) ? store.queue.flush() : undefined;
  (mayWrite?.then((isQueued) => (isQueued ? copy.save() : undefined)) ?? copy.save())
    .then(() => store.chores.run(() => shortenQueue(store, copy)))
    .catch((error: unknown) => {
      store.writeFailed.emit();
      store.reportDiskFault(error);
    })
    .finally(() => {
      if (!wasSaved || !copy.isSaved) store.changed.emit();
    });
}

/** Writes again, from memory, whatever the disk refuses or loses. Returns how to stop. */
export function keepWritten(store: Store): () => void {
  const { env, queue, preferences, records, copies } = store;
  let wait = FIRST_RETRY_MS;
  let cancelRetry: (() => void) | undefined;

  async function writeAll(): Promise<void> {
    void records.flush();
    void preferences.flush();
    // While the queue does not fit, a copy would only have to give way again.
    if ((await queue.flush()) && !store.isClosed) tidy(store);
  }

  function retry(): void {
    cancelRetry = undefined;
    wait = Math.min(LONGEST_RETRY_MS, wait * 2);
    void writeAll();
  }

  const stopRetrying = store.writeFailed.subscribe(() => {
    cancelRetry ??= env.setTimer(retry, wait);
  });
  const stopWatching = env.storage.watchLoss?.(() => {
    for (const part of [queue, preferences, records]) part.markAllUnwritten();
    for (const copy of copies.values()) copy.markUnsaved();
    store.changed.emit();
    void writeAll();
  });
  // Another tab removes the files that it no longer needs, and this one may need them still.
  const stopWatchingTabs = env.storage.watch?.((key) => {
    for (const copy of copies.values()) if (copy.files.holds(key)) saveCopy(store, copy);
  });
  return () => {
    stopWatchingTabs?.();
    stopRetrying();
    stopWatching?.();
    cancelRetry?.();
  };
}

export function tidy(store: Store): void {
  wipeEarlierAccounts(store).catch(store.reportDiskFault);
  for (const copy of store.copies.values()) saveCopy(store, copy);
}
