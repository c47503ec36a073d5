import { Refusal, type ErrorCode } from '@/core/protocol/errors';
import { commitOf } from '@/core/league/cursor';
import type { SharedRow } from '@/core/league/rows';
import type { Page } from '@/core/protocol/wire';
import type { Copy } from '../copy/copy';
import { Pace } from '../pace';
import { afterPage } from './afterPage';
import { compareAsItWas } from './asItWas';
import { forgetLeague } from './forget';
import type { Link } from './link';
import { refill } from './refill';

const NO_LONGER_MINE: readonly ErrorCode[] = ['not_member', 'deleted', 'not_found'];

/** The first page is about 25 KB once packed: five seconds of a weak signal. */
export const pullPace = (): Pace => new Pace(400_000, 4_000_000);

function takePage(link: Link, copy: Copy, page: Page): readonly SharedRow[] {
  const rows = copy.take(page);
  if (page.resume || !copy.isComplete) link.markStale(copy.id);
  return rows;
}

/** Takes pages from the socket. One that does not start at the cursor is dropped for a pull. */
export async function hear(link: Link, copy: Copy, pages: readonly Page[]): Promise<void> {
  const taken: (readonly SharedRow[])[] = [];
  for (const page of pages) {
    if (copy.isNext(page)) taken.push(takePage(link, copy, page));
    else if (commitOf(page.cursor) > commitOf(copy.pullFrom)) link.markStale(copy.id);
  }
  if (taken.length > 0) await afterPage(link, copy, taken.flat());
}

/** Fetches one page: what the league has gained, and some of what the copy lacks. Resolves to its rows. */
export async function pull(link: Link, copy: Copy, pace: Pace): Promise<number> {
  const { store } = link;
  const { generation } = copy;
  const isSending = (): boolean => store.queue.unordered('waiting', copy.id).length > 0;
  const request = { ...copy.nextPull(), size: pace.size };
  const [sentAt, wasSending] = [store.env.now(), isSending()];

  const answer = await link
    .call((api) => api.pull(copy.id, request))
    .catch((error: unknown) => {
      if (error instanceof Refusal) return error;
      pace.failed(request.size, store.env.now() - sentAt);
      throw error;
    });
  if (copy.generation !== generation) {
    link.markStale(copy.id);
  } else if (!(answer instanceof Refusal)) {
    pace.took(store.env.now() - sentAt);
    await afterPage(link, copy, takePage(link, copy, answer));
    if (!answer.resume && !answer.filled?.id) {
      pace.finished();
      await store.chores.run(() => compareAsItWas(store, copy)).catch(store.reportDiskFault);
    }
    return answer.rows.length;
  } else if (answer.problem.code === 'unknown_cursor') {
    await refill(store, copy);
    link.markStale(copy.id);
  } else if (!NO_LONGER_MINE.includes(answer.problem.code)) {
    throw answer;
  } else if (!isSending()) {
    // Waiting changes get their verdicts first, since one of them may be what creates the league.
    if (wasSending || copy.lastAccepted() !== request.known) link.markStale(copy.id);
    else await forgetLeague(store, copy, answer.problem);
  }
  return 0;
}
