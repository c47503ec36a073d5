import { rulesOf } from '@/core/changes/change';
import { NoConnection } from '../api/api';
import type { Replica } from '../copy/replica';
import type { WaitingChange } from '../queue/queuedChange';
import { replay } from './replay';
import type { Link } from './link';
import { fileVerdicts } from './verdicts';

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
  fileVerdicts(link, replica, verdicts, serverTime);
}
