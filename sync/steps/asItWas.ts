import { START } from '@/core/league/cursor';
import type { SharedRow } from '@/core/league/rows';
import { lackingIn } from '@/core/refill/lacking';
import { Copy } from '../copy/copy';
import type { AsItWas } from '../notices';
import type { Store } from '../store';

// Only a coach can give back their own ratings. So after a restore the owner's device keeps the
// league as it was, until the server has all of that again or the owner lets it go.

type Which = Pick<AsItWas, 'leagueId' | 'cursor'>;

const homeOf = ({ keys }: Store, { cursor }: Which): string => `${keys.asItWas}${cursor}/`;

const isSame = (one: Which) => (other: Which) => one.cursor === other.cursor;

function emptyCopy(store: Store, which: Which, me = store.me): Copy {
  const queue = { unordered: () => [], in: () => [] };
  const copy = new Copy(which.leagueId, {
    ...store,
    me,
    queue,
    keys: { copies: homeOf(store, which) },
  });
  store.earlierCopies.set(which.cursor, copy);
  return copy;
}

function take(copy: Copy, cursor: string, rows: SharedRow[]): void {
  copy.take({ after: copy.pullFrom, cursor, rows, syncedAt: {}, serverTime: '' });
}

/** `copy` must have all its parts in memory. */
export async function keepAsItWas(store: Store, { id: leagueId, rows, view }: Copy): Promise<void> {
  const which = { leagueId, cursor: view.cursor };
  if (which.cursor === START || store.asItWas.items.some(isSame(which))) return;
  const { ownerId, name: leagueName } = view.league()!;
  // The owner may have been an earlier account of mine, and a private tryout is whole only for them.
  const kept = emptyCopy(store, which, { ...store.me, userId: ownerId });
  take(kept, which.cursor, rows.written() as SharedRow[]);
  store.asItWas.replace(isSame(which), [{ ...which, leagueName, tryouts: [] }]);
  await kept.save().catch(store.reportDiskFault);
}

/** The league as it was, without the children and tryouts that have been erased since. */
export async function openAsItWas(store: Store, which: Which): Promise<Copy> {
  let kept = store.earlierCopies.get(which.cursor);
  if (!kept) {
    const keys = await store.env.storage.keys(homeOf(store, which));
    kept = emptyCopy(store, which);
    await kept.load(keys).catch((error: unknown) => {
      store.earlierCopies.delete(which.cursor);
      throw error;
    });
  }
  await kept.loadAll();
  const { rows } = kept;
  const erased = store
    .copy(which.leagueId)
    .rows.all('tombstone')
    .filter(({ id }) => rows.get('athlete', id) ?? rows.get('tryout', id));
  if (erased.length > 0) take(kept, which.cursor, erased);
  await kept.save().catch(store.reportDiskFault);
  return kept;
}

export async function dropAsItWas(store: Store, isIt: (one: AsItWas) => boolean): Promise<void> {
  for (const which of store.asItWas.items.filter(isIt)) {
    await (store.earlierCopies.get(which.cursor) ?? emptyCopy(store, which)).files.wipe();
    store.earlierCopies.delete(which.cursor);
    store.asItWas.replace(isSame(which));
  }
}

/** Works out what the server still lacks of a league, and lets go of the rest. */
export async function compareAsItWas(store: Store, copy: Copy): Promise<void> {
  if (!copy.isComplete || store.queue.leaguesIn('waiting').has(copy.id)) return;
  for (const which of store.asItWas.items.filter(({ leagueId }) => leagueId === copy.id)) {
    const { rows, view } = await openAsItWas(store, which);
    const rated = view.tryouts().filter(({ id }) => rows.under('evaluation', id).length > 0);
    await Promise.all(rated.map(({ id }) => copy.tryouts.open(id)));
    if (rated.some(({ id }) => copy.tryouts.ratingsOf(id) !== 'whole')) continue;
    const tryouts = view
      .tryouts()
      .map(({ id, name }) => ({ id, name, ...lackingIn(rows, copy.rows, id) }))
      .filter(({ count }) => count > 0);
    if (tryouts.length === 0) await dropAsItWas(store, isSame(which));
    else store.asItWas.replace(isSame(which), [{ ...which, tryouts }]);
  }
}
