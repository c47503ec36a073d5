import { Refusal, type ErrorCode } from '@/core/errors';
import { START } from '@/core/league/cursor';
import type { Replica } from '../copy/replica';
import type { CopyContents } from '../copy/storedCopy';
import { syncedAtPreference, type Store } from '../store';
import { forgetLeague } from './forget';
import { replay } from './replay';
import type { Link } from './link';
import { awaitsOthers, requeue, retireOutdated } from './notSaved';
import { saveCopy } from './tidy';

const NO_LONGER_MINE: readonly ErrorCode[] = ['not_member', 'deleted', 'not_found'];

function noteSyncTimes(store: Store, { id, view }: Replica, times: Record<string, number>): void {
  if (JSON.stringify(times) === JSON.stringify(view.syncedAt)) return;
  view.syncedAt = times;
  store.preferences.set(syncedAtPreference(id), times);
  view.evaluationsChanged([]);
}

function takePull(store: Store, replica: Replica, pulled: CopyContents): void {
  if (replica.pullFrom === START) replica.stored.startAfresh();
  replica.partialPull = undefined;
  if (pulled.cursor === replica.pullFrom) return;

  replica.take(pulled);
  replica.stored.add(pulled.rows);
  saveCopy(store, replica);
  if (store.queue.count('refused') === 0) return;
  retireOutdated(store, replica.id);
  if (pulled.rows.some((row) => row.kind !== 'evaluation')) {
    requeue(store, store.queue.in('refused', replica.id).filter(awaitsOthers));
  }
}

/** Fetches one page of what a league has gained. The copy moves only with the last page. */
export async function pull(link: Link, replica: Replica): Promise<void> {
  const { store } = link;
  const earlier = replica.partialPull;
  const request = { after: earlier?.cursor ?? replica.pullFrom, known: replica.lastAccepted() };
  try {
    const page = await link.call((api) => api.pull(replica.id, request));
    const pulled = { rows: earlier?.rows.concat(page.rows) ?? page.rows, cursor: page.cursor };
    if (page.more) {
      replica.partialPull = pulled;
      link.markStale(replica.id);
      return;
    }
    takePull(store, replica, pulled);
    noteSyncTimes(store, replica, page.syncedAt);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code } = error.problem;
    if (code === 'unknown_cursor') {
      link.markStale(replica.id);
      return replay(store, replica);
    }
    if (!NO_LONGER_MINE.includes(code)) throw error;
    // Waiting changes get their verdicts first. One of them may be what creates the league.
    if (store.queue.in('waiting', replica.id).length > 0) return;
    const name = replica.view.league()?.name;
    await forgetLeague(store, replica);
    if (name) link.notify({ type: 'leagueGone', name, wasRemoved: code === 'not_member' });
  }
}
