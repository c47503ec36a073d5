import type { ErrorCode } from '@/core/protocol/errors';
import type { Copy } from '../copy/copy';
import type { Environment } from '../environment';
import { forgetImported } from '../lastImport';
import { withoutName, type AcceptedChange } from '../queue/queuedChange';
import { isIn, keysOf } from '../storage/keys';
import type { Store } from '../store';
import { moveToReplayLog } from './tidy';

type Rewrite = (accepted: AcceptedChange) => AcceptedChange | undefined;

const namelessRating: Rewrite = (accepted) =>
  accepted.change.entity === 'rating' ? withoutName(accepted) : undefined;

/** Leaves of a league's accepted changes only what `edit` returns, in the replay log, where it expires. */
function reduceAccepted(store: Store, copy: Copy, edit: Rewrite): Promise<void> {
  return store.chores.run(async () => {
    const accepted = store.queue.in('accepted', copy.id);
    await store.replayLog.rewrite(copy.id, edit);
    await moveToReplayLog(
      store,
      copy,
      accepted.flatMap((one) => edit(one) ?? []),
    );
    store.queue.update([], accepted);
  });
}

function noteGone(store: Store, { id, view }: Copy, code: ErrorCode): void {
  const isIt = (league: { id: string }): boolean => league.id === id;
  const name = (view.league() ?? store.myLeagues.items.find(isIt))?.name;
  if (!name) return;
  const wasRestored =
    code === 'not_found' || store.queue.in('refused', id).some((one) => one.beforeRestore);
  const why = code === 'deleted' ? 'deleted' : wasRestored ? 'restored' : 'removed';
  store.goneLeagues.replace(isIt, [{ id, name, why }]);
}

/** Wipes a league that is no longer mine. My refused ratings stay, without the athletes' names. */
export async function forgetLeague(store: Store, copy: Copy, code: ErrorCode): Promise<void> {
  const { queue } = store;
  noteGone(store, copy, code);
  // Changes without a name are rewritten too: a kill may have left an older file that still names them.
  const refused = queue.in('refused', copy.id).map(withoutName);
  queue.update(
    refused.map((one) => {
      if (one.change.entity !== 'walkUp' || one.change.op === 'delete') return one;
      const payload = { ...one.change.payload, firstName: undefined, lastName: undefined };
      return { ...one, change: { ...one.change, payload } };
    }),
    refused.filter(({ change }) => change.entity === 'athlete'),
  );
  const tryoutIds = copy.view.state.all('tryout').map(({ id }) => id);
  for (const id of [copy.id, ...tryoutIds]) store.preferences.removeAbout(id);
  copy.clear();
  store.uncounted.replace(({ leagueId }) => leagueId === copy.id);
  await store.records.flush();

  // The accepted changes go last: a copy that outlived them would show without them.
  await copy.files.wipe();
  await reduceAccepted(store, copy, code === 'deleted' ? () => undefined : namelessRating);
  copy.redraw();
  copy.isForgotten = true;
}

/** Takes erased athletes and tryouts out of my accepted changes and preferences, which hold names and notes. */
export function forgetErased(
  store: Store,
  { id, view }: Copy,
  spare: Rewrite = () => undefined,
): Promise<void> {
  const isErased = (entityId: string): boolean => !!view.state.get('tombstone', entityId);
  forgetImported(store.preferences, id, isErased);
  for (const erased of view.state.all('tombstone')) store.preferences.removeAbout(erased.id);
  const edit: Rewrite = (accepted) => {
    const { entity, op, payload } = accepted.change;
    if (entity === 'athlete' || entity === 'walkUp') {
      if (!isErased(payload.id)) return accepted;
      return op === 'delete' ? withoutName(accepted) : undefined;
    }
    const isGone = !('id' in payload) && [payload.tryoutId, payload.athleteId ?? ''].some(isErased);
    return isGone ? spare(accepted) : accepted;
  };
  return store.chores.run(() => {
    const touched = store.queue.in('accepted', id).filter((one) => edit(one) !== one);
    store.queue.update(
      touched.flatMap((one) => edit(one) ?? []),
      touched.filter((one) => !edit(one)),
    );
    return store.replayLog.rewrite(id, edit);
  });
}

/** Erases what has been deleted for its full time, without waiting for a signal. */
export function eraseExpired(store: Store): void {
  for (const copy of store.copies.values()) {
    // This clock may be wrong, so the bare ratings stay until the server erases too.
    if (copy.eraseExpired()) forgetErased(store, copy, namelessRating).catch(store.reportDiskFault);
  }
}

export async function wipeUser({ storage }: Environment, userId: string): Promise<void> {
  await storage.remove(await storage.keys(keysOf(userId).all));
}

/** Wipes the copies under a prefix, and the preferences, which may hold children's details too. */
export async function wipeCopies({ storage }: Environment, prefix: string): Promise<void> {
  const keys = await storage.keys(prefix);
  await storage.remove(keys.filter((key) => isIn('copies', key) || isIn('preferences', key)));
}

export type Leaving = 'signedOut' | 'sessionEnded' | 'accountDeleted';

/** Wipes what a user must not leave behind. The store must be closed. */
export async function wipeOnLeaving(store: Store, why: Leaving): Promise<void> {
  const { env, keys, queue } = store;
  if (why === 'accountDeleted') return wipeUser(env, store.me.userId);
  await wipeCopies(env, keys.all);
  // A restore ends the sessions begun since the backup, and then needs all of their changes.
  const edit = why === 'sessionEnded' ? withoutName : namelessRating;
  for (const copy of store.copies.values()) await reduceAccepted(store, copy, edit);
  await queue.flush();
}
