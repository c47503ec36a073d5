import type { Api } from './api/api';
import type { Storage } from './storage/storage';

/** Everything that syncing takes from the outside world, so that a test can replay a whole day. */
export interface Environment {
  api: Api;
  storage: Storage;
  /** The device's own clock, which may be wrong by years. */
  now(): number;
  randomBytes(count: number): Uint8Array;
  /** Returns how to cancel. */
  setTimer(action: () => void, afterMs: number): () => void;
  /** Told of failures that are not just a lack of signal. */
  reportFault(error: unknown): void;
}
