import { changesScale } from '@/core/changes/change';
import { START } from '@/core/league/cursor';
import type { Replica } from '../copy/replica';
import type { AcceptedChange, LeagueChange, WaitingChange } from '../queue/queuedChange';
import { KEEP_MS } from '../queue/replayLog';
import type { Store } from '../store';

/** The server has already let this change through once, so it is not asked to confirm it again. */
function replayOf({ change, label }: AcceptedChange): WaitingChange {
  const choice = changesScale(change) && { confirmScale: 'clear' };
  const payload = { ...choice, ...change.payload };
  const replay = { ...change, payload } as LeagueChange;
  return { state: 'waiting', change: replay, label, beforeRestore: 'accepted' };
}

/** The server was restored from a backup: queue what it had accepted again, then pull afresh. */
export function replay(store: Store, replica: Replica): Promise<void> {
  const { queue, replayLog, clock } = store;
  return store.chores.run(async () => {
    const archived = (await replayLog.read(replica.id)).filter(
      ({ change }) => !queue.get(change.id),
    );
    const accepted = [...archived, ...queue.in('accepted', replica.id)];
    const isRecent = ({ acceptedAt }: AcceptedChange): boolean =>
      acceptedAt + KEEP_MS >= clock.lastHeard();
    // These may lean on another device's lost changes too.
    const waiting = queue.in('waiting', replica.id).map((entry): WaitingChange => ({
      ...entry,
      beforeRestore: entry.beforeRestore ?? 'waiting',
    }));

    queue.update(
      [...accepted.filter(isRecent).map(replayOf), ...waiting],
      accepted.filter((entry) => !isRecent(entry)),
    );
    replica.pullFrom = START;
    replica.partialPull = undefined;
    // If the queue cannot be written, what is kept stays as well, and a restart heals again.
    if (await queue.flush()) await replayLog.wipe(replica.id);
  });
}
