import { SETUP_KINDS } from '@/core/entities/entity';
import type { Problem } from '@/core/protocol/errors';
import type { Copy } from '../copy/copy';
import type { Environment } from '../environment';
import { forgetImported } from '../lastImport';
import type { GoneLeague, Leaving } from '../notices';
import { withoutName, type QueuedChange } from '../queue/queuedChange';
import { ANY_USER, isIn, isReplaceable, keysOf, userOf } from '../storage/keys';
import type { Store } from '../store';
import { dropAsItWas } from './asItWas';
import { acceptedIn, queuedAs } from './refill';

/** Set while an account's sign-in is unknown to the server, and its copies wait out of sight. */
export const AWAY = 'isAway';

const outlastsCopy = ({ change }: QueuedChange): boolean =>
  change.entity === 'rating' || change.entity === 'erasure';

/** An old tryout's ratings are on disk only. A failed read must not hold up a wipe. */
const loadMine = (store: Store, copy: Copy): Promise<void> =>
  copy.loadAll('mine').catch(store.reportDiskFault);

/** Before a copy is wiped: keeps my ratings and my erasures, with no names, in case of a restore. */
async function keepForRestore(store: Store, copy: Copy): Promise<void> {
  const mine = acceptedIn(store, copy);
  // The copy shows that it was saved: the answer was lost, and only the repeat was refused.
  const isSaved = (one: QueuedChange): boolean => one.state === 'refused' && !one.beforeRestore;
  const kept = mine.filter((one) => outlastsCopy(one) && queuedAs(store, one).every(isSaved));
  const saved = mine.flatMap((one) => store.queue.get(one.change.id) ?? queuedAs(store, one));
  store.queue.update(kept.map(withoutName), saved.filter(isSaved));
  await store.queue.flush();
}

/** After it is wiped, since a copy that outlived these changes would show without them. */
function dropAccepted({ queue }: Store, { id }: Copy, mayBeRestored: boolean): void {
  const accepted = queue.unordered('accepted', id);
  const dropped = accepted.filter((one) => !mayBeRestored || !outlastsCopy(one));
  queue.update(accepted.map(withoutName), dropped);
}

/** Returns why the league has gone. */
function noteGone(store: Store, { id, view }: Copy, refusal: Problem): GoneLeague['why'] {
  const { code, leftAfter = 0 } = refusal;
  const isIt = (league: { id: string }): boolean => league.id === id;
  const mine = store.myLeagues.items.find(isIt);
  // A backup may hold an earlier removal, and lack that I was invited back.
  const isRemoved = mine && leftAfter > (mine.leftAfter ?? 0);
  const wasRestored =
    code === 'not_found' || store.queue.in('refused', id).some((one) => one.beforeRestore);
  const why = code === 'deleted' ? code : wasRestored && !isRemoved ? 'restored' : 'removed';
  const name = (view.league() ?? mine)?.name;
  if (name) store.goneLeagues.replace(isIt, [{ id, name, why }]);
  return why;
}

/** Wipes a league that is no longer mine. My refused ratings stay, without the athletes' names. */
export async function forgetLeague(store: Store, copy: Copy, refusal: Problem): Promise<void> {
  const { queue } = store;
  await loadMine(store, copy);
  const why = noteGone(store, copy, refusal);
  if (why === 'deleted' && copy.view.role() === 'owner') {
    const deletion = { leagueId: copy.id, userId: store.me.userId, at: store.clock.now() };
    store.removals.replace(({ leagueId }) => leagueId === copy.id, [deletion]);
  }
  // Changes without a name are rewritten too: a kill may have left an older file that still names them.
  const refused = queue.in('refused', copy.id).map(withoutName);
  queue.update(
    refused.map((one) => {
      if (one.change.entity !== 'walkUp' || one.change.op === 'delete') return one;
      const payload = { ...one.change.payload, firstName: undefined, lastName: undefined };
      return { ...one, change: { ...one.change, payload } };
    }),
    refused.filter(({ change: { entity }, beforeRestore }) =>
      why === 'deleted'
        ? entity === 'athlete' || entity === 'note'
        : why === 'removed' && entity === 'note' && beforeRestore === 'accepted',
    ),
  );
  const tryoutIds = copy.view.state.all('tryout').map(({ id }) => id);
  for (const id of [copy.id, ...tryoutIds]) store.preferences.removeAbout(id);
  const keeping = why === 'deleted' ? undefined : keepForRestore(store, copy);
  copy.clear();
  store.uncounted.replace(({ leagueId }) => leagueId === copy.id);
  await Promise.all([keeping, store.records.flush()]);

  await copy.files.wipe();
  await dropAsItWas(store, ({ leagueId }) => leagueId === copy.id);
  dropAccepted(store, copy, why !== 'deleted');
  copy.redraw();
  copy.isForgotten = true;
}

/** Takes the names and notes of what is erased out of the judged changes. Ratings stay, under their bibs. */
export function forgetErasedChanges({ queue }: Store, { id, view }: Copy): void {
  const isErased = (entityId = ''): boolean => !!view.state.get('tombstone', entityId);
  const judged = [...queue.unordered('refused', id), ...queue.unordered('accepted', id)];
  const touched = judged.filter(({ change: { entity, payload } }) => {
    if ('id' in payload)
      return isErased(payload.id) && !SETUP_KINDS.some((kind) => kind === entity);
    if (!('athleteId' in payload)) return false;
    return isErased(payload.athleteId) || (entity === 'note' && isErased(payload.tryoutId));
  });
  queue.forgetNames(touched);
  queue.update(
    [],
    touched.filter(({ change }) => ['athlete', 'walkUp', 'note'].includes(change.entity)),
  );
}

/** Takes erased athletes and tryouts out of my preferences, which hold names. */
export function forgetErased(store: Store, { id, view }: Copy): void {
  const isErased = (entityId: string): boolean => !!view.state.get('tombstone', entityId);
  forgetImported(store.preferences, id, isErased);
  for (const erased of view.state.all('tombstone')) store.preferences.removeAbout(erased.id);
}

export async function wipeUser({ storage }: Environment, userId: string): Promise<void> {
  await storage.remove(await storage.keys(keysOf(userId).all));
}

/** Wipes the copies under a prefix, and the preferences, which may hold children's details too. */
export async function wipeCopies({ storage }: Environment, prefix: string): Promise<void> {
  const keys = await storage.keys(prefix);
  const isAway = (key: string): boolean => keys.includes(keysOf(userOf(key)).records + AWAY);
  const named = keys.filter((key) => isReplaceable(key) || isIn('preferences', key));
  await storage.remove(prefix === ANY_USER ? named.filter((key) => !isAway(key)) : named);
}

/** Wipes what a user must not leave behind. The store must be closed. */
export async function wipeOnLeaving(store: Store, why: Leaving): Promise<void> {
  const { env, keys, queue } = store;
  if (why === 'accountDeleted') return wipeUser(env, store.me.userId);
  if (why === 'signInUnknown') return;
  for (const copy of store.copies.values()) {
    await loadMine(store, copy);
    await keepForRestore(store, copy);
  }
  await wipeCopies(env, keys.all);
  for (const copy of store.copies.values()) dropAccepted(store, copy, true);
  await queue.flush();
}
