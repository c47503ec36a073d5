import { changesScale } from '@/core/changes/change';
import { Refusal, statusOf } from '@/core/protocol/errors';
import { memberKey } from '@/core/league/keys';
import type { DeletableRow } from '@/core/league/rows';
import type { Copy } from '../copy/copy';
import type { Removal, ReplayedDelete } from '../notices';
import {
  waitingAgain,
  type AcceptedChange,
  type LeagueChange,
  type QueuedChange,
  type WaitingChange,
} from '../queue/queuedChange';
import { isExpired } from '../queue/replayLog';
import type { Store } from '../store';
import type { Link } from './link';

/** A change as it goes to a restored server, where it may need another device's changes first. */
export function forReplay(queued: QueuedChange): WaitingChange {
  const waiting = waitingAgain(queued);
  if (queued.state !== 'accepted') {
    return { ...waiting, beforeRestore: queued.beforeRestore ?? 'waiting' };
  }
  // A change of scale that needed no confirming then may meet other devices' ratings now.
  const choice = changesScale(queued.change) && { confirmScale: 'clear' };
  const change = { ...queued.change, payload: { ...choice, ...queued.change.payload } };
  return { ...waiting, change: change as LeagueChange, beforeRestore: 'accepted' };
}

function noteDeletes(store: Store, accepted: readonly AcceptedChange[]): void {
  const deletes = accepted.flatMap(({ change, acceptedAt }) => {
    const { id: changeId, entity, op, leagueId, payload } = change;
    if (op !== 'delete' || !('id' in payload)) return [];
    return { leagueId, kind: entity as DeletableRow['kind'], id: payload.id, changeId, acceptedAt };
  });
  const ids = new Set(deletes.map(({ id }) => id));
  store.replayedDeletes.replace(({ id }) => ids.has(id), deletes);
}

/** The server was restored from a backup: queue what it had accepted again, then pull afresh. */
export function replay(store: Store, copy: Copy): Promise<void> {
  const { queue, replayLog, clock } = store;
  return store.chores.run(async () => {
    const logged = (await replayLog.read(copy.id)).filter(({ change }) => !queue.get(change.id));
    const accepted = [...logged, ...queue.in('accepted', copy.id)];
    const isOld = ({ acceptedAt }: AcceptedChange): boolean =>
      isExpired(acceptedAt, clock.lastHeard());
    const recent = accepted.filter((one) => !isOld(one));
    noteDeletes(store, recent);

    const again = [...recent, ...queue.in('waiting', copy.id)];
    queue.update(again.map(forReplay), accepted.filter(isOld));
    copy.lastLogged = undefined;
    copy.startOver();
    store.restored.add(copy.id);
    await store.records.flush();
    // If the queue cannot be written, the replay log stays, and a restart replays it again.
    if (await queue.flush()) await replayLog.wipe(copy.id);
  });
}

/** Notes whom my league has removed, and removes again those whom a restore has let back in. */
export async function repeatRemovals(link: Link, { id: leagueId, view }: Copy): Promise<void> {
  const { removals } = link.store;
  const isHere = (removal: Removal): boolean => removal.leagueId === leagueId;
  if (view.role() !== 'owner') return;
  const undone = removals.items.filter(isHere).filter(({ userId, at }) => {
    const member = view.state.get('member', memberKey(leagueId, userId));
    return member?.role === 'coach' && member.since < at;
  });
  const standing = view
    .members()
    .flatMap(({ role, userId, since }) =>
      role === 'former' ? { leagueId, userId, at: since } : [],
    );
  removals.replace(isHere, [...undone, ...standing]);

  for (const { userId } of undone) {
    await link.api.removeMember(leagueId, userId).catch((error: unknown) => {
      // Another of the owner's devices has removed them already.
      if (!(error instanceof Refusal && statusOf(error.problem.code) === 404)) throw error;
    });
    link.markStale(leagueId);
  }
}

/** The deletes that this device repeated after a restore, and that nobody has undone since. */
export function repeatedDeletes(store: Store): ReplayedDelete[] {
  return store.replayedDeletes.items.filter(({ leagueId, kind, id, changeId, acceptedAt }) => {
    const row = store.copies.get(leagueId)?.view.state.get(kind, id);
    return (row?.deleted?.at ?? 0) > acceptedAt && row!.stamps.deleted?.[1].endsWith(changeId);
  });
}
