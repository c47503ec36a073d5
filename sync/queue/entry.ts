import type { Change } from '@/core/changes/change';
import type { Problem } from '@/core/errors';

export type QueuedChange = Change & { leagueId: string };

/** What the coach saw when they made a change, kept because those things may be gone later. */
export interface Label {
  bib?: string;
  /** The athlete's name, or the name of whatever the owner edited. */
  name?: string;
  skill?: string;
}

interface Common {
  change: QueuedChange;
  label: Label;
  /** What it was when the server turned out to have been restored from a backup. */
  beforeRestore?: 'waiting' | 'accepted';
}

export type WaitingEntry = Common & { state: 'waiting' };
export type AcceptedEntry = Common & { state: 'accepted'; commit: string; acceptedAt: number };
export type RefusedEntry = Common & { state: 'refused'; problem: Problem };

/** A change on this device, from the tap until it is forgotten. */
export type Entry = WaitingEntry | AcceptedEntry | RefusedEntry;

export function waitingAgain({ change, label, beforeRestore }: Entry): WaitingEntry {
  return { state: 'waiting', change, label, beforeRestore };
}

export function inTapOrder(a: Entry, b: Entry): number {
  return a.change.id < b.change.id ? -1 : 1;
}
