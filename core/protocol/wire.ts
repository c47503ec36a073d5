import type { Change } from '../changes/change';
import { Refusal, type Problem } from './errors';
import type { SharedRow } from '../league/rows';

// What a device and the server say to each other while syncing.

/** Raised whenever an older app would misread a row, or an older server drop part of a change. */
export const PROTOCOL = 3;

/** Refuses an app that speaks another version than this server. The first release named none. */
export function requireProtocol(spoken: unknown): void {
  const version = typeof spoken === 'object' ? NaN : Number(spoken);
  if (version !== PROTOCOL)
    throw new Refusal(version > PROTOCOL ? 'server_outdated' : 'update_needed');
}

export interface PushRequest {
  changes: Change[];
  /** By league, the cursors that this device has been given. */
  known?: Record<string, string[]>;
  /** The latest stamp that the server had accepted before a restore, of those being given back. */
  givenBackAt?: string;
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
  /** If it set the status of a tryout that is now closed: when the server closed that. */
  closedAt?: number;
}

export interface PushAnswer {
  results: Verdict[];
  serverTime: string;
}

/** The last row of a page that could not hold the whole roster and set-up, and the league's cursor then. */
export interface Resume {
  commit: number;
  id: string;
  cursor: string;
}

/** Rows of one part that a device lacks: those written after a commit, from after an id onwards. */
export interface Gap {
  part: string;
  commit: number;
  id: string;
}

export interface PullRequest {
  after: string;
  /** The latest commit that a verdict named, which a restore may have undone as well. */
  known?: string;
  /** About how many characters of rows, as plain JSON, the link can take at once. */
  size?: number;
  resume?: Resume;
  fill?: Gap;
}

/** What a league gained between two cursors. It is pulled, or comes over the socket. */
export interface Page {
  after: string;
  /** From the socket: the cursors in between. The page follows on from each of them too. */
  via?: string[];
  cursor: string;
  rows: SharedRow[];
  /** These rows are only some of the roster and set-up. They must not be shown without the rest. */
  resume?: Resume;
  /** By part, how many rows were left out for want of room. Each is a new gap. */
  skipped?: Record<string, number>;
  /** How many rows came of the gap that was asked for, and the last id if there are more. */
  filled?: { part: string; rows: number; id?: string };
  /** By user id, when coaches last synced, in milliseconds. */
  syncedAt: Record<string, number>;
  serverTime: string;
}
