import type { Storage } from '@/sync/storage/storage';

/** The part of AsyncStorage that the app uses. */
export interface AsyncStorageLike {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * `multiGet` compares each key with every other, so one long call takes quadratic time. Batches of
 * this size also stay under SQLite's 999 variables on Android.
 */
const BATCH = 500;

/** SQLite on Android; on iOS, Cocoa's out-of-space code and the POSIX error beneath it. */
const DISK_FULL = /disk is full|SQLITE_FULL|NSCocoaErrorDomain Code=640\b|No space left on device/i;

function* batches(keys: readonly string[]): Generator<readonly string[]> {
  for (let start = 0; start < keys.length; start += BATCH) yield keys.slice(start, start + BATCH);
}

export function asyncStorageAdapter(asyncStorage: AsyncStorageLike): Storage {
  return {
    async read(keys) {
      const values: (string | null)[] = [];
      // One after another: AsyncStorage merges the calls of one tick into a single request.
      for (const batch of batches(keys)) {
        const found = new Map(await asyncStorage.multiGet(batch));
        for (const key of batch) values.push(found.get(key) ?? null);
      }
      return values;
    },
    write: (key, value) => asyncStorage.setItem(key, value),
    async remove(keys) {
      for (const batch of batches(keys)) await asyncStorage.multiRemove(batch);
    },
    async keys(prefix) {
      return (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    },
    isFull: (error) => error instanceof Error && DISK_FULL.test(error.message),
  };
}
