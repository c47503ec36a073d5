import type { Copy } from '../copy/copy';
import { Pace } from '../pace';
import type { LeagueChange, WaitingChange } from '../queue/queuedChange';
import type { Link } from './link';
import { refill } from './refill';
import { fileVerdicts } from './verdicts';

/** About 3,000 ratings or athletes, or 40 KB once packed. At three bytes a character it is within 4 MB. */
const LARGEST_BATCH = 1_200_000;
const RATING_CHARACTERS = 400;
/** A smaller push fails for want of signal, and not for its size. */
const SMALL_BATCH = 8000;

export const pushPace = (): Pace => new Pace(LARGEST_BATCH, LARGEST_BATCH);

function nextBatch(
  waiting: readonly WaitingChange[],
  most: number,
): { changes: LeagueChange[]; size: number } {
  const changes: LeagueChange[] = [];
  let size = 0;
  for (const { change } of waiting) {
    const added = change.entity === 'rating' ? RATING_CHARACTERS : JSON.stringify(change).length;
    if (size > 0 && size + added > most) break;
    changes.push(change);
    size += added;
  }
  return { changes, size };
}

/** Sends the oldest of a league's waiting changes, and files each verdict. Resolves to how many. */
export async function push(link: Link, copy: Copy, pace: Pace): Promise<number> {
  const { store } = link;
  const { queue, env } = store;
  // A rating that reached the server but not the disk would be unknown after a kill, and a clock that
  // then went back could stamp its correction earlier.
  await queue.flush();
  const waiting = queue.toSend(copy.id);
  const { changes, size } = nextBatch(waiting, pace.size);
  if (changes.length === 0) return 0;
  for (const { id } of changes) store.unsentNotes.delete(id);

  const { generation, pullFrom } = copy;
  const known = { [copy.id]: [pullFrom, copy.lastAccepted() ?? pullFrom] };
  const givenBackAt = waiting
    .flatMap(({ change, beforeRestore }) =>
      beforeRestore === 'accepted' ? change.payload.updatedAt : [],
    )
    .reduce<string | undefined>((latest, at) => (latest && latest > at ? latest : at), undefined);
  const [sentAt, hadSignal] = [env.now(), link.hasSignal];
  const { results } = await link
    .call((api) => api.push({ changes, known, givenBackAt }))
    .catch((error: unknown) => {
      if (hadSignal && (size > SMALL_BATCH || changes.length < waiting.length))
        pace.failed(size, env.now() - sentAt);
      throw error;
    });
  if (changes.length < waiting.length) pace.took(env.now() - sentAt);
  else pace.finished();

  // The changes are still waiting, and get their verdicts from the history that the server has now.
  if (copy.generation !== generation) return 0;
  const isRestored =
    results.some(({ error }) => error?.code === 'unknown_cursor') ||
    !fileVerdicts(link, copy, results);
  if (isRestored) await refill(store, copy);
  // Storing the verdicts comes before pulling what they did.
  await queue.flush();
  if (isRestored || results.some(({ error }) => error)) link.markStale(copy.id);
  else link.expectPage(copy.id);
  return changes.length;
}
