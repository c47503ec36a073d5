import { splitEvaluationKey } from '../league/keys';
import { maySee, type Privacy } from '../league/privacy';
import { isShared, type HeadRow, type SharedRow } from '../league/rows';
import type { Page } from '../protocol/wire';
import { isoTime } from '../reading/entities';
import type { CommitWrites } from './commit';

/** More are only announced, so that each device can pull them at its own pace. */
const MOST_LIVE_ROWS = 100;
const LONGEST_NEWS = 200_000;

/** What one commit has to tell the devices. */
export interface News extends Privacy, Pick<HeadRow, 'cursor' | 'at' | 'memberIds'> {
  after: string;
  removedIds: readonly string[];
  /** If they are few. */
  rows?: SharedRow[];
}

export function newsOf(after: string, { head, rows, removedIds, ownerId }: CommitWrites): News {
  const { cursor, at, memberIds, privateIds } = head;
  const shared = rows.filter(isShared);
  const isFew = shared.length <= MOST_LIVE_ROWS && JSON.stringify(shared).length <= LONGEST_NEWS;
  const news = { after, cursor, at, memberIds, removedIds, privateIds, ownerId };
  return isFew ? { ...news, rows: shared.map((row) => ({ ...row, ties: undefined })) } : news;
}

/** The page that this user's pull would bring from just before these commits, if it is small. */
export function livePage(commits: readonly News[], userId: string): Page | undefined {
  const last = commits.at(-1)!;
  const rows = new Map<string, SharedRow>();
  const syncedAt: Page['syncedAt'] = {};
  for (const [index, news] of commits.entries()) {
    if (!news.rows || (index > 0 && news.after !== commits[index - 1]!.cursor)) return undefined;
    for (const row of news.rows) {
      // What an erasure took may be among the earlier commits' rows.
      if (index > 0 && row.kind === 'tombstone') return undefined;
      if (!maySee(userId, row, last)) continue;
      rows.set(row.id, row);
      if (row.kind === 'evaluation') syncedAt[splitEvaluationKey(row.id)[2]] = news.at;
    }
  }
  if (rows.size > MOST_LIVE_ROWS) return undefined;
  const [after, ...via] = commits.map((news) => news.after);
  const span = { after: after!, cursor: last.cursor, ...(via.length > 0 && { via }) };
  return { ...span, rows: [...rows.values()], syncedAt, serverTime: isoTime(last.at) };
}
