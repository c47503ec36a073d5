import { z } from 'zod';
import { cursor as cursorField } from '../changes/schemaParts';
import { Refusal } from '../protocol/errors';
import { commitOf, START } from '../league/cursor';
import { headKey } from '../league/keys';
import { requireMember } from '../league/members';
import { splitPartName, TRYOUT_PART_KINDS } from '../league/parts';
import { isPrivateFrom, maySee } from '../league/privacy';
import type { SharedRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { parseOrRefuse } from '../fields/parse';
import { requireProtocol, type Gap, type Page, type PullRequest } from '../protocol/wire';
import { wasRestored } from './commit';

type SharedKind = SharedRow['kind'];

/** Written as a record, so that a new kind of row cannot be left out of pulls. */
const LEAGUE_PART_KINDS = Object.keys({
  ...{ league: 1, member: 1, athlete: 1, tryout: 1, event: 1, skill: 1, tombstone: 1 },
} satisfies Record<
  Exclude<SharedKind, (typeof TRYOUT_PART_KINDS)[number]>,
  number
>) as SharedKind[];

const LARGEST_PAGE = 4_000_000;

/** Rows in order: as many as first reach the size that was asked for, and at least one. */
export interface Found {
  rows: { row: SharedRow; commit: number }[];
  characters: number;
  hasMore: boolean;
}

const NOTHING: Found = { rows: [], characters: 0, hasMore: false };

/** One moment of a league, in MongoDB or in memory. */
export interface PageSource {
  /** The rows written after a commit or, with an id, after that row of it. By commit, then id. */
  since(
    kinds: readonly SharedKind[],
    from: { commit: number; id?: string },
    size: number,
  ): Promise<Found>;
  /** By id. */
  inGap(gap: Gap, size: number): Promise<Found>;
  /** By part, how many evaluations and check-ins were written after a commit. */
  countSince(commit: number): Promise<Record<string, number>>;
}

const place = { commit: z.int().min(0), id: z.string().max(120) };
const pullRequest = z.object({
  after: cursorField.default(START),
  known: cursorField.optional(),
  size: z.int().min(1).optional(),
  resume: z.object({ ...place, cursor: cursorField }).optional(),
  fill: z.object({ ...place, part: z.string().regex(/^[0-9a-f-]{36}\.(mine|others)$/) }).optional(),
});

/** Reads the query of a pull's address. */
export function parsePull(query: Record<string, unknown>): PullRequest {
  requireProtocol(query.protocol);
  const placeIn = (text: unknown, name: string): object | undefined => {
    if (!text) return undefined;
    const [first, commit, id] = String(text).split(',');
    return { [name]: first, commit: Number(commit), id };
  };
  return parseOrRefuse(pullRequest, {
    ...query,
    size: query.size ? Number(query.size) : undefined,
    resume: placeIn(query.resume, 'cursor'),
    fill: placeIn(query.fill, 'part'),
  });
}

export function cursorsOf({ after, known = START, resume }: PullRequest): string[] {
  return [after, known, resume?.cursor ?? START];
}

/**
 * Answers a pull. The roster and set-up come first, over as many pages as they need. The ratings
 * written meanwhile come with the last of them if they are few, and are otherwise left as gaps, which
 * the device fills in the order that it needs them. A page that fills a gap also brings the league up
 * to date, so a rating never arrives before the skill or the scale that it names.
 */
export async function readPage(
  source: PageSource,
  state: LeagueState,
  userId: string,
  request: PullRequest,
): Promise<Omit<Page, 'syncedAt' | 'serverTime'>> {
  // A restore is reported before membership is checked, so that a coach who joined since the backup
  // sets their ratings aside to send again, and does not wipe them as a removed coach would.
  if (wasRestored(state, cursorsOf(request))) throw new Refusal('unknown_cursor');
  requireMember(state, userId);

  const { after, resume, fill } = request;
  const { cursor, privateIds } = state.get('head', headKey(state.leagueId))!;
  const privacy = { privateIds, ownerId: state.get('league', state.leagueId)!.ownerId };
  const isShown = (part: string): boolean => {
    const [tryoutId, whose] = splitPartName(part);
    return whose === 'mine' || !isPrivateFrom(userId, tryoutId, privacy);
  };
  const commit = commitOf(after);
  const page: Omit<Page, 'syncedAt' | 'serverTime'> = { after, cursor, rows: [] };
  let room = Math.min(request.size ?? LARGEST_PAGE, LARGEST_PAGE);
  const add = ({ rows, characters }: Found): void => {
    for (const { row } of rows) if (maySee(userId, row, privacy)) page.rows.push(row);
    room -= characters;
  };

  if (after !== cursor) {
    const league = await source.since(LEAGUE_PART_KINDS, resume ?? { commit }, room);
    add(league);
    if (league.hasMore) {
      const last = league.rows.at(-1)!;
      return { ...page, resume: { commit: last.commit, id: last.row.id, cursor } };
    }
    const ratings =
      after === START ? undefined : await source.since(TRYOUT_PART_KINDS, { commit }, room / 2);
    if (ratings?.hasMore === false) add(ratings);
    else {
      const counts = Object.entries(await source.countSince(commit));
      page.skipped = Object.fromEntries(counts.filter(([part]) => isShown(part)));
    }
  }
  if (fill) {
    const found = isShown(fill.part) ? await source.inGap(fill, room) : NOTHING;
    add(found);
    const id = found.hasMore ? found.rows.at(-1)!.row.id : undefined;
    page.filled = { part: fill.part, rows: found.rows.length, id };
  }
  return page;
}
