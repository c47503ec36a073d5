import { Refusal, type ErrorCode } from '@/core/protocol/errors';
import { commitOf } from '@/core/league/cursor';
import type { SharedRow } from '@/core/league/rows';
import type { Page } from '@/core/protocol/wire';
import type { Replica } from '../copy/replica';
import { Pace } from '../pace';
import { afterPage } from './afterPage';
import { forgetLeague } from './forget';
import type { Link } from './link';
import { replay } from './replay';

const NO_LONGER_MINE: readonly ErrorCode[] = ['not_member', 'deleted', 'not_found'];

/** The first page is about 25 KB once packed: five seconds of a weak signal. */
export const pullPace = (): Pace => new Pace(400_000, 4_000_000);

function takePage(link: Link, replica: Replica, page: Page): readonly SharedRow[] {
  const rows = replica.take(page);
  if (page.resume || !replica.isComplete) link.markStale(replica.id);
  return rows;
}

/** Takes pages from the socket. One that does not start at the cursor is dropped for a pull. */
export async function hear(link: Link, replica: Replica, pages: readonly Page[]): Promise<void> {
  const taken: (readonly SharedRow[])[] = [];
  for (const page of pages) {
    if (replica.isNext(page)) taken.push(takePage(link, replica, page));
    else if (commitOf(page.cursor) > commitOf(replica.pullFrom)) link.markStale(replica.id);
  }
  if (taken.length > 0) await afterPage(link, replica, taken.flat());
}

/** Fetches one page: what the league has gained, and some of what the copy lacks. Resolves to its rows. */
export async function pull(link: Link, replica: Replica, pace: Pace): Promise<number> {
  const { store } = link;
  const { generation } = replica;
  const isSending = (): boolean => store.queue.unordered('waiting', replica.id).length > 0;
  const request = { ...replica.nextPull(), size: pace.size };
  const [sentAt, wasSending] = [store.env.now(), isSending()];

  const answer = await link
    .call((api) => api.pull(replica.id, request))
    .catch((error: unknown) => {
      if (error instanceof Refusal) return error;
      pace.failed(request.size, store.env.now() - sentAt);
      throw error;
    });
  if (replica.generation !== generation) {
    link.markStale(replica.id);
  } else if (!(answer instanceof Refusal)) {
    pace.took(store.env.now() - sentAt);
    await afterPage(link, replica, takePage(link, replica, answer));
    if (!answer.resume && !answer.filled?.id) pace.finished();
    return answer.rows.length;
  } else if (answer.problem.code === 'unknown_cursor') {
    await replay(store, replica);
    link.markStale(replica.id);
  } else if (!NO_LONGER_MINE.includes(answer.problem.code)) {
    throw answer;
  } else if (!isSending()) {
    // Waiting changes get their verdicts first, since one of them may be what creates the league.
    if (wasSending || replica.lastAccepted() !== request.known) link.markStale(replica.id);
    else await forgetLeague(store, replica, answer.problem.code);
  }
  return 0;
}
