import type { Replica } from '../copy/replica';
import { KEEP_MS } from '../queue/replayLog';
import type { Store } from '../store';

/** Accepted changes leave the queue in batches of this many, so that a start has few to read. */
const ARCHIVE_BATCH = 100;

/** Moves accepted changes out of the queue, once the copy on disk includes them. */
async function archive(store: Store, replica: Replica): Promise<void> {
  // After a restore the cursor on disk belongs to another history.
  if (replica.stored.cursor !== replica.pullFrom) return;
  const lastAccepted = replica.lastAccepted();
  const landed = replica.acceptedUpTo(replica.stored.cursor);
  const expired = landed.filter(({ acceptedAt }) => acceptedAt + KEEP_MS < store.clock.lastHeard());
  store.queue.update([], expired);

  // One of the last commit's stays, to show a restore even if the copy has had to give way.
  const witness = landed.findLast(({ commit }) => commit === lastAccepted);
  const leaving = landed.filter((entry) => entry !== witness && store.queue.get(entry.change.id));
  if (leaving.length < ARCHIVE_BATCH) return;
  await store.replayLog.add(replica.id, leaving);
  store.queue.update([], leaving);
}

/** Writes a league's copy in the background. If that fails, `tidy` tries again. */
export function saveCopy(store: Store, replica: Replica): void {
  const wasSaved = replica.isSaved;
  replica
    .save()
    .then(() => store.chores.run(() => archive(store, replica)))
    .catch((error: unknown) => {
      if (!store.env.storage.isFull(error)) store.env.reportFault(error);
    })
    .finally(() => {
      if (replica.isSaved !== wasSaved) store.changed.emit();
    });
}

/** Catches up on writes that failed, and lets go of what has been kept long enough. */
export function tidy(store: Store): void {
  for (const replica of store.replicas.values()) saveCopy(store, replica);
  store.chores
    .run(() => store.replayLog.expire(store.clock.lastHeard()))
    .catch(store.env.reportFault);
}
