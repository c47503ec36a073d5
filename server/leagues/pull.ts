import { idsNeeded } from '@/core/commit/needs';
import { cursorsOf, requirePullable } from '@/core/commit/pull';
import { commitOf, START } from '@/core/league/cursor';
import { headKey } from '@/core/league/keys';
import { LeagueState } from '@/core/league/state';
import type { PullAnswer, PullRequest } from '@/core/wire';
import { DURABLE_READ, toRow } from '@/server/commit/documents';
import { leagueRows } from '@/server/models/LeagueRow';
import { recordedPage, recordFrom, type Page } from './recentCommits';
import { noteSync, syncTimesKey } from './syncTimes';

/** About 400 KB once compressed, which a weak signal still brings within the app's 15 seconds. */
const PAGE_CHARACTERS = 2_000_000;

/**
 * A page ends between two commits, so that its cursor stands for every row up to it. The head is
 * read in the same scan, because just after an election a second read can see less than the first.
 */
async function readPage(leagueId: string, after: string): Promise<Omit<Page, 'syncedAt'>> {
  const found = leagueRows().find(
    { leagueId, commit: { $gt: commitOf(after) } },
    { ...DURABLE_READ, sort: { commit: 1 }, projection: { _id: 0, kind: 1, body: 1, cursor: 1 } },
  );
  const bodies: string[] = [];
  let characters = 0;
  let cursor = after;
  for await (const document of found) {
    if (document.cursor !== cursor && characters > PAGE_CHARACTERS) {
      return { bodies, cursor, more: true };
    }
    cursor = document.cursor!;
    if (document.kind === 'head') continue;
    characters += document.body.length;
    bodies.push(document.body);
  }
  return { bodies, cursor, more: false };
}

async function storedPage(leagueId: string, userId: string, request: PullRequest): Promise<Page> {
  const ids = idsNeeded(leagueId, { userId, cursors: cursorsOf(request) });
  const documents = await leagueRows()
    .find(
      { leagueId, _id: { $in: [syncTimesKey(leagueId), ...ids] } },
      { ...DURABLE_READ, hint: { _id: 1 } },
    )
    .toArray();
  const state = new LeagueState(leagueId);
  for (const document of documents) if (document.kind !== 'syncTimes') state.put(toRow(document));
  requirePullable(state, userId, request);

  const headCursor = state.get('head', headKey(leagueId))?.cursor ?? START;
  const rows =
    request.after === headCursor
      ? { bodies: [], cursor: headCursor, more: false }
      : await readPage(leagueId, request.after);
  const page = { ...rows, syncedAt: documents.find(({ times }) => times)?.times ?? {} };
  if (!page.more) recordFrom(leagueId, page);
  return page;
}

/** A `PullAnswer`, already as JSON. */
export async function pull(
  leagueId: string,
  userId: string,
  request: PullRequest,
): Promise<string> {
  const { bodies, ...page } =
    recordedPage(leagueId, userId, request) ?? (await storedPage(leagueId, userId, request));
  noteSync(leagueId, userId);
  const rest: Omit<PullAnswer, 'rows'> = { ...page, serverTime: new Date().toISOString() };
  return `{"rows":[${bodies.join(',')}],${JSON.stringify(rest).slice(1)}`;
}
