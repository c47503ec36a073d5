import { idsNamedBy, rulesOf, type Change } from '../changes/change';
import { SETUP_KINDS } from '../entities/entity';
import { makeCursor } from '../league/cursor';
import {
  commitKey,
  evaluationPrefix,
  headKey,
  memberKey,
  ratingReceiptsKey,
  receiptKey,
} from '../league/keys';
import type { RowKind } from '../league/rows';
import { latestCommit } from '../league/state';
import { linkedRecords } from '../reading/children';
import type { LoadedLeague } from './loadedLeague';

/** What some work reads. The head, the league's row and the user's membership always come. */
export interface Needs {
  /** Empty for the server's own work. */
  userId: string;
  /** Each brings what its entity declares. */
  changes?: readonly Change[];
  cursors?: readonly string[];
  /** Every row of these kinds. */
  kinds?: readonly RowKind[];
  /** The entities that it may erase. */
  erases?: readonly string[];
}

/** One read from wherever leagues are kept. */
export type Query = { ids: string[] } | { kinds: RowKind[] } | { prefixes: string[] };

/** Past this many ranges, reading whole tryouts is quicker. */
const MOST_RANGES = 200;

export function idsNeeded(leagueId: string, needs: Needs): string[] {
  const { userId, changes = [], cursors = [], erases = [] } = needs;
  const ids = [headKey(leagueId), leagueId, memberKey(leagueId, userId), ...erases];
  for (const cursor of cursors) ids.push(commitKey(leagueId, cursor));
  if (changes.length > 0) ids.push(ratingReceiptsKey(leagueId, userId));
  for (const change of changes) {
    const rules = rulesOf(change);
    ids.push(...idsNamedBy(change), ...(rules.alsoReads?.(change.payload) ?? []));
    if (rules.onlyRow) ids.push(rules.onlyRow(change.payload, userId));
    if (!rules.setsWholeValue) ids.push(receiptKey(leagueId, change.id));
  }
  return ids;
}

const readsRatings = (change: Change): boolean =>
  change.op === 'upsert' && rulesOf(change).readsRatings?.(change.payload) === true;

/** Who a child is depends on every athlete, and on the bibs that walk-ups were given. */
export const READING_KINDS = [...SETUP_KINDS, 'athlete', 'checkIn'] as const;

function erasedBy({ changes = [], erases = [] }: Needs): string[] {
  return erases.concat(changes.flatMap((one) => (one.entity === 'erasure' ? one.payload.id : [])));
}

function kindsNeeded(needs: Needs): RowKind[] {
  const { changes = [], kinds = [] } = needs;
  const erases = erasedBy(needs).length > 0;
  return [
    ...kinds,
    ...changes.flatMap((change) => rulesOf(change).readsAll?.(change.payload) ?? []),
    ...(erases || changes.some(readsRatings) ? READING_KINDS : []),
    ...(erases ? (['list'] as const) : []),
  ];
}

/** Few coaches' ratings have receipts, so these are read only once it is known that some exist. */
function ratingReceiptsNeeded(state: LoadedLeague, { userId, changes = [] }: Needs): string[] {
  if (changes.length === 0) return [];
  if (!state.row(ratingReceiptsKey(state.leagueId, userId))) {
    state.kinds.add('receipt');
    return [];
  }
  const ids = changes
    .filter((change) => rulesOf(change).setsWholeValue)
    .map(({ id }) => receiptKey(state.leagueId, id));
  for (const id of ids) state.ids.add(id);
  return ids;
}

/** How the ids begin of the evaluations that the owner's work must count or erase. */
function prefixesNeeded(state: LoadedLeague, allNeeds: readonly Needs[]): string[] {
  // Nobody else's requests can get as far as needing them.
  const ownerId = state.get('league', state.leagueId)?.ownerId;
  const owners = allNeeds.filter(({ userId }) => userId === ownerId || userId === '');
  const changes = owners.flatMap(({ changes = [] }) => changes);
  // A skill may lie in an event that an earlier change of this commit makes.
  const erasedIds = owners.flatMap(erasedBy);
  const setupChanges =
    erasedIds.length > 0 || changes.some(readsRatings)
      ? changes.filter((change) => rulesOf(change).readsAll?.(change.payload).includes('skill'))
      : [];
  const athleteIds: string[] = [];
  for (const id of [...setupChanges.flatMap(idsNamedBy), ...erasedIds]) {
    const row = state.row(id);
    if (row?.kind === 'athlete') athleteIds.push(...linkedRecords(state, id).map((one) => one.id));
    if (row) state.parents.add('tryoutId' in row ? row.tryoutId : id);
  }
  if (state.parents.size === 0) return [];
  for (const id of athleteIds) state.parents.add(id);

  const tryouts = state.all('tryout');
  const readsAll = athleteIds.length * tryouts.length > MOST_RANGES;
  return tryouts.flatMap(({ id }) =>
    readsAll || state.parents.has(id)
      ? evaluationPrefix(id)
      : athleteIds.map((athleteId) => evaluationPrefix(id, athleteId)),
  );
}

/**
 * The reads that load what is needed. The caller puts each one's rows into `state` before asking for
 * the next. The head comes in the first, so no row is older than it.
 */
export function* queriesFor(state: LoadedLeague, allNeeds: readonly Needs[]): Generator<Query> {
  const { leagueId } = state;
  for (const needs of allNeeds) for (const id of idsNeeded(leagueId, needs)) state.ids.add(id);
  yield { ids: [...state.ids] };

  state.ids.add(commitKey(leagueId, makeCursor(latestCommit(state) + 1, '')));
  const ids = allNeeds.flatMap((needs) => ratingReceiptsNeeded(state, needs));
  if (ids.length > 0) yield { ids };

  const kinds = [...new Set(allNeeds.flatMap(kindsNeeded))];
  for (const kind of kinds) state.kinds.add(kind);
  if (kinds.length > 0) yield { kinds };

  const prefixes = prefixesNeeded(state, allNeeds);
  if (prefixes.length > 0) yield { prefixes };
}
