import { rulesOf, type Change } from '../changes/change';
import { Refusal } from '../protocol/errors';
import { headKey, splitEvaluationKey } from '../league/keys';
import { isShared, type Role, type Row, type Usage } from '../league/rows';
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
  'membersThen',
  'wasOpen',
  'list',
  'restore',
  'undoScale',
  'scaleId',
  'ratingsShown',
];

/** Which part of the usage a row adds to, how much, and who made it if a coach may have. */
function weightOf(row: Row): [part: 'setup' | 'ratings', bytes: number, userId?: string] {
  if (row.kind === 'evaluation') {
    const entered = row.ratings.length * RATING_BYTES + (row.note?.text.length ?? 0);
    return ['ratings', EVALUATION_BYTES + entered, splitEvaluationKey(row.id)[2]];
  }
  // A check-in that a migration replaces has no `said`.
  if (row.kind === 'checkIn') return ['ratings', EVALUATION_BYTES, row.said?.[0]?.coachId];
  if (row.kind === 'list') return ['ratings', row.athletes.length * RATING_BYTES];
  return ['setup', JSON.stringify(row).length, row.kind === 'athlete' ? row.addedBy : undefined];
}

/** A league's usage once some rows have gone and others have come. */
export function usageAfter(
  usage: Usage,
  ownerId: string | undefined,
  gone: readonly (Row | undefined)[],
  come: readonly Row[],
): Usage {
  const after = { ...usage };
  function add(row: Row | undefined, sign: number): void {
    if (!row || !isShared(row)) return;
    const [part, bytes, userId = ownerId] = weightOf(row);
    // What earlier formats stored was not counted so, and must not leave a debt.
    for (const name of [`${part}/${userId}`, ...(userId === ownerId ? [] : [`${part}/coaches`])])
      after[name] = Math.max(0, (after[name] ?? 0) + sign * bytes);
  }
  for (const row of come) add(row, 1);
  for (const row of gone) add(row, -1);
  return after;
}

/** What is stored in the others of these leagues that have this one's owner. */
export function usageElsewhere(
  leagueId: string,
  ownerId: string,
  leagues: Iterable<LeagueState>,
): Usage {
  const total: Usage = {};
  for (const state of leagues) {
    const id = state.leagueId;
    if (id === leagueId || state.get('league', id)?.ownerId !== ownerId) continue;
    for (const [name, bytes] of Object.entries(state.get('head', headKey(id))?.usage ?? {}))
      total[name] = (total[name] ?? 0) + bytes;
  }
  return total;
}

/** Refuses to add to an allowance that is spent. An owner can still delete, undo, open and close. */
export function requireSpace(
  { usage, usageElsewhere: elsewhere }: Record<'usage' | 'usageElsewhere', Usage>,
  userId: string,
  role: Role,
  change: Change,
): void {
  const part = rulesOf(change).onlyRow ? 'ratings' : 'setup';
  const all = part === 'setup' ? LIMITS.setupMegabytes : LIMITS.ratingsMegabytes;
  const most = role === 'owner' ? all : all / LIMITS.coachShares;
  const isSpent = (who: string, megabytes: number): boolean =>
    (usage[`${part}/${who}`] ?? 0) + (elsewhere[`${part}/${who}`] ?? 0) >= megabytes * 1e6;
  // A coach's clears are refused too, since each leaves a row behind.
  if (role === 'owner' && change.op === 'delete') return;
  if (!isSpent(userId, most) && (role === 'owner' || !isSpent('coaches', all))) return;
  if (Object.keys(change.payload).every((field) => FREE_FIELDS.includes(field))) return;
  const things = part === 'setup' ? 'athletes and tryouts' : 'ratings and notes';
  const full = `This owner’s leagues have no room for more of your ${things}.`;
  throw new Refusal('limit_reached', `${full} Deleting and erasing old ones makes room.`);
}
