import { changesScale, subjectOf } from '@/core/changes/change';
import { SETUP_KINDS } from '@/core/entities/entity';
import { memberKey } from '@/core/league/keys';
import type { EntityRow } from '@/core/league/rows';
import { lastEditedAt } from '@/core/league/stamps';
import type { LeagueState } from '@/core/league/state';
import { Refusal, statusOf } from '@/core/protocol/errors';
import { recentlyDeleted } from '@/core/reading/deleted';
import { changesIn } from '@/core/refill/changesIn';
import type { Copy } from '../copy/copy';
import type { Removal, RepeatedDelete } from '../notices';
import { labelOf } from '../queue/label';
import {
  waitingAgain,
  type AcceptedChange,
  type LeagueChange,
  type QueuedChange,
  type WaitingChange,
} from '../queue/queuedChange';
import type { Store } from '../store';
import { keepAsItWas } from './asItWas';
import type { Link } from './link';

/** What I wrote in the rows that a copy has in memory, as the changes that the server accepted. */
export function acceptedIn({ me }: Store, { id, rows, view }: Copy): AcceptedChange[] {
  return changesIn(rows, me.userId).map((change, place) => ({
    state: 'accepted',
    change: { ...change, leagueId: id },
    label: labelOf(view, rows, change) ?? {},
    action: `refill/${id}`,
    commit: view.cursor,
    place,
  }));
}

/** This rating, note or erasure as the queue has it already, under the id that it was made with. */
export function queuedAs({ queue }: Store, { change }: QueuedChange): QueuedChange[] {
  // A restored server may have pulled it back since, and the copy still has its first time.
  const isSame = ({ change: other }: QueuedChange): boolean =>
    [other.payload.updatedAt, other.createdAt].includes(change.payload.updatedAt);
  const hasNoId = ['rating', 'note', 'erasure'].includes(change.entity);
  return hasNoId ? queue.about(subjectOf(change)).filter(isSame) : [];
}

/** All that I wrote in a league, from its copy and from the queue. A queued change goes as it was made. */
export function givenBackBy(store: Store, copy: Copy): QueuedChange[] {
  const { queue } = store;
  const written = acceptedIn(store, copy)
    .filter((one) => queuedAs(store, one).length === 0)
    .map((one) => ({ ...(queue.get(one.change.id) ?? one), place: one.place }));
  return [...queue.in('accepted', copy.id), ...queue.in('waiting', copy.id), ...written];
}

/** A change as it goes to a restored server, where it may need another device's changes first. */
export function forRefill(queued: QueuedChange): WaitingChange {
  const waiting = waitingAgain(queued);
  if (queued.state !== 'accepted') {
    return { ...waiting, beforeRestore: queued.beforeRestore ?? 'waiting' };
  }
  // A change of scale that needed no confirming then may meet other devices' ratings now.
  const choice = changesScale(queued.change) && { confirmScale: 'clear' };
  const change = { ...queued.change, payload: { ...choice, ...queued.change.payload } };
  return { ...waiting, change: change as LeagueChange, beforeRestore: 'accepted' };
}

function noteDeletes({ repeatedDeletes }: Store, { id: leagueId, rows }: Copy): void {
  const deletes = recentlyDeleted(rows).map(({ kind, id, deleted, stamps }) => ({
    ...{ leagueId, kind, id },
    deletedAt: deleted!.at,
    stampedAt: stamps.deleted?.[0],
  }));
  repeatedDeletes.replace((one) => one.leagueId === leagueId, deletes);
}

/** The server has gone back to a backup, or to nothing: queue all that I wrote, then pull afresh. */
export function refill(store: Store, copy: Copy): Promise<void> {
  const { queue } = store;
  const { generation } = copy;
  return store.chores.run(async () => {
    await copy.loadAll(copy.view.role() === 'owner' ? '' : 'mine');
    if (copy.generation !== generation || store.isClosed) return;
    queue.update([], copy.landed());
    queue.update(givenBackBy(store, copy).map(forRefill));
    copy.startOver();
    store.restored.add(copy.id);
    if (copy.view.role() === 'owner') {
      noteDeletes(store, copy);
      await keepAsItWas(store, copy);
    }
    await Promise.all([store.records.flush(), queue.flush()]);
  });
}

function lastSetUpAt(state: LeagueState): number {
  return (['league', 'athlete', ...SETUP_KINDS] as const)
    .flatMap((kind): EntityRow[] => state.all(kind))
    .reduce(
      (last, row) =>
        row.kind === 'athlete' && row.walkUp ? last : Math.max(last, lastEditedAt(row)),
      0,
    );
}

/** Notes whom my league has removed, and repeats the removals, or the deletion, that a restore has undone. */
export async function repeatRemovals(link: Link, { id: leagueId, view }: Copy): Promise<void> {
  const { removals, me } = link.store;
  const isHere = (removal: Removal): boolean => removal.leagueId === leagueId;
  if (view.role() !== 'owner') return;
  const ignoreIfGone = (error: unknown): void => {
    // Another of the owner's devices has done it already.
    if (!(error instanceof Refusal && statusOf(error.problem.code) === 404)) throw error;
  };
  const deletion = removals.items.find((one) => isHere(one) && one.userId === me.userId);
  // If I have worked in it since, on another device, I want it back.
  if (deletion && lastSetUpAt(view.state) <= deletion.at) {
    await link.api.deleteLeague(leagueId).catch(ignoreIfGone);
    return link.markStale(leagueId);
  }
  const undone = removals.items.filter(isHere).filter(({ userId, at, leftAfter }) => {
    const member = view.state.get('member', memberKey(leagueId, userId));
    const hasRejoined = leftAfter !== undefined && member?.leftAfter === leftAfter;
    return member?.role === 'coach' && member.since < at && !hasRejoined;
  });
  const standing = view
    .members()
    .flatMap(({ role, userId, since, leftAfter }) =>
      role === 'former' ? { leagueId, userId, at: since, leftAfter } : [],
    );
  removals.replace(isHere, [...undone, ...standing]);

  for (const { userId } of undone) {
    await link.api.removeMember(leagueId, userId).catch(ignoreIfGone);
    link.markStale(leagueId);
  }
}

/** The deletes that this device repeated after a restore, and that nobody has undone since. */
export function repeatedDeletes(store: Store): RepeatedDelete[] {
  return store.repeatedDeletes.items.filter(({ leagueId, kind, id, deletedAt, stampedAt }) => {
    const row = store.copies.get(leagueId)?.view.state.get(kind, id);
    return (row?.deleted?.at ?? 0) > deletedAt && row!.stamps.deleted?.[0] === stampedAt;
  });
}
