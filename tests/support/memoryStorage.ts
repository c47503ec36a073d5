import type { Storage } from '@/sync/storage/storage';

/** A disk that never fails. `values` is what is on it. */
export function memoryStorage(values = new Map<string, string>()) {
  const storage: Storage = {
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    write: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    isFull: () => false,
  };
  return { ...storage, values };
}

/** A browser's `localStorage`. */
export function memoryFallback(values = new Map<string, string>()) {
  return {
    get length() {
      return values.size;
    },
    key: (index: number) => [...values.keys()][index] ?? null,
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => void values.set(key, value),
    removeItem: (key: string) => void values.delete(key),
  };
}
