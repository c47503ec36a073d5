import { memberKey, splitEvaluationKey } from '@/core/league/keys';
import type { SharedRow } from '@/core/league/rows';
import type { Copy } from '../copy/copy';
import type { Store } from '../store';
import { forgetErased, forgetErasedChanges } from './forget';
import type { Link } from './link';
import { requeueCured, retireOutdated } from './notSaved';
import { repeatRemovals } from './refill';
import { saveCopy } from './tidy';
import { noteUncounted } from './uncounted';

/** The tryout in which this row may change what my ratings count for. */
function tryoutsTouchedBy(row: SharedRow, myId: string): string[] {
  if (row.kind === 'tryout') return [row.id];
  if (row.kind === 'skill' || row.kind === 'event') return [row.tryoutId];
  return row.kind === 'evaluation' && row.id.endsWith(myId) ? [splitEvaluationKey(row.id)[0]] : [];
}

/** What was given back to an old tryout stays in the queue until that is fetched, so it is, last of all. */
function fetchGivenBack({ queue }: Store, { id, tryouts }: Copy): void {
  const old = queue
    .unordered('accepted', id)
    .map(({ change: { payload } }) => ('id' in payload ? payload.id : payload.tryoutId))
    .find((tryoutId) => !tryouts.hasMine(tryoutId));
  if (old && !tryouts.nextGap()) void tryouts.open(old);
}

/** Saves the copy that has taken a page, and acts on what the page means for my own changes. */
export async function afterPage(link: Link, copy: Copy, rows: readonly SharedRow[]): Promise<void> {
  const { store } = link;
  const { id, view } = copy;
  saveCopy(store, copy);
  const name = view.league()?.name;
  if (!name) return;
  const { leftAfter } = copy.rows.get('member', memberKey(id, store.me.userId)) ?? {};
  store.myLeagues.replace((league) => league.id === id, [{ id, name, leftAfter }]);
  store.goneLeagues.replace((league) => league.id === id);
  noteUncounted(
    store,
    view,
    new Set(rows.flatMap((row) => tryoutsTouchedBy(row, store.me.userId))),
  );
  if (rows.some(({ kind }) => kind === 'tombstone')) forgetErased(store, copy);
  if (!copy.isComplete) return;
  forgetErasedChanges(store, copy);
  retireOutdated(store, id);
  requeueCured(store, copy);
  fetchGivenBack(store, copy);
  await repeatRemovals(link, copy);
}
