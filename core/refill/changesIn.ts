import type { Change } from '../changes/change';
import { SETUP_KINDS } from '../entities/entity';
import type { DeletableRow } from '../league/rows';
import { byStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { isoTime } from '../reading/entities';
import { creation, editsOf } from './edits';
import { entriesIn, walkedUp } from './entries';
import { idsFor } from './ids';
import { say, type Said } from './said';
import { closings, opening, tryoutMade } from './tryout';

function deletion({ id, kind, deleted, stamps }: DeletableRow): Said | [] {
  if (!deleted) return [];
  const payload = { id, ratingsShown: deleted.ratingsShown };
  return say(stamps.deleted ?? stamps.created, kind, payload, 'delete');
}

/** In an order that an empty server can take. */
function saidIn(state: LeagueState, userId: string): Said[] {
  const league = state.get('league', state.leagueId);
  if (!league) return [];
  const isOwner = league.ownerId === userId;
  const tryouts = state.all('tryout');
  const athletes = state.all('athlete').sort((a, b) => byStamp(a.stamps.created, b.stamps.created));
  // A walk-up is on the owner's roster, and must come back even if their coach's phone is gone.
  const walkUps = athletes
    .filter(({ walkUp, addedBy }) => walkUp && (isOwner || addedBy === userId))
    .flatMap((row) => walkedUp(state, row));
  const entries = tryouts.flatMap((tryout) => entriesIn(state, tryout, userId, isOwner));
  if (!isOwner) return [...walkUps, ...entries];

  const rows = [...athletes, ...SETUP_KINDS.flatMap((kind): DeletableRow[] => state.all(kind))];
  return [
    creation(state, league, {}),
    ...editsOf(state, league),
    ...state.all('tombstone').map(({ id }) => say([0, ''], 'erasure', { id }, 'delete')),
    ...athletes
      .filter(({ walkUp }) => !walkUp)
      .map((row) => creation(state, row, { leagueId: league.id, ...row.asAdded })),
    ...tryouts.flatMap((tryout) => tryoutMade(state, tryout)),
    ...walkUps,
    ...rows.flatMap((row) => editsOf(state, row)),
    ...tryouts.flatMap(opening),
    ...entries,
    ...rows.flatMap(deletion),
    ...tryouts.flatMap((tryout) => closings(state, tryout)),
  ];
}

/**
 * The changes that put all that a user wrote in these rows on a server that lacks it, and that do
 * nothing on one that has it. Each has its first time and, where the row keeps that, its first id.
 */
export function changesIn(state: LeagueState, userId: string): Change[] {
  const said = saidIn(state, userId);
  const ids = idsFor(said, userId);
  return said.map(({ stamp: [at], entity, op, payload }, place) => {
    const [id, updatedAt] = [ids[place], isoTime(at)];
    return { id, entity, op, createdAt: updatedAt, payload: { ...payload, updatedAt } } as Change;
  });
}
