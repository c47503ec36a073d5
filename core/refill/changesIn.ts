import type { Change } from '../changes/change';
import { SETUP_KINDS } from '../entities/entity';
import type { DeletableRow } from '../league/rows';
import { byStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { isoTime } from '../reading/entities';
import { hashOf } from '../utils/hash';
import { creation, editsOf } from './edits';
import { entriesIn, walkedUp } from './entries';
import { idIn, say, type Said } from './said';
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
 * The same on every device, so that the server pulls a future stamp back only once. It sorts before
 * every real id, so that a rating never replaces itself.
 */
function madeUpId(text: string): string {
  const hex = [text, `/${text}`].map((one) => hashOf(one).toString(16).padStart(10, '0')).join('');
  return `00000000-0000-7${hex.slice(0, 3)}-8${hex.slice(3, 6)}-${hex.slice(8)}`;
}

/**
 * The changes that put all that a user wrote in these rows on a server that lacks it, and that do
 * nothing on one that has it. Each has its first time and, where the row keeps that, its first id.
 */
export function changesIn(state: LeagueState, userId: string): Change[] {
  const used = new Set<string>();
  /** One change may come back as several. The rest take its id under versions that no UUID has. */
  function idFor(tie: string): string | undefined {
    const id = idIn(tie);
    if (!id) return undefined;
    const twins = [...'123456789abcdef'].map((n) => `${id.slice(0, 14)}f${n}${id.slice(16)}`);
    // A migration's stamp may be just after a change's, and a twin sorts there too.
    const free = [...(tie.endsWith(id) ? [id] : []), ...twins].find((one) => !used.has(one));
    used.add(free ?? id);
    return free;
  }
  return saidIn(state, userId).map(({ stamp: [at, tie], entity, op, payload }) => {
    const updatedAt = isoTime(at);
    const id = idFor(tie) ?? madeUpId(JSON.stringify([userId, at, entity, op, payload]));
    return { id, entity, op, createdAt: updatedAt, payload: { ...payload, updatedAt } } as Change;
  });
}
