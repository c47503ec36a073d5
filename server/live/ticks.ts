import type { News } from '@/core/commit/news';
import { commitOf } from '@/core/league/cursor';

/** So a busy league costs each phone, and the server, four pages a second. */
const TICK_MS = 250;

/** Passes on an idle league's commit at once, and a busy league's together, once a tick. */
export function inTicks(
  send: (leagueId: string, commits: News[]) => void,
): (leagueId: string, news: News) => void {
  /** A league is here until a tick passes with no commit. */
  const waiting = new Map<string, News[]>();

  function tick(leagueId: string, commits: News[]): void {
    if (commits.length === 0) return void waiting.delete(leagueId);
    const next: News[] = [];
    waiting.set(leagueId, next);
    setTimeout(tick, TICK_MS, leagueId, next).unref();
    // Another process's commit may be heard of after a later one of our own.
    commits.sort((a, b) => commitOf(a.cursor) - commitOf(b.cursor));
    send(leagueId, commits);
  }

  return (leagueId, news) => {
    if (!waiting.get(leagueId)?.push(news)) tick(leagueId, [news]);
  };
}
