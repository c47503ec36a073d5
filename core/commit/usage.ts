import { rulesOf, type Change } from '../changes/change';
import { Refusal } from '../protocol/errors';
import { headKey } from '../league/keys';
import { isShared, type Row, type Usage } from '../league/rows';
import type { LeagueState } from '../league/state';
import { LIMITS } from '../fields/limits';

/** About what each takes in the database. Measuring them would slow every sync. */
const EVALUATION_BYTES = 300;
const RATING_BYTES = 100;

const FREE_FIELDS = [
  'id',
  'updatedAt',
  'status',
  'closedAt',
  'wasOpen',
  'list',
  'restore',
  'undoScale',
  'scaleId',
  'ratingsShown',
];

export const NOTHING_USED: Usage = { setup: 0, ratings: 0 };

/** A league's usage once some rows have gone and others have come. */
export function usageAfter(
  usage: Usage,
  gone: readonly (Row | undefined)[],
  come: readonly Row[],
): Usage {
  let { setup, ratings } = usage;
  function add(row: Row | undefined, sign: number): void {
    if (row?.kind === 'evaluation') {
      ratings +=
        sign *
        (EVALUATION_BYTES + row.ratings.length * RATING_BYTES + (row.note?.text.length ?? 0));
    } else if (row?.kind === 'checkIn') ratings += sign * EVALUATION_BYTES;
    else if (row?.kind === 'list') ratings += sign * row.athletes.length * RATING_BYTES;
    else if (row && isShared(row)) setup += sign * JSON.stringify(row).length;
  }
  for (const row of gone) add(row, -1);
  for (const row of come) add(row, 1);
  // What format 1 stored was never counted.
  return { setup: Math.max(0, setup), ratings: Math.max(0, ratings) };
}

/** What the owner of this league stores in the others of these. */
export function usageElsewhere(
  leagueId: string,
  ownerId: string,
  leagues: Iterable<LeagueState>,
): Usage {
  const total = { ...NOTHING_USED };
  for (const state of leagues) {
    const id = state.leagueId;
    if (id === leagueId || state.get('league', id)?.ownerId !== ownerId) continue;
    const { setup, ratings } = state.get('head', headKey(id))?.usage ?? NOTHING_USED;
    total.setup += setup;
    total.ratings += ratings;
  }
  return total;
}

/** Refuses to add to an account that is full. Deleting, undoing, opening and closing still work. */
export function requireSpace(here: Usage, elsewhere: Usage, change: Change): void {
  const part = rulesOf(change).onlyRow ? 'ratings' : 'setup';
  const most = part === 'setup' ? LIMITS.setupMegabytes : LIMITS.ratingsMegabytes;
  if (here[part] + elsewhere[part] < most * 1e6 || change.op === 'delete') return;
  if (Object.keys(change.payload).every((field) => FREE_FIELDS.includes(field))) return;
  const things = part === 'setup' ? 'athletes and tryouts' : 'ratings and notes';
  throw new Refusal(
    'limit_reached',
    `One owner’s leagues hold at most ${most} MB of ${things}. Delete and erase old ones to make room.`,
  );
}
