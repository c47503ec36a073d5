import { isIn, isReplaceable } from '@/sync/storage/keys';
import type { Storage } from '@/sync/storage/storage';

/** The part of `localStorage` that is used here. */
export interface Fallback {
  readonly length: number;
  key(index: number): string | null;
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

const PREFIX = 'youth-sports-tryout/fallback/';
/** Stands for a key that the main store could not remove. No stored value is empty. */
const REMOVED = '';
/** Safari's `localStorage` holds 2.5 million characters. Copies stop here, and leave the rest to the queue. */
const ROOM_FOR_COPIES = 1_000_000;

/**
 * Writes to `fallback` whatever `main` fails to take, and moves it back at the next start. WebKit's
 * IndexedDB stays dead from when its network process dies until a reload, while `localStorage` works.
 */
export function withFallback(
  main: Storage & Required<Pick<Storage, 'watchLoss'>>,
  fallback: () => Fallback,
): Storage {
  function held(): Map<string, string> {
    const keys = Array.from(
      { length: fallback().length },
      (_, index) => fallback().key(index) ?? '',
    );
    const values = new Map<string, string>();
    for (const key of keys) {
      const value = key.startsWith(PREFIX) ? fallback().getItem(key) : null;
      if (value !== null) values.set(key.slice(PREFIX.length), value);
    }
    return values;
  }

  async function moveBack(): Promise<void> {
    // Removals go last: the service worker sees only `main`, and must never miss a change there.
    for (const [key, value] of [...held()].sort(([, a], [, b]) => b.length - a.length)) {
      if (value === REMOVED) await main.remove([key]);
      else await main.write(key, value);
      if (fallback().getItem(PREFIX + key) === value) fallback().removeItem(PREFIX + key);
    }
  }

  /** The keys of `main`, for when it can no longer list them. */
  let known: Set<string> | undefined;
  const movingBack = moveBack().catch(() => {});

  async function removeFromBoth(keys: readonly string[]): Promise<void> {
    await main.remove(keys);
    for (const key of keys) {
      known?.delete(key);
      fallback().removeItem(PREFIX + key);
    }
  }

  return {
    ...main,
    watchLoss: (onLoss) =>
      main.watchLoss(() => {
        known = new Set();
        onLoss();
      }),

    async read(keys) {
      // Looked up first, since another tab may be moving these to `main`.
      const values = held();
      const rest = keys.filter((key) => !values.has(key));
      const stored = rest.length > 0 ? await main.read(rest) : [];
      rest.forEach((key, index) => values.set(key, stored[index] ?? REMOVED));
      return keys.map((key) => values.get(key) || null);
    },

    async keys(prefix) {
      const values = held();
      try {
        known = new Set(await main.keys(''));
        // Pages hold names, and their keys are never used again, so this need not wait for a start.
        const overdue = [...known].filter(
          (key) => values.get(key) === REMOVED && (isReplaceable(key) || isIn('queue', key)),
        );
        if (overdue.length > 0) await removeFromBoth(overdue);
      } catch (error) {
        if (!known) throw error;
      }
      return [...new Set([...known, ...values.keys()])].filter(
        (key) => key.startsWith(prefix) && values.get(key) !== REMOVED,
      );
    },

    async write(key, value) {
      await movingBack;
      try {
        await main.write(key, value);
        known?.add(key);
        fallback().removeItem(PREFIX + key);
      } catch (error) {
        // A full disk is full for both, though `localStorage` would not say so.
        if (main.isFull(error)) throw error;
        const size = isReplaceable(key) ? [...held().values(), value].join('').length : 0;
        if (size > ROOM_FOR_COPIES) throw error;
        try {
          fallback().setItem(PREFIX + key, value);
        } catch {
          // The cause is the dead store. Dropping the copies that it holds would free nothing.
          throw error;
        }
      }
    },

    async remove(keys) {
      await movingBack;
      try {
        await removeFromBoth(keys);
      } catch {
        for (const key of keys) fallback().setItem(PREFIX + key, REMOVED);
      }
    },
  };
}
