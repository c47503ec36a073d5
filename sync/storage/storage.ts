/** The device's disk, as text under keys. Each call is atomic for one key and no more. */
export interface Storage {
  /** Values in the order of `keys`, `null` where there is none. Rejects if any cannot be read. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Resolves once the value would survive a kill. */
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Whether an error from `write` means that the disk or the app's quota is full. */
  isFull(error: unknown): boolean;
  /** Reports the keys that another browser tab writes or removes. Returns how to stop. */
  watch?(onForeignWrite: (key: string) => void): () => void;
  /** Reports that everything stored was erased while the app ran. Returns how to stop. */
  watchLoss?(onLoss: () => void): () => void;
}
