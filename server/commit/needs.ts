import {
  changesScale,
  confirmedAtOf,
  idsNamedBy,
  isScoring,
  parentIdOf,
  type Change,
} from '@/core/changes/change';
import {
  commitKey,
  memberKey,
  receiptKey,
  scoringReceiptsKey,
  evaluationKey,
  evaluationPrefix,
} from '@/core/league/keys';
import type { LeagueState } from '@/core/league/state';

/** Which of a league's rows some work reads. The head and the league's own row always come. */
export interface Needs {
  userId: string;
  changes?: readonly Change[];
  cursors?: readonly string[];
  /** Every member, tryout, event and skill. */
  setup?: boolean;
}

/** Past this many ranges, reading whole tryouts is quicker. */
const MOST_RANGES = 200;

export function idsNeeded(
  leagueId: string,
  { userId, changes = [], cursors = [] }: Needs,
): string[] {
  const ids = [memberKey(leagueId, userId), ...cursors.map((at) => commitKey(leagueId, at))];
  if (changes.some(isScoring)) ids.push(scoringReceiptsKey(leagueId, userId));
  for (const change of changes) {
    ids.push(...idsNamedBy(change));
    if (isScoring(change)) {
      ids.push(evaluationKey(change.payload.tryoutId, change.payload.athleteId, userId));
    } else {
      ids.push(receiptKey(leagueId, change.id));
    }
    const confirmedAt = confirmedAtOf(change);
    if (confirmedAt) ids.push(commitKey(leagueId, confirmedAt));
  }
  return ids;
}

/** Few coaches have any, so these are read only once it is known that they may exist. */
export function scoringReceiptsNeeded(
  state: LeagueState,
  { userId, changes = [] }: Needs,
): string[] {
  if (!state.row(scoringReceiptsKey(state.leagueId, userId))) return [];
  return changes.filter(isScoring).map(({ id }) => receiptKey(state.leagueId, id));
}

export function needsSetup({ setup, changes = [] }: Needs): boolean {
  const standsAlone = (change: Change): boolean =>
    isScoring(change) || (change.entity === 'athlete' && change.op === 'upsert');
  return setup === true || !changes.every(standsAlone);
}

/** The tryouts that a change to an event or skill may touch. */
function tryoutsUnder(state: LeagueState, change: Change): string[] {
  if (change.entity !== 'event' && change.entity !== 'skill') return [];
  return [change.payload.id, parentIdOf(change)].flatMap((id) => {
    const row = id ? state.row(id) : undefined;
    if (row?.kind === 'event' || row?.kind === 'skill') return row.tryoutId;
    return row?.kind === 'tryout' ? row.id : [];
  });
}

/** How the ids begin of the evaluations that a delete or a change of scale must count or erase. */
export function evaluationPrefixesNeeded(state: LeagueState, allNeeds: readonly Needs[]): string[] {
  const tryoutIds = new Set<string>();
  // Only the owner's requests can get as far as needing them.
  const ownerId = state.get('league', state.leagueId)?.ownerId;
  const changes = allNeeds.flatMap(({ userId, changes = [] }) =>
    userId === ownerId ? changes : [],
  );
  const deleted = (...entities: Change['entity'][]): string[] =>
    changes.flatMap((change) =>
      change.op === 'delete' && !isScoring(change) && entities.includes(change.entity)
        ? change.payload.id
        : [],
    );

  const deletesSkills = deleted('event', 'skill').length > 0;
  for (const change of changes) {
    if (change.entity === 'tryout' && (change.op === 'delete' || changesScale(change))) {
      tryoutIds.add(change.payload.id);
    }
    // A skill may have been moved into the deleted event by an earlier change of the same request.
    if (deletesSkills) for (const id of tryoutsUnder(state, change)) tryoutIds.add(id);
  }

  const athleteIds = deleted('athlete');
  const tryouts = state.all('tryout');
  const readsAll = athleteIds.length * tryouts.length > MOST_RANGES;
  return tryouts.flatMap(({ id }) =>
    readsAll || tryoutIds.has(id)
      ? evaluationPrefix(id)
      : athleteIds.map((athleteId) => evaluationPrefix(id, athleteId)),
  );
}
