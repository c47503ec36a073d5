import type { Change } from '@/core/changes/change';
import type { Problem } from '@/core/protocol/errors';

export type LeagueChange = Change & { leagueId: string };

/** What the coach saw when they made a change, kept because those things may be gone later. */
export interface Label {
  bib?: string;
  /** The athlete's name, or the name of whatever the owner edited. */
  name?: string;
  skill?: string;
  /** A rating in words, where that is not just its number. */
  value?: string;
}

interface Common {
  change: LeagueChange;
  label: Label;
  /** Shared by the changes of one action, such as a move or an import. */
  action?: string;
  /** What it was when the server turned out to have been restored from a backup. */
  beforeRestore?: 'waiting' | 'accepted';
  /** Set on what was read out of a copy. Those go first, in this order. */
  place?: number;
}

export type WaitingChange = Common & { state: 'waiting' };
export type AcceptedChange = Common & {
  state: 'accepted';
  commit: string;
  /** Set while the copy on disk is from before a restore, so that its cursor says nothing of this commit. */
  isAfterRestore?: true;
  /** Its time before a restored server pulled that back. The old copy's stamps are not pulled back. */
  sentWith?: string;
};
export type RefusedChange = Common & {
  state: 'refused';
  problem: Problem;
  /** Refused by an earlier release's rules, so it is sent again only when the coach asks. */
  isHeld?: true;
};

/** A change on this device, from when it is made until it leaves the queue. */
export type QueuedChange = WaitingChange | AcceptedChange | RefusedChange;

export function waitingAgain({
  change,
  label,
  action,
  beforeRestore,
  place,
}: QueuedChange): WaitingChange {
  return { state: 'waiting', change, label, action, beforeRestore, place };
}

export function withoutName<Queued extends QueuedChange>(queued: Queued): Queued {
  return queued.label.name ? { ...queued, label: { ...queued.label, name: undefined } } : queued;
}

export function oldestFirst(a: QueuedChange, b: QueuedChange): number {
  if (a.place !== b.place) return (a.place ?? Infinity) - (b.place ?? Infinity);
  return a.change.id < b.change.id ? -1 : 1;
}
