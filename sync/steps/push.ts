import { rulesOf } from '@/core/changes/change';
import type { ErrorCode } from '@/core/errors';
import { commitOf } from '@/core/league/cursor';
import type { Verdict } from '@/core/wire';
import { NoConnection } from '../api/api';
import type { Replica } from '../copy/replica';
import type {
  QueuedChange,
  LeagueChange,
  RefusedChange,
  WaitingChange,
} from '../queue/queuedChange';
import { replay } from './replay';
import type { Link } from './link';
import { awaitsOthers, retireOutdated } from './notSaved';

/** A change that had been accepted, and that these refuse after a restore, ended so before it too. */
const ALREADY_UNDONE: readonly ErrorCode[] = ['deleted'];

// The request limit is 4 MB, and a character can take three bytes.
const MOST_CHARACTERS = 1_200_000;
const RATING_CHARACTERS = 450;

function nextBatch(waiting: readonly WaitingChange[], most: number): WaitingChange[] {
  let characters = 0;
  const end = waiting.findIndex(({ change }, index) => {
    characters += change.entity === 'rating' ? RATING_CHARACTERS : JSON.stringify(change).length;
    return index > 0 && (index >= most || characters > MOST_CHARACTERS);
  });
  return waiting.slice(0, end < 0 ? undefined : end);
}

function judged(entry: WaitingChange, verdict: Verdict, now: number): QueuedChange {
  const { label, beforeRestore } = entry;
  const { error, commit, updatedAt } = verdict;
  // If it is ever sent again, it must carry the time that it was given, not a future one.
  const change = updatedAt
    ? ({ ...entry.change, payload: { ...entry.change.payload, updatedAt } } as LeagueChange)
    : entry.change;
  return error
    ? { state: 'refused', change, label, beforeRestore, problem: error }
    : { state: 'accepted', change, label, commit: commit!, acceptedAt: now };
}

/** Sends the oldest of a league's waiting changes, at most `most`, and files each verdict. */
export async function push(link: Link, replica: Replica, most: number): Promise<void> {
  const { store } = link;
  const { queue } = store;
  // A tap that reached the server but not the disk would be unknown after a kill, and a clock that
  // then went back could stamp its correction earlier.
  await queue.flush();
  const batch = nextBatch(queue.toSend(replica.id), most);
  if (batch.length === 0) return;
  for (const { change } of batch) store.unsentNotes.delete(change.id);

  const lastAccepted = replica.lastAccepted();
  const { results, serverTime } = await link.call((api) =>
    api.push({
      changes: batch.map(({ change }) => change),
      known: { [replica.id]: lastAccepted ? [replica.pullFrom, lastAccepted] : [replica.pullFrom] },
    }),
  );
  const isJustTaps =
    results.every(({ error, updatedAt }) => !error && !updatedAt) &&
    batch.every(({ change, beforeRestore }) => rulesOf(change).setsWholeValue && !beforeRestore);
  if (isJustTaps) link.markStaleSoon(replica.id);
  else link.markStale(replica.id);
  if (results.some(({ error }) => error?.code === 'unknown_cursor')) return replay(store, replica);

  const sent = new Set(batch.map(({ change }) => change.id));
  const verdicts = results.filter(({ id }) => sent.has(id!));
  if (verdicts.length === 0) throw new NoConnection('unreadable');
  queue.forgetReplaced(verdicts.map(({ id }) => id!));
  const now = Date.parse(serverTime);
  const entries = verdicts.flatMap((verdict) => {
    // Another tab may have filed its own verdict meanwhile.
    const entry = queue.get(verdict.id!);
    return entry?.state === 'waiting' ? judged(entry, verdict, now) : [];
  });

  const refused = entries.filter((entry): entry is RefusedChange => entry.state === 'refused');
  const undone = refused.filter(
    ({ beforeRestore, problem }) =>
      beforeRestore === 'accepted' && ALREADY_UNDONE.includes(problem.code),
  );
  queue.update(entries, undone);
  // No pull will lift a change off the copy if the copy already has its commit.
  const altersView = ({ error, updatedAt, commit }: Verdict): boolean =>
    Boolean(error ?? updatedAt) || commitOf(commit!) <= commitOf(replica.pullFrom);
  if (verdicts.some(altersView)) replica.redraw();
  if (refused.length === 0) return;
  retireOutdated(store, replica.id);
  const news = refused.filter((entry) => queue.get(entry.change.id) && !awaitsOthers(entry));
  if (news.length > 0) link.notify({ type: 'refused', entries: news });
}
