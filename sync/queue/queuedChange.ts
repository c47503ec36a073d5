import type { Change } from '@/core/changes/change';
import type { Problem } from '@/core/errors';

export type LeagueChange = Change & { leagueId: string };

/** What the coach saw when they made a change, kept because those things may be gone later. */
export interface Label {
  bib?: string;
  /** The athlete's name, or the name of whatever the owner edited. */
  name?: string;
  skill?: string;
}

interface Common {
  change: LeagueChange;
  label: Label;
  /** What it was when the server turned out to have been restored from a backup. */
  beforeRestore?: 'waiting' | 'accepted';
}

export type WaitingChange = Common & { state: 'waiting' };
export type AcceptedChange = Common & { state: 'accepted'; commit: string; acceptedAt: number };
export type RefusedChange = Common & { state: 'refused'; problem: Problem };

/** A change on this device, from the tap until it is forgotten. */
export type QueuedChange = WaitingChange | AcceptedChange | RefusedChange;

export function waitingAgain({ change, label, beforeRestore }: QueuedChange): WaitingChange {
  return { state: 'waiting', change, label, beforeRestore };
}

export function inTapOrder(a: QueuedChange, b: QueuedChange): number {
  return a.change.id < b.change.id ? -1 : 1;
}
