import { changesScale, idsNamedBy, rulesOf, subjectOf } from '@/core/changes/change';
import type { ErrorCode } from '@/core/errors';
import { replacedAt } from '../copy/overlay';
import { waitingAgain, type LeagueChange, type RefusedChange } from '../queue/queuedChange';
import type { Store } from '../store';

/** Refusals that another device's changes may cure. */
const MISSING_SOMETHING: readonly ErrorCode[] = [
  'not_found',
  'not_member',
  'no_skills',
  'bad_status',
  'tryout_draft',
  'tryout_closed',
  'unknown_scale',
];

/** Whether a refused change is sent again by itself, as other devices heal a restored server. */
export function awaitsOthers({ beforeRestore, problem }: RefusedChange): boolean {
  return beforeRestore !== undefined && MISSING_SOMETHING.includes(problem.code);
}

/** The names under which later changes lean on this one. */
function provides(change: LeagueChange): string[] {
  if (change.op === 'delete' || !('id' in change.payload)) return [];
  const { id } = change.payload;
  const setsStatus = change.entity === 'tryout' && change.payload.status;
  return [
    `row/${id}`,
    ...(changesScale(change) ? [`scale/${change.id}`] : []),
    ...(setsStatus ? [`status/${id}`] : []),
  ];
}

/** What a change was refused for the want of. */
function lacks({ change, problem }: RefusedChange): string[] {
  switch (problem.code) {
    case 'not_found':
      return [change.leagueId, ...idsNamedBy(change)].map((id) => `row/${id}`);
    case 'unknown_scale':
      return 'scaleId' in change.payload ? [`scale/${change.payload.scaleId}`] : [];
    case 'tryout_draft':
    case 'tryout_closed':
    case 'bad_status':
      return idsNamedBy(change).map((id) => `status/${id}`);
    default:
      return [];
  }
}

/** The given refused changes, with every one that was refused because they were, in order. */
export function withDependents(store: Store, changeIds: readonly string[]): RefusedChange[] {
  const chosen = new Set(changeIds);
  const provided = new Set<string>();
  return store.queue.in('refused').filter((entry) => {
    const goes = chosen.has(entry.change.id) || lacks(entry).some((name) => provided.has(name));
    if (goes) for (const name of provides(entry.change)) provided.add(name);
    return goes;
  });
}

export function requeue(store: Store, entries: readonly RefusedChange[]): void {
  store.queue.update(entries.map(waitingAgain));
  for (const leagueId of new Set(entries.map(({ change }) => change.leagueId))) {
    store.replica(leagueId).redraw();
  }
}

/** Drops the refused ratings and notes that a newer edit, from any device, has replaced. */
export function retireOutdated(store: Store, leagueId: string): void {
  const { state } = store.replica(leagueId).view;
  const outdated = store.queue.in('refused', leagueId).filter(({ change }) => {
    if (!rulesOf(change).setsWholeValue) return false;
    return (
      store.queue.about(subjectOf(change)).some((other) => other.change.id > change.id) ||
      replacedAt(state, store.me, change) > Date.parse(change.payload.updatedAt)
    );
  });
  store.queue.update([], outdated);
}
