import type { Change } from './changes/change';
import type { Problem } from './errors';
import type { SharedRow } from './league/rows';

// What a device and the server say to each other while syncing.

export interface PushRequest {
  changes: Change[];
  /** By league, the cursors that this device has been given. */
  known?: Record<string, string[]>;
}

export interface Verdict {
  /** `null` for a change that has no id. */
  id: string | null;
  status: number;
  error?: Problem;
  /** If accepted: the cursor at which a pull shows it. */
  commit?: string;
  /** If it had a future stamp: the one that it was given instead. */
  updatedAt?: string;
}

export interface PushAnswer {
  results: Verdict[];
  serverTime: string;
}

export interface PullRequest {
  after: string;
  /** The latest commit that a verdict named, which a restore may have undone as well. */
  known?: string;
}

export interface PullAnswer {
  rows: SharedRow[];
  cursor: string;
  /** The rows only make a whole league once a page says that there are no more. */
  more: boolean;
  /** By user id, when each coach last synced, in milliseconds. */
  syncedAt: Record<string, number>;
  serverTime: string;
}
