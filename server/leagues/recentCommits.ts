import type { CommitWrites } from '@/core/commit/commit';
import { commitOf } from '@/core/league/cursor';
import { isShared } from '@/core/league/rows';
import type { PullRequest } from '@/core/wire';
import { contentOf } from '@/server/commit/documents';

// Most pulls answer a nudge, and ask for the few evaluations that this process has just committed. They
// are answered from here. Anything else in a commit, such as a removal, ends the league's record.

/** Also how old the sync times in an answer can be. */
const RECORD_MS = 10_000;
const MOST_EVALUATIONS_PER_COMMIT = 100;

export interface Page {
  bodies: string[];
  cursor: string;
  more: boolean;
  syncedAt: Record<string, number>;
}

interface LeagueRecord {
  /** An unbroken run of commits. The first is the one that a pull found, and has no evaluations here. */
  commits: { cursor: string; evaluations: [id: string, body: string][] }[];
  memberIds: readonly string[];
  syncedAt: Page['syncedAt'];
  expiry: NodeJS.Timeout;
}

const records = new Map<string, LeagueRecord>();

export function forgetCommits(leagueId: string): void {
  clearTimeout(records.get(leagueId)?.expiry);
  records.delete(leagueId);
}

/** Begins to record a league's commits, from the last page that a pull read from the database. */
export function recordFrom(leagueId: string, { cursor, syncedAt }: Page): void {
  if (records.has(leagueId)) return;
  const expiry = setTimeout(() => forgetCommits(leagueId), RECORD_MS).unref();
  records.set(leagueId, {
    commits: [{ cursor, evaluations: [] }],
    memberIds: [],
    syncedAt,
    expiry,
  });
}

export function recordCommit(leagueId: string, follows: string, writes: CommitWrites): void {
  const record = records.get(leagueId);
  if (!record) return;
  const rows = writes.rows.filter(isShared);
  const isFewEvaluations =
    rows.length <= MOST_EVALUATIONS_PER_COMMIT && rows.every(({ kind }) => kind === 'evaluation');
  if (!isFewEvaluations || record.commits.at(-1)!.cursor !== follows)
    return forgetCommits(leagueId);

  const { cursor, memberIds } = writes.head;
  record.commits.push({ cursor, evaluations: rows.map((row) => [row.id, contentOf(row).body]) });
  record.memberIds = memberIds;
}

/** The answer to a member's pull, if the record holds news for it. Any doubt is the database's. */
export function recordedPage(
  leagueId: string,
  userId: string,
  { after, known }: PullRequest,
): Page | undefined {
  const record = records.get(leagueId);
  if (!record?.memberIds.includes(userId)) return undefined;
  const { commits, syncedAt } = record;
  const placeOf = (cursor: string): number => commits.findIndex((one) => one.cursor === cursor);
  // A verdict older than `after` was checked by the pull that gave `after`.
  const isKnown = !known || commitOf(known) < commitOf(after) || placeOf(known) >= 0;
  const place = placeOf(after);
  if (!isKnown || place < 0 || place === commits.length - 1) return undefined;

  const latestBodies = new Map(commits.slice(place + 1).flatMap(({ evaluations }) => evaluations));
  const { cursor } = commits.at(-1)!;
  return { bodies: [...latestBodies.values()], cursor, more: false, syncedAt };
}
